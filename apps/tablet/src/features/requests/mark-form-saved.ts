import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from './pick-changed-fields';

/** Resets `form` to `savedValues`. What was typed while the request ran stays in it, as an unsaved change. */
export function markFormSaved<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submittedValues: Values,
  savedValues = submittedValues,
): void {
  const laterChanges = pickChangedFields(form.getValues(), submittedValues);
  form.reset(savedValues);
  form.reset({ ...savedValues, ...laterChanges }, { keepDefaultValues: true });
}
