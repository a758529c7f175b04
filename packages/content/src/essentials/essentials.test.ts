import { CARD_MODES, ESSENTIALS_ID, GAP, type Card } from '@earnstile/core';
import { isRightToLeft, LANGUAGES } from '@earnstile/i18n';
import { loadBundledCards } from '..';

const TRANSLATED = LANGUAGES.filter((language) => language !== 'en');
const ISOLATED = /\u2066[^\u2066\u2069\n]*\u2069/g;

const essentials = (language: string) =>
  loadBundledCards(ESSENTIALS_ID, language);

const find = async (language: string, name: string) =>
  (await essentials(language)).find(({ id }) => id === `essentials-${name}`);

const linesOf = ({ prompt, explanation = '' }: Card) =>
  `${prompt}\n${explanation}`.split('\n');

it('has at least 130 English cards, about half of them multiple choice', async () => {
  const cards = await essentials('en');
  const choices = cards.filter(({ mode }) => mode === 'choice');
  expect(cards.length).toBeGreaterThanOrEqual(130);
  expect(choices.length / cards.length).toBeCloseTo(0.5, 1);
});

it.each(LANGUAGES)(
  'opens in %s with five taps, and shows every mode within fifteen cards',
  async (language) => {
    const cards = await essentials(language);
    expect(cards.slice(0, 5).filter(({ choices }) => !choices)).toEqual([]);
    expect(new Set(cards.slice(0, 15).map(({ mode }) => mode))).toEqual(
      new Set(CARD_MODES)
    );
  }
);

describe.each(TRANSLATED)('in %s', (language) => {
  it('asks at least 64 of the English cards, under the same ids', async () => {
    const shape = ({ id, mode, imageUri }: Card) => `${id} ${mode} ${imageUri}`;
    const english = (await essentials('en')).map(shape);
    const cards = (await essentials(language)).map(shape);
    expect(cards.length).toBeGreaterThanOrEqual(64);
    expect(cards.filter((card) => !english.includes(card))).toEqual([]);
  });

  it('leaves no English sentence and no empty slot', async () => {
    const english = (await essentials('en'))
      .flatMap(linesOf)
      .filter((line) => /[a-z] [a-z].*[.?]$/.test(line));
    const lines = (await essentials(language)).flatMap(linesOf);
    expect(
      lines.filter((line) => english.includes(line) || /[{}]/.test(line))
    ).toEqual([]);
  });

  it('needs only digits typed, and too few to be grouped', async () => {
    const answers = (await essentials(language))
      .filter(({ mode }) => mode === 'typed' || mode === 'gap')
      .map(({ answer }) => answer);
    expect(answers.filter((answer) => !/^\d{1,3}$/.test(answer))).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(isRightToLeft))(
  'right to left in %s',
  (code) => {
    it('sets every sum apart, to be read left to right', async () => {
      const loose = (await essentials(code))
        .flatMap(linesOf)
        .map((line) => line.replace(ISOLATED, ''))
        .filter((rest) => /[+−×>/°\u2066\u2069]|\p{Nd}\s[=÷:]/u.test(rest));
      expect(loose).toEqual([]);
    });

    it('has a word on both sides of every gap', async () => {
      const sides = (await essentials(code))
        .filter(({ mode }) => mode === 'gap')
        .flatMap(({ prompt }) => prompt.split(GAP));
      expect(sides.filter((side) => !/\p{L}/u.test(side))).toEqual([]);
    });
  }
);

it('writes numbers, signs and units as each language does', async () => {
  expect((await find('de', 'three-quarters-decimal'))?.answer).toBe('0,75');
  expect((await find('da', '96-divided-4'))?.prompt).toMatch(/^96\s:\s4/);
  expect((await find('tr', 'percent-10-250'))?.prompt).toContain('%10');
  expect((await find('fa', 'percent-10-250'))?.answer).toBe('۲۵');
  expect((await find('pl', 'day-to-hour'))?.prompt).toBe('3 dni = ___ godziny');
});
