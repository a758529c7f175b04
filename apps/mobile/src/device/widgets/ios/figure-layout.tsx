import {
  Capsule,
  Circle,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  textCase,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { FigureLayoutProps } from './layout-props';

/** The wallet and the streak: a figure above a perforation, and a stub below. */
export function FigureLayout(
  props: FigureLayoutProps,
  environment: WidgetEnvironment
): JSX.Element {
  'widget';
  const { entry, palettes } = props;
  if (!entry || !palettes) {
    return (
      <Image
        systemName="ticket"
        size={32}
        modifiers={[containerBackground('clear', 'widget')]}
      />
    );
  }

  const colors = palettes[environment.colorScheme ?? 'light'];
  const isWallet = 'earnedToday' in entry;
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const walletInk = isFullColor ? colors.navy : colors.white;
  const ink = isWallet ? walletInk : colors.ink;
  const mutedInk = isWallet ? walletInk : colors.muted;
  const fill: ShapeStyle = isWallet
    ? {
        type: 'linearGradient',
        colors: [colors['accent-light'], colors.accent],
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 1, y: 1 },
      }
    : colors.card;
  const markStyles = {
    played: { symbol: 'circle.fill', color: colors.accent },
    forgiven: { symbol: 'circle.circle.fill', color: colors.progress },
    open: { symbol: 'circle', color: colors.accent },
    missed: { symbol: 'circle.dotted', color: colors.edge },
    future: { symbol: 'circle.dotted', color: colors.edge },
  } as const;

  const renderNotch = (x: number): JSX.Element => (
    <Circle modifiers={[frame({ width: 18, height: 18 }), offset({ x })]} />
  );
  const perforation = (
    <HStack spacing={4} modifiers={[opacity(isWallet ? 0.35 : 0.15)]}>
      {renderNotch(-9)}
      {Array.from({ length: 10 }, (_, index) => (
        <Capsule key={index} modifiers={[frame({ height: 2 })]} />
      ))}
      {renderNotch(9)}
    </HStack>
  );

  const stub = isWallet ? (
    <HStack spacing={0}>
      <Text modifiers={[font({ size: 12, weight: 'semibold' }), lineLimit(2)]}>
        {entry.earnedToday}
      </Text>
      <Spacer minLength={0} />
    </HStack>
  ) : (
    <HStack spacing={2}>
      {entry.week.map((day, index) => (
        <VStack key={index} spacing={2}>
          <Image
            systemName={markStyles[day.mark].symbol}
            color={markStyles[day.mark].color}
            size={12}
          />
          <Text
            modifiers={[
              font({ size: 11, weight: 'semibold' }),
              foregroundStyle(mutedInk),
            ]}
          >
            {day.label}
          </Text>
        </VStack>
      ))}
    </HStack>
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        foregroundStyle(ink),
        lineLimit(1),
        minimumScaleFactor(0.6),
        // StandBy and iOS 16 show no container background.
        background(isFullColor ? fill : 'clear'),
        containerBackground(fill, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(entry.accessibilityLabel),
      ]}
    >
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ top: 16, horizontal: 16 })]}
      >
        <HStack>
          <Text
            modifiers={[
              font({ size: 12, weight: 'semibold' }),
              foregroundStyle(mutedInk),
              textCase('uppercase'),
            ]}
          >
            {entry.title}
          </Text>
          <Spacer />
          <Image
            systemName={isWallet ? 'ticket' : 'flame'}
            color={isWallet ? ink : colors.accent}
            size={15}
          />
        </HStack>
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={4}>
          <Text modifiers={[font({ size: 46, weight: 'heavy' })]}>
            {entry.figure}
          </Text>
          <Text modifiers={[font({ size: 16, weight: 'semibold' })]}>
            {entry.unit}
          </Text>
        </HStack>
      </VStack>
      {perforation}
      <VStack
        modifiers={[
          frame({ height: 32 }),
          padding({ bottom: 10, horizontal: 16 }),
        ]}
      >
        {stub}
      </VStack>
    </VStack>
  );
}
