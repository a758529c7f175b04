import fc from 'fast-check';
import {
  daysBetween,
  isMastered,
  MINUTE,
  noonOf,
  plusDays,
  progressByDeck,
  toLocalDate,
} from '..';
import { cardsOf, noon, Table } from './test/table';

it('a year of 20 rounds a day keeps dates valid, masters slowly and starves no card', () => {
  const start = '2027-01-07';
  const table = new Table(cardsOf('d', 150));
  table.profile.examDates.d = plusDays(start, 30);
  const dice = fc.sample(fc.noBias(fc.nat(99)), 4999);
  const firstSeen = new Map<string, string>();
  const masteredAfter = new Map<string, number>();
  let throws = 0;

  for (let day = 0; day < 365; day += 1) {
    const date = plusDays(start, day);
    for (let round = 0; round < 20; round += 1) {
      table.setTime(noon(date) + round * 20 * MINUTE);
      table.deal(5);
      while (table.round) {
        const id = table.answer(dice[(throws += 1) % dice.length]! >= 10);
        if (!firstSeen.has(id)) firstSeen.set(id, date);
        if (!masteredAfter.has(id) && isMastered(table.reviewOf(id))) {
          masteredAfter.set(id, daysBetween(firstSeen.get(id)!, date) + 1);
        }
      }
    }
    const dues = [...new Set(table.reviews.map(({ due }) => due))];
    expect(dues.filter((due) => due < date)).toEqual([]);
    expect(dues.map((due) => toLocalDate(noonOf(due)))).toEqual(dues);
  }

  expect(masteredAfter.size).toBe(150);
  expect(Math.min(...masteredAfter.values())).toBe(3);
  expect(table.profile.streak.current).toBe(365);
  expect(progressByDeck(table.tallies, '2028-01-09').get('d')).toEqual({
    seen: 150,
    mastered: table.reviews.filter(isMastered).length,
    due: table.reviews.filter(({ due }) => due <= '2028-01-09').length,
  });
});
