import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider, useTheme } from '../theme/theme';
import { brand } from '../tokens';
import { Screen, type ScreenProps } from './screen';

const NIGHT = (
  <LinearGradient
    colors={[brand.royal, brand.navy]}
    locations={[0, 0.55]}
    style={StyleSheet.absoluteFill}
  />
);

/** False inside a screen that is mounted below another. */
export const ScreenFocusedContext = createContext(true);

/** The most recently mounted `StatusBar` wins, even in an unfocused screen. */
function LightStatusBar(): ReactNode {
  return use(ScreenFocusedContext) && <StatusBar style="light" />;
}

/** The always-dark screen of the gate, rounds and focus. */
export function NightScreen(props: ScreenProps): ReactNode {
  return (
    <ThemeProvider scheme="dark" locale={useTheme().locale}>
      <LightStatusBar />
      <Screen backdrop={NIGHT} {...props} />
    </ThemeProvider>
  );
}
