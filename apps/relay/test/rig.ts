import type { Server, ServerResponse } from 'node:http';
import { createRelayClient } from '@earnstile/relay-client';
import { startRelay, urlOf } from '../src/server';
import { readSettings } from '../src/settings';
import {
  MODEL_CARDS,
  startModelMock,
  writes,
  type Behaviour,
} from './model-mock';

export const MODEL_KEY = 'key-that-must-stay-secret';
export const ORDER = { language: 'en', count: 5 };
export const TOPIC_REQUEST = { ...ORDER, topic: 'my private topic' };

const servers: Server[] = [];
afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** The real client and the real relay, in front of the model mock. */
export async function startRig(
  behave = writes(MODEL_CARDS),
  environment: Record<string, string> = {},
  modelPath = '/v1'
) {
  const calls: Parameters<Behaviour>[1][] = [];
  const model = await startModelMock((response, call) => {
    calls.push(call);
    behave(response, call);
  });
  const logLines: string[] = [];
  const relay = await startRelay(
    readSettings({
      MODEL_URL: urlOf(model) + modelPath,
      MODEL_NAME: 'mock',
      MODEL_KEY,
      PORT: '0',
      ...environment,
    }),
    (line) => logLines.push(line)
  );
  servers.push(model, relay);

  const url = urlOf(relay);
  const client = createRelayClient(url);
  return {
    url,
    model,
    relay,
    calls,
    logLines,
    client,
    ask: (signal = new AbortController().signal) =>
      client.deck(TOPIC_REQUEST, signal),
    post: (path: string, body: unknown, headers = {}) =>
      fetch(url + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
  };
}

/** A model that leaves its first call unanswered, and answers the rest. */
export function hangsOnce() {
  let onFirst: ((response: ServerResponse) => void) | null;
  const called = new Promise<ServerResponse>((resolve) => (onFirst = resolve));
  const behave: Behaviour = (response, call) => {
    if (onFirst) onFirst(response);
    else writes(MODEL_CARDS)(response, call);
    onFirst = null;
  };
  return { behave, called };
}
