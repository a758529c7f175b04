import { NightScreen } from '@earnstile/ui';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { CardPlayer, type CardPlayerProps } from './card-player';
import { CardTransition } from './card-transition';

interface CardScreenProps extends Omit<CardPlayerProps, 'onMissShown'> {
  header: ReactNode;
  /** A new number starts the card afresh. */
  showing: number;
}

/** A card on a screen of its own, scrolled so that its button stays in view. */
export function CardScreen({
  header,
  showing,
  ...player
}: CardScreenProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd()
    );
    return () => subscription.remove();
  }, [showing]);

  return (
    <NightScreen
      testID="round"
      backdrop={null}
      header={header}
      scrollRef={scrollViewRef}
    >
      <CardTransition key={showing}>
        <CardPlayer
          {...player}
          onMissShown={() =>
            scrollViewRef.current?.scrollToEnd({ animated: false })
          }
        />
      </CardTransition>
    </NightScreen>
  );
}
