import type { ClockReading } from '../model/clock';
import type { DuelAttempt } from '../model/duel';
import { HOUR, SECOND } from '../time/calendar';
import { readClock } from '../time/read-clock';

export const MISS_PENALTY_MS = 3 * SECOND;

/** Times are stored as displayed, so equal displayed times are a tie. */
export const DUEL_RESOLUTION_MS = 100;

/** 59:59.9, where the stopwatch stops. */
export const MAX_DUEL_TIME_MS = HOUR - DUEL_RESOLUTION_MS;

/** Rounds `timeMs` down to `DUEL_RESOLUTION_MS`, up to `MAX_DUEL_TIME_MS`. */
export function normalizeDuelTime(timeMs: number): number {
  return Math.min(timeMs - (timeMs % DUEL_RESOLUTION_MS), MAX_DUEL_TIME_MS);
}

export function countDuelMisses({ results }: DuelAttempt): number {
  return results.filter((correct) => !correct).length;
}

/**
 * Time from the start until `reading`. It includes time spent outside the app
 * and excludes any clock adjustment that `readClock` detects.
 */
export function getElapsedMs(
  attempt: DuelAttempt,
  reading: ClockReading
): number {
  const { turned } = readClock(attempt.clock, reading);
  const sinceLatestAnswerMs = reading.at - attempt.clock.at - turned;
  return attempt.elapsedMs + Math.max(sinceLatestAnswerMs, 0);
}

/** The stopwatch value at `reading`: elapsed time plus miss penalties. */
export function getAttemptTimeMs(
  attempt: DuelAttempt,
  reading: ClockReading
): number {
  const penaltyMs = countDuelMisses(attempt) * MISS_PENALTY_MS;
  return normalizeDuelTime(getElapsedMs(attempt, reading) + penaltyMs);
}
