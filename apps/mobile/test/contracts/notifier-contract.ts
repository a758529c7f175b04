import { MINUTE } from '@earnstile/core';
import type { Notifier } from '../../src/services';

export interface NotifierHarness {
  notifier: Notifier;
  getTime(): number;
  advanceTime(durationMs: number): Promise<void>;
  /** Sets the result of the next system permission prompt. */
  setPermissionResponse(granted: boolean): Promise<void>;
  /** The text of each delivered notice, oldest first. */
  getDeliveredTexts(): Promise<string[]>;
  /** Kills the app process and returns the new process's Notifier. */
  restartApp(): Promise<Notifier>;
}

export function testNotifierContract(
  createHarness: () => Promise<NotifierHarness>
) {
  let harness: NotifierHarness;

  function scheduleNotice(id: string, delayMinutes: number, text = id) {
    const at = new Date(harness.getTime() + delayMinutes * MINUTE);
    return harness.notifier.schedule(id, at, text);
  }

  async function getDeliveredAfter(minutes: number) {
    await harness.advanceTime(minutes * MINUTE);
    return harness.getDeliveredTexts();
  }

  async function requestPermission(granted: boolean) {
    await harness.setPermissionResponse(granted);
    return harness.notifier.requestPermission();
  }

  beforeEach(async () => {
    harness = await createHarness();
  });

  it.each([true, false])(
    'returns the permission response %s',
    async (granted) => {
      expect(await requestPermission(granted)).toBe(granted);
    }
  );

  it('delivers nothing without the permission', async () => {
    await requestPermission(false);
    await scheduleNotice('focus', 5);
    expect(await getDeliveredAfter(5)).toEqual([]);
  });

  describe('with the permission granted', () => {
    beforeEach(() => requestPermission(true));

    it('delivers each notice once, at its scheduled time', async () => {
      await scheduleNotice('report', 10);
      await scheduleNotice('focus', 5);

      expect(await getDeliveredAfter(4)).toEqual([]);
      expect(await getDeliveredAfter(1)).toEqual(['focus']);
      expect(await getDeliveredAfter(60)).toEqual(['focus', 'report']);
    });

    it('replaces the notice that has the same id', async () => {
      await scheduleNotice('focus', 5, 'first');
      await scheduleNotice('focus', 10, 'second');
      expect(await getDeliveredAfter(10)).toEqual(['second']);
    });

    it('persists notices across an app restart', async () => {
      await scheduleNotice('focus', 5);
      await harness.restartApp();
      expect(await getDeliveredAfter(5)).toEqual(['focus']);
    });

    it('cancels by id a notice that an earlier process scheduled', async () => {
      await scheduleNotice('focus', 5);
      await scheduleNotice('report', 5);
      const restartedNotifier = await harness.restartApp();

      await restartedNotifier.cancel('focus');
      expect(await getDeliveredAfter(5)).toEqual(['report']);
    });

    it('ignores the cancellation of an unknown id', async () => {
      await expect(harness.notifier.cancel('unknown')).resolves.toBeUndefined();
    });
  });
}
