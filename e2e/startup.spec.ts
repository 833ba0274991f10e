import { expect, expectNoSeriousAxeViolations, test } from './fixtures';

test('a failed start shows its cause, and a retry opens the app @extended', async ({
  app,
  page,
  pageErrors,
}) => {
  await page.route('**/dataset/public.db', (route) => route.abort(), { times: 1 });
  await app.launch('/discover', { shouldKeepOnboarding: true });
  await expect(page.getByRole('heading', { name: 'The app could not start' })).toBeVisible();
  await expect(page.getByText('Failed to fetch')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('Failed to fetch')]);
});

test('an unknown link offers the map, and a tapped push opens its screen @extended', async ({
  app,
  page,
  server,
}) => {
  await app.launch('/unknown');
  await expect(page.getByRole('button', { name: /map/i })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await server.push.sendMessages([
    {
      pushToken: (await app.getState('push')).pushToken!,
      channel: 'moderation',
      title: 'Your card has been sent',
      body: 'It is in your wallet.',
      path: '/cards',
      collapseId: 'push-card-request',
      ttlSeconds: 60,
    },
  ]);
  await expect.poll(async () => (await app.getState('notifications')).visible).toHaveLength(1);

  await app.openNotification('push-card-request');

  await expect(page.getByRole('heading', { name: 'Cards', exact: true })).toBeVisible();
});

test('the first screen opens while the street file and API requests are pending @extended', async ({
  app,
  page,
}) => {
  await page.route(/streets\.bin|\/api\//, () => undefined);
  await app.launch('/');
  await expect(page.getByRole('button', { name: 'Drive mode' })).toBeVisible();
});

test('a second tab acquires the database lock when the first one closes @extended', async ({
  app,
  page,
}) => {
  await app.launch('/discover');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.locator('body')).toHaveClass('locked');

  await page.close();

  await expect(secondPage.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
