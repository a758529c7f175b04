import { FORMAT_VERSION } from '@earnstile/core';
import { getFixturePaths } from '@earnstile/mobile/test/format-fixtures';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test, type Phone } from './support';
import {
  chooseBackup,
  deleteEverything,
  downloadBackup,
  exportBackup,
  restoreBackup,
} from './support/backup';
import { readStoredPictureNames } from './support/decks';
import { startFocus } from './support/focus';
import { getButton } from './support/locators';

const FIXTURE = new Uint8Array(
  readFileSync(getFixturePaths(FORMAT_VERSION).backup)
);
const PICTURE_ENTRY = 'pictures/dot.png';

function replaceFixtureEntry(entryName: string, text: string) {
  return zipSync({ ...unzipSync(FIXTURE), [entryName]: strToU8(text) });
}

/** Everything stored except `clock` (it advances) and `focus` (never exported). */
async function readStoredData(phone: Phone) {
  const { profile, collections } = await phone.snapshot();
  return { profile: { ...profile, clock: null, focus: null }, collections };
}

async function startWithFixture(phone: Phone) {
  await phone.start({ path: '/settings' });
  await restoreBackup(phone.page, FIXTURE);
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
}

test.describe('backup @progress', () => {
  test('export, delete and restore end in the same state', async ({
    page,
    phone,
  }) => {
    await phone.start({
      generatedProfile: { dayCount: 10 },
      path: '/settings',
    });
    const expected = await readStoredData(phone);

    const backup = await exportBackup(page);
    await deleteEverything(page);
    expect((await phone.snapshot()).collections).toEqual({});
    await restoreBackup(page, backup);

    expect(await readStoredData(phone)).toEqual(expected);
    await expect(page.getByTestId('wallet-minutes')).toHaveText(
      `${expected.profile.wallet}`
    );
    await phone.openApp('Clips');
    await expect(page.getByText('What are you here for?')).toBeVisible();
  });

  test('a picture survives export, delete and restore', async ({
    page,
    phone,
  }) => {
    await startWithFixture(phone);
    const backup = await exportBackup(page);
    await deleteEverything(page);
    expect(await readStoredPictureNames(page)).toEqual([]);

    await restoreBackup(page, backup);

    expect(await readStoredPictureNames(page)).toEqual(['dot.png']);
    expect(unzipSync(backup)[PICTURE_ENTRY]).toEqual(
      unzipSync(FIXTURE)[PICTURE_ENTRY]
    );
  });

  test('a backup made with Pro carries no entitlement', async ({
    page,
    phone,
  }) => {
    await phone.start({ pro: true, path: '/settings' });
    const backup = await exportBackup(page);
    const entryTexts = Object.values(unzipSync(backup)).map((entry) =>
      strFromU8(entry)
    );
    expect(entryTexts.join()).not.toMatch(/entitlement|token/);

    await phone.start({ path: '/settings' });
    await restoreBackup(page, backup);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('button', { name: 'Free plan' })).toBeVisible();
  });

  test('the preview compares the file with the device and changes nothing', async ({
    page,
    phone,
  }) => {
    await phone.start({ wallet: 7, path: '/settings/restore' });
    const expected = await readStoredData(phone);

    await chooseBackup(page, FIXTURE);
    await expect(
      page.getByRole('row', { name: 'Locks: 1 now, 3 in the backup' })
    ).toBeVisible();
    await getButton(page, 'Cancel').click();

    expect(await readStoredData(phone)).toEqual(expected);
  });

  test('an invalid file is refused with its cause, and the data is untouched', async ({
    page,
    phone,
  }) => {
    const newerIndex = JSON.stringify({ format: FORMAT_VERSION + 1 });
    const filesByCause = {
      'not an Earnstile backup': strToU8('prompt,answer\ncat,chat'),
      'is incomplete': FIXTURE.slice(0, -100),
      'is damaged': replaceFixtureEntry('collections/locks.json', '[]'),
      'from a newer Earnstile': replaceFixtureEntry(
        'earnstile-backup.json',
        newerIndex
      ),
    };
    await phone.start({ wallet: 7, path: '/settings/restore' });
    const expected = await readStoredData(phone);

    for (const [cause, content] of Object.entries(filesByCause)) {
      await chooseBackup(page, content);
      await expect(page.getByRole('alert')).toContainText(cause);
    }

    expect(await readStoredData(phone)).toEqual(expected);
  });

  test('a restore onto full storage fails visibly and keeps the old data', async ({
    page,
    phone,
  }) => {
    await phone.start({ wallet: 7, path: '/settings/restore' });
    const expected = await readStoredData(phone);
    await chooseBackup(page, FIXTURE);
    await phone.setStorageFull(true);

    await getButton(page, 'Replace my data').click();

    await expect(page.getByText('That could not be saved')).toBeVisible();
    expect(await readStoredData(phone)).toEqual(expected);
  });

  test('an export works during focus', async ({ page, phone }) => {
    await phone.start({ path: '/focus' });
    await startFocus(page);
    await phone.openLink('/settings');

    expect(unzipSync(await exportBackup(page))).toHaveProperty([
      'profile.json',
    ]);
  });

  test('restore and delete are disabled until focus ends', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/focus' });
    await startFocus(page);
    await phone.openLink('/settings');

    await expect(
      page.getByRole('button', { name: 'Delete everything' })
    ).toBeDisabled();
    await expect(
      page.getByRole('button', { name: 'Restore a backup' })
    ).toBeDisabled();

    await phone.passTime({ minutes: 25 });
    await expect(getButton(page, 'Delete everything')).toBeEnabled();
  });
});

test.describe('delete everything @progress', () => {
  test("clears the keys, the notices and the Blocker's plan", async ({
    page,
    phone,
  }) => {
    const personalText = /Cell biology|Social|news\.example\.com/;
    await phone.start({ generatedProfile: { dayCount: 3 }, path: '/settings' });
    expect(await phone.storedText()).toMatch(personalText);
    await expect.poll(phone.getScheduledNotices).toHaveLength(1);

    await deleteEverything(page);

    await expect(page).toHaveURL(/welcome/);
    await expect.poll(() => phone.storedText()).not.toMatch(personalText);
    await expect.poll(phone.getScheduledNotices).toEqual([]);
    await phone.openApp('Clips');
    await expect(phone.app('Clips')).toBeVisible();
  });

  test('offers a backup first, and Cancel deletes nothing', async ({
    page,
    phone,
  }) => {
    await phone.start({ wallet: 7, path: '/settings' });
    const expected = await readStoredData(phone);
    await getButton(page, 'Delete everything').click();

    const backup = await downloadBackup(
      page.getByRole('button', { name: 'Export a backup first' })
    );
    await getButton(page, 'Cancel').click();

    expect(unzipSync(backup)).toHaveProperty(['collections/ledger.json']);
    expect(await readStoredData(phone)).toEqual(expected);
  });
});
