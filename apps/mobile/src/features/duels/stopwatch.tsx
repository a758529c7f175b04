import {
  DUEL_RESOLUTION_MS,
  getAttemptTimeMs,
  type DuelAttempt,
} from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { useTimeFormat } from './use-time-format';

interface StopwatchProps {
  attempt: DuelAttempt;
  running: boolean;
  targetTimeMs?: number;
}

/** The interval only refreshes the display; the time comes from `attempt`. */
export function Stopwatch({
  attempt,
  running,
  targetTimeMs,
}: StopwatchProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatTime = useTimeFormat();
  const [reading, setReading] = useState(() => clock.read());

  useEffect(() => {
    const interval = setInterval(
      () => setReading(clock.read()),
      DUEL_RESOLUTION_MS
    );
    return () => clearInterval(interval);
  }, [clock]);

  const timeMs = getAttemptTimeMs(attempt, running ? reading : attempt.clock);
  return (
    <Box accessible role="timer" tw="items-end">
      <Text testID="stopwatch" variant="figure">
        {formatTime(timeMs)}
      </Text>
      {targetTimeMs !== undefined && (
        <Text variant="caption" color="accent-ink" tw="text-end">
          {t('duels.play.toBeat', { time: formatTime(targetTimeMs) })}
        </Text>
      )}
    </Box>
  );
}
