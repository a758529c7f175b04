import { Badge, Box, Button, Card, Row, Text } from '@earnstile/ui';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Layers from 'lucide-react-native/icons/layers';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '../../pro/open-paywall';

const INSIGHTS = [
  { name: 'hardest', icon: Dumbbell },
  { name: 'accuracy', icon: Target },
  { name: 'mastery', icon: Layers },
  { name: 'longer', icon: CalendarRange },
] as const;

/** Says what Pro adds here. It shows no figures, real or made up. */
export function InsightsTeaser(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tw="mt-1">
      <Box tw="flex-row items-start gap-3">
        <Text role="heading" aria-level={2} variant="lead" tw="flex-1 pt-0.5">
          {t('stats.insights.title')}
        </Text>
        <Badge tone="indigo" label={t('common.pro')} />
      </Box>
      <Box>
        {INSIGHTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="accent"
            tw="py-2"
            title={t(`stats.${name}.title`)}
            detail={t(`stats.${name}.about`)}
          />
        ))}
      </Box>
      <Button
        variant="outline"
        label={t('stats.insights.unlock')}
        onPress={() => openPaywall('insights')}
      />
    </Card>
  );
}
