import { useWatch } from 'react-hook-form';
import { US_TUITION_LABELS } from '../../constants/labels';
import { US_STATES } from '../../data/universities';
import { useAppSelector } from '../../hooks/store';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { aboutForm } from '../../rules/forms/aboutForm';
import { selectProfile } from '../../store/selectors/student';
import { FormChoice, FormSelect } from '../form/fields';
import { FormScreen, type FormFrame } from '../form/FormScreen';
import { countryOptions } from '../form/options';
import { optionsOf, Section } from '../ui';

const STATE_OPTIONS = US_STATES.map(state => ({ value: state, label: state }));

export function AboutForm(frame: FormFrame) {
  const save = useSaveProfile();
  const form = useSchemaForm(aboutForm, useAppSelector(selectProfile));
  const { control } = form;
  const [nationality, residence, usTuition] = useWatch({
    control,
    name: ['nationality', 'residence', 'usTuition'],
  });

  function keepResidenceInStep(newNationality: string) {
    if (residence === null || residence === nationality) form.setValue('residence', newNationality);
  }

  return (
    <FormScreen {...frame} form={form} onSave={save}>
      <Section title="About you" note="This decides which tuition and scholarships you see.">
        <FormSelect
          control={control}
          name="nationality"
          label="Nationality"
          options={countryOptions()}
          onChanged={keepResidenceInStep}
        />
        <FormSelect
          control={control}
          name="residence"
          label="Where you live"
          options={countryOptions()}
        />
        {nationality === 'US' && (
          <FormChoice
            control={control}
            name="usTuition"
            label="US tuition"
            options={optionsOf(US_TUITION_LABELS)}
          />
        )}
        {nationality === 'US' && usTuition === 'in' && (
          <FormSelect
            control={control}
            name="usState"
            label="Your state"
            hint="In-State tuition applies in this state only."
            options={STATE_OPTIONS}
          />
        )}
      </Section>
    </FormScreen>
  );
}
