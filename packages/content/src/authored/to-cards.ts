import { cardModeSchema, type Card } from '@earnstile/core';

/** A card as its JSON file holds it. */
export type AuthoredCard = Omit<Card, 'deckId' | 'mode' | 'choices'> & {
  /** Unique within its deck, and permanent: reviews are stored under it. */
  id: string;
  mode: string;
  /** The three wrong choices of a choice or picture card. */
  wrong?: string[];
};

/**
 * A deck's cards. The answer takes each place among the choices in turn, so
 * that no place is favoured even before they are shuffled.
 */
export function toCards(
  deckId: string,
  authored: readonly AuthoredCard[]
): Card[] {
  let turn = 0;
  return authored.map(({ id, mode, wrong, ...content }) => {
    const card = {
      ...content,
      id: `${deckId}-${id}`,
      deckId,
      mode: cardModeSchema.parse(mode),
    };
    if (!wrong) return card;
    const choices = [...wrong];
    choices.splice(turn % (wrong.length + 1), 0, card.answer);
    turn += 1;
    return { ...card, choices };
  });
}
