import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { useCollection } from '../../store';
import { useLibrary } from '../library/use-library';
import { DuelFrame } from './duel-frame';
import { NewDuel } from './new-duel';
import { StartedDuel } from './started-duel';
import { NEW_DUEL_ID } from './use-new-duel';

/** Serves `/duels/<id>` for a stored duel and `/duels/new?deck=<id>`. */
export function DuelScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; deck?: string }>();
  const duels = useCollection('duels');
  const deck = useLibrary().find(({ id }) => id === params.deck);

  if (params.id === NEW_DUEL_ID && deck) return <NewDuel deck={deck} />;
  if (!duels) return <DuelFrame />;
  const duel = duels.find(({ id }) => id === params.id);
  return duel ? <StartedDuel key={duel.id} duel={duel} /> : <NotFoundScreen />;
}
