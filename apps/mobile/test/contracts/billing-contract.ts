import { entitlementSchema } from '@earnstile/core';
import type { Billing } from '../../src/services';

/** Controls a store account that starts with no subscription and grants purchases. */
export interface BillingHarness {
  billing: Billing;
  getTime(): number;
  setStoreResponse(
    response: 'grants' | 'refuses' | 'cancels' | 'unreachable'
  ): Promise<void>;
  purchaseOnOtherDevice(): Promise<void>;
  cancelRenewal(): Promise<void>;
  /** Advances time to just after the end of one monthly billing period. */
  advanceBillingPeriod(): Promise<void>;
}

export function testBillingContract(
  createHarness: () => Promise<BillingHarness>
) {
  let harness: BillingHarness;
  let billing: Billing;

  const hasPro = async () => (await billing.entitlement()).pro;

  beforeEach(async () => {
    harness = await createHarness();
    billing = harness.billing;
  });

  it('offers a monthly and a yearly plan', async () => {
    const plans = (await billing.getOffers()).map(({ plan }) => plan);
    expect(plans.sort()).toEqual(['monthly', 'yearly']);
  });

  it('prices every offer in the same ISO 4217 currency', async () => {
    const offers = await billing.getOffers();
    const { currency } = offers[0]!;

    expect(currency).toMatch(/^[A-Z]{3}$/);
    for (const offer of offers) {
      expect(offer.currency).toBe(currency);
      expect(offer.price).toBeGreaterThan(0);
    }
  });

  it.each(['entitlement', 'restore'] as const)(
    '%s() reports no Pro before a purchase',
    async (method) => {
      expect((await billing[method]()).pro).toBe(false);
    }
  );

  it.each(['monthly', 'yearly'] as const)(
    'grants the %s plan and reports it afterwards',
    async (plan) => {
      const result = await billing.purchase(plan);
      const entitlement = entitlementSchema.parse(await billing.entitlement());

      expect(result).toEqual({ outcome: 'granted', entitlement });
      expect(entitlement).toMatchObject({ pro: true, plan });
    }
  );

  it.each([
    ['refuses', 'refused'],
    ['cancels', 'cancelled'],
  ] as const)('grants nothing when the store %s', async (response, outcome) => {
    await harness.setStoreResponse(response);

    expect(await billing.purchase('monthly')).toEqual({ outcome });
    expect(await hasPro()).toBe(false);
  });

  it('rejects a purchase while the store is unreachable', async () => {
    await harness.setStoreResponse('unreachable');
    await expect(billing.purchase('yearly')).rejects.toThrow();
  });

  it.each(['entitlement', 'restore'] as const)(
    '%s() never reports an unreachable store as a lapse',
    async (method) => {
      await billing.purchase('monthly');
      await harness.setStoreResponse('unreachable');

      const result = await billing[method]().then(
        ({ pro }) => (pro ? 'cached Pro' : 'lapsed'),
        () => 'rejected'
      );
      expect(['cached Pro', 'rejected']).toContain(result);
    }
  );

  it('restores a subscription purchased on another device', async () => {
    await harness.purchaseOnOtherDevice();

    expect((await billing.restore()).pro).toBe(true);
    expect(await hasPro()).toBe(true);
  });

  it('sets expiresAt beyond the renewal date, or omits it', async () => {
    await billing.purchase('monthly');
    const { expiresAt = Infinity } = await billing.entitlement();
    await harness.advanceBillingPeriod();

    expect(expiresAt).toBeGreaterThan(harness.getTime());
  });

  it('keeps Pro across renewals', async () => {
    await billing.purchase('monthly');
    await harness.advanceBillingPeriod();
    await harness.advanceBillingPeriod();

    expect(await hasPro()).toBe(true);
  });

  it('ends a cancelled subscription at the end of its period', async () => {
    await billing.purchase('monthly');
    await harness.cancelRenewal();
    expect(await hasPro()).toBe(true);

    await harness.advanceBillingPeriod();
    expect(await hasPro()).toBe(false);
  });
}
