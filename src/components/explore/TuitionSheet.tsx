import { useState } from 'react';
import { useFreshRates } from '../../hooks/useFreshRates';
import { amountInput, amountText } from '../../rules/forms/inputs';
import { RatesNote } from '../offers/RatesNote';
import { AmountField } from '../ui';
import { FilterSheet, type ExploreSheetProps } from './FilterSheet';

export function TuitionSheet(props: ExploreSheetProps) {
  const { filters, converter, changeFilters } = props.explore;
  const [text, setText] = useState(amountText(filters.ceiling, converter.currency));
  useFreshRates();

  function type(newText: string) {
    setText(newText);
    changeFilters({ ceiling: amountInput.safeParse(newText).data ?? null });
  }

  return (
    <FilterSheet {...props} title="Tuition" filter="ceiling">
      <AmountField
        label="Most tuition a year"
        hint="Your own rate, before aid and living costs."
        error={amountInput.safeParse(text).error?.issues[0]?.message}
        currency={converter.currency}
        value={text}
        onChangeText={type}
      />
      <RatesNote />
    </FilterSheet>
  );
}
