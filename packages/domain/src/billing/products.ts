import { PLANS, type Plan } from '../accounts';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The same ids are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.pergola.quoting.monthly',
  yearly: 'app.pergola.quoting.yearly',
};

export function findPlan(productId: string | null | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Rounds down, so that the saving is never overstated. Both prices are integers in the same unit. */
export function calculateYearlySavingPct(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = 12 * monthlyPrice;
  return Math.max(0, Math.floor((100 * (twelveMonthPrice - yearlyPrice)) / twelveMonthPrice));
}
