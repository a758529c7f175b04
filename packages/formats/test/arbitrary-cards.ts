import type { CardContent } from '@earnstile/core';
import fc from 'fast-check';

const AWKWARD = [
  ...'"\',;\t\n|=+-@#\\< ',
  '1/2',
  '007',
  'true',
  "'=",
  '\nQ: a\nA: b\n',
  '\n[{"prompt":"a"}]\n',
  '\n|a|b|\n|-|-|\n',
  '\n#html:true\n',
  '\n```\n',
  '{{c1::gap}}',
  '<b>&amp;</b>',
  '____',
  'prompt',
  'sep=;',
  '\u2028',
];

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'grapheme', maxLength: 6 })
    ),
    {
      minLength: 1,
      maxLength: 4,
    }
  )
  .map((parts) => parts.join(''))
  .filter((text) => text.trim() !== '');

const choices = fc.array(anyText, { minLength: 1, maxLength: 5 });
const pairs = fc.array(fc.record({ left: anyText, right: anyText }), {
  minLength: 2,
  maxLength: 6,
});
const extras = fc.record(
  { hint: anyText, explanation: anyText, audioText: anyText },
  { requiredKeys: [] }
);
const inMode = (mode: string, fields = {}) =>
  fc.record({
    mode: fc.constant(mode),
    prompt: anyText,
    answer: anyText,
    ...fields,
  });

/** A card that could be saved, in any of the six modes. */
export const anyCard = fc
  .tuple(
    fc.oneof(
      inMode('typed'),
      inMode('choice'),
      inMode('choice', { choices }),
      inMode('truefalse', { answer: fc.constantFrom('true', 'false') }),
      inMode('gap', { prompt: anyText.map((text) => `${text} ___`) }),
      inMode('match', { answer: fc.constant(''), pairs }),
      inMode('picture', { choices, imageUri: fc.constant('bundled:red-apple') })
    ),
    extras
  )
  .map(([card, more]) => ({ ...card, ...more }) as CardContent);

export const anyDeck = fc.record({
  title: fc.constantFrom('Verbs', 'Ёлки / 木'),
  language: fc.constantFrom('en', 'ja'),
  cards: fc.array(anyCard, { minLength: 1, maxLength: 6 }),
});
