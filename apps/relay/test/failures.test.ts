import { once } from 'node:events';
import { createRelayClient } from '@earnstile/relay-client';
import { urlOf } from '../src/server';
import { completes, MODEL_CARDS, responds, writes } from './model-mock';
import { hangsOnce, MODEL_KEY, startRig, TOPIC_REQUEST } from './rig';

const { signal } = new AbortController();

/** Real endpoints quote the prompt and the key in their errors. */
const ECHO = `${TOPIC_REQUEST.topic} ${MODEL_KEY}`;
const problem = (code?: string) => ({ error: { message: ECHO, code } });

const FAILURES = [
  ['a refusal', 'refused', completes({ content: null, refusal: ECHO })],
  ['a filtered reply', 'refused', completes({ content: '' }, 'content_filter')],
  ['a filtered prompt', 'refused', responds(400, problem('content_filter'))],
  ['declining', 'refused', completes({ content: '{"declined":true}' })],
  [
    'a cut-off reply',
    'cut-off',
    completes({ content: `{"cards":[{"prompt":"${ECHO}` }, 'length'),
  ],
  ['tokens spent on thought', 'cut-off', completes({ content: '' }, 'length')],
  ['blank content', 'empty', completes({ content: ' \n' })],
  ['null content', 'empty', completes({ content: null })],
  ['no choice', 'empty', responds(200, { choices: [] })],
  ['no cards', 'empty', writes([])],
  ['prose', 'unreadable', completes({ content: ECHO })],
  ['other JSON', 'unreadable', completes({ content: `{"a":"${ECHO}"}` })],
  ['only bad cards', 'unreadable', writes([{ prompt: ECHO, answer: '' }])],
  ['a 429', 'model-busy', responds(429, problem())],
  ['a 401', 'model-failed', responds(401, problem())],
  ['a 500', 'model-failed', responds(500, problem())],
  ['a web page', 'model-failed', responds(200, `<html>${ECHO}</html>`)],
  ['a dropped connection', 'model-failed', (response) => response.destroy()],
] as const;

afterEach(() => jest.restoreAllMocks());

describe.each(FAILURES)('%s from the model', (_, reason, behaviour) => {
  test(`reaches the app as ${reason}, after one call`, async () => {
    const { ask, calls } = await startRig(behaviour);
    expect(await ask()).toEqual({ outcome: 'failed', reason });
    expect(calls).toHaveLength(1);
  });

  test('puts no content and no key in the reply or the log', async () => {
    const printed = (['log', 'info', 'warn', 'error'] as const).map((level) =>
      jest.spyOn(console, level)
    );
    const { post, logLines } = await startRig(behaviour);
    const reply = await (await post('/ai/deck', TOPIC_REQUEST)).text();

    expect(logLines).toEqual([expect.stringContaining(`"error":"${reason}"`)]);
    expect(reply + logLines).not.toContain(TOPIC_REQUEST.topic);
    expect(reply + logLines).not.toContain(MODEL_KEY);
    for (const spy of printed) expect(spy).not.toHaveBeenCalled();
  });
});

test("the model's Retry-After reaches the app", async () => {
  const { ask } = await startRig(responds(429, {}, { 'Retry-After': '12' }));
  expect(await ask()).toMatchObject({ retryAfterSeconds: 12 });
});

test('a model that hangs is a timeout, and its call is ended', async () => {
  const { behave, called } = hangsOnce();
  const { ask } = await startRig(behave, { MODEL_TIMEOUT_MS: '1500' });
  const ended = called.then((response) => once(response, 'close'));
  expect(await ask()).toEqual({ outcome: 'failed', reason: 'timeout' });
  await ended;
});

test('the client gives up by itself on a relay that does not answer', async () => {
  const { url } = await startRig(hangsOnce().behave);
  expect(await createRelayClient(url, 100).deck(TOPIC_REQUEST, signal)).toEqual(
    { outcome: 'failed', reason: 'timeout' }
  );
});

test('a client that goes away cancels the model call', async () => {
  const { behave, called } = hangsOnce();
  const { ask, logLines } = await startRig(behave, { MAX_IN_FLIGHT: '1' });
  const cancel = new AbortController();
  const result = ask(cancel.signal);
  const ended = once(await called, 'close');
  cancel.abort();

  expect(await result).toEqual({ outcome: 'cancelled' });
  await ended;
  expect(logLines).toEqual([expect.stringContaining('client-gone')]);
  expect(await ask()).toMatchObject({ outcome: 'cards' });
});

test('a relay that drops the connection is unreachable', async () => {
  const { ask, relay } = await startRig();
  relay.on('connection', (socket) => socket.destroy());
  expect(await ask()).toEqual({ outcome: 'failed', reason: 'unreachable' });
});

describe('with something other than the relay answering', () => {
  const askMock = async (behaviour) => {
    const { model } = await startRig(behaviour);
    return createRelayClient(urlOf(model)).deck(TOPIC_REQUEST, signal);
  };

  test.each([
    [200, 'unreadable'],
    [413, 'too-large'],
    [429, 'rate-limited'],
    [502, 'relay-failed'],
    [503, 'relay-busy'],
    [504, 'timeout'],
  ])('a page with status %i is %s', async (status, reason) => {
    expect(await askMock(responds(status, '<html>'))).toMatchObject({ reason });
  });

  test('a card cannot name a picture', async () => {
    const card = { ...MODEL_CARDS[0], id: 'a', deckId: 'b' };
    const cards = [{ ...card, imageUri: '../private.jpg' }];
    expect(await askMock(responds(200, { cards }))).toEqual({
      outcome: 'cards',
      cards: [card],
    });
  });
});
