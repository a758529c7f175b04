import {
  MAX_CARD_LENGTH,
  MAX_PAIRS,
  MIN_PAIRS,
  type CardContent,
} from '@earnstile/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  cardFormSchema,
  toValues,
  type CardValues,
  type FormProblem,
} from './card-values';

export type CardForm = UseFormReturn<CardValues>;

export function useCardForm(card: CardContent): CardForm {
  return useForm<CardValues>({
    resolver: zodResolver(cardFormSchema),
    defaultValues: toValues(card),
  });
}

/** What is wrong with a field of the form above, in the learner's words. */
export function useFieldProblem(name: keyof CardValues): string | undefined {
  const { t } = useTranslation();
  const error = useFormState<CardValues>().errors[name];
  // The resolver files a list's own error under `root`.
  const problem = (error?.root ?? error)?.message as FormProblem | undefined;
  return (
    problem &&
    t(`decks.problem.${problem}`, {
      min: MIN_PAIRS,
      max: MAX_PAIRS,
      length: MAX_CARD_LENGTH,
    })
  );
}
