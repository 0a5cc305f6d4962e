import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Wrap } from './Layout';
import type { ChoiceProps } from './option';

/** One of a few options, all in view as pills. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Wrap role="radiogroup" aria-label={field.label} style={{ rowGap: 0 }}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isOn={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Wrap>
    </Field>
  );
}
