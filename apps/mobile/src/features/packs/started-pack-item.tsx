import { Press, ProgressBar, Text, Ticket } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { CardPicture } from '../round/card-picture';
import { openPack } from './open-pack';
import type { Pack } from './use-packs';

export function StartedPackItem({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { id, title, cover, progress, cardCount } = pack;
  return (
    <Press tw="rounded-lg" onPress={() => openPack(id)}>
      <Ticket
        tone="plain"
        shape="slim"
        end={<CardPicture imageUri={cover.imageUri} height={48} />}
      >
        <Text variant="lead">{cover.nativeName}</Text>
        <Text variant="detail" color="muted" tw="mb-2">
          {joinWithDots(
            title,
            t('packs.seen', { part: progress.seen, total: cardCount })
          )}
        </Text>
        <ProgressBar share={progress.seen / cardCount} />
      </Ticket>
    </Press>
  );
}
