import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createRelayClient } from '@earnstile/relay-client';
import { urlOf } from '../src/server';
import { MODEL_CARDS, writes } from './model-mock';
import { hangsOnce, MODEL_KEY, startRig, TOPIC_REQUEST } from './rig';

const run = (env: Record<string, string>) =>
  spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '..'),
    env,
    timeout: 60_000,
  });

test('it refuses to start without its settings, and names them', async () => {
  const relay = run({ MODEL_KEY });
  const [output, [code]] = await Promise.all([
    text(relay.stderr),
    once(relay, 'exit'),
  ]);
  expect(code).toBe(1);
  expect(output).toContain('MODEL_URL is not set.\nMODEL_NAME is not set.');
  expect(output).not.toContain(MODEL_KEY);
});

test('told to stop, it finishes the call in flight first', async () => {
  const { behave, called } = hangsOnce();
  const { model, calls } = await startRig(behave);
  const relay = run({
    MODEL_URL: urlOf(model),
    MODEL_NAME: 'mock',
    MODEL_KEY,
    PORT: '0',
  });
  const exited = once(relay, 'exit');
  const [url] = /http\S+/.exec(String(await once(relay.stdout, 'data')))!;
  const { signal } = new AbortController();
  const result = createRelayClient(url).deck(TOPIC_REQUEST, signal);

  const held = await called;
  relay.kill('SIGTERM');
  writes(MODEL_CARDS)(held, calls[0]);

  expect(await result).toMatchObject({ outcome: 'cards' });
  expect(await exited).toEqual([0, null]);
});
