import type { LocalDate } from '../model/primitives';
import type { Profile } from '../model/profile';
import { daysBetween } from '../time/calendar';

const MAX_DAYS_SINCE_EXAM = 7;

/** How many cards a day master the rest in time. The exam day counts as one. */
export function examPace(
  today: LocalDate,
  examDate: LocalDate,
  unmastered: number
): number | 'passed' {
  const daysLeft = daysBetween(today, examDate);
  if (daysLeft < 0) return 'passed';
  return Math.ceil(unmastered / Math.max(daysLeft, 1));
}

/** Null takes the date away. */
export function withExamDate(
  profile: Profile,
  deckId: string,
  date: LocalDate | null
): Profile {
  const { [deckId]: before, ...others } = profile.examDates;
  return {
    ...profile,
    examDates: date ? { ...others, [deckId]: date } : others,
  };
}

/** Returns the next exam, or else the last one within `MAX_DAYS_SINCE_EXAM`. */
export function findNearestExam(
  examDates: Profile['examDates'],
  today: LocalDate
): { deckId: string; date: LocalDate } | undefined {
  const exams = Object.entries(examDates)
    .map(([deckId, date]) => ({ deckId, date }))
    .filter(({ date }) => daysBetween(date, today) <= MAX_DAYS_SINCE_EXAM)
    .sort((a, b) => daysBetween(b.date, a.date));
  return exams.find(({ date }) => date >= today) ?? exams.at(-1);
}
