import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  AmountField,
  ChoiceField,
  SelectField,
  TextField,
  type FieldProps,
  type InputProps,
  type Option,
} from '../ui';

// The kit's fields, bound to a react-hook-form form.

/** A form's handle as its fields see it, whatever its schema turns the values into. */
export type FormControl<Values extends FieldValues> = Control<Values, unknown, unknown>;

interface Binding<Values extends FieldValues> extends FieldProps {
  control: FormControl<Values>;
  name: FieldPath<Values>;
}

function useText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ...props, ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

export function FormText<Values extends FieldValues>(props: Binding<Values> & InputProps) {
  return <TextField {...useText(props)} />;
}

export function FormNumber<Values extends FieldValues>(props: Binding<Values> & InputProps) {
  return <FormText inputMode="decimal" {...props} />;
}

export function FormAmount<Values extends FieldValues>({
  currency,
  ...props
}: Binding<Values> & InputProps & { currency: string | null }) {
  return <AmountField currency={currency} {...useText(props)} />;
}

interface Choice<Value> {
  options: Option<Value>[];
  placeholder?: string;
  /** Runs after the student picks a different option. */
  onChanged?(value: Value): void;
}

function useChoice<Values extends FieldValues, Value>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values> & Choice<Value>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ...props,
    value: field.value,
    error: fieldState.error?.message,
    onChange(value: Value) {
      if (value === field.value) return;
      field.onChange(value);
      onChanged?.(value);
    },
  };
}

export function FormSelect<Values extends FieldValues, Value>(
  props: Binding<Values> & Choice<Value>,
) {
  return <SelectField {...useChoice(props)} />;
}

export function FormChoice<Values extends FieldValues, Value>(
  props: Binding<Values> & Choice<Value>,
) {
  return <ChoiceField {...useChoice(props)} />;
}
