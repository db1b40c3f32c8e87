import type { BillingServices } from '../../services/billing';

export const billingServices: BillingServices = { createBillingService: null };
