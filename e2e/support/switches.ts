import type { Remote } from '@earnstile/dev/remote-types';
import type { Page } from '@playwright/test';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

type Call<Name extends keyof Remote> = (
  ...args: Parameters<Remote[Name]>
) => Promise<Awaited<ReturnType<Remote[Name]>>>;

/** The panel's switches, and what the pretend phone has stored. */
export class Switches {
  constructor(readonly page: Page) {}

  readonly now = this.remote('now');
  /** Kills Earnstile and shows the home screen. It starts when next opened. */
  readonly closeEarnstile = this.remote('closeEarnstile');
  readonly setBlocker = this.remote('setBlocker');
  readonly getBlockerStatus = this.remote('getBlockerStatus');
  readonly setNoticesGranted = this.remote('setNoticesGranted');
  readonly setStorageFull = this.remote('setStorageFull');
  readonly setStoreAnswer = this.remote('setStoreAnswer');
  readonly lapsePro = this.remote('lapsePro');
  readonly notices = this.remote('notices');
  readonly builtInCards = this.remote('builtInCards');
  /** What the app has saved, read back from storage. */
  readonly snapshot = this.remote('snapshot');
  /** Every key and value that the app or the pretend phone has stored. */
  readonly storedText = this.remote('storedText');
  readonly writeStored = this.remote('writeStored');

  readonly getScheduledNotices = async () => (await this.notices()).scheduled;

  grantPro(): Promise<void> {
    return this.remote('grantPro')('monthly');
  }

  passTime(duration: Duration): Promise<void> {
    return this.remote('passTime')(milliseconds(duration));
  }

  /** Moves only the wall clock. Back is negative. */
  turnClock(duration: Duration): Promise<void> {
    return this.remote('turnClock')(milliseconds(duration));
  }

  /** Presses any button of the panel, by its row's label and its own name. */
  async press(label: string, name: string): Promise<void> {
    const drawerKey = this.page.getByRole('button', {
      name: 'Panel',
      exact: true,
    });
    const inDrawer = await drawerKey.isVisible();
    if (inDrawer) await drawerKey.click();
    await this.page
      .getByRole('complementary', { name: 'Panel' })
      .getByRole('group', { name: label, exact: true })
      .getByRole('button', { name, exact: true })
      .click();
    if (inDrawer) await drawerKey.click();
  }

  protected remote<Name extends keyof Remote>(name: Name): Call<Name> {
    return (...args) =>
      this.page.evaluate(
        ([method, given]) =>
          Reflect.apply(window.pretendPhone![method], null, given),
        [name, args] as [keyof Remote, unknown[]]
      );
  }
}
