import { z } from 'zod';
import { instantSchema, localDateSchema } from './primitives';

/** What the device's clock says. */
const clockReadingSchema = z.object({
  at: instantSchema,
  /** Time since boot, sleep included, where the platform can tell it. */
  uptime: z.object({ bootId: z.string(), ms: z.number() }).optional(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

/** The last reading, and the furthest the clock has been seen to go. */
export const clockStateSchema = clockReadingSchema.extend({
  latest: instantSchema,
  /** Today. It goes back only when the clock is corrected. */
  date: localDateSchema,
});
export type ClockState = z.infer<typeof clockStateSchema>;
