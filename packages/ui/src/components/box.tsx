import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';

export interface BoxProps extends ViewProps {
  /** Tailwind classes. */
  tw?: string;
  ref?: Ref<View>;
}

export function Box({
  tw: classes = '',
  style,
  ...props
}: BoxProps): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw(classes), style]} {...props} />;
}
