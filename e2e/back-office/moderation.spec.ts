import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { cardRoutes } from '@guide/core/contracts/cards';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { placeRoutes } from '@guide/core/contracts/places';
import {
  approveSubmission,
  createImage,
  createListing,
  createRoadEventClient,
  publishContent,
  publishListing,
  submitContent,
} from '@guide/server/test';
import type { Page } from '@playwright/test';
import { expect, expectNoSeriousAxeViolations } from '../fixtures';
import { signInOnWebsite } from '../website/website-page';
import {
  clickButton,
  clickRowButton,
  getRow,
  openSection,
  submitDialog,
  test,
} from './back-office-page';

async function approveByKeyboard(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await page.keyboard.press('a');
}

test.describe('with the demo content', () => {
  test.use({ hasDemoContent: true });

  test('a moderator processes the queue by keyboard', async ({ openBackOffice, server }) => {
    const page = await openBackOffice();
    const item = page.getByRole('region', { name: 'Selected item' });
    const findPlace = async (name: string) => {
      const { upserts } = await server.api.request(placeRoutes.listChanges, {
        query: { sinceRevision: 0 },
      });
      return upserts.find((place) => place.name === name);
    };
    await expect(page.getByRole('button', { name: 'All 12' })).toBeVisible();
    await expect(item.getByRole('region', { name: 'Map of the location' })).toBeVisible();

    await page.keyboard.press('j');
    await expect(getRow(page, 'Discount').getByRole('cell')).toHaveText(['15%', '20%']);
    await expectNoSeriousAxeViolations(page);
    expect(await findPlace('Zacc Kávézó')).toMatchObject({ discountPercent: 15 });
    await approveByKeyboard(page);
    await expect(item.getByRole('heading')).toHaveText('Sálak és sapkák hete');
    expect(await findPlace('Zacc Kávézó')).toMatchObject({ discountPercent: 20 });

    await page.keyboard.press('r');
    await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
    await expect(page.getByText('Fill this in.')).toBeVisible();
    // A shortcut does nothing while a dialog is open.
    await page.getByRole('button', { name: 'Cancel' }).press('a');
    await submitDialog(page, { Reason: 'The terms are missing' }, 'Reject');
    await expect(item.getByRole('heading')).toHaveText('Budaörsi úti P+R');
    await page.keyboard.press('j');
    await expect(item.getByRole('heading')).toHaveText('Boglárka Virágbolt');

    const otherModerator = await server.createMember({ role: 'moderator' });
    const { items } = await otherModerator.api.request(moderationRoutes.listQueue, {
      query: { type: 'claim' },
    });
    for (const { id } of items) await approveSubmission(otherModerator, id);
    await approveByKeyboard(page);
    await expect(page.getByText('Someone has already decided')).toBeVisible();
    await expect(page.getByRole('button', { name: 'All 9' })).toBeVisible();

    await clickButton(page, 'Event 1');
    await expect(getRow(page, 'Category')).toContainText('Cycling event');
    await clickButton(page, 'Road event voted gone 1');
    await expect(getRow(page, 'Official source')).toContainText('Minta');

    await page.getByRole('button', { name: 'Wrong info 1' }).click();
    await expect(item.getByRole('heading')).toHaveText('Kaptató Túrabolt');
    await page.keyboard.press('e');
    await submitDialog(page, { 'Opening hours': 'Mo-Sa 09:00-14:00' });
    await clickButton(page, 'Mark as corrected');
    await expect(page.getByText('Nothing of this type is waiting.')).toBeVisible();
    expect(await findPlace('Kaptató Túrabolt')).toMatchObject({
      hours: 'Mo-Sa 09:00-14:00',
      discountPercent: 5,
      hasOwner: true,
    });

    await openSection(page, 'Audit log');
    await expect(getRow(page, 'Submission rejected')).toContainText('The terms are missing');
    await clickButton(page, 'Magyar');
    await expect(getRow(page, 'Beküldés jóváhagyva')).toHaveCount(3);
  });

  test('every section fits a 360 px viewport, and a list keeps its page after a reload @extended', async ({
    openBackOffice,
  }) => {
    const page = await openBackOffice({
      viewport: { width: 360, height: 640 },
      colorScheme: 'dark',
    });
    const navigation = page.getByRole('navigation', { name: 'Back office' });
    await expect(navigation).toBeVisible();

    for (const link of await navigation.getByRole('link', { includeHidden: true }).all()) {
      await page.getByRole('button', { name: 'Menu 13' }).click();
      await link.click();
      await expect(link).toHaveAttribute('aria-current', 'page');
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      await expectNoSeriousAxeViolations(page);
    }

    await page.goto('/back-office/places?category=carpark');
    await clickButton(page, 'Next page');
    await expect(page).toHaveURL(/offset=50/);
    await page.reload();
    await expect(page.getByText(/^51–100 of 5\d\d$/)).toBeVisible();
  });
});

test('the second click of a double click does not approve the next item @extended', async ({
  openBackOffice,
  server,
}) => {
  const owner = await server.createMember();
  for (const name of ['First shop', 'Second shop'])
    await submitContent(owner, { type: 'listing', listing: createListing({ name }) });
  const page = await openBackOffice();
  await page.getByRole('heading', { name: 'First shop' }).evaluate((heading) => {
    const clickApprove = () =>
      document.querySelector<HTMLElement>('[aria-keyshortcuts=A]')?.click();
    new MutationObserver(clickApprove).observe(heading, { characterData: true, subtree: true });
  });

  await clickButton(page, 'Approve');

  await expect(page.getByText('Approved: First shop')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  expect((await owner.api.request(placeRoutes.listOwnPlaces, {})).places).toHaveLength(1);
});

test('a moderator removes a report, suspends its author and sends a card @extended', async ({
  openBackOffice,
  server,
}) => {
  const roadEvents = createRoadEventClient(server);
  const member = await server.createMember({ email: 'reporter@example.com' });
  const event = await roadEvents.sendReport({ note: 'Private note' }, member);
  await member.api.request(cardRequestRoutes.createRequest, {
    body: { id: randomUUID(), name: '=Kőrösi Űrsula', postalAddress: '1051 Budapest, Fő utca 1.' },
  });
  const moderator = await server.createMember({ role: 'moderator' });
  const placeId = await publishListing(await server.createMember(), moderator);
  await publishContent(member, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
  const page = await openBackOffice({ colorScheme: 'dark' });

  await openSection(page, 'Places');
  await clickRowButton(page, member.user.email, 'Revoke claim');
  await submitDialog(page, { Reason: 'Forged evidence' }, 'Revoke claim');
  expect(await member.api.request(placeRoutes.listOwnPlaces, {})).toEqual({ places: [] });

  await openSection(page, 'Road events');
  await clickRowButton(page, 'Private note', 'Remove');
  await submitDialog(page, { Reason: 'False report' }, 'Remove');
  expect(await roadEvents.findInFeed(event)).toBeUndefined();
  await clickRowButton(page, 'False report', 'Restore');
  await submitDialog(page, { Reason: 'Confirmed by phone' }, 'Restore');
  expect(await roadEvents.findInFeed(event)).toBeDefined();

  await page.getByRole('link', { name: member.user.email }).click();
  await clickRowButton(page, member.user.email, 'Suspend');
  await submitDialog(page, { Reason: 'Repeated false reports' }, 'Suspend');
  expect(await roadEvents.findInFeed(event)).toBeUndefined();

  await openSection(page, 'Card programmes');
  await expect(page.getByText('There is no programme yet.')).toBeVisible();
  await clickButton(page, 'New programme');
  const busyProblem = {
    type: 'about:blank',
    title: 'Service Unavailable',
    status: 503,
    code: 'server-busy',
    detail: '',
  };
  await page.route(/\/photos\//, (route) => route.fulfill({ status: 503, json: busyProblem }), {
    times: 1,
  });
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add a picture');
  await (
    await fileChooser
  ).setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  await submitDialog(page, { Name: 'Teszt Klub' });

  await openSection(page, 'Card requests');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `"'=Kőrösi Űrsula","1051 Budapest, Fő utca 1."`,
  );
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Mark as sent');
  await submitDialog(page, { 'Card number': '00420042' }, 'Mark as sent');
  const { upserts } = await member.api.request(cardRoutes.listChanges, {
    query: { sinceRevision: 0 },
  });
  expect(upserts).toMatchObject([{ content: { name: 'Teszt Klub', barcodeValue: '00420042' } }]);
});

test('a moderator sees who voted, restores an event, and undoes a group from the queue @extended', async ({
  openBackOffice,
  server,
}) => {
  const { sendReport, sendVote, findInFeed } = createRoadEventClient(server);
  const events = await Promise.all(
    ['A', 'B', 'C'].map((name) => sendReport({ note: `Check ${name}` })),
  );
  for (const index of [1, 2, 3]) {
    const voter = await server.createMember({ email: `voter-${index}@example.com` });
    for (const event of events) await sendVote(event, { voteType: 'gone' }, voter);
  }
  const page = await openBackOffice();

  await openSection(page, 'Road events');
  await clickRowButton(page, 'Check A', 'Voters');
  await expect(page.getByRole('dialog').getByRole('link', { name: /^voter-/ })).toHaveCount(3);
  await expectNoSeriousAxeViolations(page);
  await page.keyboard.press('Escape');
  await clickRowButton(page, 'Check A', 'Restore');
  await submitDialog(page, { Reason: 'Still there' }, 'Restore');
  expect(await findInFeed(events[0]!)).toMatchObject({ goneVotes: 0 });

  await openSection(page, 'Queue');
  await page.getByRole('button', { name: 'Unusual activity' }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await clickButton(page, 'Undo activity');
  await submitDialog(page, { Reason: 'False votes' }, 'Undo activity');
  await expect(page.getByRole('button', { name: 'Unusual activity' })).toBeHidden();
  for (const event of events) expect(await findInFeed(event)).toEqual(event);
});

test('a member is denied access to the back office', async ({ openWebsite, server }) => {
  const page = await openWebsite('/back-office');
  await signInOnWebsite(page, server, 'member@example.com');
  await expect(page.getByText('for moderators. You are signed in as member@')).toBeVisible();
});
