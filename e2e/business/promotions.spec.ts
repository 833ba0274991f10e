import type { PromotionCategory } from '@guide/core/promotions';
import { DAY_MS, formatTimestamp } from '@guide/core/time';
import {
  createPromotionContent,
  publishContent,
  publishListing,
  registerDevice,
  savePromotionCategories,
} from '@guide/server/test';
import { expect, expectNoSeriousAxeViolations, test } from '../fixtures';
import { getButton, getVisibleText, goBack } from './business-page';

test('a member who turns fashion off gets no fashion push @acceptance-11', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  const placeId = await publishListing(owner, moderator);
  // A message to this subscriber proves that the broadcast job has run.
  const subscriberDevice = await registerDevice(moderator);
  await savePromotionCategories(moderator, ['fashion', 'sport']);

  const validTo = formatTimestamp(Date.now() + 2 * DAY_MS).slice(0, 10);
  const readPushText = (token: string | null) =>
    JSON.stringify(server.push.messages.filter(({ pushToken }) => pushToken === token));

  async function announcePromotion(category: PromotionCategory, title: string): Promise<void> {
    await publishContent(
      owner,
      moderator,
      createPromotionContent(placeId, { category, title, validTo }),
    );
    await expect.poll(() => readPushText(subscriberDevice.pushToken)).toContain(title);
  }

  async function setSwitch(name: string, checked: boolean): Promise<void> {
    await page.getByRole('switch', { name, checked: !checked }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked({ checked });
    await app.synchronizeData();
  }

  await app.launch('/discover', { notifications: { permission: 'denied' } });
  await getButton(page, 'Promotions').click();
  await getButton(page, 'Choose categories').click();
  await expect(getVisibleText(page, 'Notifications are turned off')).toBeVisible();
  await setSwitch('Police check', false);
  await app.signIn('member@example.com');
  await setSwitch('Fashion', true);
  await setSwitch('Sport', true);
  await expectNoSeriousAxeViolations(page);
  await app.setForeground(false);
  await app.setState('notifications', { permission: 'granted' });
  await app.setForeground(true);
  await expect(getVisibleText(page, 'Notifications are turned off')).toBeHidden();
  // The push token must be registered before the broadcast starts.
  await app.synchronizeData();
  await announcePromotion('fashion', 'Őszi kabátok');

  await setSwitch('Fashion', false);
  await announcePromotion('fashion', 'Téli sálak');
  await announcePromotion('sport', 'Futócipők');

  const pushText = readPushText((await app.getState('push')).pushToken);
  expect(pushText).toMatch(/Őszi kabátok.*Futócipők/);
  expect(pushText).not.toContain('Téli sálak');

  await goBack(page);
  await app.synchronizeData();
  const rows = getButton(page, 'Fűzfa Divat');
  await expect(rows).toHaveText([/Futócipők/]);
  await getButton(page, 'Choose categories').click();
  await setSwitch('Sport', false);
  await goBack(page);
  await expect(getVisibleText(page, 'What are you interested in?')).toBeVisible();
  await expect(rows).toHaveCount(0);
  await page.getByRole('searchbox').fill('oszi KABAT');
  await getButton(page, 'Show all categories').click();
  await expect(rows).toHaveText([/Őszi kabátok/]);
  await expectNoSeriousAxeViolations(page);

  await test.step('promotions end on an offline phone too', async () => {
    await app.setNetwork('offline');
    await app.setForeground(false);
    await app.advanceClock(3 * DAY_MS);
    await app.setForeground(true);
    await expect(rows).toHaveCount(0);
  });
});
