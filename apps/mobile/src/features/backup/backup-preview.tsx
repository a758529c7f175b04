import type { Deck, Lock, Profile } from '@earnstile/core';
import type { Backup } from '@earnstile/formats/backup';
import { Banner, Group, Icon, Text, Ticket } from '@earnstile/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useLoaded } from '../../shell/use-loaded';
import { useApp, useServices } from '../../store';
import { PreviewRow } from './preview-row';

interface Contents {
  profile: Profile;
  decks?: readonly Deck[];
  locks?: readonly Lock[];
  pictures?: number;
}

const LINES = [
  ['common.tabs.decks', ({ decks = [] }: Contents) => decks.length],
  [
    'backup.restore.cards',
    ({ decks = [] }: Contents) =>
      decks.reduce((sum, deck) => sum + deck.cardCount, 0),
  ],
  ['backup.restore.pictures', ({ pictures = 0 }: Contents) => pictures],
  ['common.tabs.locks', ({ locks = [] }: Contents) => locks.length],
  ['backup.restore.wallet', ({ profile }: Contents) => profile.wallet],
  ['stats.stubs', ({ profile }: Contents) => profile.stubCount],
] as const;

/** When a backup was made, and what it holds beside what it would replace. */
export function BackupPreview({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { pictures } = useServices();
  const files = useLoaded(useCallback(() => pictures.names(), [pictures]));
  const present: Contents = {
    profile: useApp((state) => state.profile),
    decks: useApp((state) => state.decks),
    locks: useApp((state) => state.locks),
    pictures: files?.length,
  };
  const { profile, collections } = backup.snapshot;
  const saved = { ...collections, profile, pictures: backup.pictures.size };

  return (
    <>
      <Ticket
        accessible
        end={<Icon glyph={ArchiveRestore} size={36} color="navy" />}
      >
        <Text variant="overline" color="navy">
          {t('backup.restore.savedOn')}
        </Text>
        <Text variant="heading" color="navy" tw="pt-1">
          {formats.date(profile.clock.at, 'dated')}
        </Text>
        <Text color="navy">{formats.time(profile.clock.at)}</Text>
      </Ticket>
      <Banner
        tone="accent"
        icon={TriangleAlert}
        message={t('backup.restore.warning')}
      />
      <Group role="table" aria-label={t('backup.title')}>
        <PreviewRow
          header
          label={t('backup.title')}
          present={t('backup.restore.onDevice')}
          saved={t('backup.restore.inBackup')}
        />
        {LINES.map(([label, count]) => (
          <PreviewRow
            key={label}
            label={t(label)}
            present={formats.number(count(present))}
            saved={formats.number(count(saved))}
          />
        ))}
      </Group>
    </>
  );
}
