import { travelTo } from '../../../../test/time-zone';
import { daysBetween, isoWeekOf, plusDays, toLocalDate } from './calendar';

it.each([
  ['2027-01-01', '2026-W53'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2024-12-30', '2025-W01'],
])('puts %s in %s', (date, week) => {
  expect(isoWeekOf(date)).toBe(week);
});

it.each([
  ['Pacific/Kiritimati', '2027-01-08'],
  ['Europe/London', '2027-01-07'],
  ['Pacific/Pago_Pago', '2027-01-06'],
])('dates one instant in %s as %s', (zone, date) => {
  travelTo(zone);
  expect(toLocalDate(Date.parse('2027-01-07T10:30Z'))).toBe(date);
});

it.each(['America/Santiago', 'Europe/Berlin', 'Australia/Lord_Howe'])(
  'counts every day of a year once in %s',
  (zone) => {
    travelTo(zone);
    let date = '2027-01-01';
    for (let day = 1; day <= 365; day += 1) {
      date = plusDays(date, 1);
      expect(daysBetween('2027-01-01', date)).toBe(day);
    }
    expect(date).toBe('2028-01-01');
  }
);
