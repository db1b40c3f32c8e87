import type { Schema } from '@pergola/api';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../../ui';

/**
 * A form that follows the memoised `storedValues` while it has no unsaved changes. Its default values are
 * therefore the ones on which the user's changes were made.
 */
export function useRecordForm<Values extends FieldValues>(
  schema: Schema<Values>,
  storedValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const form = useSchemaForm(schema, storedValues);
  const { reset } = form;
  const { isDirty } = form.formState;
  const loadedValuesRef = useRef(storedValues);
  useEffect(() => {
    if (isDirty || storedValues === loadedValuesRef.current) return;
    loadedValuesRef.current = storedValues;
    reset(storedValues);
  }, [isDirty, storedValues, reset]);
  return form;
}
