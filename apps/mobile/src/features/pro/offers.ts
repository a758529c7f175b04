import type { BillingPlan } from '@earnstile/core';
import type { Offer } from '../../services';

const MONTHS_PER_PERIOD: Record<BillingPlan, number> = {
  monthly: 1,
  yearly: 12,
};

export function getMonthlyPrice({ plan, price }: Offer): number {
  return price / MONTHS_PER_PERIOD[plan];
}

/**
 * The fraction that `offer` saves against the highest monthly price in
 * `offers`, rounded down to two decimal places.
 */
export function getSaving(offer: Offer, offers: readonly Offer[]): number {
  const maxMonthlyPrice = Math.max(...offers.map(getMonthlyPrice));
  const saving = 1 - getMonthlyPrice(offer) / maxMonthlyPrice;
  // Rounding to basis points first keeps 0.19999999999999996 from becoming 0.19.
  const basisPoints = Math.round(saving * 10_000);
  return Math.floor(basisPoints / 100) / 100;
}
