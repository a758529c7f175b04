import type { Deck, DeckProgress } from '@earnstile/core';
import { Badge } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeedsPro } from './use-needs-pro';

/** That a deck needs Pro or else, if any are, how many of its cards are due. */
export function DeckBadge({
  deck,
  progress,
}: {
  deck: Deck;
  progress: DeckProgress;
}): ReactNode {
  const { t } = useTranslation();
  if (useNeedsPro(deck, progress)) return <Badge label={t('common.pro')} />;
  return (
    progress.due > 0 && (
      <Badge tone="accent" label={t('decks.due', { count: progress.due })} />
    )
  );
}
