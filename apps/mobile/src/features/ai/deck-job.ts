import { foldText, type Card, type CardContent } from '@earnstile/core';
import { REQUEST_LIMITS, type RelayFailure } from '@earnstile/relay-client';
import { shallow } from 'zustand/vanilla/shallow';
import type { Connectivity, Relay } from '../../services';
import { planParts, type DeckOrder, type Part } from './plan-parts';

/** An order and how far it has come. */
export interface DeckJob {
  order: DeckOrder;
  parts: readonly Part[];
  partsDone: number;
  cards: readonly CardContent[];
  /** Some of the material gave no card at all. */
  gaps: boolean;
}

export interface JobFailure extends Omit<RelayFailure, 'reason'> {
  reason: RelayFailure['reason'] | 'offline';
}

type JobEnd = { outcome: 'done' } | { outcome: 'cancelled' } | JobFailure;

interface JobContext {
  relay: Relay;
  connectivity: Connectivity;
  signal: AbortSignal;
  onProgress(job: DeckJob): void;
}

export function isJobOf(job: DeckJob, order: DeckOrder): boolean {
  const flat = ({ material, ...rest }: DeckOrder): object => ({
    ...material,
    ...rest,
  });
  return shallow(flat(job.order), flat(order));
}

/** Carries on with the earlier job if it stopped partway through the same order. */
export function jobFor(order: DeckOrder, earlier?: DeckJob): DeckJob {
  return earlier &&
    earlier.partsDone < earlier.parts.length &&
    isJobOf(earlier, order)
    ? earlier
    : { order, parts: planParts(order), partsDone: 0, cards: [], gaps: false };
}

function withoutRepeats(
  known: readonly CardContent[],
  received: readonly Card[]
): CardContent[] {
  const cards = new Map<string, CardContent>();
  const contents = received.map(({ id, deckId, ...content }) => content);
  for (const card of [...known, ...contents]) {
    const { prompt, answer, pairs } = card;
    const key = JSON.stringify([foldText(prompt), foldText(answer), pairs]);
    if (!cards.has(key)) cards.set(key, card);
  }
  return [...cards.values()];
}

function knownPrompts(cards: readonly CardContent[]): string[] | undefined {
  if (cards.length === 0) return undefined;
  return cards
    .map(({ prompt }) => prompt)
    .filter((prompt) => prompt.length <= REQUEST_LIMITS.knownPromptLength)
    .slice(-REQUEST_LIMITS.knownPrompts);
}

/** Sends the parts that are left, one at a time, until one of them fails. */
export async function runJob(
  from: DeckJob,
  { relay, connectivity, signal, onProgress }: JobContext
): Promise<{ job: DeckJob; end: JobEnd }> {
  const offline: JobEnd = { outcome: 'failed', reason: 'offline' };
  let job = from;
  for (const part of from.parts.slice(from.partsDone)) {
    if (!(await connectivity.isOnline())) return { job, end: offline };
    onProgress(job);
    const result = await relay[part.route](
      {
        ...part.body,
        language: job.order.language,
        count: part.count,
        knownPrompts: knownPrompts(job.cards),
      },
      signal
    );
    if (result.outcome === 'cancelled') return { job, end: result };
    // A blank page or a list of sources must not hold up the parts after it.
    if (result.outcome === 'failed' && result.reason !== 'empty') {
      return { job, end: (await connectivity.isOnline()) ? result : offline };
    }
    const received = result.outcome === 'cards' ? result.cards : [];
    job = {
      ...job,
      partsDone: job.partsDone + 1,
      cards: withoutRepeats(job.cards, received),
      gaps: job.gaps || (received.length === 0 && !part.again),
    };
  }
  return job.cards.length > 0
    ? { job, end: { outcome: 'done' } }
    : { job, end: { outcome: 'failed', reason: 'empty' } };
}
