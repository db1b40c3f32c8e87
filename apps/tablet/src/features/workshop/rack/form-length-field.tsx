import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { LengthField } from '../../../ui';

interface FormLengthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function FormLengthField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormLengthFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <LengthField
      {...fieldProps}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
