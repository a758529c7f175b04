import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { AnswerField } from './answer-field';
import { hasChoices } from './card-values';
import { ModeField } from './mode-field';
import { OptionalFields } from './optional-fields';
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
      <OptionalFields />
    </FormProvider>
  );
}
