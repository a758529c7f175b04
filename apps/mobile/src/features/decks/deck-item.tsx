import type { Deck, DeckProgress } from '@earnstile/core';
import { Box, card, Press, ProgressBar, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckBadge } from './deck-badge';
import { DeckTile } from './deck-tile';
import { masteryOf } from './mastery';
import { openDeck } from './open-deck';

export interface DeckItemProps {
  deck: Deck;
  progress: DeckProgress;
}

export function DeckItem({ deck, progress }: DeckItemProps): ReactNode {
  const { t } = useTranslation();
  const { part, total, share } = masteryOf(deck, progress);
  const begun = progress.seen > 0;
  return (
    <Press tw={card()} onPress={() => openDeck(deck.id)}>
      <Box tw="flex-row items-center gap-3">
        <DeckTile deck={deck} />
        <Box tw="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {deck.title}
          </Text>
          <Text variant="detail" color="muted">
            {begun
              ? t('decks.mastered', { part, total })
              : t('common.cards', { count: total })}
          </Text>
        </Box>
        <DeckBadge deck={deck} due={progress.due} />
      </Box>
      {begun && <ProgressBar share={share} />}
    </Press>
  );
}
