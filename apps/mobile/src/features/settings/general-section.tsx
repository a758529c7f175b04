import { LANGUAGE_NAMES } from '@earnstile/i18n';
import { Group, Row, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { NoticesSwitch } from './notices-switch';
import { SettingSwitch } from './setting-switch';

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('settings.general')}>
      <Group>
        <Row
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => router.push('/settings/language')}
        />
        <SettingSwitch
          name="haptics"
          icon={Vibrate}
          title={t('settings.haptics')}
        />
        <SettingSwitch
          name="sound"
          icon={Volume}
          title={t('settings.sound.title')}
          detail={t('settings.sound.about')}
        />
        <NoticesSwitch />
      </Group>
    </Section>
  );
}
