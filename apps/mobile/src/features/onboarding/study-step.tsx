import { Button, Screen } from '@earnstile/ui';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../permission/permission-banner';
import { SkipButton } from '../permission/skip-button';
import { openStudy } from '../round/open-study';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

/** The last step when `services.blocker` is absent. */
export function StudyStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const startStudy = async (): Promise<void> => {
    if (await onNext()) openStudy();
  };
  const footer = (
    <>
      <Button label={t('common.study')} onPress={startStudy} />
      <SkipButton onPress={() => onNext()} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepTitle
        icon={GraduationCap}
        title={t('onboarding.study.title')}
        detail={t('onboarding.study.detail')}
      />
      <PermissionBanner />
    </Screen>
  );
}
