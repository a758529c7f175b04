import type { HourlyCard } from '@earnstile/core';
import {
  Button,
  Capsule,
  Circle,
  HStack,
  Image,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
  textCase,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { CardLayoutProps } from './layout-props';

/** The card of the hour: the prompt, a perforation, then the choices or verdict. */
export function CardLayout(
  props: CardLayoutProps,
  environment: WidgetEnvironment
): JSX.Element {
  'widget';
  const {
    entry,
    labels,
    palettes,
    largePromptLength = 0,
    answers = [],
  } = props;
  if (!entry || !labels || !palettes) {
    return (
      <Image
        systemName="ticket"
        size={32}
        modifiers={[containerBackground('clear', 'widget')]}
      />
    );
  }

  const colors = palettes[environment.colorScheme ?? 'light'];
  const { card, nextCardText } = entry;
  const answer = answers.find(({ key }) => key === card?.key);
  const prompt = card?.prompt ?? nextCardText;

  // The extension merges the returned props into this timeline entry.
  const recordChoice = (
    { key, deckId, cardId, answerIndex }: HourlyCard,
    choiceIndex: number
  ): CardLayoutProps => ({
    answers: answers.concat({
      key,
      deckId,
      cardId,
      right: choiceIndex === answerIndex,
      answeredAt: Date.now(),
    }),
  });

  const renderStub = (): JSX.Element | JSX.Element[] => {
    if (!card)
      return (
        <Image systemName="ticket" size={32} color={colors['accent-ink']} />
      );
    if (answer) {
      const color = answer.right ? colors.right : colors.wrong;
      return (
        <VStack spacing={6}>
          <Image
            systemName={answer.right ? 'checkmark.circle' : 'xmark.circle'}
            size={28}
            color={color}
            modifiers={[accessibilityHidden()]}
          />
          <Text
            modifiers={[
              font({ size: 14, weight: 'semibold' }),
              foregroundStyle(color),
            ]}
          >
            {answer.right ? labels.right : labels.wrong}
          </Text>
          <Text modifiers={[font({ size: 16, weight: 'heavy' })]}>
            {card.choices[card.answerIndex]}
          </Text>
        </VStack>
      );
    }
    return card.choices.map((choice, index) => (
      <Button
        key={index}
        // Includes the key, so that a tap on a stale drawing answers no other card.
        target={`${card.key}/${index}`}
        onPress={() => recordChoice(card, index)}
        modifiers={[buttonStyle('plain')]}
      >
        <ZStack>
          <RoundedRectangle cornerRadius={12} modifiers={[opacity(0.1)]} />
          <Text
            modifiers={[
              font({ size: 14, weight: 'semibold' }),
              padding({ horizontal: 6 }),
            ]}
          >
            {choice}
          </Text>
        </ZStack>
      </Button>
    ));
  };

  const renderNotch = (y: number): JSX.Element => (
    <Circle modifiers={[frame({ width: 18, height: 18 }), offset({ y })]} />
  );

  return (
    <HStack
      spacing={0}
      modifiers={[
        foregroundStyle(colors.ink),
        minimumScaleFactor(0.7),
        containerBackground(colors.card, 'widget'),
      ]}
    >
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ vertical: 16, leading: 16 })]}
      >
        <HStack spacing={0}>
          <Text
            modifiers={[
              font({ size: 12, weight: 'semibold' }),
              foregroundStyle(colors.muted),
              textCase('uppercase'),
              lineLimit(1),
            ]}
          >
            {labels.title}
          </Text>
          <Spacer minLength={0} />
        </HStack>
        <Spacer minLength={4} />
        <Text
          modifiers={[
            prompt.length > largePromptLength
              ? font({ size: 14, weight: 'semibold' })
              : font({ size: 20, weight: 'heavy' }),
          ]}
        >
          {prompt}
        </Text>
        <Spacer minLength={4} />
        {card && (
          <Text
            modifiers={[
              font({ size: 12 }),
              foregroundStyle(colors.muted),
              lineLimit(1),
            ]}
          >
            {answer ? nextCardText : card.caption}
          </Text>
        )}
      </VStack>
      <VStack spacing={4} modifiers={[opacity(0.15)]}>
        {renderNotch(-9)}
        {Array.from({ length: 10 }, (_, index) => (
          <Capsule key={index} modifiers={[frame({ width: 2 })]} />
        ))}
        {renderNotch(9)}
      </VStack>
      <VStack
        spacing={4}
        modifiers={[
          multilineTextAlignment('center'),
          frame({ width: 128 }),
          padding({ vertical: 9, trailing: 10 }),
        ]}
      >
        {renderStub()}
      </VStack>
    </HStack>
  );
}
