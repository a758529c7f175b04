import { z } from 'zod';
import { cardRefSchema } from './card';
import { countSchema, idSchema, instantSchema } from './primitives';

/** A round in play. A finished or abandoned round leaves the profile. */
export const roundSchema = z.object({
  id: idSchema,
  /** The lock, deck or study list that resumes this round. */
  owner: z.string(),
  /** How many distinct cards were dealt. */
  size: countSchema,
  /** Every showing in order: the dealt cards, then one for each miss. */
  cardQueue: z.array(cardRefSchema),
  /** Whether each showing so far was answered right. */
  results: z.array(z.boolean()),
  touchedAt: instantSchema,
});
export type Round = z.infer<typeof roundSchema>;
