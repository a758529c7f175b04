import {
  DAY,
  NO_ENTITLEMENT,
  type BillingPlan,
  type Entitlement,
  type Instant,
} from '@earnstile/core';
import type { Billing, Clock, Offer } from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

const OFFERS: Offer[] = [
  { plan: 'monthly', price: 3.99, currency: 'EUR' },
  { plan: 'yearly', price: 23.99, currency: 'EUR' },
];
const PERIODS: Record<BillingPlan, number> = {
  monthly: 30 * DAY,
  yearly: 365 * DAY,
};

/** What a subscription that is set to renew is given beyond its period. */
const RENEWAL_GRACE = 3 * DAY;

export type StoreAnswer = 'grants' | 'refuses' | 'cancels' | 'unreachable';

interface Subscription {
  plan: BillingPlan;
  startedAt: Instant;
  /** Null for as long as it renews. */
  endsAt: Instant | null;
}

interface BillingState {
  answer: StoreAnswer;
  subscription: Subscription | null;
  /** Bought on another phone, so only restoring finds it. */
  elsewhere: boolean;
}

interface StandInBilling extends Billing {
  state: StoreApi<BillingState>;
  grant(plan: BillingPlan, elsewhere?: boolean): void;
  /** Lets the subscription run to the end of its period. */
  stopRenewing(): void;
  lapse(): void;
}

export function createBilling(keep: Keep, clock: Clock): StandInBilling {
  const state = keep<BillingState>('billing', {
    answer: 'grants',
    subscription: null,
    elsewhere: false,
  });

  const periodEnd = ({ plan, startedAt }: Subscription): Instant => {
    const past = Math.floor((clock.read().at - startedAt) / PERIODS[plan]);
    return startedAt + (Math.max(past, 0) + 1) * PERIODS[plan];
  };

  const current = (): Entitlement => {
    const { subscription, elsewhere } = state.getState();
    if (!subscription || elsewhere) return NO_ENTITLEMENT;
    const { plan, startedAt, endsAt } = subscription;
    const expiresAt = endsAt ?? periodEnd(subscription) + RENEWAL_GRACE;
    if (expiresAt <= clock.read().at) return NO_ENTITLEMENT;
    return { pro: true, plan, expiresAt, token: `receipt-${startedAt}` };
  };

  const reach = (): void => {
    if (state.getState().answer === 'unreachable') {
      throw new Error('The store cannot be reached.');
    }
  };

  const grant: StandInBilling['grant'] = (plan, elsewhere = false) =>
    state.setState({
      subscription: { plan, startedAt: clock.read().at, endsAt: null },
      elsewhere,
    });

  return {
    state,
    grant,
    stopRenewing: () =>
      state.setState(({ subscription }) => ({
        subscription: subscription && {
          ...subscription,
          endsAt: subscription.endsAt ?? periodEnd(subscription),
        },
      })),
    lapse: () => state.setState({ subscription: null }),
    async getOffers() {
      reach();
      return OFFERS;
    },
    async purchase(plan) {
      reach();
      const { answer } = state.getState();
      if (answer === 'refuses') return { outcome: 'refused' };
      if (answer === 'cancels') return { outcome: 'cancelled' };
      grant(plan);
      return { outcome: 'granted', entitlement: current() };
    },
    async restore() {
      reach();
      state.setState({ elsewhere: false });
      return current();
    },
    async entitlement() {
      reach();
      return current();
    },
  };
}
