import type { CardRef } from '../model/card';
import { ofDeck, type Change } from '../model/collections';
import type { Profile } from '../model/profile';
import type { Review } from '../model/review';
import { addToDay } from '../time/day-totals';
import { isExamComing } from './deal';
import { sumTallies, tallyOf } from './reviews';
import { reviewAfter } from './sm2';

interface GivenAnswer extends CardRef {
  right: boolean;
  firstTry: boolean;
  /** The card's review before this answer. */
  review: Review | undefined;
  roundId?: string;
}

/** An answer's minute and its review, which are always saved together. */
export function recordAnswer(
  profile: Profile,
  answer: GivenAnswer
): Change & { profile: Profile } {
  const { deckId, right, firstTry, review: before, roundId } = answer;
  const { at, date } = profile.clock;
  const earned = right && firstTry ? 1 : 0;
  const examComing = isExamComing(profile, deckId);
  const review = reviewAfter(before, { ...answer, examComing }, profile.clock);
  const moved = before ? [tallyOf(deckId, before, -1)] : [];

  return {
    profile: {
      ...profile,
      wallet: profile.wallet + earned,
      today: addToDay(profile.today, { earned, answers: firstTry ? 1 : 0 }),
    },
    append: {
      ledger: earned
        ? [{ at, date, delta: earned, reason: 'earn', ref: roundId }]
        : [],
      tallies: sumTallies([...moved, tallyOf(deckId, review, 1)]),
      ...ofDeck('reviews', deckId, [review]),
    },
  };
}
