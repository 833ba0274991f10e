import { expect, expectNoSeriousAxeViolations, test } from './fixtures';
import { followDemoTrip } from './trip/demo-trip';

test.use({ viewport: { width: 1280, height: 860 }, shouldRasterizeMaps: true });

test('the demo trip leads from an address in zone Z1 to STOP, and the demo drive alerts', async ({
  app,
  page,
}) => {
  const phone = page.getByTitle('Phone').contentFrame();
  const activity = page.getByRole('region', { name: 'Activity' }).getByRole('listitem');
  const cameraAlerts = activity.filter({ hasText: /^Speech.*Andrássy út/ });

  await followDemoTrip(app, {
    query: 'Hajós utca 15',
    resultName: /^Hajós utca 15/,
    zoneCode: 'Z1',
    smsNumber: '+12025550101',
  });
  await expect(cameraAlerts).toHaveCount(1);

  await phone.getByRole('button', { name: 'End drive mode' }).click();
  await expect(page.getByText('Drive mode is on')).toBeHidden();
  await page.getByRole('button', { name: 'Play the demo drive' }).click();
  await expect(cameraAlerts).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Stop the drive' })).toBeHidden();
  await page.getByRole('button', { name: 'End drive', exact: true }).click();
  await expect(phone.getByRole('button', { name: 'Pay for parking' })).toBeVisible();

  await page.getByRole('button', { name: 'Kill and restart the app' }).click();
  await expect(phone.getByRole('button', { name: 'Pay for parking' })).toBeHidden();
  await expect(phone.getByRole('button', { name: 'Drive mode' })).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Your car · / })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
