import type { Duel } from '../model/duel';

/** A finished attempt, seen from this device. */
export interface DuelScore {
  outcome: 'waiting' | 'won' | 'lost' | 'tied';
  ownTimeMs: number;
  /** Undefined while `outcome` is `waiting`. */
  opponentTimeMs?: number;
  /** The absolute difference of the times; 0 while `outcome` is `waiting`. */
  marginMs: number;
}

/** Returns null until this device has finished its attempt. */
export function getDuelScore(duel: Duel): DuelScore | null {
  const [ownTimeMs, opponentTimeMs] =
    duel.role === 'owner'
      ? [duel.ownerTimeMs, duel.receiverTimeMs]
      : [duel.receiverTimeMs, duel.ownerTimeMs];
  if (ownTimeMs === undefined) return null;
  if (opponentTimeMs === undefined) {
    return { outcome: 'waiting', ownTimeMs, marginMs: 0 };
  }

  const marginMs = Math.abs(ownTimeMs - opponentTimeMs);
  const times = { ownTimeMs, opponentTimeMs, marginMs };
  if (marginMs === 0) return { outcome: 'tied', ...times };
  return { outcome: ownTimeMs < opponentTimeMs ? 'won' : 'lost', ...times };
}
