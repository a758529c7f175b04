import { meaningLanguage } from '@earnstile/content';
import { Banner, Box, Button } from '@earnstile/ui';
import { useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { PushedScreen } from '../../shell/pushed-screen';
import { openStudy } from '../round/open-study';
import { LockChooser } from './lock-chooser';
import { PackTicket } from './pack-ticket';
import { usePacks } from './use-packs';
import { VoicesNote } from './voices-note';
import { WordList } from './word-list';

export function PackScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const pack = usePacks().find((candidate) => candidate.id === id);
  if (!pack) return <NotFoundScreen />;

  return (
    <PushedScreen
      title={pack.title}
      parent="/packs"
      scroll={false}
      footer={
        <Button
          icon={GraduationCap}
          label={t('common.study')}
          onPress={() => openStudy({ deckId: id })}
        />
      }
    >
      <WordList
        deckId={id}
        header={
          <Box tw="gap-4">
            <PackTicket pack={pack} />
            <LockChooser deckId={id} />
            {meaningLanguage(pack.language, language) !== language && (
              <Banner message={t('packs.inEnglish')} />
            )}
            <VoicesNote />
          </Box>
        }
      />
    </PushedScreen>
  );
}
