import type { RelayResult } from '@earnstile/relay-client';
import { jobFor, runJob, type DeckJob } from './deck-job';
import type { DeckOrder } from './plan-parts';

const TOPIC: DeckOrder = {
  material: { kind: 'topic', text: 'Cells' },
  language: 'de',
  count: 30,
};
const FOUR_PHOTOS: DeckOrder = {
  material: { kind: 'photos', images: ['a', 'b', 'c', 'd'] },
  language: 'de',
  count: 10,
};

const cards = (...prompts: string[]): RelayResult => ({
  outcome: 'cards',
  cards: prompts.map((prompt) => ({
    id: prompt,
    deckId: 'reply',
    mode: 'typed',
    prompt,
    answer: 'yes',
  })),
});
const failed = (reason): RelayResult => ({ outcome: 'failed', reason });

async function run(
  from: DeckJob,
  replies: RelayResult[],
  online: boolean[] = []
) {
  const send = jest.fn(async (_request) => replies.shift()!);
  const { job, end } = await runJob(from, {
    relay: { deck: send, scan: send },
    connectivity: { isOnline: async () => online.shift() ?? true },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  const requests = send.mock.calls.map(([request]) => request);
  return { job, end, requests, prompts: job.cards.map((card) => card.prompt) };
}

test('later parts are told what was asked, and repeats are dropped', async () => {
  const { end, requests, prompts } = await run(jobFor(TOPIC), [
    cards('A?'),
    cards('a', 'B?'),
    cards('C?'),
  ]);
  expect(end).toEqual({ outcome: 'done' });
  expect(prompts).toEqual(['A?', 'B?', 'C?']);
  expect(requests[0]).toEqual({ topic: 'Cells', language: 'de', count: 10 });
  expect(requests[2].knownPrompts).toEqual(['A?', 'B?']);
});

test.each([failed('timeout'), { outcome: 'cancelled' } as const])(
  'after %j, only the unfinished parts are sent again',
  async (interruption) => {
    const first = await run(jobFor(TOPIC), [cards('A'), interruption]);
    expect([first.end, first.prompts]).toEqual([interruption, ['A']]);

    const resumed = jobFor({ ...TOPIC }, first.job);
    const second = await run(resumed, [cards('B'), cards('C')]);
    expect(second.prompts).toEqual(['A', 'B', 'C']);
    expect(jobFor({ ...TOPIC, language: 'fr' }, first.job).cards).toEqual([]);
  }
);

test('offline, nothing is sent', async () => {
  const { end, requests } = await run(jobFor(TOPIC), [], [false]);
  expect([end, requests]).toEqual([failed('offline'), []]);
});

test('a connection lost during a request is called offline', async () => {
  const lost = await run(jobFor(TOPIC), [failed('unreachable')], [true, false]);
  expect(lost.end).toEqual(failed('offline'));
});

test('pages that give no cards are passed over, and noted', async () => {
  const { job, end } = await run(jobFor(FOUR_PHOTOS), [
    failed('empty'),
    cards('A'),
  ]);
  expect([end.outcome, job.gaps]).toEqual(['done', true]);
});

test('a topic that runs dry leaves no gap', async () => {
  const replies = [cards('A'), failed('empty'), failed('empty')];
  const { job, end } = await run(jobFor(TOPIC), replies);
  expect([end.outcome, job.gaps]).toEqual(['done', false]);
});

test('no cards at all is a failure, and a retry starts over', async () => {
  const replies = [failed('empty'), failed('empty')];
  const { job, end } = await run(jobFor(FOUR_PHOTOS), replies);
  expect(end).toEqual(failed('empty'));
  expect(jobFor(FOUR_PHOTOS, job).partsDone).toBe(0);
});
