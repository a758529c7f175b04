import fc from 'fast-check';
import { newProfile } from '../model/profile';
import { plusDays } from '../time/calendar';
import { examPace, findNearestExam, withExamDate } from './exam';

const TODAY = '2027-01-07';

describe('examPace', () => {
  test.each([
    { daysLeft: 10, unmasteredCount: 100, expected: 10 },
    { daysLeft: 10, unmasteredCount: 101, expected: 11 },
    { daysLeft: 30, unmasteredCount: 1, expected: 1 },
    { daysLeft: 10, unmasteredCount: 0, expected: 0 },
    { daysLeft: 0, unmasteredCount: 40, expected: 40 },
    { daysLeft: -1, unmasteredCount: 40, expected: 'passed' },
  ])(
    'returns $expected for $unmasteredCount cards and $daysLeft days',
    ({ daysLeft, unmasteredCount, expected }) => {
      const examDate = plusDays(TODAY, daysLeft);
      expect(examPace(TODAY, examDate, unmasteredCount)).toBe(expected);
    }
  );

  test('counts a leap day', () => {
    expect(examPace('2028-02-28', '2028-03-01', 10)).toBe(5);
  });

  test('returns the smallest daily count that covers every card', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 800 }),
        fc.integer({ min: 1, max: 5000 }),
        (daysLeft, unmasteredCount) => {
          const examDate = plusDays(TODAY, daysLeft);
          const pace = Number(examPace(TODAY, examDate, unmasteredCount));
          expect(pace * daysLeft).toBeGreaterThanOrEqual(unmasteredCount);
          expect((pace - 1) * daysLeft).toBeLessThan(unmasteredCount);
        }
      )
    );
  });
});

describe('withExamDate', () => {
  const profile = { ...newProfile({ at: 0 }), examDates: { french: TODAY } };

  test('adds a date and keeps those of other decks', () => {
    expect(withExamDate(profile, 'biology', '2027-02-01').examDates).toEqual({
      french: TODAY,
      biology: '2027-02-01',
    });
  });

  test('removes the date when given null', () => {
    expect(withExamDate(profile, 'french', null).examDates).toEqual({});
  });
});

describe('findNearestExam', () => {
  const examDates = { last: '2027-06-01', first: '2027-01-01', second: TODAY };

  test('returns the earliest exam from today on', () => {
    expect(findNearestExam(examDates, TODAY)?.deckId).toBe('second');
  });

  test('returns the latest exam when all have passed', () => {
    expect(findNearestExam(examDates, '2027-06-08')?.deckId).toBe('last');
  });

  test('ignores an exam that passed over a week ago', () => {
    expect(findNearestExam(examDates, '2027-06-09')).toBeUndefined();
  });

  test('returns undefined when no deck has an exam', () => {
    expect(findNearestExam({}, TODAY)).toBeUndefined();
  });
});
