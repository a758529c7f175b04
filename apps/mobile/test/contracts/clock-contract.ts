import { HOUR, type ClockReading } from '@earnstile/core';
import type { Clock } from '../../src/services';

export interface ClockHarness {
  clock: Clock;
  /** Advances time while the device is suspended. */
  advanceTime(durationMs: number): Promise<void>;
  shiftWallClock(offsetMs: number): Promise<void>;
  rebootDevice(): Promise<void>;
  /** Kills the app process and returns the new process's Clock. */
  restartApp(): Promise<Clock>;
}

const compareReadings = (before: ClockReading, after: ClockReading) => ({
  wallHours: Math.round((after.at - before.at) / HOUR),
  uptimeHours: Math.round((after.uptime!.ms - before.uptime!.ms) / HOUR),
  isSameBoot: after.uptime!.bootId === before.uptime!.bootId,
});

/** Applies only to a Clock whose readings include `uptime`. */
export function testClockContract(createHarness: () => Promise<ClockHarness>) {
  let harness: ClockHarness;
  let initialReading: ClockReading;

  beforeEach(async () => {
    harness = await createHarness();
    initialReading = harness.clock.read();
  });

  it('counts suspended time as uptime, across an app restart', async () => {
    await harness.advanceTime(2 * HOUR);
    const clock = await harness.restartApp();

    expect(compareReadings(initialReading, clock.read())).toEqual({
      wallHours: 2,
      uptimeHours: 2,
      isSameBoot: true,
    });
  });

  it.each([3, -3])(
    'leaves uptime unchanged when the wall clock shifts by %i hours',
    async (hours) => {
      await harness.shiftWallClock(hours * HOUR);

      expect(compareReadings(initialReading, harness.clock.read())).toEqual({
        wallHours: hours,
        uptimeHours: 0,
        isSameBoot: true,
      });
    }
  );

  it('changes bootId after a reboot', async () => {
    await harness.rebootDevice();
    const clock = await harness.restartApp();

    expect(compareReadings(initialReading, clock.read()).isSameBoot).toBe(
      false
    );
  });

  it('notifies a listener when the wall clock shifts', async () => {
    const listener = jest.fn();
    const unsubscribe = harness.clock.subscribe(listener);
    await harness.shiftWallClock(HOUR);
    unsubscribe();

    expect(listener).toHaveBeenCalled();
  });

  it('does not notify an unsubscribed listener', async () => {
    const listener = jest.fn();
    const unsubscribe = harness.clock.subscribe(listener);
    unsubscribe();
    await harness.shiftWallClock(HOUR);

    expect(listener).not.toHaveBeenCalled();
  });
}
