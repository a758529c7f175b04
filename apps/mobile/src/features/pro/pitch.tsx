import { FREE_LIMITS, type ProFeature } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import InfinitySign from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FEATURE_ICONS } from './features';
import { SeasonTicket } from './season-ticket';

const isLimited = (feature: ProFeature): feature is keyof typeof FREE_LIMITS =>
  feature in FREE_LIMITS;

/** Names what the learner was trying to do, and the free limit that it met. */
export function Pitch({ feature }: { feature?: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const reason = (): string => {
    if (!feature) return t('pro.general.detail');
    return isLimited(feature)
      ? t(`pro.free.${feature}`, { count: FREE_LIMITS[feature] })
      : t('pro.needsPro');
  };
  return (
    <>
      <SeasonTicket
        caption={t('pro.seasonTicket')}
        icon={feature ? FEATURE_ICONS[feature] : InfinitySign}
      />
      <Box tw="gap-1 py-1">
        <Text role="heading" variant="heading">
          {t(feature ? `pro.feature.${feature}` : 'pro.general.title')}
        </Text>
        <Text color="muted">{reason()}</Text>
      </Box>
    </>
  );
}
