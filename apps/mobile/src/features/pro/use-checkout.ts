import type { BillingPlan } from '@earnstile/core';
import { useCallback, useState } from 'react';
import type { Billing, Offer } from '../../services';
import { useLoaded } from '../../shell/use-loaded';
import { useStore } from '../../store';
import { buyPro, restorePro, type BillingOutcome } from './actions';
import { getMonthlyPrice } from './offers';

type Errand = 'buy' | 'restore';

const PROBLEMS = ['refused', 'not-found', 'unreachable'] as const;

interface Checkout {
  /** Best value first. Undefined while loading, and empty if the store gave none. */
  offers?: readonly Offer[];
  chosen?: Offer;
  busy?: Errand;
  /** Why the last thing tried changed nothing. */
  problem?: (typeof PROBLEMS)[number];
  choose(plan: BillingPlan): void;
  run(errand: Errand): void;
  retry(): void;
}

const fetchOffers = (billing: Billing): Promise<Offer[]> =>
  billing.getOffers().then(
    (offers) =>
      [...offers].sort((a, b) => getMonthlyPrice(a) - getMonthlyPrice(b)),
    () => []
  );

export function useCheckout(billing: Billing, onGranted: () => void): Checkout {
  const store = useStore();
  const [fetching, setFetching] = useState(() => fetchOffers(billing));
  const offers = useLoaded(useCallback(() => fetching, [fetching]));
  const [plan, setPlan] = useState<BillingPlan>();
  const [last, setLast] = useState<{
    errand: Errand;
    outcome?: BillingOutcome;
  }>();
  const chosen = offers?.find((offer) => offer.plan === plan) ?? offers?.[0];
  const busy = last?.outcome ? undefined : last?.errand;

  const run = async (errand: Errand): Promise<void> => {
    if (busy) return;
    setLast({ errand });
    const outcome = await (errand === 'buy' && chosen
      ? buyPro(store, billing, chosen.plan)
      : restorePro(store, billing));
    setLast({ errand, outcome });
    if (outcome === 'granted') onGranted();
  };

  return {
    offers,
    chosen,
    busy,
    problem:
      offers?.length === 0
        ? 'unreachable'
        : PROBLEMS.find((problem) => problem === last?.outcome),
    run,
    choose(next) {
      if (busy) return;
      setPlan(next);
      setLast(undefined);
    },
    retry() {
      if (last) void run(last.errand);
      else setFetching(fetchOffers(billing));
    },
  };
}
