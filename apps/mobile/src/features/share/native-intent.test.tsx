import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ExpoRoot, useLocalSearchParams } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';
import { redirectSystemPath } from './native-intent';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `earnstile://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function FragmentScreen() {
  return <Text>{useLocalSearchParams()['#']}</Text>;
}

const ROUTES = {
  '+native-intent': { redirectSystemPath },
  index: () => <Text>Home</Text>,
  deck: FragmentScreen,
  duel: FragmentScreen,
};

/** expo-router reads the launch URL from a different API on each platform. */
function launchApp(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(<ExpoRoot context={getMockContext(ROUTES)} />);
}

async function emitUrl(url: string) {
  const [, listener] = jest.mocked(addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ url }));
}

it.each([
  'earnstile://deck#1.a-b_E',
  'earnstile://duel#1.a-b_E',
  'earnstile:///deck/#1.a-b_E',
  'earnstile://deck%231.a-b_E',
])('passes the fragment of %s to the route on a cold start', async (url) => {
  launchApp(url);
  expect(await screen.findByText('1.a-b_E')).toBeOnTheScreen();
});

it('passes the fragment to the route on a warm start', async () => {
  launchApp('earnstile://');
  await screen.findByText('Home');
  await emitUrl('earnstile://deck#1.firstE');
  expect(screen.getByText('1.firstE')).toBeOnTheScreen();
});

it('shows a second link that arrives while the first is open', async () => {
  launchApp('earnstile://deck#1.firstE');
  await screen.findByText('1.firstE');
  await emitUrl('earnstile://deck#1.secondE');
  expect(screen.getByText('1.secondE')).toBeOnTheScreen();
});

it('leaves other URLs unchanged', () => {
  const path = 'earnstile://decks/essentials';
  expect(redirectSystemPath({ path })).toBe(path);
});
