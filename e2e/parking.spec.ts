import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@guide/core/time';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test, type AppDriver } from './fixtures';

const Z1_NUMBER = '+12025550101';

function pressButton({ page }: AppDriver, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function closeComposer({ page }: AppDriver, text: string, name: 'Send' | 'Cancel'): Promise<void> {
  const composer = page.getByRole('dialog', { name: 'SMS composer' }).filter({ hasText: text });
  return composer.getByRole('button', { name }).click();
}

function expectSentTexts(app: AppDriver, expectedTexts: string[]): Promise<void> {
  return expect
    .poll(async () => (await app.getState('sms')).sentMessages)
    .toMatchObject(expectedTexts.map((text) => ({ phoneNumber: Z1_NUMBER, text })));
}

async function listNotificationTitles(app: AppDriver): Promise<string[]> {
  return (await app.getState('notifications')).delivered.map(({ title }) => title);
}

function setDatabaseReadOnly({ page }: AppDriver, isReadOnly: boolean): Promise<void> {
  return page.evaluate(async (sql) => {
    await (await window.runtimeLoader?.loadRuntime())?.userDatabase.executeScript(sql);
  }, `PRAGMA query_only = ${isReadOnly}`);
}

/** Freezes the clock, so that only `advanceClock` moves it. Timers keep running. */
async function startTwentyMinuteSession(
  app: AppDriver,
  mode: 'unattended' | 'iosComposer' | 'androidComposer',
): Promise<void> {
  await app.page.clock.setFixedTime('2027-03-10T10:00+01:00');
  await app.launch('/parking', { position: POSITIONS.insideZoneZ1, sms: { mode } });
  await app.page.getByLabel('Licence plate').fill('ABC-123');
  await app.page.getByRole('radio', { name: '20 min' }).click();
  await expect(app.page.getByText('300 Ft', { exact: true })).toBeVisible();
  const notice = mode === 'unattended' ? 'The app sends STOP' : 'It does not stop by itself';
  await expect(app.page.getByText(notice)).toBeVisible();
  await pressButton(app, 'Start parking');
}

async function expectWarningAtFifteenMinutes(app: AppDriver): Promise<void> {
  // The screen shows the session before its reminders are scheduled.
  await expect.poll(async () => (await app.getState('notifications')).scheduled).not.toEqual([]);
  await app.advanceClock(15 * MINUTE_MS - 1);
  expect(await listNotificationTitles(app)).toEqual([]);
  await app.advanceClock(1);
  expect(await listNotificationTitles(app)).toEqual(['Parking ends in 5 minutes']);
}

test('a driver parks offline on a fresh install @acceptance-1 @acceptance-2', async ({
  app,
  page,
}) => {
  await app.launch('/', { position: POSITIONS.insideZoneZ1, network: { mode: 'offline' } });
  await pressButton(app, 'Park');

  await test.step('an invalid plate disables Start', async () => {
    await expect(page.getByRole('heading', { name: 'Paid around the clock' })).toBeInViewport();
    await expect(page.getByLabel('Zone code')).toHaveValue('Z1');
    await page.getByLabel('Licence plate').fill('12');
    await expect(page.getByRole('alert')).toHaveText('Enter the plate as ABC-123 or AA AB-123.');
    await expect(page.getByRole('button', { name: 'Start parking' })).toBeDisabled();
    await expectNoSeriousAxeViolations(page);
  });

  await test.step('Start sends the plate to the zone', async () => {
    await page.getByLabel('Licence plate').fill('ABC-123');
    await pressButton(app, 'Start parking');
    await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();
    await expectSentTexts(app, ['ABC123']);
    await expectNoSeriousAxeViolations(page);
    await pressButton(app, 'Confirmed');
  });

  await test.step('the driver saves a note and navigates to the car', async () => {
    await pressButton(app, 'Move the pin, add a note or a photo');
    await page.getByLabel('Note', { exact: true }).fill('By the kiosk');
    await pressButton(app, 'Save');
    await expect(page.getByRole('button', { name: 'By the kiosk' })).toBeVisible();
    await pressButton(app, 'Navigate to car');
    const { lat, lon } = POSITIONS.insideZoneZ1;
    await expect
      .poll(async () => (await app.getState('links')).openedLinks)
      .toMatchObject([{ target: `${lat},${lon} walking` }]);
    expect((await app.getState('location')).driveNotification).toBeNull();
    await pressButton(app, 'Switch to Traffic Guide');
  });

  await test.step('drive mode offers to stop the session that the map shows', async () => {
    await app.advanceClock(16 * MINUTE_MS);
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(page.getByRole('button', { name: /300\sFt ABC-123/ })).toBeVisible();
    await pressButton(app, 'Drive mode');
    await pressButton(app, 'Send STOP');
    await expect(page.getByText('STOP sent.')).toBeVisible();
    await expectSentTexts(app, ['ABC123', 'STOP']);
  });

  await test.step('the next start takes two taps', async () => {
    await page.goBack();
    await pressButton(app, 'Park');
    await pressButton(app, 'Start parking');
    await expectSentTexts(app, ['ABC123', 'STOP', 'ABC123']);
  });

  await test.step('Stop requires confirmation when there is no SMS composer', async () => {
    await pressButton(app, 'Stop parking');
    await pressButton(app, 'Keep parking');
    await expectSentTexts(app, ['ABC123', 'STOP', 'ABC123']);
  });

  await test.step('the history exports both sessions', async () => {
    await pressButton(app, 'Parking history');
    const download = page.waitForEvent('download');
    await pressButton(app, 'Export as CSV');
    await expectNoSeriousAxeViolations(page);
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/"ABC123","Z1".*"Not stopped".*\r\n.*"ABC123","Z1".*"Ended","yes",300/);
  });
});

test('a gateway that sends unattended stops at the planned end @acceptance-3', async ({
  app,
  page,
}) => {
  await startTwentyMinuteSession(app, 'unattended');
  await expect(page.getByText('STOP is sent automatically')).toBeVisible();
  await expectSentTexts(app, ['ABC123']);
  await expectWarningAtFifteenMinutes(app);

  await app.advanceClock(5 * MINUTE_MS - 1);
  await expectSentTexts(app, ['ABC123']);
  await app.advanceClock(1);
  await expectSentTexts(app, ['ABC123', 'STOP']);
  await expect(page.getByRole('group', { name: 'Did the operator confirm STOP?' })).toContainText(
    '300 Ft',
  );

  await pressButton(app, 'No reply');
  await expect(page.getByText('No reply to STOP')).toBeVisible();
  await pressButton(app, 'The reply has arrived');
  await expect(page.getByRole('button', { name: 'Start parking' })).toBeVisible();
});

for (const mode of ['iosComposer', 'androidComposer'] as const) {
  test(`with the ${mode}, parking is overdue until STOP is sent @acceptance-3`, async ({
    app,
    page,
  }) => {
    async function completeMessage(text: string, action: 'Send' | 'Cancel'): Promise<void> {
      await closeComposer(app, text, action);
      if (mode === 'androidComposer')
        await pressButton(app, action === 'Send' ? 'Sent, no reply yet' : 'Not sent');
    }

    await startTwentyMinuteSession(app, mode);
    await completeMessage('ABC123', 'Send');
    await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();
    await expectWarningAtFifteenMinutes(app);

    await app.advanceClock(5 * MINUTE_MS);
    const notification = (await app.getState('notifications')).visible.at(-1)!;
    // One variant covers a running app, and the other a cold start.
    if (mode === 'iosComposer') await app.openNotification(notification.id);
    else await app.launch(notification.path);
    await completeMessage('STOP', 'Cancel');
    await expect(page.getByText('Overdue', { exact: true })).toBeVisible();
    await app.advanceClock(11 * MINUTE_MS);
    await expect(page.getByText('450 Ft')).toBeVisible();

    const overdueReminder = (await app.getState('notifications')).visible.at(-1)!;
    await app.openNotification(overdueReminder.id, 'action');
    await completeMessage('STOP', 'Send');
    await expect(page.getByRole('group', { name: 'Did the operator confirm STOP?' })).toBeVisible();
    await expectSentTexts(app, ['ABC123', 'STOP']);
  });
}

test("a session takes five taps with Android's composer, and another phone offers no Start @extended", async ({
  app,
  createApp,
  page,
}) => {
  const otherApp = await createApp();
  await app.launch('/', { position: POSITIONS.insideZoneZ1, sms: { mode: 'androidComposer' } });
  await app.signIn('driver@example.com');

  await pressButton(app, 'Park');
  await page.getByLabel('Licence plate').fill('ABC-123');
  await pressButton(app, 'Start parking');
  await closeComposer(app, 'ABC123', 'Send');
  await pressButton(app, 'Confirmed');
  await expect(page.getByRole('heading', { name: 'Active parking' })).toBeVisible();

  await app.synchronizeData();
  await otherApp.launch('/parking', { position: POSITIONS.insideZoneZ1 });
  await otherApp.signIn('driver@example.com');
  await expect(otherApp.page.getByText('was started on another phone')).toBeVisible();
  await expect(otherApp.page.getByRole('button', { name: 'Start parking' })).toBeHidden();
  await expect
    .poll(async () => (await app.getState('parkingOperator')).replies)
    .toMatchObject([{ type: 'started' }]);

  await pressButton(app, 'Stop parking');
  await closeComposer(app, 'STOP', 'Send');
  await pressButton(app, 'Confirmed');
  await expect(page.getByRole('button', { name: 'Start parking' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Confirmed' })).toBeHidden();
});

test('the driver selects the zone at a boundary, outside the zones and without location @extended', async ({
  app,
  page,
}) => {
  const zoneCode = page.getByLabel('Zone code');
  await app.launch('/parking', {
    location: { permission: 'denied' },
    notifications: { permission: 'denied' },
  });
  await page.getByRole('switch', { name: 'Special or foreign plate' }).click();
  await page.getByLabel('Licence plate').fill('ba 123 xy');
  await expect(zoneCode).toBeEmpty();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await app.setForeground(false);
  await app.setState('location', { permission: 'granted' });
  await app.setPosition(POSITIONS.outsideZones);
  await app.setForeground(true);
  await expect(page.getByText('No known zone here')).toBeVisible();
  await zoneCode.fill('9999');
  await expect(page.getByRole('alert')).toContainText('We do not know this zone');
  await expect(page.getByRole('button', { name: 'Start parking' })).toBeDisabled();

  await app.setPosition(POSITIONS.nearBoundaryOfZ1AndZ2);
  await page.getByRole('radio', { name: 'Zone Z2' }).click();
  await expect(page.getByText('SMS “BA123XY” to +12025550102')).toBeVisible();
  await expect(page.getByText('Check that the sign says Z2.')).toBeInViewport();

  await app.setPosition(POSITIONS.insideZoneZ1);
  await pressButton(app, 'Use zone Z1');
  await expect(zoneCode).toHaveValue('Z1');

  await test.step('a typed zone code is cleared when the position changes', async () => {
    await zoneCode.fill('Z2');
    await app.setPosition(POSITIONS.outsideZones);
    await expect(zoneCode).toBeEmpty();
  });
});

test('the app warns when a permission or storage error prevents a STOP or a reminder @extended', async ({
  app,
  page,
}) => {
  await app.launch('/parking', {
    position: POSITIONS.insideZoneZ1,
    notifications: {
      permission: 'undetermined',
      promptResult: 'undetermined',
      exactAlarmPermission: 'denied',
    },
  });
  await pressButton(app, 'Vehicles');
  await pressButton(app, 'Add vehicle');
  await page.getByRole('textbox', { name: 'Licence plate' }).fill('ABC-123');
  await expectNoSeriousAxeViolations(page);
  await pressButton(app, 'Save');
  await expect(page.getByRole('button', { name: 'ABC-123' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.goBack();

  await page.getByRole('radio', { name: '20 min' }).click();
  await expect(page.getByText('It does not stop by itself')).toBeVisible();
  await pressButton(app, 'Start parking');
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await test.step('the countdown can be extended', async () => {
    await expect(page.getByRole('timer')).toHaveText(/^0:(1\d|20):/);
    await pressButton(app, '+30 min');
    await expect(page.getByRole('timer')).toHaveText(/^0:(4\d|50):/);
    // The second click of a double click, at the same position.
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await expect(page.getByRole('timer')).toHaveText(/^1:(1\d|20):/);
  });

  await test.step('with a full disk, Stop explains how to send the SMS', async () => {
    await pressButton(app, 'Confirmed');
    await expect(page.getByText('Reply received')).toBeVisible();
    await setDatabaseReadOnly(app, true);
    await pressButton(app, 'Stop parking');
    await pressButton(app, 'Send STOP');
    await expect(page.getByText(`text STOP to ${Z1_NUMBER} yourself`)).toBeVisible();
    await setDatabaseReadOnly(app, false);
    await pressButton(app, /Retry|Try again/);
    await expectSentTexts(app, ['ABC123', 'STOP']);
  });
});
