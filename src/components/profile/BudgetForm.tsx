import { useWatch } from 'react-hook-form';
import { useAppSelector } from '../../hooks/store';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { budgetForm } from '../../rules/forms/budgetForm';
import { amountText, isBlank } from '../../rules/forms/inputs';
import { selectDisplayCurrency, selectProfile } from '../../store/selectors/student';
import { FormAmount, FormSelect } from '../form/fields';
import { FormScreen, type FormFrame } from '../form/FormScreen';
import { currencyOptions } from '../form/options';
import { Section } from '../ui';

export function BudgetForm(frame: FormFrame) {
  const save = useSaveProfile();
  const { yearlyBudget } = useAppSelector(selectProfile);
  const displayCurrency = useAppSelector(selectDisplayCurrency);
  const form = useSchemaForm(budgetForm, {
    displayCurrency,
    amount: yearlyBudget ? amountText(yearlyBudget.amount, yearlyBudget.currency) : '',
    currency: yearlyBudget?.currency ?? displayCurrency,
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  /** A budget already typed keeps the currency it was typed in. */
  function moveBlankBudgetTo(newCurrency: string) {
    if (isBlank(form.getValues('amount'))) form.setValue('currency', newCurrency);
  }

  return (
    <FormScreen {...frame} form={form} onSave={save}>
      <Section
        title="Money"
        note="Offers are compared in one currency and set against your budget.">
        <FormSelect
          control={control}
          name="displayCurrency"
          label="Display currency"
          options={currencyOptions()}
          onChanged={moveBlankBudgetTo}
        />
        <FormAmount
          control={control}
          name="amount"
          label="Yearly budget"
          hint="What your family can pay each year for tuition and living. Optional."
          currency={currency}
        />
        <FormSelect
          control={control}
          name="currency"
          label="Budget currency"
          options={currencyOptions()}
        />
      </Section>
    </FormScreen>
  );
}
