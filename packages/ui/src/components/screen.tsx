import { cva } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollOverflow } from '../hooks/use-scroll-overflow';
import { useTheme } from '../theme/theme';
import { Box } from './box';

const footerVariants = cva('border-t', {
  variants: { divided: { true: 'border-line', false: 'border-transparent' } },
});

export interface ScreenProps {
  header?: ReactNode;
  /** The main action: stays within the thumb's reach, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls, and pads, itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  /** Drawn behind everything. */
  backdrop?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  aboveTabs,
  backdrop,
  testID,
  children,
}: ScreenProps): ReactNode {
  const { tw } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { overflows, scrollViewProps } = useScrollOverflow();
  const safeAreaPadding = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      testID={testID}
      style={tw('flex-1 bg-page')}
    >
      {backdrop}
      <Box tw="flex-1" style={safeAreaPadding}>
        {header && <Box tw="column">{header}</Box>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw('column grow gap-4 px-5 pb-5 pt-2')}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <Box tw="column flex-1">{children}</Box>
        )}
        {footer && (
          <Box tw={footerVariants({ divided: overflows || !scroll })}>
            <Box tw="column gap-3 px-5 pb-4 pt-3">{footer}</Box>
          </Box>
        )}
      </Box>
    </KeyboardAvoidingView>
  );
}
