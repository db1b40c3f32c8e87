import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Select, type ChoiceOption, type FieldProps } from '../../ui';

interface FormSelectProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
  options: readonly ChoiceOption<unknown>[];
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormSelectProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
