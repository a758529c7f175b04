import type { Seed } from '@earnstile/dev/profiles/seed';
import type { AppName } from '@earnstile/dev/stand-ins/app-ids';
import type { Locator, Page } from '@playwright/test';
import { Switches } from './switches';

/** A Wednesday, so that no test depends on when it runs. */
const DEFAULTS: Seed = { at: '2027-01-13T12:00', randomSeed: 'earnstile' };

/** Drives the pretend phone, in a page whose context has a `baseURL`. */
export class Phone extends Switches {
  /** Uncaught errors and rejections. */
  readonly errors: string[] = [];
  /** Everything written to the console. */
  readonly log: string[] = [];

  private seed?: string;
  private seeding?: Promise<unknown>;

  constructor(page: Page) {
    super(page);
    page.on('pageerror', (error) =>
      this.errors.push(error.stack ?? error.message)
    );
    page.on('console', (message) => this.log.push(message.text()));
  }

  get homeScreen(): Locator {
    return this.page.getByRole('region', { name: 'Home screen' });
  }

  get lockScreen(): Locator {
    return this.page.getByRole('region', { name: 'Lock screen' });
  }

  /** The page that the browser shows once an address has opened. */
  get webPage(): Locator {
    return this.page.getByRole('article', { name: 'Web page' });
  }

  /** An app's screen: visible only while it is in front. */
  app(name: AppName): Locator {
    return name === 'Earnstile'
      ? this.page.getByTestId('earnstile')
      : this.page.getByRole('region', { name: `${name} app` });
  }

  /** Erases the phone, sets it up and opens Earnstile at `path`. */
  async start({
    path = '/',
    ...seed
  }: Seed & { path?: string } = {}): Promise<void> {
    this.seed = JSON.stringify({ ...DEFAULTS, ...seed });
    await (this.seeding ??= this.page.exposeFunction('takeSeed', () => {
      const taken = this.seed;
      this.seed = undefined;
      return taken;
    }));
    await this.openLink(path);
  }

  /** Starts Earnstile anew at a route or a link, with its data as it was. */
  async openLink(link: string): Promise<void> {
    // Going to a fragment of the same page would not load it again.
    if (link.includes('#')) await this.page.goto('about:blank');
    await this.page.goto(link);
    await this.started();
  }

  /** Kills Earnstile and starts it again, in front. */
  async kill(): Promise<void> {
    await this.page.reload();
    await this.started();
  }

  /** Ends on the lock screen, from which `openApp` works as ever. */
  async reboot(): Promise<void> {
    await Promise.all([
      this.page.waitForEvent('load', { timeout: 0 }),
      this.remote('reboot')(),
    ]);
    await this.started();
  }

  goHome(): Promise<void> {
    return this.key('Home screen').click();
  }

  showLockScreen(): Promise<void> {
    return this.key('Power key').click();
  }

  /** An app's icon, while the home screen shows. */
  icon(name: AppName): Locator {
    return this.homeScreen.getByRole('button', { name, exact: true });
  }

  async openApp(name: AppName): Promise<void> {
    await this.goHome();
    await this.icon(name).click();
  }

  openEarnstile(): Promise<void> {
    return this.openApp('Earnstile');
  }

  async visit(address: string): Promise<void> {
    await this.openApp('Browser');
    const bar = this.app('Browser').getByRole('textbox', { name: 'Address' });
    await bar.fill(address);
    await bar.press('Enter');
  }

  private key(name: string): Locator {
    return this.page
      .getByRole('navigation', { name: 'Pretend phone' })
      .getByRole('button', { name });
  }

  private async started(): Promise<void> {
    await this.app('Earnstile')
      .filter({ hasText: /\S/ })
      .waitFor({ state: 'attached' });
  }
}
