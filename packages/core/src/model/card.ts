import { z } from 'zod';
import { idSchema } from './primitives';

export const CARD_MODES = [
  'choice',
  'typed',
  'truefalse',
  'gap',
  'match',
  'picture',
] as const;
export const cardModeSchema = z.enum(CARD_MODES);
export type CardMode = z.infer<typeof cardModeSchema>;

/** Stands in a gap card's prompt where the answer belongs. */
export const GAP = '___';
export const MIN_PAIRS = 2;
export const MAX_PAIRS = 6;

/** Starts the `imageUri` of a picture that ships with the app. */
export const BUNDLED_PICTURE = 'bundled:';

export const pairSchema = z.object({ left: z.string(), right: z.string() });
export type Pair = z.infer<typeof pairSchema>;

/** What a card says, apart from where it is kept. */
export const cardContentSchema = z.object({
  mode: cardModeSchema,
  /** On a picture card it must be answerable without the picture too. */
  prompt: z.string(),
  /** `true` or `false` on a true/false card; empty on a match card. */
  answer: z.string(),
  /**
   * Options of a choice or picture card, with or without the answer among
   * them. Without any, they are drawn from the deck.
   */
  choices: z.array(z.string()).optional(),
  pairs: z.array(pairSchema).optional(),
  /** A stored picture's file name, or a bundled picture. Never an address. */
  imageUri: z.string().optional(),
  /** What the card's clip says. It plays early only if this is the prompt. */
  audioText: z.string().optional(),
  /** Shown with the prompt: a cloze hint, or how to read the prompt. */
  hint: z.string().optional(),
  explanation: z.string().optional(),
});
export type CardContent = z.infer<typeof cardContentSchema>;

export const cardSchema = cardContentSchema.extend({
  id: idSchema,
  deckId: idSchema,
});
export type Card = z.infer<typeof cardSchema>;

export const cardRefSchema = z.object({ deckId: idSchema, cardId: idSchema });
export type CardRef = z.infer<typeof cardRefSchema>;
