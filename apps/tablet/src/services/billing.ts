import type { ApiClient } from '@pergola/api';
import type { Plan } from '@pergola/domain/accounts';
import type { Store } from '@pergola/domain/billing';

export interface StorePlan {
  id: Plan;
  /** As the store formats it, in the store account's currency. */
  displayPrice: string;
  priceMicros: number;
  /** Whether this buyer would get the 7-day free trial. */
  hasTrial: boolean;
}

export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'pending';
export type RestoreOutcome = 'subscribed' | 'nothingToRestore';

/** Buys one company's subscription. Every method rejects with a `ProblemError`. */
export interface BillingService {
  store: Store;
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Asks the server. */
  hasActiveSubscription(): Promise<boolean>;
  /** Sends the purchases that the server has not stored yet, and resolves to their number. */
  resendUnfinishedPurchases(): Promise<number>;
  /** Calls `listener` whenever there may be a new unfinished purchase. Returns the unsubscribe function. */
  watchPurchases(listener: () => void): () => void;
}

export interface BillingServices {
  /** Null in a browser, which has no store. `api` must act for `companyId`. */
  createBillingService: ((api: ApiClient, companyId: string) => BillingService) | null;
}
