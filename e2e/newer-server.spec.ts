import { PROBLEM_MEDIA_TYPE, UPDATE_REQUIRED_STATUS, type Problem } from '@guide/core/api';
import type { Page } from '@playwright/test';
import { expect, POSITIONS, test } from './fixtures';
import { getEventRows } from './website/website-page';

const UPDATE_PROBLEM: Problem = {
  type: 'about:blank',
  title: 'Upgrade Required',
  status: UPDATE_REQUIRED_STATUS,
  code: 'app-update-required',
};

async function addUnknownEventToFeed(page: Page): Promise<void> {
  await page.route(
    '**/road-events/changes?*',
    async (route) => {
      const json = (await (await route.fetch()).json()) as { upserts: object[] };
      json.upserts.unshift({ id: 'unknown-event', type: 'unknownType' });
      await route.fulfill({ json });
    },
    { times: 1 },
  );
}

test('the app asks for an update after a skipped record and below the minimum version @extended', async ({
  app,
  page,
}) => {
  await addUnknownEventToFeed(page);
  await app.launch('/', { position: POSITIONS.insideZoneZ1 });
  await expect(page.getByText('Update the app to see everything')).toBeVisible();

  await page.route('**/api/v1/*/changes?*', (route) =>
    route.fulfill({
      status: UPDATE_PROBLEM.status,
      contentType: PROBLEM_MEDIA_TYPE,
      json: UPDATE_PROBLEM,
    }),
  );
  await app.synchronizeData();
  await page.getByRole('button', { name: 'Update' }).click();

  expect((await app.getState('links')).openedLinks).toMatchObject([
    { target: expect.stringContaining('store.example.com') },
  ]);
  await page.getByRole('button', { name: 'Park', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Start parking' })).toBeVisible();
});

test('the website lists the known events and asks for a reload @extended', async ({
  openWebsite,
}) => {
  const page = await openWebsite('/terms');
  await addUnknownEventToFeed(page);
  await page.goto('/');

  await expect(getEventRows(page).first()).toContainText('camera');
  await expect(page.getByText('This page is out of date')).toBeVisible();
});
