import { deepEqual } from 'fast-equals';

import { ProblemError } from '../problems';

/** New values for some fields of a record. */
export type Edit<Value> = Partial<Value> & {
  /** Those fields as they were before the edit. A field with no `base` is replaced whole. */
  base?: Partial<Value>;
  /** Whether the edit wins a conflict. */
  overwrite?: boolean;
};

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mergeValue(stored: unknown, base: unknown, edited: unknown, overwrite: boolean): unknown {
  if (deepEqual(edited, base) || deepEqual(edited, stored)) return stored;
  if (deepEqual(stored, base)) return edited;
  if (isRecord(stored) && isRecord(base) && isRecord(edited)) {
    const keys = Object.keys({ ...stored, ...edited });
    return Object.fromEntries(
      keys.map((key) => [key, mergeValue(stored[key], base[key], edited[key], overwrite)]),
    );
  }
  if (!overwrite) throw new ProblemError('edit-conflict');
  return edited;
}

/**
 * A three-way merge that returns the edit's fields. Objects merge key by key, and an array is one value.
 * Throws `edit-conflict` when the edit and `stored` have changed a value in different ways.
 */
export function mergeEdit<Value extends object>(stored: Value, edit: NoInfer<Edit<Value>>): Partial<Value> {
  const { base, overwrite = false, ...fields } = edit;
  const baseRecord = { ...stored, ...base };
  const keys = Object.keys(fields) as (keyof Value)[];
  return Object.fromEntries(
    keys.map((key) => [key, mergeValue(stored[key], baseRecord[key], edit[key], overwrite)]),
  ) as Partial<Value>;
}
