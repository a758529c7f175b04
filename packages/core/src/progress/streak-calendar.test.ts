import { streakCalendar } from '..';
import { day } from './test/days';

const played = (...days: number[]) =>
  days.map((date) => day(`2027-01-0${date}`, { rounds: 1 }));
const thisWeek = (rows: ReturnType<typeof played>) =>
  streakCalendar(rows, '2027-01-07')[4].map(({ mark }) => mark);

test('it shows five whole weeks, the last of them this one', () => {
  const days = streakCalendar([], '2027-01-07').flat();
  expect(days).toHaveLength(35);
  expect([days[0].date, days[34].date]).toEqual(['2026-12-07', '2027-01-10']);
});

test('a missed Monday is forgiven, and today is not yet missed', () => {
  expect(thisWeek(played(3, 5, 6)).join(' ')).toBe(
    'forgiven played played open future future future'
  );
});

test('two days missed in a week are not forgiven', () => {
  expect(
    thisWeek(played(3, 6, 7))
      .slice(0, 4)
      .join(' ')
  ).toBe('missed missed played played');
});

test('minutes without a finished round make no streak day', () => {
  expect(thisWeek([day('2027-01-04', { earned: 3 })])[0]).toBe('missed');
});
