import Big from 'big.js';

import type { DesignContext } from '../assembly/profiles';
import { divideDown, divideUp, MM, type Micrometres } from '../geometry/fixed-point';
import type { DecimalString } from '../model/item';
import { getSlatSpacing } from './slat-roof';
import type { SlatSpacing } from './slat-rows';

function hasOpenSlats({ design }: DesignContext): boolean {
  return design.roofType === 'slats' && !design.hasSheetOverSlats;
}

function getPatternWidth({ pattern }: SlatSpacing): Micrometres {
  return pattern.reduce((sum, profile) => sum + profile.width, 0);
}

/** Rounded down, so that a share just under a threshold never appears to reach it. */
export function getOpenPct(context: DesignContext): DecimalString | null {
  if (context.design.roofType === 'louvers') return null;
  if (!hasOpenSlats(context)) return '0';
  const spacing = getSlatSpacing(context);
  const gaps = spacing.gap * spacing.pattern.length;
  return new Big(divideDown(gaps * 1000, gaps + getPatternWidth(spacing))).times('0.1').toFixed();
}

/** The least slat gap that leaves `openPct` of the roof open; null for a roof without open slats. */
export function findGapForOpenShareMm(context: DesignContext, openPct: number): number | null {
  if (!hasOpenSlats(context) || openPct >= 100) return null;
  const spacing = getSlatSpacing(context);
  return divideUp(getPatternWidth(spacing) * openPct, spacing.pattern.length * (100 - openPct) * MM);
}
