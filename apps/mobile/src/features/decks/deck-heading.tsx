import type { Deck } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { DeckTile } from './deck-tile';

export function DeckHeading({ deck }: { deck: Deck }): ReactNode {
  return (
    <Box tw="flex-row items-center gap-3">
      <DeckTile deck={deck} size="sm" />
      <Text role="heading" variant="heading" numberOfLines={3} tw="flex-1">
        {deck.title}
      </Text>
    </Box>
  );
}
