import { examPace, type LocalDate } from '@earnstile/core';
import { Badge } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';

interface PaceBadgeProps {
  date: LocalDate;
  unmastered: number;
}

/** What an exam on `date` asks of each day. */
export function PaceBadge({ date, unmastered }: PaceBadgeProps): ReactNode {
  const { t } = useTranslation();
  const today = useApp((state) => state.profile.clock.date);
  const pace = examPace(today, date, unmastered);
  if (pace === 'passed') return <Badge label={t('decks.exam.passed')} />;
  return pace > 0 ? (
    <Badge label={t('decks.exam.pace', { count: pace })} />
  ) : (
    <Badge tone="right" label={t('decks.exam.ready')} />
  );
}
