import type { ProFeature } from '@earnstile/core';
import { Banner, Box, Button, Loading, Text } from '@earnstile/ui';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Billing } from '../../services';
import { joinWithDots, useFormats } from '../../shell/locale';
import { goBack } from '../../shell/navigation';
import { showToast } from '../../shell/toast';
import { OfferPicker } from './offer-picker';
import { PaywallFrame } from './paywall-frame';
import { Pitch } from './pitch';
import { useCheckout } from './use-checkout';

interface CheckoutScreenProps {
  billing: Billing;
  feature?: ProFeature;
}

export function CheckoutScreen({
  billing,
  feature,
}: CheckoutScreenProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigation = useNavigation();
  const { offers, chosen, busy, problem, choose, run, retry } = useCheckout(
    billing,
    () => {
      showToast(t('pro.active.title'));
      // The learner may have closed the paywall while the store was busy.
      if (navigation.isFocused()) goBack();
    }
  );

  const price =
    chosen &&
    t(`pro.price.${chosen.plan}`, {
      price: money(chosen.price, chosen.currency),
    });
  const footer = (
    <>
      {problem && <Banner tone="wrong" message={t(`pro.problem.${problem}`)} />}
      {problem && problem !== 'not-found' ? (
        <Button label={t('common.retry')} onPress={retry} />
      ) : (
        <Button
          label={joinWithDots(t('pro.subscribe'), price)}
          disabled={!chosen}
          busy={busy === 'buy'}
          onPress={() => run('buy')}
        />
      )}
    </>
  );

  return (
    <PaywallFrame footer={footer}>
      <Pitch feature={feature} />
      {!offers && <Loading />}
      {offers && chosen && (
        <>
          <OfferPicker offers={offers} chosen={chosen.plan} onChoose={choose} />
          <Box tw="-mb-2">
            <Text variant="detail" color="muted" tw="text-center">
              {t('pro.terms')}
            </Text>
            <Box tw="flex-row flex-wrap justify-center">
              <Button
                variant="ghost"
                size="sm"
                label={t('pro.restore')}
                busy={busy === 'restore'}
                onPress={() => run('restore')}
              />
              <Button
                variant="ghost"
                size="sm"
                label={t('settings.privacy.title')}
                onPress={() => router.push('/settings/privacy')}
              />
            </Box>
          </Box>
        </>
      )}
    </PaywallFrame>
  );
}
