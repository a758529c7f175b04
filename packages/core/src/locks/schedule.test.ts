import fc from 'fast-check';
import { travelTo } from '../../../../test/time-zone';
import { HOUR, MINUTE } from '../time/calendar';
import {
  ALWAYS,
  daySpans,
  EVERY_DAY,
  MINUTES_A_DAY,
  nextStart,
  presetSchedule,
  scheduleCovers,
  scheduleRuns,
} from './schedule';
import { anySchedule } from './test/arbitraries';

const on = (days: number[], start: string, end: string) => ({
  ranges: [{ days, start, end }],
});

/** 4 January 2027 is a Monday. */
const weekday = (day: number, minute: number) =>
  new Date(2027, 0, 3 + day, 0, minute);

describe('scheduleRuns', () => {
  it.each([
    ['includes its start', on([1], '09:00', '17:00'), '04T09:00', true],
    ['not a moment before', on([1], '09:00', '17:00'), '04T08:59:59', false],
    ['runs to its last second', on([1], '09:00', '17:00'), '04T16:59:59', true],
    ['excludes its end', on([1], '09:00', '17:00'), '04T17:00', false],
    ['takes 7 for Sunday', on([7], '09:00', '17:00'), '10T12:00', true],
    [
      'Friday night covers Saturday 06:59',
      on([5], '22:00', '07:00'),
      '09T06:59',
      true,
    ],
    ['but not Friday 06:59', on([5], '22:00', '07:00'), '08T06:59', false],
    ['nor Saturday night', on([5], '22:00', '07:00'), '09T23:00', false],
    [
      'Sunday night covers Monday morning',
      on([7], '22:00', '07:00'),
      '04T06:00',
      true,
    ],
    ['equal times mean 24 hours', on([1], '08:00', '08:00'), '05T07:59', true],
    ['and no more', on([1], '08:00', '08:00'), '05T08:00', false],
    [
      'an end at midnight leaves the next day alone',
      on([1], '20:00', '00:00'),
      '05T00:00',
      false,
    ],
    ['no ranges always run', ALWAYS, '06T03:00', true],
    ['no days never run', on([], '00:00', '00:00'), '06T03:00', false],
    [
      'the weekend ends on Monday',
      presetSchedule('weekend'),
      '11T00:00',
      false,
    ],
    [
      'the weekend holds Sunday night',
      presetSchedule('weekend'),
      '10T23:59',
      true,
    ],
  ])('%s', (_, schedule, time, runs) => {
    expect(scheduleRuns(schedule, new Date(`2027-01-${time}`))).toBe(runs);
  });
});

describe('daylight saving', () => {
  function hoursRun(schedule: typeof ALWAYS, saturday: string) {
    const noon = new Date(`${saturday}T12:00`).getTime();
    let minutes = 0;
    for (let at = noon; at < noon + 24 * HOUR; at += MINUTE) {
      if (scheduleRuns(schedule, new Date(at))) minutes += 1;
    }
    return minutes / 60;
  }

  it.each([
    ['America/New_York', '2027-03-13', '2027-03-14', 8],
    ['America/New_York', '2027-11-06', '2027-11-07', 10],
    ['Europe/Berlin', '2027-03-27', '2027-03-28', 8],
    ['Europe/Berlin', '2027-10-30', '2027-10-31', 10],
    ['America/Santiago', '2025-09-06', '2025-09-07', 8],
    ['America/Santiago', '2025-04-05', '2025-04-06', 10],
    ['Australia/Lord_Howe', '2027-10-02', '2027-10-03', 8.5],
    ['Australia/Lord_Howe', '2027-04-03', '2027-04-04', 9.5],
    ['Asia/Kathmandu', '2027-03-27', '2027-03-28', 9],
  ])(
    'in %s the night of %s to %s lasts %d hours',
    (zone, saturday, sunday, hours) => {
      travelTo(zone);
      const night = on([6], '22:00', '07:00');
      expect(hoursRun(night, saturday)).toBe(hours);
      expect(scheduleRuns(night, new Date(`${sunday}T06:59`))).toBe(true);
      expect(scheduleRuns(night, new Date(`${sunday}T07:00`))).toBe(false);
    }
  );

  it('starts as soon as a skipped start time is past', () => {
    travelTo('Europe/Berlin');
    expect(hoursRun(on([7], '02:30', '04:00'), '2027-03-27')).toBe(1);
  });

  it('runs through a repeated hour both times', () => {
    travelTo('Europe/Berlin');
    expect(hoursRun(on([7], '02:00', '02:30'), '2027-10-30')).toBe(1);
  });
});

const anyDay = fc.constantFrom(...EVERY_DAY);
const anyMinute = fc.nat(MINUTES_A_DAY - 1);

describe('daySpans', () => {
  it('shows a night at both ends of the day', () => {
    expect(daySpans(presetSchedule('sleep'), 1)).toEqual([
      { from: 0, to: 420 },
      { from: 1320, to: 1440 },
    ]);
  });

  it('pictures exactly the minutes that run', () => {
    fc.assert(
      fc.property(anySchedule, anyDay, anyMinute, (schedule, day, minute) => {
        const spans = daySpans(schedule, day).filter(
          ({ from, to }) => from <= minute && minute < to
        );
        expect(spans).toHaveLength(
          scheduleRuns(schedule, weekday(day, minute)) ? 1 : 0
        );
      }),
      { numRuns: 1000 }
    );
  });
});

describe('nextStart', () => {
  it('looks across the end of the week', () => {
    expect(nextStart(presetSchedule('work'), weekday(5, 18 * 60))).toEqual({
      daysAhead: 3,
      day: 1,
      minute: 9 * 60,
    });
  });

  it('names a minute at which the schedule begins to run', () => {
    fc.assert(
      fc.property(anySchedule, anyDay, anyMinute, (schedule, day, minute) => {
        const start = nextStart(schedule, weekday(day, minute));
        fc.pre(start !== null && !scheduleRuns(schedule, weekday(day, minute)));
        const runs = (offset: number) =>
          scheduleRuns(
            schedule,
            weekday(day + start.daysAhead, start.minute + offset)
          );
        expect([runs(-1), runs(0)]).toEqual([false, true]);
      })
    );
  });
});

describe('scheduleCovers', () => {
  it('compares the hours, however they are written', () => {
    const halves = {
      ranges: [
        ...on(EVERY_DAY, '06:00', '18:00').ranges,
        ...on(EVERY_DAY, '18:00', '06:00').ranges,
      ],
    };
    expect(scheduleCovers(halves, ALWAYS)).toBe(true);
    expect(scheduleCovers(ALWAYS, presetSchedule('sleep'))).toBe(true);
    expect(
      scheduleCovers(on(EVERY_DAY, '22:01', '07:00'), presetSchedule('sleep'))
    ).toBe(false);
  });
});
