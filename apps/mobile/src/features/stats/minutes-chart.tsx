import { minutesGained, type LocalDate, type Period } from '@earnstile/core';
import { Button } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useHaptics } from '../../shell/use-haptics';
import type { DayBar } from './chart/bar';
import { DayChart } from './chart/day-chart';
import { Legend } from './chart/legend';
import { scaleTop } from './chart/scale-top';
import { DayPanel } from './day-panel';
import { useMeasure } from './use-measure';

const HEIGHT = 132;

interface MinutesChartProps {
  period: Period;
  /** A period of the same length, drawn beside it. */
  before?: Period;
  today: LocalDate;
}

/** The minutes earned on each day, and all the figures of a tapped one. */
export function MinutesChart({
  period,
  before,
  today,
}: MinutesChartProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const measure = useMeasure();
  const feel = useHaptics();
  const [tapped, setTapped] = useState<LocalDate | null>(null);
  const chosen = period.days.find(({ date }) => date === tapped);
  const last = today < period.to ? today : period.to;

  const choose = (date: LocalDate | null): void => {
    if (date && date > last) return;
    feel('tick');
    setTapped(date);
  };
  const inMinutes = (minutes: number): string =>
    t('common.minutes', { minutes });
  const earlier = before?.days.map(minutesGained) ?? [];
  const bars = period.days.map((day, index): DayBar => {
    const beside = earlier[index];
    return {
      date: day.date,
      beside,
      parts: [
        { amount: day.earned, color: 'accent' },
        { amount: day.bonus, color: 'gold' },
      ],
      reading: joinWithDots(
        inMinutes(minutesGained(day)),
        beside !== undefined &&
          t('stats.reading', {
            label: t('stats.report.before'),
            value: inMinutes(beside),
          })
      ),
    };
  });

  return (
    <>
      <DayChart
        label={t('stats.earned')}
        bars={bars}
        top={scaleTop(Math.max(...period.days.map(minutesGained), ...earlier))}
        format={formats.number}
        height={HEIGHT}
        chosen={chosen?.date}
        onChoose={choose}
      />
      <Legend
        keys={[
          { dot: 'bg-accent', ...measure('answers', period.total) },
          { dot: 'bg-gold', ...measure('bonus', period.total) },
          ...(before
            ? [{ dot: 'bg-edge', label: t('stats.report.before') }]
            : []),
        ]}
      />
      {chosen ? (
        <DayPanel day={chosen} from={period.from} to={last} onChoose={choose} />
      ) : (
        <Button
          size="sm"
          variant="ghost"
          tw="-mx-4 -mb-4 rounded-none border-t-line"
          label={t('stats.day.choose')}
          onPress={() => choose(last)}
        />
      )}
    </>
  );
}
