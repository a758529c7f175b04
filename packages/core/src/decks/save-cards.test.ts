import fc from 'fast-check';
import { ESSENTIALS_ID } from '../model/deck';
import { MAX_TITLE_LENGTH } from './deck-title';
import { saveCards, type NewDeck } from './edit-decks';
import { freeRoomIn, limitOnSaving } from './room';
import { createCards, createNewDeck, DeckFixture } from './test/deck-fixture';

function saveGeneratedCards(
  fixture: DeckFixture,
  target: NewDeck | string,
  cardCount: number
) {
  const cards = createCards(cardCount);
  return saveCards(fixture.getState(), target, cards, fixture.generateId);
}

describe('saveCards', () => {
  test('creates a deck with a trimmed title and its card count', () => {
    const fixture = new DeckFixture();
    const newDeck = createNewDeck('french', '  French ');
    fixture.applyChange(saveGeneratedCards(fixture, newDeck, 3));
    expect(fixture.getState().decks).toMatchObject([
      { id: 'french', title: 'French', cardCount: 3 },
    ]);
  });

  test('appends cards to an existing deck', () => {
    const fixture = new DeckFixture();
    fixture.addDeck('french', 2);
    fixture.applyChange(saveGeneratedCards(fixture, 'french', 1));
    expect(fixture.getState('french').cards).toMatchObject([
      ...createCards(2),
      ...createCards(1),
    ]);
  });

  test('refuses the whole batch when one card is invalid', () => {
    const fixture = new DeckFixture();
    const cards = createCards(2);
    cards.push({ mode: 'typed', prompt: 'the ticket', answer: '' });
    const newDeck = createNewDeck('french');
    expect(
      saveCards(fixture.getState(), newDeck, cards, fixture.generateId)
    ).toBe('flagged');
  });

  test.each([
    ['a blank', '  '],
    ['an overlong', 'x'.repeat(MAX_TITLE_LENGTH + 1)],
  ])('refuses %s title', (_, title) => {
    const newDeck = createNewDeck('french', title);
    expect(saveGeneratedCards(new DeckFixture(), newDeck, 1)).toBe('bad-title');
  });

  test('refuses a built-in deck', () => {
    expect(saveGeneratedCards(new DeckFixture(), ESSENTIALS_ID, 1)).toBe(
      'gone'
    );
  });
});

describe('free limits', () => {
  test('refuses card 51', () => {
    const fixture = new DeckFixture();
    fixture.addDeck('french', 50);
    expect(saveGeneratedCards(fixture, 'french', 1)).toBe('cards');
  });

  test('refuses a new deck of 51 cards', () => {
    const newDeck = createNewDeck('french');
    expect(saveGeneratedCards(new DeckFixture(), newDeck, 51)).toBe('cards');
  });

  test('refuses a second deck', () => {
    const fixture = new DeckFixture();
    fixture.addDeck('french', 1);
    const newDeck = createNewDeck('biology');
    expect(saveGeneratedCards(fixture, newDeck, 1)).toBe('decks');
  });

  test('do not apply with Pro', () => {
    const fixture = new DeckFixture({ pro: true });
    fixture.addDeck('french', 1);
    expect(limitOnSaving(fixture.getState(), undefined, 5000)).toBeNull();
  });

  test('leave an oversized deck no capacity after Pro lapses', () => {
    const fixture = new DeckFixture({ pro: true });
    fixture.addDeck('french', 80);
    fixture.setPro(false);
    expect(freeRoomIn(fixture.getState().decks[0])).toBe(0);
  });

  test('accept a batch exactly when it fits the remaining capacity', () => {
    const batchSizes = fc.array(fc.integer({ min: 1, max: 30 }));
    fc.assert(
      fc.property(batchSizes, (sizes) => {
        const fixture = new DeckFixture();
        fixture.addDeck('french', 0);
        for (const size of sizes) {
          const storedCount = fixture.getState('french').cards.length;
          const result = saveGeneratedCards(fixture, 'french', size);
          expect(result === 'cards').toBe(storedCount + size > 50);
          if (result !== 'cards') fixture.applyChange(result);
        }
      })
    );
  });
});
