import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MinutesFigureProps {
  figure: string;
  testID?: string;
}

/** The large number on a ticket, with its unit. */
export function MinutesFigure({
  figure,
  testID,
}: MinutesFigureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Box tw="flex-row flex-wrap items-baseline gap-x-2">
      <Text
        testID={testID}
        variant={figure.length > 4 ? 'title' : 'display'}
        color="navy"
      >
        {figure}
      </Text>
      <Text variant="lead" color="navy">
        {t('common.minuteUnit')}
      </Text>
    </Box>
  );
}
