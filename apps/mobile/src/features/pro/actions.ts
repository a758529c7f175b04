import { isPro, type BillingPlan, type Entitlement } from '@earnstile/core';
import type { Billing } from '../../services';
import type { Store } from '../../store';

/** Only `granted` changes anything. `failed` is a save, shown by the shell. */
export type BillingOutcome =
  'granted' | 'cancelled' | 'refused' | 'not-found' | 'unreachable' | 'failed';

const sameEntitlement = (a: Entitlement, b: Entitlement): boolean =>
  a.pro === b.pro &&
  a.plan === b.plan &&
  a.expiresAt === b.expiresAt &&
  a.token === b.token;

async function grant(
  store: Store,
  entitlement: Entitlement
): Promise<BillingOutcome> {
  const outcome = await store.change<'not-found'>(({ profile }) => {
    const granted = { ...profile, entitlement };
    return isPro(granted) ? { profile: granted } : 'not-found';
  });
  return outcome === 'failed' || outcome === 'not-found' ? outcome : 'granted';
}

export function buyPro(
  store: Store,
  billing: Billing,
  plan: BillingPlan
): Promise<BillingOutcome> {
  return billing.purchase(plan).then(
    (result) =>
      result.outcome === 'granted'
        ? grant(store, result.entitlement)
        : result.outcome,
    () => 'unreachable'
  );
}

export function restorePro(
  store: Store,
  billing: Billing
): Promise<BillingOutcome> {
  return billing.restore().then(
    (entitlement) => grant(store, entitlement),
    () => 'unreachable'
  );
}

/** Takes over what the app store says. If it cannot say, nothing changes. */
export async function refreshEntitlement(store: Store): Promise<void> {
  const before = store.state.getState().profile.entitlement;
  const entitlement = await store.services.billing
    ?.entitlement()
    .catch(() => undefined);
  if (!entitlement || sameEntitlement(entitlement, before)) return;
  // A purchase saved while the store was being asked is newer than its answer.
  await store.change(({ profile }) =>
    sameEntitlement(profile.entitlement, before)
      ? { profile: { ...profile, entitlement } }
      : null
  );
}
