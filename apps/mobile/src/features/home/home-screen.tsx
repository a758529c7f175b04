import { noonOf, streakOn } from '@earnstile/core';
import { Badge, Press } from '@earnstile/ui';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { TabScreen } from '../../shell/tab-screen';
import { useApp } from '../../store';
import { ExamCard } from '../decks/exam-card';
import { PausedNotice } from '../locks/paused-notice';
import { PermissionBanner } from '../permission/permission-banner';
import { WalletTicket } from '../wallet/wallet-ticket';
import { ActiveLocks } from './active-locks';
import { Shortcuts } from './shortcuts';
import { UpNext } from './up-next';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useApp((state) => state.profile.clock.date);
  const count = streakOn(
    useApp((state) => state.profile.streak),
    today
  );
  return (
    <TabScreen
      overline={formats.date(noonOf(today), 'fullDay')}
      title={t('home.today')}
      actions={
        <Press
          testID="streak"
          aria-label={t('stats.reading', {
            label: t('stats.streak.title'),
            value: t('common.days', { count }),
          })}
          tw="min-h-11 justify-center"
          onPress={() => router.navigate('/stats')}
        >
          <Badge
            icon={Flame}
            iconColor={count > 0 ? 'accent' : 'muted'}
            label={t('common.days', { count })}
            tw="bg-card"
          />
        </Press>
      }
    >
      <Press onPress={() => router.push('/wallet')}>
        <WalletTicket />
      </Press>
      <Shortcuts />
      <PermissionBanner />
      <PausedNotice />
      <UpNext />
      <ExamCard />
      <ActiveLocks />
    </TabScreen>
  );
}
