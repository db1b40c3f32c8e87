import { deepEqual } from 'fast-equals';

/** Sending only these keeps a save from reverting what someone else changed while the form was open. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: { [Key in keyof Values]?: unknown },
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => !deepEqual(value, initialValues[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
