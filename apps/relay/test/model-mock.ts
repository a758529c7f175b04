import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';

/** What the mock does with one chat-completions call. */
export type Behaviour = (
  response: ServerResponse,
  call: { request: IncomingMessage; body: string }
) => void;

export const MODEL_CARDS = [
  {
    mode: 'choice',
    prompt: 'Which planet is nearest the Sun?',
    answer: 'Mercury',
    choices: ['Venus', 'Mercury', 'Mars', 'Earth'],
    explanation: 'It orbits at 58 million kilometres.',
  },
  {
    mode: 'gap',
    prompt: 'The largest planet is ___.',
    answer: 'Jupiter',
    choices: [],
    explanation: 'It outweighs all the others together.',
  },
];

export const responds =
  (status: number, body: unknown, headers = {}): Behaviour =>
  (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(typeof body === 'string' ? body : JSON.stringify(body));

export const completes = (message: object, finishReason = 'stop'): Behaviour =>
  responds(200, {
    id: 'completion-1',
    object: 'chat.completion',
    created: 1_800_000_000,
    model: 'mock',
    choices: [
      {
        index: 0,
        message: { role: 'assistant', refusal: null, ...message },
        finish_reason: finishReason,
      },
    ],
    usage: { prompt_tokens: 300, completion_tokens: 90, total_tokens: 390 },
  });

export const writes = (cards: unknown[]): Behaviour =>
  completes({ content: JSON.stringify({ cards }) });

/** A chat-completions endpoint on a free loopback port. */
export async function startModelMock(behave: Behaviour): Promise<Server> {
  const server = createServer((request, response) => {
    text(request).then(
      (body) => behave(response, { request, body }),
      () => response.destroy()
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
