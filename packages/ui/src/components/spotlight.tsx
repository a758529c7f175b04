import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  type View,
  type ViewStyle,
} from 'react-native';
import { Box, type BoxProps } from './box';

/** It is no control, so it shows no ring. */
const NO_OUTLINE: ViewStyle = { outlineWidth: 0, outlineStyle: 'solid' };

/**
 * Text that takes the focus when it appears: a screen reader reads it out, and
 * Tab goes on from it.
 */
export function Spotlight(props: Omit<BoxProps, 'ref' | 'style'>): ReactNode {
  const view = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') view.current?.focus();
    else if (view.current)
      AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, []);
  return (
    <Box
      ref={view}
      accessible
      {...(Platform.OS === 'web' && { tabIndex: -1 })}
      style={NO_OUTLINE}
      {...props}
    />
  );
}
