import { expect, test } from './fixtures';
import { importBudapestRules, importOperatorZones } from './support/import-files';

/** Szabadság tér, in district V. */
const DOWNTOWN_POSITION = { lat: 47.5045, lon: 19.0505 };
/** Markó utca, whose code 0502 is missing from the rules of 2026. */
const RETIRED_ZONE_POSITION = { lat: 47.51003, lon: 19.04975 };

test('parking downtown detects an imported zone and composes its SMS', async ({
  app,
  page,
  server,
}) => {
  await importOperatorZones(server);
  await page.clock.setFixedTime('2027-03-10T10:00+01:00');
  await app.launch('/parking', { position: DOWNTOWN_POSITION, sms: { mode: 'iosComposer' } });
  const startButton = page.getByRole('button', { name: 'Start parking' });

  await expect(page.getByLabel('Zone code')).toHaveValue('0501');
  await expect(page.getByRole('heading', { name: 'Paid zone until 20:00' })).toBeVisible();
  await expect(page.getByText('Our data is from December 2017')).toBeVisible();

  await importBudapestRules(server);
  await server.refreshFeeds();
  await app.synchronizeData();
  await expect(page.getByRole('heading', { name: 'Paid zone until 22:00' })).toBeVisible();
  await expect(page.getByText('800 Ft/h · at most 3 h')).toBeVisible();

  await page.getByLabel('Licence plate').fill('AA AB-123');
  await expect(page.getByText('Choose your carrier to start.')).toBeVisible();
  await expect(startButton).toBeDisabled();
  await page.getByRole('radio', { name: 'Yettel' }).click();
  await expect(page.getByRole('radio', { name: 'Yettel' })).toBeHidden();

  await app.setPosition(RETIRED_ZONE_POSITION);
  await expect(page.getByLabel('Zone code')).toHaveValue('0502');
  await startButton.click();
  await expect(page.getByRole('heading', { name: 'Does the sign say 0502?' })).toBeVisible();
  await page.getByRole('button', { name: 'Enter another code' }).click();
  await expect(page.getByLabel('Zone code')).toBeFocused();
  await page.getByLabel('Zone code').fill('0501');
  await expect(page.getByRole('button', { name: 'Use zone 0502' })).toBeHidden();
  await startButton.click();

  const composer = page.getByRole('dialog', { name: 'SMS composer' });
  await composer.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();
  expect((await app.getState('sms')).sentMessages).toMatchObject([
    { phoneNumber: '+36207630501', text: 'AAAB123' },
  ]);

  await expect(page.getByText('Your car', { exact: true })).toHaveCount(1);
  await page.getByRole('button', { name: 'Vehicles' }).scrollIntoViewIfNeeded();
  await app.setState('sms', { mode: 'androidComposer' });
  await page.getByRole('button', { name: 'Stop parking' }).click();
  await composer.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Did the operator confirm STOP?')).toBeInViewport();
});
