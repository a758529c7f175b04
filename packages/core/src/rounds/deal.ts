import type { Card } from '../model/card';
import type { LocalDate } from '../model/primitives';
import type { Profile } from '../model/profile';
import type { Review } from '../model/review';
import { isMastered, reviewsByCard } from './reviews';

const STUDY_CARDS = { min: 3, max: 10 } as const;

export interface DeckPile {
  deckId: string;
  cards: readonly Card[];
  reviews: readonly Review[];
}

type Calendar = Pick<Profile, 'clock' | 'examDates'>;

const TIER = { due: 0, exam: 1, new: 2, seen: 3 } as const;

interface Candidate {
  card: Card;
  tier: number;
  /** Empty outside the due tier. */
  due: LocalDate;
  order: number;
}

export function isExamComing(
  { clock, examDates }: Calendar,
  deckId: string
): boolean {
  return (examDates[deckId] ?? '') >= clock.date;
}

/** How many cards Study deals, given how many there are to choose from. */
export function studySize(available: number): number {
  return Math.min(Math.max(available, STUDY_CARDS.min), STUDY_CARDS.max);
}

function tierOf(
  review: Review | undefined,
  examComing: boolean,
  today: LocalDate
): number {
  if (review && review.due <= today) return TIER.due;
  if (examComing && !isMastered(review)) return TIER.exam;
  return review ? TIER.seen : TIER.new;
}

function precedes(a: Candidate, b: Candidate): boolean {
  if (a.tier !== b.tier) return a.tier < b.tier;
  return a.due === b.due ? a.order < b.order : a.due < b.due;
}

/**
 * Up to `count` distinct cards: the most overdue, then the unmastered cards of
 * a coming exam, then new cards from each deck in turn, then the least recently
 * seen. One pass keeps only the best so far, so nothing large is sorted.
 */
export function dealCards(
  piles: readonly DeckPile[],
  count: number,
  calendar: Calendar
): Card[] {
  const best: Candidate[] = [];
  for (const { deckId, cards, reviews } of piles) {
    const byCard = reviewsByCard(reviews);
    const examComing = isExamComing(calendar, deckId);
    cards.forEach((card, position) => {
      const review = byCard.get(card.id);
      const tier = tierOf(review, examComing, calendar.clock.date);
      const due = review && tier === TIER.due ? review.due : '';
      const candidate = { card, tier, due, order: review?.seenAt ?? position };

      const last = best[count - 1];
      if (last && !precedes(candidate, last)) return;
      const place = best.findIndex((other) => precedes(candidate, other));
      best.splice(place < 0 ? best.length : place, 0, candidate);
      best.length = Math.min(best.length, count);
    });
  }
  return best.map(({ card }) => card);
}

/** Tops a short hand up from Essentials, so that a gate can always be passed. */
export function fillHand(
  hand: readonly Card[],
  essentials: DeckPile,
  count: number,
  calendar: Calendar
): Card[] {
  const held = new Set(hand.map(({ id }) => id));
  const cards = essentials.cards.filter(({ id }) => !held.has(id));
  return [
    ...hand,
    ...dealCards([{ ...essentials, cards }], count - hand.length, calendar),
  ];
}
