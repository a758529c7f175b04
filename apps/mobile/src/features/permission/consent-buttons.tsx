import { Banner, Button } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { SkipButton } from './skip-button';

/** Render below `Disclosure`. Calls `onDone` after a grant, a denial or a skip. */
export function ConsentButtons({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { blocker } = useServices();
  const [requestState, setRequestState] = useState<'pending' | 'failed'>();

  const requestPermission = (): void => {
    setRequestState('pending');
    blocker?.requestPermission().then(onDone, () => setRequestState('failed'));
  };

  return (
    <>
      {requestState === 'failed' && (
        <Banner tone="wrong" message={t('onboarding.permission.failed')} />
      )}
      <Button
        label={t('onboarding.permission.agree')}
        busy={requestState === 'pending'}
        onPress={requestPermission}
      />
      <SkipButton onPress={onDone} />
    </>
  );
}
