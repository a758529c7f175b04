import type { ClockReading, ClockState } from '../model/clock';
import { DAY, laterDate, SECOND, toLocalDate } from './calendar';

/** The two clocks are read a moment apart, so they never agree exactly. */
const UPTIME_TOLERANCE = 2 * SECOND;

export interface ClockMove {
  clock: ClockState;
  /** How far the clock was turned, as against time passing. Back is negative. */
  turned: number;
  /** It went back by over a day: the earlier time is taken to be wrong. */
  corrected: boolean;
}

function turnedBy(last: ClockState, reading: ClockReading): number {
  const moved = reading.at - last.at;
  if (reading.uptime && last.uptime?.bootId === reading.uptime.bootId) {
    const drift = moved - (reading.uptime.ms - last.uptime.ms);
    if (Math.abs(drift) > UPTIME_TOLERANCE) return drift;
  }
  return Math.min(moved, 0);
}

export function readClock(last: ClockState, reading: ClockReading): ClockMove {
  const corrected = last.latest - reading.at > DAY;
  const date = toLocalDate(reading.at);
  return {
    clock: {
      ...reading,
      latest: corrected ? reading.at : Math.max(last.latest, reading.at),
      date: corrected ? date : laterDate(date, last.date),
    },
    turned: turnedBy(last, reading),
    corrected,
  };
}
