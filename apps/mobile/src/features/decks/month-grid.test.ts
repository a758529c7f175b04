import { firstOfMonth, monthGrid } from './month-grid';

test.each([
  { weekStart: 1, expected: '2026-12-28' },
  { weekStart: 0, expected: '2026-12-27' },
  { weekStart: 6, expected: '2026-12-26' },
])(
  'January 2027 starts on $expected for weekStart $weekStart',
  ({ weekStart, expected }) => {
    expect(monthGrid('2027-01-01', weekStart)[0]?.[0]).toBe(expected);
  }
);

test('the grid contains the last day of a month that spans six weeks', () => {
  expect(monthGrid('2027-05-01', 1).flat()).toContain('2027-05-31');
});

test('advancing from 31 January does not skip February', () => {
  expect(firstOfMonth('2027-01-31', 1)).toBe('2027-02-01');
});
