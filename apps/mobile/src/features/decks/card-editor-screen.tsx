import { Loading } from '@earnstile/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp, useCollection } from '../../store';
import { CardEditor } from './card-editor';
import { NEW_CARD } from './open-deck';

export function CardEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; cardId: string }>();
  const deck = useApp(({ decks }) => decks.find(({ id }) => id === params.id));
  const cards = useCollection(`cards/${params.id}`);

  // Remembered, so that a deleted card stays in view as its screen slides away.
  const stored = cards?.find(({ id }) => id === params.cardId);
  const [card, setCard] = useState(stored);
  if (stored && !card) setCard(stored);

  if (!deck || (cards && !card && params.cardId !== NEW_CARD))
    return <NotFoundScreen />;
  if (cards) return <CardEditor deck={deck} cards={cards} card={card} />;
  return (
    <PushedScreen>
      <Loading />
    </PushedScreen>
  );
}
