import { z } from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from './primitives';

export const ledgerLineSchema = z.object({
  at: instantSchema,
  date: localDateSchema,
  delta: z.int(),
  reason: z.enum(['earn', 'bonus', 'spend', 'expire']),
  /** The round that earned, or the lock that was paid. A widget has none. */
  ref: idSchema.optional(),
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

export const stubSchema = z.object({
  /** The id of its round. */
  id: idSchema,
  serial: countSchema,
  roundAt: instantSchema,
  date: localDateSchema,
  /** The deck that gave most of its cards. */
  deckId: idSchema,
  /** Cards right at the first try. */
  correct: countSchema,
  wrong: countSchema,
  /** With the bonus. */
  minutesEarned: countSchema,
  clean: z.boolean(),
});
export type Stub = z.infer<typeof stubSchema>;

/** One day's totals. After a clock correction a date can have several rows. */
export const dayTotalsSchema = z.object({
  date: localDateSchema,
  /** Minutes from answers, which is also the first tries that were right. */
  earned: countSchema,
  bonus: countSchema,
  spent: countSchema,
  /** First tries, right or wrong. */
  answers: countSchema,
  rounds: countSchema,
  cleanRounds: countSchema,
  focusMinutes: countSchema,
  walkAways: countSchema,
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

export const streakSchema = z.object({
  /** The length on `lastDay`; `streakOn` says whether it still stands. */
  current: countSchema,
  best: countSchema,
  lastDay: localDateSchema.nullable(),
  graceUsedWeek: z.string().nullable(),
});
export type Streak = z.infer<typeof streakSchema>;
