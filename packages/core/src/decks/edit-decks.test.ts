import { newLock } from '../locks/edit-locks';
import type { CardContent } from '../model/card';
import { ESSENTIALS_ID } from '../model/deck';
import {
  deleteCard,
  deleteDeck,
  editCard,
  renameDeck,
  setLockDeck,
} from './edit-decks';
import { withExamDate } from './exam';
import { DeckFixture } from './test/deck-fixture';

const EDITED_CARD: CardContent = { mode: 'choice', prompt: 'a', answer: 'b' };

let fixture: DeckFixture;

beforeEach(() => {
  fixture = new DeckFixture({ pro: true });
  fixture.addDeck('french', 5);
  fixture.addDeck('biology', 5);
});

const getState = () => fixture.getState('french');

function getCardRef(index: number) {
  return { deckId: 'french', cardId: getState().cards[index]!.id };
}

function addLock(deckIds: string[]) {
  const lock = newLock({ id: 'lock', name: 'Lock', targets: [], createdAt: 0 });
  fixture.applyChange({ replace: { locks: [{ ...lock, deckIds }] } });
}

describe('editCard', () => {
  test('replaces the content and keeps the id and index', () => {
    const ref = getCardRef(2);
    fixture.applyChange(editCard(getState().cards, ref, EDITED_CARD));
    expect(getState().cards[2]).toEqual({
      ...EDITED_CARD,
      id: ref.cardId,
      deckId: 'french',
    });
  });

  test('refuses invalid content', () => {
    const content = { ...EDITED_CARD, answer: '' };
    expect(editCard(getState().cards, getCardRef(0), content)).toBe('flagged');
  });

  test('refuses an unknown card id', () => {
    const ref = { deckId: 'french', cardId: 'unknown' };
    expect(editCard(getState().cards, ref, EDITED_CARD)).toBe('gone');
  });
});

describe('deleteCard', () => {
  test('abandons a round that contains the card', () => {
    fixture.startRound('french', 3);
    fixture.applyChange(deleteCard(getState(), getCardRef(0)));
    expect(fixture.profile.rounds).toEqual([]);
  });

  test('keeps a round that does not contain the card', () => {
    fixture.startRound('french', 3);
    fixture.applyChange(deleteCard(getState(), getCardRef(4)));
    expect(fixture.profile.rounds).toHaveLength(1);
  });

  test('refuses a card that is already deleted', () => {
    const ref = getCardRef(0);
    fixture.applyChange(deleteCard(getState(), ref));
    expect(deleteCard(getState(), ref)).toBe('gone');
  });
});

describe('renameDeck', () => {
  test('changes only the given deck', () => {
    fixture.applyChange(renameDeck(getState().decks, 'french', ' Unit 4 '));
    const titles = getState().decks.map(({ title }) => title);
    expect(titles).toEqual(['Unit 4', 'biology']);
  });

  test('refuses a blank title', () => {
    expect(renameDeck(getState().decks, 'french', ' ')).toBe('bad-title');
  });
});

describe('setLockDeck', () => {
  test.each([
    { before: ['biology'], included: true, after: ['french', 'biology'] },
    { before: ['french'], included: true, after: ['french'] },
    { before: ['french', 'biology'], included: false, after: ['biology'] },
    { before: ['french'], included: false, after: [ESSENTIALS_ID] },
  ])(
    'included=$included turns $before into $after',
    ({ before, included, after }) => {
      addLock(before);
      const setting = { lockId: 'lock', deckId: 'french', included };
      fixture.applyChange(setLockDeck(getState().locks, setting));
      expect(getState().locks[0]?.deckIds).toEqual(after);
    }
  );
});

describe('deleteDeck', () => {
  test('removes its cards, reviews and tallies', () => {
    fixture.playRound('french', 3);
    fixture.applyChange(deleteDeck(getState(), 'french'));
    expect(getState()).toMatchObject({ cards: [], reviews: [], tallies: [] });
  });

  test('removes its exam date', () => {
    fixture.profile = withExamDate(fixture.profile, 'french', '2027-02-01');
    fixture.applyChange(deleteDeck(getState(), 'french'));
    expect(fixture.profile.examDates).toEqual({});
  });

  test('gives Essentials to a lock that had no other deck', () => {
    addLock(['french']);
    fixture.applyChange(deleteDeck(getState(), 'french'));
    expect(getState().locks[0]?.deckIds).toEqual([ESSENTIALS_ID]);
  });

  test('leaves a lock its other decks', () => {
    addLock(['french', 'biology']);
    fixture.applyChange(deleteDeck(getState(), 'french'));
    expect(getState().locks[0]?.deckIds).toEqual(['biology']);
  });

  test('abandons its round and keeps the minutes earned', () => {
    fixture.startRound('french', 3);
    fixture.answerNextCard('french', true);
    fixture.applyChange(deleteDeck(getState(), 'french'));
    expect(fixture.profile).toMatchObject({ rounds: [], wallet: 1 });
  });

  test('refuses a built-in deck', () => {
    expect(deleteDeck(getState(), ESSENTIALS_ID)).toBe('gone');
  });
});
