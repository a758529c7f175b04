import type { Page } from '@playwright/test';
import { expect, test, type Phone } from './support';
import { startFocus } from './support/focus';
import { Player } from './support/round';

/** Starts a strict 45-minute session and returns its exit key. */
async function startStrictFocus(page: Page) {
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('switch', { name: 'Strict mode' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  const exitKey = await page.getByTestId('exit-key').innerText();
  await expect(
    page.getByRole('button', { name: "I've sent it" })
  ).toBeDisabled();
  await page.getByRole('button', { name: 'Send the key' }).click();
  await startFocus(page);
  return exitKey;
}

async function endFocusEarly(page: Page, exitKey?: string) {
  await page.getByRole('button', { name: 'End early' }).click();
  if (exitKey)
    await page.getByRole('textbox', { name: 'Exit key' }).fill(exitKey);
  await page.getByRole('button', { name: 'End focus' }).click();
}

async function getScheduledEndNotice(phone: Phone) {
  const notices = await phone.getScheduledNotices();
  return notices.find(({ id }) => id === 'focus-end');
}

test('during focus the gate shows only the countdown @check-5', async ({
  page,
  phone,
}) => {
  await phone.start({ wallet: 20 });
  await page.getByRole('button', { name: 'Focus', exact: true }).click();
  await startFocus(page);
  await phone.openApp('Clips');

  const gate = page.getByTestId('gate-focus');
  await expect(gate.getByRole('timer')).toContainText(/2[45]:\d\d/);
  await expect(gate.getByRole('button')).toHaveAccessibleName('Close');
  await expect(phone.app('Clips')).toBeHidden();
});

test('only the right key ends strict focus early @check-12', async ({
  page,
  phone,
}) => {
  await phone.start({ pro: true, path: '/focus' });
  const exitKey = await startStrictFocus(page);

  await endFocusEarly(page, 'WRONGKEY');
  await expect(page.getByText('That is not the key.')).toBeVisible();
  await page.getByRole('button', { name: 'Stay in focus' }).click();
  await expect(page.getByRole('timer')).toContainText(/4[45]:\d\d/);

  await endFocusEarly(page, exitKey.toLowerCase());
  await expect(page.getByText('Focus ended')).toBeVisible();
  await phone.openApp('Clips');
  await expect(page.getByTestId('gate-pause')).toBeVisible();
});

test('the exit key is shared, and is neither stored nor logged', async ({
  page,
  phone,
}) => {
  await phone.start({ pro: true, path: '/focus' });
  const exitKey = await startStrictFocus(page);

  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    exitKey
  );
  expect(await phone.storedText()).not.toContain(exitKey);
  expect(phone.log.join('\n')).not.toContain(exitKey);
});

test('closing the key step discards its key', async ({ page, phone }) => {
  await phone.start({ pro: true, path: '/focus' });
  await page.getByRole('switch', { name: 'Strict mode' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  const discardedKey = await page.getByTestId('exit-key').innerText();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByTestId('exit-key')).not.toHaveText(discardedKey);
});

test('strict focus and its key survive a reboot', async ({ page, phone }) => {
  await phone.start({ pro: true, path: '/focus' });
  const exitKey = await startStrictFocus(page);
  await phone.passTime({ minutes: 10 });
  await phone.reboot();

  await phone.openApp('Clips');
  await expect(page.getByTestId('gate-focus')).toContainText(/3[345]:\d\d/);
  await page.getByRole('button', { name: 'Close' }).click();
  await phone.openLink('/focus');
  await endFocusEarly(page, exitKey);
  await expect(page.getByText('Focus ended')).toBeVisible();
});

test('turning the clock forward does not end focus', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await startFocus(page);
  await phone.turnClock({ hours: 3 });

  await phone.openApp('Clips');
  await expect(page.getByTestId('gate-focus')).toContainText(/until 15:2\d/);
});

test('focus warns about a running ticket, then interrupts it', async ({
  page,
  phone,
}) => {
  await phone.start({ wallet: 5, path: '/focus' });
  await phone.openApp('Clips');
  await new Player(page).passPause();
  await page.getByRole('button', { name: 'Spend ticket' }).click();
  await expect(phone.app('Clips')).toBeVisible();

  await phone.openEarnstile();
  await expect(page.getByText('Its time keeps running')).toBeVisible();
  await startFocus(page);
  await phone.openApp('Clips');
  await expect(page.getByTestId('gate-focus')).toBeVisible();
});

test('the end notice is delivered when focus completes', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await startFocus(page);
  const { focus } = (await phone.snapshot()).profile;
  expect(await getScheduledEndNotice(phone)).toMatchObject({
    at: focus?.endsAt,
  });

  await phone.passTime({ minutes: 25 });
  await expect(
    page.getByRole('heading', { name: 'Focus complete' })
  ).toBeVisible();
  expect((await phone.notices()).delivered).toMatchObject([
    { text: 'Focus complete: 25 min. Well done.' },
  ]);
});

test('ending early cancels the end notice', async ({ page, phone }) => {
  await phone.start({ path: '/focus' });
  await startFocus(page);
  await expect.poll(() => getScheduledEndNotice(phone)).toBeDefined();

  await endFocusEarly(page);
  await expect.poll(() => getScheduledEndNotice(phone)).toBeUndefined();
});

test('a link to the editor cannot disable or delete a lock during focus', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await startFocus(page);
  await phone.openLink('/lock/lock-1');
  await expect(
    page.getByRole('button', { name: 'Delete lock' })
  ).toBeDisabled();

  await page.getByRole('switch', { name: 'Lock is on' }).click();
  await page.getByRole('button', { name: 'Save lock' }).click();
  await expect(page.getByRole('alert')).toContainText('but not looser');
  expect((await phone.snapshot()).collections.locks).toMatchObject([
    { enabled: true },
  ]);
});

test('a link to the Focus screen does not get around the countdown', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await startFocus(page);
  await phone.openApp('Clips');
  await phone.openLink('/focus');

  await expect(page.getByTestId('gate-focus')).toBeVisible();
  await expect(page.getByRole('button', { name: 'End early' })).toBeHidden();
});

test('Back from the paywall leaves focus at the free length, not strict', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await page.getByRole('radio', { name: '90 min' }).click();
  await expect(page).toHaveURL(/\/pro/);
  await page.goBack();
  await page.getByRole('switch', { name: 'Strict mode' }).click();
  await expect(page).toHaveURL(/\/pro/);
  await page.goBack();

  await startFocus(page);
  expect((await phone.snapshot()).profile.focus).toMatchObject({
    lengthMin: 25,
    strict: false,
  });
});
