import { cleanShare, type DayFigures } from '@earnstile/core';
import { Box, Figure } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useMeasure } from './use-measure';

const SHOWN = ['clean', 'walkAways', 'spent', 'focus'] as const;

export function PeriodFigures({ total }: { total: DayFigures }): ReactNode {
  const formats = useFormats();
  const measure = useMeasure();
  return (
    <Box tw="flex-row flex-wrap gap-3">
      {SHOWN.map((name) => {
        const { label, value } = measure(name, total);
        const share = name === 'clean' ? cleanShare(total) : null;
        return (
          <Figure
            key={name}
            testID={`stats-${name}`}
            value={value}
            label={joinWithDots(
              label,
              share !== null && formats.percent(share)
            )}
          />
        );
      })}
    </Box>
  );
}
