import { text } from 'node:stream/consumers';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures';

test('a member edits, exports and deletes their account', async ({ app, page, server }) => {
  const member = await server.createMember();
  const getAccount = () => member.api.request(accountRoutes.getAccount, {});
  await app.launch('/account');
  await app.signIn(member.user.email);

  await page.getByRole('button', { name: 'Add a display name' }).click();
  await page.getByLabel('Display name').fill('Night driver');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('radio', { name: 'Magyar' }).click();
  await expect
    .poll(getAccount)
    .toMatchObject({ user: { displayName: 'Night driver', language: 'hu' } });
  await expectNoSeriousAxeViolations(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Adataim exportálása' }).click();
  expect(await text(await (await download).createReadStream())).toContain(member.user.email);

  await page.getByRole('button', { name: 'Fiók törlése' }).click();
  await page.getByRole('button', { name: 'Végleges törlés' }).click();
  await expect(page.getByRole('button', { name: 'Bejelentkezés' })).toBeVisible();
  await expect(getAccount()).rejects.toThrow('401');
});

test('a revoked session opens the sign-in screen', async ({ app, page, server }) => {
  const member = await server.createMember();
  await app.launch('/discover');
  await app.signIn(member.user.email);

  await member.api.request(accountRoutes.deleteAccount, {});
  await app.synchronizeData();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
