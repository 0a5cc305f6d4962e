import { useState } from 'react';
import type { Suggestion } from '../../hooks/screens/useScan';
import { readAmount } from '../../rules/amounts';
import { formatDigits } from '../../rules/money';
import { Callout, AmountField, Button, Card, Heading, Meta, Pair, Spread } from '../ui';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** "1 of 4". */
  place: string;
  currency: string | null;
  warning: string | null;
  onUse(text: string): void;
  onSkip(): void;
}

export function SuggestionCard({
  suggestion,
  place,
  currency,
  warning,
  onUse,
  onSkip,
}: SuggestionCardProps) {
  const [text, setText] = useState(formatDigits(suggestion.value, currency ?? ''));
  const reading = readAmount(text);
  return (
    <Card>
      <Spread>
        <Heading aria-live="polite">{`Check the ${suggestion.field}`}</Heading>
        <Meta>{place}</Meta>
      </Spread>
      <Callout icon="document-text-outline">
        {suggestion.lines.map(line => `“${line}”`).join('\n')}
      </Callout>
      <AmountField
        label="Amount for one year"
        currency={currency}
        value={text}
        onChangeText={setText}
        error={'problem' in reading ? reading.problem : undefined}
      />
      {warning && (
        <Callout tone="caution" icon="alert-circle">
          {warning}
        </Callout>
      )}
      <Pair>
        <Button kind="quiet" label="Skip" onPress={onSkip} />
        <Button label="Use it" disabled={'problem' in reading} onPress={() => onUse(text)} />
      </Pair>
    </Card>
  );
}
