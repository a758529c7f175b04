import { APP_IDS, expect, test } from './support';
import { getButton, getHeading } from './support/locators';
import {
  advanceToAppsStep,
  completeStep,
  lockClips,
  STEP_TITLES,
} from './support/onboarding';

test('an app locked on a fresh install shows the pause, then the gate @check-1', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true });
  await advanceToAppsStep(page);
  await expect(page.getByText('A round of 5 cards')).toBeVisible();
  await lockClips(page);

  const { collections } = await phone.snapshot();
  expect(collections.decks ?? []).toEqual([]);
  expect(collections.locks).toMatchObject([
    { cardsPerRound: 5, targets: [{ type: 'app', value: APP_IDS.Clips }] },
  ]);

  await phone.openApp('Clips');
  await expect(getHeading(page, 'What are you here for?')).toBeVisible();
  await expect(getButton(page, 'Nothing, leave')).toBeEnabled();
  await page.getByTestId('continue').click();
  await expect(page.getByText('5 cards earn up to 8 min')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Answer round' })
  ).toBeEnabled();
  await expect(phone.app('Clips')).toBeHidden();
});

test('the blocking permission is requested only after consent to the disclosure', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true });
  await completeStep(page, 'idea', 'Continue');
  await expect(page.getByText('Your browser’s address bar')).toBeVisible();
  await expect(page.getByText('Never stored, never sent')).toBeVisible();
  expect(await phone.getBlockerStatus()).toBe('not-asked');

  await completeStep(page, 'permission', 'Agree and allow');
  await expect.poll(phone.getBlockerStatus).toBe('active');
});

test('skipping every step leads to Home, which offers blocking and a first lock', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true });
  await completeStep(page, 'idea', 'Continue');
  await completeStep(page, 'permission', 'Not now');
  await completeStep(page, 'notices', 'Not now');
  await completeStep(page, 'apps', 'Not now');

  await expect(page.getByText('Lock your first app')).toBeVisible();
  await expect(getButton(page, 'Turn on blocking')).toBeVisible();
});

test('after a refusal the lock is inactive until the banner obtains the permission', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true, blocker: { grants: false } });
  await advanceToAppsStep(page);
  await lockClips(page);
  await expect(page.getByText('Inactive')).toBeVisible();

  await getButton(page, 'Turn on blocking').click();
  await getButton(page, 'Agree and allow').click();
  await expect(getButton(page, 'Agree and allow')).toBeHidden();
  await expect(page.getByText('Blocking is off')).toBeVisible();

  await phone.setBlocker({ grants: true });
  await getButton(page, 'Turn on blocking').click();
  await getButton(page, 'Agree and allow').click();
  await expect(page.getByText('Blocking is off')).toBeHidden();
  await expect(page.getByText('Shut', { exact: true })).toBeVisible();
});

for (const [status, expectedMessage] of [
  ['denied', 'Your phone has not given permission'],
  ['stalled', 'Your phone has stopped it'],
] as const) {
  test(`Home reports a Blocker that becomes ${status}`, async ({
    page,
    phone,
  }) => {
    await phone.start();
    await phone.setBlocker({ status });

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByText('Inactive')).toBeVisible();
  });
}

for (const granted of [true, false]) {
  test(`settings.notices follows a permission response of ${granted}`, async ({
    page,
    phone,
  }) => {
    await phone.start({ fresh: true });
    await phone.setNoticesGranted(granted);
    await advanceToAppsStep(page);
    await lockClips(page);

    expect((await phone.snapshot()).profile.settings.notices).toBe(granted);
  });
}

test('a restart during onboarding omits the granted blocking permission', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true });
  await advanceToAppsStep(page);
  await expect(getHeading(page, STEP_TITLES.apps)).toBeVisible();

  await phone.kill();
  await completeStep(page, 'idea', 'Continue');
  await expect(getHeading(page, STEP_TITLES.notices)).toBeVisible();
});

test('exceeding the Blocker’s app limit shows an error and keeps the selection', async ({
  page,
  phone,
}) => {
  const limits = { apps: 1, sites: 50, windows: 20 };
  await phone.start({ fresh: true, blocker: { limits } });
  await advanceToAppsStep(page);
  await page.getByRole('checkbox', { name: 'Clips' }).click();
  await page.getByRole('checkbox', { name: 'Murmur' }).click();
  await completeStep(page, 'apps', 'Lock 2 apps');

  await expect(page.getByRole('alert')).toContainText('Too many apps');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('/welcome redirects to Home once onboarding is complete', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/welcome' });
  await expect(getHeading(page, 'Today')).toBeVisible();
});
