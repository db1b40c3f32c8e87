import type { Schema } from '@pergola/api';
import { useEffect, useMemo } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** A form's values for a live preview, or null while they are invalid. A field is validated as it is typed. */
export function useValidValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  schema: Schema<Values>,
): Values | null {
  const values = useWatch({ control: form.control });
  useEffect(() => {
    const subscription = form.watch((_values, { name }) => name && void form.trigger(name));
    return () => subscription.unsubscribe();
  }, [form]);
  return useMemo(() => {
    const result = schema.validate(values, { convert: false });
    return result.error === undefined ? result.value : null;
  }, [schema, values]);
}
