import { Box, Press, Text } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useFormats } from '../../../shell/locale';
import { answerTile, type TileState } from './answer-tile';
import { VerdictIcon } from './verdict-icon';

/** A longer option is truncated, so that it cannot fill the screen. */
const MAX_UNTRUNCATED_LENGTH = 400;
const TRUNCATED_LINE_COUNT = 6;

const markerVariants = cva(
  'min-h-7 min-w-7 items-center justify-center rounded-sm',
  {
    variants: { isIdle: { true: 'bg-quiet' } },
  }
);

interface ChoiceOptionProps {
  text: string;
  index: number;
  state: TileState;
  /** Uses the smaller type size. */
  compact: boolean;
  onSelect: (text: string) => void;
}

export function ChoiceOption({
  text,
  index,
  state,
  compact,
  onSelect,
}: ChoiceOptionProps): ReactNode {
  const formats = useFormats();
  const isIdle = state === 'idle';
  return (
    <Press
      testID="option"
      disabled={state === 'wrong'}
      tw={answerTile({ state, className: 'flex-row gap-3 px-3.5' })}
      onPress={() => onSelect(text)}
    >
      <Box aria-hidden tw={markerVariants({ isIdle })}>
        {isIdle ? (
          <Text variant="caption" color="muted">
            {formats.number(index + 1)}
          </Text>
        ) : (
          <VerdictIcon right={state === 'right'} />
        )}
      </Box>
      <Text
        variant={compact ? 'detail' : 'strong'}
        numberOfLines={
          text.length > MAX_UNTRUNCATED_LENGTH
            ? TRUNCATED_LINE_COUNT
            : undefined
        }
        tw="flex-1"
      >
        {text}
      </Text>
    </Press>
  );
}
