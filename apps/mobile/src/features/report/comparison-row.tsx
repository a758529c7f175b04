import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import type { Measure } from '../stats/use-measure';

interface ComparisonRowProps {
  now: Measure;
  before: Measure;
  /** Which way is progress. The other way is shown calmly, never in red. */
  better: 'more' | 'less';
  testID: string;
}

export function ComparisonRow({
  now,
  before,
  better,
  testID,
}: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const change = now.amount - before.amount;
  const improved = better === 'more' ? change > 0 : change < 0;
  return (
    <Box
      accessible
      testID={testID}
      tw="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3"
    >
      <Box tw="shrink grow basis-28">
        <Text variant="strong">{now.label}</Text>
        <Text variant="detail" color="muted">
          {t('stats.reading', {
            label: t('stats.report.before'),
            value: before.value,
          })}
        </Text>
      </Box>
      <Box tw="items-end">
        <Text variant="lead">{now.value}</Text>
        {change !== 0 && (
          <Text variant="caption" color={improved ? 'right' : 'muted'}>
            {formats.signed(change)}
          </Text>
        )}
      </Box>
    </Box>
  );
}
