import { Banner, Button } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';

/** Goes with the disclosure. `onDone` follows any answer, the system's or a "Not now". */
export function ConsentButtons({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { blocker } = useServices();
  const [request, setRequest] = useState<'asking' | 'failed'>();

  const ask = (): void => {
    setRequest('asking');
    blocker?.requestPermission().then(onDone, () => setRequest('failed'));
  };

  return (
    <>
      {request === 'failed' && (
        <Banner tone="wrong" message={t('onboarding.permission.failed')} />
      )}
      <Button
        label={t('onboarding.permission.agree')}
        busy={request === 'asking'}
        onPress={ask}
      />
      <Button
        variant="ghost"
        size="sm"
        label={t('common.notNow')}
        onPress={onDone}
      />
    </>
  );
}
