import type { BrowserContextOptions, Page } from '@playwright/test';
import { test as base, expect } from '../fixtures';
import { signInOnWebsite } from '../website/website-page';

const MODERATOR_EMAIL = 'back-office@example.com';

export const test = base.extend<{
  /** Opens the back office and signs in as a moderator. */
  openBackOffice: (options?: BrowserContextOptions) => Promise<Page>;
}>({
  openBackOffice: ({ openWebsite, server }, use) =>
    use(async (options) => {
      await server.createMember({ email: MODERATOR_EMAIL, role: 'moderator' });
      const page = await openWebsite('/back-office', options);
      await signInOnWebsite(page, server, MODERATOR_EMAIL);
      return page;
    }),
});

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export function clickRowButton(page: Page, rowText: string, name: string): Promise<void> {
  return getRow(page, rowText).getByRole('button', { name }).click();
}

export async function fillDialog(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('dialog').getByLabel(label, { exact: true }).fill(value);
  }
}

/** Fills and submits the open dialog, and waits until it has closed. */
export async function submitDialog(
  page: Page,
  valuesByLabel: Record<string, string> = {},
  submitLabel = 'Save',
): Promise<void> {
  await fillDialog(page, valuesByLabel);
  await page.getByRole('dialog').getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
