import type { Deck } from '@earnstile/core';
import {
  Box,
  Button,
  Card,
  EmptyState,
  Group,
  IconTile,
  Row,
  Section,
} from '@earnstile/ui';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../shell/tab-screen';
import { useApp } from '../../store';
import { useDeckProgress, useLibrary } from '../library/use-library';
import { FriendsSection } from '../share/friends-section';
import { DeckItem } from './deck-item';
import { openCreate } from './open-deck';
import { ThemedDeckItem } from './themed-deck-item';

export function DecksScreen(): ReactNode {
  const { t } = useTranslation();
  const own = useApp((state) => state.decks);
  const examDates = useApp((state) => state.profile.examDates);
  const progressOf = useDeckProgress();
  const builtIn = useLibrary().filter((deck) => !own.includes(deck));

  const inUse = ({ id, source }: Deck): boolean =>
    source === 'essentials' || progressOf(id).seen > 0 || id in examDates;
  const themed = builtIn.filter(
    (deck) => deck.source === 'pro_pack' && !inUse(deck)
  );
  const item = (deck: Deck): ReactNode => (
    <DeckItem key={deck.id} deck={deck} progress={progressOf(deck.id)} />
  );

  return (
    <TabScreen
      title={t('common.tabs.decks')}
      footer={
        <Button
          icon={Plus}
          label={t('decks.new')}
          onPress={() => openCreate()}
        />
      }
    >
      <Section title={t('decks.yours')}>
        {own.map(item).reverse()}
        {own.length === 0 && (
          <Card tw="py-0">
            <EmptyState
              icon={Layers}
              title={t('decks.noneTitle')}
              message={t('decks.none')}
            />
          </Card>
        )}
      </Section>
      <Section title={t('decks.builtIn')}>
        {builtIn.filter(inUse).map(item)}
        <Group>
          <Row
            leading={<IconTile icon={Languages} tone="indigo" />}
            title={t('packs.title')}
            detail={t('decks.packsAbout')}
            onPress={() => router.push('/packs')}
          />
        </Group>
      </Section>
      <FriendsSection />
      {themed.length > 0 && (
        <Section title={t('decks.themed')}>
          <Box tw="flex-row flex-wrap gap-2.5">
            {themed.map((deck) => (
              <ThemedDeckItem
                key={deck.id}
                deck={deck}
                progress={progressOf(deck.id)}
              />
            ))}
          </Box>
        </Section>
      )}
    </TabScreen>
  );
}
