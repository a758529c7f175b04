import {
  CARD_MODES,
  cardProblems,
  cardSchema,
  ESSENTIALS_ID,
  foldText,
  GAP,
  markTyped,
  type Card,
} from '@earnstile/core';
import { LANGUAGES } from '@earnstile/i18n';
import { bundledDecks, loadBundledCards, loadPicture } from '..';
import shippedIds from './test/fixtures/shipped-ids.json';

const CHOICES = 4;
const FAIR_MARGIN = 0.08;
const LONGEST_PROMPT = 100;

const THEMES = bundledDecks('en').filter(({ source }) => source === 'pro_pack');
const EDITIONS = [
  ...LANGUAGES.map((language) => ({ deckId: ESSENTIALS_ID, language })),
  ...THEMES.map(({ id }) => ({ deckId: id, language: 'en' })),
];

type Preference = (choice: string, place: number) => number;

const GUESSES: [string, Preference][] = [
  ['longest', (choice) => choice.length],
  ['shortest', (choice) => -choice.length],
  ['first', (_, place) => Number(place === 0)],
  ['second', (_, place) => Number(place === 1)],
  ['third', (_, place) => Number(place === 2)],
  ['last', (_, place) => Number(place === 3)],
];

/** The share that a blind guesser gets right, with ties drawn by lot. */
function score(cards: readonly Card[], prefer: Preference) {
  const chances = cards.flatMap(({ choices, answer }) => {
    if (!choices) return [];
    const best = Math.max(...choices.map(prefer));
    const picks = choices.filter((choice, at) => prefer(choice, at) === best);
    return picks.includes(answer) ? 1 / picks.length : 0;
  });
  return chances.reduce((sum, chance) => sum + chance) / chances.length;
}

const distinct = (texts: readonly string[]) =>
  new Set(texts.map(foldText)).size === texts.length;

describe.each(EDITIONS)('$deckId in $language', ({ deckId, language }) => {
  let cards: readonly Card[];
  beforeAll(async () => {
    cards = await loadBundledCards(deckId, language);
  });
  const failing = (passes: (card: Card) => unknown) =>
    cards.filter((card) => !passes(card)).map(({ id }) => id);

  it('is as the deck list describes it', () => {
    expect(bundledDecks(language)).toContainEqual(
      expect.objectContaining({ id: deckId, language, cardCount: cards.length })
    );
    expect(failing((card) => card.deckId === deckId)).toEqual([]);
  });

  it('has only valid cards, each short and explained', () => {
    expect(cardSchema.strict().array().parse(cards)).toEqual(cards);
    expect(failing((card) => cardProblems(card).length === 0)).toEqual([]);
    expect(failing(({ prompt }) => prompt.length <= LONGEST_PROMPT)).toEqual(
      []
    );
    expect(failing(({ explanation }) => explanation)).toEqual([]);
  });

  it('uses all six modes', () => {
    expect(new Set(cards.map(({ mode }) => mode))).toEqual(new Set(CARD_MODES));
  });

  it('offers four different choices, one of them the answer', () => {
    expect(
      failing(({ mode, answer, choices = [] }) =>
        mode === 'choice' || mode === 'picture'
          ? choices.length === CHOICES &&
            choices.includes(answer) &&
            distinct(choices)
          : choices.length === 0
      )
    ).toEqual([]);
  });

  it('has one gap in a gap card, and no tile twice on a board', () => {
    expect(
      failing(
        ({ mode, prompt }) =>
          prompt.split(GAP).length - 1 === Number(mode === 'gap')
      )
    ).toEqual([]);
    expect(
      failing(({ pairs = [] }) =>
        distinct(pairs.flatMap(({ left, right }) => [left, right]))
      )
    ).toEqual([]);
  });

  it('accepts each listed spelling of a typed answer, bare or in full', () => {
    const spellings = (answer: string) =>
      [answer.replace(/\(.*?\)/g, ''), answer.replace(/[()]/g, '')].flatMap(
        (forms) => forms.split(';')
      );
    expect(
      failing(
        ({ mode, answer }) =>
          (mode !== 'typed' && mode !== 'gap') ||
          spellings(answer).every((typed) => markTyped(answer, typed).right)
      )
    ).toEqual([]);
  });

  it('has the picture of every picture card', async () => {
    for (const { id, mode, imageUri = '' } of cards) {
      const drawn = (await loadPicture(imageUri)) !== null;
      expect([id, drawn]).toEqual([id, mode === 'picture']);
    }
  });

  it.each(GUESSES)('gives no edge to picking the %s choice', (_, prefer) => {
    const edge = score(cards, prefer) - 1 / CHOICES;
    expect(Math.abs(edge)).toBeLessThanOrEqual(FAIR_MARGIN);
  });

  it('has about as many true statements as false ones', () => {
    const statements = cards.filter(({ mode }) => mode === 'truefalse');
    const truths = statements.filter(({ answer }) => answer === 'true');
    const edge = truths.length / statements.length - 1 / 2;
    expect(Math.abs(edge)).toBeLessThanOrEqual(FAIR_MARGIN);
  });
});

it('has four themed decks of at least 60 cards', () => {
  expect(THEMES.filter(({ cardCount }) => cardCount >= 60)).toHaveLength(4);
});

it('gives no two built-in cards the same id', async () => {
  const decks = await Promise.all(
    bundledDecks('en').map(({ id }) => loadBundledCards(id, 'en'))
  );
  const ids = decks.flat().map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

it.each(Object.entries(shippedIds))(
  'keeps the ids that reviews of %s are stored under',
  async (deckId, shipped) => {
    const ids = (await loadBundledCards(deckId, 'en')).map(({ id }) => id);
    expect(shipped.filter((id) => !ids.includes(id))).toEqual([]);
  }
);

it('has no cards for a deck that is not built in', async () => {
  expect(await loadBundledCards('theme-unknown', 'en')).toEqual([]);
});
