import { limitOnSaving, type Deck } from '@earnstile/core';
import { Box, Button, EmptyState, Loading } from '@earnstile/ui';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp } from '../../store';
import { useDeckProgress } from '../library/use-library';
import { openPaywall } from '../pro/open-paywall';
import { openStudy } from '../round/open-study';
import { DeckActions } from './deck-actions';
import { DeckCards } from './deck-cards';
import { DeckHeading } from './deck-heading';
import { openCardEditor, openCreate } from './open-deck';
import { useDeckCards, useIsOwnDeck } from './use-deck-cards';
import { useNeedsPro } from './use-needs-pro';

export function DeckDetail({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const cards = useDeckCards(deck.id);
  const own = useIsOwnDeck(deck.id);
  const getProgress = useDeckProgress();
  const needsPro = useNeedsPro(deck, getProgress(deck.id));
  const limit = useApp((state) => limitOnSaving(state, deck, 1));
  const empty = deck.cardCount === 0;

  const addCard = {
    icon: Plus,
    label: t('decks.addCard'),
    onPress: (): void => (limit ? openPaywall(limit) : openCardEditor(deck.id)),
  };
  const footer = empty ? (
    <>
      <Button {...addCard} />
      <Button
        variant="outline"
        label={t('decks.addMany')}
        onPress={() => openCreate(deck.id)}
      />
    </>
  ) : (
    <Box tw="flex-row flex-wrap gap-2">
      {own && <Button variant="outline" tw="shrink grow" {...addCard} />}
      <Button
        tw="shrink grow"
        icon={needsPro ? Lock : GraduationCap}
        label={t(needsPro ? 'decks.studyWithPro' : 'common.study')}
        onPress={() =>
          needsPro ? openPaywall('themedDecks') : openStudy({ deckId: deck.id })
        }
      />
    </Box>
  );

  return (
    <PushedScreen
      scroll={empty}
      parent="/decks"
      actions={<DeckActions deck={deck} />}
      footer={footer}
    >
      {empty ? (
        <>
          <DeckHeading deck={deck} />
          <EmptyState
            icon={PenLine}
            title={t('decks.emptyTitle')}
            message={t('decks.empty')}
          />
        </>
      ) : (
        <Box tw="flex-1">
          {cards ? <DeckCards deck={deck} cards={cards} /> : <Loading />}
        </Box>
      )}
    </PushedScreen>
  );
}
