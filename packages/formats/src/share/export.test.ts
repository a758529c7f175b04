import type { CardContent } from '@earnstile/core';
import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { PNG } from '../../test/anki-package';
import { anyDeck } from '../../test/arbitrary-cards';
import { accepted, cardsOf, file, refusalOf, sourceOf } from '../../test/read';
import { MAX_DECK_JSON_BYTES, MAX_FILE_BYTES } from '../limits';
import { DECK_ENTRY } from './deck-file-layout';
import { writeCsv, writeDeckFile } from './export';

const PET: CardContent = { mode: 'picture', prompt: 'Pet?', answer: 'cat' };
const deckOf = (...cards: CardContent[]) => ({
  title: 'Pets',
  language: 'es',
  cards,
});

describe('CSV', () => {
  const cellsOf = (bytes: Uint8Array) =>
    Papa.parse<string[]>(strFromU8(bytes), { delimiter: ',' }).data;

  it('imports back unchanged, and has no cell that a spreadsheet would run', async () => {
    await fc.assert(
      fc.asyncProperty(anyDeck, async (deck) => {
        const { bytes, name } = writeCsv(deck);
        expect(await cardsOf(file(bytes, name))).toEqual(deck.cards);
        expect(
          cellsOf(bytes)
            .flat()
            .filter((cell) => /^\s*[=+\-@]|^\t/.test(cell))
        ).toEqual([]);
      }),
      { numRuns: 400 }
    );
  });

  it.each([
    '1/2',
    '007',
    '3-4',
    '1e5',
    '10:30',
    '50%',
    'May 5',
    'MARCH1',
    'TRUE',
  ])('keeps %s from becoming a value', (answer) => {
    expect(cellsOf(writeCsv(deckOf({ ...PET, answer })).bytes)[1]?.[1]).toBe(
      `'${answer}`
    );
  });

  it('leaves words alone, and marks itself as UTF-8', () => {
    const { bytes } = writeCsv(
      deckOf({ ...PET, prompt: "'tis", answer: '3 Bären' })
    );
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(cellsOf(bytes)[1]?.slice(0, 2)).toEqual(["'tis", '3 Bären']);
  });

  it('imports after a spreadsheet has saved it its own way', async () => {
    const card: CardContent = {
      mode: 'truefalse',
      prompt: '-1 < 0',
      answer: 'true',
    };
    const saved = Papa.unparse(cellsOf(writeCsv(deckOf(card)).bytes), {
      delimiter: ';',
    });
    expect(await cardsOf(file(saved.replace("'true", 'TRUE')))).toEqual([card]);
  });

  it('makes a safe file name of any title', () => {
    expect(writeCsv({ title: '../a/b: c?', cards: [] }).name).toBe('a b c.csv');
    expect(writeCsv({ title: '...', cards: [] }).name).toBe('deck.csv');
  });
});

describe('a deck file', () => {
  const forged = (content: object) =>
    file(
      zipSync({
        [DECK_ENTRY]: strToU8(
          JSON.stringify({ format: 1, ...deckOf(PET), ...content })
        ),
      })
    );

  it('imports back unchanged, without Pro', async () => {
    await fc.assert(
      fc.asyncProperty(anyDeck, async ({ cards, ...about }) => {
        const written = accepted(
          await writeDeckFile({ cards, ...about }, async () => null)
        ).file;
        const read = file(written.bytes, written.name, {
          allowAnkiPackages: false,
        });
        expect(await cardsOf(read)).toEqual(cards);
        expect(await sourceOf(read)).toMatchObject(about);
      })
    );
  });

  it('carries each picture once, under a new name', async () => {
    const deck = deckOf(
      ...['a.png', 'a.png', 'gone.png'].map((imageUri) => ({
        ...PET,
        imageUri,
      }))
    );
    const written = await writeDeckFile(deck, async (name) =>
      name === 'a.png' ? PNG : null
    );
    const read = file(accepted(written).file.bytes);
    const [[name, bytes] = [], ...more] = (await sourceOf(read)).pictures;
    expect([bytes, more]).toEqual([PNG, []]);
    expect(name).not.toBe('a.png');
    expect((await cardsOf(read)).map(({ imageUri }) => imageUri)).toEqual([
      name,
      name,
      undefined,
    ]);
  });

  it('is not written if no receiver would take it', async () => {
    const deck = deckOf({ ...PET, imageUri: 'a.png' });
    expect(
      await writeDeckFile(deck, async () => new Uint8Array(MAX_FILE_BYTES + 1))
    ).toEqual({
      ok: false,
      reason: 'too-big',
    });
  });

  it.each([
    'https://example.com/a.png',
    'file:///a.png',
    'mine.png',
    'bundled:../a',
  ])('cannot name %s', async (imageUri) => {
    expect(await cardsOf(forged({ cards: [{ ...PET, imageUri }] }))).toEqual([
      PET,
    ]);
  });

  it.each([
    ['newer-version', { format: 2, cards: 'changed' }],
    ['damaged', { cards: [{ mode: 'essay' }] }],
    ['empty', { cards: [] }],
    ['unpacks-too-big', { title: 'x'.repeat(MAX_DECK_JSON_BYTES) }],
    ['too-many-cards', { cards: Array(5001).fill(PET) }],
  ])('is refused as %s', async (reason, content) => {
    expect(await refusalOf(forged(content))).toBe(reason);
  });
});
