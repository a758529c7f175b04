import type { CardContent } from '../model/card';
import type { Change } from '../model/collections';
import {
  DUEL_CARDS,
  type Duel,
  type DuelAttempt,
  type DuelResult,
} from '../model/duel';
import type { Profile } from '../model/profile';
import { allows } from '../pro/free-plan';
import { getDuelScore } from './duel-score';
import { getAttemptTimeMs, getElapsedMs } from './duel-time';

export interface DuelContext {
  profile: Pick<Profile, 'clock' | 'entitlement'>;
  duels: readonly Duel[];
}

export interface DuelAnswer {
  duelId: string;
  /** The answered card's index in `getDuelQueue`. */
  queueIndex: number;
  correct: boolean;
}

/** Every showing in order: the snapshot, then one card for each miss. */
export function getDuelQueue({ deckSnapshot, attempt }: Duel): CardContent[] {
  const queue = [...deckSnapshot];
  attempt?.results.forEach((correct, index) => {
    const card = queue[index];
    if (!correct && card) queue.push(card);
  });
  return queue;
}

/** Stores `duel` with a running attempt. Returns null if its id is stored. */
export function startDuel(
  { profile, duels }: DuelContext,
  duel: Duel
): Change | 'needs-pro' | null {
  if (duels.some(({ id }) => id === duel.id)) return null;
  if (duel.role === 'owner' && !allows(profile, 'duels')) return 'needs-pro';
  const attempt = { results: [], elapsedMs: 0, clock: profile.clock };
  return { append: { duels: [{ ...duel, attempt }] } };
}

function replaceDuel(duels: readonly Duel[], updated: Duel): Change {
  return {
    replace: {
      duels: duels.map((duel) => (duel.id === updated.id ? updated : duel)),
    },
  };
}

function applyAttempt(duel: Duel, attempt: DuelAttempt): Duel {
  const correctCount = attempt.results.filter(Boolean).length;
  if (correctCount < DUEL_CARDS) return { ...duel, attempt };

  const timeMs = getAttemptTimeMs(attempt, attempt.clock);
  return duel.role === 'owner'
    ? { ...duel, attempt, state: 'sent', ownerTimeMs: timeMs }
    : { ...duel, attempt, state: 'played', receiverTimeMs: timeMs };
}

/** Returns `stale` unless `queueIndex` is the next card of a running attempt. */
export function answerDuelCard(
  { profile: { clock }, duels }: DuelContext,
  { duelId, queueIndex, correct }: DuelAnswer
): Change | 'stale' {
  const duel = duels.find(({ id }) => id === duelId);
  if (!duel?.attempt || getDuelScore(duel)) return 'stale';
  if (duel.attempt.results.length !== queueIndex) return 'stale';

  const attempt = {
    results: [...duel.attempt.results, correct],
    elapsedMs: getElapsedMs(duel.attempt, clock),
    clock,
  };
  return replaceDuel(duels, applyAttempt(duel, attempt));
}

/** Finds the stored duel with the `id` and `ownerTimeMs` of `result`. */
export function findDuelForResult(
  duels: readonly Duel[],
  result: DuelResult
): Duel | undefined {
  return duels.find(
    ({ id, ownerTimeMs }) =>
      id === result.id && ownerTimeMs === result.ownerTimeMs
  );
}

/** Stores the first result of a duel that this device owns; ignores any other. */
export function recordDuelResult(
  duels: readonly Duel[],
  result: DuelResult
): Change | null {
  const duel = findDuelForResult(duels, result);
  if (duel?.role !== 'owner' || duel.state !== 'sent') return null;
  const { receiverTimeMs } = result;
  return replaceDuel(duels, { ...duel, state: 'played', receiverTimeMs });
}
