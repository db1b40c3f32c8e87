import { PROFILE_ROLES, type PricedSeries } from '@pergola/engine/model';

/** Writes out the allowance of 0 that applies to a role without one, as the series editor shows it. */
export function completeCutAllowances(series: PricedSeries): PricedSeries {
  const allowances = PROFILE_ROLES.map((role) => [role, series.cutAllowancesMm[role] ?? 0]);
  return { ...series, cutAllowancesMm: Object.fromEntries(allowances) };
}
