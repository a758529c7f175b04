import {
  MINUTE,
  type BlockPlan,
  type PlannedLock,
  type Target,
} from '@earnstile/core';
import { BlockerObserver, type BlockerHarness } from './blocker-harness';

const LOCKED_PAGE: Target = {
  type: 'site',
  value: 'https://m.example.com/private-page',
};

export function testBlockerContract(
  createHarness: () => Promise<BlockerHarness>
) {
  let harness: BlockerHarness;
  let observer: BlockerObserver;
  let lockedApp: Target;

  const getTargets = () => ({
    apps: [lockedApp.value],
    sites: ['example.com'],
  });

  /** A five-minute ticket or pass for all locked targets. */
  const createOpening = () => ({
    ...getTargets(),
    until: harness.getTime() + 5 * MINUTE,
    except: { apps: [], sites: [] },
  });

  function setPlan(
    planOverrides: Partial<BlockPlan> = {},
    lockOverrides: Partial<PlannedLock> = {}
  ) {
    const lock = { windows: [], pausesAt: null, allowsPasses: true };
    return harness.blocker.setPlan({
      locks: [{ ...getTargets(), ...lock, ...lockOverrides }],
      tickets: [],
      passes: [],
      focusUntil: null,
      ...planOverrides,
    });
  }

  async function canOpenTarget(target: Target) {
    await harness.openTarget(target);
    return harness.isTargetVisible(target);
  }

  async function requestPermission(granted: boolean) {
    await harness.setPermissionResponse(granted);
    return harness.blocker.requestPermission();
  }

  beforeEach(async () => {
    harness = await createHarness();
    observer = new BlockerObserver(harness.blocker);
    lockedApp = { type: 'app', value: harness.appIds[0] };
    await setPlan();
  });

  it('emits its status synchronously on subscription', () => {
    expect(new BlockerObserver(harness.blocker).status).toBe('not-asked');
  });

  it('blocks nothing without the permission', async () => {
    expect(await canOpenTarget(lockedApp)).toBe(true);
  });

  it('reports a denied permission request', async () => {
    expect(await requestPermission(false)).toBe('denied');
    expect(observer.status).toBe('denied');
  });

  it('can request the permission again after a denial', async () => {
    await requestPermission(false);
    expect(await requestPermission(true)).toBe('active');
    expect(observer.status).toBe('active');
  });

  describe('with the permission granted', () => {
    beforeEach(() => requestPermission(true));

    it('lists each lockable app exactly once', async () => {
      const apps = await harness.blocker.listApps();
      for (const appId of harness.appIds) {
        const matches = apps.filter(({ id }) => id === appId);
        expect(matches).toMatchObject([{ essential: false }]);
      }
    });

    it('lists no remote iconUri', async () => {
      const apps = await harness.blocker.listApps();
      expect(apps.filter((app) => app.iconUri?.startsWith('http'))).toEqual([]);
    });

    it('blocks a locked app and requests the gate', async () => {
      expect(await canOpenTarget(lockedApp)).toBe(false);
      expect(observer.request?.target).toEqual(lockedApp);
    });

    it('ignores targets outside the plan', async () => {
      const app: Target = { type: 'app', value: harness.appIds[1] };
      const page: Target = { type: 'site', value: 'https://notexample.com' };
      expect(await canOpenTarget(app)).toBe(true);
      expect(await canOpenTarget(page)).toBe(true);
      expect(observer.request).toBeNull();
    });

    it('blocks a subdomain of a locked site', async () => {
      expect(await canOpenTarget(LOCKED_PAGE)).toBe(false);
      expect(observer.request?.target.value).toContain('example.com');
    });

    it('does not persist the visited address', async () => {
      await harness.openTarget(LOCKED_PAGE);
      const persistedText = await harness.getPersistedText();
      expect(persistedText).not.toMatch(/m\.example\.com|private-page/);
    });

    it('ignores "open" while the plan blocks the target', async () => {
      await harness.openTarget(lockedApp);
      await harness.blocker.answer(observer.request!.id, 'open');
      expect(await harness.isTargetVisible(lockedApp)).toBe(false);
    });

    it('honours "open" when the plan has a ticket', async () => {
      await harness.openTarget(lockedApp);
      await setPlan({ tickets: [createOpening()] });
      const result = await harness.blocker.answer(observer.request!.id, 'open');
      if (result === 'switch-by-hand') await harness.openTarget(lockedApp);

      expect(await harness.isTargetVisible(lockedApp)).toBe(true);
      expect(observer.request).toBeNull();
    });

    it('clears the request on "leave"', async () => {
      await harness.openTarget(lockedApp);
      await harness.blocker.answer(observer.request!.id, 'leave');
      expect(observer.request).toBeNull();
      expect(await harness.isTargetVisible(lockedApp)).toBe(false);
    });

    it('withdraws the request when the home screen opens', async () => {
      await harness.openTarget(lockedApp);
      await harness.openHomeScreen();
      expect(observer.request).toBeNull();
    });

    it('ignores an answer with a stale request id', async () => {
      await harness.openTarget(lockedApp);
      const staleRequestId = observer.request!.id;
      await harness.openTarget(LOCKED_PAGE);
      await harness.blocker.answer(staleRequestId, 'leave');
      expect(observer.request?.target.type).toBe('site');
    });

    it('blocks the foreground target when its ticket expires', async () => {
      await setPlan({ tickets: [createOpening()] });
      await harness.openTarget(lockedApp);
      await harness.advanceTime(4 * MINUTE);
      expect(await harness.isTargetVisible(lockedApp)).toBe(true);

      await harness.advanceTime(MINUTE);
      expect(await harness.isTargetVisible(lockedApp)).toBe(false);
    });

    it("blocks a target in a ticket's except list", async () => {
      await setPlan({
        tickets: [{ ...createOpening(), except: getTargets() }],
      });
      expect(await canOpenTarget(lockedApp)).toBe(false);
    });

    it.each([true, false])(
      'applies a pass according to allowsPasses: %s',
      async (allowsPasses) => {
        await setPlan({ passes: [createOpening()] }, { allowsPasses });
        expect(await canOpenTarget(lockedApp)).toBe(allowsPasses);
      }
    );

    it('blocks only during a schedule window', async () => {
      const windows = [{ days: [4], start: '12:30', end: '13:00' }];
      await setPlan({}, { windows });
      expect(await canOpenTarget(lockedApp)).toBe(true);
      await harness.advanceTime(30 * MINUTE);
      expect(await harness.isTargetVisible(lockedApp)).toBe(false);
      await harness.advanceTime(30 * MINUTE);
      expect(await canOpenTarget(lockedApp)).toBe(true);
    });

    it('stops enforcing a lock at pausesAt', async () => {
      await setPlan({}, { pausesAt: harness.getTime() });
      expect(await canOpenTarget(lockedApp)).toBe(true);
    });

    it('ignores tickets and pausesAt before focusUntil', async () => {
      await setPlan(
        { tickets: [createOpening()], focusUntil: harness.getTime() + MINUTE },
        { pausesAt: harness.getTime() }
      );
      expect(await canOpenTarget(lockedApp)).toBe(false);
    });

    it('persists its plan across an app restart', async () => {
      await harness.restartApp();
      expect(await canOpenTarget(lockedApp)).toBe(false);
    });

    it('redelivers an unanswered request after an app restart', async () => {
      await harness.openTarget(lockedApp);
      const { request } = new BlockerObserver(await harness.restartApp());
      expect(request?.target).toEqual(lockedApp);
    });

    it('reports a revoked permission', async () => {
      await harness.revokePermission();
      expect(observer.status).toBe('denied');
    });

    it('does not notify an unsubscribed listener', async () => {
      observer.unsubscribe();
      await harness.revokePermission();
      expect(observer.status).toBe('active');
    });
  });
}
