import {
  countDuelMisses,
  SECOND,
  type Duel,
  type DuelAttempt,
  type DuelScore,
} from '@earnstile/core';
import { Badge, Banner, Box, Button } from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { useHaptics } from '../../shell/use-haptics';
import { TapGuard } from '../round/tap-guard';
import { closeDuel, DuelFrame } from './duel-frame';
import { Headline } from './headline';
import { SendButton } from './send-button';
import { TimeTickets } from './time-tickets';
import { MISS_PENALTY_SECONDS } from './use-time-format';

function MissBadge({ attempt }: { attempt: DuelAttempt }): ReactNode {
  const { t } = useTranslation();
  const count = countDuelMisses(attempt);
  if (count === 0) {
    return (
      <Badge
        icon={Check}
        iconColor="right"
        label={t('duels.result.noMisses')}
      />
    );
  }
  return (
    <Badge
      icon={RotateCcw}
      iconColor="accent-ink"
      label={joinWithDots(
        t('wallet.misses', { count }),
        t('duels.penalty', { seconds: count * MISS_PENALTY_SECONDS })
      )}
    />
  );
}

interface ResultScreenProps {
  duel: Duel;
  score: DuelScore;
  notice?: string;
}

export function ResultScreen({
  duel,
  score,
  notice,
}: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { outcome } = score;
  const waiting = outcome === 'waiting';
  const hasLinkToSend = waiting || duel.role === 'receiver';

  useEffect(() => {
    if (outcome === 'won') playHaptic('success');
  }, [outcome, playHaptic]);

  return (
    <DuelFrame
      testID="duel-result"
      footer={
        <TapGuard tw="gap-3">
          {hasLinkToSend ? (
            <SendButton duel={duel} score={score} />
          ) : (
            <Button label={t('common.done')} onPress={closeDuel} />
          )}
        </TapGuard>
      }
    >
      {!!notice && <Banner message={notice} />}
      <Box tw="grow items-center justify-center gap-7">
        <Headline
          deckTitle={duel.title}
          title={t(
            waiting ? 'duels.result.timeSet' : `duels.status.${outcome}`
          )}
          detail={t(`duels.result.${outcome}`, {
            seconds: score.marginMs / SECOND,
          })}
        />
        <TimeTickets score={score} />
        {duel.attempt && <MissBadge attempt={duel.attempt} />}
      </Box>
    </DuelFrame>
  );
}
