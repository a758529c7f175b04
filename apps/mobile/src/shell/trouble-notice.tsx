import { Button, Sheet, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../store';

/** Reports a failed save or read, above any screen or sheet. */
export function TroubleNotice(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const trouble = useApp((state) => state.trouble);
  if (!trouble) return null;

  const dismissNotice = (): void => store.state.setState({ trouble: null });
  return (
    <Sheet
      open
      title={t(`common.trouble.${trouble}Title`)}
      onClose={dismissNotice}
      footer={<Button label={t('common.ok')} onPress={dismissNotice} />}
    >
      <Text role="alert" color="muted">
        {t(`common.trouble.${trouble}`)}
      </Text>
    </Sheet>
  );
}
