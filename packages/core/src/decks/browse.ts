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

function loosely(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/** Remembered, so that each letter typed costs one quick pass over the deck. */
const searchTexts = new WeakMap<CardContent, string>();

function searchTextOf(card: CardContent): string {
  let text = searchTexts.get(card);
  if (text === undefined) {
    const pairs = card.pairs?.flatMap(({ left, right }) => [left, right]) ?? [];
    text = loosely([card.prompt, card.answer, card.hint, ...pairs].join('\n'));
    searchTexts.set(card, text);
  }
  return text;
}

/** The cards that hold every word of the query, whatever its case or accents. */
export function searchCards<Found extends CardContent>(
  cards: readonly Found[],
  query: string
): readonly Found[] {
  const words = loosely(query).match(/\S+/g);
  if (!words) return cards;
  return cards.filter((card) =>
    words.every((word) => searchTextOf(card).includes(word))
  );
}
