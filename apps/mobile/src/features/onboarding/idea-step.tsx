import {
  Box,
  Button,
  Logo,
  NightScreen,
  Text,
  ThemeProvider,
  useTheme,
} from '@earnstile/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleTickets } from './rule-tickets';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

const APP_NAME = 'Earnstile';

export function IdeaStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  return (
    <NightScreen
      footer={
        <>
          <Button label={t('common.continue')} onPress={() => onNext()} />
          <Button
            size="sm"
            variant="ghost"
            label={t('backup.restore.title')}
            onPress={() => router.push('/settings/restore')}
          />
        </>
      }
    >
      <Box tw="flex-row items-center gap-2 pt-2">
        <Logo size={30} />
        <Text variant="lead">{APP_NAME}</Text>
      </Box>
      <StepTitle
        title={t('onboarding.idea.title')}
        detail={t('onboarding.idea.detail')}
      />
      {/* The light scheme makes the plain ticket white on the dark backdrop. */}
      <ThemeProvider scheme="light" locale={locale}>
        <RuleTickets />
      </ThemeProvider>
      <Text variant="detail" color="muted" tw="-mb-3 text-center">
        {t('onboarding.idea.private')}
      </Text>
    </NightScreen>
  );
}
