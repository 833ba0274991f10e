import { getTestDataPath } from '@guide/core/test/test-data';
import { REPOSITORY_DIRECTORY } from '@guide/tools/dev';
import { execa } from 'execa';
import { expect, test } from './fixtures';

/** Szabadság tér, in district V. */
const DOWNTOWN_POSITION = { lat: 47.5045, lon: 19.0505 };

test('parking downtown detects an imported zone and composes its SMS', async ({
  app,
  page,
  server,
}) => {
  const zonesFile = getTestDataPath('imports/parking-zones-2018.json');
  await execa('npm', ['run', 'data:import', '--', 'parking-zones', zonesFile], {
    cwd: REPOSITORY_DIRECTORY,
    env: { DATABASE_URL: server.databaseUrl },
  });
  await app.launch('/parking', { position: DOWNTOWN_POSITION, sms: { mode: 'iosComposer' } });
  const startButton = page.getByRole('button', { name: 'Start parking' });

  await expect(page.getByLabel('Zone code')).toHaveValue('0501');
  await page.getByLabel('Licence plate').fill('AA AB-123');
  await expect(page.getByText('Choose your carrier to start.')).toBeVisible();
  await expect(startButton).toBeDisabled();
  await page.getByRole('radio', { name: 'Yettel' }).click();
  await startButton.click();

  const composer = page.getByRole('dialog', { name: 'SMS composer' });
  await composer.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();
  expect((await app.getState('sms')).sentMessages).toMatchObject([
    { phoneNumber: '+36207630501', text: 'AAAB123' },
  ]);
});
