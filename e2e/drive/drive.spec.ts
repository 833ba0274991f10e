import { offsetCoordinates } from '@guide/core/geo';
import { MINUTE_MS } from '@guide/core/time';
import { createRoadEventClient } from '@guide/server/test';
import { DEMO_DRIVE, expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { createStraightDrive, getSpokenTexts, startDriveMode } from './drive-page';

test('@acceptance-6 a camera is announced once in the background, without a server', async ({
  app,
}) => {
  await app.launch('/', { position: POSITIONS.demoDriveStart, network: { mode: 'offline' } });
  await startDriveMode(app);
  await app.setForeground(false);

  await app.playDrive(DEMO_DRIVE);

  expect(await getSpokenTexts(app)).toEqual([
    expect.stringMatching(/^Speed camera in \d+ metres, Andrássy út\. Speed limit 50\.$/),
  ]);
});

test('@acceptance-7 a one-directional camera alerts only in its direction', async ({
  app,
  page,
  server,
}) => {
  const { street, roadBearing } = POSITIONS.twoWayCamera;
  const heading = roadBearing + 180;
  const camera = await createRoadEventClient(server).sendReport({
    type: 'speedcam',
    heading,
    ...offsetCoordinates(POSITIONS.twoWayCamera, roadBearing, 550),
  });
  await server.refreshFeeds();
  const oppositeDrive = createStraightDrive(camera, roadBearing, [-150, 150]);
  await app.launch('/', { position: oppositeDrive[0] });
  await app.synchronizeData();
  await startDriveMode(app);

  await app.playDrive(oppositeDrive);
  await expect(page.getByRole('heading', { name: street })).toBeVisible();
  await expect(page.getByText('Near Budapest')).toBeHidden();
  expect(await getSpokenTexts(app)).toEqual([]);

  await app.advanceClock(20_000);
  await app.playDrive(createStraightDrive(camera, heading, [-240, -140]));
  expect(await getSpokenTexts(app)).toEqual([expect.stringContaining(street)]);
  await expect(page.getByRole('group', { name: 'Next alert' })).toHaveText(
    /\d+\sm.*camera.*Andrássy út/,
  );
  await expect(page.getByRole('img', { name: 'Speed limit 50' })).toBeVisible();
  await expect(page.getByText('GPS')).toBeHidden();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'End drive mode' }).click();
  await expect(page.getByRole('button', { name: 'Drive mode', exact: true })).toBeVisible();
  expect((await app.getState('location')).driveNotification).toBeNull();
});

test('the alert card also shows the event after the next @extended', async ({
  app,
  page,
  server,
}) => {
  const camera = POSITIONS.twoWayCamera;
  const heading = camera.roadBearing;
  await createRoadEventClient(server).sendReport({
    type: 'accident',
    heading,
    ...offsetCoordinates(camera, heading, 200),
  });
  await server.refreshFeeds();
  const fixes = createStraightDrive(camera, heading, [-200, -100]);
  await app.launch('/', { position: fixes[0] });
  await startDriveMode(app);

  await app.playDrive(fixes);

  await expect(page.getByRole('group', { name: 'Then' })).toHaveText(/Accident\d+\sm/);
});

test('drive mode keeps the screen awake, allows landscape and applies its settings @extended', async ({
  app,
  page,
}) => {
  const camera = POSITIONS.oneWayCamera;
  const fixes = createStraightDrive(camera, camera.roadBearing, [-240, -140]);
  await app.launch('/', { position: fixes[0] });
  await startDriveMode(app);
  await expect
    .poll(() => app.getState('screen'))
    .toMatchObject({
      keepAwakeTags: ['drive'],
      isLandscapeAllowed: true,
    });

  await page.setViewportSize({ width: 640, height: 360 });
  await page.getByRole('button', { name: 'Drive settings' }).click();
  // The second tap arrives while the first is being saved.
  await page
    .getByRole('switch', { name: /^(Voice|Overspeed warning)$/ })
    .evaluateAll((switches: HTMLElement[]) => switches.forEach((element) => element.click()));
  await expect(page.getByRole('switch', { name: 'Overspeed warning' })).toBeChecked();
  const speed = page.getByLabel('Speed', { exact: true }).getByText(/^\d+$/);
  await page.getByRole('radio', { name: 'Off' }).click();
  await expect(speed).toHaveCSS('color', 'rgb(20, 33, 26)');
  await page.getByRole('radio', { name: 'On' }).click();
  await expect(speed).toHaveCSS('color', 'rgb(234, 241, 236)');
  await expect(page.getByRole('switch', { name: 'Learn my routes' })).toBeChecked();
  await page.getByRole('button', { name: 'Erase learned routes' }).click();
  await page.getByRole('dialog', { name: 'Erase learned routes?' }).waitFor();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByText('Learned routes erased')).toBeVisible();
  await page.getByRole('button', { name: 'Sound test' }).click();
  await expect(page.getByText('Heard nothing?')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.keyboard.press('Escape');

  await app.playDrive(fixes);
  expect(await getSpokenTexts(app)).toEqual(['This is how alerts sound.']);
  const alertCard = page.getByRole('group', { name: 'Next alert' });
  for (const element of [alertCard, speed, page.getByRole('button', { name: 'End drive mode' })]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }

  await app.advanceClock(30_000);
  await expect(page.getByRole('alert').filter({ hasText: 'Alerts paused' })).toBeVisible();
  await expect(alertCard).toBeHidden();

  await page.getByRole('button', { name: 'Back to the map, with alerts on' }).click();
  await expect
    .poll(() => app.getState('screen'))
    .toMatchObject({ keepAwakeTags: [], isLandscapeAllowed: false });
  expect((await app.getState('location')).driveNotification).not.toBeNull();
});

test('a drive can be ended after the location has become approximate @extended', async ({
  app,
  page,
}) => {
  const driveNotification = { title: 'Drive mode is on', body: '' };
  await app.launch('/drive', { location: { permission: 'approximate', driveNotification } });

  await expect(page.getByText('Alerts need your precise location')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'End drive mode' }).click();
  await expect.poll(() => app.getState('location')).toMatchObject({ driveNotification: null });
});

test('a drive starts once Location is on, ends when parked and resumes with one tap @extended', async ({
  app,
  page,
}) => {
  const hasDriveUpdates = async () => (await app.getState('location')).driveNotification !== null;
  const resumeButton = page.getByRole('button', { name: 'Resume' });
  await app.launch('/drive', { location: { isLocationEnabled: false } });
  await expect(page.getByText('Location is off on this phone', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Turn on Location' }).click();
  await expect.poll(hasDriveUpdates).toBe(true);

  for (const resumeDrive of [
    () => resumeButton.click(),
    () => app.openNotification('drive-timeout', 'action'),
  ]) {
    await app.advanceClock(31 * MINUTE_MS);
    await expect(resumeButton).toBeVisible();
    expect(await hasDriveUpdates()).toBe(false);
    expect((await app.getState('screen')).keepAwakeTags).toEqual([]);
    await resumeDrive();
    await expect.poll(hasDriveUpdates).toBe(true);
  }
});
