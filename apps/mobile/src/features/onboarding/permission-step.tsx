import { Screen } from '@earnstile/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentButtons } from '../permission/consent-buttons';
import { Disclosure, PERMISSION_REASON } from '../permission/disclosure';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

export function PermissionStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header} footer={<ConsentButtons onDone={() => onNext()} />}>
      <StepTitle
        icon={Lock}
        title={t('onboarding.permission.title')}
        detail={t(PERMISSION_REASON)}
      />
      <Disclosure />
    </Screen>
  );
}
