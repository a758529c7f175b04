import { loadBundledCards } from '@earnstile/content';
import {
  DAY,
  ESSENTIALS_ID,
  MINUTE,
  newProfile,
  plusDays,
  PRESETS,
  presetSchedule,
  toLocalDate,
  type Instant,
  type Snapshot,
} from '@earnstile/core';
import seedrandom from 'seedrandom';
import { EXAM_DECK_ID, generateDecks } from './generate-decks';
import {
  seedDecks,
  seedLocks,
  type GeneratedProfileOptions,
  type LockSeed,
} from './seed';
import { simulateDay } from './simulate-day';
import { UsageSimulator } from './usage-simulator';

const BUNDLED_DECK_IDS = [ESSENTIALS_ID, 'pack-es'];
const DAYS_UNTIL_EXAM = 10;

/** Days without a round: 4 is forgiven, and 20 to 22 reset the streak. */
const SKIPPED_DAYS_AGO = [4, 20, 21, 22];

/** No round starts this close to `now`, so all tickets and focus have ended. */
const FINAL_IDLE_DURATION = 75 * MINUTE;

const SAMPLE_LOCKS: LockSeed[] = [
  { name: 'Social', apps: ['Clips', 'Murmur', 'Glimpse'], dailyCap: 6 },
  {
    name: 'Sleep',
    apps: ['Tumble', 'Natter'],
    sites: ['videos.example.org'],
    schedule: presetSchedule('sleep'),
    cardsPerRound: 10,
    skipAllowed: false,
  },
  {
    name: 'News at work',
    apps: ['Headlines'],
    sites: ['news.example.com'],
    schedule: presetSchedule('work'),
    minutesPerTicket: 10,
  },
];

function createLockSeed(index: number): LockSeed {
  const preset = PRESETS[index % (PRESETS.length + 1)];
  return (
    SAMPLE_LOCKS[index] ?? {
      sites: [`site-${index}.example.com`, `site-${index}.example.org`],
      ...(preset && { schedule: presetSchedule(preset) }),
    }
  );
}

interface GenerateProfileOptions extends GeneratedProfileOptions {
  now: Instant;
  language?: string;
}

/** Simulates `dayCount` days of Pro usage up to `now`. Deterministic per `seed`. */
export async function generateProfile({
  now,
  language = 'en',
  seed = 1,
  cardCount = 0,
  lockCount = SAMPLE_LOCKS.length,
  dayCount = 42,
  roundsPerDay = 4,
}: GenerateProfileOptions): Promise<Snapshot> {
  const random = seedrandom(String(seed));
  const today = toLocalDate(now);
  const installedAt = now - (dayCount + 1) * DAY;

  const library = seedDecks(generateDecks(cardCount, random), installedAt);
  const ownDeckIds = (library.decks ?? []).map(({ id }) => id);
  const deckIds = [...ownDeckIds, ...BUNDLED_DECK_IDS];
  const decks = await Promise.all(
    deckIds.map(async (id) => ({
      id,
      cards: library[`cards/${id}`] ?? (await loadBundledCards(id, language)),
    }))
  );
  const locks = seedLocks(
    Array.from({ length: lockCount }, (_, index) => ({
      ...createLockSeed(index),
      deckIds,
    })),
    installedAt
  );

  const simulator = new UsageSimulator(
    {
      ...newProfile({ at: installedAt }),
      onboarded: true,
      entitlement: { pro: true, plan: 'yearly', token: 'generated' },
      examDates: { [EXAM_DECK_ID]: plusDays(today, DAYS_UNTIL_EXAM) },
    },
    random
  );
  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo -= 1) {
    if (SKIPPED_DAYS_AGO.includes(daysAgo)) continue;
    simulateDay(simulator, {
      date: plusDays(today, -daysAgo),
      roundCount: Math.round(roundsPerDay * (0.5 + random())),
      deadline: now - FINAL_IDLE_DURATION,
      locks,
      decks,
    });
  }
  simulator.advanceClockTo(now);

  const { profile, collections } = simulator.createSnapshot();
  return { profile, collections: { ...library, ...collections, locks } };
}
