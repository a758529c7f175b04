import type { CardMode } from '@earnstile/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChoices } from './card-values';
import { FormText } from './form-text';
import { useFieldProblem } from './use-card-form';

export function AnswerField({ mode }: { mode: CardMode }): ReactNode {
  const { t } = useTranslation();
  const isMultipleChoice = hasChoices(mode);
  return (
    <FormText
      name="answer"
      tw="min-h-12"
      multiline={isMultipleChoice}
      autoCapitalize={isMultipleChoice ? 'sentences' : 'none'}
      label={t(
        isMultipleChoice ? 'decks.card.rightAnswer' : 'decks.card.answer'
      )}
      hint={isMultipleChoice ? undefined : t('decks.card.typedHelp')}
      error={useFieldProblem('answer')}
    />
  );
}
