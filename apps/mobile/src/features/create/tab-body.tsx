import { Box, useScrollOverflow, useTheme } from '@earnstile/ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Counts a tab in (1) or out (-1) of those that hold input. */
export const CountFilledTab = createContext<((by: 1 | -1) => void) | null>(
  null
);

interface TabBodyProps {
  /** While any tab is, leaving the screen asks first. */
  filled?: boolean;
  /** The tab's main action. */
  footer: ReactNode;
  children: ReactNode;
}

export function TabBody({ filled, footer, children }: TabBodyProps): ReactNode {
  const { tw } = useTheme();
  const { overflows, scrollViewProps } = useScrollOverflow();
  const borderColor = overflows ? 'border-line' : 'border-transparent';
  const count = use(CountFilledTab);
  useEffect(() => {
    if (!filled) return;
    count?.(1);
    return () => count?.(-1);
  }, [filled, count]);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('grow gap-4 px-5 py-3')}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      <Box tw={`gap-3 border-t px-5 pb-4 pt-3 ${borderColor}`}>{footer}</Box>
    </>
  );
}
