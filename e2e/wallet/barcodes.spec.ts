import { runSteps } from '@guide/core/async';
import { createZip } from '@guide/core/zip';
import { expect, expectNoSeriousAxeViolations, test } from '../fixtures';
import { chooseFile, decodeScreen, getButton, importCards } from './wallet-page';

/** ZXing reports UPC as the equivalent 13-digit number. */
const BARCODES = [
  { catimaFormat: 'AZTEC', format: 'Aztec', value: '0042-Tűrő' },
  { catimaFormat: 'CODABAR', format: 'Codabar', value: 'A0012345678B' },
  { catimaFormat: 'CODE_128', format: 'Code128', value: 'd0340000000093' },
  { catimaFormat: 'CODE_39', format: 'Code39', value: '007-AB' },
  { catimaFormat: 'CODE_93', format: 'Code93', value: '0012ab' },
  { catimaFormat: 'DATA_MATRIX', format: 'DataMatrix', value: '0012\u001d34\u001e\u0004' },
  { catimaFormat: 'EAN_13', format: 'EAN13', value: '5991234567894' },
  { catimaFormat: 'EAN_8', format: 'EAN8', value: '00123457' },
  { catimaFormat: 'ITF', format: 'ITF', value: '0012345678' },
  { catimaFormat: 'PDF_417', format: 'PDF417', value: '0012 Kőrösi Pékség' },
  { catimaFormat: 'QR_CODE', format: 'QRCode', value: 'Árvíztűrő tükörfúrógép' },
  { catimaFormat: 'UPC_A', format: 'EAN13', value: '036000291452', text: '0036000291452' },
  { catimaFormat: 'UPC_E', format: 'UPCE', value: '04252614', text: '0042100005264' },
];

test('an independent decoder reads all 13 formats in the dark theme', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch('/cards', { network: { mode: 'offline' } });
  await importCards(
    page,
    BARCODES.map(({ catimaFormat, value }) => [catimaFormat, value, catimaFormat]),
  );
  await page.getByRole('button', { name: /^AZTEC/ }).click();

  for (const [index, { format, value, text = value }] of BARCODES.entries()) {
    if (index > 0) await getButton(page, 'Next card').click();
    await expect.poll(() => decodeScreen(page)).toEqual([{ format, text }]);
  }

  await getButton(page, 'Enlarge').click();
  const enlargedSymbol = page.getByRole('dialog').getByRole('img', { name: 'Barcode' });
  expect((await enlargedSymbol.boundingBox())?.height).toBeGreaterThan(700);
  await expect.poll(() => decodeScreen(page)).toMatchObject([{ format: 'UPCE' }]);
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Close').click();
  await expect(enlargedSymbol).toBeHidden();
});

test('scanned values are unchanged after synchronization to another device @extended', async ({
  app,
  page,
  createApp,
}) => {
  const scans = [
    { name: 'UPC-A on iOS', text: '0036000291452' },
    { name: 'QR on Android', text: 'MECARD:N:Tűrő Ödön;;' },
  ];
  await app.launch('/cards');
  await app.signIn('member@example.com');
  for (const { name } of scans) {
    await getButton(page, 'Add card').click();
    await getButton(page, `Simulate ${name}`).click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await getButton(page, 'Save').click();
    await expect(getButton(page, `${name}, Synced`)).toBeVisible();
  }
  await getButton(page, 'Add card').click();
  await getButton(page, 'Simulate binary Aztec on Android').click();
  await expect(page.getByText('Add a photo of this code')).toBeVisible();
  await expect(page.getByLabel('Card number')).toHaveValue('');

  const otherApp = await createApp();
  await otherApp.launch('/cards');
  await otherApp.signIn('member@example.com');
  for (const { name, text } of scans) {
    await getButton(otherApp.page, `${name}, Synced`).click();
    await expect.poll(() => decodeScreen(otherApp.page)).toMatchObject([{ text }]);
    await otherApp.page.goBack();
  }
});

test('the production scanner reads a card from a video stream and a screenshot, with a local decoder @extended', async ({
  app,
  page,
}) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  await app.launch('/wallet/add');
  await getButton(page, 'Simulate EAN-13').click();
  const picture = await page.getByRole('img', { name: 'Barcode' }).screenshot();
  await page.getByLabel('Card number').fill('');
  await page.evaluate(
    async (imageUrl) => {
      const image = Object.assign(new Image(), { src: imageUrl });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${picture.toString('base64')}`,
  );

  await getButton(page, 'Scan a card').click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Use the webcam').click();

  await expect(page.getByLabel('Card number')).toHaveValue('5991234567894');

  await page.getByLabel('Card number').fill('');
  await getButton(page, 'Scan a card').click();
  const file = { name: 'screenshot.png', mimeType: 'image/png' };
  await chooseFile(page, 'Screenshot', {
    ...file,
    buffer: await getButton(page, 'Enter manually').screenshot(),
  });
  await expect(page.getByText('No code was found')).toBeVisible();
  await chooseFile(page, 'Screenshot', { ...file, buffer: picture });
  await expect(page.getByLabel('Card number')).toHaveValue('5991234567894');
  await expect(page.getByRole('button', { name: /^Barcode type/ })).toContainText('EAN-13');
  expect([...hostnames].filter(Boolean)).toEqual(['127.0.0.1']);
});

test('a pass fills in the form, and a typed number loses its outer spaces and nothing else @extended', async ({
  app,
  page,
}) => {
  const pass = {
    organizationName: 'Pinty Uszoda',
    expirationDate: '2020-12-31T23:59:59Z',
    barcodes: [{ format: 'PKBarcodeFormatCode128', message: 'HU1', altText: 'No. 17' }],
  };
  const archive = runSteps(
    createZip([{ path: 'pass.json', bytes: Buffer.from(JSON.stringify(pass)) }]),
  );
  await app.launch('/cards');
  await getButton(page, 'Add card').click();
  await chooseFile(page, 'Wallet pass', {
    name: 'card.pkpass',
    mimeType: 'application/vnd.apple.pkpass',
    buffer: Buffer.from(archive),
  });
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Pinty Uszoda');

  await page.getByRole('button', { name: /^Popular cards/ }).click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Tesco Clubcard').click();
  await page.getByLabel('Card number').fill(' ');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the card number.')).toBeVisible();
  await page.getByLabel('Card number').fill('HU12345678 ');
  await getButton(page, 'Save').click();

  await getButton(page, 'Tesco Clubcard, Expired, On this phone only').click();
  await expect.poll(() => decodeScreen(page)).toEqual([{ format: 'Code128', text: 'HU12345678' }]);
  await expect(page.getByText('No. 17')).toBeVisible();
  await expect(page.getByText(/^Expired on 31.Dec.2020/)).toBeVisible();

  await getButton(page, 'Edit').click();
  await page.getByLabel('Printed number').fill('');
  await getButton(page, 'Remove the expiry date').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Enlarge')).toBeVisible();
  await expect(page.getByText(/^Expired on|No\. 17/)).toHaveCount(0);

  await page.goBack();
  await getButton(page, 'Add card').click();
  await getButton(page, 'Enter manually').click();
  await page.getByLabel('Card number').fill('HU12345678');
  await expect(page.getByText('a card with this number: Tesco Clubcard')).toBeVisible();
});
