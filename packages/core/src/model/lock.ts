import { z } from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from './primitives';

export const CARDS_PER_ROUND = { min: 3, max: 20 } as const;
export const MINUTES_PER_TICKET = { min: 1, max: 60 } as const;
export const DAILY_CAP = { min: 0, max: 50 } as const;

export const targetSchema = z.object({
  type: z.enum(['app', 'site']),
  /** An app's id, or a site: in a lock its host, at the gate an address. */
  value: z.string().min(1),
});
export type Target = z.infer<typeof targetSchema>;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const timeRangeSchema = z.object({
  /** ISO weekdays: 1 is Monday. */
  days: z.array(z.int().min(1).max(7)),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** With no ranges, a schedule always runs. */
export const scheduleSchema = z.object({
  preset: z.string().optional(),
  ranges: z.array(timeRangeSchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const lockSchema = z.object({
  id: idSchema,
  name: z.string(),
  targets: z.array(targetSchema),
  schedule: scheduleSchema,
  cardsPerRound: z.int().min(CARDS_PER_ROUND.min).max(CARDS_PER_ROUND.max),
  minutesPerTicket: z
    .int()
    .min(MINUTES_PER_TICKET.min)
    .max(MINUTES_PER_TICKET.max),
  /** Tickets a day; 0 means no cap. */
  dailyCap: z.int().min(DAILY_CAP.min).max(DAILY_CAP.max),
  skipAllowed: z.boolean(),
  deckIds: z.array(idSchema),
  enabled: z.boolean(),
  createdAt: instantSchema,
});
export type Lock = z.infer<typeof lockSchema>;

/** A stretch of time for which a lock stands open. */
const openingSchema = z.object({
  lockId: idSchema,
  date: localDateSchema,
  startedAt: instantSchema,
  endsAt: instantSchema,
  /** Set once it has been seen to end, so that no clock can revive it. */
  ended: z.boolean(),
});
export type Opening = z.infer<typeof openingSchema>;

export const ticketSchema = openingSchema.extend({
  id: idSchema,
  minutes: countSchema,
  /** Locks whose targets stay shut although this lock shares them. */
  exceptLockIds: z.array(idSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const emergencyUseSchema = openingSchema;

export const focusSessionSchema = z.object({
  id: idSchema,
  lengthMin: countSchema,
  strict: z.boolean(),
  exitKeyHash: z.string().optional(),
  exitKeySalt: z.string().optional(),
  date: localDateSchema,
  startedAt: instantSchema,
  endsAt: instantSchema,
  state: z.enum(['running', 'done', 'broken']),
});
export type FocusSession = z.infer<typeof focusSessionSchema>;
