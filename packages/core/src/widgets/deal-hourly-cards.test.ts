import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { HOUR, isDealStale, MINUTE, newProfile, type Card } from '..';
import { cardsOf, Table } from '../rounds/test/table';
import { dealFromCards, NOON } from './test/fixtures';

const CARDS = cardsOf('d', 30);
const FIRST_CARD = CARDS[0]!;

const dealWithFirstCard = (fields: Partial<Card>) =>
  dealFromCards([{ ...FIRST_CARD, ...fields }, ...CARDS.slice(1)])[0]!;

describe('dealHourlyCards', () => {
  it('deals a different card for each of the next 24 hours', () => {
    const profile = newProfile({ at: NOON + 20 * MINUTE });
    const dealt = dealFromCards(CARDS, { profile });
    expect(dealt.map(({ at, cardId }) => [at, cardId])).toEqual(
      CARDS.slice(0, 24).map(({ id }, index) => [NOON + index * HOUR, id])
    );
  });

  it('offers three distinct choices, with the answer at answerIndex', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.integer({ min: 4, max: 400 }),
        (seed, size) => {
          const dealt = dealFromCards(cardsOf('d', size), {
            random: seedrandom(seed),
          });
          expect(dealt).toHaveLength(Math.min(size, 24));
          for (const { choices, answerIndex, prompt } of dealt) {
            expect(new Set(choices).size).toBe(3);
            expect(choices[answerIndex]).toBe(
              prompt.replace('prompt', 'answer')
            );
          }
        }
      ),
      { numRuns: 25 }
    );
  });

  it('never offers another right answer to the same prompt', () => {
    // The sample of a 300-card deck takes the even indexes, so it skips index 299.
    const cards = cardsOf('d', 300).map((card, index) => ({
      ...card,
      answer: ['bank', 'shore', 'hill'][index % 3]!,
    }));
    cards[299] = { ...cards[299]!, prompt: 'prompt 0', answer: 'shore' };
    expect(dealFromCards(cards)[0]!.choices.sort()).toEqual(['bank', 'hill']);
  });

  it('localises the choices of a true/false card', () => {
    expect(
      dealWithFirstCard({ mode: 'truefalse', answer: 'false' })
    ).toMatchObject({ choices: ['Wahr', 'Falsch'], answerIndex: 1 });
  });

  it('captions a card with its hint, or else its deck title', () => {
    expect(dealWithFirstCard({ hint: 'noun' }).caption).toBe('noun');
    expect(dealWithFirstCard({}).caption).toBe('Deck d');
  });

  it.each<[string, Partial<Card>]>([
    ['a match board', { mode: 'match' }],
    ['a picture', { mode: 'picture', imageUri: 'cat.png' }],
    ['a prompt over the length limit', { prompt: 'x'.repeat(81) }],
    ['an answer over the length limit', { answer: 'x'.repeat(29) }],
  ])('skips a card with %s', (_, fields) => {
    expect(dealWithFirstCard(fields).cardId).toBe('d1');
  });

  it('skips a card for which there is no wrong choice', () => {
    expect(dealFromCards([FIRST_CARD])).toEqual([]);
  });

  it('fills a shortfall from the next pile', () => {
    const piles = [
      { deckId: 'd', cards: cardsOf('d', 4), reviews: [] },
      { deckId: 'e', cards: cardsOf('e', 30), reviews: [] },
    ];
    const deckIds = dealFromCards([], { piles }).map(({ deckId }) => deckId);
    expect(deckIds.join('')).toBe('dddd'.padEnd(24, 'e'));
  });

  it('retains the card on display after a round has reviewed it', () => {
    const published = dealFromCards()[0]!;
    const table = new Table();
    table.play(5);
    const dealt = dealFromCards([], {
      piles: [{ deckId: 'd', cards: CARDS, reviews: table.reviews }],
      current: { published, stored: FIRST_CARD },
      random: seedrandom('second deal'),
    });
    expect(dealt[0]).toEqual(published);
    expect(dealt[1]!.cardId).toBe('d5');
  });

  it('updates the card on display after its answer is edited', () => {
    const stored = { ...FIRST_CARD, answer: 'corrected' };
    const current = { published: dealFromCards()[0]!, stored };
    const [card] = dealFromCards([stored, ...CARDS.slice(1)], { current });
    expect(card!.choices[card!.answerIndex]).toBe('corrected');
  });

  it('deals no second card for an answered hour whose card was deleted', () => {
    const published = dealFromCards()[0]!;
    const dealt = dealFromCards(CARDS.slice(1), {
      profile: { ...newProfile({ at: NOON }), widgetAnswers: [published.key] },
      current: { published, stored: undefined },
    });
    expect(dealt[0]!.at).toBe(NOON + HOUR);
  });
});

describe('isDealStale', () => {
  it.each([
    ['within four hours', 'source', 4 * HOUR - 1, false],
    ['after four hours', 'source', 4 * HOUR, true],
    ['before its first hour', 'source', -1, true],
    ['for another source', 'other', 0, true],
  ])('%s', (_, sourceId, elapsed, expected) => {
    expect(isDealStale(dealFromCards(), sourceId, NOON + elapsed)).toBe(
      expected
    );
  });

  it('is true with no cards', () => {
    expect(isDealStale([], 'source', NOON)).toBe(true);
  });
});
