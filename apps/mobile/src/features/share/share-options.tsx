import { hasStoredPicture, type CardContent, type Deck } from '@earnstile/core';
import { Badge, Banner, Group, Loading, Row, Text } from '@earnstile/ui';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Link from 'lucide-react-native/icons/link';
import Swords from 'lucide-react-native/icons/swords';
import Table from 'lucide-react-native/icons/table';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { useNewDuel } from '../duels/use-new-duel';
import { shareCsvFile, shareDeckFile } from './share-files';
import { useLinks } from './use-links';
import { shareLink, useShare } from './use-share';

interface ShareOptionsProps {
  deck: Deck;
  cards: readonly CardContent[];
  /** Called after sharing: iOS cannot present its sheet from a closing modal. */
  onDone: () => void;
}

export function ShareOptions({
  deck,
  cards,
  onDone,
}: ShareOptionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { sharing } = services;
  const links = useLinks();
  const { busy, errorMessage, runShare } = useShare(onDone);
  const { allowed: duelsAllowed, openNewDuel } = useNewDuel();
  const sharedDeck = useMemo(
    () => ({ title: deck.title, language: deck.language, cards }),
    [deck, cards]
  );
  const madeLink = useMemo(
    () => links?.deckLink(sharing.linkBase(), sharedDeck),
    [links, sharing, sharedDeck]
  );
  if (!madeLink) return <Loading />;

  const message = t('share.message', { title: deck.title });
  const omitsPictures = cards.some(hasStoredPicture);
  return (
    <>
      {!!errorMessage && <Banner tone="wrong" message={errorMessage} />}
      <Group>
        {madeLink.ok ? (
          <Row
            icon={Link}
            tone="solid"
            title={t('share.link')}
            detail={t(
              omitsPictures ? 'share.linkNoPictures' : 'share.linkAbout'
            )}
            disabled={busy}
            onPress={() =>
              void runShare(() => shareLink(sharing, message, madeLink))
            }
          />
        ) : (
          <Row
            icon={Unlink}
            title={t('share.link')}
            detail={t('share.linkTooLong')}
          />
        )}
        <Row
          icon={FileArchive}
          tone={madeLink.ok ? 'quiet' : 'solid'}
          title={t('share.file')}
          detail={t('share.fileAbout')}
          disabled={busy}
          onPress={() =>
            void runShare(() => shareDeckFile(services, sharedDeck))
          }
        />
        <Row
          icon={Table}
          title={t('share.csv')}
          detail={t('share.csvAbout')}
          disabled={busy}
          onPress={() =>
            void runShare(() => shareCsvFile(services, sharedDeck))
          }
        />
      </Group>
      <Group>
        <Row
          icon={Swords}
          tone="indigo"
          title={t('duels.challenge')}
          detail={t('duels.about')}
          trailing={
            duelsAllowed ? undefined : (
              <Badge tone="accent" label={t('common.pro')} />
            )
          }
          onPress={() => {
            onDone();
            openNewDuel(deck.id);
          }}
        />
      </Group>
      <Text variant="detail" color="muted" tw="text-center">
        {t('share.private')}
      </Text>
    </>
  );
}
