import type { Card, CardContent } from '@earnstile/core';
import type { Clock, Relay } from '@earnstile/mobile/src/services';
import { TIMEOUT_MS, type RelayResult } from '@earnstile/relay-client';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

const DELAY_MS = 500;

const CONTENTS: CardContent[] = [
  {
    mode: 'choice',
    prompt: 'Where in a plant cell does photosynthesis happen?',
    answer: 'Chloroplast',
    choices: ['Chloroplast', 'Mitochondrion', 'Nucleus', 'Vacuole'],
    explanation: 'Chloroplasts hold the chlorophyll that absorbs light.',
  },
  {
    mode: 'truefalse',
    prompt: 'The oxygen that plants release comes from water.',
    answer: 'true',
    explanation: 'Light splits water, and its oxygen is let go.',
  },
  {
    mode: 'gap',
    prompt: 'Leaves take in carbon dioxide through pores called ___.',
    answer: 'stomata',
    explanation: 'Each of the stomata opens between two guard cells.',
  },
];

const CARDS: Card[] = CONTENTS.map((content, index) => ({
  ...content,
  id: `stand-in-${index + 1}`,
  deckId: 'stand-in',
}));

const RESULTS = {
  answers: { outcome: 'cards', cards: CARDS },
  fails: { outcome: 'failed', reason: 'model-failed' },
  'times-out': { outcome: 'failed', reason: 'timeout' },
  refuses: { outcome: 'failed', reason: 'refused' },
} satisfies Record<string, RelayResult>;

interface RelayState {
  behaviour: keyof typeof RESULTS;
}

interface StandInRelay extends Relay {
  state: StoreApi<RelayState>;
}

/** It waits by the pretend clock, so passing time cuts a timeout short. */
export function createRelay(keep: Keep, clock: Clock): StandInRelay {
  const state = keep<RelayState>('relay', { behaviour: 'answers' });

  function call(_request: unknown, signal: AbortSignal): Promise<RelayResult> {
    const { behaviour } = state.getState();
    const wait = behaviour === 'times-out' ? TIMEOUT_MS : DELAY_MS;
    const dueAt = clock.read().at + wait;
    return new Promise((resolve) => {
      const stop = clock.subscribe(settle);
      signal.addEventListener('abort', settle);

      function settle(): void {
        if (!signal.aborted && clock.read().at < dueAt) return;
        stop();
        resolve(signal.aborted ? { outcome: 'cancelled' } : RESULTS[behaviour]);
      }
    });
  }

  return { state, deck: call, scan: call };
}
