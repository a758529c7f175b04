import { Box, card, Press, Text, textScale } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckBadge } from './deck-badge';
import type { DeckItemProps } from './deck-item';
import { DeckTile } from './deck-tile';
import { openDeck } from './open-deck';

/** Beyond this size of text, two tiles no longer fit side by side. */
const LARGE_TEXT = 1.3;

export function ThemedDeckItem({ deck, progress }: DeckItemProps): ReactNode {
  const { t } = useTranslation();
  const className = textScale() > LARGE_TEXT ? 'w-full' : 'grow basis-[40%]';
  return (
    <Press tw={card({ className })} onPress={() => openDeck(deck.id)}>
      <Box tw="flex-row flex-wrap items-start justify-between gap-1">
        <DeckTile deck={deck} />
        <DeckBadge deck={deck} progress={progress} />
      </Box>
      <Box>
        <Text variant="strong">{deck.title}</Text>
        <Text variant="detail" color="muted">
          {t('common.cards', { count: deck.cardCount })}
        </Text>
      </Box>
    </Press>
  );
}
