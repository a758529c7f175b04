import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// The default of 1 s is too short while Babel compiles lazily required modules.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { expo: expoConfig } = jest.requireActual('../apps/mobile/app.json');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig, executionEnvironment: 'bare' },
  };
});

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({
    addListener: jest.fn(),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  }),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
