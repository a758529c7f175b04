import { HOUR, MINUTE, minutesGained, type DayFigures } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';

const MINUTES_PER_HOUR = HOUR / MINUTE;

const AMOUNTS = {
  earned: minutesGained,
  answers: ({ earned }) => earned,
  bonus: ({ bonus }) => bonus,
  spent: ({ spent }) => spent,
  rounds: ({ rounds }) => rounds,
  clean: ({ cleanRounds }) => cleanRounds,
  focus: ({ focusMinutes }) => focusMinutes,
  walkAways: ({ walkAways }) => walkAways,
} satisfies Record<string, (figures: DayFigures) => number>;

type MeasureName = keyof typeof AMOUNTS;

export interface Measure {
  label: string;
  amount: number;
  /** The amount as it is shown. */
  value: string;
}

/** Names and writes one of a day's or a period's figures. */
export function useMeasure(): (
  name: MeasureName,
  figures: DayFigures
) => Measure {
  const { t } = useTranslation();
  const formats = useFormats();
  const formatDuration = (totalMinutes: number): string => {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return t('common.minutes', { minutes });
    if (minutes === 0) return t('stats.hours', { hours });
    return t('stats.hoursAndMinutes', { hours, minutes });
  };
  return (name, figures) => {
    const amount = AMOUNTS[name](figures);
    const measure = { label: t(`stats.${name}`), amount };
    switch (name) {
      case 'focus':
        return { ...measure, value: formatDuration(amount) };
      case 'clean':
        return {
          ...measure,
          value: t('common.outOf', { part: amount, total: figures.rounds }),
        };
      default:
        return { ...measure, value: formats.number(amount) };
    }
  };
}
