import type { CardContent } from '@earnstile/core';
import { toBase64url } from '@exodus/bytes/base64.js';
import fc from 'fast-check';
import { zlibSync } from 'fflate';
import { anyCard, anyDeck } from '../../test/arbitrary-cards';
import { accepted } from '../../test/read';
import { MAX_UNPACKED_LINK_BYTES } from '../limits';
import { packPayload } from './link-payload';
import { deckLink, extractFragment, readLink } from './links';

const BASE = 'earnstile://';
const PET: CardContent = { mode: 'picture', prompt: 'Pet?', answer: 'cat' };
const DECK = { title: 'Pets', language: 'es', cards: [PET] };
const { link: LINK } = accepted(deckLink(BASE, DECK));

const forged = (content: object) =>
  `#1.${packPayload({ kind: 'deck', ...DECK, ...content })}`;

it('carries any deck unchanged', () => {
  fc.assert(
    fc.property(anyDeck, (deck) => {
      const { link } = accepted(deckLink(BASE, deck));
      expect(link).toMatch(/^earnstile:\/\/deck#1\.[\w-]+$/);
      expect(readLink(link)).toEqual({ ok: true, kind: 'deck', deck });
    })
  );
});

it('extracts the fragment from a message', () => {
  expect(extractFragment(`My #1. deck (${LINK}).`)).toBe(LINK.split('#')[1]);
});

it.each([
  LINK.replace(BASE, 'https://example.com/app/'),
  `My #1. deck, try it (${LINK}).`,
  `1. Open ${LINK}`,
  LINK.replace('#', '%23'),
  LINK.split('#')[1] ?? '',
])('finds the link in %s', (text) => {
  expect(readLink(text)).toMatchObject({ deck: DECK });
});

it('sends no ids or own pictures, and takes no address or file name', () => {
  const stored = { ...PET, id: 'c1', deckId: 'd1', imageUri: 'mine.png' };
  expect(deckLink(BASE, { ...DECK, cards: [stored] })).toEqual({
    ok: true,
    link: LINK,
  });
  for (const imageUri of ['https://example.com/a.png', 'mine.png']) {
    expect(readLink(forged({ cards: [{ ...PET, imageUri }] }))).toEqual(
      readLink(LINK)
    );
  }
});

it('makes no link of a deck that is too large for one', () => {
  const cards = fc.sample(anyCard, 400);
  expect(deckLink(BASE, { ...DECK, cards })).toEqual({
    ok: false,
    reason: 'link-too-long',
  });
});

it.each([
  ['not-a-link', 'https://example.com/deck'],
  ['not-a-link', '3.14'],
  ['newer-version', LINK.replace('#1.', '#2.')],
  ['link-too-long', `#1.${'A'.repeat(8001)}`],
  ['empty', forged({ cards: [] })],
  ['too-many-cards', forged({ cards: Array(5001).fill(PET) })],
  ['damaged', forged({ kind: 'duel' })],
  [
    'unpacks-too-big',
    `#1.${toBase64url(zlibSync(new Uint8Array(MAX_UNPACKED_LINK_BYTES * 4)))}E`,
  ],
])('refuses as %s, case %#', (reason, text) => {
  expect(readLink(text)).toEqual({ ok: false, reason });
});

it('knows a link that is cut off, wherever that is', () => {
  for (let end = LINK.indexOf('.') + 1; end < LINK.length; end += 1) {
    expect(readLink(LINK.slice(0, end))).toEqual({
      ok: false,
      reason: 'cut-off',
    });
  }
});

it('never gives other cards for a changed character', () => {
  fc.assert(
    fc.property(
      fc.nat(LINK.length - 1),
      fc.stringMatching(/^[\w-]$/),
      (at, character) => {
        const read = readLink(
          LINK.slice(0, at) + character + LINK.slice(at + 1)
        );
        expect([
          readLink(LINK),
          { ok: false, reason: expect.any(String) },
        ]).toContainEqual(read);
      }
    ),
    { numRuns: 500 }
  );
});
