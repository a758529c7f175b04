import { noonOf, type LocalDate } from '@earnstile/core';
import { Box, IconButton, LiveText, Text } from '@earnstile/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { weekStart } from '../../device/week-start';
import { useFormats } from '../../shell/locale';
import { CalendarDay } from './calendar-day';
import { firstOfMonth, monthGrid } from './month-grid';

export interface CalendarProps {
  /** No earlier day can be picked. */
  today: LocalDate;
  value?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function Calendar(props: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [month, setMonth] = useState(firstOfMonth(props.value ?? props.today));
  const weeks = monthGrid(month, weekStart());
  return (
    // Wider than the sheet's padding, for seven 44-point days on a small phone.
    <Box tw="-mx-4">
      <Box tw="flex-row items-center ps-4 pe-1">
        <LiveText variant="strong" tw="flex-1">
          {formats.date(noonOf(month), 'month')}
        </LiveText>
        <IconButton
          directional
          icon={ChevronLeft}
          label={t('decks.exam.previousMonth')}
          disabled={month <= props.today}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <IconButton
          directional
          icon={ChevronRight}
          label={t('decks.exam.nextMonth')}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </Box>
      <Box aria-hidden tw="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            tw="flex-1 text-center"
          >
            {formats.date(noonOf(date), 'weekdayNarrow')}
          </Text>
        ))}
      </Box>
      {weeks.map((week) => (
        <Box key={week[0]} tw="min-h-11 flex-row">
          {week.map((date) => (
            <Box key={date} tw="flex-1 items-center">
              {firstOfMonth(date) === month && (
                <CalendarDay date={date} {...props} />
              )}
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}
