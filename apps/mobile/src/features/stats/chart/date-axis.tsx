import { noonOf, WEEK_LENGTH, type LocalDate } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useFormats } from '../../../shell/locale';

/** A letter under each day of a week; else the first, middle and last dates. */
export function DateAxis({
  dates,
}: {
  dates: readonly LocalDate[];
}): ReactNode {
  const formats = useFormats();
  const week = dates.length <= WEEK_LENGTH;
  const marked = [0, Math.floor(dates.length / 2), dates.length - 1];
  return (
    <Box aria-hidden tw="flex-row justify-between pt-1.5">
      {dates
        .filter((_, index) => week || marked.includes(index))
        .map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            tw={week ? 'flex-1 text-center' : 'shrink'}
          >
            {formats.date(noonOf(date), week ? 'weekdayNarrow' : 'day')}
          </Text>
        ))}
    </Box>
  );
}
