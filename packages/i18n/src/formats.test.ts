import { createFormats } from './formats';

test.each([
  ['en', '12,345'],
  ['de', '12.345'],
  ['fa', '۱۲٬۳۴۵'],
])('formats a number in %s', (locale, expected) => {
  expect(createFormats(locale).number(12345)).toBe(expected);
});

test.each([
  [8, '+8'],
  [-5, '−5'],
])('formats %d with its sign', (value, expected) => {
  expect(createFormats('en').signed(value)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [1, '0:01'],
  [1_084_000, '18:04'],
  [5_399_000, '1:29:59'],
])('formats a countdown of %d ms', (durationMs, expected) => {
  expect(createFormats('en').countdown(durationMs)).toBe(expected);
});

test.each([
  ['en-GB', /^18:05$/],
  ['en-US', /^6:05\sPM$/],
])('uses the hour cycle of %s', (locale, expected) => {
  const date = new Date(2027, 0, 7, 18, 5);
  expect(createFormats(locale).time(date)).toMatch(expected);
});

test('formats Persian dates in the Gregorian calendar', () => {
  expect(createFormats('fa').date(new Date(2027, 0, 13), 'day')).toBe(
    '۱۳ ژانویه'
  );
});
