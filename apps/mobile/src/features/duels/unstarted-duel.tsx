import type { Duel } from '@earnstile/core';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../store';
import { storeDuelStart } from './actions';
import { ChallengeScreen } from './challenge-screen';
import { CountdownScreen } from './countdown-screen';

interface UnstartedDuelProps {
  duel: Duel;
  onStarted?: () => void;
}

/** The challenge and the countdown. Leaving either does not use the attempt. */
export function UnstartedDuel({
  duel,
  onStarted,
}: UnstartedDuelProps): ReactNode {
  const store = useStore();
  const [counting, setCounting] = useState(false);

  async function startAttempt(): Promise<void> {
    const outcome = await storeDuelStart(store, duel);
    if (outcome === 'saved') onStarted?.();
    else setCounting(false);
  }

  return counting ? (
    <CountdownScreen title={duel.title} onEnd={() => void startAttempt()} />
  ) : (
    <ChallengeScreen duel={duel} onStart={() => setCounting(true)} />
  );
}
