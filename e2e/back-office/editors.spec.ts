import { parkingModerationRoutes, parkingRoutes } from '@guide/core/contracts/parking';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { PublicFeedRoute } from '@guide/core/feeds';
import {
  createListing,
  findPublicRecord,
  importLines,
  listPublicRecords,
  publishContent,
  publishListing,
} from '@guide/server/test';
import type { Page } from '@playwright/test';
import { expect, expectNoSeriousAxeViolations } from '../fixtures';
import type { Backend } from '../support/backend';
import { dragFromCenter } from '../website/website-page';
import {
  clickButton,
  clickRowButton,
  fillDialog,
  getRow,
  openSection,
  submitDialog,
  test,
} from './back-office-page';

/** The first vertex of the hole is the centre of the bounding box. */
// prettier-ignore
const ZONE_POLYGONS = [
  [
    [[19.04, 47.495], [19.055, 47.495], [19.055, 47.505], [19.04, 47.505], [19.04, 47.495]],
    [[19.05, 47.5], [19.05, 47.497], [19.045, 47.497], [19.05, 47.5]],
  ],
  [[[19.057, 47.4951234], [19.06, 47.495], [19.06, 47.5], [19.057, 47.4951234]]],
];

function clickMap(page: Page, x: number, y: number): Promise<void> {
  return page.getByRole('region', { name: 'Map of the location' }).click({ position: { x, y } });
}

async function expectPublicRecord<TRecord extends { id: string }>(
  server: Backend['server'],
  route: PublicFeedRoute<TRecord>,
  expectedFields: Record<string, unknown>,
): Promise<void> {
  expect(await listPublicRecords(server, route)).toContainEqual(
    expect.objectContaining(expectedFields),
  );
}

test('a moderator creates a camera, a cycling notice, a zone and a swapped day @extended', async ({
  openBackOffice,
  server,
}) => {
  const page = await openBackOffice({ timezoneId: 'America/New_York' });

  await openSection(page, 'Road events');
  await clickButton(page, 'New fixed camera');
  await clickMap(page, 240, 170);
  await page.getByRole('dialog').getByLabel('Type').selectOption('Super speed camera');
  await page.getByRole('dialog').getByLabel('Enforcement').selectOption('Average speed camera');
  await fillDialog(page, { 'Heading (degrees)': '400' });
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Enter .* 360\.$/)).toBeVisible();
  await submitDialog(page, { 'Heading (degrees)': '135', 'Speed limit (km/h)': '70' });
  await expectPublicRecord(server, roadEventRoutes.listChanges, {
    type: 'superSpeedcam',
    subtype: 'averageSpeed',
    heading: 135,
    speedLimit: 70,
    isFixed: true,
  });

  await openSection(page, 'Places');
  await clickButton(page, 'New cycling notice');
  await page.getByLabel('Longitude').pressSequentially('19,05');
  await fillDialog(page, {
    Name: 'Terelés',
    Latitude: '47.5',
    Start: '2099-07-01T08:00',
    End: '2099-06-01T08:00',
  });
  await clickButton(page, 'Save');
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await fillDialog(page, { Start: '2099-05-31T08:00' });
  // Moving the start of a valid period moves its end too.
  await page.getByLabel('Latitude').focus();
  await submitDialog(page, { Start: '2099-07-01T08:00' });
  await expectPublicRecord(server, placeRoutes.listChanges, {
    lon: 19.05,
    event: {
      kind: 'org_notice',
      startAt: '2099-07-01T06:00:00.000Z',
      endAt: '2099-07-02T06:00:00.000Z',
    },
  });

  await importLines(server, { recordType: 'parking-rules', sourceName: 'rules' }, [
    'code,maxMinutes',
    '0042,120',
  ]);
  await server.refreshFeeds();
  await openSection(page, 'Parking zones');
  await clickButton(page, 'New zone');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await clickMap(page, 100, 80);
  await clickMap(page, 300, 100);
  await clickMap(page, 200, 260);
  await clickMap(page, 80, 200);
  await clickButton(page, 'Undo');
  await clickButton(page, 'Add a period');
  await page.getByLabel('Rest day: free all day').check();
  await expectNoSeriousAxeViolations(page);
  await submitDialog(page, {
    'Zone code': '0042',
    City: 'Budapest',
    'SMS number': '+1 202 555 0142',
    'Tariff (Ft/h)': '450',
    End: '00:00',
  });
  await expectPublicRecord(server, parkingRoutes.listZoneChanges, {
    code: '0042',
    tariffPerHour: 450,
    paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1440 }],
    unknownDayTypes: ['saturday'],
  });
  await expect(getRow(page, '0042')).toContainText('At most 2 h');

  await test.step('a dragged vertex changes no other vertex, hole or part', async () => {
    async function readPolygons() {
      const zones = await listPublicRecords(server, parkingRoutes.listZoneChanges);
      return zones.find(({ code }) => code === '0042')!.polygon.coordinates;
    }
    expect((await readPolygons()).flat(2)).toHaveLength(4);

    await clickRowButton(page, '0042', 'Edit');
    await submitDialog(page, {
      'Or paste GeoJSON': JSON.stringify({ type: 'MultiPolygon', coordinates: ZONE_POLYGONS }),
    });
    expect(await readPolygons()).toEqual(ZONE_POLYGONS);

    await clickRowButton(page, '0042', 'Edit');
    await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
    await dragFromCenter(page.getByRole('region', { name: 'Map of the location' }));
    await submitDialog(page);
    const [[outline, hole], secondPart] = await readPolygons();
    expect([outline, secondPart]).toEqual([ZONE_POLYGONS[0][0], ZONE_POLYGONS[1]]);
    expect(hole).toHaveLength(4);
    expect(hole).toEqual(expect.arrayContaining(ZONE_POLYGONS[0][1].slice(1, 3)));
    expect(hole).not.toContainEqual([19.05, 47.5]);
  });

  await test.step("a zone edit is merged with another moderator's concurrent change", async () => {
    const { api } = await server.createMember({ role: 'moderator' });
    const { listZones, saveZone } = parkingModerationRoutes;
    const readZone = async () =>
      (await api.request(listZones, { query: { search: '0042' } })).zones[0];
    await clickRowButton(page, '0042', 'Edit');
    await fillDialog(page, { 'Tariff (Ft/h)': '600' });
    const { paidPeriods, ...zone } = await readZone();
    const polygon = { ...zone.polygon, coordinates: [ZONE_POLYGONS[1]] };
    await api.request(saveZone, {
      params: { id: zone.id },
      body: { ...zone, polygon, maxMinutes: 180 },
    });

    await clickButton(page, 'Save');
    await expect(page.getByText('Someone changed this meanwhile.')).toBeVisible();
    await submitDialog(page);

    expect(await readZone()).toMatchObject({ tariffPerHour: 600, maxMinutes: 180, polygon });
    expect(await readZone()).not.toHaveProperty('paidPeriods');
  });

  await openSection(page, 'Swapped days');
  await clickButton(page, 'New swapped day');
  await submitDialog(page, { Date: '2099-12-12' });
  await expectPublicRecord(server, parkingRoutes.listSwappedDayChanges, {
    id: '2099-12-12',
    isWorkingDay: true,
  });
  await clickButton(page, 'Confirm the year');
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await expectPublicRecord(server, parkingRoutes.listSwappedDayChanges, { id: '2099' });
});

test('a moderator previews and imports car parks, then edits a tariff @extended', async ({
  openBackOffice,
  server,
}) => {
  const page = await openBackOffice();
  const findCarPark = async () =>
    (await listPublicRecords(server, placeRoutes.listChanges)).find(
      ({ name }) => name === 'Őrház parkoló',
    );
  const csv =
    'name,lat,lon,tariff,capacity\nŐrház parkoló,47.51,19.06,500,80\nBroken,north,19.06,500,1';
  await importLines(server, { recordType: 'car-parks', sourceName: 'earlier' }, [
    'name,lat,lon',
    'Régi parkoló,47.51003,19.06',
  ]);

  await openSection(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('File', { exact: true }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'car-parks.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await clickButton(page, 'Preview');
  // Each step starts a worker thread, which compiles the server's sources.
  const jobOptions = { timeout: 45_000 };
  await expect(getRow(page, '500 Ft/h')).toContainText('Őrház parkoló', jobOptions);
  await expect(getRow(page, 'row 3')).toContainText('Invalid');
  await expect(getRow(page, 'row 3')).toContainText('lat (“north”): give degrees');
  await expect(getRow(page, 'row 2')).toContainText(/Őrház parkoló.*Kept apart from “Régi parkoló/);
  await clickRowButton(page, 'row 2', 'Merge');
  await expect(getRow(page, 'row 2')).toContainText('Merged with “Régi parkoló');
  await expectNoSeriousAxeViolations(page);
  expect(await findCarPark()).toBeUndefined();
  await page.getByRole('button', { name: 'Import', exact: true }).dblclick();
  await expect(page.getByRole('heading', { name: 'Import completed' })).toBeVisible(jobOptions);
  await expect(page.getByRole('definition')).toHaveText(['0', '1', '0', '0', '0']);

  await openSection(page, 'Places');
  await page.getByRole('searchbox').fill('orhaz');
  await clickRowButton(page, 'Őrház parkoló', 'Edit');
  await fillDialog(page, { 'Tariff (Ft/h)': '1.200' });
  await clickButton(page, 'Save');
  await expect(page.getByText('Enter forints per hour')).toBeVisible();
  await fillDialog(page, { 'Tariff (Ft/h)': '650 Ft', Latitude: '19,06', Longitude: '47,51' });
  await clickButton(page, 'Save');
  await expect(page.getByText('The latitude and the longitude are swapped.')).toBeVisible();
  await fillDialog(page, { Latitude: '47.510', Longitude: '19.060', Spaces: '' });
  await page.context().setOffline(true);
  await clickButton(page, 'Save');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await page.context().setOffline(false);
  await submitDialog(page);

  expect((await findCarPark())?.carPark).toEqual({ tariffPerHour: 650 });
});

test("a place edit is merged with an owner's concurrent change @extended", async ({
  openBackOffice,
  server,
}) => {
  const owner = await server.createMember();
  const otherModerator = await server.createMember({ role: 'moderator' });
  const placeId = await publishListing(owner, otherModerator, { discountPercent: 5 });
  const page = await openBackOffice();
  await openSection(page, 'Places');
  await clickRowButton(page, 'Fűzfa Divat', 'Edit');
  await fillDialog(page, { 'Opening hours': 'Mo-Su 08:00-12:00' });
  await expect(page.getByText('08:00–12:00')).toHaveCount(7);
  await page.keyboard.press('Escape');
  const confirmation = page.getByRole('dialog', { name: 'Discard your changes?' });
  await confirmation.getByRole('button', { name: 'Cancel' }).click();
  await expect(confirmation).toBeHidden();

  const listing = createListing({ phone: '+36 1 555 0100' });
  await publishContent(owner, otherModerator, { type: 'revision', placeId, listing });
  await clickButton(page, 'Save');
  await expect(page.getByText('Someone changed this meanwhile.')).toBeVisible();
  await expect(page.getByLabel('Phone')).toHaveValue(listing.phone);
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription('Changed by someone else');
  await expect(page.getByText('Changed by someone else')).toHaveCount(2);
  await expect(page.getByLabel('Discount (%)')).toHaveValue('');
  await submitDialog(page);

  const place = await findPublicRecord(server, placeRoutes.listChanges, placeId);
  expect(place).toMatchObject({ phone: listing.phone, hours: 'Mo-Su 08:00-12:00' });
  expect(place).not.toHaveProperty('discountPercent');
});
