import type { Locator, Page } from '@playwright/test';
import { expect, type AppDriver } from '../fixtures';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

/** The inactive screens of the stack remain in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function goBack(page: Page): Promise<void> {
  return page.getByLabel(/back/i).filter({ visible: true }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel))
    await page.getByRole('textbox', { name }).fill(value);
}

export async function pickDayOfNextMonth(page: Page, label: string): Promise<void> {
  await getButton(page, `${label}:`).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: /^15 / }).click();
  await getButton(page, 'Done').click();
}

/** Waits for a notification that contains `text`, and taps it. */
export async function openPushMessage(app: AppDriver, text: string): Promise<void> {
  const findNotification = async () =>
    (await app.getState('notifications')).visible.find(({ title, body }) =>
      `${title} ${body}`.includes(text),
    );
  await expect.poll(findNotification, { intervals: [200] }).toBeDefined();
  await app.openNotification((await findNotification())!.id);
}
