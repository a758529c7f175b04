import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from './primitives';

export const ESSENTIALS_ID = 'essentials';

export const deckSchema = z.object({
  id: idSchema,
  title: z.string(),
  source: z.enum(['own', 'essentials', 'pack', 'pro_pack', 'import', 'ai']),
  language: z.string(),
  createdAt: instantSchema,
  /** Kept here so that lists need not load the cards. */
  cardCount: countSchema,
});
export type Deck = z.infer<typeof deckSchema>;
export type DeckSource = Deck['source'];
