import type { Locator, Page } from '@playwright/test';
import { expect } from '../fixtures';
import type { Backend } from '../support/backend';

/** Completes the sign-in form that `page` shows, with the code from the delivered e-mail. */
export async function signInOnWebsite(
  page: Page,
  server: Backend['server'],
  email: string,
): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await expect(codeField).toBeFocused();
  await codeField.fill(await server.inbox.readSignInCode(email));
  await codeField.press('Enter');
  await expect(codeField).toBeHidden();
}

export function getEventRows(page: Page) {
  return page.getByRole('list', { name: 'In this map area' }).getByRole('link');
}

export function getEventAttribute(page: Page, label: string) {
  return page.getByRole('term').filter({ hasText: label }).locator('+ dd');
}

/** Drags the centre of `locator` 30 pixels up and to the left. */
export async function dragFromCenter(locator: Locator): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - 30, y + height / 2 - 30, { steps: 5 });
  await mouse.up();
}
