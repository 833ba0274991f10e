import { expect, expectNoSeriousAxeViolations, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 860 }, shouldRasterizeMaps: true });

test('the demo drive raises an alert, and parking starts in zone Z1', async ({ app, page }) => {
  await app.launch();
  const phone = page.getByTitle('Phone').contentFrame();
  const activity = page.getByRole('region', { name: 'Activity' }).getByRole('listitem');

  await page.getByLabel('Playback rate').selectOption('Instant');
  await page.getByRole('button', { name: 'Play the demo drive' }).click();
  await expect(activity.filter({ hasText: 'Speech' })).toContainText('Andrássy út');
  await expect(page.getByRole('button', { name: 'Stop the drive' })).toBeHidden();

  await phone.getByRole('button', { name: 'End drive mode' }).click();
  await phone.getByRole('button', { name: 'Park', exact: true }).click();
  await phone.getByRole('textbox', { name: /plate/i }).fill('ABC-123');
  await phone.getByRole('button', { name: /^Start/ }).click();

  await expect(activity.filter({ hasText: '+12025550101' })).toContainText('ABC123');

  await page.getByRole('button', { name: 'Kill and restart the app' }).click();
  await expect(phone.getByRole('button', { name: 'Drive mode' })).toBeVisible();
  await expect(phone.getByText('ABC-123')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
