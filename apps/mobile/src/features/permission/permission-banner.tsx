import { Banner, Sheet, Text } from '@earnstile/ui';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { ConsentButtons } from './consent-buttons';
import { Disclosure, PERMISSION_REASON } from './disclosure';

/** Says why locks are inactive, and offers the permission. Nothing while active. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useApp((state) => state.blockerStatus);
  const [disclosing, setDisclosing] = useState(false);
  if (status === 'active') return null;

  const close = (): void => setDisclosing(false);
  const offer = status !== 'unavailable' && {
    tone: 'accent' as const,
    action: {
      label: t('onboarding.banner.action'),
      onPress: () => setDisclosing(true),
    },
  };
  return (
    <>
      <Banner
        icon={ShieldOff}
        title={t('onboarding.banner.title')}
        message={t(`onboarding.banner.${status}`)}
        {...offer}
      />
      <Sheet
        open={disclosing}
        title={t('onboarding.permission.title')}
        onClose={close}
        footer={<ConsentButtons onDone={close} />}
      >
        <Text color="muted">{t(PERMISSION_REASON)}</Text>
        <Disclosure />
      </Sheet>
    </>
  );
}
