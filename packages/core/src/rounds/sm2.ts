import type { ClockState } from '../model/clock';
import type { LocalDate } from '../model/primitives';
import { MIN_EASINESS, type Review } from '../model/review';
import { plusDays } from '../time/calendar';
import { isMastered } from './reviews';

const START_EASINESS = 2.5;
const FIRST_INTERVALS = [1, 6];
const MAX_INTERVAL = 36_500;

const QUALITY = { firstTry: 5, corrected: 3, missed: 1 } as const;
type Quality = (typeof QUALITY)[keyof typeof QUALITY];

export interface Attempt {
  cardId: string;
  right: boolean;
  /** False for a card that has come back in the same round. */
  firstTry: boolean;
  examComing: boolean;
}

/** Easiness is worked in whole hundredths, so rounding never adds a day. */
function schedule(review: Review, quality: Quality, today: LocalDate): Review {
  const hundredths = Math.round(review.easiness * 100);
  const short = 5 - quality;
  const easiness = Math.max(
    (hundredths + 10 - short * (8 + short * 2)) / 100,
    MIN_EASINESS
  );
  const graded = { ...review, easiness, gradedOn: today };

  if (quality === QUALITY.missed) {
    return {
      ...graded,
      repetitions: 0,
      interval: 1,
      due: today,
      lapses: review.lapses + 1,
      missedOn: today,
    };
  }
  const interval =
    FIRST_INTERVALS[review.repetitions] ??
    Math.min(Math.ceil((review.interval * hundredths) / 100), MAX_INTERVAL);
  return {
    ...graded,
    repetitions: review.repetitions + 1,
    interval,
    due: plusDays(today, interval),
  };
}

/** A gate shows one card many times a day; most of those are no review. */
function qualityOf(
  review: Review | undefined,
  attempt: Attempt,
  today: LocalDate
): Quality | null {
  const missedToday = review?.missedOn === today;
  if (!attempt.right) return missedToday ? null : QUALITY.missed;
  if (!review) return QUALITY.firstTry;
  if (missedToday || !attempt.firstTry) {
    return review.repetitions === 0 ? QUALITY.corrected : null;
  }
  const upForReview =
    review.due <= today || (attempt.examComing && !isMastered(review));
  return upForReview && review.gradedOn !== today ? QUALITY.firstTry : null;
}

export function reviewAfter(
  review: Review | undefined,
  attempt: Attempt,
  { at, date }: Pick<ClockState, 'at' | 'date'>
): Review {
  const seen: Review = {
    cardId: attempt.cardId,
    easiness: START_EASINESS,
    interval: 0,
    repetitions: 0,
    due: date,
    lapses: 0,
    gradedOn: date,
    ...review,
    lastResult: attempt.right,
    seenAt: at,
  };
  const quality = qualityOf(review, attempt, date);
  return quality === null ? seen : schedule(seen, quality, date);
}
