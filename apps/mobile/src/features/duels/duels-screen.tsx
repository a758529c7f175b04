import { Button, EmptyState, IconButton, Loading } from '@earnstile/ui';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { PushedScreen } from '../../shell/pushed-screen';
import { useCollection } from '../../store';
import { CardList } from '../decks/card-list';
import { openPaywall } from '../pro/open-paywall';
import { DeckPicker } from './deck-picker';
import { DuelRow } from './duel-row';
import { useNewDuel } from './use-new-duel';

/** Every started duel, newest first. */
export function DuelsScreen(): ReactNode {
  const { t } = useTranslation();
  const duels = useCollection('duels');
  const { allowed, openNewDuel } = useNewDuel();
  const [pickerOpen, setPickerOpen] = useState(false);

  return (
    <PushedScreen
      scroll={!duels?.length}
      title={t('duels.title')}
      parent="/decks"
      actions={
        <IconButton
          icon={Link}
          label={t('share.receive.title')}
          onPress={() => router.push('/receive')}
        />
      }
      footer={
        <Button
          icon={Swords}
          label={joinWithDots(t('duels.new'), !allowed && t('common.pro'))}
          onPress={() => (allowed ? setPickerOpen(true) : openPaywall('duels'))}
        />
      }
    >
      {!duels && <Loading />}
      {duels?.length === 0 && (
        <EmptyState
          icon={Swords}
          title={t('duels.noneTitle')}
          message={t('duels.none')}
        />
      )}
      {!!duels?.length && (
        <CardList
          data={[...duels].reverse()}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DuelRow duel={item} />}
        />
      )}
      {pickerOpen && (
        <DeckPicker
          onClose={() => setPickerOpen(false)}
          onPick={(deckId) => {
            setPickerOpen(false);
            openNewDuel(deckId);
          }}
        />
      )}
    </PushedScreen>
  );
}
