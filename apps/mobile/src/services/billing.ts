import type { BillingPlan, Entitlement } from '@earnstile/core';

export interface Offer {
  plan: BillingPlan;
  /** In whole units of the currency, for one period. */
  price: number;
  /** ISO 4217. */
  currency: string;
}

export type PurchaseResult =
  | { outcome: 'granted'; entitlement: Entitlement }
  | { outcome: 'refused' }
  | { outcome: 'cancelled' };

/** The app store's own billing. A call rejects if the store is unreachable. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(plan: BillingPlan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
