import type { Random } from '@earnstile/core';
import seedrandom from 'seedrandom';
import type { Keep } from './keep';

interface Dice {
  random: Random;
  /** From now on, and from each start of the app, the same numbers come. */
  seed(seed: string): void;
}

export function createDice(keep: Keep): Dice {
  const state = keep<{ seed?: string }>('dice', {});
  let next = seedrandom(state.getState().seed);
  return {
    random: () => next(),
    seed(seed) {
      state.setState({ seed });
      next = seedrandom(seed);
    },
  };
}
