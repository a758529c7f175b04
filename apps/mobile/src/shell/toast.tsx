import { Appear, Box, Icon, Text } from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const SHOWN_MS = 3500;

const useToast = create<{ toast: { message: string } | null }>(() => ({
  toast: null,
}));

/** Confirms briefly that something was done. Failures belong on the screen. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      SHOWN_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Box
      role="status"
      tw="pointer-events-none absolute inset-x-5 items-center"
      style={{ top: top + 8 }}
    >
      {toast && (
        <Appear
          by="drop"
          tw="max-w-full flex-row items-center gap-2 rounded-xl bg-ink px-4 py-2.5"
        >
          <Icon glyph={Check} size={16} color="page" strokeWidth={3} />
          <Text variant="label" color="page" tw="shrink">
            {toast.message}
          </Text>
        </Appear>
      )}
    </Box>
  );
}
