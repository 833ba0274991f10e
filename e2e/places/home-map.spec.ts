import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { expectRowsSortedByDistance, publishPlaces, readOpenedLinks } from './place-helpers';

test('pins and lists work on a first launch without the server or its tiles', async ({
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

  await page.getByRole('checkbox', { name: 'Pharmacies' }).click();
  await expect(cameraPin).toBeHidden();
  await page.getByRole('button', { name: 'Show list' }).click();

  await expectRowsSortedByDistance(page);
});

test('the home screen lists nearby places when no map can be shown', async ({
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

test('a cluster zooms in, and lists the places that share one position', async ({
  app,
  page,
  server,
}) => {
  const position = POSITIONS.farFromPlaces;
  await publishPlaces(server, [
    { ...position, category: 'shop', name: 'Földszinti bolt' },
    { ...position, category: 'pharmacy', name: 'Emeleti patika' },
  ]);
  await app.launch('/', { position });

  await expect(async () => {
    await page.getByRole('button', { name: 'Group of 2 places' }).click();
    await expect(page.getByRole('heading', { name: 'Places here' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await page.getByRole('button', { name: 'Emeleti patika' }).click();

  await expect(page.getByRole('heading', { name: 'Emeleti patika' })).toBeVisible();
});

test('without precise location, the map shows Budapest; with it, the map tracks the position', async ({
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

  await changePermissionInSettings('approximate');
  await expect(banner).toContainText('only approximate');
  await expect(downtownPin).toBeInViewport();

  await changePermissionInSettings('granted');
  await expect(banner).toBeHidden();
  await expect(downtownPin).toBeHidden();

  await app.setPosition(POSITIONS.twoWayCamera);
  await expect(downtownPin).toBeInViewport();
});
