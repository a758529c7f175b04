import { bundledDecks, loadBundledCards } from '@earnstile/content';
import type { Card } from '@earnstile/core';
import type { Read } from '../../store';

/** A deck's cards: from the app's own files if it is built in, else as stored. */
export function loadCards(
  read: Read,
  deckId: string,
  language: string
): Promise<readonly Card[]> {
  return bundledDecks(language).some(({ id }) => id === deckId)
    ? loadBundledCards(deckId, language)
    : read(`cards/${deckId}`);
}
