import { Group, Row } from '@earnstile/ui';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** The string that names the platform's permission, and says why it is needed. */
export const PERMISSION_REASON =
  Platform.OS === 'ios'
    ? 'onboarding.permission.screenTime'
    : 'onboarding.permission.accessibility';

const POINTS = [
  { name: 'apps', icon: Smartphone, tone: 'quiet' },
  { name: 'sites', icon: Globe, tone: 'quiet' },
  { name: 'private', icon: ShieldCheck, tone: 'right' },
] as const;

/** What blocking reads. It is shown before every request for the permission. */
export function Disclosure(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group>
      {POINTS.map(({ name, ...look }) => (
        <Row
          key={name}
          title={t(`onboarding.permission.${name}.title`)}
          detail={t(`onboarding.permission.${name}.detail`)}
          {...look}
        />
      ))}
    </Group>
  );
}
