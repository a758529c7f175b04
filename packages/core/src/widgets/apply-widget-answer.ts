import type { Change } from '../model/collections';
import type { Profile } from '../model/profile';
import type { DeckPile } from '../rounds/deal';
import { recordAnswer } from '../rounds/record-answer';
import { reviewsByCard } from '../rounds/reviews';
import { toLocalDate } from '../time/calendar';
import { addToDay, emptyDay } from '../time/day-totals';
import { HOURLY_CARD_COUNT } from './deal-hourly-cards';
import type { WidgetAnswer } from './inbox';

/** Exceeds the size of the inbox, which holds one answer per dealt card. */
const MAX_APPLIED_KEYS = 2 * HOURLY_CARD_COUNT;

/**
 * Records `answer` on the day it was given, in one change with its key, or
 * returns null if that key is already applied. `pile` is the answer's deck: a
 * card deleted from it keeps its minute and gets no review.
 */
export function applyWidgetAnswer(
  profile: Profile,
  answer: WidgetAnswer,
  pile: Pick<DeckPile, 'cards' | 'reviews'>
): Change | null {
  const { key, deckId, cardId, right, answeredAt } = answer;
  if (profile.widgetAnswers.includes(key)) return null;

  const review = reviewsByCard(pile.reviews).get(cardId);
  // Clamped, so that it neither precedes the last review nor lies in the future.
  const at = Math.min(
    Math.max(answeredAt, review?.seenAt ?? answeredAt),
    profile.clock.at
  );
  const isToday = toLocalDate(at) === toLocalDate(profile.clock.at);
  const date = isToday ? profile.clock.date : toLocalDate(at);

  const recorded = recordAnswer(
    {
      ...profile,
      clock: { ...profile.clock, at, date },
      today: emptyDay(date),
    },
    { deckId, cardId, right, firstTry: true, review }
  );
  const { wallet, today: answerTotals } = recorded.profile;
  const cardExists = pile.cards.some(({ id }) => id === cardId);

  return {
    profile: {
      ...profile,
      wallet,
      today: isToday ? addToDay(profile.today, answerTotals) : profile.today,
      widgetAnswers: [...profile.widgetAnswers, key].slice(-MAX_APPLIED_KEYS),
    },
    append: {
      ...(cardExists ? recorded.append : { ledger: recorded.append?.ledger }),
      days: isToday ? [] : [answerTotals],
    },
  };
}
