import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import {
  buildAnkiPackage,
  CLOZE,
  GENERATIONS,
  PNG,
} from '../test/anki-package';
import {
  accepted,
  cardsOf,
  draftsOf,
  file,
  pairsOf,
  refusalOf,
  sourceOf,
} from '../test/read';
import { draftCards } from './drafts';
import { MAX_CARDS, MAX_FILE_BYTES } from './limits';
import { writeDeckFile } from './share/export';

const rows = (count: number, row = (n: number) => `word${n},meaning${n}`) =>
  Array.from({ length: count }, (_, n) => row(n)).join('\n');

describe.each(['deck.csv', 'deck.txt'])(
  'small inputs that go wrong easily, as %s',
  (name) => {
    it.each([
      ['cat,gato', ['cat → gato']],
      ['back,front\ngato,cat', ['cat → gato']],
      ['Week 1\n\n\nQuestion;Answer\ncat;gato', ['cat → gato']],
      [
        'gehen;go, walk, run\nsehen;see, look, watch',
        ['gehen → go, walk, run', 'sehen → see, look, watch'],
      ],
      [
        'ir,to go, to leave\nver,to see',
        ['ir → to go, to leave', 'ver → to see'],
      ],
      ['"a\nb",c\n#define,macro', ['a\nb → c', '#define → macro']],
      [
        'colours\tred\nblue\npet\tdog',
        ['colours → red', 'blue → !no-answer', 'pet → dog'],
      ],
      [
        '"Hola" means\thello\nadiós\tbye',
        ['"Hola" means → hello', 'adiós → bye'],
      ],
      [
        'one,uno\r\ntwo,dos\nsix,seis\rten,diez',
        ['one → uno', 'two → dos', 'six → seis', 'ten → diez'],
      ],
      ['\uFEFFQ:\nкот\nA:\ncat', ['кот → cat']],
      ['1. well-known - bekannt', ['well-known → bekannt']],
      [
        '<html>,the root\n<b>,a < b &amp; c',
        ['<html> → the root', '<b> → a < b &amp; c'],
      ],
    ])('%j', async (text, pairs) => {
      expect(await pairsOf(file(text, name))).toEqual(pairs);
    });

    it('makes a gap card of each cloze number, with its hint', async () => {
      expect(
        await cardsOf(file('{{c1::Rome::city}} is in {{c2::Italy}}', name))
      ).toEqual([
        {
          mode: 'gap',
          prompt: '___ is in Italy',
          answer: 'Rome',
          hint: 'city',
        },
        { mode: 'gap', prompt: 'Rome is in ___', answer: 'Italy' },
      ]);
    });
  }
);

describe('encodings', () => {
  const utf16 = () => Buffer.from('\uFEFFBär;bear\r\n€;l’euro', 'utf16le');
  it.each([
    ['Windows-1252', Buffer.from('Bär;bear\r\n\x80;l\x92euro', 'latin1')],
    ['UTF-16', utf16()],
    ['big-endian UTF-16', utf16().swap16()],
  ])('reads %s', async (_, bytes) => {
    expect(await pairsOf(file(new Uint8Array(bytes)))).toEqual([
      'Bär → bear',
      '€ → l’euro',
    ]);
  });
});

describe('the title', () => {
  it('comes from the content, else from the name', async () => {
    expect((await sourceOf(file('Pets\n\ncat,gato'))).title).toBe('Pets');
    expect((await sourceOf(file('cat,gato', 'Week_1.2.csv'))).title).toBe(
      'Week 1.2'
    );
  });
});

describe('refusals', () => {
  const page = '<!DOCTYPE html>\n<html><body>Log in, please</body></html>';
  it.each<[string, string, string | Uint8Array]>([
    ['not-anki-package', 'deck.apkg', page],
    ['not-anki-package', 'deck.apkg', zipSync({ 'a.txt': PNG })],
    ['unsupported', 'deck.csv', page],
    ['unsupported', 'photo.png', PNG],
    ['unsupported', 'notes.pdf', '%PDF-1.7\n1 0 obj'],
    ['spreadsheet', 'deck.csv', zipSync({ 'xl/workbook.xml': PNG })],
    ['empty', 'deck.apkg', ''],
    ['empty', 'deck.csv', ' \n,,\n'],
    ['empty', 'deck.csv', 'Question,Answer\n'],
    ['empty', 'deck.json', '[]'],
    ['empty', 'deck.json', '{"title": "Pets", "cards": []}'],
    ['damaged', 'deck.json', '{]'],
    ['too-big', 'deck.csv', 'x'.repeat(MAX_FILE_BYTES + 1)],
  ])('%s: %s, case %#', async (reason, name, content) => {
    expect(await refusalOf(file(content, name))).toBe(reason);
  });

  it.each<[string, (count: number) => string]>([
    ['CSV', (count) => rows(count)],
    [
      'CSV under a title and a header',
      (count) => `Words\n\nfront,back\n${rows(count)}`,
    ],
    ['a list', (count) => rows(count, (n) => `w${n} - m${n}`)],
    ['Q:/A:', (count) => rows(count, (n) => `Q: w${n}\nA: m${n}`)],
    ['JSON', (count) => JSON.stringify(Array(count).fill({ q: 'a', a: 'b' }))],
  ])('takes 5,000 cards of %s and no more', async (_, make) => {
    expect(await draftsOf(file(make(MAX_CARDS)))).toHaveLength(MAX_CARDS);
    expect(await refusalOf(file(make(MAX_CARDS + 1)))).toBe('too-many-cards');
  });

  it('counts cloze cards, not their rows', async () => {
    const text = rows(2501, (n) => `{{c1::a${n}}} and {{c2::b}}`);
    expect(await draftCards(await sourceOf(file(text)))).toEqual({
      ok: false,
      reason: 'too-many-cards',
    });
  });
});

describe('damaged input', () => {
  const damage = fc.record({
    keep: fc.oneof(fc.constant(1), fc.double({ min: 0, max: 1, noNaN: true })),
    changes: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 }),
  });
  const notes = [
    { fields: ['<img src="a.png">cat', 'gato'] },
    { type: CLOZE, fields: ['{{c1::a}} {{c2::b}}', ''] },
  ];
  const text = (content: string) => async () => strToU8(content);

  it.each<[string, () => Promise<Uint8Array>]>([
    ['CSV', text('Title\n\nq,a,options\n"a ""b""\nc",d,e|f\n{{c1::g}},h')],
    ['Q:/A:', text('Hi!\n```\nQ: a\nA) b\nB) c\nAnswer: B\n\nQ: d A: e\n```')],
    [
      'JSON',
      text(
        '{"cards":[{"q":"\\frac","a":1,"pairs":[["a","b"]],"options":["c"]}]}'
      ),
    ],
    ['Markdown', text('| q | a |\n|---|---|\n| b \\| c | d |')],
    [
      'Anki text',
      text('#separator:tab\n#html:true\n#deck column:1\nA::B\t<b>c</b>\td'),
    ],
    ...GENERATIONS.map((generation): [string, () => Promise<Uint8Array>] => [
      generation,
      () => buildAnkiPackage({ generation, notes, media: { 'a.png': PNG } }),
    ]),
    [
      'a deck file',
      async () => {
        const cards = [
          { mode: 'picture' as const, prompt: 'a', answer: 'b', imageUri: 'c' },
        ];
        const deck = { title: 'd', language: 'en', cards };
        return accepted(await writeDeckFile(deck, async () => PNG)).file.bytes;
      },
    ],
  ])('%s gives cards or a reason', async (_, make) => {
    const whole = await make();
    await fc.assert(
      fc.asyncProperty(damage, async ({ keep, changes }) => {
        const bytes = whole.slice(0, Math.ceil(whole.length * keep));
        for (const [at, byte] of changes) bytes[at % whole.length] = byte;
        const read = await file(bytes);
        if (!read.ok) return expect(read.reason).not.toBe('cancelled');
        const { drafts } = accepted(await draftCards(read.source));
        expect(drafts.length).toBeGreaterThan(0);
      })
    );
  });
});
