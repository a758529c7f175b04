import type { Deck } from '@earnstile/core';
import { Banner, Confirm } from '@earnstile/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import { useApp, useStore } from '../../store';
import { removeDeck } from './actions';

interface DeleteDeckProps {
  deck: Deck;
  onClose: () => void;
}

export function DeleteDeck({ deck, onClose }: DeleteDeckProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const used = useApp(({ locks }) =>
    locks.some(({ deckIds }) => deckIds.includes(deck.id))
  );

  async function remove(): Promise<void> {
    if ((await removeDeck(store, deck.id)) === 'saved') goBack('/decks');
  }

  return (
    <Confirm
      open
      destructive
      title={t('decks.deleteTitle', { title: deck.title })}
      message={t('decks.deleteMessage')}
      confirmLabel={t('decks.delete')}
      onConfirm={() => void remove()}
      onClose={onClose}
    >
      {used && <Banner icon={Lock} message={t('decks.deleteUsed')} />}
    </Confirm>
  );
}
