import type { Deck } from '../model/deck';
import type { Profile } from '../model/profile';

/** Everything that is free up to a limit. */
export const FREE_LIMITS = {
  locks: 1,
  decks: 1,
  cards: 50,
  focusMinutes: 25,
  statsDays: 7,
} as const;

/** Everything that needs Pro from the first use. */
type ProOnlyFeature =
  | 'aiDecks'
  | 'ankiPackages'
  | 'explanations'
  | 'strictFocus'
  | 'duels'
  | 'themedDecks'
  | 'insights';

type LimitedFeature = keyof typeof FREE_LIMITS;

/** What the learner was trying to do when the paywall opened. */
export type ProFeature = LimitedFeature | ProOnlyFeature;

type Holder = Pick<Profile, 'entitlement' | 'clock'>;

export function isPro({ entitlement, clock }: Holder): boolean {
  return entitlement.pro && clock.latest < (entitlement.expiresAt ?? Infinity);
}

/** Whether the learner's plan covers a feature, or `amount` of it in all. */
export function allows(holder: Holder, feature: ProOnlyFeature): boolean;
export function allows(
  holder: Holder,
  feature: LimitedFeature,
  amount: number
): boolean;
export function allows(
  holder: Holder,
  feature: ProFeature,
  amount = 1
): boolean {
  const limits: Partial<Record<ProFeature, number>> = FREE_LIMITS;
  return isPro(holder) || amount <= (limits[feature] ?? 0);
}

/** Starting a themed deck needs Pro. A started one stays open after a lapse. */
export function allowsDeck(
  holder: Holder,
  { source }: Pick<Deck, 'source'>,
  isStarted: boolean
): boolean {
  return source !== 'pro_pack' || isStarted || allows(holder, 'themedDecks');
}
