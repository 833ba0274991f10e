import { readFile } from 'node:fs/promises';
import { expect, expectNoSeriousAxeViolations, test } from '../fixtures';
import { signInOnWebsite } from './website-page';

test('a member keeps a cookie session, exports their data and deletes the account', async ({
  server,
  openWebsite,
}) => {
  const email = 'member@example.com';
  const page = await openWebsite('/account', { reducedMotion: 'reduce' });
  await signInOnWebsite(page, server, email);
  await page.getByLabel('Display name').fill('Őrs');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await page
    .getByRole('dialog', { name: 'Leave this page?' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your profile is saved.')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Display name')).toHaveValue('Őrs');
  expect(await page.context().storageState()).toMatchObject({
    cookies: [{ httpOnly: true }],
    origins: [],
  });
  await expectNoSeriousAxeViolations(page);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    user: { email, displayName: 'Őrs' },
  });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await signInOnWebsite(page, server, email);
  await expect(page.getByLabel('Display name')).toHaveValue('');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test("the legal pages follow the browser's language until the visitor chooses one", async ({
  openWebsite,
}) => {
  const page = await openWebsite('/privacy', { locale: 'hu-HU' });
  await expect(page.getByRole('heading', { name: 'Amit a tagokról tárolunk' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'English' }).click();
  await page.goto('/terms');
  await expect(page).toHaveTitle('Terms of use · Traffic Guide');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
