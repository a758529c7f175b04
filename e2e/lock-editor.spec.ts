import type { Page } from '@playwright/test';
import { APP_IDS, expect, test, type Phone } from './support';

async function addSites(page: Page, text: string) {
  const siteInput = page.getByRole('textbox', { name: 'Website' });
  await siteInput.fill(text);
  await siteInput.press('Enter');
}

function saveLock(page: Page) {
  return page.getByRole('button', { name: 'Save lock' }).click();
}

async function getStoredLocks(phone: Phone) {
  return (await phone.snapshot()).collections.locks ?? [];
}

test.describe('a new lock', () => {
  test.beforeEach(({ phone }) => phone.start({ locks: [], path: '/lock/new' }));

  test('is stored with its apps, sites, preset and price', async ({
    page,
    phone,
  }) => {
    await page.getByRole('button', { name: 'Choose apps' }).click();
    await page.getByLabel('Search apps').fill('mur');
    await page.getByRole('checkbox').click();
    await page.getByRole('button', { name: 'Done' }).click();
    await addSites(page, 'https://WWW.Example.com/feed example.org');
    await page.getByRole('radio', { name: 'Sleep' }).click();
    await page
      .getByRole('button', { name: 'Increase: Cards per round' })
      .click();
    await page.getByRole('button', { name: 'Increase: Opens per day' }).click();
    await expect(
      page.getByText('earns 9 min: 1 ticket, 4 min spare')
    ).toBeVisible();
    await saveLock(page);

    await expect(page.getByRole('button', { name: /^Sleep/ })).toBeVisible();
    expect(await getStoredLocks(phone)).toMatchObject([
      {
        targets: [
          { type: 'app', value: APP_IDS.Murmur },
          { type: 'site', value: 'example.com' },
          { type: 'site', value: 'example.org' },
        ],
        schedule: { preset: 'sleep' },
        cardsPerRound: 6,
        dailyCap: 1,
      },
    ]);
  });

  test('is stored with a custom overnight range', async ({ page, phone }) => {
    await addSites(page, 'example.com');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.getByLabel('Starts').fill('23:30');
    await page.getByLabel('Ends next day').fill('06:15');
    await saveLock(page);

    await expect(page.getByText(/Tue to Fri · 23:30 to 0?6:15/)).toBeVisible();
    expect(await getStoredLocks(phone)).toMatchObject([
      {
        schedule: {
          ranges: [{ days: [2, 3, 4, 5], start: '23:30', end: '06:15' }],
        },
      },
    ]);
  });

  test('needs a target', async ({ page }) => {
    await saveLock(page);
    await expect(page.getByRole('alert')).toContainText(
      'Choose an app or add a site'
    );
  });

  test('keeps an invalid site in its field, with an error', async ({
    page,
  }) => {
    await addSites(page, 'you tube');
    await expect(page.getByRole('alert')).toContainText('not a web address');
    await expect(page.getByRole('textbox', { name: 'Website' })).toHaveValue(
      'you tube'
    );
  });

  test('shows an error on a range for as long as it has no days', async ({
    page,
  }) => {
    await addSites(page, 'example.com');
    await page.getByRole('radio', { name: 'Weekend' }).click();
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await saveLock(page);
    await expect(page.getByRole('alert')).toHaveText(
      'Choose at least one day.'
    );

    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test("is refused until it fits the Blocker's limit", async ({
    page,
    phone,
  }) => {
    await phone.setBlocker({ limits: { apps: 50, sites: 1, windows: 20 } });
    await addSites(page, 'example.com example.org');
    await saveLock(page);
    await expect(page.getByRole('alert')).toContainText('Too many sites');

    await page.getByRole('button', { name: 'Remove example.org' }).click();
    await saveLock(page);
    await expect(page.getByText('Lock saved')).toBeVisible();
  });
});

test('a second free lock opens the paywall, and Back returns to the unsaved draft', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/locks' });
  await page.getByRole('button', { name: 'New lock' }).click();
  await addSites(page, 'example.com');
  await saveLock(page);
  await expect(page).toHaveURL(/\/pro/);

  await page.goBack();
  await expect(
    page.getByRole('button', { name: 'Remove example.com' })
  ).toBeVisible();
  expect(await getStoredLocks(phone)).toHaveLength(1);
});

test('a direct link to the editor does not store a second free lock', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/lock/new' });
  await addSites(page, 'example.com');
  await saveLock(page);

  await expect(page).toHaveURL(/\/pro/);
  expect(await getStoredLocks(phone)).toHaveLength(1);
});

test('leaving with unsaved changes asks first', async ({ page, phone }) => {
  await phone.start({ path: '/locks' });
  await page.getByRole('button', { name: /^Clips/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Videos');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Videos'
  );
});

test('deleting a lock unlocks its app', async ({ page, phone }) => {
  await phone.start({ path: '/lock/lock-1' });
  await page.getByRole('button', { name: 'Delete lock' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Lock deleted')).toBeVisible();

  await phone.openApp('Clips');
  await expect(phone.app('Clips')).toBeVisible();
});
