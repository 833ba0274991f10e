import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseCatimaExport, type CardContent } from '@guide/core/cards';
import { cardRoutes } from '@guide/core/contracts/cards';
import sharp from 'sharp';
import { expect, expectNoSeriousAxeViolations, test } from '../fixtures';
import { chooseFile, decodeScreen, getButton, importCards } from './wallet-page';

const EMAIL = 'member@example.com';
const PHOTO_LABELS = ['Front photo', 'Back photo'];
const KOSAR_SHOP_POSITION = { lat: 47.50582, lon: 19.05957 };

test('a card added offline syncs at sign-in and is restored after a reinstall @acceptance-8', async ({
  app,
  page,
  createApp,
}) => {
  await app.launch('/cards', {
    network: { mode: 'offline' },
    sensors: { cameraPermission: 'denied' },
  });
  await expect(page.getByText('Already saved your cards?')).toBeVisible();
  await expect(page.getByText('Request a discount card')).toBeHidden();
  await getButton(page, 'Add card').click();
  await expect(page.getByText('not allowed to use the camera')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Kőrösi');
  await page.getByLabel('Card number').fill('5991234567895');
  await getButton(page, 'Save').click();
  await expect(page.getByText('The check digit does not match')).toBeVisible();
  await expect(page.getByLabel('Card number')).toBeFocused();
  await page.getByLabel('Card number').fill('5 991234 567894');
  await getButton(page, 'Remove spaces').click();
  const buffer = await sharp({
    create: { width: 640, height: 400, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  for (const name of PHOTO_LABELS) {
    const file = { name: 'card.png', mimeType: 'image/png', buffer };
    await chooseFile(page, 'Choose photo', file, page.getByRole('group', { name }));
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Kőrösi, On this phone only')).toBeVisible();

  await app.setNetwork('online');
  await app.signIn(EMAIL);
  await expect(getButton(page, 'Kőrösi, Synced')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.close();

  const reinstalledApp = await createApp();
  await reinstalledApp.launch('/cards');
  await expect(reinstalledApp.page.getByText('Leave the plastic at home')).toBeVisible();
  await reinstalledApp.signIn(EMAIL);
  await getButton(reinstalledApp.page, 'Kőrösi, Synced').click();
  await expect
    .poll(() => decodeScreen(reinstalledApp.page))
    .toMatchObject([{ text: '5991234567894' }]);
  for (const name of PHOTO_LABELS) {
    await expect(reinstalledApp.page.getByRole('img', { name })).toHaveJSProperty(
      'naturalWidth',
      640,
    );
  }
});

test('a nearby shop’s card is sorted first, and brightness is at maximum only while it is visible @extended', async ({
  app,
  page,
}) => {
  await app.launch('/cards', { network: { mode: 'offline' }, position: KOSAR_SHOP_POSITION });
  await importCards(page, [
    ['Aranyhal', '1111', 'CODE_128'],
    ['Kosar Plus', '2222', 'CODE_128'],
  ]);
  await getButton(page, 'Kosar Plus, Nearby, On this phone only').click();
  await expect(page.getByText('1 / 2')).toBeVisible();
  const expectBrightScreen = (isBright: boolean) =>
    expect
      .poll(() => app.getState('screen'))
      .toMatchObject({ isMaximumBrightness: isBright, keepAwakeTags: isBright ? ['card'] : [] });
  await expectBrightScreen(true);
  await expectNoSeriousAxeViolations(page);

  await page.mouse.move(330, 220);
  await page.mouse.down();
  await page.mouse.move(60, 220, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => decodeScreen(page)).toMatchObject([{ text: '1111' }]);

  for (const isInForeground of [false, true]) {
    await app.setForeground(isInForeground);
    await expectBrightScreen(isInForeground);
  }
  await page.goBack();
  await expectBrightScreen(false);

  await page.getByRole('tab', { name: 'Map' }).click();
  await getButton(page, 'Show barcode: Kosar Plus').click();
  await expect.poll(() => decodeScreen(page)).toMatchObject([{ text: '2222' }]);

  await app.launch('/categories/shop');
  await page.getByRole('button', { name: /^Kosár ABC/ }).click();
  await page.getByRole('button', { name: /^Kosar Plus/ }).click();
  await expect.poll(() => decodeScreen(page)).toMatchObject([{ text: '2222' }]);
});

test('a card is found, edited, deleted, restored and exported @extended', async ({ app, page }) => {
  await app.launch('/cards', { network: { mode: 'offline' } });
  await importCards(page, [
    ['Aranyhal', '1111', 'CODE_128'],
    ['Zöldséges', '2222', 'QR_CODE'],
  ]);
  await page.getByRole('searchbox').fill('zold');
  await expect(page.getByRole('button', { name: /^Aranyhal/ })).toBeHidden();
  await page.getByRole('button', { name: /^Zöldséges/ }).click();
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Note').fill('Double points');
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete card').click();
  await expect(page.getByText('No matching card')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Zöldséges, Favourite, On this phone only')).toBeVisible();

  await getButton(page, 'Import and export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export cards').click();
  const archive = await readFile(await (await download).path());
  expect(parseCatimaExport(archive).map((card) => card.content)).toMatchObject([
    { name: 'Zöldséges', note: 'Double points' },
    { name: 'Aranyhal' },
  ]);

  await chooseFile(page, 'Choose a file', {
    name: 'cards.zip',
    mimeType: 'application/zip',
    buffer: archive.subarray(0, 100),
  });
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
  await expectNoSeriousAxeViolations(page);
});

test('a large wallet renders one screen of cards, and scrolls to its last @extended', async ({
  app,
  page,
}) => {
  await app.launch('/cards', { network: { mode: 'offline' } });
  await importCards(
    page,
    Array.from({ length: 60 }, (_, index) => [`Shop ${100 + index}`, '1111', 'CODE_128']),
  );
  const tiles = page.getByRole('button', { name: /^Shop/ });
  await expect(tiles).toHaveCount(12);

  await tiles.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(tiles.filter({ hasText: 'Shop 159' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('an edit is retained when another device deletes the card @extended', async ({
  app,
  page,
  server,
}) => {
  const { api } = await server.createMember({ email: EMAIL });
  await app.launch('/cards');
  await app.signIn(EMAIL);
  await importCards(page, [['Aranyhal', '1111', 'CODE_128']]);
  await getButton(page, 'Aranyhal, Synced').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Note').fill('Double points');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await app.synchronizeData();
  await page.getByLabel('Name', { exact: true }).fill('Ezüsthal');

  const { upserts } = await api.request(cardRoutes.listChanges, { query: { sinceRevision: 0 } });
  const { id, content } = upserts[0]!;
  async function uploadContent(content: CardContent | null): Promise<void> {
    const updatedAt = new Date().toISOString();
    await api.request(cardRoutes.uploadVersion, {
      body: { version: { id, versionId: randomUUID(), ancestorIds: [], updatedAt, content } },
    });
    await app.synchronizeData();
  }
  await uploadContent(null);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Ezüsthal, Synced')).toBeVisible();

  await uploadContent(content);
  await getButton(page, 'Review').click();
  await expect(page.getByText('Aranyhal').filter({ visible: true })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Keep this one: The current version').click();
  await expect(page.getByText('No conflicting edits')).toBeVisible();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Keep both').click();
  await getButton(page, 'Show my cards').click();
  for (const name of ['Aranyhal', 'Ezüsthal']) {
    await expect(getButton(page, `${name}, Synced`)).toBeVisible();
  }
});
