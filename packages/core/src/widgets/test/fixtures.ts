import seedrandom from 'seedrandom';
import {
  dealHourlyCards,
  newProfile,
  type Card,
  type HourlyDeal,
  type WidgetStrings,
} from '../..';
import { cardsOf, noon } from '../../rounds/test/table';

/** A Thursday. */
export const NOON = noon('2027-01-07');

export const STRINGS: WidgetStrings = {
  rtl: false,
  cardLabels: { title: 'Card', right: 'Right', wrong: 'Wrong' },
  noMoreCards: 'No more cards',
  formatWallet: (minutes, earnedToday) => ({
    title: 'Wallet',
    figure: `${minutes}`,
    unit: 'min',
    earnedToday: `${earnedToday}`,
    accessibilityLabel: `${minutes} min`,
  }),
  formatStreak: (dayCount) => ({
    title: 'Streak',
    figure: `${dayCount}`,
    unit: 'days',
    accessibilityLabel: `${dayCount} days`,
  }),
  formatWeekday: (date) => date,
  formatNextCard: (at) => `Next at ${new Date(at).getHours()}`,
  formatFocus: () => ({ title: 'Focus', until: 'Until', doneTitle: 'Done' }),
};

export function dealFromCards(
  cards: Card[] = cardsOf('d', 30),
  overrides: Partial<HourlyDeal> = {}
) {
  return dealHourlyCards({
    profile: newProfile({ at: NOON }),
    piles: [{ deckId: 'd', cards, reviews: [] }],
    sourceId: 'source',
    getDeckTitle: (deckId) => `Deck ${deckId}`,
    truthLabels: ['Wahr', 'Falsch'],
    random: seedrandom('widgets'),
    ...overrides,
  });
}
