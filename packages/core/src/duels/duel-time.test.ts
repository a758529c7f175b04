import {
  DAY,
  getAttemptTimeMs,
  HOUR,
  MAX_DUEL_TIME_MS,
  newProfile,
  type DuelAttempt,
} from '..';
import { START_AT } from './test/fixtures';

const ATTEMPT: DuelAttempt = {
  results: [true],
  elapsedMs: 5000,
  clock: newProfile({ at: START_AT, uptime: { bootId: 'boot', ms: 0 } }).clock,
};

it('rounds down to a tenth of a second', () => {
  expect(getAttemptTimeMs(ATTEMPT, { at: START_AT + 1299 })).toBe(6200);
});

it('stops at MAX_DUEL_TIME_MS', () => {
  expect(getAttemptTimeMs(ATTEMPT, { at: START_AT + DAY })).toBe(
    MAX_DUEL_TIME_MS
  );
});

it('keeps the elapsed time when the clock is set back', () => {
  expect(getAttemptTimeMs(ATTEMPT, { at: START_AT - HOUR })).toBe(5000);
});

it.each([-HOUR, HOUR])(
  'ignores a clock adjustment of %i ms when uptime is available',
  (offsetMs) => {
    const reading = {
      at: START_AT + 2000 + offsetMs,
      uptime: { bootId: 'boot', ms: 2000 },
    };
    expect(getAttemptTimeMs(ATTEMPT, reading)).toBe(7000);
  }
);
