import {
  DUEL_CARDS,
  MAX_DUEL_TIME_MS,
  normalizeDuelTime,
  toDuelCard,
  type CardContent,
} from '@earnstile/core';
import fc from 'fast-check';
import { anyCard } from '../../test/arbitrary-cards';
import { accepted } from '../../test/read';
import { packPayload } from './link-payload';
import { duelLink, duelResultLink, fitsDuelLink, readLink } from './links';

const BASE = 'earnstile://';
const CARD: CardContent = { mode: 'picture', prompt: 'Pet?', answer: 'cat' };
const HEADER = { id: 'd1', title: 'Pets' };
const anyTime = fc.nat(MAX_DUEL_TIME_MS).map(normalizeDuelTime);

function createSnapshot(firstCard: Partial<CardContent> = {}): CardContent[] {
  return [{ ...CARD, ...firstCard }, ...Array(DUEL_CARDS - 1).fill(CARD)];
}

/** Bypasses `duelLink`, which validates its input. */
function readChallenge(overrides: object) {
  const payload = packPayload({
    kind: 'duel',
    ...HEADER,
    ownerTimeMs: 41_200,
    deckSnapshot: createSnapshot(),
    ...overrides,
  });
  return readLink(`#1.${payload}`);
}

it('round-trips a challenge with its cards in order', () => {
  const anySnapshot = fc.array(anyCard.map(toDuelCard), {
    minLength: DUEL_CARDS,
    maxLength: DUEL_CARDS,
  });
  fc.assert(
    fc.property(anySnapshot, anyTime, (deckSnapshot, ownerTimeMs) => {
      const duel = { ...HEADER, deckSnapshot, ownerTimeMs };
      const { link } = accepted(duelLink(BASE, duel));
      expect(link).toMatch(/^earnstile:\/\/duel#1\./);
      expect(readLink(link)).toEqual({ ok: true, kind: 'duel', duel });
    }),
    { numRuns: 30 }
  );
});

it('round-trips a result', () => {
  fc.assert(
    fc.property(anyTime, anyTime, (ownerTimeMs, receiverTimeMs) => {
      const result = { ...HEADER, ownerTimeMs, receiverTimeMs };
      const { link } = accepted(duelResultLink(BASE, result));
      expect(readLink(link)).toEqual({ ok: true, kind: 'duel-result', result });
    }),
    { numRuns: 30 }
  );
});

it.each(['https://example.com/a.png', 'file:///a.png', 'stored.png'])(
  'drops the imageUri %s from a challenge',
  (imageUri) => {
    const deckSnapshot = createSnapshot({ imageUri });
    expect(readChallenge({ deckSnapshot })).toEqual(readChallenge({}));
  }
);

it('caps a received time at MAX_DUEL_TIME_MS', () => {
  expect(readChallenge({ ownerTimeMs: 1e15 })).toMatchObject({
    duel: { ownerTimeMs: MAX_DUEL_TIME_MS },
  });
});

it.each([
  ['nine cards', { deckSnapshot: createSnapshot().slice(1) }],
  ['an unanswerable card', { deckSnapshot: createSnapshot({ mode: 'match' }) }],
  ['a negative time', { ownerTimeMs: -1 }],
  ['an oversized title', { title: 'a'.repeat(101) }],
  ['an oversized id', { id: 'a'.repeat(65) }],
])('refuses a challenge with %s as damaged', (_, overrides) => {
  expect(readChallenge(overrides)).toEqual({ ok: false, reason: 'damaged' });
});

describe('fitsDuelLink', () => {
  it('accepts short cards', () => {
    const deckSnapshot = createSnapshot();
    expect(fitsDuelLink(BASE, { ...HEADER, deckSnapshot })).toBe(true);
  });

  it('rejects cards that compress to more than MAX_LINK_LENGTH', () => {
    const prompt = fc.sample(fc.noBias(fc.uuid()), 500).join(' ');
    const deckSnapshot = createSnapshot({ prompt });
    expect(fitsDuelLink(BASE, { ...HEADER, deckSnapshot })).toBe(false);
  });
});
