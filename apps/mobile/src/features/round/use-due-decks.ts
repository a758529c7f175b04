import { progressByDeck } from '@earnstile/core';
import { useMemo } from 'react';
import { useLanguage } from '../../shell/locale';
import { useApp, useCollection } from '../../store';
import { mayStudy } from './open-round';

/** The decks with cards due and how many in all, or undefined while loading. */
export function useDueDecks():
  { deckIds: string[]; count: number } | undefined {
  const language = useLanguage();
  const tallies = useCollection('tallies');
  const profile = useApp((state) => state.profile);
  const today = profile.clock.date;
  const decks = useMemo(
    () => tallies && [...progressByDeck(tallies, today)],
    [tallies, today]
  );
  const due = decks?.filter(
    ([id, progress]) => progress.due > 0 && mayStudy(profile, id, language)
  );
  return (
    due && {
      deckIds: due.map(([id]) => id),
      count: due.reduce((sum, [, progress]) => sum + progress.due, 0),
    }
  );
}
