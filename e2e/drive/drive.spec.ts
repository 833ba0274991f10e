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
}) => {
  const camera = POSITIONS.oneWayCamera;
  const oppositeDrive = createStraightDrive(camera, camera.roadBearing + 180, [-200, 250]);
  await app.launch('/', { position: oppositeDrive[0] });
  await startDriveMode(app);

  await app.playDrive(oppositeDrive);
  expect(await getSpokenTexts(app)).toEqual([]);

  await app.playDrive(createStraightDrive(camera, camera.roadBearing, [-240, -70]));
  expect(await getSpokenTexts(app)).toEqual([expect.stringContaining(camera.street)]);
  await expect(page.getByRole('heading', { name: camera.street })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Next alert' })).toHaveText(
    /\d+\sm.*camera.*Fő utca/,
  );
  await expect(page.getByRole('img', { name: 'Speed limit 50' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'End drive mode' }).click();
  await expect(page.getByRole('button', { name: 'Drive mode', exact: true })).toBeVisible();
  expect((await app.getState('location')).driveNotification).toBeNull();
});
