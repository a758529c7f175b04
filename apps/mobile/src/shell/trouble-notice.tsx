import { Button, Sheet, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../store';

/** Tells of a failed save or read, over whichever screen it happened on. */
export function TroubleNotice(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const trouble = useApp((state) => state.trouble);
  if (!trouble) return null;

  const dismiss = (): void => store.state.setState({ trouble: null });
  return (
    <Sheet
      open
      title={t(`common.trouble.${trouble}Title`)}
      onClose={dismiss}
      footer={<Button label={t('common.ok')} onPress={dismiss} />}
    >
      <Text role="alert" color="muted">
        {t(`common.trouble.${trouble}`)}
      </Text>
    </Sheet>
  );
}
