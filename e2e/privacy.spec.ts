import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  deleteEverything,
  exportBackup,
  restoreBackup,
} from './support/backup';
import { saveImport } from './support/decks';
import { startFocus } from './support/focus';
import { shareMessage } from './support/friend';
import { getButton, getTextbox } from './support/locators';
import { advanceToAppsStep, lockClips } from './support/onboarding';
import { Player } from './support/round';

/** Returns a set that gains the origin of each request and WebSocket. */
function recordOrigins(page: Page) {
  const origins = new Set<string>();
  const recordUrl = (url: string) => {
    if (url.startsWith('data:')) return;
    origins.add(new URL(url.replace(/^ws/, 'http')).origin);
  };
  page.context().on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));
  return origins;
}

test("the free journey sends no request outside the app's origin @progress", async ({
  baseURL,
  page,
  phone,
}) => {
  const origins = recordOrigins(page);
  const player = new Player(page);

  await test.step('onboarding', async () => {
    await phone.start({ fresh: true });
    await advanceToAppsStep(page);
    await lockClips(page);
  });
  await test.step('create and share a deck', async () => {
    await page.getByRole('tab', { name: 'Decks' }).click();
    await getButton(page, 'New deck').click();
    await getTextbox(page, 'Your words').fill('cat - chat\ndog - chien');
    await getButton(page, 'Review cards').click();
    await saveImport(page);
    await getButton(page, 'Share deck').click();
    await shareMessage(phone, 'Send a link');
  });
  await test.step('play a clip of a language pack', async () => {
    await phone.openLink('/packs/pack-es');
    const clipRequest = page.waitForRequest(/\.mp3/);
    await page.getByRole('button', { name: 'Listen:' }).first().click();
    await clipRequest;
  });
  await test.step('earn and spend a ticket', async () => {
    await phone.openApp('Clips');
    await player.startRound();
    await player.finishRound();
    await page.getByRole('button', { name: 'Spend ticket' }).click();
    await expect(phone.app('Clips')).toBeVisible();
  });
  await test.step('complete a focus session', async () => {
    await phone.openLink('/focus');
    await startFocus(page);
    await phone.passTime({ minutes: 25 });
  });
  await test.step('open the report and the paywall', async () => {
    await phone.openLink('/report');
    await expect(page.getByTestId('report-minutes')).toHaveText('8');
    await getButton(page, 'Back').click();
    await getButton(page, 'Unlock with Pro').click();
    await getButton(page, 'Close').click();
  });
  await test.step('export, delete and restore', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    const backup = await exportBackup(page);
    await deleteEverything(page);
    await restoreBackup(page, backup);
  });

  expect([...origins]).toEqual([new URL(baseURL!).origin]);
});
