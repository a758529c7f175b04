import { Box, Text, Ticket, tile } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPicture } from '../round/card-picture';
import type { Pack } from './use-packs';

export function PackTicket({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { cover, progress, cardCount: total } = pack;
  return (
    <Ticket
      end={
        <Box tw={tile({ size: 'lg', className: 'bg-white' })}>
          <CardPicture imageUri={cover.imageUri} height={44} />
        </Box>
      }
    >
      <Text variant="overline" color="navy">
        {t('packs.words', { count: total })}
      </Text>
      <Text variant="title" color="navy" tw="mb-2 mt-1">
        {cover.nativeName}
      </Text>
      <Text variant="detail" color="navy">
        {progress.seen > 0
          ? t('packs.seen', { part: progress.seen, total })
          : t('packs.notStarted')}
      </Text>
      {progress.mastered > 0 && (
        <Text variant="detail" color="navy">
          {t('decks.mastered', { part: progress.mastered, total })}
        </Text>
      )}
    </Ticket>
  );
}
