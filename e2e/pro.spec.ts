import type { LockSeed } from '@earnstile/dev/profiles/seed';
import type { Page } from '@playwright/test';
import { expect, test, type Phone } from './support';
import { getButton, getTextbox, getVisibleText } from './support/locators';

const TWO_LOCKS: LockSeed[] = [{ apps: ['Clips'] }, { apps: ['Murmur'] }];
const PAUSED_NOTICE = 'Some locks are paused';

const getPaywall = (page: Page) => page.getByTestId('paywall');

const clickPurchase = (page: Page) =>
  getPaywall(page).getByRole('button', { name: 'Get Pro' }).click();

const getEntitlement = async (phone: Phone) =>
  (await phone.snapshot()).profile.entitlement;

test('a second lock opens the paywall, and a purchase returns to the draft', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/lock/new' });
  await getTextbox(page, 'Name').fill('Evenings');
  await getTextbox(page, 'Website').fill('example.com');
  await getTextbox(page, 'Website').press('Enter');
  await getButton(page, 'Save lock').click();

  await expect(
    page.getByRole('heading', { name: 'Set as many locks as you need' })
  ).toBeVisible();
  await expect(getPaywall(page)).toContainText('The free plan has 1 lock.');
  await clickPurchase(page);

  await expect(getTextbox(page, 'Name')).toHaveValue('Evenings');
  await getButton(page, 'Save lock').click();
  await expect(getVisibleText(page, 'Lock saved')).toBeVisible();
  expect((await phone.snapshot()).collections.locks).toHaveLength(2);
});

for (const [plan, price] of [
  ['monthly', '€3.99 a month'],
  ['yearly', '€23.99 a year'],
] as const) {
  test(`purchases the ${plan} offer`, async ({ page, phone }) => {
    await phone.start({ path: '/pro' });
    await page.getByRole('radio', { name: price }).click();
    await getButton(page, `Get Pro · ${price}`).click();

    await expect(getPaywall(page)).toBeHidden();
    expect(await getEntitlement(phone)).toMatchObject({ pro: true, plan });
  });
}

for (const [storeAnswer, expectedMessage] of [
  ['refuses', 'The store refused the purchase.'],
  ['unreachable', 'The store could not be reached.'],
] as const) {
  test(`store answer "${storeAnswer}" changes nothing and offers a retry`, async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/pro' });
    await expect(page.getByRole('radio')).toHaveCount(2);
    await phone.setStoreAnswer(storeAnswer);
    await clickPurchase(page);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    expect(await getEntitlement(phone)).toMatchObject({ pro: false });

    await phone.setStoreAnswer('grants');
    await getButton(page, 'Try again').click();
    await expect(getPaywall(page)).toBeHidden();
    expect(await getEntitlement(phone)).toMatchObject({ pro: true });
  });
}

test('offers that failed to load appear after a retry', async ({
  page,
  phone,
}) => {
  await phone.start();
  await phone.setStoreAnswer('unreachable');
  await phone.openLink('/pro');
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await phone.setStoreAnswer('grants');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('restore grants Pro only if the account has a subscription', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/pro' });
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('found no subscription');

  await phone.press('Subscription', 'Buy on another phone');
  await getButton(page, 'Restore purchase').click();
  await expect(getPaywall(page)).toBeHidden();
  expect(await getEntitlement(phone)).toMatchObject({ pro: true });
});

test('Pro expires at expiresAt while the store is unreachable', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/locks', pro: 'monthly', locks: TWO_LOCKS });
  await phone.setStoreAnswer('unreachable');
  await phone.passTime({ days: 29 });
  await expect(getVisibleText(page, /^Shut$/)).toHaveCount(2);

  await phone.passTime({ days: 5 });
  await expect(getVisibleText(page, PAUSED_NOTICE)).toBeVisible();
});

test.describe('after Pro lapses', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({
      path: '/locks',
      pro: true,
      locks: TWO_LOCKS,
      decks: [{ cards: 60 }, { cards: 5 }],
    });
    await phone.lapsePro();
    await expect(getVisibleText(page, PAUSED_NOTICE)).toBeVisible();
  });

  test('only the oldest lock is enforced', async ({ page, phone }) => {
    await phone.openApp('Murmur');
    await expect(phone.app('Murmur')).toBeVisible();
    await phone.openApp('Clips');
    await expect(getButton(page, 'Nothing, leave')).toBeVisible();
  });

  test('the learner can choose the enforced lock', async ({ page, phone }) => {
    await getButton(page, 'Choose which stays on').click();
    await page.getByRole('radio', { name: 'Murmur' }).click();
    await getButton(page, 'Done').click();
    await expect(
      getVisibleText(page, 'one lock stays on: Murmur')
    ).toBeVisible();

    await phone.openApp('Clips');
    await expect(phone.app('Clips')).toBeVisible();
    await phone.openApp('Murmur');
    await expect(getButton(page, 'Nothing, leave')).toBeVisible();
  });

  test('no lock, deck or card is deleted', async ({ phone }) => {
    await phone.kill();
    const { collections } = await phone.snapshot();

    expect(collections.locks).toMatchObject([
      { enabled: true },
      { enabled: true },
    ]);
    expect(collections.decks).toHaveLength(2);
    expect(collections['cards/deck-1']).toHaveLength(60);
  });

  test('a new subscription resumes the paused lock', async ({
    page,
    phone,
  }) => {
    await phone.grantPro();
    await expect(getVisibleText(page, PAUSED_NOTICE)).toBeHidden();

    await phone.openApp('Murmur');
    await expect(getButton(page, 'Nothing, leave')).toBeVisible();
  });
});
