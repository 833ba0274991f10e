import { getSpokenTexts, startDriveMode } from '../drive/drive-page';
import { DEMO_DRIVE, expect, POSITIONS, test } from '../fixtures';
import { signInOnWebsite } from './website-page';

/** Indexes into the demo drive, which has one fix per second. */
const REPORT_FIX_INDEX = 5;
const DEADLINE_FIX_INDEX = REPORT_FIX_INDEX + 20;
const ACCIDENT_FIX_INDEX = 70;

test('a report on the website reaches a driver within 20 seconds, and is announced', async ({
  server,
  app,
  openWebsite,
}) => {
  await app.launch('/', { position: POSITIONS.demoDriveStart });
  await startDriveMode(app);
  await app.setForeground(false);
  await app.playDrive(DEMO_DRIVE.slice(0, REPORT_FIX_INDEX));
  const delivery = app.page.waitForResponse(
    async (response) =>
      response.url().includes('/road-events/changes') &&
      (await response.text()).includes('accident'),
    { timeout: 0 },
  );

  const { lat: latitude, lon: longitude } = DEMO_DRIVE[ACCIDENT_FIX_INDEX]!;
  const website = await openWebsite('/report', {
    geolocation: { latitude, longitude },
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
  });
  await signInOnWebsite(website, server, 'witness@example.com');
  await website.getByRole('radio', { name: 'Accident' }).click();
  await website.getByRole('button', { name: 'My position' }).click();
  await expect(website.getByText('Drag the pin')).toBeVisible();
  await website.getByRole('button', { name: 'Send report' }).click();
  await expect(website.getByRole('heading', { name: 'Accident' })).toBeVisible();

  await app.playDrive(DEMO_DRIVE.slice(REPORT_FIX_INDEX, DEADLINE_FIX_INDEX));
  await delivery;
  // The remaining fixes play without delay, so they could precede the storage of the response.
  const runtime = await app.page.evaluateHandle(() => window.runtimeLoader!.loadRuntime());
  await expect
    .poll(() => runtime.evaluate(({ roadEvents }) => roadEvents.store.getState().events))
    .toContainEqual(expect.objectContaining({ type: 'accident' }));
  await app.playDrive(DEMO_DRIVE.slice(DEADLINE_FIX_INDEX));

  expect((await getSpokenTexts(app)).filter((text) => text.includes('Accident'))).toEqual([
    expect.stringContaining('Andrássy út'),
  ]);
});
