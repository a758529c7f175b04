import { deflateSync } from 'node:zlib';
import { expect, Phone, test as base } from '.';
import { getButton, getTextbox } from './locators';

/** Adds `friend`, a second phone in a browser context with its own storage. */
export const test = base.extend<{ friend: Phone }>({
  friend: async ({ browser }, run) => {
    const context = await browser.newContext();
    const friend = new Phone(await context.newPage());
    await run(friend);
    await context.close();
    expect(friend.errors, "errors in the friend's page").toEqual([]);
  },
});

/** Clicks a share button and returns the message that the browser copied. */
export async function shareMessage(
  { page }: Phone,
  buttonName: string
): Promise<string> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText('Link copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

export function extractLink(message: string): string {
  return message.slice(message.lastIndexOf('\n') + 1);
}

/** Requires the `/receive` screen to be open. */
export async function pasteLink({ page }: Phone, text: string): Promise<void> {
  await getTextbox(page, 'Link').fill(text);
  await getButton(page, 'Open').click();
}

/** Encodes `content` without the app's encoder, and so without validation. */
export function encodeLink(route: 'deck' | 'duel', content: object): string {
  const payload = deflateSync(JSON.stringify(content)).toString('base64url');
  return `/${route}#1.${payload}E`;
}
