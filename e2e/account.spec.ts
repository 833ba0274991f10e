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
  await page.getByRole('button', { name: 'Adataim letöltése' }).click();
  expect(await text(await (await download).createReadStream())).toContain(member.user.email);

  await page.getByRole('button', { name: 'Fiók törlése' }).click();
  await page.getByRole('button', { name: 'Végleges törlés' }).click();
  await expect(page.getByRole('button', { name: 'Belépés' })).toBeVisible();
  await expect(getAccount()).rejects.toThrow('401');
});

test('a revoked session opens the sign-in screen @extended', async ({ app, page, server }) => {
  const member = await server.createMember();
  await app.launch('/discover');
  await app.signIn(member.user.email);

  await server.database.execute('DELETE FROM sessions');
  await app.synchronizeData();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('a rejected vehicle and unsent changes are shown to the member @extended', async ({
  app,
  page,
}) => {
  await app.launch('/account');
  await page.evaluate(async () => {
    const { parking } = await window.runtimeLoader!.loadRuntime();
    for (let index = 100; index <= 120; index += 1) {
      await parking.vehicles.saveVehicle({
        id: crypto.randomUUID(),
        plate: `ABC${index}`,
        label: '',
      });
    }
  });
  await app.signIn('member@example.com');
  await app.synchronizeData();
  await page.getByRole('button', { name: 'Vehicles' }).click();
  await expect(page.getByText('ABC-120 was not saved')).toBeVisible();
  await page.goBack();

  await app.setNetwork('offline');
  await page.evaluate(async () =>
    (await window.runtimeLoader!.loadRuntime()).notificationPreferences.setTopicEnabled(
      'fashion',
      false,
    ),
  );
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change has not been sent yet')).toBeVisible();
});
