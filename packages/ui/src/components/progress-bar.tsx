import type { ReactNode } from 'react';
import type { ColorName } from '../tokens';
import { Box } from './box';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  /** What a screen reader says. Leave it out where text beside it says so. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({
  share,
  label,
  color = 'progress',
}: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <Box
      accessible={!!label}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      tw="h-2 overflow-hidden rounded-full bg-line"
    >
      <Box
        tw={`h-2 rounded-full bg-${color}`}
        style={{ width: `${percent}%` }}
      />
    </Box>
  );
}
