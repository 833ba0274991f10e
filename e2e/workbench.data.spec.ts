import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 860 } });

test('on real streets, the demo drive passes a real camera', async ({ app, page }) => {
  await app.launch();
  const activity = page.getByRole('region', { name: 'Activity' }).getByRole('listitem');

  await page.getByLabel('Playback rate').selectOption('Instant');
  await page.getByRole('button', { name: 'Play the demo drive' }).click();

  await expect(activity.filter({ hasText: 'Speech' }).first()).toContainText(/camera in \d+/i);
});
