import { countOpenCorners } from '../design/walls';
import type { Design } from '../model/design';
import type { Fix } from '../model/problems';

export function createValueFix(
  design: Design,
  field: 'postCount' | 'crossBeamCount' | 'slatGapMm',
  value: number,
): Fix {
  return { kind: 'set-value', field, value, designId: design.id, changes: { [field]: value } };
}

export function createResetFix<Field extends keyof Design>(
  design: Design,
  field: Field,
  value: Design[Field],
): Fix {
  return { kind: 'reset-field', field, designId: design.id, changes: { [field]: value } };
}

/** Puts one automatic post at each open corner. */
export function createCornerPostsFix(design: Design): Fix {
  const changes = { posts: null, postCount: countOpenCorners(design) };
  return { kind: 'reset-field', field: 'posts', designId: design.id, changes };
}
