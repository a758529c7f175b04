import {
  answerDuelCard,
  recordDuelResult,
  startDuel,
  type Duel,
  type DuelAnswer,
  type DuelResult,
} from '@earnstile/core';
import type { Outcome, Store } from '../../store';

export function storeDuelStart(
  store: Store,
  duel: Duel
): Promise<Outcome<'needs-pro'>> {
  return store.change<'needs-pro'>(async ({ profile, read }) =>
    startDuel({ profile, duels: await read('duels') }, duel)
  );
}

export function storeDuelAnswer(
  store: Store,
  answer: DuelAnswer
): Promise<Outcome<'stale'>> {
  return store.change<'stale'>(async ({ profile, read }) =>
    answerDuelCard({ profile, duels: await read('duels') }, answer)
  );
}

export function storeDuelResult(
  store: Store,
  result: DuelResult
): Promise<Outcome> {
  return store.change<never>(async ({ read }) =>
    recordDuelResult(await read('duels'), result)
  );
}
