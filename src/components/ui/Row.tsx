import type { ReactNode } from 'react';
import { SPACE, type Ink } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { spoken } from '../../utils/words';
import { Badge, type BadgeProps } from './Badge';
import { Ruled } from './Card';
import { Icon, type IconName } from './Icon';
import { Fill, Inline, Rest, Spread } from './Layout';
import { Tappable } from './Tappable';
import { Meta, Text } from './Text';

interface RowProps {
  title: string;
  titleInk?: Ink;
  meta?: string | null;
  /** A second small line, in a colour of its own. */
  note?: { text: string; ink: Ink } | null;
  /** Decoration, so it gives up its room when the text is large. */
  leading?: ReactNode;
  value?: string;
  badge?: BadgeProps | null;
  trailingIcon?: IconName | null;
  isExpanded?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  titleInk,
  meta,
  note,
  leading,
  value,
  badge,
  trailingIcon = 'chevron-forward',
  isExpanded,
  onPress,
}: RowProps) {
  const { isLargeText } = useLayout();
  const contents = (
    <Ruled accessible={!onPress}>
      <Inline gap="md">
        {!isLargeText && leading}
        <Rest>
          <Spread>
            <Fill>
              <Text preset="strong" ink={titleInk}>
                {title}
              </Text>
              {!!meta && <Meta>{meta}</Meta>}
              {note && <Meta ink={note.ink}>{note.text}</Meta>}
            </Fill>
            {value && <Text preset="amount">{value}</Text>}
            {badge && <Badge {...badge} />}
          </Spread>
        </Rest>
        {onPress && !badge && trailingIcon && <Icon name={trailingIcon} size={18} />}
      </Inline>
    </Ruled>
  );
  if (!onPress) return contents;
  return (
    <Tappable
      label={spoken(title, meta, note?.text, value, badge?.label)}
      aria-expanded={isExpanded}
      onPress={() => onPress()}>
      {contents}
    </Tappable>
  );
}

/** A row with a second control beside it. One nested inside would be lost to screen readers. */
export function WithControl({ control, children }: { control: ReactNode; children: ReactNode }) {
  return (
    <Inline gap="none" align="stretch">
      <Rest>{children}</Rest>
      <Ruled style={{ justifyContent: 'center', paddingVertical: 0, paddingLeft: SPACE.xs }}>
        {control}
      </Ruled>
    </Inline>
  );
}

/** A small label over a passage of text. */
export function Passage({ label, children }: { label: string; children: string }) {
  return (
    <Ruled accessible>
      <Meta>{label}</Meta>
      <Text>{children}</Text>
    </Ruled>
  );
}
