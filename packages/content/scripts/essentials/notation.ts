import { GAP } from '@earnstile/core';

export interface Notation {
  /** Rewrites `0.5` or `25%` with the locale's digits and signs. */
  figures(text: string): string;
  /** Lines of working, which read left to right in every script. */
  sum(lines: string): string;
  amount(value: number, unit: string): string;
  /** The amount with a gap for its number, and the unit in agreement. */
  amountWithGap(value: number, unit: string): string;
}

const START_LEFT_TO_RIGHT = '\u2066';
const END_LEFT_TO_RIGHT = '\u2069';
const NO_BREAK_SPACE = '\u00A0';

/** Schools here divide with a colon; in Scandinavia ÷ can even mean minus. */
const DIVIDES_WITH_COLON = new Set(
  'cs da de el fi he hu id it nb nl pl ro ru sk uk vi'.split(' ')
);

const NUMBER = /(\d+(?:\.(\d+))?)(%?)/g;

export function createNotation(locale: string, rightToLeft: boolean): Notation {
  const figures: Notation['figures'] = (text) =>
    text.replace(NUMBER, (_, value: string, decimals = '', percent: string) =>
      new Intl.NumberFormat(locale, {
        style: percent ? 'percent' : 'decimal',
        minimumFractionDigits: decimals.length,
        useGrouping: false,
      }).format(Number(value) / (percent ? 100 : 1))
    );

  const amount: Notation['amount'] = (value, unit) =>
    new Intl.NumberFormat(locale, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
      useGrouping: false,
    }).format(value);

  function line(working: string): string {
    const text = figures(working)
      .replaceAll('÷', DIVIDES_WITH_COLON.has(locale) ? ':' : '÷')
      .replace(/ (?!=)/g, NO_BREAK_SPACE);
    return rightToLeft ? START_LEFT_TO_RIGHT + text + END_LEFT_TO_RIGHT : text;
  }

  return {
    figures,
    sum: (lines) => lines.split('\n').map(line).join('\n'),
    amount,
    amountWithGap: (value, unit) =>
      amount(value, unit).replace(/\p{Nd}+/u, GAP),
  };
}
