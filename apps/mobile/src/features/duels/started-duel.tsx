import { getDuelQueue, getDuelScore, type Duel } from '@earnstile/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { useStore } from '../../store';
import { CardScreen } from '../round/card-screen';
import { storeDuelAnswer } from './actions';
import { PlayHeader } from './play-header';
import { ResultScreen } from './result-screen';
import { MISS_PENALTY_SECONDS } from './use-time-format';

/** A stored duel: the remaining cards of its attempt, then its result. */
export function StartedDuel({ duel }: { duel: Duel }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  // Keeps an answered card on screen while its feedback is displayed.
  const [feedbackIndex, setFeedbackIndex] = useState<number | null>(null);
  const { attempt } = duel;
  const queueIndex = feedbackIndex ?? attempt?.results.length ?? 0;
  const card = getDuelQueue(duel)[queueIndex];

  async function submitAnswer(correct: boolean): Promise<boolean> {
    setFeedbackIndex(queueIndex);
    const answer = { duelId: duel.id, queueIndex, correct };
    const saved = (await storeDuelAnswer(store, answer)) === 'saved';
    if (!saved) setFeedbackIndex(null);
    return saved;
  }

  if (attempt && card) {
    return (
      <CardScreen
        header={
          <PlayHeader duel={duel} attempt={attempt} queueIndex={queueIndex} />
        }
        showing={queueIndex}
        card={card}
        deck={duel.deckSnapshot}
        deckTitle={duel.title}
        missNote={t('duels.play.missNote', { seconds: MISS_PENALTY_SECONDS })}
        onAnswer={submitAnswer}
        onNext={() => setFeedbackIndex(null)}
      />
    );
  }
  const score = getDuelScore(duel);
  return score ? (
    <ResultScreen duel={duel} score={score} />
  ) : (
    <NotFoundScreen />
  );
}
