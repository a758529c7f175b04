import { Box, Covered, useTheme } from '@earnstile/ui';
import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { useApp, useServices } from '../store';
import { createLazyScreen } from './create-lazy-screen';
import { Effects } from './effects';
import { ScreenStateProvider } from './screen-state-provider';
import { ToastHost } from './toast';
import { TroubleNotice } from './trouble-notice';

const GateOverlay = createLazyScreen('GateOverlay');

const Screens = memo(function Screens(): ReactNode {
  const { tw, locale } = useTheme();
  return (
    <LocaleProvider direction={locale.rtl ? 'rtl' : 'ltr'}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: tw('bg-page') }}
        screenLayout={({ children }) => (
          <ScreenStateProvider>{children}</ScreenStateProvider>
        )}
      />
    </LocaleProvider>
  );
});

/**
 * The gate is no route: it covers the app for as long as the Blocker asks for
 * it, so no link, reload or Back leads into or around it.
 */
export function RootLayout(): ReactNode {
  const { scheme } = useTheme();
  const { blocker } = useServices();
  const gated = useApp((state) => state.request !== null);
  const troubled = useApp((state) => state.trouble !== null);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Effects />
      <Box role="main" tw="flex-1">
        <Covered value={gated || troubled}>
          <Box tw={gated ? 'hidden' : 'flex-1'}>
            <Screens />
          </Box>
        </Covered>
        {blocker && (
          <Box tw={gated ? 'flex-1' : 'hidden'}>
            <GateOverlay />
          </Box>
        )}
        <ToastHost />
        <TroubleNotice />
      </Box>
    </>
  );
}
