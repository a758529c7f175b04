import { isPro } from '@earnstile/core';
import { Banner, Button } from '@earnstile/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import { useApp, useServices } from '../../store';
import { ActiveScreen } from './active-screen';
import { CheckoutScreen } from './checkout-screen';
import { PRO_FEATURES } from './features';
import { PaywallFrame } from './paywall-frame';
import { Pitch } from './pitch';

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const pro = useApp(({ profile }) => isPro(profile));
  const params = useLocalSearchParams();
  const feature = PRO_FEATURES.find((name) => name === params.feature);

  if (pro) return <ActiveScreen />;
  if (billing) return <CheckoutScreen billing={billing} feature={feature} />;
  return (
    <PaywallFrame footer={<Button label={t('common.back')} onPress={goBack} />}>
      <Pitch feature={feature} />
      <Banner message={t('pro.noStore')} />
    </PaywallFrame>
  );
}
