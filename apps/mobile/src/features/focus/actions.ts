import {
  breakFocus,
  makeExitKey,
  saltExitKey,
  startFocus,
  type FocusLength,
} from '@earnstile/core';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Outcome, Store } from '../../store';

export function newExitKey(): string {
  return makeExitKey((count) => getRandomValues(new Uint8Array(count)));
}

function hashOf(key: string, salt: string): Promise<string> {
  return digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    saltExitKey(key, salt)
  );
}

/** With an exit key the session is strict. Only the key's hash is saved. */
export function beginFocus(
  store: Store,
  lengthMin: FocusLength,
  key?: string
): Promise<Outcome<'running' | 'focusMinutes' | 'strictFocus'>> {
  return store.change(async ({ profile }) => {
    const salt = randomUUID();
    const exitKey = key ? { salt, hash: await hashOf(key, salt) } : undefined;
    return startFocus(profile, { id: store.newId(), lengthMin, exitKey });
  });
}

export function endFocusEarly(
  store: Store,
  typedKey: string
): Promise<Outcome<'not-running' | 'wrong-key'>> {
  return store.change(async ({ profile }) => {
    const salt = profile.focus?.exitKeySalt;
    return breakFocus(profile, salt && (await hashOf(typedKey, salt)));
  });
}
