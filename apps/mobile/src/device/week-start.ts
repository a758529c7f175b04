import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

const MONDAY = 1;

/** The day on which the learner's week starts: 0 is Sunday. */
export function weekStart(): number {
  const first = getCalendars()[0].firstWeekday;
  if (!first) return MONDAY;
  // A phone counts from Sunday as 1, but a browser's ISO day is passed on as is.
  return Platform.OS === 'web' ? first % 7 : first - 1;
}
