import { bundledDecks, loadBundledCards } from '@earnstile/content';
import { dealChoices } from '@earnstile/core';
import seedrandom from 'seedrandom';

const SHOWINGS = 30;

const STRATEGIES: Record<string, (options: string[]) => string | undefined> = {
  longest: (options) => [...options].sort((a, b) => b.length - a.length)[0],
  first: (options) => options[0],
  second: (options) => options[1],
  third: (options) => options[2],
  last: (options) => options.at(-1),
};

it.each(bundledDecks('en').map(({ id }) => id))(
  'guessing on %s scores within 8 points of chance',
  async (deckId) => {
    const random = seedrandom(deckId);
    const deck = await loadBundledCards(deckId, 'en');
    const showings = deck
      .filter(({ mode }) => mode === 'choice' || mode === 'picture')
      .flatMap((card) =>
        Array.from({ length: SHOWINGS }, () => ({
          card,
          options: dealChoices(card, deck, random),
        }))
      );
    const chance = showings.reduce(
      (sum, { options }) => sum + 1 / options.length,
      0
    );

    const unfair = Object.entries(STRATEGIES).filter(([, pick]) => {
      const right = showings.filter(
        ({ card, options }) => pick(options) === card.answer
      ).length;
      return Math.abs(right - chance) / showings.length > 0.08;
    });
    expect(showings.length).toBeGreaterThan(0);
    expect(unfair.map(([name]) => name)).toEqual([]);
  }
);
