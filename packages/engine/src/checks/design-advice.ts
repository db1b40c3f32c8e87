import Big from 'big.js';

import type { BuiltAssembly } from '../assembly/build-assembly';
import { DESIGN_LIMITS } from '../design/limits';
import type { ExtraKind } from '../model/assembly';
import type { Advice } from '../model/problems';
import { findGapForOpenShareMm } from '../roofs/open-share';
import { listCornerAdvice } from './corner-advice';
import { createValueFix } from './field-fixes';
import { listSpanAdvice } from './span-advice';

function listPermitAdvice({ assembly: { areaM2, openPct }, context }: BuiltAssembly): Advice[] {
  const { design, catalog } = context;
  const { permitMaxAreaM2, permitMinOpenPct } = catalog.settings;
  const advice: Advice[] = [];
  if (new Big(areaM2).gt(permitMaxAreaM2)) {
    advice.push({ code: 'permit-area', areaM2, limitM2: permitMaxAreaM2, designId: design.id, fixes: [] });
  }
  if (openPct !== null && new Big(openPct).lt(permitMinOpenPct)) {
    const gapMm = findGapForOpenShareMm(context, permitMinOpenPct);
    const passingGapMm = gapMm !== null && gapMm <= DESIGN_LIMITS.slatGapMm.max ? gapMm : null;
    advice.push({
      code: 'permit-open-share',
      openPct,
      limitPct: permitMinOpenPct,
      passingGapMm,
      designId: design.id,
      fixes: passingGapMm === null ? [] : [createValueFix(design, 'slatGapMm', passingGapMm)],
    });
  }
  return advice;
}

/** A gutter or a screen needs an open edge; without one it is neither built nor priced. */
function listOmittedExtras({ assembly, context: { design } }: BuiltAssembly): Advice[] {
  const extras = new Set<ExtraKind>(design.extras.screens.map((screen) => screen.kind));
  if (design.extras.hasGutter) extras.add('gutter');
  return [...extras]
    .filter((extra) => !assembly.parts.some((part) => part.scope === extra))
    .map((extra) => ({ code: 'extra-omitted', extra, designId: design.id, fixes: [] }));
}

/** A slat is cut square instead, but a beam or a divider must meet its neighbour. */
function listSteepMitres({ assembly, context: { design, series } }: BuiltAssembly): Advice[] {
  const limitDeg = series.rules.maxMitreDeg;
  let maxAngleDeg = limitDeg;
  let advice: Advice[] = [];
  for (const { mark, role, endAnglesDeg } of assembly.parts) {
    if (role === 'slat') continue;
    const angleDeg = Math.max(Math.abs(Number(endAnglesDeg[0])), Math.abs(Number(endAnglesDeg[1])));
    if (angleDeg <= maxAngleDeg) continue;
    maxAngleDeg = angleDeg;
    advice = [{ code: 'steep-mitre', mark, role, angleDeg, limitDeg, designId: design.id, fixes: [] }];
  }
  return advice;
}

export function listDesignAdvice(built: BuiltAssembly): Advice[] {
  return [
    ...listCornerAdvice(built),
    ...listSpanAdvice(built),
    ...listSteepMitres(built),
    ...listOmittedExtras(built),
    ...listPermitAdvice(built),
  ];
}
