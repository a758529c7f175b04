import { Button, Sheet, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../store';
import { useDelayElapsed } from './use-delay-elapsed';

/** iOS cannot present a modal until an open sheet has been dismissed. */
const SHEET_DISMISS_MS = 100;

/** Reports a failed save or read. Mount it when `trouble` becomes non-null. */
export function TroubleNotice(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const trouble = useApp((state) => state.trouble);
  const canPresent = useDelayElapsed(SHEET_DISMISS_MS);
  if (!trouble) return null;

  const dismissNotice = (): void => store.state.setState({ trouble: null });
  return (
    <Sheet
      open={canPresent}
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
