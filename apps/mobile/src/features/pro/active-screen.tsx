import { Box, Button, Text } from '@earnstile/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import { useApp } from '../../store';
import { PaywallFrame } from './paywall-frame';
import { SeasonTicket } from './season-ticket';

export function ActiveScreen(): ReactNode {
  const { t } = useTranslation();
  const plan = useApp(({ profile }) => profile.entitlement.plan);
  return (
    <PaywallFrame footer={<Button label={t('common.done')} onPress={goBack} />}>
      <SeasonTicket
        caption={t(plan ? `pro.active.${plan}` : 'pro.seasonTicket')}
        icon={BadgeCheck}
      />
      <Box tw="gap-1 py-1">
        <Text role="heading" variant="heading">
          {t('pro.active.title')}
        </Text>
        <Text color="muted">{t('pro.active.manage')}</Text>
      </Box>
    </PaywallFrame>
  );
}
