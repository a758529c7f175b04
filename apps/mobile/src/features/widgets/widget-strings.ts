import { noonOf, type WidgetStrings } from '@earnstile/core';
import { isRightToLeft, type Translator } from '@earnstile/i18n';

export function createWidgetStrings({
  language,
  i18n: { t },
  formats,
}: Translator): WidgetStrings {
  return {
    rtl: isRightToLeft(language),
    cardLabels: {
      title: t('wallet.fromWidget'),
      right: t('widgets.right', { minutes: 1 }),
      wrong: t('widgets.wrong'),
    },
    noMoreCards: t('widgets.noMoreCards'),
    formatWallet: (minutes, earnedToday) => ({
      title: t('wallet.title'),
      figure: formats.number(minutes),
      unit: t('common.minuteUnit'),
      earnedToday: t('wallet.earnedToday', { minutes: earnedToday }),
      accessibilityLabel: t('wallet.holds', { minutes }),
    }),
    formatStreak: (count) => ({
      title: t('stats.streak.title'),
      figure: formats.number(count),
      unit: t('widgets.dayUnit', { count }),
      accessibilityLabel: t('home.streak', { count }),
    }),
    formatWeekday: (date) => formats.date(noonOf(date), 'weekdayNarrow'),
    formatNextCard: (at) => t('widgets.nextCard', { time: formats.time(at) }),
    formatFocus: (endsAt) => ({
      title: t('focus.running'),
      until: t('focus.until', { time: formats.time(endsAt) }),
      doneTitle: t('focus.done.title'),
    }),
  };
}
