import { allows } from '@earnstile/core';
import { router } from 'expo-router';
import { useApp } from '../../store';
import { openPaywall } from '../pro/open-paywall';

/** The `id` route parameter of a duel that has not been started. */
export const NEW_DUEL_ID = 'new';

interface NewDuelControls {
  /** Whether the learner's plan includes making duels. */
  allowed: boolean;
  /** Opens the paywall instead when `allowed` is false. */
  openNewDuel: (deckId: string) => void;
}

export function useNewDuel(): NewDuelControls {
  const allowed = useApp(({ profile }) => allows(profile, 'duels'));

  function openNewDuel(deckId: string): void {
    if (!allowed) return openPaywall('duels');
    router.push({
      pathname: '/duels/[id]',
      params: { id: NEW_DUEL_ID, deck: deckId },
    });
  }

  return { allowed, openNewDuel };
}
