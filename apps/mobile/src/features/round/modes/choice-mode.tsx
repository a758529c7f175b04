import { dealChoices } from '@earnstile/core';
import { Box } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../store';
import { tileStateOf } from './answer-tile';
import { CardFace } from './card-face';
import { ChoiceOption } from './choice-option';
import type { ModeProps } from './mode';
import { numberKeys } from './number-keys';
import { TypedMode } from './typed-mode';

const COMPACT_OPTION_LENGTH = 70;
/** A card with no wrong option is typed instead, up to this answer length. */
const MAX_TYPED_FALLBACK_LENGTH = 30;

/** Multiple choice, with or without a picture. */
export function ChoiceMode({
  deck,
  onAnswer,
  ...faceProps
}: ModeProps): ReactNode {
  const { card, verdict } = faceProps;
  const { random } = useServices();
  const [options] = useState(() => dealChoices(card, deck, random));
  const compact = options.some(
    (option) => option.length > COMPACT_OPTION_LENGTH
  );
  const selectOption = (picked: string): void =>
    onAnswer({ right: picked === card.answer, picked });

  if (options.length === 1 && card.answer.length <= MAX_TYPED_FALLBACK_LENGTH) {
    return <TypedMode {...faceProps} deck={deck} onAnswer={onAnswer} />;
  }
  return (
    <Box tw="grow gap-2.5" {...numberKeys(options, selectOption)}>
      <CardFace {...faceProps} />
      {options.map((option, index) => {
        const state = tileStateOf(option, verdict);
        // After a miss the unselected options give their space to `MissPanel`.
        if (verdict?.right === false && state === 'idle') return null;
        return (
          <ChoiceOption
            key={option}
            text={option}
            index={index}
            state={state}
            compact={compact}
            onSelect={selectOption}
          />
        );
      })}
    </Box>
  );
}
