import Big from 'big.js';
import { deepEqual } from 'fast-equals';

import { ProblemError } from '../problems';
import type { QuoteSettings } from './quote-settings';

export interface QuoteSettingsEdit extends Partial<QuoteSettings> {
  /** The settings on which the edit was made. Without it, every given field is written. */
  base?: QuoteSettings;
  /** Whether the edit wins a conflict. */
  overwrite?: boolean;
}

function listChangedKeys(before: QuoteSettings, after: QuoteSettings): (keyof QuoteSettings)[] {
  return (Object.keys(before) as (keyof QuoteSettings)[]).filter((key) =>
    key === 'discountPct' || key === 'vatPct'
      ? !new Big(before[key]).eq(after[key])
      : !deepEqual(before[key], after[key]),
  );
}

/** A three-way merge. Throws `edit-conflict` when the edit and `stored` have changed a field in different ways. */
export function mergeQuoteSettings(
  stored: QuoteSettings,
  { base = stored, overwrite = false, ...fields }: QuoteSettingsEdit,
): QuoteSettings {
  const edited = { ...base, ...fields };
  const differingKeys = listChangedKeys(stored, edited);
  const editedKeys = listChangedKeys(base, edited).filter((key) => differingKeys.includes(key));
  const hasConflict = listChangedKeys(base, stored).some((key) => editedKeys.includes(key));
  if (hasConflict && !overwrite) throw new ProblemError('edit-conflict');
  return { ...stored, ...Object.fromEntries(editedKeys.map((key) => [key, edited[key]])) };
}
