import { z } from 'zod';

export const idSchema = z.string().min(1);

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.number();
export type Instant = number;

/** A day on the learner's calendar, `YYYY-MM-DD`. These sort as text. */
export const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);
export type LocalDate = string;

export const countSchema = z.int().nonnegative();

/** A number in [0, 1), as `Math.random` gives. */
export type Random = () => number;
