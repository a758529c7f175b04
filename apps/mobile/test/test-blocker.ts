import type { Blocker, BlockerEvent, BlockerStatus } from '../src/services';

/** Records each plan, and reports the status that a test gives it. */
export class TestBlocker implements Blocker {
  readonly limits = { apps: 50, sites: 50, windows: 20 };
  readonly setPlan = jest.fn(async () => undefined);
  readonly listApps = jest.fn(async () => []);
  readonly answer = jest.fn(async () => 'done' as const);
  readonly requestPermission = jest.fn(async () => this.status);

  private readonly listeners = new Set<(event: BlockerEvent) => void>();

  constructor(private status: BlockerStatus) {}

  subscribe(listener: (event: BlockerEvent) => void) {
    this.listeners.add(listener);
    listener({ type: 'status', status: this.status });
    return () => this.listeners.delete(listener);
  }

  reportStatus(status: BlockerStatus) {
    this.status = status;
    this.listeners.forEach((listener) => listener({ type: 'status', status }));
  }
}
