import {
  newLock,
  targetsOf,
  type BillingPlan,
  type CardContent,
  type Collections,
  type Deck,
  type Lock,
  type Profile,
  type Settings,
  type Snapshot,
} from '@earnstile/core';
import { APP_IDS, type AppName } from '../stand-ins/app-ids';
import type { BlockerSwitches } from '../stand-ins/blocker';

/** Its id is `lock-1`, `lock-2` and so on, and its name its first target's. */
export interface LockSeed extends Partial<Lock> {
  apps?: AppName[];
  sites?: string[];
}

/** Its id is `deck-1` and so on, and its cards' `deck-1-card-1` and so on. */
export interface DeckSeed extends Partial<Omit<Deck, 'cardCount'>> {
  /** The cards, typed unless they say otherwise, or a number of sums. */
  cards: (Omit<CardContent, 'mode'> & Partial<CardContent>)[] | number;
}

export interface GeneratedProfileOptions {
  /** Seed of the random number generator. */
  seed?: number;
  /** Total number of own cards; the sample decks are always included. */
  cardCount?: number;
  lockCount?: number;
  dayCount?: number;
  /** The mean; each day has between half and one and a half times as many. */
  roundsPerDay?: number;
}

/** A phone on which the learner has been through the welcome screens. */
export interface Seed {
  /** The local date and time, such as `2027-01-13T12:00`. */
  at?: string;
  /** Makes dealing and shuffling repeatable. */
  randomSeed?: string;
  /** Just installed instead: nothing is stored or allowed. */
  fresh?: boolean;
  /** A simulated usage history with Pro. Overrides `locks`, `decks` and `wallet`. */
  generatedProfile?: true | GeneratedProfileOptions;
  /** One lock on Clips unless given. */
  locks?: LockSeed[];
  decks?: DeckSeed[];
  wallet?: number;
  pro?: boolean | BillingPlan;
  language?: string;
  settings?: Partial<Settings>;
  blocker?: Partial<BlockerSwitches>;
  /** These two are laid over the rest, so a whole `Snapshot` is a seed too. */
  profile?: Partial<Profile>;
  collections?: Partial<Collections>;
}

export function seedLocks(seeds: LockSeed[], createdAt: number): Lock[] {
  return seeds.map(({ apps = [], sites = [], ...overrides }, index) => ({
    ...newLock({
      id: `lock-${index + 1}`,
      name: apps[0] ?? sites[0] ?? 'Lock',
      createdAt: createdAt - seeds.length + index,
      targets: targetsOf({ apps: apps.map((name) => APP_IDS[name]), sites }),
    }),
    ...overrides,
  }));
}

function sums(count: number): CardContent[] {
  return Array.from({ length: count }, (_, index) => ({
    mode: 'typed',
    prompt: `${index + 1} + 100`,
    answer: String(index + 101),
  }));
}

export function seedDecks(
  seeds: DeckSeed[],
  createdAt: number
): Partial<Collections> {
  const collections: Partial<Collections> = {};
  collections.decks = seeds.map(({ cards, ...overrides }, index) => {
    const id = overrides.id ?? `deck-${index + 1}`;
    const contents = typeof cards === 'number' ? sums(cards) : cards;
    collections[`cards/${id}`] = contents.map((content, cardIndex) => ({
      mode: 'typed',
      ...content,
      id: `${id}-card-${cardIndex + 1}`,
      deckId: id,
    }));
    return {
      id,
      title: `Deck ${index + 1}`,
      source: 'own',
      language: 'en',
      createdAt: createdAt - seeds.length + index,
      cardCount: contents.length,
      ...overrides,
    };
  });
  return collections;
}

/** A seed's locks, decks and wallet, on top of a new profile. */
export function seedSnapshot(
  { locks = [{ apps: ['Clips'] }], decks = [], wallet = 0 }: Seed,
  profile: Profile
): Snapshot {
  const { at, date } = profile.clock;
  return {
    profile: { ...profile, onboarded: true, wallet },
    collections: {
      locks: seedLocks(locks, at),
      ledger: wallet > 0 ? [{ at, date, delta: wallet, reason: 'earn' }] : [],
      ...seedDecks(decks, at),
    },
  };
}
