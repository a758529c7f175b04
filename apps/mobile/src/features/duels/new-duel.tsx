import {
  createOwnDuel,
  dealDuelCards,
  type DealDuelRefusal,
  type Deck,
  type Duel,
} from '@earnstile/core';
import { EmptyState } from '@earnstile/ui';
import { router } from 'expo-router';
import Swords from 'lucide-react-native/icons/swords';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { useLoaded } from '../../shell/use-loaded';
import { useStore, type Store } from '../../store';
import { loadCards } from '../library/load-cards';
import { openPaywall } from '../pro/open-paywall';
import { loadLinks } from '../share/use-links';
import { closeDuel, DuelFrame } from './duel-frame';
import { UnstartedDuel } from './unstarted-duel';
import { useNewDuel } from './use-new-duel';

async function prepareDuel(
  store: Store,
  deck: Pick<Deck, 'id' | 'title'>,
  language: string
): Promise<Duel | DealDuelRefusal> {
  const { sharing, random, clock } = store.services;
  const { fitsDuelLink } = await loadLinks();
  const header = { id: store.newId(), title: deck.title };
  const dealt = dealDuelCards(
    await loadCards(store.read, deck.id, language),
    random,
    (deckSnapshot) =>
      fitsDuelLink(sharing.linkBase(), { ...header, deckSnapshot })
  );
  if (typeof dealt === 'string') return dealt;
  return createOwnDuel({ ...header, deckSnapshot: dealt }, clock.read().at);
}

export function NewDuel({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const language = useLanguage();
  const { allowed } = useNewDuel();
  const { id, title } = deck;
  const duel = useLoaded(
    useCallback(
      () => prepareDuel(store, { id, title }, language),
      [store, id, title, language]
    )
  );

  if (!allowed) {
    return (
      <DuelFrame>
        <EmptyState
          icon={Swords}
          title={t('duels.refusal.proTitle')}
          message={t('duels.refusal.pro')}
          action={{
            label: t('duels.refusal.seePro'),
            onPress: () => openPaywall('duels'),
          }}
        />
      </DuelFrame>
    );
  }
  if (!duel) return <DuelFrame />;
  if (typeof duel === 'string') {
    return (
      <DuelFrame>
        <EmptyState
          icon={Swords}
          title={t('duels.refusal.title')}
          message={t(`duels.refusal.${duel}`)}
          action={{ label: t('common.back'), onPress: closeDuel }}
        />
      </DuelFrame>
    );
  }
  return (
    <UnstartedDuel
      duel={duel}
      onStarted={() => router.setParams({ id: duel.id, deck: undefined })}
    />
  );
}
