import type { CardMode } from '@earnstile/core';
import { Box, Button } from '@earnstile/ui';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useRef, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { makeGap, type CardValues } from './card-values';
import { FormText } from './form-text';
import { useFieldProblem } from './use-card-form';

const AT_THE_END = { start: Infinity, end: Infinity };

const LABELS: Partial<Record<CardMode, 'statement' | 'sentence'>> = {
  truefalse: 'statement',
  gap: 'sentence',
};

export function PromptField({ mode }: { mode: CardMode }): ReactNode {
  const { t } = useTranslation();
  const { getValues, setValue, formState } = useFormContext<CardValues>();
  const change = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const selection = useRef(AT_THE_END);

  function gapSelection(): void {
    const { prompt, answer } = makeGap(getValues(), selection.current);
    selection.current = AT_THE_END;
    setValue('prompt', prompt, change);
    setValue('answer', answer, change);
  }

  return (
    <Box tw="gap-2">
      <FormText
        multiline
        name="prompt"
        label={t(`decks.card.${LABELS[mode] ?? 'prompt'}`)}
        hint={mode === 'gap' ? t('decks.card.gapHelp') : undefined}
        error={useFieldProblem('prompt')}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      {mode === 'gap' && (
        <Button
          size="sm"
          variant="quiet"
          icon={TextCursorInput}
          label={t('decks.card.makeGap')}
          onPress={gapSelection}
        />
      )}
    </Box>
  );
}
