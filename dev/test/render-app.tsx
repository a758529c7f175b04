import type { Snapshot } from '@earnstile/core';
import { loadLazyScreens } from '@earnstile/mobile/src/shell/create-lazy-screen';
import { Earnstile } from '@earnstile/mobile/src/shell/earnstile';
import {
  openStore,
  testServices,
  type TestServices,
} from '@earnstile/mobile/test/test-services';
import { act, render, screen } from '@testing-library/react-native';
import path from 'node:path';
import { listRouteFiles, ROUTE_DIRECTORY } from './route-urls';

const TIMER_STEP_MS = 100;

/** Metro's `require.context`. The router's own test helper also mocks Reanimated. */
const routeContext = Object.assign(
  (key: string) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)),
  {
    id: ROUTE_DIRECTORY,
    keys: () => listRouteFiles().map((fileName) => `./${fileName}`),
    resolve: (key: string) => key,
  }
);

/** Advances fake timers in steps, so that effects can schedule further timers. */
export async function advanceTimers(durationMs = 1500): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

/** Renders the whole app, with `snapshot` in its storage. Needs fake timers. */
export async function renderApp(
  snapshot: Snapshot,
  serviceOverrides: Partial<TestServices>
): Promise<void> {
  const services = testServices(serviceOverrides);
  await (await openStore(services)).replaceAll(() => snapshot);
  render(<Earnstile services={services} routes={routeContext} />);
  await advanceTimers();
}

/** Returns strings rendered outside a `Text`, which only the web build accepts. */
export function findUnwrappedText(): unknown[] {
  return screen.UNSAFE_root.findAll((node) => String(node.type) === 'View')
    .flatMap((view) => view.children)
    .filter((child) => typeof child === 'string');
}

/** Uses fake timers, and fails a test that logs a warning or an error. */
export function setUpAppTests(): void {
  let consoleSpies: jest.SpyInstance[];
  // Moti logs a deprecation warning on import, so it loads before the spies exist.
  beforeAll(loadLazyScreens);
  beforeEach(() => {
    jest.useFakeTimers();
    consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  });
  afterEach(() => {
    const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
    consoleSpies.forEach((spy) => spy.mockRestore());
    expect(messages).toEqual([]);
  });
}
