import { Box, Button, IconTile, Logo, NightScreen, Text } from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdeaIllustration } from './idea-illustration';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

const WORDMARK = 'Earnstile';

const RULES = [
  { name: 'earn', icon: Check, tone: 'indigo' },
  { name: 'bonus', icon: Sparkles, tone: 'gold' },
  { name: 'spend', icon: TicketIcon, tone: 'solid' },
] as const;

export function IdeaStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NightScreen
      footer={<Button label={t('common.continue')} onPress={onNext} />}
    >
      <Box tw="flex-row items-center gap-2 pt-2">
        <Logo size={30} />
        <Text variant="lead">{WORDMARK}</Text>
      </Box>
      <StepTitle
        title={t('onboarding.idea.title')}
        detail={t('onboarding.idea.detail')}
      />
      <IdeaIllustration />
      <Box role="list" tw="gap-3">
        {RULES.map(({ name, ...iconProps }) => (
          <Box key={name} role="listitem" tw="flex-row items-center gap-3">
            <IconTile size="sm" {...iconProps} />
            <Text variant="label" tw="flex-1">
              {t(`onboarding.idea.${name}`)}
            </Text>
          </Box>
        ))}
      </Box>
    </NightScreen>
  );
}
