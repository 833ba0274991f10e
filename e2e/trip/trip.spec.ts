import { createImage } from '@guide/server/test';
import { createStraightDrive } from '../drive/drive-page';
import {
  DEMO_DRIVE,
  expect,
  expectNoSeriousAxeViolations,
  POSITIONS,
  test,
  type AppDriver,
} from '../fixtures';

function pressButton({ page }: AppDriver, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function selectShortcut({ page }: AppDriver, shortcutId: 'startDrive' | 'endDrive' | 'cards') {
  return page.evaluate((id) => window.simulator!.services.shortcuts.selectShortcut(id), shortcutId);
}

function expectDriveMode(app: AppDriver, isExpectedOn: boolean): Promise<void> {
  return expect
    .poll(async () => (await app.getState('location')).driveNotification !== null)
    .toBe(isExpectedOn);
}

function readCar({ page }: AppDriver) {
  return page.evaluate(
    async () => (await window.runtimeLoader!.loadRuntime()).parkedCar.store.getState().car,
  );
}

test('links and shortcuts start and end a drive, and send no SMS @extended', async ({
  app,
  page,
}) => {
  await app.launch('/start-drive', { position: DEMO_DRIVE[0], sms: { mode: 'unattended' } });
  await expectDriveMode(app, true);

  await test.step('a moving car keeps its alerts', async () => {
    await app.playDrive(DEMO_DRIVE.slice(0, 30));
    await selectShortcut(app, 'endDrive');
    await expect(page.getByText('You are still moving')).toBeVisible();
    await expectDriveMode(app, true);
  });

  await test.step('the end of the drive offers to pay', async () => {
    await app.setForeground(false);
    await app.playDrive(DEMO_DRIVE.slice(30));
    await selectShortcut(app, 'endDrive');
    await expectDriveMode(app, false);
    await pressButton(app, 'Pay for parking');
    await page.getByLabel('Licence plate').fill('ABC-123');
    await pressButton(app, 'Start parking');
    await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();
    await selectShortcut(app, 'cards');
    await expect(page.getByRole('heading', { name: 'Cards', exact: true })).toBeVisible();
  });

  await test.step('the start link and the STOP link both ask before a direct STOP', async () => {
    await app.setForeground(false);
    await selectShortcut(app, 'startDrive');
    await pressButton(app, 'Keep parking');
    const fixes = createStraightDrive(POSITIONS.insideZoneZ1, 315, [0, 1700]);
    const stopOffer = page.getByRole('group', { name: 'Parking has not been stopped' });
    await app.playDrive(fixes);
    await expect(stopOffer).toBeHidden();
    await app.playDrive(
      fixes.slice(0, 5).map(({ timestampMs }) => ({ ...fixes.at(-1)!, timestampMs, speedMps: 0 })),
    );
    await expect(stopOffer).toBeVisible();
    const { visible } = await app.getState('notifications');
    await app.launch(visible.find(({ id }) => id === 'trip-offer-stop')!.path);
    await pressButton(app, 'Keep parking');
    expect((await app.getState('sms')).sentMessages).toMatchObject([{ text: 'ABC123' }]);
  });

  await test.step('an end link that launches the app during a drive asks first', async () => {
    await app.launch('/end-drive');
    await expect(page.getByText('End drive mode?')).toBeVisible();
    await expectDriveMode(app, true);
    await pressButton(app, 'End drive');
    await expectDriveMode(app, false);
  });
});

test('the car is marked without paying, and only Save moves its pin @extended', async ({
  app,
  page,
}) => {
  await app.launch('/parking', { position: POSITIONS.outsideZones });
  const { lat, lon } = POSITIONS.outsideZones;
  await pressButton(app, 'Your car');
  await pressButton(app, 'Mark where you parked');
  await page.getByLabel('Note', { exact: true }).fill('Level 2');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(app, 'Choose photo');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'spot.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await pressButton(app, 'Save');

  await pressButton(app, /^Level 2/);
  const picker = page.getByRole('dialog').locator('canvas');
  await picker.click({ position: { x: 40, y: 40 } });
  await pressButton(app, 'Close');
  await expect(page.getByRole('img', { name: 'Photo of the parking spot' }).first()).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  expect(await readCar(app)).toMatchObject({ position: { lat, lon }, note: 'Level 2' });

  await pressButton(app, /^Level 2/);
  await picker.click({ position: { x: 40, y: 40 } });
  await pressButton(app, 'Save');
  await expect.poll(async () => (await readCar(app))?.position?.lat).toBeGreaterThan(lat);
  expect(await readCar(app)).toMatchObject({ note: 'Level 2', hasPhoto: true });
  expect((await app.getState('sms')).sentMessages).toEqual([]);
});

test('Navigate remembers the navigator, and warns when alerts cannot start @extended', async ({
  app,
  page,
}) => {
  const navigator = page.getByRole('dialog', { name: 'Navigation app' });
  await app.launch('/destination?lat=47.5&lon=19.05&name=Minta+utca&area=Budapest', {
    location: { permission: 'denied' },
  });
  await pressButton(app, 'Navigate');
  await pressButton(app, 'Google Maps');
  await pressButton(app, 'Navigate without alerts');
  await expect(navigator).toContainText('Google Maps');
  await expectDriveMode(app, false);

  await app.setState('location', { permission: 'granted' });
  await pressButton(app, 'Switch to Traffic Guide');
  await pressButton(app, 'Navigate');
  await expect(navigator).toContainText('Google Maps');
  await expectDriveMode(app, true);
  await pressButton(app, 'Switch to Traffic Guide');
  await expect(page.getByRole('button', { name: 'End drive mode' })).toBeVisible();
  await expect(page.getByText('Drive mode could not start')).toBeHidden();
});
