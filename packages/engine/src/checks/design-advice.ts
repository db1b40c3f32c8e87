import Big from 'big.js';

import type { BuiltAssembly } from '../assembly/build-assembly';
import { DESIGN_LIMITS } from '../design/limits';
import type { ExtraKind } from '../model/assembly';
import type { Advice } from '../model/problems';
import { findGapForOpenShareMm } from '../roofs/open-share';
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

export function listDesignAdvice(built: BuiltAssembly): Advice[] {
  return [...listSpanAdvice(built), ...listOmittedExtras(built), ...listPermitAdvice(built)];
}
