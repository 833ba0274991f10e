import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { createImage, publishContent } from '@guide/server/test';
import { clickButton, submitDialog, test } from '../back-office/back-office-page';
import { expect, expectNoSeriousAxeViolations, POSITIONS } from '../fixtures';
import {
  fillFields,
  getButton,
  getVisibleText,
  goBack,
  openPushMessage,
  pickDayOfNextMonth,
} from './business-page';

test('a shop reaches a customer after approval, and its edit stays hidden until approved @extended', async ({
  app: owner,
  page,
  server,
  createApp,
  openBackOffice,
}) => {
  // Three browser contexts take about five times as long as the median test.
  test.slow();
  const backOffice = await openBackOffice();
  const customer = await createApp();

  async function openQueueItem(title: string): Promise<void> {
    await backOffice.reload();
    await expect(
      backOffice.getByRole('region', { name: 'Selected item' }).getByRole('heading'),
    ).toHaveText(title);
  }

  async function approveQueueItem(title: string): Promise<void> {
    await openQueueItem(title);
    await clickButton(backOffice, 'Approve');
    await expect(backOffice.getByText('Nothing is waiting.')).toBeVisible();
    await server.refreshFeeds();
  }

  await test.step('the owner creates the shop offline', async () => {
    await owner.launch('/account', { position: POSITIONS.insideZoneZ1 });
    await owner.signIn('owner@example.com');
    await getButton(page, 'My business').click();
    await expect(getVisibleText(page, 'Put your shop on the map')).toBeVisible();
    await owner.setNetwork('offline');
    await getButton(page, 'Find your shop').click();
    await page.getByRole('searchbox').fill('Nyárfa');
    await expect(getVisibleText(page, 'not listed yet')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Add a new shop').click();
    await fillFields(page, {
      Name: 'Nyárfa Butik',
      Website: 'example.com',
      'Discount in %': '150',
    });
    await getButton(page, 'Send for review').click();
    await expect(page.getByRole('alert')).toHaveText([/Fill in/, /up to 100/]);
    await fillFields(page, {
      Address: 'Fő utca 1, Budapest',
      'Discount in %': '10',
      'Discount terms': 'Minden ruhára',
    });

    await getButton(page, 'Set hours by day').click();
    await fillFields(page, { Opens: '830', Closes: '6' });
    await getButton(page, 'Done').dblclick();
    await expect(getButton(page, '08:30 until 06:00 the next day')).toBeVisible();
    await getButton(page, '08:30–18:00').click();
    await expect(getButton(page, 'Friday')).toContainText('08:30–18:00');

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose photo').click();
    await expect(getButton(page, 'Send for review')).toBeDisabled();
    const buffer = await createImage().jpeg().toBuffer();
    await (await fileChooser).setFiles({ name: 'shop.jpg', mimeType: 'image/jpeg', buffer });
    await expect(getButton(page, 'Remove photo 1')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await getButton(page, 'Preview').click();
    const preview = page.getByRole('dialog');
    await expect(preview).toContainText(/Nyárfa Butik.*Minden ruhára.*Friday.*08:30–18:00/);
    await expect(preview.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await preview.getByRole('button', { name: 'Close' }).click();
    await getButton(page, 'Send for review').click();
    await expect(getButton(page, 'Nyárfa Butik')).toContainText('Waiting to send');
    await owner.setNetwork('online');
    await expect(getButton(page, 'Nyárfa Butik')).toContainText('Pending');
    await expectNoSeriousAxeViolations(page);
  });

  await test.step('a moderator approves it, and the owner adds a promotion', async () => {
    await approveQueueItem('Nyárfa Butik');
    await goBack(page);
    await openPushMessage(owner, 'Nyárfa Butik');
    await getButton(page, /Nyárfa Butik.*Live/).click();
    await getButton(page, 'New promotion').click();
    await fillFields(page, { Title: 'Tavaszi vásár', 'Discount in %': '30' });
    await page.getByRole('radio', { name: 'Fashion' }).click();
    await pickDayOfNextMonth(page, 'Last day');
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Send for review').click();
    await expect(getButton(page, 'Tavaszi vásár')).toContainText('Pending');
  });

  await test.step('the customer gets the push, and finds the page and the feed', async () => {
    await customer.launch('/promotions', { position: POSITIONS.demoDriveStart });
    await customer.signIn('customer@example.com');
    await getButton(customer.page, 'Choose categories').click();
    await customer.page.getByRole('switch', { name: 'Fashion' }).click();
    await expect(customer.page.getByRole('switch', { name: 'Fashion' })).toBeChecked();
    await goBack(customer.page);
    await customer.synchronizeData();
    await expect(getVisibleText(customer.page, 'No promotions right now')).toBeVisible();

    await approveQueueItem('Tavaszi vásár');
    await openPushMessage(customer, 'Tavaszi vásár');
    await expect(customer.page.getByRole('heading', { name: 'Nyárfa Butik' })).toBeVisible();
    await expect(getVisibleText(customer.page, 'Tavaszi vásár')).toBeVisible();
    await expect(getVisibleText(customer.page, '08:30–18:00').first()).toBeVisible();
    await expect(customer.page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await goBack(customer.page);
    await getButton(customer.page, /Tavaszi vásár.*Nyárfa Butik.*30%/).click();
    await expect(getVisibleText(customer.page, 'Minden ruhára')).toBeVisible();
  });

  await test.step('an edit stays hidden while it is pending or rejected', async () => {
    await getButton(page, 'Edit details').click();
    await fillFields(page, { 'Discount terms': 'Csak kabátokra' });
    await getButton(page, 'Send for review').click();
    await expect(getButton(page, 'Shop changes')).toContainText('Pending');
    await openQueueItem('Nyárfa Butik');
    await clickButton(backOffice, 'Reject');
    await submitDialog(backOffice, { Reason: 'Add a phone number' }, 'Reject');

    await openPushMessage(owner, 'Add a phone number');
    await getButton(page, /Rejected.*Add a phone number/).click();
    await getButton(page, 'Correct and resend').click();
    await fillFields(page, { Phone: '+1 202 555 0142 / +1 202 555 0143' });
    await expect(getVisibleText(page, 'Reason: Add a phone number')).toBeVisible();
    await getButton(page, 'Send for review').click();
    await expect(getButton(page, 'Shop changes')).toContainText('Pending');

    await server.refreshFeeds();
    await customer.synchronizeData();
    await expect(getVisibleText(customer.page, 'Minden ruhára')).toBeVisible();
    await expect(getVisibleText(customer.page, 'Csak kabátokra')).toBeHidden();
  });

  await test.step('the approved edit appears, and an ended promotion disappears', async () => {
    await approveQueueItem('Nyárfa Butik');
    await expectNoSeriousAxeViolations(page);
    await expect(getVisibleText(page, 'Sent to 1 member')).toBeVisible();
    await getButton(page, 'End promotion: Tavaszi vásár').click();
    await clickButton(page, 'End promotion');
    await expect(getVisibleText(page, 'Nothing is running')).toBeVisible();

    await server.refreshFeeds();
    await customer.synchronizeData();
    await expect(getVisibleText(customer.page, 'Csak kabátokra')).toBeVisible();
    await expect(getVisibleText(customer.page, 'Tavaszi vásár')).toBeHidden();
    await getButton(customer.page, 'Call').click();
    await expect(getButton(customer.page, '+1 202')).toHaveText([/0142$/, /0143$/]);
  });

  const moderator = await server.createMember({ role: 'moderator' });
  const placeId = new URL(page.url()).pathname.split('/').at(-1)!;

  await test.step('the owner dismisses the shop after a moderator has removed it', async () => {
    const params = { id: placeId };
    const body = { reason: 'Closed for good' };
    await moderator.api.request(placeModerationRoutes.removePlace, { params, body });
    await openPushMessage(owner, body.reason);
    await getButton(page, /Nyárfa Butik.*Removed/).click();
    await getButton(page, 'Dismiss').click();
    await expect(getVisibleText(page, 'Put your shop on the map')).toBeVisible();
    await goBack(page);
    await moderator.api.request(placeModerationRoutes.restorePlace, { params });
  });

  await test.step('the owner dismisses the shop after another member has taken it over', async () => {
    await publishContent(moderator, moderator, {
      type: 'claim',
      placeId,
      evidence: 'Tax number 123',
    });
    // An account that `signIn` creates has the default language.
    await openPushMessage(owner, 'mostantól más kezeli');
    await getButton(page, 'Dismiss').click();
    await expect(getVisibleText(page, 'Put your shop on the map')).toBeVisible();
  });
});
