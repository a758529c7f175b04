import { router, type Href } from 'expo-router';

/** Stands in the editor's address for a card that is still to be written. */
export const NEW_CARD = 'new';

export function deckHref(id: string): Href {
  return { pathname: '/decks/[id]', params: { id } };
}

export function openDeck(id: string): void {
  router.push(deckHref(id));
}

export function openCardEditor(id: string, cardId = NEW_CARD): void {
  router.push({
    pathname: '/decks/[id]/card/[cardId]',
    params: { id, cardId },
  });
}

/** Opens Create deck, to make a new deck or to add to the one given. */
export function openCreate(deck?: string): void {
  router.push({ pathname: '/create', params: deck ? { deck } : {} });
}
