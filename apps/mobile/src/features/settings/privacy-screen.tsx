import { Group, Row } from '@earnstile/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { Headline } from './headline';

const TOPICS = [
  { name: 'device', icon: Smartphone },
  { name: 'locks', icon: Lock },
  { name: 'ai', icon: Sparkles },
  { name: 'billing', icon: CreditCard },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t('settings.privacy.title')} parent="/settings">
      <Headline icon={EyeOff} title={t('settings.privacy.headline')} />
      <Group>
        {TOPICS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="accent"
            tw="items-start"
            title={t(`settings.privacy.${name}.title`)}
            detail={t(`settings.privacy.${name}.about`)}
          />
        ))}
      </Group>
    </PushedScreen>
  );
}
