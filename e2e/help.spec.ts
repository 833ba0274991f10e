import { MINUTE_MS } from '@guide/core/time';
import { expect, expectNoSeriousAxeViolations, test } from './fixtures';

test('Help sends feedback, lists the licences, and its self-check applies remedies @extended', async ({
  app,
  page,
}) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const getLastLink = async () => (await app.getState('links')).openedLinks.at(-1)?.target;
  await app.launch('/account', {
    diagnostics: { isBatteryOptimized: true },
    notifications: { permission: 'undetermined', exactAlarmPermission: 'denied' },
  });
  await pressButton(/^Help/);
  await pressButton('Send feedback');
  await expect.poll(getLastLink).toMatch(/^mailto:support@example.com\?subject=Traffic%20Guide/);

  await pressButton('Sources and licences');
  await page
    .getByRole('button', { name: /· MIT$/ })
    .first()
    .click();
  await expect(page.getByRole('dialog').first()).toContainText('Permission is hereby granted');
  await page.keyboard.press('Escape');
  await page.goBack();

  await pressButton(/^Self-check/);
  await expect(page.getByText('Parking reminders will not sound')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButton('Allow: Notifications');
  await expect(page.getByText('Parking reminders may be late')).toBeVisible();
  await pressButton(/: Reminders on time/);
  await expect(page.getByText('Parking reminders are ready')).toBeVisible();

  await pressButton('Send a test reminder');
  await expect(page.getByText('Lock the phone now')).toBeVisible();
  await app.advanceClock(MINUTE_MS);
  expect((await app.getState('notifications')).delivered).toMatchObject([
    { title: 'Test reminder', channel: 'parking', hasSound: true },
  ]);

  await pressButton('Share the results');
  await expect.poll(getLastLink).toContain('! Running in the background: The phone may stop');
});
