import type { CardContent } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';

/** A card's answer in the learner's words, whatever its mode. */
export function useAnswerText(): (card: CardContent) => string {
  const { t } = useTranslation();
  return ({ mode, answer, pairs = [] }) => {
    if (mode === 'match')
      return joinWithDots(
        ...pairs.map(({ left, right }) => `${left} – ${right}`)
      );
    return mode === 'truefalse' && (answer === 'true' || answer === 'false')
      ? t(`round.${answer}`)
      : answer;
  };
}
