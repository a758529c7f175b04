import { Section } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AnswerField } from './answer-field';
import { hasChoices } from './card-values';
import { FormText } from './form-text';
import { ModeField } from './mode-field';
import { PairsField } from './pairs-field';
import { PictureField, type OnPicture } from './picture-field';
import { PromptField } from './prompt-field';
import { TruthField } from './truth-field';
import type { CardForm } from './use-card-form';
import { WrongAnswersField } from './wrong-answers-field';

interface CardFieldsProps {
  form: CardForm;
  /** Is handed a chosen picture, to keep until its card is saved. */
  onPicture: OnPicture;
}

/** The choice of a card's mode, and that mode's fields. */
export function CardFields({ form, onPicture }: CardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [mode, imageUri] = useWatch({
    control: form.control,
    name: ['mode', 'imageUri'],
  });
  return (
    <FormProvider {...form}>
      <ModeField />
      {(mode === 'picture' || !!imageUri) && (
        <PictureField onPicture={onPicture} />
      )}
      <PromptField mode={mode} />
      {mode === 'match' && <PairsField />}
      {mode === 'truefalse' && <TruthField />}
      {mode !== 'match' && mode !== 'truefalse' && <AnswerField mode={mode} />}
      {hasChoices(mode) && <WrongAnswersField />}
      <Section title={t('decks.card.optional')}>
        <FormText name="hint" label={t('decks.card.hint')} />
        <FormText
          multiline
          name="explanation"
          label={t('decks.card.explanation')}
          hint={t('decks.card.explanationHelp')}
        />
      </Section>
    </FormProvider>
  );
}
