import { CARD_MODES, type CardMode } from '@earnstile/core';
import { OptionGrid, type Glyph } from '@earnstile/ui';
import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardValues } from './card-values';
import { getDefaultPrompt } from './default-prompt';

const ICONS: Record<CardMode, Glyph> = {
  choice: ListChecks,
  typed: Keyboard,
  truefalse: ToggleLeft,
  gap: TextCursorInput,
  match: Shuffle,
  picture: Image,
};

export function ModeField(): ReactNode {
  const { t } = useTranslation();
  const { clearErrors, getValues, setValue } = useFormContext<CardValues>();
  const { field } = useController<CardValues, 'mode'>({ name: 'mode' });

  /** Also applies the default prompt of `mode`, unless the prompt is custom. */
  function selectMode(mode: CardMode): void {
    const prompt = getValues('prompt');
    if (prompt === '' || prompt === getDefaultPrompt(t, field.value)) {
      setValue('prompt', getDefaultPrompt(t, mode));
    }
    field.onChange(mode);
    clearErrors();
  }

  return (
    <OptionGrid
      label={t('decks.card.mode')}
      options={CARD_MODES.map((mode) => ({
        value: mode,
        icon: ICONS[mode],
        label: t(`decks.mode.${mode}`),
      }))}
      value={field.value}
      onChange={selectMode}
    />
  );
}
