import type { Deck, DeckProgress } from '@earnstile/core';
import { card, Press, ProgressBar, Row } from '@earnstile/ui';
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
  const isStarted = progress.seen > 0;
  return (
    <Press tw={card()} onPress={() => openDeck(deck.id)}>
      <Row
        tw="min-h-0 py-0"
        leading={<DeckTile deck={deck} />}
        title={deck.title}
        detail={
          isStarted
            ? t('decks.mastered', { part, total })
            : t('common.cards', { count: total })
        }
        trailing={<DeckBadge deck={deck} progress={progress} />}
      />
      {isStarted && <ProgressBar share={share} />}
    </Press>
  );
}
