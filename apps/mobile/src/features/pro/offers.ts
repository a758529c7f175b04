import type { BillingPlan } from '@earnstile/core';
import type { Offer } from '../../services';

const MONTHS: Record<BillingPlan, number> = { monthly: 1, yearly: 12 };

export function pricePerMonth({ plan, price }: Offer): number {
  return price / MONTHS[plan];
}

/** The share saved against the dearest offer, rounded down to a whole per cent. */
export function savingOf(offer: Offer, offers: readonly Offer[]): number {
  const dearest = Math.max(...offers.map(pricePerMonth));
  const basisPoints = Math.round((1 - pricePerMonth(offer) / dearest) * 10_000);
  return Math.floor(basisPoints / 100) / 100;
}
