import { useLibrary } from '../library/use-library';
import { useProgressByDeck } from '../library/use-progress-by-deck';

/** The decks with cards due and how many in all, or undefined while loading. */
export function useDueDecks():
  { deckIds: string[]; count: number } | undefined {
  const library = useLibrary();
  const progressByDeck = useProgressByDeck();
  if (!progressByDeck) return undefined;

  const getDueCount = (deckId: string): number =>
    progressByDeck.get(deckId)?.due ?? 0;
  const deckIds = library
    .map((deck) => deck.id)
    .filter((deckId) => getDueCount(deckId) > 0);
  return {
    deckIds,
    count: deckIds.reduce((sum, deckId) => sum + getDueCount(deckId), 0),
  };
}
