import type { Profile } from '../assembly/profiles';
import { MM } from '../geometry/fixed-point';
import type { Range } from '../geometry/polygon';
import type { SeriesRules } from '../model/series';

/**
 * The distances from long point to short point at which a slat's end is mitred. A shorter mitre is within the
 * clearance at that end, and a longer one is steeper than the saw's limit.
 */
export function getMitreRunRange({ section }: Profile, { slatClearanceMm, maxMitreDeg }: SeriesRules): Range {
  // Rounding hides the last-digit differences between engines' `tan`.
  const maxRunPerMm = Math.round(Math.tan((maxMitreDeg * Math.PI) / 180) * MM);
  return { min: (slatClearanceMm * MM) / 2, max: maxRunPerMm * section.widthMm };
}
