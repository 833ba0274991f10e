import { randomUUID } from 'node:crypto';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { DAY_MS, formatTimestamp, fromLocalTimeMs, SECOND_MS } from '@guide/core/time';
import { createRoadEventClient } from '@guide/server/test';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { PHONE_OPTIONS } from '../support/browser-options';
import { dragFromCenter, getEventAttribute, getEventRows, signInOnWebsite } from './website-page';

test('a visitor receives a new report by polling, filters the map, and votes', async ({
  server,
  openWebsite,
}) => {
  const page = await openWebsite('/terms', { reducedMotion: 'reduce' });
  await page.clock.install();
  await page.route('**/tiles/**', (route) => route.abort(), { times: 1 });
  const failedTileRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/tiles/'),
  );
  await page.goto('/');
  await expect(getEventRows(page).first()).toContainText('camera');

  const { api } = await server.createMember();
  const note = '<b>Two lanes</b> are closed';
  await api.request(roadEventRoutes.createReport, {
    body: { id: randomUUID(), type: 'accident', note, ...POSITIONS.outsideZones },
  });
  const retriedTileResponse = page.waitForResponse((await failedTileRequest).url());
  await page.clock.fastForward(15 * SECOND_MS);
  await page.getByRole('checkbox', { name: 'Accident' }).click();
  await expect(getEventRows(page)).toHaveText([/Accident.*Rákóczi út/]);
  await expect(page).toHaveURL('/?type=accident');
  await expectNoSeriousAxeViolations(page);

  await page.clock.fastForward(10 * SECOND_MS);
  expect((await retriedTileResponse).ok()).toBe(true);

  await getEventRows(page).click();
  await expect(page.getByText(note)).toBeVisible();
  await page.getByRole('button', { name: 'Sign in to vote' }).click();
  await signInOnWebsite(page, server, 'voter@example.com');
  await page.getByRole('button', { name: 'Still there' }).click();
  await expect(getEventAttribute(page, 'Confirmations')).toHaveText('1');
  await page.getByRole('button', { name: 'Gone' }).click();
  await expect(page.getByRole('button', { name: 'Gone', pressed: true })).toBeVisible();
  await expect(getEventAttribute(page, 'Confirmations')).toHaveText('0');
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('link', { name: 'All events' }).click();
  await expect(async () => {
    await page.getByRole('button', { name: 'Zoom in' }).click();
    expect(await getEventRows(page).count()).toBe(0);
  }).toPass({ intervals: [0] });
  const searchField = page.getByPlaceholder('Search for a settlement');
  await searchField.fill('xyz');
  await expect(page.getByText('No settlement has that name.')).toBeVisible();
  await expect(searchField).toHaveValue('xyz');
  await searchField.fill('budap');
  await page.getByRole('option', { name: 'Budapest', exact: true }).click();
  await expect(getEventRows(page)).toHaveCount(1);
});

test('a planned closure appears only in its period, in Budapest time from any time zone @extended', async ({
  server,
  openWebsite,
}) => {
  const date = formatTimestamp(Date.now() + 30 * DAY_MS).slice(0, 10);
  const page = await openWebsite('/report', {
    ...PHONE_OPTIONS,
    timezoneId: 'America/New_York',
    colorScheme: 'dark',
    reducedMotion: 'reduce',
  });
  await signInOnWebsite(page, server, 'planner@example.com');
  const submitButton = page.getByRole('button', { name: 'Send report' });

  await page.getByRole('radio', { name: 'Road closure' }).click();
  await submitButton.click();
  await expect(page.getByText('Choose where it is.')).toBeVisible();
  await page.getByRole('region', { name: 'Map of road events' }).click();
  await page.getByText('Past or planned').click();
  await page.getByLabel('Start').fill(`${date}T08:30`);
  await page.getByLabel('Closed until').fill(`${date}T08:00`);
  await submitButton.click();
  await expect(page.getByText('Choose a time after the start')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByLabel('Closed until').fill(`${date}T16:45`);
  await page.getByRole('link', { name: 'All events' }).click();
  await page
    .getByRole('dialog', { name: 'Leave this page?' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  await page.context().clearCookies();
  await submitButton.click();
  await signInOnWebsite(page, server, 'planner@example.com');
  await page.context().setOffline(true);
  await submitButton.click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await page.context().setOffline(false);
  await submitButton.click();
  await expect(page.getByText('Planned', { exact: true })).toBeVisible();

  const activeAt = formatTimestamp(fromLocalTimeMs(Date.parse(`${date}T08:30Z`)));
  const { events } = await server.api.request(roadEventRoutes.listEvents, { query: { activeAt } });
  expect(events[0]).toMatchObject({ type: 'closure', validFrom: activeAt });
  await expect(page.getByText(/16:45.*until another driver confirms it/)).toBeVisible();
  const { type, lat, lon, validFrom, validTo } = events[0]!;
  await createRoadEventClient(server).sendReport({ type, lat, lon, validFrom, validTo });

  await page.getByRole('link', { name: 'All events' }).click();
  await page.getByRole('checkbox', { name: 'Road closure' }).click();
  await expect(page.getByText('No event matches.')).toBeVisible();
  await page.getByText('Past or planned').click();
  await page.getByLabel('Date and time').fill(`${date}T16:44`);
  await expect(getEventRows(page)).toHaveText([/Road closure.*08:30/]);
  await page.getByLabel('Date and time').fill(`${date}T16:45`);
  await expect(page.getByText('No event matches.')).toBeVisible();
});

test('a past event is recorded at the time that the map shows @extended', async ({
  server,
  openWebsite,
}) => {
  const date = formatTimestamp(Date.now() - 30 * DAY_MS).slice(0, 10);
  const page = await openWebsite(`/?at=${date}T12:15`, { reducedMotion: 'reduce' });
  await page.getByRole('link', { name: 'Report an event' }).click();
  await signInOnWebsite(page, server, 'witness@example.com');
  // A form that is not dirty closes without a confirmation.
  await page.getByRole('link', { name: 'All events' }).click();
  await page.getByRole('link', { name: 'Report an event' }).click();
  await page.getByRole('radio', { name: 'Police check' }).click();
  await page.getByRole('button', { name: 'Map centre' }).click();
  const positionText = page.getByText('Drag the pin');
  const initialText = await positionText.innerText();
  await dragFromCenter(page.locator('.maplibregl-marker-draggable'));
  await expect(positionText).not.toHaveText(initialText);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await expect(getEventAttribute(page, 'Shown until')).toContainText('14:15');
  await page.getByRole('link', { name: 'All events' }).click();
  await expect(getEventRows(page)).toHaveText([/Police check.*12:15/]);
});

test('a reporter picks a direction along the road, corrects the report and withdraws it @extended', async ({
  server,
  openWebsite,
}) => {
  const { lat, lon } = POSITIONS.outsideZones;
  await createRoadEventClient(server).sendReport({ type: 'accident', lat, lon });
  const page = await openWebsite('/report', {
    geolocation: { latitude: lat, longitude: lon },
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
  });
  await signInOnWebsite(page, server, 'witness@example.com');
  await page.getByRole('radio', { name: 'Hazard' }).click();
  await page.getByLabel('What kind of hazard?').selectOption('Icy road');
  await page.getByRole('button', { name: 'My position' }).click();
  const directionField = page.getByLabel('Affected traffic');
  await expect(directionField.getByRole('option')).toHaveText([
    'Both directions',
    'Heading north-east',
    'Heading south-west',
  ]);
  await test.step('the first attempt is stored, and its response is lost', async () => {
    await page.route('**/api/v1/road-events', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await page.getByRole('button', { name: 'Send report' }).dblclick();
    await expect(page.getByText('The server cannot be reached')).toBeVisible();
  });
  await directionField.selectOption('Heading south-west');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('heading', { name: 'Icy road' })).toBeVisible();

  // The picker starts at the current minute, within which the event began.
  await page.getByRole('link', { name: 'All events' }).click();
  await page.getByText('Past or planned').click();
  await expect(getEventRows(page).filter({ hasText: /Icy road.*\d\d:\d\d/ })).toHaveCount(1);
  await expect(async () => {
    await page.getByRole('button', { name: 'Zoom in' }).click();
    for (const name of [/^Icy road, /, /^Accident, /])
      await page.getByRole('link', { name }).click({ trial: true, timeout: SECOND_MS });
  }).toPass({ timeout: 20 * SECOND_MS });

  await page.goto('/account');
  await page.getByRole('link', { name: 'Correct report' }).click();
  await page.getByLabel('What kind of hazard?').selectOption('Pothole');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('heading', { name: 'Pothole' })).toBeVisible();
  await expect(getEventAttribute(page, 'Affected traffic')).toContainText('Heading south-west');

  await page.goto('/account');
  await page.getByRole('button', { name: 'Withdraw report' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByText('You have not reported anything yet.')).toBeVisible();
});

test('the time picker keeps Budapest time across both daylight-saving changes @extended', async ({
  openWebsite,
}) => {
  const page = await openWebsite('/?at=2026-01-01T00:00', { timezoneId: 'America/New_York' });
  for (const [localDateTime, activeAt] of [
    // New York skips this hour.
    ['2026-03-08T02:30', '2026-03-08T01:30:00.000Z'],
    ['2026-03-29T01:59', '2026-03-29T00:59:00.000Z'],
    ['2026-03-29T03:00', '2026-03-29T01:00:00.000Z'],
    ['2026-10-25T02:30', '2026-10-25T00:30:00.000Z'],
    ['2026-10-25T03:00', '2026-10-25T02:00:00.000Z'],
  ] as const) {
    const request = page.waitForRequest(
      (request) => new URL(request.url()).searchParams.get('activeAt') === activeAt,
    );
    await page.getByLabel('Date and time').fill(localDateTime);
    await request;
    await expect(page).toHaveURL(({ searchParams }) => searchParams.get('at') === localDateTime);
  }
});
