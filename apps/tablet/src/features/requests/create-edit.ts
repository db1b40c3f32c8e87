import type { Edit } from '@pergola/domain/edits';

import { pickChangedFields } from './pick-changed-fields';

/** A form's changed fields with their initial values, from which the server detects a simultaneous edit. */
export function createEdit<Values extends object>(
  values: Values,
  initialValues: { [Key in keyof Values]?: unknown },
  overwrite: boolean,
): Edit<Values> {
  const base = pickChangedFields(initialValues, values) as Partial<Values>;
  return { ...pickChangedFields(values, initialValues), base, overwrite };
}
