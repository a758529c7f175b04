import fc from 'fast-check';
import { foldText, markTyped, markTypedCard, showDifference } from '..';

it.each([
  ['Paris', 'pARIS'],
  ['café', 'cafe\u0301'],
  ['ABC 12', 'ＡＢＣ　１２'],
  ['カメラ', 'ｶﾒﾗ'],
  ['la ventana', '  la \u00A0 ventana '],
  ['l’eau', "l'eau"],
  ['Je m´appelle', "Je m'appelle"],
  ['say “hi”', 'say "hi"'],
  ['¿Qué tal?', 'qué tal'],
  ['hello', 'Hello!'],
  ['你好。', '你好'],
  ['οδός', 'ΟΔΌΣ'],
  ['İstanbul', 'istanbul'],
  ['to go; to leave', 'to leave'],
  ['to go; to leave', 'to go; to leave'],
  ['to go; to leave', 'to leave / to go'],
  ['car / automobile', 'car'],
  ['car / automobile', 'automobile'],
  ['(to) run', 'run'],
  ['(to) run', 'to run'],
  ['(to) run', '(to) run'],
  ['bank [river; lake]', 'bank'],
  ['（お）金', '金'],
  ['−5', '-5'],
  ['1/2', '1/2'],
  ['1½', '1 1/2'],
  ['56', '٥٦'],
  ['?', '?'],
])('%s accepts %s', (answer, typed) => {
  expect(markTyped(answer, typed)).toEqual({ right: true });
});

it.each([
  ['-5', '5'],
  ['5', '-5'],
  ['C++', 'C'],
  ['C', 'C++'],
  ['C#', 'C'],
  ['1/2', '1'],
  ['1/2', '2'],
  ['1 / 2', '2'],
  ['km/h', 'km'],
  ['.5', '5'],
  ['5!', '5'],
  ['50%', '50'],
  ['10²', '102'],
  ['1½', '11/2'],
  ['f(x)', 'f'],
  ['(a + b) c', 'c'],
  ['(to) run', 'to'],
  ['bank [river; lake]', 'lake]'],
  ['cat', 'cat; dog'],
  ['receive', 'recieve'],
  ['café', 'cafè'],
  ['cafe', 'café'],
  ['мой', 'мои'],
  ['がっこう', 'かっこう'],
  ['καλημέρα', 'καλημερα'],
  ['३', '3'],
  ['?', '!'],
  ['(none)', ''],
  ['cat', '   '],
])('%s refuses %s', (answer, typed) => {
  expect(markTyped(answer, typed)).toEqual({ right: false });
});

describe('an accent left off a Latin letter', () => {
  it.each([
    ['café', 'cafe', 'café'],
    ['élève', 'éleve', 'élève'],
    ['el año; la época', 'la epoca', 'la época'],
    ['người', 'nguoi', 'người'],
    ['Łódź', 'lodz', 'Łódź'],
    ['Straße', 'STRASSE', 'Straße'],
  ])('%s accepts %s and shows the spelling', (answer, typed, spelling) => {
    expect(markTyped(answer, typed, [answer])).toEqual({
      right: true,
      spelling,
    });
  });

  it('is wrong where it spells another answer of the deck', () => {
    expect(markTyped('sí', 'si', ['sí', 'Si']).right).toBe(false);
    expect(markTyped('schön', 'schon', ['bereits; schon']).right).toBe(false);
    expect(markTyped('sí', 'si', ['sí', 'silla']).right).toBe(true);
  });
});

it('accepts any answer typed as it stands, in either Unicode form', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      (answer) => {
        fc.pre(foldText(answer) !== '');
        expect(markTyped(answer, ` ${answer.normalize('NFD')} `).right).toBe(
          true
        );
      }
    ),
    { numRuns: 500 }
  );
});

describe('showDifference', () => {
  it('marks the letters that a near miss lacks', () => {
    const pieces = showDifference('la ventana', 'La ventura');
    expect(pieces.map(({ text }) => text).join('')).toBe('la ventana');
    expect(
      pieces
        .filter(({ differs }) => differs)
        .map(({ text }) => text)
        .join('')
    ).toMatch(/^(an|na)$/);
  });

  it.each(['', 'el perro'])('marks nothing against "%s"', (typed) => {
    expect(showDifference('la ventana', typed)).toEqual([
      { text: 'la ventana', differs: false },
    ]);
  });
});

it('accepts a ligature typed as two letters, and shows the spelling', () => {
  expect(markTyped('cœur', 'coeur')).toEqual({ right: true, spelling: 'cœur' });
});

describe('markTypedCard', () => {
  const card = { mode: 'typed', prompt: 'big', answer: 'grande' } as const;

  it('accepts the answer of a card with the same prompt', () => {
    const deck = [card, { ...card, answer: 'gran' }];
    expect(markTypedCard(card, 'gran', deck).right).toBe(true);
  });

  it('rejects that answer when a hint tells the cards apart', () => {
    const deck = [card, { ...card, answer: 'gran', hint: 'before a noun' }];
    expect(markTypedCard(card, 'gran', deck).right).toBe(false);
  });
});
