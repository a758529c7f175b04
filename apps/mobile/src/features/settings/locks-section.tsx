import { Badge, Group, Row, Section } from '@earnstile/ui';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { PermissionBanner } from '../permission/permission-banner';
import { SettingSwitch } from './setting-switch';

export function LocksSection(): ReactNode {
  const { t } = useTranslation();
  const blocking = useApp((state) => state.blockerStatus === 'active');
  return (
    <Section title={t('common.tabs.locks')}>
      <PermissionBanner />
      <Group>
        {blocking && (
          <Row
            icon={ShieldCheck}
            title={t('settings.permission.title')}
            trailing={
              <Badge tone="right" label={t('settings.permission.on')} />
            }
          />
        )}
        <SettingSwitch
          name="skipOptionsEnabled"
          icon={LifeBuoy}
          title={t('settings.skip.title')}
          detail={t('settings.skip.about')}
        />
        <SettingSwitch
          name="websiteLocks"
          icon={Globe}
          title={t('settings.websites.title')}
          detail={t('settings.websites.about')}
        />
      </Group>
    </Section>
  );
}
