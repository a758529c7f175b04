import { travelTo } from '../../../../test/time-zone';
import {
  bestStubs,
  getBaselineTotals,
  getReportNoticeTime,
  weeklyReport,
  type Stub,
} from '..';
import { local } from '../locks/test/phone';
import { day } from './test/days';

const ROWS = [
  day('2026-12-27', { earned: 50, rounds: 10 }),
  day('2026-12-28', { earned: 5, rounds: 1 }),
  day('2027-01-03', { earned: 10, rounds: 2 }),
  day('2027-01-04', { earned: 5, bonus: 3, rounds: 1 }),
  day('2027-01-05', { earned: 8, rounds: 2 }),
  day('2027-01-07', { earned: 7, rounds: 1 }),
];

test('a week runs from Monday to Sunday, also across New Year', () => {
  const { week, before } = weeklyReport(ROWS, '2027-01-07');
  expect([week.from, week.to]).toEqual(['2027-01-04', '2027-01-10']);
  expect([before.from, before.to]).toEqual(['2026-12-28', '2027-01-03']);
  expect([week.total.earned, before.total.earned]).toEqual([20, 15]);
});

test('the best day counts its bonus, and is the first of equals', () => {
  expect(weeklyReport(ROWS, '2027-01-10').bestDay?.date).toBe('2027-01-04');
});

test('a week without minutes has no best day', () => {
  expect(weeklyReport(ROWS, '2027-01-11')).toMatchObject({
    bestDay: null,
    stubsBack: 0,
  });
});

test("an earlier week's stubs lie behind those torn off since", () => {
  expect(weeklyReport(ROWS, '2027-01-07').stubsBack).toBe(4);
  expect(weeklyReport(ROWS, '2027-01-03').stubsBack).toBe(7);
});

test("the best stubs are the week's own three that earned most", () => {
  const stubs = (
    [
      ['2027-01-03', 30],
      ['2027-01-04', 8],
      ['2027-01-05', 15],
      ['2027-01-05', 4],
      ['2027-01-07', 8],
    ] as const
  ).map(([date, minutesEarned], serial) => ({ date, minutesEarned, serial }));
  const { week } = weeklyReport(ROWS, '2027-01-07');
  expect(bestStubs(stubs as Stub[], week).map(({ serial }) => serial)).toEqual([
    2, 4, 1,
  ]);
});

test.each([
  ['2027-01-07T12:00', '2027-01-11T09:00'],
  ['2027-01-10T23:59', '2027-01-11T09:00'],
  ['2027-01-11T08:59', '2027-01-11T09:00'],
  ['2027-01-11T09:00', '2027-01-18T09:00'],
  ['2027-03-26T12:00', '2027-03-29T09:00'],
])('at %s the next notice is at %s', (now, expected) => {
  travelTo('Europe/Berlin');
  const clock = { at: local(now), date: now.slice(0, 10) };
  expect(getReportNoticeTime(clock, clock.date)).toBe(local(expected));
});

test.each([null, '2027-01-03'])(
  'a week without a round has no notice (lastRoundDate: %s)',
  (lastRoundDate) => {
    const clock = { at: local('2027-01-07T12:00'), date: '2027-01-07' };
    expect(getReportNoticeTime(clock, lastRoundDate)).toBeNull();
  }
);

test("last week's notice is still scheduled early on Monday", () => {
  const clock = { at: local('2027-01-11T08:00'), date: '2027-01-11' };
  expect(getReportNoticeTime(clock, '2027-01-04')).toBe(
    local('2027-01-11T09:00')
  );
});

test('an unfinished week is compared with the same weekdays', () => {
  const report = weeklyReport(ROWS, '2027-01-07');
  expect(getBaselineTotals(report, '2027-01-07').earned).toBe(5);
});

test('a finished week is compared with the whole previous week', () => {
  const report = weeklyReport(ROWS, '2027-01-07');
  expect(getBaselineTotals(report, '2027-01-12').earned).toBe(15);
});
