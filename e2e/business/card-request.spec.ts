import { cardRequestRoutes } from '@guide/core/contracts/club';
import { publishCardProgram, publishListing } from '@guide/server/test';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { decodeScreen } from '../wallet/wallet-page';
import { fillFields, getButton, getVisibleText } from './business-page';

test('a guest sees the club, signs in and corrects a request, and the card arrives in the wallet @extended', async ({
  app,
  page,
  server,
}) => {
  const moderator = await server.createMember({ role: 'moderator' });
  const cardProgramId = await publishCardProgram(moderator, {
    description: '10% a partnerüzletekben.',
  });
  await publishCardProgram(moderator, { name: 'Idegen kártya', isExternal: true });
  const acceptedCardProgramIds = [cardProgramId];
  await publishListing(moderator, moderator, {
    name: 'Távoli Divat',
    lat: 47.6,
    acceptedCardProgramIds,
  });
  await publishListing(moderator, moderator, { acceptedCardProgramIds });
  await publishListing(moderator, moderator, { name: 'Független Divat' });
  await server.refreshFeeds();

  await app.launch('/cards', { position: POSITIONS.insideZoneZ1 });
  await getButton(page, 'Request a discount card').click();
  await expect(getVisibleText(page, '10% a partnerüzletekben.')).toBeVisible();
  await expect(getButton(page, 'Divat')).toHaveText([/Fűzfa/, /Távoli/]);
  await expect(page.getByText('Idegen kártya')).toBeHidden();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Request this card').click();

  await test.step('a double tap sends one code, which is accepted in groups', async () => {
    let codeRequestCount = 0;
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/auth/codes'))
        codeRequestCount += 1;
    });
    await getButton(page, 'Sign in').click();
    await fillFields(page, { 'E-mail': 'member@example.com' });
    await getButton(page, 'Send code').dblclick();
    await expect(getButton(page, 'Send code')).toBeHidden();
    const code = await server.inbox.readSignInCode('member@example.com');
    await fillFields(page, { code: `${code.slice(0, 3)} ${code.slice(3)}` });
    await getButton(page, 'Sign in').dblclick();
    await fillFields(page, {
      'Full name': 'Minta Ödön',
      'Postal address': '1051 Budapest, Minta utca 1.',
    });
    expect(codeRequestCount).toBe(1);
  });

  await expectNoSeriousAxeViolations(page);
  await app.setNetwork('lost-responses');
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await getButton(page, 'Correct name or address').click();
  const postalAddress = '1051 Budapest, Minta utca 11.';
  await fillFields(page, { 'Postal address': postalAddress });
  await getButton(page, 'Send correction').click();
  await expect(getButton(page, 'Cancel request')).toBeVisible();
  await app.setNetwork('online');
  await app.synchronizeData();
  await expect(getVisibleText(page, 'We have your request')).toBeVisible();
  await expect(getButton(page, 'Request this card')).toBeHidden();

  const { requests } = await moderator.api.request(cardRequestRoutes.listRequests, { query: {} });
  expect(requests).toMatchObject([{ postalAddress, cardProgramId }]);
  await moderator.api.request(cardRequestRoutes.decideRequest, {
    params: { id: requests[0]!.id },
    body: { status: 'sent', cardProgramId, cardNumber: '000123' },
  });
  await app.synchronizeData();

  await expect(getVisibleText(page, 'We have posted your card')).toBeVisible();
  await getButton(page, 'Open my cards').click();
  await getButton(page, 'Útitárs Klub, Synced').click();
  await expect.poll(() => decodeScreen(page)).toMatchObject([{ text: '000123' }]);
});
