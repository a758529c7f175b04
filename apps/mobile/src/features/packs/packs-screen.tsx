import { Section, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { PackGrid } from './pack-grid';
import { StartedPackItem } from './started-pack-item';
import { usePacks } from './use-packs';
import { VoicesNote } from './voices-note';

export function PacksScreen(): ReactNode {
  const { t } = useTranslation();
  const packs = usePacks();
  const startedPacks = packs.filter(({ progress }) => progress.seen > 0);
  const newPacks = packs.filter(({ progress }) => progress.seen === 0);
  return (
    <PushedScreen title={t('packs.title')} parent="/decks">
      <Text color="muted">{t('packs.about')}</Text>
      {startedPacks.length > 0 && (
        <Section title={t('packs.startedSection')}>
          {startedPacks.map((pack) => (
            <StartedPackItem key={pack.id} pack={pack} />
          ))}
        </Section>
      )}
      {newPacks.length > 0 && (
        <Section title={t('packs.newSection')}>
          <PackGrid packs={newPacks} />
        </Section>
      )}
      <VoicesNote />
    </PushedScreen>
  );
}
