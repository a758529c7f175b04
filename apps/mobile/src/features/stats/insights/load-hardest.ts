import { hardestCards, type Card, type HardCard } from '@earnstile/core';
import type { Read } from '../../../store';
import { loadCards } from '../../library/load-cards';

/** As many as one round of study holds. */
const SHOWN = 10;

interface ShownHardCard extends HardCard {
  card: Card;
}

/** Reads the decks' reviews, and the cards of only those decks that need it. */
export async function loadHardest(
  read: Read,
  deckIds: readonly string[],
  language: string
): Promise<ShownHardCard[]> {
  const ranked = hardestCards(
    await Promise.all(
      deckIds.map(async (deckId) => ({
        deckId,
        reviews: await read(`reviews/${deckId}`),
      }))
    )
  );
  const shown: ShownHardCard[] = [];
  for (const hard of ranked) {
    const cards = await loadCards(read, hard.deckId, language);
    // A built-in card may not be asked in the present language.
    const card = cards.find(({ id }) => id === hard.cardId);
    if (card) shown.push({ ...hard, card });
    if (shown.length === SHOWN) break;
  }
  return shown;
}
