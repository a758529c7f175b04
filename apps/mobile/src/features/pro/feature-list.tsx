import { Box, Card, Icon, Section, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FEATURE_ICONS, PRO_FEATURES } from './features';

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('pro.included')}>
      <Card role="list">
        {PRO_FEATURES.map((feature) => (
          <Box key={feature} role="listitem" tw="flex-row gap-3">
            <Icon glyph={FEATURE_ICONS[feature]} color="accent-ink" />
            <Text variant="detail" tw="flex-1">
              {t(`pro.feature.${feature}`)}
            </Text>
          </Box>
        ))}
      </Card>
    </Section>
  );
}
