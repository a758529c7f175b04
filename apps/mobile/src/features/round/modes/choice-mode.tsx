import { dealChoices } from '@earnstile/core';
import { Box, Press, Text } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useFormats } from '../../../shell/locale';
import { useServices } from '../../../store';
import { answerTile, tileStateOf } from './answer-tile';
import { CardFace } from './card-face';
import type { ModeProps } from './mode';
import { numberKeys } from './number-keys';
import { VerdictIcon } from './verdict-icon';

const LONG_OPTION = 70;

/** Multiple choice, with or without a picture. */
export function ChoiceMode({ deck, onAnswer, ...face }: ModeProps): ReactNode {
  const { card, verdict } = face;
  const { random } = useServices();
  const formats = useFormats();
  const [options] = useState(() => dealChoices(card, deck, random));
  const wordy = options.some((option) => option.length > LONG_OPTION);
  const pick = (picked: string): void =>
    onAnswer({ right: picked === card.answer, picked });

  return (
    <Box tw="grow gap-2.5" {...numberKeys(options, pick)}>
      <CardFace {...face} />
      {options.map((option, index) => {
        const state = tileStateOf(option, verdict);
        // After a miss only the pick stays, to make room for the right answer.
        if (verdict?.right === false && state === 'idle') return null;
        return (
          <Press
            key={option}
            testID="option"
            aria-label={option}
            disabled={verdict !== null}
            tw={answerTile({ state, className: 'flex-row gap-3 px-3.5' })}
            onPress={() => pick(option)}
          >
            <Box
              tw={`min-h-7 min-w-7 items-center justify-center rounded-sm ${state === 'idle' ? 'bg-quiet' : ''}`}
            >
              {state === 'idle' ? (
                <Text variant="caption" color="muted">
                  {formats.number(index + 1)}
                </Text>
              ) : (
                <VerdictIcon right={state === 'right'} />
              )}
            </Box>
            <Text variant={wordy ? 'detail' : 'strong'} tw="flex-1">
              {option}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}
