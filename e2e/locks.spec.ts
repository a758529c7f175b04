import { presetSchedule } from '@earnstile/core';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { Player } from './support/round';

const SITE_LOCKS = [{ sites: ['example.com'] }];

async function spendTicket(page: Page) {
  await new Player(page).passPause();
  await page.getByRole('button', { name: 'Spend ticket' }).click();
}

test.describe('a site lock', () => {
  test('gates a subdomain until a ticket is spent', async ({ page, phone }) => {
    await phone.start({ locks: SITE_LOCKS, wallet: 5 });
    await phone.visit('https://m.example.com/feed');
    await new Player(page).passPause();
    await expect(page.getByText('m.example.com is locked')).toBeVisible();

    await page.getByRole('button', { name: 'Spend ticket' }).click();
    await expect(phone.webPage).toBeVisible();
  });

  test('ignores a host that only ends in the same letters', async ({
    phone,
  }) => {
    await phone.start({ locks: [{ sites: ['news.example.com'] }] });
    await phone.visit('goodnews.example.com');
    await expect(phone.webPage).toBeVisible();
  });

  test('follows the website switch', async ({ page, phone }) => {
    await phone.start({ locks: SITE_LOCKS, path: '/settings' });
    const websiteSwitch = page.getByRole('switch', { name: 'Website locks' });
    await websiteSwitch.click();
    await expect(websiteSwitch).not.toBeChecked();
    await phone.visit('example.com');
    await expect(phone.webPage).toBeVisible();

    await phone.openLink('/locks');
    await page.getByRole('button', { name: 'Turn on' }).click();
    await expect(page.getByText('Shut', { exact: true })).toBeVisible();
    await phone.visit('example.com');
    await expect(page.getByTestId('gate-pause')).toBeVisible();
  });

  test('neither stores nor logs the visited address', async ({
    page,
    phone,
  }) => {
    await phone.start({ locks: SITE_LOCKS, wallet: 5 });
    await phone.visit('https://sensitive.example.com/sensitive?q=sensitive');
    await expect(page.getByTestId('gate-pause')).toBeVisible();
    expect(await phone.storedText()).not.toContain('sensitive');

    await spendTicket(page);
    await expect(phone.webPage).toBeVisible();
    expect(await phone.storedText()).not.toContain('sensitive');
    expect(phone.log.join('\n')).not.toContain('sensitive');
  });
});

test('the daily cap offers only the pass until the next day', async ({
  page,
  phone,
}) => {
  await phone.start({ wallet: 20, locks: [{ apps: ['Clips'], dailyCap: 1 }] });
  await phone.openApp('Clips');
  await spendTicket(page);
  await expect(phone.app('Clips')).toBeVisible();

  await phone.passTime({ minutes: 5 });
  const gate = page.getByTestId('gate-limit');
  await expect(gate).toContainText('Daily limit reached');
  await expect(gate.getByRole('button').filter({ hasText: /\S/ })).toHaveText([
    'Leave',
    'Hold for emergency pass · 3 left',
  ]);

  await phone.passTime({ hours: 12 });
  await spendTicket(page);
  await expect(phone.app('Clips')).toBeVisible();
});

test('a schedule that starts while the app is open raises the gate', async ({
  page,
  phone,
}) => {
  await phone.start({
    at: '2027-01-13T21:50',
    locks: [{ apps: ['Clips'], schedule: presetSchedule('sleep') }],
  });
  await phone.openApp('Clips');
  await expect(phone.app('Clips')).toBeVisible();

  await phone.passTime({ minutes: 10 });
  await expect(page.getByTestId('gate-pause')).toBeVisible();
  await expect(phone.app('Clips')).toBeHidden();
});

test('the list shows the live status of a lock', async ({ page, phone }) => {
  await phone.start({
    path: '/locks',
    wallet: 5,
    locks: [
      { apps: ['Clips'], dailyCap: 1, schedule: presetSchedule('sleep') },
    ],
  });
  const lockCard = page.getByRole('button', { name: /^Clips/ });
  await expect(lockCard).toContainText('From 22:00');
  await phone.passTime({ hours: 10 });
  await expect(lockCard).toContainText('Shut');

  await phone.openApp('Clips');
  await spendTicket(page);
  await expect(phone.app('Clips')).toBeVisible();
  await phone.openEarnstile();
  await expect(lockCard).toContainText(/Open until 22:0\d/);
  await phone.passTime({ minutes: 5 });
  await expect(lockCard).toContainText('Limit reached');
  await phone.setBlocker({ status: 'stalled' });
  await expect(lockCard).toContainText('Inactive');
});

test('a running ticket keeps its end time through a reboot', async ({
  page,
  phone,
}) => {
  await phone.start({ wallet: 5 });
  await phone.openApp('Clips');
  await spendTicket(page);
  await expect(phone.app('Clips')).toBeVisible();

  await phone.reboot();
  await phone.openApp('Clips');
  await expect(phone.app('Clips')).toBeVisible();
  await phone.passTime({ minutes: 5 });
  await expect(page.getByTestId('gate-pause')).toBeVisible();
});

test.describe('the gate stays shut', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({ path: '/locks' });
    await page.getByRole('button', { name: /^Clips/ }).click();
    await phone.openApp('Clips');
    await expect(page.getByTestId('gate-pause')).toBeVisible();
  });

  test('after Back', async ({ page, phone }) => {
    await page.goBack();
    await expect(page).toHaveURL('/locks');
    await expect(page.getByTestId('gate-pause')).toBeVisible();
    await expect(phone.app('Clips')).toBeHidden();
  });

  test('after a reload', async ({ page, phone }) => {
    await phone.kill();
    await expect(page.getByTestId('gate-pause')).toBeVisible();
    await expect(phone.app('Clips')).toBeHidden();
  });

  test('after a direct link to a route', async ({ page, phone }) => {
    for (const path of ['/study', '/lock/lock-1', '/unknown']) {
      await phone.openLink(path);
      await expect(page.getByTestId('gate-pause'), path).toBeVisible();
      await expect(phone.app('Clips'), path).toBeHidden();
    }
  });
});
