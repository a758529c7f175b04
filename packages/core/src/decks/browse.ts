import type { CardContent } from '../model/card';
import type { LocalDate } from '../model/primitives';
import type { Review } from '../model/review';
import { isMastered } from '../rounds/reviews';

export type Standing = 'new' | 'due' | 'learning' | 'mastered';

/** Being due comes first: a mastered card falls due too. */
export function standingOf(
  review: Review | undefined,
  today: LocalDate
): Standing {
  if (!review) return 'new';
  if (review.due <= today) return 'due';
  return isMastered(review) ? 'mastered' : 'learning';
}

/** A mastered card that is due has both standings. */
export function hasStanding(
  standing: Standing,
  review: Review | undefined,
  today: LocalDate
): boolean {
  return standing === 'mastered'
    ? isMastered(review)
    : standingOf(review, today) === standing;
}

const ACCENTS = /[\u0300-\u036F]/g;

/** Folds case, accents, apostrophes and the Greek final sigma. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replaceAll('’', "'")
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

/** Avoids normalising every card again on each keystroke. */
const searchTextCache = new WeakMap<CardContent, string>();

function getSearchText(card: CardContent): string {
  let text = searchTextCache.get(card);
  if (text === undefined) {
    const pairs = card.pairs?.flatMap(({ left, right }) => [left, right]) ?? [];
    text = normalizeSearchText(
      [card.prompt, card.answer, card.hint, ...pairs].join('\n')
    );
    searchTextCache.set(card, text);
  }
  return text;
}

/** Returns the `cards` that contain every word of `query`, after normalising. */
export function searchCards<Found extends CardContent>(
  cards: readonly Found[],
  query: string
): readonly Found[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) return cards;
  return cards.filter((card) =>
    words.every((word) => getSearchText(card).includes(word))
  );
}
