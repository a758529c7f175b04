import { DUEL_CARDS } from '@earnstile/core';
import { Group, Row, Sheet } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckTile } from '../decks/deck-tile';
import { useLibrary } from '../library/use-library';

interface DeckPickerProps {
  onPick: (deckId: string) => void;
  onClose: () => void;
}

export function DeckPicker({ onPick, onClose }: DeckPickerProps): ReactNode {
  const { t } = useTranslation();
  const decks = useLibrary();
  return (
    <Sheet open title={t('duels.chooseDeck')} onClose={onClose}>
      <Group>
        {decks.map((deck) => {
          const eligible = deck.cardCount >= DUEL_CARDS;
          return (
            <Row
              key={deck.id}
              leading={<DeckTile deck={deck} size="sm" />}
              title={deck.title}
              detail={
                eligible
                  ? t('common.cards', { count: deck.cardCount })
                  : t('duels.needsCards')
              }
              onPress={eligible ? () => onPick(deck.id) : undefined}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
