import type { ReactNode } from 'react';
import type { TextPreset } from '../../constants/typography';
import { useLayout } from '../../hooks/useLayout';
import { formatFigure, isExample, periodOf } from '../../rules/figures';
import type { Figure } from '../../types/figure';
import { dotted } from '../../utils/words';
import { Column, Inline, Meta, Rest, Text, Wrap } from '../ui';

export const EXAMPLE_MARK = 'Example courses';

interface FigureValueProps {
  figure: Figure | null;
  preset?: TextPreset;
  /** Puts "a year" after the number, not under it. */
  isInline?: boolean;
  /** Shares the number's line, and pushes the figure to the right. */
  title?: ReactNode;
  /** Shares the line under the number. */
  subtitle?: ReactNode;
}

/** The one way a published figure is drawn. It takes no bare number, so none can lack a source. */
export function FigureValue({
  figure,
  preset = 'amount',
  isInline,
  title,
  subtitle,
}: FigureValueProps) {
  const { isLargeText } = useLayout();
  const period = periodOf(figure);
  const marks = dotted(!isInline && period, isExample(figure) && EXAMPLE_MARK);
  const number = (
    <Text preset={figure ? preset : 'body'} ink={figure ? 'text' : 'muted'}>
      {formatFigure(figure)}
      {isInline && period && <Meta> {period}</Meta>}
    </Text>
  );

  if (!title || isLargeText) {
    return (
      <Column gap="hair" align="flex-start">
        {title}
        {number}
        {marks !== '' && <Meta>{marks}</Meta>}
        {subtitle}
      </Column>
    );
  }
  return (
    <Column gap="hair">
      <Wrap gap="xs" style={{ justifyContent: 'space-between' }}>
        {title}
        {number}
      </Wrap>
      <Inline align="flex-start">
        <Rest>{subtitle}</Rest>
        {marks !== '' && (
          <Meta align="right" style={{ maxWidth: '56%' }}>
            {marks}
          </Meta>
        )}
      </Inline>
    </Column>
  );
}
