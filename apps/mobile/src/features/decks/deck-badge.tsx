import type { Deck } from '@earnstile/core';
import { Badge } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeedsPro } from './use-needs-pro';

/** That a deck needs Pro or else, if any are, how many of its cards are due. */
export function DeckBadge({
  deck,
  due,
}: {
  deck: Deck;
  due: number;
}): ReactNode {
  const { t } = useTranslation();
  if (useNeedsPro(deck)) return <Badge label={t('common.pro')} />;
  return (
    due > 0 && <Badge tone="accent" label={t('decks.due', { count: due })} />
  );
}
