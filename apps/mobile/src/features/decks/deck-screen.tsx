import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { PushedScreen } from '../../shell/pushed-screen';
import { useLibrary } from '../library/use-library';
import { DeckDetail } from './deck-detail';

export function DeckScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const deck = useLibrary().find(({ id }) => id === params.id);
  const [existed] = useState(!!deck);
  if (deck) return <DeckDetail deck={deck} />;
  // A deck deleted from here is blank, not missing, as its screen slides away.
  return existed ? <PushedScreen parent="/decks" /> : <NotFoundScreen />;
}
