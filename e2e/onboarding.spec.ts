import { expect, expectNoSeriousAxeViolations, test } from './fixtures';

test('the first launch asks for each permission, tests the sound and saves the plate', async ({
  app,
  page,
}) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await app.launch('/', {
    shouldKeepOnboarding: true,
    network: { mode: 'offline' },
    location: { permission: 'undetermined' },
    notifications: { permission: 'undetermined', promptResult: 'denied' },
  });
  await expect(page.getByText('Traffic Guide')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);

  await getButton('Continue').dblclick();
  await expect(page.getByText(/only in drive mode.*behind Waze/)).toBeVisible();
  expect((await app.getState('location')).permission).toBe('granted');
  await page.getByRole('button', { name: /sound/i }).click();
  await expect.poll(async () => (await app.getState('audio')).announcements).toHaveLength(1);

  await getButton('Continue').click();
  const plateField = page.getByRole('textbox', { name: /plate/i });
  await plateField.fill('xyz-78');
  expect((await app.getState('notifications')).permission).toBe('denied');
  await expect(getButton('Let’s go')).toBeDisabled();
  await plateField.fill('xyz-789');
  await page.getByRole('radio', { name: 'Telekom' }).click();
  await expect(page.getByRole('radio', { name: 'Telekom' })).toBeChecked();
  await getButton('Let’s go').click();
  await expect(getButton('Drive mode')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(5);

  await app.launch('/vehicles', { shouldKeepOnboarding: true });
  await expect(page.getByText('XYZ-789')).toBeVisible();
});

test('a link or a shortcut postpones the onboarding, and one tap skips it for good @extended', async ({
  app,
  page,
}) => {
  const launchApp = (path: string) => app.launch(path, { shouldKeepOnboarding: true });
  const skipButton = page.getByRole('button', { name: 'Skip' });
  const driveButton = page.getByRole('button', { name: 'Drive mode' });
  async function expectCardsThenMap(): Promise<void> {
    await expect(page.getByRole('heading', { name: 'Cards', exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(driveButton).toBeVisible();
  }

  await launchApp('/cards');
  await expectCardsThenMap();

  await launchApp('/');
  await expect(skipButton).toBeVisible();
  await page.evaluate(() => window.simulator!.services.shortcuts.selectShortcut('cards'));
  await expectCardsThenMap();

  await launchApp('/');
  await skipButton.click();
  await expect(driveButton).toBeVisible();
  await launchApp('/');
  await expect(driveButton).toBeVisible();
});
