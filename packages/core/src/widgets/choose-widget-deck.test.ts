import {
  chooseWidgetDeck,
  ESSENTIALS_ID,
  newLock,
  newProfile,
  type Deck,
} from '..';
import { NOON } from './test/fixtures';

const createDeck = (id: string, createdAt: number, cardCount = 5): Deck => ({
  id,
  title: id,
  source: 'own',
  language: 'en',
  createdAt,
  cardCount,
});

const PROFILE = {
  ...newProfile({ at: NOON }),
  examDates: { 'past-exam': '2027-01-06', exam: '2027-01-20' },
};
const LIBRARY = {
  decks: [
    createDeck('old', 1),
    createDeck('new', 2),
    createDeck('empty', 3, 0),
  ],
  locks: [
    {
      ...newLock({ id: 'lock', name: 'Lock', createdAt: 0, targets: [] }),
      deckIds: [ESSENTIALS_ID, 'lock-deck'],
    },
  ],
  tallies: [
    { deckId: 'few-due', due: '2027-01-01', cards: 2, mastered: 0 },
    { deckId: 'most-due', due: '2027-01-07', cards: 9, mastered: 0 },
    { deckId: 'none-due', due: '2027-01-08', cards: 50, mastered: 0 },
  ],
};
const PRIORITY = [
  'most-due',
  'few-due',
  'exam',
  'lock-deck',
  'new',
  'old',
  ESSENTIALS_ID,
];

it.each(PRIORITY)(
  'chooses %s when no deck of higher priority is allowed',
  (expected) => {
    const disallowed = PRIORITY.slice(0, PRIORITY.indexOf(expected));
    expect(
      chooseWidgetDeck(
        PROFILE,
        LIBRARY,
        (deckId) => !disallowed.includes(deckId)
      )
    ).toBe(expected);
  }
);
