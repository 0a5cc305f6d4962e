import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';

/** A form whose schema both checks the fields and turns them into what is saved. */
export function useSchemaForm<Values extends FieldValues, Result>(
  schema: z.ZodType<Result, Values>,
  defaultValues: NoInfer<Values & DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Result>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
}
