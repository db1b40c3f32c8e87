import type { Company } from '../accounts';

export const SETUP_STEPS = ['logo', 'prices', 'terms', 'quote-number'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface CatalogStatus {
  revision: string;
  /** The prices count as starter values until this includes `prices`. */
  completedSetupSteps: SetupStep[];
}

/** The steps that a member confirmed, and those that the company profile shows to be done. */
export function listCompletedSetupSteps(status: CatalogStatus, company: Company): SetupStep[] {
  return SETUP_STEPS.filter(
    (step) =>
      status.completedSetupSteps.includes(step) ||
      (step === 'logo' && company.logoUrl !== null) ||
      (step === 'quote-number' && company.nextQuoteNo > 1),
  );
}
