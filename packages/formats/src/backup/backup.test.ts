import {
  FORMAT_VERSION,
  newProfile,
  NO_ENTITLEMENT,
  type Card,
  type Snapshot,
} from '@earnstile/core';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readBackup, writeBackup } from '.';
import { MAX_BACKUP_BYTES, MAX_BACKUP_TEXT_BYTES, MEGABYTE } from '../limits';
import { computeChecksum, INDEX_ENTRY } from './layout';

const PICTURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1, 2, 3);
const PROFILE = newProfile({ at: new Date(2027, 0, 7, 12).getTime() });

const card = (more: Partial<Card> = {}): Card => ({
  id: 'card',
  deckId: 'deck',
  mode: 'picture',
  prompt: 'What is this?',
  answer: 'a cat',
  imageUri: 'cat.png',
  ...more,
});

const holding = (...cards: Card[]): Snapshot => ({
  profile: PROFILE,
  collections: { 'cards/deck': cards },
});

async function write(snapshot = holding(card())) {
  const written = await writeBackup(snapshot, async (name) =>
    name === 'cat.png' ? PICTURE : null
  );
  if (!written.ok) throw new Error(written.reason);
  return written.file.bytes;
}

async function getOutcomeName(bytes: Uint8Array) {
  const read = await readBackup(bytes);
  return read.ok ? 'accepted' : read.reason;
}

/** A zip with true checksums, whatever it holds. */
function pack(values: Record<string, unknown>, format = FORMAT_VERSION) {
  const entries = Object.entries(values).map(
    ([name, value]) => [name, strToU8(JSON.stringify(value))] as const
  );
  const checksums = Object.fromEntries(
    entries.map(([name, bytes]) => [name, computeChecksum(bytes)])
  );
  return zipSync({
    [INDEX_ENTRY]: strToU8(JSON.stringify({ format, checksums })),
    ...Object.fromEntries(entries),
  });
}

test('any text comes back as it was, with its picture', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\uD83D', '\uFEFFa', '\0')
  );
  await fc.assert(
    fc.asyncProperty(text, text, async (prompt, answer) => {
      const snapshot = holding(card({ prompt, answer }));
      expect(await readBackup(await write(snapshot))).toEqual({
        ok: true,
        backup: { snapshot, pictures: new Map([['cat.png', PICTURE]]) },
      });
    })
  );
});

test('a collection that spans many chunks and batches keeps its order', async () => {
  const cards = Array.from({ length: 3001 }, (_, index) =>
    card({ id: `card-${index}` })
  );
  const snapshot = holding(...cards);
  expect(await readBackup(await write(snapshot))).toMatchObject({
    backup: { snapshot },
  });
});

test('cards with a missing or a built-in picture are kept', async () => {
  const snapshot = holding(
    card({ imageUri: 'gone.png' }),
    card({ imageUri: 'bundled:cat' })
  );
  expect(await readBackup(await write(snapshot))).toEqual({
    ok: true,
    backup: { snapshot, pictures: new Map() },
  });
});

test('the file holds no entitlement and no exit key', async () => {
  const profile = {
    ...PROFILE,
    entitlement: { pro: true, token: 'receipt' },
    focus: { exitKeyHash: 'hash' } as never,
  };
  const entries = unzipSync(await write({ profile, collections: {} }));
  const text = Object.values(entries).map((bytes) => strFromU8(bytes));
  expect(text.join()).not.toMatch(/entitlement|receipt|exitKey/);
});

test('an entitlement written into a file is ignored', async () => {
  const profile = { ...PROFILE, entitlement: { pro: true, token: '' } };
  expect(await readBackup(pack({ 'profile.json': profile }))).toMatchObject({
    backup: { snapshot: { profile: { entitlement: NO_ENTITLEMENT } } },
  });
});

test('a changed byte is refused, or lies where it changes nothing', async () => {
  const bytes = await write();
  const whole = await readBackup(bytes);
  let refused = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const read = await readBackup(bytes.with(at, bytes[at] ^ (1 << (at % 8))));
    if (read.ok) expect(read).toEqual(whole);
    else refused += 1;
  }
  expect(refused).toBeGreaterThan(bytes.length / 2);
});

test('a file that has lost its end is cut off, wherever it ends', async () => {
  const bytes = await write();
  for (let length = 60; length < bytes.length; length += 1) {
    expect(await getOutcomeName(bytes.slice(0, length))).toBe('cut-off');
  }
});

test.each([
  ['nothing', new Uint8Array()],
  ['a table', strToU8('question,answer\ncat,chat\n')],
  ['a deck file', zipSync({ 'earnstile-deck.json': strToU8('{}') })],
])('%s is not a backup', async (_, bytes) => {
  expect(await getOutcomeName(bytes)).toBe('not-a-backup');
});

test('a newer format is named as that, whatever it holds', async () => {
  const bytes = pack({ 'something-new': 1 }, FORMAT_VERSION + 1);
  expect(await getOutcomeName(bytes)).toBe('newer-version');
});

test.each([
  ['no profile', { 'profile.json': null }],
  ['a wallet below zero', { 'profile.json': { ...PROFILE, wallet: -1 } }],
  ['a lock without settings', { 'collections/locks.json': [{ id: 'a' }] }],
  ['an unknown list', { 'collections/other.json': [1] }],
])('a file with %s is damaged', async (_, entries) => {
  expect(await getOutcomeName(pack({ 'profile.json': PROFILE }))).toBe(
    'accepted'
  );
  expect(
    await getOutcomeName(pack({ 'profile.json': PROFILE, ...entries }))
  ).toBe('damaged');
});

test('a file that would unpack past the limit is not unpacked', async () => {
  const blank = new Uint8Array(MAX_BACKUP_TEXT_BYTES + 1);
  const packed = zipSync({ [INDEX_ENTRY]: blank }, { level: 1 });
  expect(packed.length).toBeLessThan(MEGABYTE);
  expect(await getOutcomeName(packed)).toBe('too-big');
});

test('a backup too large to restore is not written', async () => {
  const picture = new Uint8Array(MAX_BACKUP_BYTES / 4);
  const readPicture = jest.fn(async () => picture);
  const cards = Array.from({ length: 10 }, (_, index) =>
    card({ imageUri: `${index}.png` })
  );
  expect(await writeBackup(holding(...cards), readPicture)).toEqual({
    ok: false,
    reason: 'too-big',
  });
  expect(readPicture).toHaveBeenCalledTimes(4);
});
