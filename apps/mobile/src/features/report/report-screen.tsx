import {
  isEmptyDay,
  mondayOf,
  plusDays,
  WEEK_LENGTH,
  weeklyReport,
} from '@earnstile/core';
import { Loading, Segmented } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { NothingYet } from '../stats/nothing-yet';
import { useRecentDays, type RecentDays } from '../stats/use-recent-days';
import { ReportBody } from './report-body';

const WEEKS = ['lastWeek', 'thisWeek'] as const;
type Week = (typeof WEEKS)[number];

function Weeks({ rows, today }: RecentDays): ReactNode {
  const { t } = useTranslation();
  const reports = {
    lastWeek: weeklyReport(rows, plusDays(today, -WEEK_LENGTH)),
    thisWeek: weeklyReport(rows, today),
  };
  const isEmptyWeek = (week: Week): boolean =>
    isEmptyDay(reports[week].week.total);
  // Monday's notice is about the week that has just ended.
  const preferLastWeek = today === mondayOf(today) || isEmptyWeek('thisWeek');
  const defaultWeek =
    preferLastWeek && !isEmptyWeek('lastWeek') ? 'lastWeek' : 'thisWeek';
  const [selectedWeek, setSelectedWeek] = useState<Week>();
  const week = selectedWeek ?? defaultWeek;
  return (
    <>
      {!isEmptyWeek('lastWeek') && (
        <Segmented
          label={t('stats.period')}
          value={week}
          options={WEEKS.map((value) => ({
            value,
            label: t(`stats.report.${value}`),
          }))}
          onChange={setSelectedWeek}
        />
      )}
      {isEmptyWeek(week) ? (
        <NothingYet />
      ) : (
        <ReportBody report={reports[week]} today={today} />
      )}
    </>
  );
}

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const recent = useRecentDays();
  return (
    <PushedScreen title={t('stats.report.title')} parent="/stats">
      {recent ? <Weeks {...recent} /> : <Loading />}
    </PushedScreen>
  );
}
