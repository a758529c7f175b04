import { createReceivedDuel, type DuelChallenge } from '@earnstile/core';
import type { ReactNode } from 'react';
import { useApp, useCollection } from '../../store';
import { DuelFrame } from './duel-frame';
import { StartedDuel } from './started-duel';
import { UnstartedDuel } from './unstarted-duel';

/** A stored duel with the same id takes precedence, so a link is played once. */
export function ReceivedChallenge({
  challenge,
}: {
  challenge: DuelChallenge;
}): ReactNode {
  const duels = useCollection('duels');
  const now = useApp(({ profile }) => profile.clock.at);
  if (!duels) return <DuelFrame />;

  const storedDuel = duels.find(({ id }) => id === challenge.id);
  return storedDuel ? (
    <StartedDuel duel={storedDuel} />
  ) : (
    <UnstartedDuel duel={createReceivedDuel(challenge, now)} />
  );
}
