import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from './leave-guard';

/** While `unsaved`, asks before the screen's changes are discarded. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      enabled={unsaved}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
    />
  );
}
