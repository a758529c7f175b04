import { FREE_LIMITS } from '@earnstile/core';
import { Box, Button, motion, Screen } from '@earnstile/ui';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { SkipButton } from '../permission/skip-button';
import { NoticePreview } from './notice-preview';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

export function NoticesStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const [isRequesting, setIsRequesting] = useState(false);

  const requestPermission = async (): Promise<void> => {
    setIsRequesting(true);
    // A failed request counts as a refusal; Settings can request it again.
    const granted = await notifier?.requestPermission().catch(() => false);
    setIsRequesting(false);
    await onNext({ notices: granted === true });
  };

  const footer = (
    <>
      <Button
        label={t('onboarding.notices.allow')}
        busy={isRequesting}
        onPress={requestPermission}
      />
      <SkipButton onPress={() => onNext({ notices: false })} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepTitle
        icon={Bell}
        title={t('onboarding.notices.title')}
        detail={t('onboarding.notices.detail')}
      />
      <Box aria-hidden tw="gap-3 rounded-xl bg-indigo px-4 py-8">
        <NoticePreview
          text={t('focus.done.notice', { minutes: FREE_LIMITS.focusMinutes })}
        />
        <NoticePreview text={t('stats.report.notice')} delay={motion.quick} />
      </Box>
    </Screen>
  );
}
