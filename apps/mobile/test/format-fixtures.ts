import {
  FORMAT_VERSION,
  progressByDeck,
  reviewsByCard,
  type Snapshot,
} from '@earnstile/core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  MemoryKeyValue,
  memoryPictures,
  TestClock,
  testServices,
} from './test-services';

/** The clock reading at which the fixtures are written, in the UTC zone. */
export const FIXTURE_TIME = Date.parse('2027-01-09T18:00Z');

export const PICTURE_NAME = 'dot.png';

/** A PNG of one pixel. */
export const PICTURE = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGN4680AAANhATmkktzkAAAAAElFTkSuQmCC',
    'base64'
  )
);

export function getFixturePaths(format: number) {
  const directory = join(__dirname, 'fixtures', `format-${format}`);
  return {
    keys: join(directory, 'stored-keys.json'),
    backup: join(directory, 'backup.earnstile-backup'),
    facts: join(directory, 'facts.json'),
  };
}

/** Services whose storage holds the fixture of `format`, with its picture. */
export function createFixtureServices(format = FORMAT_VERSION) {
  const storedKeys = JSON.parse(
    readFileSync(getFixturePaths(format).keys, 'utf8')
  );
  return testServices({
    clock: new TestClock(FIXTURE_TIME),
    keyValue: new MemoryKeyValue(new Map(Object.entries(storedKeys))),
    pictures: memoryPictures(new Map([[PICTURE_NAME, PICTURE]])),
  });
}

/** The user-visible values of a snapshot, independent of the format version. */
export function extractFacts({ profile, collections }: Snapshot) {
  const { decks = [], tallies = [], ledger = [], days = [] } = collections;
  const progress = progressByDeck(tallies, profile.clock.date);
  return {
    wallet: profile.wallet,
    streak: profile.streak.current,
    appearance: profile.settings.appearance,
    examDates: profile.examDates,
    tickets: profile.tickets.length,
    passes: profile.passes.length,
    openRounds: profile.rounds.map(({ results }) => results.join()),
    ledger: ledger.map(({ delta }) => delta).join(),
    stubs: collections.stubs?.map((stub) => stub.minutesEarned).join(),
    days: [...days, profile.today].map(
      ({ date, earned, bonus, spent, focusMinutes }) =>
        [date, earned, bonus, spent, focusMinutes].join()
    ),
    locks: collections.locks?.map(({ name, dailyCap, targets }) =>
      [name, dailyCap, ...targets.map(({ value }) => value)].join()
    ),
    duels: collections.duels?.map((duel) => duel.receiverTimeMs).join(),
    decks: decks.map(({ id, title }) => {
      const reviews = reviewsByCard(collections[`reviews/${id}`] ?? []);
      return {
        title,
        seen: progress.get(id)?.seen,
        cards: collections[`cards/${id}`]?.map((card) =>
          [
            card.mode,
            card.prompt,
            card.answer,
            reviews.get(card.id)?.due,
          ].join()
        ),
      };
    }),
  };
}
