import { MINUTE, ofDeck, reviewsByCard, type Card } from '@earnstile/core';
import { Learner } from '../../test/learner';
import {
  MemoryKeyValue,
  openStore,
  testServices,
} from '../../test/test-services';
import { COMMIT_KEY } from './storage/commit-record';
import type { Store } from './store';

const cardsOf = (count: number): Card[] =>
  Array.from({ length: count }, (_, index) => ({
    id: `c${index}`,
    deckId: 'big',
    mode: 'typed',
    prompt: `prompt ${index} `.repeat(30),
    answer: `${index}`,
  }));

const addMinute = (store: Store) =>
  store.change(({ profile }) => ({
    profile: { ...profile, wallet: profile.wallet + 1 },
  }));

async function withBigDeck() {
  const learner = await Learner.withLock();
  await learner.store.change(() => ({
    append: ofDeck('cards', 'big', cardsOf(5000)),
  }));
  await learner.restart();
  return learner;
}

it('stores a large deck in bounded rows, outside the commit record', async () => {
  const { services, store } = await withBigDeck();
  const { data } = services.keyValue;
  expect(
    Math.max(...[...data.values()].map(({ length }) => length))
  ).toBeLessThan(110_000);
  expect(data.get(COMMIT_KEY)!.length).toBeLessThan(1000);
  expect(await store.read('cards/big')).toEqual(cardsOf(5000));
  expect(await store.readLast('cards/big', 300)).toEqual(
    cardsOf(5000).slice(-300)
  );
});

it('starts without reading any card', async () => {
  const { services } = await withBigDeck();
  const get = jest.spyOn(services.keyValue, 'get');
  await openStore(services);
  const read = get.mock.calls
    .map(([key]) => services.keyValue.data.get(key))
    .join();
  expect(read).toContain('Social');
  expect(read).not.toContain('prompt');
});

it('leaves no chunk behind when a collection is removed', async () => {
  const { services, store } = await withBigDeck();
  await store.change(() => ({ replace: ofDeck('cards', 'big', []) }));
  expect([...services.keyValue.data.values()].join()).not.toContain('prompt');
});

it('keeps the journal and the reviews bounded, and history whole', async () => {
  const learner = await Learner.withLock();
  for (let round = 0; round < 200; round += 1) {
    learner.services.clock.at += MINUTE;
    await learner.finishRound();
  }
  const reviews = reviewsByCard(await learner.store.read('reviews/essentials'));
  await learner.restart();
  const stored = await learner.store.read('reviews/essentials');
  expect(reviewsByCard(stored)).toEqual(reviews);
  expect(stored.length).toBeLessThan(600);
  expect(learner.services.keyValue.data.get(COMMIT_KEY)!.length).toBeLessThan(
    6000
  );
  expect(await learner.ledgerSum()).toBe(1600);
});

it('shows a failed save, changes nothing, and saves again once it can', async () => {
  const services = testServices();
  const store = await openStore(services);
  services.keyValue.cutAt = 0;
  expect(await addMinute(store)).toBe('failed');
  expect(store.state.getState()).toMatchObject({
    trouble: 'save',
    profile: { wallet: 0 },
  });
  services.keyValue.cutAt = Infinity;
  expect(await addMinute(store)).toBe('saved');
  expect(store.state.getState()).toMatchObject({
    trouble: null,
    profile: { wallet: 1 },
  });
});

it('ends a ticket on time although nothing can be saved', async () => {
  const learner = await Learner.withLock();
  await learner.finishRound();
  await learner.spend();
  learner.services.keyValue.cutAt = 0;
  learner.services.clock.at += 5 * MINUTE;
  await learner.store.tick();
  expect(learner.profile.tickets[0]?.ended).toBe(true);

  learner.services.keyValue.cutAt = Infinity;
  await Promise.all([learner.store.tick(), learner.store.tick()]);
  const ledger = await learner.store.read('ledger');
  expect(ledger.filter(({ reason }) => reason === 'expire')).toHaveLength(1);
});

it.each([
  ['cut off', (text: string) => text.slice(0, 99), /JSON/],
  [
    'of the wrong shape',
    (text: string) => text.replace('"wallet":0', '"wallet":"x"'),
    /wallet/,
  ],
  [
    'from a newer version',
    (text: string) => text.replace('"version":1', '"version":99'),
    /newer/,
  ],
])('keeps a record that is %s, untouched', async (_name, damage, cause) => {
  const { services } = await withBigDeck();
  const { data } = services.keyValue;
  data.set(COMMIT_KEY, damage(data.get(COMMIT_KEY)!));
  const keyValue = new MemoryKeyValue(data);
  await expect(openStore({ ...services, keyValue })).rejects.toThrow(cause);
  expect(keyValue.writes).toBe(0);
});

it('reports a damaged deck, keeps it, and still lets a round be played', async () => {
  const learner = await withBigDeck();
  const { data } = learner.services.keyValue;
  const [key] = [...data].find(([, value]) => value.includes('prompt'))!;
  data.set(key, '[{"id"');
  await learner.answer(true, ['big']);
  await learner.finishRound();
  await learner.finishRound();
  expect(learner.store.state.getState()).toMatchObject({
    trouble: 'read',
    profile: { wallet: 16 },
  });
  expect(await learner.ledgerSum()).toBe(16);
  expect(data.get(key)).toBe('[{"id"');
});

it('loses nothing between two tabs on the same storage', async () => {
  let turn: Promise<unknown> = Promise.resolve();
  const keyValue = Object.assign(new MemoryKeyValue(), {
    exclusive: <T>(work: () => Promise<T>) =>
      (turn = turn.then(work)) as Promise<T>,
  });
  const services = testServices({ keyValue });
  const tabs = [await openStore(services), await openStore(services)];
  await Promise.all([...tabs, ...tabs].map(addMinute));
  expect((await openStore(services)).state.getState().profile.wallet).toBe(4);
});
