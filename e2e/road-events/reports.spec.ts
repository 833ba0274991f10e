import { accountRoutes } from '@guide/core/contracts/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { getFormatter } from '@guide/core/format';
import { getDistanceMeters, getHeadingDifferenceDegrees, offsetCoordinates } from '@guide/core/geo';
import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { DAY_MS, HOUR_MS } from '@guide/core/time';
import { createRoadEventClient } from '@guide/server/test';
import { createStraightDrive, startDriveMode } from '../drive/drive-page';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';

test('@acceptance-4 a guest signs in to report, and an offline report persists across a restart', async ({
  app,
  page,
  server,
}) => {
  const email = 'driver@example.com';
  await app.launch('/', { position: POSITIONS.outsideZones });
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await expect(page.getByText('Sign in to continue')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expectNoSeriousAxeViolations(page);
  await app.setNetwork('online');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Sign-in code').waitFor();
  await expectNoSeriousAxeViolations(page);
  await page.getByLabel('Sign-in code').fill(await server.inbox.readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('radio', { name: 'Speed camera', exact: true }).click();
  await page.getByRole('radio', { name: 'Opposite side' }).click();
  await expect(page.getByText('Heading south-west')).toBeVisible();
  await page.getByRole('radio', { name: '40' }).click();
  await page.getByLabel('Note').fill('Grey van');
  await expectNoSeriousAxeViolations(page);
  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Send report' }).click();
  const pendingPin = page.getByRole('button', { name: 'Speed camera, Pending' });
  await expect(pendingPin).toBeVisible();

  await app.launch('/');
  await pendingPin.click();
  await page.getByRole('button', { name: 'Details' }).click();
  await app.setNetwork('online');
  await expect(page.getByText('You reported this')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Still there' })).toBeDisabled();
  for (const text of ['Rákóczi út, Budapest', 'Grey van', 'Heading south-west', '40 km/h']) {
    await expect(page.getByText(text)).toBeVisible();
  }

  await page.getByRole('button', { name: 'Correct report' }).click();
  await expect(page.getByLabel('Note')).toHaveValue('Grey van');
  await page.getByRole('switch', { name: 'Super speed camera' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Your report is corrected.')).toBeVisible();
  const pins = page.getByRole('button', { name: /peed camera, Rákóczi út/ });
  await expect(pins).toHaveAccessibleName(/^Super/);

  await pins.click();
  await page.getByRole('button', { name: 'Details' }).click();
  await page.getByRole('button', { name: 'Withdraw report' }).click();
  const eventPath = new URL(page.url()).pathname;
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Drive mode' })).toBeVisible();
  await expect(pins).toHaveCount(0);
  await app.synchronizeData();
  await server.refreshFeeds();
  await app.launch(eventPath);
  await expect(page.getByText('This event is no longer on the map')).toBeVisible();
});

test('@acceptance-5 a report 50 m from the same event confirms it', async ({
  app,
  page,
  server,
}) => {
  const client = createRoadEventClient(server);
  const event = await client.sendReport({
    type: 'police',
    ...offsetCoordinates(POSITIONS.outsideZones, 70, 50),
  });
  await app.launch('/', { position: POSITIONS.outsideZones });
  await app.signIn('driver@example.com');

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: 'Police check' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect.poll(async () => (await client.getEvent(event)).confirmations).toBe(1);
  const pins = page.getByRole('button', { name: /^Police check/ });
  await expect(pins).toHaveCount(1);
  await pins.click();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('Your vote: Still there')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Gone', exact: true }).click();
  await expect(page.getByText('Your vote: Gone (waiting to be sent)')).toBeVisible();
  await app.setNetwork('online');
  await expect.poll(() => client.getEvent(event)).toMatchObject({ confirmations: 0, goneVotes: 1 });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(async () => JSON.stringify(await app.getState('links')))
    .toContain(`${server.url}/road-events/${event.id}`);
});

test('a draft persists after its session is revoked, and its pending pin opens the event that it duplicates @extended', async ({
  app,
  page,
  server,
}) => {
  const member = await server.createMember();
  await app.launch('/report', { position: POSITIONS.outsideZones });
  await app.signIn(member.user.email);
  await page.getByRole('radio', { name: 'Accident' }).click();
  await page.getByLabel('Note').fill('Two cars');

  await member.api.request(accountRoutes.deleteAccount, {});
  await app.synchronizeData();
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await app.signIn(member.user.email);
  await expect(page.getByLabel('Note')).toHaveValue('Two cars');

  await app.synchronizeData();
  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Accident, Pending' }).click();
  await page.getByRole('button', { name: 'Details' }).click();
  await createRoadEventClient(server).sendReport({
    type: 'accident',
    note: 'The first report',
    ...offsetCoordinates(POSITIONS.outsideZones, 70, 50),
  });
  await app.setNetwork('online');

  await expect(page.getByText('The first report')).toBeVisible();
  await expect(page.getByText('Your vote: Still there')).toBeVisible();
});

test('a wrong device clock neither limits the end of a report nor lists it as ended @extended', async ({
  app,
  page,
  server,
}) => {
  // Unlike a phone, a browser hides the Date header of another origin.
  await page.route(`${server.url}/api/**`, async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'access-control-expose-headers': 'date' };
    await route.fulfill({ response, headers });
  });
  await app.launch('/report', {
    position: POSITIONS.outsideZones,
    clock: { offsetMs: 3 * DAY_MS },
  });
  await app.signIn('driver@example.com');
  const endDate = getFormatter('en').formatDate(server.clock.getTimeMs() + 3 * HOUR_MS);

  await page.getByRole('radio', { name: 'Road closure' }).click();
  await page.getByRole('button', { name: 'Closed until' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Closed until' })).toHaveText(
    new RegExp(`^${endDate}.+:00$`),
  );

  await page.getByRole('radio', { name: 'Accident' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thank you for your report.')).toBeVisible();
  await app.launch('/submissions');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a held report shows its cause, and can be withdrawn @extended', async ({
  app,
  page,
  server,
}) => {
  const member = await server.createMember();
  const { getTimestamp, sendReport } = createRoadEventClient(server);
  for (let closureCount = 0; closureCount < 6; closureCount += 1)
    await sendReport({ type: 'closure', validTo: getTimestamp(DAY_MS) }, member);
  await app.launch('/submissions');
  await app.signIn(member.user.email);
  const holdNotice = page.getByText('because you reported many closures');
  await expect(holdNotice).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw report' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(holdNotice).toBeHidden();
  await app.synchronizeData();
  const { events } = await member.api.request(roadEventRoutes.listOwnEvents, {});
  expect(events).toMatchObject(Array(5).fill({ status: 'active' }));
});

test('a rejected report is shown with its cause @extended', async ({ app, page, server }) => {
  const [{ user }, moderator] = [
    await server.createMember(),
    await server.createMember({ role: 'moderator' }),
  ];
  await app.launch('/report', { position: POSITIONS.outsideZones });
  await app.signIn(user.email);
  await page.getByRole('radio', { name: 'Accident' }).click();
  await app.synchronizeData();
  await moderator.api.request(memberRoutes.suspendMember, {
    params: { id: user.id },
    body: { reason: 'False reports' },
  });

  await page.getByRole('button', { name: 'Send report' }).click();

  const notice = page.getByRole('alert').filter({ hasText: 'Report not accepted: Accident' });
  await expect(notice).toContainText('Your account is suspended.');
  await expect(page.getByRole('button', { name: /^Accident/ })).toHaveCount(0);
  await notice.getByRole('button', { name: 'Close' }).click();
  await expect(notice).toBeHidden();

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await expect(page.getByText('Reason: False reports')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeHidden();
});

test('drive mode takes a vote in one tap, and a report in two, at the position of the first tap @extended', async ({
  app,
  page,
  server,
}) => {
  const client = createRoadEventClient(server);
  const member = await server.createMember();
  const headingDegrees = POSITIONS.twoWayCamera.roadBearing;
  const event = await client.sendReport({
    type: 'police',
    ...offsetCoordinates(POSITIONS.twoWayCamera, headingDegrees, 200),
  });
  const fixes = createStraightDrive(event, headingDegrees, [-450, 120]);
  await app.launch('/', { position: fixes[0] });
  await app.signIn(member.user.email);
  await startDriveMode(app);
  await page.evaluate(
    async (request) => (await window.runtimeLoader!.loadRuntime()).parking.startSession(request),
    createTestRequest(),
  );
  await app.playDrive(fixes);

  // Both prompts together would cover the road ahead.
  const voteButton = page.getByRole('button', { name: 'Still there' });
  await expect(page.getByRole('button', { name: 'Send STOP' })).toBeVisible();
  await expect(voteButton).toBeHidden();
  await page.getByRole('button', { name: 'Not now' }).click();
  await voteButton.click();
  await expect.poll(async () => (await client.getEvent(event)).confirmations).toBe(1);

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await app.playDrive(createStraightDrive(event, headingDegrees, [120, 220]));
  await page.getByRole('button', { name: 'Road closure' }).click();

  const listOwnEvents = async () =>
    (await member.api.request(roadEventRoutes.listOwnEvents, {})).events;
  await expect.poll(listOwnEvents).toMatchObject([{ type: 'closure' }]);
  for (const { heading = NaN, ...position } of await listOwnEvents()) {
    const firstTapPosition = offsetCoordinates(event, headingDegrees, 120);
    expect(getDistanceMeters(position, firstTapPosition)).toBeLessThan(30);
    expect(getHeadingDifferenceDegrees(heading, headingDegrees)).toBeLessThan(10);
  }
});

test('a guest reports while driving, and is asked to sign in only after stopping @extended', async ({
  app,
  page,
  server,
}) => {
  const { twoWayCamera: camera } = POSITIONS;
  const member = await server.createMember();
  const fixes = createStraightDrive(camera, camera.roadBearing, [-200, -100]);
  await app.launch('/', { position: fixes[0] });
  await startDriveMode(app);
  await app.playDrive(fixes);

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: 'Opposite side' }).click();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Hazard' }).click();
  await page.getByRole('button', { name: 'Pothole' }).click();

  const toastBox = await page.getByText('sign in when you have stopped').boundingBox();
  const alertBox = await page.getByRole('group', { name: 'Next alert' }).boundingBox();
  expect(toastBox!.y).toBeGreaterThan(alertBox!.y + alertBox!.height);
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeHidden();

  await page.getByRole('button', { name: 'End drive mode' }).click();
  await expect(signInButton).toBeVisible();
  await app.signIn(member.user.email);
  await expect
    .poll(() => member.api.request(roadEventRoutes.listOwnEvents, {}))
    .toMatchObject({
      events: [{ subtype: 'pothole', heading: expect.closeTo(camera.roadBearing + 180, -1) }],
    });
});
