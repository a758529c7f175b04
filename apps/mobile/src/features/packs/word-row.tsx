import type { PackEntry } from '@earnstile/content';
import { Box, IconButton, Text, tile } from '@earnstile/ui';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPicture } from '../round/card-picture';
import { playClip } from './play-clip';

export function WordRow({ entry }: { entry: PackEntry }): ReactNode {
  const { t } = useTranslation();
  const { cardId, word, headword, meaning, imageUri } = entry;
  return (
    <Box testID="word" tw="flex-row items-center gap-3 py-2.5">
      <Box aria-hidden tw={tile({ size: 'md', className: 'bg-paper-light' })}>
        {imageUri ? (
          <CardPicture imageUri={imageUri} height={30} />
        ) : (
          <Text variant="lead" color="navy">
            {word.text.charAt(0)}
          </Text>
        )}
      </Box>
      <Box tw="flex-1">
        <Box tw="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="lead">{headword}</Text>
          {!!word.reading && (
            <Text variant="detail" color="progress">
              {word.reading}
            </Text>
          )}
        </Box>
        <Text variant="detail" color="muted">
          {meaning}
        </Text>
      </Box>
      <IconButton
        filled
        icon={Volume}
        label={t('packs.listen', { word: headword })}
        onPress={() => void playClip(cardId, { playsInSilentMode: true })}
      />
    </Box>
  );
}
