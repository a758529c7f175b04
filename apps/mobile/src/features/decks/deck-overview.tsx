import type { Deck } from '@earnstile/core';
import { Group, Text } from '@earnstile/ui';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { useDeckProgress } from '../library/use-library';
import { DeckLocksRow } from './deck-locks-row';
import { DeckTicket } from './deck-ticket';
import { ExamRow } from './exam-row';
import { masteryOf } from './mastery';
import { useNeedsPro } from './use-needs-pro';

/** A deck's progress, description, locks and exam date. */
export function DeckOverview({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const progress = useDeckProgress()(deck.id);
  const { part, total } = masteryOf(deck, progress);
  const hasLocks = useApp(({ locks }) => locks.length > 0);
  const needsPro = useNeedsPro(deck, progress);
  const hasDescription =
    deck.source === 'essentials' || deck.source === 'pro_pack';
  return (
    <>
      <DeckTicket deck={deck} progress={progress} />
      {hasDescription && (
        <Text variant="detail" color="muted">
          {t(`builtIn.${deck.id}.about` as ParseKeys)}
        </Text>
      )}
      <Group>
        {hasLocks && !needsPro && <DeckLocksRow deckId={deck.id} />}
        <ExamRow deckId={deck.id} unmastered={total - part} />
      </Group>
    </>
  );
}
