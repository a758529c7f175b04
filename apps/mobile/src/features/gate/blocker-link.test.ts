import { MINUTE, startFocus } from '@earnstile/core';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { TestBlocker } from '../../../test/test-blocker';
import { openStore, testServices } from '../../../test/test-services';
import { linkBlocker } from './blocker-link';

async function openLinkedStore(blocker: TestBlocker) {
  const services = testServices({ blocker });
  const store = await openStore(services);
  linkBlocker(store);
  await flushPromises();
  return {
    store,
    getStatus: () => store.state.getState().blockerStatus,
    advanceOneMinute: async () => {
      services.clock.at += MINUTE;
      await store.tick();
      await flushPromises();
    },
  };
}

function rejectFirstPlan(blocker: TestBlocker) {
  blocker.setPlan.mockRejectedValueOnce(new Error('setPlan failed'));
}

it('sends the plan when it changes', async () => {
  const blocker = new TestBlocker('active');
  const { store } = await openLinkedStore(blocker);
  await store.change<string>(({ profile }) =>
    startFocus(profile, { id: 'focus', lengthMin: 25 })
  );
  expect(blocker.setPlan).toHaveBeenLastCalledWith(
    expect.objectContaining({
      focusUntil: store.state.getState().now + 25 * MINUTE,
    })
  );
});

it('does not resend an unchanged plan', async () => {
  const blocker = new TestBlocker('active');
  const { advanceOneMinute } = await openLinkedStore(blocker);
  await advanceOneMinute();
  expect(blocker.setPlan).toHaveBeenCalledTimes(1);
});

describe('when setPlan rejects', () => {
  it('reports an active Blocker as stalled until a retry succeeds', async () => {
    const blocker = new TestBlocker('active');
    rejectFirstPlan(blocker);
    const { getStatus, advanceOneMinute } = await openLinkedStore(blocker);
    expect(getStatus()).toBe('stalled');
    await advanceOneMinute();
    expect(getStatus()).toBe('active');
  });

  it('keeps the status of a Blocker without permission', async () => {
    const blocker = new TestBlocker('not-asked');
    rejectFirstPlan(blocker);
    const { getStatus } = await openLinkedStore(blocker);
    expect(getStatus()).toBe('not-asked');
  });

  it('retries as soon as the permission is granted', async () => {
    const blocker = new TestBlocker('not-asked');
    rejectFirstPlan(blocker);
    await openLinkedStore(blocker);
    blocker.reportStatus('active');
    expect(blocker.setPlan).toHaveBeenCalledTimes(2);
  });
});
