import { NO_ENTITLEMENT, type Entitlement } from '@earnstile/core';
import { openStore, testServices } from '../../../test/test-services';
import type { Billing } from '../../services';
import type { Store } from '../../store';
import { buyPro, refreshEntitlement, restorePro } from './actions';

const PRO: Entitlement = { pro: true, plan: 'yearly', token: 'receipt' };

const rejectAsUnreachable = () =>
  Promise.reject(new Error('Billing service is unreachable'));

const getEntitlement = (store: Store) =>
  store.state.getState().profile.entitlement;

/** By default `purchase` grants Pro and every other method rejects. */
async function createFixture(overrides: Partial<Billing> = {}) {
  const billing: Billing = {
    getOffers: rejectAsUnreachable,
    purchase: async () => ({ outcome: 'granted', entitlement: PRO }),
    restore: rejectAsUnreachable,
    entitlement: rejectAsUnreachable,
    ...overrides,
  };
  const services = testServices({ billing });
  return { billing, services, store: await openStore(services) };
}

it('keeps Pro when a refresh rejects', async () => {
  const { store, billing } = await createFixture();
  await buyPro(store, billing, 'yearly');

  await refreshEntitlement(store);
  expect(getEntitlement(store)).toEqual(PRO);
});

it('keeps Pro when a restore rejects', async () => {
  const { store, billing } = await createFixture();
  await buyPro(store, billing, 'yearly');

  expect(await restorePro(store, billing)).toBe('unreachable');
  expect(getEntitlement(store)).toEqual(PRO);
});

it('does not restore an expired subscription', async () => {
  const { store, billing } = await createFixture({
    restore: async () => ({ ...PRO, expiresAt: 1 }),
  });

  expect(await restorePro(store, billing)).toBe('not-found');
  expect(getEntitlement(store)).toEqual(NO_ENTITLEMENT);
});

it('ignores a stale refresh response that arrives after a purchase', async () => {
  let resolveEntitlement!: (entitlement: Entitlement) => void;
  const { store, billing } = await createFixture({
    entitlement: () => new Promise((resolve) => (resolveEntitlement = resolve)),
  });

  const pendingRefresh = refreshEntitlement(store);
  await buyPro(store, billing, 'yearly');
  resolveEntitlement({ pro: false, token: 'expired receipt' });
  await pendingRefresh;
  expect(getEntitlement(store)).toEqual(PRO);
});

it('recovers a purchase whose save failed on the next refresh', async () => {
  const { store, billing, services } = await createFixture({
    entitlement: async () => PRO,
  });
  services.keyValue.cutAt = 0;
  expect(await buyPro(store, billing, 'yearly')).toBe('failed');

  services.keyValue.cutAt = Infinity;
  await refreshEntitlement(store);
  expect(getEntitlement(store)).toEqual(PRO);
});
