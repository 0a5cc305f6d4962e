import { FormChoice, FormSelect } from '../components/form/fields';
import { FormScreen } from '../components/form/FormScreen';
import { currencyOptions } from '../components/form/options';
import { AmountFields } from '../components/offerForm/AmountFields';
import { LetterField } from '../components/offerForm/LetterField';
import { ScanPanel } from '../components/offerForm/ScanPanel';
import { UniversityField } from '../components/offerForm/UniversityField';
import { useServices } from '../context/services';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { BLANK_OFFER, offerForm, offerValues } from '../rules/forms/offerForm';
import { selectOffers } from '../store/selectors/offers';
import { offerDeleted, offerSaved } from '../store/slices/offers';

const YEARS = [1, 2, 3, 4, 5, 6].map(years => ({ value: years, label: String(years) }));

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>) {
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const saved = useAppSelector(selectOffers).find(({ id }) => id === route.params?.id);
  const form = useSchemaForm(offerForm, saved ? offerValues(saved) : BLANK_OFFER);

  return (
    <FormScreen
      form={form}
      title={route.params ? 'Edit offer' : 'New offer'}
      saveLabel="Save offer"
      onSave={offer => dispatch(offerSaved({ ...offer, id: saved?.id ?? newId() }))}
      deletion={
        saved && {
          label: 'Delete offer',
          question: 'Delete this offer?',
          consequence: `The amounts you entered for ${saved.universityName} will be lost.`,
          onConfirm: () => dispatch(offerDeleted(saved.id)),
        }
      }>
      <UniversityField form={form} />
      <FormSelect
        control={form.control}
        name="currency"
        label="Currency"
        options={currencyOptions()}
      />
      <FormChoice control={form.control} name="years" label="Years of study" options={YEARS} />
      <ScanPanel form={form} />
      <AmountFields form={form} focus={route.params?.focus} />
      <LetterField form={form} />
    </FormScreen>
  );
}
