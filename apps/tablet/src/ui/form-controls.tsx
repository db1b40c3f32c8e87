import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { ChoiceGroup, type ChoiceProps } from './choices';
import type { FieldProps } from './field';
import { LengthField } from './length-field';
import { Select } from './select';

interface FormControlProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

type FormChoiceProps<Values extends FieldValues> = FormControlProps<Values> &
  Pick<ChoiceProps<unknown>, 'options' | 'disabled'>;

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormChoiceProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormChoiceGroup<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormChoiceProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormLengthField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormControlProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <LengthField
      {...props}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
