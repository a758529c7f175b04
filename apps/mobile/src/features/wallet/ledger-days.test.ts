import type { LedgerLine } from '@earnstile/core';
import { ledgerDays } from './ledger-days';

function createLine(overrides: Partial<LedgerLine> = {}): LedgerLine {
  return {
    at: 0,
    date: '2027-01-07',
    delta: 1,
    reason: 'earn',
    ref: 'round-1',
    ...overrides,
  };
}

function getDeltasByDay(ledger: LedgerLine[], partial = false) {
  return ledgerDays(ledger, partial).map((day) =>
    day.lines.map((line) => line.delta)
  );
}

test('merges the minutes of one round into one line', () => {
  expect(getDeltasByDay([createLine(), createLine(), createLine()])).toEqual([
    [3],
  ]);
});

test('keeps the bonus separate from its round', () => {
  const bonus = createLine({ reason: 'bonus', delta: 3 });
  expect(getDeltasByDay([createLine(), createLine(), bonus])).toEqual([[3, 2]]);
});

test('does not merge widget answers, which have no round', () => {
  const widgetLine = createLine({ ref: undefined });
  expect(getDeltasByDay([widgetLine, widgetLine])).toEqual([[1, 1]]);
});

test('sorts the newest day first', () => {
  const days = ledgerDays(
    [createLine(), createLine({ date: '2027-01-08' })],
    false
  );
  expect(days.map((day) => day.date)).toEqual(['2027-01-08', '2027-01-07']);
});

test('drops the oldest round of a partial ledger', () => {
  const secondRound = createLine({ ref: 'round-2' });
  expect(
    getDeltasByDay([createLine(), secondRound, secondRound], true)
  ).toEqual([[2]]);
});
