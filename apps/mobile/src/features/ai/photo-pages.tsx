import { Box, Button, Section } from '@earnstile/ui';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoThumbnail } from './photo-thumbnail';
import { MAX_PHOTOS } from './plan-parts';
import type { ScanSource } from './use-scan-source';

const PICKERS = [
  { picker: 'camera', icon: Camera, label: 'ai.photos.take' },
  { picker: 'library', icon: Images, label: 'ai.photos.choose' },
] as const;

export function PhotoPages({ source }: { source: ScanSource }): ReactNode {
  const { t } = useTranslation();
  const { photos } = source;
  return (
    <Section title={t('ai.scan.pages', { count: photos.length })}>
      <Box tw="-m-1 flex-row flex-wrap">
        {photos.map((uri, index) => (
          <PhotoThumbnail
            key={index}
            uri={uri}
            pageNumber={index + 1}
            onRemove={() => source.removePhoto(index)}
          />
        ))}
      </Box>
      {photos.length < MAX_PHOTOS && (
        <Box tw="flex-row flex-wrap gap-2">
          {PICKERS.map(({ picker, icon, label }) => (
            <Button
              key={picker}
              size="sm"
              variant="quiet"
              tw="max-w-full grow"
              icon={icon}
              label={t(label)}
              busy={source.busy === picker}
              onPress={() => source.pick(picker)}
            />
          ))}
        </Box>
      )}
    </Section>
  );
}
