type When = number | Date;

const DATE_STYLES = {
  time: { timeStyle: 'short' },
  /** 7 Jan */
  day: { day: 'numeric', month: 'short' },
  /** Thursday 7 January */
  fullDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  dated: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formats {
  number(value: number): string;
  /** +8 or −5. */
  signed(value: number): string;
  /** 0042. */
  serial(value: number): string;
  /** From a share between 0 and 1. */
  percent(share: number): string;
  money(amount: number, currency: string): string;
  date(when: When, style: DateStyle): string;
  time(when: When): string;
  /** 18:04 or 1:29:59, rounded up to the second. */
  countdown(ms: number): string;
}

/** Making an Intl formatter is slow, so each is made once, when first used. */
function once<Formatter>(
  make: (options: object) => Formatter
): (options: object) => Formatter {
  const made: Record<string, Formatter> = {};
  return (options) => (made[JSON.stringify(options)] ??= make(options));
}

export function createFormats(locale: string): Formats {
  const numbers = once((options) => new Intl.NumberFormat(locale, options));
  // The app's month grids are Gregorian. The Thai calendar differs only in its year.
  const calendar = locale.startsWith('th') ? 'buddhist' : 'gregory';
  const dates = once(
    (options) => new Intl.DateTimeFormat(locale, { calendar, ...options })
  );
  const number = (value: number): string => numbers({}).format(value);
  const twoDigits = (value: number): string =>
    numbers({ minimumIntegerDigits: 2 }).format(value);
  // A formatter keeps the zone it was made in, so the offset is part of its key.
  const date = (when: When, style: DateStyle): string =>
    dates({
      ...DATE_STYLES[style],
      offset: new Date().getTimezoneOffset(),
    }).format(when);

  return {
    number,
    signed: (value) => `${value < 0 ? '−' : '+'}${number(Math.abs(value))}`,
    serial: (value) =>
      numbers({ minimumIntegerDigits: 4, useGrouping: false }).format(value),
    percent: (share) => numbers({ style: 'percent' }).format(share),
    money: (amount, currency) =>
      numbers({ style: 'currency', currency }).format(amount),
    date,
    time: (when) => date(when, 'time'),
    countdown(ms) {
      const seconds = Math.max(Math.ceil(ms / 1000), 0);
      const minutes = Math.floor(seconds / 60);
      const front =
        minutes < 60
          ? [number(minutes)]
          : [number(Math.floor(minutes / 60)), twoDigits(minutes % 60)];
      return [...front, twoDigits(seconds % 60)].join(':');
    },
  };
}
