import { MINUTE, startRound } from '@earnstile/core';
import { openStore, testServices } from '../../../test/test-services';
import type { Store } from '../../store';
import {
  PUBLISH_DELAY,
  ROUND_IDLE_TIMEOUT,
  schedulePublishing,
} from './schedule-publishing';

/** A scheduler whose start-up publish has already run. */
async function setUpScheduler() {
  const services = testServices();
  const store = await openStore(services);
  const publish = jest.fn();
  const stop = schedulePublishing(store, publish);
  jest.advanceTimersByTime(PUBLISH_DELAY);
  publish.mockClear();
  return { clock: services.clock, store, publish, stop };
}

const earnMinute = (store: Store) =>
  store.change(({ profile }) => ({
    profile: { ...profile, wallet: profile.wallet + 1 },
  }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delays the first publish past start-up', async () => {
  const publish = jest.fn();
  schedulePublishing(await openStore(), publish);
  expect(publish).not.toHaveBeenCalled();
  jest.advanceTimersByTime(PUBLISH_DELAY);
  expect(publish).toHaveBeenCalledTimes(1);
});

it('publishes once after several saves', async () => {
  const { store, publish } = await setUpScheduler();
  await earnMinute(store);
  await earnMinute(store);
  jest.advanceTimersByTime(MINUTE);
  expect(publish).toHaveBeenCalledTimes(1);
});

it.each([
  [59, 0],
  [60, 1],
])(
  'after %i idle minutes from noon, publishes %i times',
  async (minutes, expectedCount) => {
    const { clock, store, publish } = await setUpScheduler();
    clock.at += minutes * MINUTE;
    await store.tick();
    jest.advanceTimersByTime(PUBLISH_DELAY);
    expect(publish).toHaveBeenCalledTimes(expectedCount);
  }
);

it('waits until the gate has closed', async () => {
  const { store, publish } = await setUpScheduler();
  store.state.setState({
    request: { id: 'request', target: { type: 'app', value: 'clips' } },
  });
  await earnMinute(store);
  jest.advanceTimersByTime(MINUTE);
  expect(publish).not.toHaveBeenCalled();

  store.state.setState({ request: null });
  jest.advanceTimersByTime(PUBLISH_DELAY);
  expect(publish).toHaveBeenCalledTimes(1);
});

it('waits until a round is idle', async () => {
  const { clock, store, publish } = await setUpScheduler();
  const cards = [
    {
      id: 'card',
      deckId: 'deck',
      mode: 'typed',
      prompt: '1 + 1',
      answer: '2',
    } as const,
  ];
  await store.change(({ profile }) =>
    startRound(profile, { id: 'round', owner: 'study', cards })
  );
  jest.advanceTimersByTime(PUBLISH_DELAY);
  expect(publish).not.toHaveBeenCalled();

  clock.at += ROUND_IDLE_TIMEOUT;
  await store.tick();
  jest.advanceTimersByTime(PUBLISH_DELAY);
  expect(publish).toHaveBeenCalledTimes(1);
});

it('publishes at once when focus starts', async () => {
  const { clock, store, publish } = await setUpScheduler();
  const focus = {
    id: 'focus',
    lengthMin: 25,
    strict: false,
    startedAt: clock.at,
    endsAt: clock.at + 25 * MINUTE,
    state: 'running',
  } as const;
  await store.change(({ profile }) => ({ profile: { ...profile, focus } }));
  expect(publish).toHaveBeenCalledTimes(1);
});

it('cancels a scheduled publish when stopped', async () => {
  const { store, publish, stop } = await setUpScheduler();
  await earnMinute(store);
  stop();
  jest.advanceTimersByTime(MINUTE);
  expect(publish).not.toHaveBeenCalled();
});
