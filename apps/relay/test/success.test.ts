import { completes, MODEL_CARDS } from './model-mock';
import { MODEL_KEY, ORDER, startRig } from './rig';

const { signal } = new AbortController();
const PAGE = `data:image/jpeg;base64,${btoa('\xff\xd8\xff\xe0a page')}`;
const JSON_CARDS = JSON.stringify({ cards: MODEL_CARDS });

test('a topic becomes cards with choices and explanations', async () => {
  const { client, calls } = await startRig();
  const request = { topic: 'Planets', language: 'pt-BR', count: 7 };
  const ids = { id: expect.any(String), deckId: expect.any(String) };

  expect(await client.deck(request, signal)).toEqual({
    outcome: 'cards',
    cards: [
      { ...MODEL_CARDS[0], ...ids },
      { ...MODEL_CARDS[1], ...ids, choices: undefined },
    ],
  });
  expect(calls).toHaveLength(1);
  expect(calls[0].request.headers.authorization).toBe(`Bearer ${MODEL_KEY}`);
  const sent = JSON.parse(calls[0].body);
  expect(sent).toMatchObject({ model: 'mock', max_tokens: 8000 });
  expect(sent.messages[1].content).toMatch(/: 7\n.*pt-BR.*Planets/s);
});

test('the schema sent is one that strict endpoints accept', async () => {
  const { ask, calls } = await startRig();
  await ask();
  const { schema } = JSON.parse(calls[0].body).response_format.json_schema;
  for (const object of [schema, schema.properties.cards.items]) {
    expect(object.required).toEqual(Object.keys(object.properties));
    expect(object.additionalProperties).toBe(false);
  }
});

test('settings suit an endpoint without schemas or max_tokens', async () => {
  const { ask, calls } = await startRig(undefined, {
    MODEL_FORMAT: 'json_object',
    MODEL_MAX_TOKENS: '0',
  });
  expect(await ask()).toMatchObject({ outcome: 'cards' });
  const sent = JSON.parse(calls[0].body);
  expect(sent.response_format).toEqual({ type: 'json_object' });
  expect(sent).not.toHaveProperty('max_tokens');
});

test.each([
  ['deck', { notes: 'Меркурий 水星' }, 'Меркурий 水星'],
  ['scan', { text: 'Text of a PDF' }, 'Text of a PDF'],
  ['scan', { images: [PAGE] }, `"image_url":{"url":"${PAGE}"}`],
] as const)('%s hands %j to the model', async (route, material, expected) => {
  const { client, calls } = await startRig();
  const result = await client[route]({ ...ORDER, ...material }, signal);
  expect(result.outcome).toBe('cards');
  expect(calls[0].body).toContain(expected);
});

test('a picture that nearly fills the body is accepted', async () => {
  const { client } = await startRig();
  const images = [`data:image/png;base64,${'A'.repeat(3_900_000)}`];
  expect(await client.scan({ ...ORDER, images }, signal)).toMatchObject({
    outcome: 'cards',
  });
});

test.each([
  ['', '/chat/completions'],
  ['/v1/', '/v1/chat/completions'],
  ['/v1/chat/completions', '/v1/chat/completions'],
  ['/d/chat/completions?version=2', '/d/chat/completions?version=2'],
])('a MODEL_URL ending in "%s" calls %s', async (path, called) => {
  const { ask, calls } = await startRig(undefined, {}, path);
  await ask();
  expect(calls[0].request.url).toBe(called);
});

test.each([
  ['a fence', `\`\`\`json\n${JSON_CARDS}\n\`\`\``],
  ['prose and a fence', `Here:\n\`\`\`\n${JSON_CARDS}\n\`\`\`\nGood luck!`],
  ['thinking first', `<think>Maybe {"cards": []}?</think>\n${JSON_CARDS}`],
  ['a bare list', JSON.stringify(MODEL_CARDS)],
  ['content parts', [{ type: 'text', text: JSON_CARDS }]],
])('a reply with %s is read', async (_, content) => {
  const { ask } = await startRig(completes({ content }));
  expect(await ask()).toMatchObject({
    cards: [{ answer: 'Mercury' }, { answer: 'Jupiter' }],
  });
});

test('a fence inside a card is left alone', async () => {
  const prompt = 'What does\n```\nprint(1)\n```\nshow?';
  const content = JSON.stringify({ cards: [{ prompt, answer: '1' }] });
  const { ask } = await startRig(completes({ content }));
  expect(await ask()).toMatchObject({ cards: [{ prompt }] });
});

test('the health check answers on loopback and calls no model', async () => {
  const { url, calls } = await startRig();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  expect((await fetch(`${url}/ai/deck`)).status).toBe(404);
  expect(calls).toEqual([]);
});
