import { Box, Icon, Press, Text } from '@earnstile/ui';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answerTile, tileStateOf } from './answer-tile';
import { CardFace } from './card-face';
import type { ModeProps } from './mode';
import { numberKeys } from './number-keys';
import { VerdictIcon } from './verdict-icon';

const SIDES = ['true', 'false'] as const;

export function TrueFalseMode({
  deck: _deck,
  onAnswer,
  ...face
}: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { card, verdict } = face;
  const pick = (picked: string): void =>
    onAnswer({ right: picked === card.answer, picked });
  return (
    <Box tw="grow gap-3" {...numberKeys(SIDES, pick)}>
      <CardFace {...face} task={t('round.task.truefalse')} />
      <Box tw="flex-row gap-3">
        {SIDES.map((side) => {
          const state = tileStateOf(side, verdict);
          const shape = verdict?.right === false ? 'flex-row' : 'min-h-28';
          return (
            <Press
              key={side}
              testID={`option-${side}`}
              disabled={verdict !== null}
              tw={answerTile({
                state,
                className: `flex-1 justify-center gap-2 px-2 ${shape}`,
              })}
              onPress={() => pick(side)}
            >
              {state === 'idle' ? (
                <Icon
                  glyph={side === 'true' ? ThumbsUp : ThumbsDown}
                  size={22}
                  color="muted"
                />
              ) : (
                <VerdictIcon right={state === 'right'} />
              )}
              <Text variant="lead" tw="shrink text-center">
                {t(`round.${side}`)}
              </Text>
            </Press>
          );
        })}
      </Box>
    </Box>
  );
}
