import { Readable } from 'node:stream';
import { REQUEST_LIMITS } from '@earnstile/relay-client';
import { urlOf } from '../src/server';
import { hangsOnce, ORDER, startRig, TOPIC_REQUEST } from './rig';

const PAGE = 'data:image/png;base64,AAAA';
const from = (address: string) => ({ 'X-Forwarded-For': address });

test.each([
  ['/ai/deck', '{"topic": "private', 'not JSON'],
  ['/ai/deck', null, 'expected object'],
  ['/ai/deck', ORDER, 'either topic or notes'],
  ['/ai/deck', { ...TOPIC_REQUEST, notes: 'b' }, 'either topic or notes'],
  ['/ai/deck', { ...ORDER, topic: '  ' }, 'topic'],
  ['/ai/deck', { ...ORDER, topic: 'private'.repeat(30) }, 'topic'],
  [
    '/ai/deck',
    { ...ORDER, notes: 'a'.repeat(REQUEST_LIMITS.text + 1) },
    'notes',
  ],
  ['/ai/deck', { ...TOPIC_REQUEST, count: 0 }, 'count'],
  ['/ai/deck', { ...TOPIC_REQUEST, count: 2.5 }, 'count'],
  ['/ai/deck', { ...TOPIC_REQUEST, count: REQUEST_LIMITS.count + 1 }, 'count'],
  ['/ai/deck', { ...TOPIC_REQUEST, language: 'en\nprivate' }, 'language'],
  ['/ai/deck', { ...TOPIC_REQUEST, private: 1 }, 'unknown field'],
  ['/ai/scan', ORDER, 'either images or text'],
  ['/ai/scan', { ...ORDER, images: [] }, 'images'],
  ['/ai/scan', { ...ORDER, images: Array(5).fill(PAGE) }, 'images'],
  ['/ai/scan', { ...ORDER, images: ['data:text/html;base64,AA'] }, 'images.0'],
])('bad request %# to %s is a 400 that says why', async (path, body, why) => {
  const { post, calls } = await startRig();
  const response = await post(path, body);
  const reply = await response.json();
  expect([response.status, reply.error]).toEqual([400, 'invalid-request']);
  expect(reply.message).toContain(why);
  expect(reply.message).not.toContain('private');
  expect(calls).toEqual([]);
});

test('an address in a request is never fetched', async () => {
  const { post, model, calls } = await startRig();
  const address = `${urlOf(model)}/page.png`;
  const asImage = await post('/ai/scan', { ...ORDER, images: [address] });
  const asText = await post('/ai/scan', { ...ORDER, text: address });

  expect([asImage.status, asText.status]).toEqual([400, 200]);
  expect(calls.map(({ request }) => request.url)).toEqual([
    '/v1/chat/completions',
  ]);
});

test('a body over the limit is a 413, with or without a length', async () => {
  const { url, client, calls } = await startRig();
  const request = { ...ORDER, images: [PAGE + 'A'.repeat(4_000_000)] };
  expect(
    await client.scan(request, new AbortController().signal)
  ).toMatchObject({ reason: 'too-large' });

  const chunked = await fetch(`${url}/ai/scan`, {
    method: 'POST',
    body: Readable.from([JSON.stringify(request)]),
    duplex: 'half',
  });
  expect(chunked.status).toBe(413);
  expect(calls).toEqual([]);
});

test('by default the 31st request of a minute has to wait', async () => {
  const { post, calls } = await startRig();
  for (let sent = 1; sent <= 30; sent += 1) {
    await post('/ai/deck', TOPIC_REQUEST, from(`192.0.2.${sent}`));
  }
  const response = await post('/ai/deck', TOPIC_REQUEST, from('192.0.2.99'));
  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  expect(calls).toHaveLength(30);
});

test.each([
  ['CLIENT_REQUESTS_PER_MINUTE', 'rate-limited', 200],
  ['CLIENT_CALLS_PER_DAY', 'daily-limit', 200],
  ['TOTAL_CALLS_PER_DAY', 'relay-daily-limit', 429],
])('past %s is %s; another client gets %i', async (name, reason, status) => {
  const { ask, post } = await startRig(undefined, {
    [name]: '1',
    TRUSTED_PROXIES: '1',
  });
  expect(await ask()).toMatchObject({ outcome: 'cards' });
  expect(await ask()).toMatchObject({
    reason,
    retryAfterSeconds: expect.any(Number),
  });
  const other = await post('/ai/deck', TOPIC_REQUEST, from('192.0.2.1'));
  expect(other.status).toBe(status);
});

test("refused requests use none of the day's calls", async () => {
  const { ask, post } = await startRig(undefined, {
    CLIENT_CALLS_PER_DAY: '1',
    TOTAL_CALLS_PER_DAY: '2',
    TRUSTED_PROXIES: '1',
  });
  await post('/ai/deck', {});
  expect(await ask()).toMatchObject({ outcome: 'cards' });
  expect(await ask()).toMatchObject({ reason: 'daily-limit' });
  const other = await post('/ai/deck', TOPIC_REQUEST, from('192.0.2.1'));
  expect(other.status).toBe(200);
});

test('a full relay is busy, yet healthy, until a call ends', async () => {
  const { behave, called } = hangsOnce();
  const { ask, url } = await startRig(behave, { MAX_IN_FLIGHT: '1' });
  const first = ask();
  const held = await called;

  expect(await ask()).toMatchObject({ reason: 'relay-busy' });
  expect((await fetch(`${url}/health`)).status).toBe(200);
  held.destroy();
  await first;
  expect(await ask()).toMatchObject({ outcome: 'cards' });
});

test.each([
  ['', 'http://localhost:8081', true],
  ['', 'http://localhost.example.com', false],
  ['', 'null', false],
  ['https://a.example/, https://b.example', 'https://a.example', true],
  ['https://a.example', 'http://localhost:8081', false],
])('with origins "%s", a page at %s: %s', async (list, origin, allowed) => {
  const { post, calls } = await startRig(undefined, { ALLOWED_ORIGINS: list });
  const response = await post('/ai/deck', TOPIC_REQUEST, { Origin: origin });
  expect([
    response.status,
    response.headers.get('Access-Control-Allow-Origin'),
    calls.length,
  ]).toEqual(allowed ? [200, origin, 1] : [403, null, 0]);
});
