import { Box, Button, Card, ProgressBar, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface WorkProgressProps {
  /** From 0 to 1. */
  share: number;
  onCancel: () => void;
}

export function WorkProgress({
  share,
  onCancel,
}: WorkProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      padded={false}
      tw="min-h-14 flex-row items-center gap-2 py-1 pe-1 ps-4"
    >
      <Box tw="flex-1 gap-1 pb-1">
        <Text variant="label" aria-hidden>
          {t('create.reading')}
        </Text>
        <ProgressBar share={share} label={t('create.reading')} />
      </Box>
      <Button
        size="sm"
        variant="ghost"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Card>
  );
}
