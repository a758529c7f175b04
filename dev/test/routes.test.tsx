import { TestClock } from '@earnstile/mobile/test/test-services';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { generateProfile } from '../profiles/generate-profile';
import { createBillingHarness, createBlockerHarness } from './harnesses';
import {
  advanceTimers,
  findUnwrappedText,
  renderApp,
  setUpAppTests,
} from './render-app';
import { listRouteUrls } from './route-urls';

setUpAppTests();

test.each(listRouteUrls())('renders %s', async (url) => {
  const snapshot = await generateProfile({
    now: new TestClock().at,
    dayCount: 9,
  });
  snapshot.profile.onboarded = url !== '/welcome';
  const { blocker } = await createBlockerHarness();
  const { billing } = await createBillingHarness();
  await blocker.requestPermission();
  if (url !== '/pro') await billing.purchase('yearly');

  await renderApp(snapshot, {
    blocker,
    billing,
    relay: { deck: jest.fn(), scan: jest.fn() },
  });
  act(() => router.navigate(url));
  await advanceTimers();

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(findUnwrappedText()).toEqual([]);
});
