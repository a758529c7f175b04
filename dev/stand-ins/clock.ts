import { SECOND } from '@earnstile/core';
import type { Clock } from '@earnstile/mobile/src/services';
import type { Keep } from './keep';

interface StandInClock extends Clock {
  /** Time passes: the wall clock and the time since boot both move. */
  pass(ms: number): void;
  /** The clock is turned in the phone's settings: only the wall clock moves. */
  turn(ms: number): void;
  reboot(): void;
}

/** Real time, plus whatever has been passed or turned. */
export function createClock(keep: Keep): StandInClock {
  const state = keep('clock', { passed: 0, turned: 0, boots: 0, bootedAt: 0 });
  return {
    read() {
      const { passed, turned, boots, bootedAt } = state.getState();
      const steady = Date.now() + passed;
      return {
        at: steady + turned,
        uptime: { bootId: `boot-${boots}`, ms: steady - bootedAt },
      };
    },
    subscribe(listener) {
      const timer = setInterval(listener, SECOND);
      const stop = state.subscribe(() => listener());
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    pass: (ms) => state.setState(({ passed }) => ({ passed: passed + ms })),
    turn: (ms) => state.setState(({ turned }) => ({ turned: turned + ms })),
    reboot: () =>
      state.setState(({ boots, passed }) => ({
        boots: boots + 1,
        bootedAt: Date.now() + passed,
      })),
  };
}
