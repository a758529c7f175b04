import { getReportNoticeTime } from '@earnstile/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useServices } from '../../store';

const NOTICE_ID = 'weekly-report';

/** While `settings.notices` is on, keeps the next report's notice scheduled. */
export function useReportNotice(): void {
  const { notifier } = useServices();
  const text = useTranslation().t('stats.report.notice');
  const noticeTime = useApp(({ profile: { settings, clock, streak } }) =>
    settings.notices ? getReportNoticeTime(clock, streak.lastDay) : null
  );
  useEffect(() => {
    const request =
      noticeTime === null
        ? notifier?.cancel(NOTICE_ID)
        : notifier?.schedule(NOTICE_ID, new Date(noticeTime), text);
    // A rejection is not fatal: the effect retries on the next app start.
    request?.catch(() => undefined);
  }, [notifier, noticeTime, text]);
}
