import { z } from 'zod';
import { cardContentSchema } from './card';
import { countSchema, idSchema, instantSchema } from './primitives';

export const DUEL_CARDS = 10;

export const duelSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Whether this device made the duel or was sent it. */
  role: z.enum(['owner', 'receiver']),
  deckSnapshot: z.array(cardContentSchema).length(DUEL_CARDS),
  ownerTimeMs: countSchema,
  receiverTimeMs: countSchema.optional(),
  state: z.enum(['sent', 'played']),
  createdAt: instantSchema,
});
export type Duel = z.infer<typeof duelSchema>;
