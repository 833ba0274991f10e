import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { expect, expectNoSeriousAxeViolations, test } from '../fixtures';
import { publishPlaces } from './place-helpers';

test('a wrong info report written offline reaches the moderators @extended', async ({
  app,
  page,
  server,
}) => {
  const [placeId] = await publishPlaces(server, [{ category: 'atm', name: 'Sarki ATM' }]);
  await app.launch(`/places/${placeId}`);
  await page.getByRole('button', { name: 'Report wrong info' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await app.signIn('member@example.com');
  await app.setNetwork('offline');

  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('Leszerelték.');
  await expectNoSeriousAxeViolations(page);
  // The viewport of a small phone with its keyboard open.
  await page.setViewportSize({ width: 360, height: 305 });
  await expect(page.getByText('For example, the right')).toBeInViewport({ ratio: 1 });
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Your report is waiting for a connection.')).toBeVisible();

  await app.setNetwork('online');
  await expect(page.getByText('Your report is waiting for a connection.')).toBeHidden();
  const moderator = await server.createMember({ role: 'moderator' });
  expect(
    (await moderator.api.request(moderationRoutes.listQueue, { query: {} })).items,
  ).toMatchObject([{ content: { type: 'wrongInfo', placeId, message: 'Leszerelték.' } }]);
});
