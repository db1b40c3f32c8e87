import type { BuildContext } from '../assembly/build-context';
import { getProfile } from '../assembly/profiles';
import type { Material } from '../cutting/materials';
import { MM, type Micrometres } from '../geometry/fixed-point';
import type { Part, PartRole } from '../model/assembly';
import type { DesignProblem, Fix } from '../model/problems';
import { findOversizePiece, planSupports } from './plan-supports';

/** Parts that a cross beam shortens. */
const BAY_ROLES: PartRole[] = ['divider', 'angle'];
const JOINTED_ROLES: PartRole[] = ['front-beam', 'wall-beam', 'side-beam', 'cross-beam', ...BAY_ROLES];

function getMaxDividerLength(context: BuildContext): Micrometres {
  const { maxLength } = getProfile(context, 'divider');
  if (context.design.roofType !== 'slats') return maxLength;
  return Math.min(
    maxLength,
    getProfile(context, 'angle').maxLength + context.series.rules.angleClearanceMm * MM,
  );
}

/** One fix for every oversize beam, divider and angle of the design. */
function listJointFixes(context: BuildContext, oversizeParts: Part[]): Fix[] {
  const { design, series } = context;
  const needsCrossBeam = oversizeParts.some((part) => BAY_ROLES.includes(part.role));
  const plan = planSupports(context, {
    maxDividerLength: needsCrossBeam ? getMaxDividerLength(context) : null,
    findOverlongSpan: (beam, _beamIndex, postOffsets) => findOversizePiece(beam, postOffsets, series.rules),
  });
  if (plan === null) return [];
  return [
    { kind: 'add-joints', ...plan, designId: design.id, changes: { ...plan.changes, hasJoints: true } },
  ];
}

function listLongerBarFixes({ design, catalog }: BuildContext, { item, oversizeParts }: Material): Fix[] {
  const neededMm = Math.max(...oversizeParts.map((part) => part.lengthMm)) + 2 * catalog.settings.endTrimMm;
  const lengthsMm = [item.stockLengthMm ?? 0, ...item.otherStockLengthsMm].filter(
    (lengthMm) => lengthMm >= neededMm,
  );
  if (lengthsMm.length === 0) return [];
  const stockMm = Math.min(...lengthsMm);
  const changes = { stockLengthsMm: { ...design.stockLengthsMm, [item.id]: stockMm } };
  return [{ kind: 'use-longer-bar', itemCode: item.code, stockMm, designId: design.id, changes }];
}

function listLongestByRole(parts: Part[]): Part[] {
  const longestByRole = new Map<PartRole, Part>();
  for (const part of parts) {
    if (part.lengthMm > (longestByRole.get(part.role)?.lengthMm ?? 0)) longestByRole.set(part.role, part);
  }
  return [...longestByRole.values()];
}

export function listStockProblems(context: BuildContext, materials: Material[]): DesignProblem[] {
  const oversizeParts = materials.flatMap((material) => material.oversizeParts);
  if (oversizeParts.length === 0) return [];

  const jointFixes = listJointFixes(context, oversizeParts);
  return materials.flatMap((material) => {
    const { cutGroup } = material;
    if (cutGroup === null) return [];
    return listLongestByRole(material.oversizeParts).map(({ mark, role, itemCode, lengthMm }) => ({
      code: 'part-exceeds-stock' as const,
      mark,
      role,
      itemCode,
      lengthMm,
      stockMm: cutGroup.stockMm,
      endTrimMm: cutGroup.endTrimMm,
      designId: context.design.id,
      field: null,
      fixes: [...(JOINTED_ROLES.includes(role) ? jointFixes : []), ...listLongerBarFixes(context, material)],
    }));
  });
}
