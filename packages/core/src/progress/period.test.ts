import fc from 'fast-check';
import { travelTo } from '../../../../test/time-zone';
import {
  accuracyOf,
  cleanShare,
  minutesGained,
  periodEnding,
  plusDays,
  STATS_PERIODS,
} from '..';
import { day } from './test/days';

test('a period has every date, and nothing from outside it', () => {
  const period = periodEnding(
    [
      day('2026-12-31', { earned: 100 }),
      day('2027-01-01', { earned: 5, bonus: 3 }),
      day('2027-01-08', { earned: 100 }),
      day('2027-01-07', { earned: 4, spent: 5 }),
    ],
    '2027-01-07',
    7
  );
  expect(period.from).toBe('2027-01-01');
  expect(period.days.map(minutesGained)).toEqual([8, 0, 0, 0, 0, 0, 4]);
  expect(period.total).toMatchObject({ earned: 9, bonus: 3, spent: 5 });
});

test('the rows that a corrected clock leaves for one date add up', () => {
  const rows = [2, 3].map((rounds) => day('2027-01-07', { rounds }));
  expect(periodEnding(rows, '2027-01-07', 7).days[6].rounds).toBe(5);
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'daylight saving in %s neither drops nor repeats a day',
  (zone) => {
    travelTo(zone);
    const { days, from } = periodEnding([], '2027-11-01', 90);
    expect(days).toHaveLength(90);
    expect([from, days[89].date]).toEqual(['2027-08-04', '2027-11-01']);
  }
);

test('the total is that of the rows within the period, in any order', () => {
  const row = fc.record({
    ago: fc.integer({ min: -5, max: 120 }),
    earned: fc.nat(200),
  });
  fc.assert(
    fc.property(
      fc.array(row),
      fc.constantFrom(...STATS_PERIODS),
      (made, length) => {
        const rows = made.map(({ ago, earned }) =>
          day(plusDays('2027-03-01', -ago), { earned })
        );
        const within = made.filter(({ ago }) => ago >= 0 && ago < length);
        expect(periodEnding(rows, '2027-03-01', length).total.earned).toBe(
          within.reduce((sum, { earned }) => sum + earned, 0)
        );
      }
    )
  );
});

test('a share of nothing is no share, rather than 0%', () => {
  const busy = { earned: 9, answers: 10, rounds: 2, cleanRounds: 1 };
  expect(accuracyOf(day('2027-01-07', busy))).toBe(0.9);
  expect(cleanShare(day('2027-01-07', busy))).toBe(0.5);
  expect(accuracyOf(day('2027-01-07', {}))).toBeNull();
  expect(cleanShare(day('2027-01-07', {}))).toBeNull();
});
