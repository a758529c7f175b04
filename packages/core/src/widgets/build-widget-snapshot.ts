import { startOfDay } from 'date-fns/startOfDay';
import { runningFocus } from '../locks/focus';
import type { DayTotals } from '../model/history';
import type { Instant, LocalDate } from '../model/primitives';
import type { Profile } from '../model/profile';
import { minutesGained } from '../progress/period';
import { streakCalendar } from '../progress/streak-calendar';
import { streakOn } from '../rounds/streak';
import { HOUR, noonOf, plusDays } from '../time/calendar';
import { HOURLY_CARD_COUNT } from './deal-hourly-cards';
import { getHourStart } from './timeline';
import type {
  CardEntry,
  CardLabels,
  FigureText,
  FocusCountdown,
  HourlyCard,
  StreakEntry,
  WalletEntry,
  WidgetSnapshot,
} from './widget-snapshot';

/** Today and a full week, by the end of which any idle streak has ended. */
const TIMELINE_DAY_COUNT = 8;

/** The widgets' text in the interface language. */
export interface WidgetStrings {
  rtl: boolean;
  cardLabels: CardLabels;
  noMoreCards: string;
  formatWallet(minutes: number, earnedToday: number): Omit<WalletEntry, 'at'>;
  formatStreak(dayCount: number): FigureText;
  formatWeekday(date: LocalDate): string;
  formatNextCard(at: Instant): string;
  formatFocus(endsAt: Instant): Omit<FocusCountdown, 'startedAt' | 'endsAt'>;
}

export interface WidgetData {
  profile: Profile;
  /** The most recent rows of the `days` collection. */
  days: readonly DayTotals[];
  cards: readonly HourlyCard[];
}

function listDays(today: LocalDate): { date: LocalDate; at: Instant }[] {
  return Array.from({ length: TIMELINE_DAY_COUNT }, (_, offset) => {
    const date = plusDays(today, offset);
    return { date, at: startOfDay(noonOf(date)).getTime() };
  });
}

function buildWalletTimeline(
  { wallet, today, clock }: Profile,
  strings: WidgetStrings
): WalletEntry[] {
  return listDays(clock.date).map(({ date, at }) => ({
    at,
    ...strings.formatWallet(
      wallet,
      date === clock.date ? minutesGained(today) : 0
    ),
  }));
}

function buildStreakTimeline(
  { profile, days }: WidgetData,
  strings: WidgetStrings
): StreakEntry[] {
  const rows = [...days, profile.today];
  return listDays(profile.clock.date).map(({ date, at }) => {
    const currentWeek = streakCalendar(rows, date).at(-1) ?? [];
    return {
      at,
      ...strings.formatStreak(streakOn(profile.streak, date)),
      week: currentWeek.map((day) => ({
        label: strings.formatWeekday(day.date),
        mark: day.mark,
      })),
    };
  });
}

function buildCardTimeline(
  { profile, cards }: WidgetData,
  strings: WidgetStrings
): CardEntry[] {
  const firstHour = getHourStart(profile.clock.at);
  // One entry more than the cards, so that the last card expires too.
  return Array.from({ length: HOURLY_CARD_COUNT + 1 }, (_, offset) => {
    const hour = firstHour + offset * HOUR;
    const card = cards.find(({ at }) => at === hour);
    const nextCard = cards.find(({ at }) => at > hour);
    return {
      at: hour,
      ...(card && { card }),
      nextCardText: nextCard
        ? strings.formatNextCard(nextCard.at)
        : strings.noMoreCards,
    };
  });
}

/** What the widgets show from now on, if the app is not opened again. */
export function buildWidgetSnapshot(
  data: WidgetData,
  strings: WidgetStrings
): WidgetSnapshot {
  const focus = runningFocus(data.profile);
  return {
    rtl: strings.rtl,
    wallet: buildWalletTimeline(data.profile, strings),
    streak: buildStreakTimeline(data, strings),
    cards: buildCardTimeline(data, strings),
    cardLabels: strings.cardLabels,
    ...(focus && {
      focus: {
        startedAt: focus.startedAt,
        endsAt: focus.endsAt,
        ...strings.formatFocus(focus.endsAt),
      },
    }),
    appliedKeys: data.profile.widgetAnswers,
  };
}
