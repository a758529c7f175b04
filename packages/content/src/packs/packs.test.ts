import { cardProblems, foldText, markTyped, type Card } from '@earnstile/core';
import {
  bundledDecks,
  getPackCover,
  loadBundledCards,
  loadPackEntries,
  loadPicture,
} from '..';
import { PACK_LANGUAGES, packId } from './pack-languages';
import { withReading } from './word';
import { WORD_LANGUAGES } from './word-lists';

const NO_LATIN_KEYBOARD =
  'ar bn el fa he hi ja ko ru th uk zh-Hans zh-Hant'.split(' ');

const offered = (uiLanguage: string) =>
  bundledDecks(uiLanguage).filter(({ source }) => source === 'pack');

async function cardOf(deckId: string, uiLanguage: string, concept: string) {
  const cards = await loadBundledCards(deckId, uiLanguage);
  return cards.find(({ id }) => id === `${deckId}-${concept}`)!;
}

/** The share of choice cards won by always picking the longest, or the shortest. */
function guessingScore(cards: readonly Card[], pick: typeof Math.max) {
  const wins = cards.flatMap(({ choices, answer }) => {
    if (!choices) return [];
    const length = pick(...choices.map((choice) => choice.length));
    const tied = choices.filter((choice) => choice.length === length);
    return tied.includes(answer) ? 1 / tied.length : 0;
  });
  return wins.reduce((sum, win) => sum + win) / wins.length;
}

describe.each(PACK_LANGUAGES.map(packId))(
  '%s in every interface language',
  (deckId) => {
    const load = async (uiLanguage: string) => ({
      uiLanguage,
      cards: await loadBundledCards(deckId, uiLanguage),
      entries: await loadPackEntries(deckId, uiLanguage),
    });
    let decks: Awaited<ReturnType<typeof load>>[];
    const cardsWhere = (test: (card: Card) => unknown) =>
      decks.flatMap(({ cards }) => cards.filter(test));

    beforeAll(async () => {
      decks = await Promise.all(
        WORD_LANGUAGES.filter((language) =>
          offered(language).some(({ id }) => id === deckId)
        ).map(load)
      );
    });

    it('has the same 120 sound cards, in four modes or more', () => {
      for (const { cards, uiLanguage } of decks) {
        const ids = cards.map(({ id }) => id);
        expect(ids).toEqual(decks[0]!.entries.map(({ cardId }) => cardId));
        expect(new Set(ids).size).toBe(120);
        expect(offered(uiLanguage)).toContainEqual(
          expect.objectContaining({ id: deckId, cardCount: ids.length })
        );
        expect(
          new Set(cards.map(({ mode }) => mode)).size
        ).toBeGreaterThanOrEqual(4);
      }
      expect(cardsWhere((card) => cardProblems(card).length > 0)).toEqual([]);
    });

    it('never shows the answer in the prompt or the hint, which is all that is spoken early', () => {
      expect(
        cardsWhere(
          ({ prompt, hint = '', answer }) =>
            answer &&
            answer
              .split(' / ')
              .some((accepted) =>
                foldText(`${prompt} | ${hint}`).includes(foldText(accepted))
              )
        )
      ).toEqual([]);
    });

    it('shows the reading on every card whose word has one', () => {
      for (const { cards, entries } of decks) {
        const cardsWithoutReading = cards.filter((card, index) => {
          const { reading } = entries[index]!.word;
          const displayedText = [card.hint, card.answer, card.pairs?.[0]?.left];
          return reading && !displayedText.join(' ').includes(reading);
        });
        expect(cardsWithoutReading).toEqual([]);
      }
    });

    it('shows a picture only where the meaning is the question', () => {
      for (const { cards, entries } of decks) {
        expect(
          cards.filter(
            (card, index) =>
              card.imageUri && card.prompt !== entries[index]!.meaning
          )
        ).toEqual([]);
      }
    });

    it('offers four choices from the topic and language of the answer', () => {
      for (const { cards, entries } of decks) {
        const unfair = cards.filter(({ choices, answer }, index) => {
          const { topic, meaning } = entries[index]!;
          const pool = entries
            .filter((peer) => peer.topic === topic)
            .map((peer) =>
              answer === meaning ? peer.meaning : withReading(peer.word)
            );
          const fair = pool.filter((option) => choices?.includes(option));
          return choices && !(fair.length === 4 && fair.includes(answer));
        });
        expect(unfair).toEqual([]);
      }
    });

    it('holds guessing by length within 8 points of chance', () => {
      for (const { cards } of decks) {
        expect(Math.abs(guessingScore(cards, Math.max) - 0.25)).toBeLessThan(
          0.08
        );
        expect(Math.abs(guessingScore(cards, Math.min) - 0.25)).toBeLessThan(
          0.08
        );
      }
    });

    it('puts at most one pair that matches itself on a board of four', () => {
      expect(
        cardsWhere(
          ({ pairs }) =>
            pairs &&
            pairs.filter(({ left, right }) => !left.includes(right)).length < 3
        )
      ).toEqual([]);
    });

    it('asks for no typing where the learner may lack a Latin keyboard', () => {
      const modes = decks
        .filter(({ uiLanguage }) => NO_LATIN_KEYBOARD.includes(uiLanguage))
        .flatMap(({ cards }) => cards.map(({ mode }) => mode));
      expect(new Set(modes)).toEqual(
        new Set(['choice', 'picture', 'truefalse', 'match'])
      );
    });

    it('accepts every typed answer from the keys a to z', () => {
      const onPlainKeys = (answer: string) =>
        answer
          .split(' / ')
          .at(-1)!
          .normalize('NFD')
          .replace(/[^a-z]/gi, '');
      expect(
        cardsWhere(
          ({ mode, answer }) =>
            ['typed', 'gap'].includes(mode) &&
            !markTyped(answer, onPlainKeys(answer)).right
        )
      ).toEqual([]);
    });
  }
);

describe('a pack of the interface language', () => {
  it('is explained in English', async () => {
    expect(await cardOf('pack-es', 'es', 'milk')).toMatchObject({
      prompt: 'la leche',
      answer: 'milk',
    });
    expect(await cardOf('pack-zh-Hans', 'zh-Hant', 'milk')).toMatchObject({
      prompt: '牛奶',
      answer: 'milk',
    });
  });

  it('is not offered when that is English', async () => {
    expect(offered('de')).toHaveLength(12);
    expect(offered('en').map(({ id }) => id)).not.toContain('pack-en');
    expect(await loadBundledCards('pack-en', 'en')).toEqual([]);
  });
});

describe('a card', () => {
  it('speaks its prompt, with the reading, when the word is shown', async () => {
    expect(await cardOf('pack-ja', 'de', 'milk')).toMatchObject({
      prompt: '牛乳',
      audioText: '牛乳',
      hint: 'gyūnyū',
      answer: 'Milch',
    });
  });

  it('holds its clip back when the word is asked for', async () => {
    expect(await cardOf('pack-ja', 'de', 'dog')).toMatchObject({
      prompt: 'Hund',
      audioText: '犬',
      answer: '犬 (inu)',
    });
  });

  it('takes a typed noun with or without its article', async () => {
    const { answer } = await cardOf('pack-fr', 'en', 'water');
    const marks = ["l'eau", 'eau', 'le eau'].map(
      (typed) => markTyped(answer, typed).right
    );
    expect(marks).toEqual([true, true, false]);
  });

  it('is true only beside its own meaning', async () => {
    expect(await cardOf('pack-de', 'en', 'rice')).toMatchObject({
      prompt: 'der Reis = rice',
      answer: 'true',
    });
    expect(await cardOf('pack-de', 'en', 'four')).toMatchObject({
      prompt: 'vier = three',
      answer: 'false',
    });
  });

  it('becomes a board when both languages share the word', async () => {
    const { pairs } = await cardOf('pack-es', 'pt-BR', 'house');
    expect(pairs).toContainEqual({ left: 'la casa', right: 'casa' });
  });
});

it('bundles the picture of every word and pack cover', async () => {
  const entries = await loadPackEntries('pack-es', 'en');
  const uris = [
    ...entries.flatMap(({ imageUri }) => imageUri ?? []),
    ...PACK_LANGUAGES.map((language) => getPackCover(language).imageUri),
  ];
  for (const uri of uris) expect(await loadPicture(uri)).toMatch(/^<svg/);
});
