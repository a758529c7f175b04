import {
  findDuelForResult,
  getDuelScore,
  type DuelResult,
} from '@earnstile/core';
import { EmptyState } from '@earnstile/ui';
import Swords from 'lucide-react-native/icons/swords';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoaded } from '../../shell/use-loaded';
import { useCollection, useStore } from '../../store';
import { storeDuelResult } from './actions';
import { closeDuel, DuelFrame } from './duel-frame';
import { ResultScreen } from './result-screen';
import { useTimeFormat } from './use-time-format';

/** Stores the time of a result link on its duel and shows both times. */
export function ReceivedResult({ result }: { result: DuelResult }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const formatTime = useTimeFormat();
  const duels = useCollection('duels');
  const saveOutcome = useLoaded(
    useCallback(() => storeDuelResult(store, result), [store, result])
  );
  if (!duels || !saveOutcome) return <DuelFrame />;

  const receiverTime = formatTime(result.receiverTimeMs);
  const duel = findDuelForResult(duels, result);
  const score = duel && getDuelScore(duel);
  if (duel && score) {
    const isLaterResult =
      duel.state === 'played' && duel.receiverTimeMs !== result.receiverTimeMs;
    const notice = t('duels.result.laterResult', { time: receiverTime });
    return (
      <ResultScreen
        duel={duel}
        score={score}
        notice={isLaterResult ? notice : undefined}
      />
    );
  }
  return (
    <DuelFrame>
      <EmptyState
        icon={Swords}
        title={t('duels.result.unknownTitle')}
        message={t('duels.result.unknown', {
          title: result.title,
          ownerTime: formatTime(result.ownerTimeMs),
          receiverTime,
        })}
        action={{ label: t('common.done'), onPress: closeDuel }}
      />
    </DuelFrame>
  );
}
