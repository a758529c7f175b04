import { listRouteUrls } from '@earnstile/dev/test/route-urls';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from './support';
import { createFlowContext, SCREEN_FLOWS } from './support/screen-flows';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() =>
    window.axe.run(document, { resultTypes: ['violations'] })
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectNoViolations(page: Page, screenName: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0
  );
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polls, because text has low contrast until its fade-in ends.
    await expect
      .poll(() => findSeriousViolations(page), `${screenName}, ${colorScheme}`)
      .toEqual([]);
  }
}

test.beforeEach(({ page }) => page.addInitScript(axe.source));

for (const url of listRouteUrls()) {
  test(`${url} has no serious violation @a11y`, async ({ page, phone }) => {
    await phone.start({
      path: url,
      generatedProfile: { dayCount: 9 },
      pro: url !== '/pro',
      fresh: url === '/welcome',
    });
    await expectNoViolations(page, url);
  });
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`the ${flowName} flow has no serious violation @a11y`, async ({
    page,
    phone,
  }) => {
    await runFlow(
      createFlowContext(phone, 'en', (screenName) =>
        expectNoViolations(page, screenName)
      )
    );
  });
}

test('a dialog takes the focus, and returns it on closing @a11y', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/settings' });
  const trigger = page.getByRole('button', { name: 'Delete everything' });
  await trigger.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(trigger).toBeFocused();
});
