import {
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';
import type { FocusLayoutProps } from './layout-props';

/** The focus countdown on the lock screen and in the Dynamic Island. */
export function FocusLayout(
  props: FocusLayoutProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';
  const { focus, colors } = props;
  const timerInterval = {
    lower: new Date(focus.startedAt),
    upper: new Date(focus.endsAt),
  };
  // The stale date is the session's end, so this needs no running app.
  const isDone = environment.isStale === true;

  const icon = (
    <Image systemName="timer" size={18} color={colors['accent-ink']} />
  );
  // A timer takes all the width on offer unless it is given a frame.
  const renderTimer = (size: number, width: number): JSX.Element => (
    <Text
      timerInterval={timerInterval}
      countsDown
      modifiers={[
        font({ size, weight: 'heavy' }),
        monospacedDigit(),
        foregroundStyle(colors.ink),
        multilineTextAlignment('trailing'),
        minimumScaleFactor(0.7),
        frame({ width }),
      ]}
    />
  );
  const summary = (
    <VStack
      spacing={12}
      modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.navy)]}
    >
      <HStack>
        <VStack alignment="leading" spacing={2}>
          <Text
            modifiers={[
              font({ size: 18, weight: 'heavy' }),
              foregroundStyle(colors.ink),
            ]}
          >
            {isDone ? focus.doneTitle : focus.title}
          </Text>
          {!isDone && (
            <Text
              modifiers={[font({ size: 14 }), foregroundStyle(colors.muted)]}
            >
              {focus.until}
            </Text>
          )}
        </VStack>
        <Spacer />
        {renderTimer(36, 140)}
      </HStack>
      <ProgressView
        timerInterval={timerInterval}
        countsDown
        modifiers={[labelsHidden(), tint(colors.accent)]}
      />
    </VStack>
  );

  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: icon,
    compactTrailing: renderTimer(14, 52),
    minimal: icon,
  };
}
