import { cardContentSchema, type CardContent } from '@earnstile/core';
import { z } from 'zod';
import { checkCardCount } from '../outcome';

/** A deck as it travels. Ids on its cards are left behind. */
export interface SharedDeck {
  title: string;
  language: string;
  cards: readonly CardContent[];
}

const envelopeSchema = z.object({
  title: z.string(),
  language: z.string(),
  cards: z.array(z.unknown()),
});

/** Checks all but the cards, which are only counted. */
export function openEnvelope(value: unknown): z.infer<typeof envelopeSchema> {
  const envelope = envelopeSchema.parse(value);
  checkCardCount(envelope.cards.length);
  return envelope;
}

/** Throws unless it is a card, and drops all that is not its content. */
export function contentOf(card: unknown): CardContent {
  return cardContentSchema.parse(card);
}
