import { Box, Icon, Press, Text } from '@earnstile/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useFormats } from '../../shell/locale';

interface PhotoThumbnailProps {
  uri: string;
  pageNumber: number;
  onRemove: () => void;
}

export function PhotoThumbnail({
  uri,
  pageNumber,
  onRemove,
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Box tw="w-1/3 p-1">
      <Box tw="aspect-3/4 overflow-hidden rounded-md border border-line">
        <Image
          source={{ uri }}
          // Android would otherwise decode each data URI at its full size.
          resizeMethod="resize"
          aria-label={t('ai.photos.page', { number: pageNumber })}
          style={StyleSheet.absoluteFill}
        />
      </Box>
      <Box
        aria-hidden
        tw="absolute bottom-2.5 start-2.5 rounded-sm border border-line bg-card px-2"
      >
        <Text variant="detail">{formats.number(pageNumber)}</Text>
      </Box>
      <Press
        aria-label={t('ai.photos.remove', { number: pageNumber })}
        tw="absolute end-0 top-0 h-11 w-11 items-center justify-center"
        onPress={onRemove}
      >
        <Box tw="rounded-full border border-page bg-ink p-1">
          <Icon glyph={X} size={16} color="page" />
        </Box>
      </Press>
    </Box>
  );
}
