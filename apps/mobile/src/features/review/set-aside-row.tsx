import type { SetAsideLine } from '@earnstile/formats';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { excerpt } from '../decks/card-summary';

/** A title, header or remark: listed so that no row goes missing unseen. */
export function SetAsideRow({ row, text }: SetAsideLine): ReactNode {
  const { t } = useTranslation();
  return (
    <Box
      accessible
      tw="gap-0.5 rounded-lg border border-dashed border-edge px-4 py-3"
    >
      <Text variant="caption" color="muted">
        {t('create.check.notCard', { row })}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {excerpt(text)}
      </Text>
    </Box>
  );
}
