import { memo } from 'react';
import { formatMoney } from '../../rules/money';
import { CostBar } from '../offers/CostBar';
import { Badge, Column, Meta, Text, Wrap } from '../ui';

interface OutcomeRowProps {
  name: string;
  total: string;
  surplus: string | null;
  change: number;
  currency: string;
  /** How much of the bar it fills. Null for an offer that cannot be converted. */
  share: number | null;
  isLowest: boolean;
}

export const OutcomeRow = memo(function OutcomeRow({
  name,
  total,
  surplus,
  change,
  currency,
  share,
  isLowest,
}: OutcomeRowProps) {
  return (
    <Column gap="xs">
      <Wrap style={{ minHeight: 24, rowGap: 0, justifyContent: 'flex-end' }}>
        <Text preset="strong" style={{ flexGrow: 1 }}>
          {name}
        </Text>
        {change !== 0 && (
          <Badge
            tone={change < 0 ? 'good' : 'caution'}
            label={`${change > 0 ? '+' : ''}${formatMoney(change, currency)}`}
          />
        )}
        <Text preset="amount">{total}</Text>
      </Wrap>
      {share !== null && (
        <CostBar
          label={`${name} costs ${total}`}
          parts={[{ amount: share, colour: isLowest ? 'solid' : 'inputBorder' }]}
          fullAt={1}
        />
      )}
      {surplus && <Meta ink="good">{surplus}</Meta>}
    </Column>
  );
});
