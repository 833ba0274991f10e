import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { approveSubmission, createRoadEventClient, listPublicRecords } from '@guide/server/test';
import type { Page } from '@playwright/test';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { publishPlaces } from '../places/place-helpers';
import type { Backend } from '../support/backend';
import {
  fillFields,
  getButton,
  getVisibleText,
  goBack,
  openPushMessage,
  pickDayOfNextMonth,
} from './business-page';

async function approveItems(server: Backend['server'], type: 'event' | 'claim'): Promise<void> {
  const moderator = await server.createMember({ role: 'moderator' });
  const { items } = await moderator.api.request(moderationRoutes.listQueue, { query: { type } });
  for (const { id } of items) await approveSubmission(moderator, id);
  await server.refreshFeeds();
}

async function withdrawSubmission(page: Page): Promise<void> {
  await getButton(page, 'Withdraw').click();
  await page.getByLabel('Delete this submission?').getByRole('button', { name: 'Delete' }).click();
}

test('a submitted attraction is pending for its author and not public @acceptance-12', async ({
  app,
  page,
  server,
}) => {
  await app.launch('/discover', { position: POSITIONS.insideZoneZ1 });
  await getButton(page, 'Add place or event').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await app.signIn('member@example.com');
  await fillFields(page, { Name: 'Rejtett kilátó' });
  await expect(page.getByRole('radio', { name: 'Attraction' })).toBeChecked();
  await expectNoSeriousAxeViolations(page);
  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Send for review').click();

  const row = getButton(page, 'Rejtett kilátó');
  await expect(row).toContainText('Pending');
  await server.refreshFeeds();
  const publicPlaces = await listPublicRecords(server, placeRoutes.listChanges);
  expect(publicPlaces.map(({ name }) => name)).not.toContain('Rejtett kilátó');

  await test.step('the list shows an edit and a withdrawal although it cannot be reloaded', async () => {
    await page.route('**/api/v1/submissions', (route) =>
      route.request().method() === 'GET' ? route.abort() : route.continue(),
    );
    await row.click();
    await expect(page.getByRole('dialog')).toContainText('Only you and the moderators');
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Edit').click();
    await fillFields(page, { Name: 'Rejtett kilátó és kert' });
    await getButton(page, 'Send for review').click();
    await expect(row).toHaveText([/és kert.*Pending/]);
    await expect(getVisibleText(page, 'Could not refresh')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await row.click();
    await app.setNetwork('offline');
    await withdrawSubmission(page);
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await app.setNetwork('online');
    await withdrawSubmission(page);
    await expect(page.getByText('Rejtett kilátó')).toHaveCount(0);
  });
});

test('a cycling event is published, and a removed road report shows its reason @extended', async ({
  app,
  page,
  server,
}) => {
  const member = await server.createMember();
  await app.launch('/cycling', { location: { permission: 'denied' } });
  await app.signIn(member.user.email);
  await getButton(page, 'Add place or event').click();
  await page.getByRole('radio', { name: 'Event' }).click();
  await fillFields(page, { Name: 'Esti kör' });
  await getButton(page, 'Send for review').click();
  await expect(getVisibleText(page, 'Choose when it starts.')).toBeVisible();
  await pickDayOfNextMonth(page, 'Starts');
  await expect(getVisibleText(page, 'until the pin marks the spot')).toBeVisible();
  await page
    .locator('canvas')
    .filter({ visible: true })
    .click({ position: { x: 60, y: 60 } });
  await expect(getVisibleText(page, 'Check the marked fields')).toBeHidden();
  await getButton(page, 'Send for review').click();
  await expect(getButton(page, 'Esti kör')).toContainText('Pending');
  await goBack(page);

  await approveItems(server, 'event');
  const report = await createRoadEventClient(server).sendReport({}, member);
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.api.request(roadEventModerationRoutes.removeEvent, {
    params: { id: report.id },
    body: { reason: 'Nobody was there' },
  });

  await openPushMessage(app, 'Nobody was there');
  await expect(getVisibleText(page, 'Reason: Nobody was there')).toBeVisible();
  await expect(getButton(page, 'Esti kör')).toContainText('Approved');
  await goBack(page);
  await page.getByRole('radio', { name: 'Events and notices' }).click();
  await expect(getVisibleText(page, 'Coming up')).toBeVisible();
  await expect(getButton(page, 'Esti kör')).toBeVisible();
});

test('a claimed tobacco shop offers no advertising, and only its owner manages it @extended', async ({
  app,
  page,
  server,
}) => {
  const [placeId] = await publishPlaces(server, [{ category: 'tobacco', name: 'Sarki Trafik' }]);
  await app.launch(`/places/${placeId}`);
  await app.signIn('owner@example.com');
  await getButton(page, 'Is this your business?').click();
  await fillFields(page, { 'How can we check': 'Én vagyok az üzletvezető.' });
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Send for review').click();
  await expect(getButton(page, 'Sarki Trafik')).toContainText('Pending');

  await approveItems(server, 'claim');
  await goBack(page);
  await app.synchronizeData();
  await getButton(page, 'Manage shop').click();
  await expect(getVisibleText(page, 'Tobacco advertising is banned')).toBeVisible();
  await expect(getButton(page, 'New promotion')).toBeHidden();
  await getButton(page, 'Edit details').click();
  await expect(getButton(page, 'Set hours by day')).toBeVisible();
  await expect(getButton(page, 'Choose photo')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Discount' })).toHaveCount(0);
  await expect(getButton(page, 'Send for review')).toBeDisabled();

  await app.signIn('other@example.com');
  await expect(getVisibleText(page, 'You do not manage this shop')).toBeVisible();
  await goBack(page);
  await expect(getVisibleText(page, 'You do not manage this shop')).toBeVisible();
});
