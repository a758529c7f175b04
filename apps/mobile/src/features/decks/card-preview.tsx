import { allows } from '@earnstile/core';
import { Covered, Direction, NightScreen } from '@earnstile/ui';
import { use, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CloseBar } from '../../shell/close-bar';
import { useApp } from '../../store';
import { CardPlayer, type CardPlayerProps } from '../round/card-player';

type CardPreviewProps = Pick<CardPlayerProps, 'card' | 'deck' | 'deckTitle'> & {
  onClose: () => void;
};

/** A card as a round would ask it. Its answer earns and changes nothing. */
export function CardPreview({
  onClose,
  ...props
}: CardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const explain = useApp(({ profile }) => allows(profile, 'explanations'));
  const scroll = useRef<ScrollView>(null);
  const title = t('decks.card.preview');
  if (use(Covered)) return null;
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Direction tw="flex-1">
          <NightScreen
            scrollRef={scroll}
            header={<CloseBar title={title} onClose={onClose} />}
          >
            <CardPlayer
              {...props}
              explain={explain}
              onAnswer={() => true}
              onNext={onClose}
              onMissShown={() => scroll.current?.scrollToEnd()}
            />
          </NightScreen>
        </Direction>
      </GestureHandlerRootView>
    </Modal>
  );
}
