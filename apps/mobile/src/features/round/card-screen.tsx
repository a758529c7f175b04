import { NightScreen } from '@earnstile/ui';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { CardPlayer, type CardPlayerProps } from './card-player';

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
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    const opening = Keyboard.addListener('keyboardDidShow', () =>
      scroller.current?.scrollToEnd()
    );
    return () => opening.remove();
  }, [showing]);

  return (
    <NightScreen
      testID="round"
      backdrop={null}
      header={header}
      scrollRef={scroller}
    >
      <CardPlayer
        key={showing}
        {...player}
        onMissShown={() => scroller.current?.scrollToEnd({ animated: false })}
      />
    </NightScreen>
  );
}
