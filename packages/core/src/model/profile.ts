import { z } from 'zod';
import { NO_STREAK } from '../rounds/streak';
import { toLocalDate } from '../time/calendar';
import { emptyDay } from '../time/day-totals';
import { clockStateSchema, type ClockReading } from './clock';
import { dayTotalsSchema, streakSchema } from './history';
import { emergencyUseSchema, focusSessionSchema, ticketSchema } from './lock';
import { countSchema, idSchema, localDateSchema } from './primitives';
import { roundSchema } from './round';
import { entitlementSchema, NO_ENTITLEMENT, settingsSchema } from './settings';

/**
 * The small record that every change rewrites. Nothing in it grows with the
 * library or with history: that belongs in a collection.
 */
export const profileSchema = z.object({
  onboarded: z.boolean(),
  settings: settingsSchema,
  entitlement: entitlementSchema,
  /** The lock that the learner chose to keep on without Pro. */
  keptLockId: idSchema.nullable(),
  /** Rules read the time from here, after `settle` has brought it up to date. */
  clock: clockStateSchema,
  /** Minutes; always the sum of the ledger. */
  wallet: countSchema,
  /** Recent tickets, oldest first: count them by their dates. */
  tickets: z.array(ticketSchema),
  /** Recent emergency passes, oldest first. */
  passes: z.array(emergencyUseSchema),
  /** The running session, or the last one. */
  focus: focusSessionSchema.nullable(),
  rounds: z.array(roundSchema),
  streak: streakSchema,
  cleanRun: countSchema,
  stubCount: countSchema,
  /** Moves to the `days` collection when the day is over. */
  today: dayTotalsSchema,
  /** By deck id, built-in decks included. */
  examDates: z.record(idSchema, localDateSchema),
  /** Keys of the recent widget answers that have been applied. */
  widgetAnswers: z.array(z.string()),
});
export type Profile = z.infer<typeof profileSchema>;

export function newProfile(reading: ClockReading): Profile {
  const date = toLocalDate(reading.at);
  return {
    onboarded: false,
    settings: {
      uiLanguage: null,
      appearance: 'system',
      haptics: true,
      sound: true,
      notices: false,
      skipOptionsEnabled: true,
      websiteLocks: true,
    },
    entitlement: NO_ENTITLEMENT,
    keptLockId: null,
    clock: { ...reading, latest: reading.at, date },
    wallet: 0,
    tickets: [],
    passes: [],
    focus: null,
    rounds: [],
    streak: NO_STREAK,
    cleanRun: 0,
    stubCount: 0,
    today: emptyDay(date),
    examDates: {},
    widgetAnswers: [],
  };
}
