import { expect, test, type AppDriver } from '../fixtures';

interface DemoTrip {
  query: string;
  resultName: RegExp;
  zoneCode: string;
  /** Needed by a zone whose number depends on it. */
  carrierName?: string;
  smsNumber: string;
}

/** Follows the simulator's demo trip as a newcomer would, with no network after the launch. */
export async function followDemoTrip({ page, launch }: AppDriver, trip: DemoTrip): Promise<void> {
  const phone = page.getByTitle('Phone').contentFrame();
  const navigator = phone.getByRole('dialog', { name: 'Navigation app' });
  const activity = page.getByRole('region', { name: 'Activity' }).getByRole('listitem');
  const speech = activity.filter({ hasText: /^Speech/ });
  const messages = activity.filter({ hasText: /^SMS\+/ });
  const pressButton = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).click();

  // A Wednesday morning, when every zone is paid.
  const offsetMs = Date.parse('2027-03-10T10:00+01:00') - Date.now();
  await launch('/', { clock: { offsetMs }, network: { mode: 'offline' } });
  await page.getByLabel('Playback rate').selectOption('Instant');
  await page.getByRole('button', { name: 'Start the demo trip' }).click();

  await test.step('Navigate hands a typed address to the navigator', async () => {
    await phone.getByRole('searchbox').fill(trip.query);
    await phone.getByRole('button', { name: trip.resultName }).first().click();
    await expect(phone.getByRole('heading', { name: 'Parking nearby' })).toBeVisible();
    await pressButton('Navigate');
    await pressButton('Waze');
    await expect(navigator).toContainText('Drive mode is on');
  });

  await test.step('a camera is announced behind the navigator', async () => {
    await expect(speech.last()).toContainText(/camera in \d+ metres/i);
    await expect(navigator).toBeVisible();
  });

  await test.step('a notification offers to pay on arrival', async () => {
    await expect(navigator).toContainText(`Zone ${trip.zoneCode}`);
    await navigator.getByRole('button', { name: 'Pay for parking' }).click();
    await expect(phone.getByLabel('Zone code')).toHaveValue(trip.zoneCode);
    await phone.getByRole('textbox', { name: /plate/i }).fill('ABC-123');
    if (trip.carrierName) await phone.getByRole('radio', { name: trip.carrierName }).click();
    await expect(messages).toHaveCount(0);
    await pressButton('Start parking');
    await expect(messages.filter({ hasText: trip.smsNumber })).toContainText(['ABC123']);
  });

  await test.step('driving away offers STOP aloud', async () => {
    await page.getByRole('button', { name: 'Drive away' }).click();
    await expect(speech.filter({ hasText: 'Parking has not been stopped' })).toHaveCount(1);
    await expect(page.getByText('Step 7 of 8')).toBeVisible();
    await expect(messages).toHaveCount(1);
    await pressButton('Send STOP');
    await expect(messages.filter({ hasText: trip.smsNumber })).toContainText(['STOP', 'ABC123']);
    await expect(page.getByText('That was the whole trip')).toBeVisible();
  });
}
