import type { Deck } from '@earnstile/core';
import { IconButton } from '@earnstile/ui';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewDuel } from './use-new-duel';

/** Opens a new duel from a built-in deck, which has no share sheet. */
export function DuelDeckButton({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const { openNewDuel } = useNewDuel();
  return (
    <IconButton
      icon={Swords}
      label={t('duels.challenge')}
      onPress={() => openNewDuel(deck.id)}
    />
  );
}
