import type { LedgerLine } from '@earnstile/core';

interface LedgerDay {
  date: string;
  lines: LedgerLine[];
}

/**
 * The ledger by day, newest first, with a round's minutes as one line. Of a
 * `partial` ledger the oldest line is left out, as it may be half a round.
 */
export function ledgerDays(
  ledger: readonly LedgerLine[],
  partial: boolean
): LedgerDay[] {
  const days: LedgerDay[] = [];
  for (const line of [...ledger].reverse()) {
    if (days.at(-1)?.date !== line.date)
      days.push({ date: line.date, lines: [] });
    const lines = days.at(-1)?.lines ?? [];
    const later = lines.at(-1);
    if (
      later?.reason === 'earn' &&
      line.reason === 'earn' &&
      line.ref &&
      later.ref === line.ref
    ) {
      later.delta += line.delta;
    } else lines.push({ ...line });
  }
  if (partial) days.at(-1)?.lines.pop();
  return days.filter(({ lines }) => lines.length > 0);
}
