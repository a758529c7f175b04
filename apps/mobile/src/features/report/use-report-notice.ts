import { nextReportAt } from '@earnstile/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useServices } from '../../store';

const NOTICE_ID = 'weekly-report';

/** While notices are on, keeps one scheduled for the coming Monday morning. */
export function useReportNotice(): void {
  const { notifier } = useServices();
  const text = useTranslation().t('stats.report.notice');
  const at = useApp(({ profile }) =>
    profile.settings.notices ? nextReportAt(profile.clock) : null
  );
  useEffect(() => {
    const done =
      at === null
        ? notifier?.cancel(NOTICE_ID)
        : notifier?.schedule(NOTICE_ID, new Date(at), text);
    // The report is there without its notice, and the next start tries again.
    done?.catch(() => undefined);
  }, [notifier, at, text]);
}
