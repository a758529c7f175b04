import { markTypedCard } from '@earnstile/core';
import { Box, Button, Text, TextField, useAnnouncement } from '@earnstile/ui';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { joinWithDots } from '../../../shell/locale';
import { CardFace } from './card-face';
import { GapSentence } from './gap-sentence';
import type { ModeProps } from './mode';
import { VerdictIcon } from './verdict-icon';

/** A typed answer, or a gap that fills in the sentence as it is typed. */
export function TypedMode({ deck, onAnswer, ...face }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { card, verdict } = face;
  const [typed, setTyped] = useState('');
  const input = useRef<TextInput>(null);
  const task = t(card.mode === 'gap' ? 'round.task.gap' : 'round.task.typed');
  const blank = typed.trim() === '';
  const tone = verdict ? (verdict.right ? 'right' : 'wrong') : undefined;
  const spellingNote =
    verdict?.spelling && t('round.spelling', { spelling: verdict.spelling });
  useAnnouncement(spellingNote);

  useEffect(() => {
    if (tone === 'wrong') Keyboard.dismiss();
    else if (!tone) input.current?.focus();
  }, [tone]);

  const submitAnswer = (): void => {
    if (blank) return;
    onAnswer({
      ...markTypedCard(card, typed, deck),
      typed,
    });
  };

  return (
    <Box tw="grow gap-3">
      <CardFace
        {...face}
        task={task}
        prompt={
          card.mode === 'gap' ? (
            <GapSentence
              sentence={card.prompt}
              filling={verdict?.spelling ?? typed}
              color={tone ?? 'progress'}
            />
          ) : undefined
        }
      >
        <TextField
          ref={input}
          hideLabel
          label={joinWithDots(task, card.prompt)}
          variant="lead"
          value={typed}
          verdict={tone}
          trailing={verdict && <VerdictIcon right={verdict.right} />}
          readOnly={tone === 'wrong'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={(text) => !verdict && setTyped(text)}
          onSubmitEditing={submitAnswer}
        />
        {!!spellingNote && (
          <Text role="alert" variant="label" color="right">
            {spellingNote}
          </Text>
        )}
      </CardFace>
      {tone !== 'wrong' && (
        <Box tw="flex-row flex-wrap gap-3">
          <Button
            variant="outline"
            tw="max-w-full grow"
            label={t('round.dontKnow')}
            onPress={() => onAnswer({ right: false })}
          />
          <Button
            tw="min-w-32 max-w-full grow-3"
            label={t('round.check')}
            disabled={blank}
            onPress={submitAnswer}
          />
        </Box>
      )}
    </Box>
  );
}
