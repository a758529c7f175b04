import type { z } from 'zod';
import { cardSchema } from './card';
import { deckSchema } from './deck';
import { duelSchema } from './duel';
import { dayTotalsSchema, ledgerLineSchema, stubSchema } from './history';
import { lockSchema } from './lock';
import type { Profile } from './profile';
import { reviewSchema, tallySchema } from './review';

/** The schema of one item, for each kind of stored list. */
export const itemSchemas = {
  locks: lockSchema,
  decks: deckSchema,
  duels: duelSchema,
  ledger: ledgerLineSchema,
  stubs: stubSchema,
  days: dayTotalsSchema,
  tallies: tallySchema,
  cards: cardSchema,
  reviews: reviewSchema,
} as const;

export type CollectionKind = keyof typeof itemSchemas;
type PerDeckKind = 'cards' | 'reviews';
type Items<Kind extends CollectionKind> = readonly z.infer<
  (typeof itemSchemas)[Kind]
>[];

/**
 * Every stored list by name. Each deck has its own `cards/<id>`, and its own
 * `reviews/<id>`, in which a card's last item counts.
 */
export type Collections = {
  [Kind in Exclude<CollectionKind, PerDeckKind>]: Items<Kind>;
} & {
  [Kind in PerDeckKind as `${Kind}/${string}`]: Items<Kind>;
};
export type CollectionName = keyof Collections;

export function kindOf(name: CollectionName): CollectionKind {
  return name.split('/', 1)[0] as CollectionKind;
}

/** A deck's cards or reviews under their collection's name, for a change. */
export function ofDeck<Kind extends PerDeckKind>(
  kind: Kind,
  deckId: string,
  items: Items<Kind>
): Partial<Collections> {
  return { [`${kind}/${deckId}`]: items } as Partial<Collections>;
}

/** What a rule asks to have saved. It is saved whole or not at all. */
export interface Change {
  profile?: Profile;
  /** Applied first. An empty list removes the collection. */
  replace?: Partial<Collections>;
  append?: Partial<Collections>;
}

type Lists = Record<string, readonly unknown[] | undefined>;

/** The one change that has the effect of `first` and then `second`. */
export function mergeChanges(first: Change, second: Change): Change {
  const append: Lists = { ...first.append };
  for (const name of Object.keys(second.replace ?? {})) delete append[name];
  for (const [name, items = []] of Object.entries(second.append ?? {})) {
    append[name] = [...(append[name] ?? []), ...items];
  }
  return {
    profile: second.profile ?? first.profile,
    replace: { ...first.replace, ...second.replace },
    append: append as Partial<Collections>,
  };
}
