import {
  streakCalendar,
  streakOn,
  type CalendarDay as Day,
} from '@earnstile/core';
import { Box, Card, IconTile, Section, Text } from '@earnstile/ui';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { CalendarDay } from './calendar-day';
import { DateAxis } from './chart/date-axis';
import { Legend } from './chart/legend';
import { useDateRange } from './use-date-range';
import type { RecentDays } from './use-recent-days';

const isInStreak = (day?: Day): boolean =>
  day?.mark === 'played' || day?.mark === 'forgiven';

export const StreakCard = memo(function StreakCard({
  rows,
  today,
}: RecentDays): ReactNode {
  const { t } = useTranslation();
  const current = useApp(({ profile }) => streakOn(profile.streak, today));
  const best = useApp(({ profile }) => profile.streak.best);
  const weeks = streakCalendar(rows, today);
  const dateRange = useDateRange({
    from: weeks[0]?.[0]?.date ?? today,
    to: today,
  });
  return (
    <Section title={t('stats.streak.title')}>
      <Card testID="streak-card">
        <Box accessible tw="flex-row flex-wrap items-center gap-x-3">
          <IconTile icon={Flame} tone={current > 0 ? 'accent' : 'quiet'} />
          <Box tw="shrink grow">
            <Text testID="stats-streak" variant="figure">
              {t('common.days', { count: current })}
            </Text>
            <Text variant="detail" color="muted">
              {t('stats.streak.best', { count: best })}
            </Text>
          </Box>
          <Text variant="caption" color="muted" tw="self-start pt-1">
            {dateRange}
          </Text>
        </Box>
        <Box tw="gap-2">
          <DateAxis dates={weeks[0]?.map(({ date }) => date) ?? []} />
          {weeks.map((week) => (
            <Box key={week[0]?.date} tw="flex-row">
              {week.map((day, index) => (
                <CalendarDay
                  key={day.date}
                  {...day}
                  joins={{
                    before: isInStreak(day) && isInStreak(week[index - 1]),
                    after: isInStreak(day) && isInStreak(week[index + 1]),
                  }}
                />
              ))}
            </Box>
          ))}
        </Box>
        <Box tw="gap-1 border-t border-line pt-3">
          <Legend
            keys={[
              { dot: 'bg-accent', label: t('stats.streak.played') },
              { dot: 'bg-progress', label: t('stats.streak.forgiven') },
            ]}
          />
          <Text variant="detail" color="muted">
            {t('stats.streak.rule')}
          </Text>
        </Box>
      </Card>
    </Section>
  );
});
