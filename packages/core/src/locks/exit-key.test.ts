import { randomBytes } from 'node:crypto';
import { makeExitKey, saltExitKey } from './exit-key';

it('makes a new key of 8 characters without 0, O, 1, I or L', () => {
  const keys = Array.from({ length: 100 }, () => makeExitKey(randomBytes));
  for (const key of keys) expect(key).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(new Set(keys).size).toBe(100);
});

it('favours no character', () => {
  let next = 0;
  const everyByteInTurn = (count: number) =>
    Uint8Array.from({ length: count }, () => next++ % 256);
  const text = Array.from({ length: 62 }, () =>
    makeExitKey(everyByteInTurn)
  ).join('');
  const counts = [...new Set(text)].map((each) => text.split(each).length - 1);
  expect(counts).toEqual(Array(31).fill(16));
});

it.each(['abcd2345', ' ABCD 2345\n', 'abcd-2345.', 'ＡＢＣＤ２３４５'])(
  'accepts the key typed as %j',
  (typed) => {
    expect(saltExitKey(typed, 's')).toBe(saltExitKey('ABCD2345', 's'));
  }
);

it('tells another key or another salt apart', () => {
  expect(saltExitKey('ABCD2346', 's')).not.toBe(saltExitKey('ABCD2345', 's'));
  expect(saltExitKey('ABCD2345', 't')).not.toBe(saltExitKey('ABCD2345', 's'));
});
