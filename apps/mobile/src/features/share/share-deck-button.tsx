import type { Deck } from '@earnstile/core';
import { Banner, IconButton, Loading, Sheet } from '@earnstile/ui';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeckCards } from '../decks/use-deck-cards';
import { ShareOptions } from './share-options';

/** Opens the share sheet of a deck that the learner owns. */
export function ShareDeckButton({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const cards = useDeckCards(deck.id);
  const [open, setOpen] = useState(false);
  const closeSheet = (): void => setOpen(false);

  return (
    <>
      <IconButton
        icon={Share}
        label={t('share.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('share.title')} onClose={closeSheet}>
        {!cards && <Loading />}
        {cards?.length === 0 && <Banner message={t('share.failure.empty')} />}
        {!!cards?.length && (
          <ShareOptions deck={deck} cards={cards} onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
