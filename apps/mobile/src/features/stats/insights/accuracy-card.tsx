import { accuracyOf, type Period } from '@earnstile/core';
import { Box, Card, Text, textScale } from '@earnstile/ui';
import { Ring } from '@earnstile/ui/ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shell/locale';
import type { DayBar } from '../chart/bar';
import { DayChart } from '../chart/day-chart';

const CHART_HEIGHT = 72;

export function AccuracyCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { days, total } = period;
  const accuracy = accuracyOf(total);
  if (accuracy === null) return null;

  const bars = days.map((day): DayBar => {
    const share = accuracyOf(day);
    return {
      date: day.date,
      parts: [{ amount: share ?? 0, color: 'progress' }],
      reading:
        share === null ? t('stats.streak.missed') : formats.percent(share),
    };
  });
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="overline" color="muted">
        {t('stats.accuracy.title')}
      </Text>
      <Box accessible testID="stats-accuracy" tw="flex-row items-center gap-4">
        <Ring size={72} thickness={8} share={accuracy} color="progress">
          <Text variant={textScale() > 1 ? 'caption' : 'strong'}>
            {formats.percent(accuracy)}
          </Text>
        </Ring>
        <Box tw="flex-1">
          <Text variant="figure">
            {t('common.outOf', { part: total.earned, total: total.answers })}
          </Text>
          <Text variant="detail" color="muted">
            {t('stats.accuracy.about')}
          </Text>
        </Box>
      </Box>
      <DayChart
        label={t('stats.accuracy.title')}
        bars={bars}
        top={1}
        format={formats.percent}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
