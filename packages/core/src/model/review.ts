import { z } from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from './primitives';

export const MIN_EASINESS = 1.3;

export const reviewSchema = z.object({
  cardId: idSchema,
  easiness: z.number().min(MIN_EASINESS),
  interval: countSchema,
  repetitions: countSchema,
  due: localDateSchema,
  lapses: countSchema,
  lastResult: z.boolean(),
  seenAt: instantSchema,
  /** The last day on which an answer changed the schedule. */
  gradedOn: localDateSchema,
  missedOn: localDateSchema.optional(),
});
export type Review = z.infer<typeof reviewSchema>;

/**
 * How many of a deck's reviewed cards fall due on a day, and how many of those
 * are mastered. Rows add up, so a negative row takes a card out of its old day.
 */
export const tallySchema = z.object({
  deckId: idSchema,
  due: localDateSchema,
  cards: z.int(),
  mastered: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;
