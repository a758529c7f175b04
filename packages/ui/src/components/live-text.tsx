import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './text';

/** Text whose changes are spoken. Native `Text` ignores `aria-live`. */
export function LiveText({
  children,
  ...props
}: TextProps & { children: string }): ReactNode {
  const previousText = useRef(children);
  useEffect(() => {
    if (children !== previousText.current)
      AccessibilityInfo.announceForAccessibility(children);
    previousText.current = children;
  }, [children]);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
