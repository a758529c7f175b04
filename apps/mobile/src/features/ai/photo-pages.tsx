import { Box, Button, IconButton, Section, useTheme } from '@earnstile/ui';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { MAX_PHOTOS } from './plan-parts';
import type { ScanSource } from './use-scan-source';

const PICKERS = [
  { picker: 'camera', icon: Camera, label: 'ai.photos.take' },
  { picker: 'library', icon: Images, label: 'ai.photos.choose' },
] as const;

export function PhotoPages({ source }: { source: ScanSource }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { photos } = source;
  return (
    <Section title={t('ai.scan.pages', { count: photos.length })}>
      <Box tw="-m-1 flex-row flex-wrap">
        {photos.map((uri, index) => (
          <Box key={index} tw="w-1/3 p-1">
            <Image
              source={{ uri }}
              aria-label={t('ai.photos.page', { number: index + 1 })}
              style={tw('aspect-3/4 w-full rounded-md border border-line')}
            />
            <IconButton
              filled
              icon={X}
              label={t('ai.photos.remove', { number: index + 1 })}
              tw="absolute bottom-2 end-2 rounded-full"
              onPress={() => source.removePhoto(index)}
            />
          </Box>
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
