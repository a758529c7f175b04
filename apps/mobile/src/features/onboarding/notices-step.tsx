import { FREE_LIMITS } from '@earnstile/core';
import { Box, Button, IconTile, motion, Screen } from '@earnstile/ui';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../store';
import { switchNotices } from '../settings/actions';
import { NoticePreview } from './notice-preview';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

export function NoticesStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [isRequesting, setIsRequesting] = useState(false);

  const saveChoice = async (enabled: boolean): Promise<void> => {
    setIsRequesting(enabled);
    await switchNotices(store, enabled);
    setIsRequesting(false);
    await onNext();
  };

  const footer = (
    <>
      <Button
        label={t('onboarding.notices.allow')}
        busy={isRequesting}
        onPress={() => saveChoice(true)}
      />
      <Button
        variant="ghost"
        size="sm"
        label={t('common.notNow')}
        onPress={() => saveChoice(false)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <IconTile icon={Bell} tone="solid" size="lg" />
      <StepTitle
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
