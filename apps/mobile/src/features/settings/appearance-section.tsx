import { Section, Segmented } from '@earnstile/ui';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../../store';
import { saveSettings } from './actions';

const APPEARANCES = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const chosen = useApp(({ profile }) => profile.settings.appearance);
  return (
    <Section title={t('settings.appearance.title')}>
      <Segmented
        label={t('settings.appearance.title')}
        value={chosen}
        options={APPEARANCES.map((option) => ({
          ...option,
          label: t(`settings.appearance.${option.value}`),
        }))}
        onChange={(appearance) => void saveSettings(store, { appearance })}
      />
    </Section>
  );
}
