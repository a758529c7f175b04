import { Box, Press, Text, Ticket } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPicture } from '../round/card-picture';
import { openPack } from './open-pack';
import type { Pack } from './use-packs';

export function PackTile({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const { id, title, cover, cardCount } = pack;
  return (
    <Press tw="grow rounded-lg" onPress={() => openPack(id)}>
      <Ticket
        tone="plain"
        shape="tile"
        tw="grow"
        end={
          <Text variant="caption" color="muted">
            {t('packs.words', { count: cardCount })}
          </Text>
        }
      >
        <CardPicture imageUri={cover.imageUri} height={48} />
        <Box>
          <Text variant="lead">{cover.nativeName}</Text>
          <Text variant="detail" color="muted">
            {title}
          </Text>
        </Box>
      </Ticket>
    </Press>
  );
}
