import type { CardMode } from '@earnstile/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChoices } from './card-values';
import { FormText } from './form-text';
import { useFieldProblem } from './use-card-form';

export function AnswerField({ mode }: { mode: CardMode }): ReactNode {
  const { t } = useTranslation();
  const chosen = hasChoices(mode);
  return (
    <FormText
      name="answer"
      multiline={chosen}
      autoCapitalize={chosen ? 'sentences' : 'none'}
      label={t('decks.card.answer')}
      hint={chosen ? undefined : t('decks.card.typedHelp')}
      error={useFieldProblem('answer')}
    />
  );
}
