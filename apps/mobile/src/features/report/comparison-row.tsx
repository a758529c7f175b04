import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import type { Measure } from '../stats/use-measure';

interface ComparisonRowProps {
  current: Measure;
  baseline: Measure;
  /** Which way is progress. The other way is shown calmly, never in red. */
  better: 'more' | 'less';
  /** Follows the difference, such as "min". */
  unit?: string;
  testID: string;
}

export function ComparisonRow({
  current,
  baseline,
  better,
  unit,
  testID,
}: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const change = current.amount - baseline.amount;
  const improved = better === 'more' ? change > 0 : change < 0;
  return (
    <Box accessible tw="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3">
      <Box tw="shrink grow basis-28">
        <Text variant="strong">{current.label}</Text>
        <Text variant="detail" color="muted">
          {t('stats.reading', {
            label: t('stats.report.before'),
            value: baseline.value,
          })}
        </Text>
      </Box>
      <Box tw="items-end">
        <Text testID={testID} variant="lead">
          {current.value}
        </Text>
        {change !== 0 && (
          <Text variant="caption" color={improved ? 'right' : 'muted'}>
            {formats.signed(change)}
            {!!unit && ` ${unit}`}
          </Text>
        )}
      </Box>
    </Box>
  );
}
