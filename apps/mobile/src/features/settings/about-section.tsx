import { Box, Group, Logo, Row, Section, Text } from '@earnstile/ui';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import config from '../../../app.json';

const { name, version } = config.expo;

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <Group>
        <Row
          icon={EyeOff}
          title={t('settings.privacy.title')}
          detail={t('settings.privacy.headline')}
          onPress={() => router.push('/settings/privacy')}
        />
        <Row
          icon={Heart}
          title={t('settings.credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
      </Group>
      <Box accessible tw="items-center pt-3">
        <Logo size={44} />
        <Text variant="strong">{name}</Text>
        <Text variant="detail" color="muted">
          {t('settings.version', { version })}
        </Text>
      </Box>
    </Section>
  );
}
