import type { Page } from '@playwright/test';
import path from 'node:path';
import { Phone } from '../support/phone';
import { Player } from '../support/round';
import {
  DEV_EXPORT_DIRECTORY,
  runWithPage,
  runWithServer,
} from '../support/standalone-browser';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const ANIMATION_DURATION_MS = 1800;

async function saveScreenshot(phone: Phone, fileName: string): Promise<void> {
  await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
  await phone
    .app('Earnstile')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

async function captureGate(phone: Phone): Promise<void> {
  const player = new Player(phone.page);
  await phone.start({ locks: [{ name: 'Social', apps: ['Clips'] }] });
  await phone.openApp('Clips');
  await saveScreenshot(phone, 'pause');
  await player.passPause();
  await saveScreenshot(phone, 'ticket');
  await player.startRound();
  await player.answer();
  await saveScreenshot(phone, 'round');
  await player.finishRound();
  await saveScreenshot(phone, 'summary');
}

async function captureTabs(phone: Phone): Promise<void> {
  await phone.start({ generatedProfile: true, at: '2027-01-13T21:30' });
  for (const tabName of ['Home', 'Locks', 'Decks', 'Stats']) {
    await phone.page.getByRole('tab', { name: tabName }).click();
    await saveScreenshot(phone, tabName.toLowerCase());
  }
}

async function captureAll(page: Page): Promise<void> {
  const phone = new Phone(page);
  await captureTabs(phone);
  await captureGate(phone);
}

void runWithServer(DEV_EXPORT_DIRECTORY, (baseUrl) =>
  runWithPage(baseUrl, captureAll)
);
