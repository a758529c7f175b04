import { Icon, motion, Press, Text, useTheme } from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { answerTile, type TileState } from './answer-tile';

/** A drag starts sideways, which leaves up and down to scrolling. */
const DRAG_FROM = 8;
const LONG_TEXT = 16;

export interface Point {
  x: number;
  y: number;
}

interface MatchTileProps {
  text: string;
  state: TileState;
  testID: string;
  onPress: () => void;
  onLift: () => void;
  /** Where in the window the finger let go. */
  onDrop: (point: Point) => void;
  ref: Ref<View>;
}

export function MatchTile({
  text,
  state,
  testID,
  onPress,
  onLift,
  onDrop,
  ref,
}: MatchTileProps): ReactNode {
  const { tw } = useTheme();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const carried = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const matched = state === 'right';

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!matched)
    .activeOffsetX([-DRAG_FROM, DRAG_FROM])
    .onStart(onLift)
    .onUpdate((event) => {
      x.set(event.translationX);
      y.set(event.translationY);
    })
    .onEnd(
      (event, letGo) =>
        letGo && onDrop({ x: event.absoluteX, y: event.absoluteY })
    )
    .onFinalize(() => {
      x.set(withTiming(0, { duration: motion.quick }));
      y.set(withTiming(0, { duration: motion.quick }));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[tw('grow'), carried]}>
        <Press
          ref={ref}
          testID={testID}
          role="checkbox"
          aria-checked={state !== 'idle'}
          aria-disabled={matched}
          tw={answerTile({
            state,
            className: 'grow flex-row justify-center gap-1.5 px-2',
          })}
          // A browser sends a click at the end of a drag as well.
          onPress={() => !matched && x.get() === 0 && onPress()}
        >
          {matched && (
            <Icon glyph={Check} size={16} color="right" strokeWidth={3} />
          )}
          <Text
            variant={text.length > LONG_TEXT ? 'label' : 'strong'}
            tw="shrink text-center"
          >
            {text}
          </Text>
        </Press>
      </Animated.View>
    </GestureDetector>
  );
}
