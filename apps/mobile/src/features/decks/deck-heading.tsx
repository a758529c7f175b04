import type { Deck } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckTile } from './deck-tile';

export function DeckHeading({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const hasBlurb = deck.source === 'essentials' || deck.source === 'pro_pack';
  return (
    <Box tw="gap-3">
      <Box tw="flex-row items-center gap-4">
        <DeckTile deck={deck} size="lg" />
        <Box tw="flex-1">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {deck.title}
          </Text>
          <Text variant="detail" color="muted">
            {t('common.cards', { count: deck.cardCount })}
          </Text>
        </Box>
      </Box>
      {hasBlurb && (
        <Text color="muted">{t(`builtIn.${deck.id}.about` as ParseKeys)}</Text>
      )}
    </Box>
  );
}
