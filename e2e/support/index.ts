import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';

export { APP_IDS } from '@earnstile/dev/stand-ins/app-ids';
export { expect, Phone };

/** Gives each test a pretend phone, and fails it on any error in the page. */
export const test = base.extend<{ phone: Phone }>({
  phone: [
    async ({ page }, run) => {
      const phone = new Phone(page);
      await run(phone);
      expect(phone.errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
