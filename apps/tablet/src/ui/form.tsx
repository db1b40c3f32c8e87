import type { Schema } from '@pergola/api';
import type { Language } from '@pergola/locale';
import type { ValidationErrorItem } from 'joi';
import type { ReactNode } from 'react';
import {
  set,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { formTexts } from './form-texts';
import { useLanguage } from './language';
import { DateField, DecimalField } from './parsed-fields';
import { TextField, type TextFieldProps } from './text-field';

const TEXT_KEY_BY_JOI_ERROR: Record<string, Parameters<typeof formTexts.en>[0]> = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.email': 'invalidEmail',
  'string.max': 'tooLong',
  'string.min': 'tooShort',
  'number.base': 'invalidInteger',
  'number.integer': 'invalidInteger',
  'number.max': 'tooLarge',
  'number.min': 'tooSmall',
};

function describeValidationError({ type, context }: ValidationErrorItem, language: Language): string {
  const isBlank = String(context?.value ?? '').trim() === '';
  return formTexts[language](isBlank ? 'required' : (TEXT_KEY_BY_JOI_ERROR[type] ?? 'invalid'), {
    limit: context?.limit,
  });
}

/** A react-hook-form that is validated by a route's own schema, with messages in the user's language. */
export function useSchemaForm<Values extends FieldValues>(
  schema: Schema<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const language = useLanguage();
  return useForm<Values>({
    defaultValues,
    resolver(values) {
      const { error } = schema.validate(values, { abortEarly: false, convert: false });
      if (error === undefined) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const detail of error.details) {
        set(errors, detail.path.join('.'), {
          type: detail.type,
          message: describeValidationError(detail, language),
        });
      }
      return { values: {}, errors };
    },
  });
}

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  control: Control<Values>;
  name: Path<Values>;
  /** `decimal` holds a decimal string, `integer` a number and `date` YYYY-MM-DD. */
  kind?: 'text' | 'decimal' | 'integer' | 'date';
  decimalPlaces?: number;
  /** An empty field holds null. */
  isNullable?: boolean;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  decimalPlaces,
  isNullable,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fieldProps = {
    ref,
    onBlur,
    ...props,
    value: String(value ?? ''),
    error: fieldState.error?.message ?? props.error,
  };

  function changeValue(text: string, isValid = true): void {
    if (isNullable && text.trim() === '') onChange(null);
    else onChange(kind === 'integer' && isValid ? Number(text) : text);
  }

  if (kind === 'text') return <TextField {...fieldProps} onChangeText={changeValue} />;
  if (kind === 'date') return <DateField {...fieldProps} onChange={changeValue} />;
  return (
    <DecimalField
      {...fieldProps}
      decimalPlaces={kind === 'integer' ? 0 : decimalPlaces}
      onChange={changeValue}
    />
  );
}
