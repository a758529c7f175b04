import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDelayElapsed } from '../hooks/use-delay-elapsed';
import { useTheme } from '../theme/theme';
import { Appear } from './appear';
import { Box } from './box';
import { Direction } from './direction';
import { IconButton } from './icon-button';
import { Text } from './text';

/** True below something that covers the screen: open sheets then step aside. */
export const Covered = createContext(false);

/** iOS cannot present a modal until the previous one has been dismissed. */
const IOS_PRESENT_DELAY_MS = 60;

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetModal({
  title,
  onClose,
  footer,
  children,
}: Omit<SheetProps, 'open'>): ReactNode {
  const { tw, locale } = useTheme();
  const insets = useSafeAreaInsets();
  const delayElapsed = useDelayElapsed(IOS_PRESENT_DELAY_MS);
  return (
    <Modal
      visible={Platform.OS !== 'ios' || delayElapsed}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Direction tw="flex-1">
        <Box
          tw="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            tw('pointer-events-box-none flex-1 justify-end'),
            { paddingTop: insets.top + 32 },
          ]}
        >
          <Appear tw="column shrink rounded-t-xl border border-b-0 border-line bg-page">
            <Box tw="flex-row items-center gap-2 pb-2 pe-2 ps-5 pt-4">
              <Text
                role="heading"
                aria-level={2}
                variant="subheading"
                tw="flex-1"
              >
                {title}
              </Text>
              <IconButton
                icon={X}
                label={locale.words.close}
                onPress={onClose}
              />
            </Box>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={tw('gap-4 px-5 pb-2')}
            >
              {children}
            </ScrollView>
            <Box
              tw="gap-2 px-5 pt-3"
              style={{ paddingBottom: insets.bottom + (footer ? 16 : 4) }}
            >
              {footer}
            </Box>
          </Appear>
        </KeyboardAvoidingView>
      </Direction>
    </Modal>
  );
}

export function Sheet({ open, ...props }: SheetProps): ReactNode {
  const isCovered = use(Covered);
  return open && !isCovered && <SheetModal {...props} />;
}
