import { cardModeSchema, type Card } from '@earnstile/core';

/** A card as its JSON file holds it: `id` is unique only within its deck. */
export type AuthoredCard = Omit<Card, 'deckId' | 'mode'> & { mode: string };

export function toCards(
  deckId: string,
  authored: readonly AuthoredCard[]
): Card[] {
  return authored.map((card) => ({
    ...card,
    id: `${deckId}-${card.id}`,
    deckId,
    mode: cardModeSchema.parse(card.mode),
  }));
}
