import { Box, Icon, Text } from '@earnstile/ui';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function VoicesNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box tw="flex-row gap-2.5 px-1">
      <Icon glyph={AudioLines} color="muted" />
      <Text variant="detail" color="muted" tw="flex-1">
        {t('packs.synthesised')}
      </Text>
    </Box>
  );
}
