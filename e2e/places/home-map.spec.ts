import { offsetCoordinates } from '@guide/core/geo';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { expectRowsSortedByDistance, publishPlaces, readOpenedLinks } from './place-helpers';

test('pins and lists work on a first launch without the server or its tiles @extended', async ({
  app,
  page,
  server,
}) => {
  await page.context().route(`${server.url}/**`, (route) => route.abort());
  await app.launch('/', { position: POSITIONS.twoWayCamera });
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(page.getByText('Sample data')).toBeVisible();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  const cameraPin = page.getByRole('button', { name: 'Speed camera, Andrássy út' });
  await expect(cameraPin).toBeInViewport();
  await expectNoSeriousAxeViolations(page);

  await cameraPin.click();
  const sheet = page.getByRole('group', { name: 'Speed camera, Andrássy út' });
  await expect(sheet).toContainText('50 km/h');
  await expect(cameraPin).toBeInViewport();
  await expectNoSeriousAxeViolations(page);
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('checkbox', { name: 'Pharmacies' }).click();
  await expect(cameraPin).toBeHidden();
  await page.getByRole('button', { name: 'Show list' }).click();

  await expectRowsSortedByDistance(page);
});

test("home shows the zone and car parks, and the ATMs of the user's bank by chip", async ({
  app,
  page,
  server,
}) => {
  const position = POSITIONS.insideZoneZ1;
  await publishPlaces(server, [
    { ...offsetCoordinates(position, 0, 120), category: 'carpark', name: 'Próba garázs' },
    { ...offsetCoordinates(position, 90, 150), category: 'atm', name: 'K&H bankautomata' },
    { ...offsetCoordinates(position, 270, 150), category: 'atm', name: 'OTP bankautomata' },
  ]);
  await app.launch('/', { position });
  const atmPins = page.getByRole('button', { name: /^\S+ bankautomata$/ });
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Parking here' })).toContainText('Z1');
  await expect(page.getByText('Próba garázs')).toBeVisible();
  await expect(atmPins).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'ATMs' }).click();
  await expect(atmPins).toHaveCount(2);
  await page.evaluate(async () => (await window.runtimeLoader!.loadRuntime()).search.setBank('kh'));
  await expect(atmPins).toHaveCount(1);

  await atmPins.click();
  await page
    .getByRole('group', { name: 'K&H bankautomata' })
    .getByRole('button', { name: 'Navigate' })
    .click();
  await page.getByRole('button', { name: 'Waze' }).click();
  await expect.poll(() => readOpenedLinks(app)).toEqual([expect.stringMatching(/ driving$/)]);
});

test('the home screen lists nearby places when no map can be shown @extended', async ({
  app,
  page,
  pageErrors,
}) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await app.launch('/', { position: POSITIONS.insideZoneZ1 });

  await expectRowsSortedByDistance(page);
  await expect(page.getByRole('button', { name: 'Drive mode' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  expect(pageErrors.splice(0)).toContainEqual(expect.stringContaining('WebGL'));
});

test('a cluster zooms in, and lists the places that share one position @extended', async ({
  app,
  page,
  server,
}) => {
  const position = POSITIONS.farFromPlaces;
  await publishPlaces(server, [
    { ...position, category: 'shop', name: 'Földszinti bolt' },
    { ...position, category: 'pharmacy', name: 'Emeleti patika' },
    { ...offsetCoordinates(position, 90, 36), category: 'shop', name: 'Szomszéd bolt' },
  ]);
  await app.launch('/', { position });
  for (const name of ['Pharmacies', 'Shops'])
    await page.getByRole('checkbox', { name, exact: true }).click();

  await expect(async () => {
    await page.getByRole('button', { name: /^Group of [23] places/ }).click();
    await expect(page.getByRole('heading', { name: 'Places here' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(page.getByRole('dialog')).not.toContainText('Szomszéd bolt');
  await page.getByRole('button', { name: 'Emeleti patika' }).click();

  await expect(page.getByRole('heading', { name: 'Emeleti patika' })).toBeVisible();
});

test('without precise location, the map shows Budapest; with it, the map tracks the position @extended', async ({
  app,
  page,
}) => {
  async function changePermissionInSettings(permission: 'approximate' | 'granted') {
    await app.setForeground(false);
    await app.setState('location', { permission });
    await app.setForeground(true);
  }
  const banner = page.getByText('camera alerts and parking zone detection are disabled');
  const downtownPin = page.getByRole('button', { name: 'Speed camera, Andrássy út' });

  await app.launch('/', { position: POSITIONS.farFromPlaces, location: { permission: 'denied' } });
  await expect(banner).toContainText('Location access is off');
  await expect(downtownPin).toBeInViewport();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect.poll(() => readOpenedLinks(app)).toEqual(['app-settings:']);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(banner).toBeHidden();

  await changePermissionInSettings('approximate');
  await expect(banner).toContainText('only approximate');
  await expect(downtownPin).toBeInViewport();

  await changePermissionInSettings('granted');
  await expect(banner).toBeHidden();
  await expect(downtownPin).toBeHidden();

  await app.setPosition(POSITIONS.twoWayCamera);
  await expect(downtownPin).toBeInViewport();
});
