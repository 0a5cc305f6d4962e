import type { ReactNode } from 'react';
import { detailOf } from '../../data/details';
import { creditOf, describeFigure } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { yearlyTotal } from '../../rules/yearlyTotal';
import { dotted, spoken } from '../../utils/words';
import { EXAMPLE_MARK } from '../figures/FigureValue';
import { Meta, Passage, Rows, Sheet, SheetTrigger, Text, type TappableProps } from '../ui';
import { fieldOf } from './namedFigures';

interface YearlyTotalProps {
  listing: Listing;
  /** Starts the spoken label. */
  label: string;
  style?: TappableProps['style'];
  children(total: { text: string; notes: string }): ReactNode;
}

/** A year's published costs added up. Tapping it lists the parts and their sources. */
export function YearlyTotal({
  listing: { university, tuition },
  label,
  style,
  children,
}: YearlyTotalProps) {
  const detail = detailOf(university);
  const { text, gap, isExample } = yearlyTotal(tuition.figure, detail);
  const notes = dotted(
    gap,
    isExample && EXAMPLE_MARK,
    detail.tuitionLaterYears && 'First year only',
  );
  const parts = [
    fieldOf(university, tuition.rate),
    ...(detail.compulsoryFees ? [fieldOf(university, 'compulsoryFees')] : []),
    { ...fieldOf(university, 'livingCost'), name: 'Living cost for a year' },
  ];

  const sheet = (close: () => void) => (
    <Sheet title="Yearly total" onClose={close}>
      <Text preset="keyNumber">{text}</Text>
      <Rows>
        {parts.map(({ name, figure }) => (
          <Passage key={name} label={dotted(name, figure && creditOf(figure))}>
            {describeFigure(figure)}
          </Passage>
        ))}
      </Rows>
      <Meta>
        Our sum of these figures, before any aid. Other fees may apply. We never multiply a monthly
        figure into a year.
      </Meta>
    </Sheet>
  );

  return (
    <SheetTrigger label={spoken(label, text, notes)} style={style} sheet={sheet}>
      {children({ text, notes })}
    </SheetTrigger>
  );
}
