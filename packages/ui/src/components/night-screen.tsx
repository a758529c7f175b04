import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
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

/** The always-dark screen of the gate, rounds and focus. */
export function NightScreen(props: ScreenProps): ReactNode {
  return (
    <ThemeProvider scheme="dark" locale={useTheme().locale}>
      <StatusBar style="light" />
      <Screen backdrop={NIGHT} {...props} />
    </ThemeProvider>
  );
}
