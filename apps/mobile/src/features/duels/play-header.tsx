import {
  countDuelMisses,
  DUEL_CARDS,
  getDuelScore,
  type Duel,
  type DuelAttempt,
} from '@earnstile/core';
import { Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { LeaveGuard } from '../../shell/leave-guard';
import { PunchStrip } from '../round/punch-strip';
import { closeDuel } from './duel-frame';
import { Stopwatch } from './stopwatch';
import { MISS_PENALTY_SECONDS } from './use-time-format';

interface PlayHeaderProps {
  duel: Duel;
  attempt: DuelAttempt;
  queueIndex: number;
}

export function PlayHeader({
  duel,
  attempt,
  queueIndex,
}: PlayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const missCount = countDuelMisses(attempt);
  const running = getDuelScore(duel) === null;
  return (
    <>
      <CloseBar
        title={t('common.outOf', {
          part: queueIndex + 1,
          total: DUEL_CARDS + missCount,
        })}
        end={
          missCount > 0 && (
            <Text variant="strong" color="wrong">
              {t('duels.penalty', {
                seconds: missCount * MISS_PENALTY_SECONDS,
              })}
            </Text>
          )
        }
        onClose={closeDuel}
      />
      <PunchStrip
        size={DUEL_CARDS}
        results={attempt.results}
        showing={queueIndex}
        gold={false}
      >
        <Stopwatch
          attempt={attempt}
          running={running}
          targetTimeMs={duel.role === 'receiver' ? duel.ownerTimeMs : undefined}
        />
      </PunchStrip>
      <LeaveGuard
        enabled={running}
        title={t('duels.play.leaveTitle')}
        message={t('duels.play.leaveMessage')}
        confirmLabel={t('duels.play.leave')}
        cancelLabel={t('duels.play.stay')}
      />
    </>
  );
}
