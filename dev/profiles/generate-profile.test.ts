import {
  FORMAT_VERSION,
  migrateSnapshot,
  plusDays,
  progressByDeck,
  runningFocus,
  type RawSnapshot,
  type Snapshot,
} from '@earnstile/core';
import { generateProfile } from './generate-profile';

const now = new Date(2027, 0, 13, 12).getTime();
const sumValues = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);

describe.each([1, 2, 3])('with seed %i', (seed) => {
  let snapshot: Snapshot;

  beforeAll(async () => {
    snapshot = await generateProfile({ now, seed });
  });

  it('passes schema validation', () => {
    const raw = { version: FORMAT_VERSION, ...snapshot } as RawSnapshot;
    expect(migrateSnapshot(raw)).toEqual(snapshot);
  });

  it('has a wallet equal to the sum of its ledger', () => {
    const deltas = snapshot.collections.ledger!.map(({ delta }) => delta);
    expect(snapshot.profile.wallet).toBe(sumValues(deltas));
  });

  it('has as many stubs as stubCount', () => {
    expect(snapshot.collections.stubs).toHaveLength(snapshot.profile.stubCount);
  });

  it('has one review for each card counted as seen', () => {
    const { profile, collections } = snapshot;
    const progress = progressByDeck(collections.tallies!, profile.clock.date);
    expect(progress.size).toBe(4);
    progress.forEach(({ seen }, deckId) =>
      expect(collections[`reviews/${deckId}`]).toHaveLength(seen)
    );
  });
});

it('generates a streak that spans a forgiven day', async () => {
  const { profile, collections } = await generateProfile({ now });
  const roundDates = collections.stubs!.map(({ date }) => date);

  expect(roundDates).not.toContain(plusDays(profile.clock.date, -4));
  expect(profile.streak.current).toBe(19);
});

it.each([0, 7, 9, 15, 23])(
  'leaves no ticket, round or focus running at %i:00',
  async (hour) => {
    const at = new Date(2027, 0, 13, hour).getTime();
    const { profile } = await generateProfile({
      now: at,
      dayCount: 3,
      roundsPerDay: 20,
    });

    expect(profile.clock).toMatchObject({ at, latest: at });
    expect(profile.tickets.filter(({ ended }) => !ended)).toEqual([]);
    expect(profile.rounds).toEqual([]);
    expect(runningFocus(profile)).toBeNull();
  }
);

it('generates cardCount cards and lockCount locks', async () => {
  const { collections } = await generateProfile({
    now,
    cardCount: 6000,
    lockCount: 20,
    dayCount: 5,
  });
  const cardCounts = collections.decks!.map((deck) => deck.cardCount);

  expect(sumValues(cardCounts)).toBe(6000);
  expect(collections.locks).toHaveLength(20);
});

it('is deterministic for a given seed', async () => {
  const options = { now, seed: 7, cardCount: 100, dayCount: 5 };
  expect(await generateProfile(options)).toEqual(
    await generateProfile(options)
  );
});
