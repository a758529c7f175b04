import { isPro } from '@earnstile/core';
import { Icon, Press, Text, Ticket } from '@earnstile/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { openPaywall } from '../pro/open-paywall';

export function PlanTicket(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const pro = useApp(({ profile }) => isPro(profile));
  const expiresAt = useApp(({ profile }) => profile.entitlement.expiresAt);
  const detail = pro
    ? expiresAt !== undefined &&
      t('settings.plan.until', { date: formats.date(expiresAt, 'dated') })
    : t('settings.plan.about');
  return (
    <Press onPress={() => openPaywall()}>
      <Ticket
        shape="slim"
        end={
          <>
            <Icon glyph={pro ? BadgeCheck : Sparkles} size={26} color="navy" />
            <Text variant="overline" color="navy" tw="pt-1">
              {t('common.pro')}
            </Text>
          </>
        }
      >
        <Text variant="overline" color="navy">
          {t('settings.plan.title')}
        </Text>
        <Text variant="heading" color="navy">
          {t(pro ? 'pro.name' : 'settings.plan.free')}
        </Text>
        {!!detail && (
          <Text variant="detail" color="navy">
            {detail}
          </Text>
        )}
      </Ticket>
    </Press>
  );
}
