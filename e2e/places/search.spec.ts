import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { getPlaceRows, publishPlaces, readRowTexts } from './place-helpers';

const position = POSITIONS.demoDriveStart;

test('an address is found offline, shown on the map, and kept as recent, Home and Work', async ({
  app,
  page,
}) => {
  await app.launch('/search', { position, network: { mode: 'offline' } });
  await page.getByRole('button', { name: 'Work Set address' }).click();
  await page.getByRole('searchbox').fill('andrasy ut 99 bp');
  await page
    .getByRole('button', { name: /^Andrássy út Budapest Number 99 is not on the map/ })
    .click();
  await expect(page.getByRole('button', { name: 'Work Andrássy út 99, Budapest' })).toBeVisible();

  await page.getByRole('searchbox').fill('1065 Budapest, Hajós u. 15.');
  await expect(getPlaceRows(page)).toHaveText([/^Hajós utca 15/]);
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: 'Hajós utca 15', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Hajós utca 15' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'My home' }).click();
  await expect(page.getByRole('checkbox', { name: 'My home' })).toBeChecked();
  await expectNoSeriousAxeViolations(page);

  await app.launch('/search');
  await expect(page.getByRole('button', { name: 'Home Hajós utca 15, Budapest' })).toBeVisible();
  await expect(getPlaceRows(page)).toHaveText([/^Hajós utca 15/]);
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(getPlaceRows(page)).toHaveCount(0);
});

test("the ATM list remembers the user's bank, and tolerates a typing error @extended", async ({
  app,
  page,
  server,
}) => {
  await publishPlaces(server, [{ category: 'atm', name: 'K&H bankautomata' }]);
  await app.launch('/categories/atm', { position });
  await page.getByRole('button', { name: 'Choose your bank' }).click();
  await page.getByRole('radio', { name: 'K&H', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Your bank: K&H' })).toBeVisible();

  await app.launch('/categories/atm');
  await expect(getPlaceRows(page)).toHaveText([/^K&H bankautomata/]);

  await page.getByRole('checkbox', { name: 'Only my bank' }).click();
  await page.getByRole('searchbox').fill('foylam');
  await expect.poll(async () => (await readRowTexts(page))[0]).toMatch(/^Folyam Bank ATM/);
  await page.getByRole('searchbox').fill('???');
  await expect(page.getByRole('button', { name: 'Clear search and filters' })).toBeVisible();
});
