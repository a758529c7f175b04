import { changeSettings } from '@earnstile/core';
import { SwitchRow, type Glyph } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../../store';
import { saveSettings } from './actions';

interface SettingSwitchProps {
  name: 'haptics' | 'sound' | 'skipOptionsEnabled' | 'websiteLocks';
  icon: Glyph;
  title: string;
  detail?: string;
}

export function SettingSwitch({
  name,
  detail,
  ...row
}: SettingSwitchProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const checked = useApp(({ profile }) => profile.settings[name]);
  const patch = { [name]: !checked };
  const held = useApp(
    ({ profile }) => changeSettings(profile, patch) === 'focus'
  );
  return (
    <SwitchRow
      {...row}
      detail={held ? t('settings.inFocus') : detail}
      checked={checked}
      disabled={held}
      onChange={() => void saveSettings(store, patch)}
    />
  );
}
