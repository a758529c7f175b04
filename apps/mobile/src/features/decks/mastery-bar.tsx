import { Box, ProgressBar, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface MasteryBarProps {
  mastered: number;
  total: number;
}

export function MasteryBar({ mastered, total }: MasteryBarProps): ReactNode {
  const { t } = useTranslation();
  // Essentials has fewer cards in some languages than may have been mastered.
  const part = Math.min(mastered, total);
  return (
    <Box tw="gap-2">
      <ProgressBar share={part / total} />
      <Text variant="detail" color="muted">
        {t('decks.mastered', { part, total })}
      </Text>
    </Box>
  );
}
