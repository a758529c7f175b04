import fc from 'fast-check';
import {
  extendStreak,
  forgivenDays,
  isoWeekOf,
  NO_STREAK,
  plusDays,
  streakOn,
} from '..';

/** January 2027: the 4th, 11th and 18th are Mondays. */
const jan = (day: number) => plusDays('2027-01-01', day - 1);
const played = (...days: number[]) =>
  days.map(jan).reduce(extendStreak, NO_STREAK);

it('counts a day once, however many rounds it has', () => {
  expect(played(5, 5, 6).current).toBe(2);
});

it('does not miss today until it is over', () => {
  expect(streakOn(played(4, 6), jan(7))).toBe(2);
  expect(streakOn(played(4, 6), jan(8))).toBe(0);
});

it('forgives a missed Monday, and resets when Tuesday is missed too', () => {
  expect(played(9, 10, 12).current).toBe(3);
  expect(played(9, 10, 13)).toMatchObject({ current: 1, best: 2 });
});

it('forgives a Sunday and the Monday after it', () => {
  expect(played(8, 9, 12).current).toBe(3);
  expect(forgivenDays([8, 9, 12].map(jan), jan(13))).toEqual([
    jan(10),
    jan(11),
  ]);
});

it('keeps 1 January 2027 in the week of 28 December', () => {
  expect(isoWeekOf(jan(1))).toBe('2026-W53');
  expect(played(-3, -1, 0, 2).current).toBe(1);
});

it('marks no day as forgiven in a gap that broke the streak', () => {
  expect(forgivenDays([jan(10)], jan(12))).toEqual([jan(11)]);
  expect(forgivenDays([jan(10)], jan(13))).toEqual([]);
});

it('is the played days back to the first miss that was not forgiven', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 4 }), { maxLength: 40 }),
      (rounds) => {
        const days = rounds.flatMap((count, index) => (count ? [index] : []));
        const today = jan(rounds.length);
        const forgiven = forgivenDays(days.map(jan), today);
        let length = 0;
        for (
          let day = rounds.length - 1;
          rounds[day] || forgiven.includes(jan(day));
          day -= 1
        ) {
          if (rounds[day]) length += 1;
        }
        expect(streakOn(played(...days), today)).toBe(length);
        expect(new Set(forgiven.map(isoWeekOf)).size).toBe(forgiven.length);
      }
    )
  );
});
