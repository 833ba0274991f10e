import { formatTimestamp, DAY_MS } from '@guide/core/time';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import {
  expectRowsSortedByDistance,
  getPlaceRows,
  publishPlaces,
  readOpenedLinks,
  readRowTexts,
} from './place-helpers';

const position = POSITIONS.insideZoneZ1;

test('pharmacies are sorted by distance, and Call opens the dialer @acceptance-9', async ({
  app,
  page,
}) => {
  await app.launch('/discover', { position });
  await expect(page.getByRole('button', { name: /^Pharmacies \d/ })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Pharmacies' }).click();
  await expect(page.getByRole('button', { name: 'Aranymozsár Patika' })).toBeVisible();
  await expectRowsSortedByDistance(page);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('searchbox').fill('ORANGYAL ugy');
  await expect(getPlaceRows(page)).toHaveText([/Őrangyal Ügyeleti Gyógyszertár.*Open 24 hours/]);
  await getPlaceRows(page).click();
  for (const name of ['Call', 'Website', 'E-mail', 'Navigate', 'Waze']) {
    await page.getByRole('button', { name }).click();
  }

  await expect
    .poll(() => readOpenedLinks(app))
    .toEqual([
      'tel:+12025550114',
      'https://patika4.example.com',
      'mailto:patika4@example.com',
      expect.stringMatching(/^47\.50\d*,19\.05\d* driving$/),
    ]);
  await expectNoSeriousAxeViolations(page);
});

test('an empty category offers to widen the radius @acceptance-10', async ({ app, page }) => {
  await app.launch('/categories/atm', { position: POSITIONS.farFromPlaces });
  await expect(page.getByText('Nothing within 10 km – widen radius')).toBeVisible();
  await expect(page.getByText(/The nearest is \d+ km away/)).toBeVisible();

  await page.getByRole('button', { name: 'Widen radius' }).click();

  await expectRowsSortedByDistance(page);
});

test('the car park finder sorts by price, filters and explains a discount @extended', async ({
  app,
  page,
}) => {
  await app.launch('/car-parks', { position });
  await page.getByRole('checkbox', { name: 'By price' }).click();
  await expect.poll(async () => (await readRowTexts(page))[0]).toMatch(/^Budaörsi úti P\+R.*Free/);

  await page.getByRole('checkbox', { name: 'Discount' }).click();
  await expect
    .poll(() => readRowTexts(page))
    .toEqual([expect.stringContaining('595 Ft/h'), expect.stringContaining('765 Ft/h')]);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: 'Operanegyed Parkolóház', exact: true }).click();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('With the discount, instead of 900 Ft/h')).toBeVisible();
  await expect(page.getByText('Fizetéskor mutasd fel a klubkártyádat.')).toBeVisible();
});

test('a search across categories is filtered by opening hours and by the cards in the wallet @extended', async ({
  app,
  page,
  server,
}) => {
  await publishPlaces(server, [
    { category: 'pharmacy', name: 'Próba Nonstop', hours: '24/7' },
    { category: 'shop', name: 'Próba Tulipán', hours: 'closed' },
    { category: 'shop', name: 'Próba Ismeretlen', hours: 'hívjon minket' },
  ]);
  await app.launch('/search', { position });
  await page.getByRole('searchbox').fill('patika proba');
  await expect(getPlaceRows(page)).toHaveText([/Próba Nonstop/]);
  await page.getByRole('searchbox').fill('proba');
  await expect(getPlaceRows(page)).toHaveCount(3);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(page.getByRole('heading', { name: 'Opening hours unknown' })).toBeVisible();
  await expect
    .poll(() => readRowTexts(page))
    .toEqual([
      expect.stringMatching(/Próba Nonstop.*Near Hajós utca, Budapest/),
      expect.stringMatching(/Próba Ismeretlen/),
    ]);

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await page.evaluate(async () => {
    const { wallet } = await window.runtimeLoader!.loadRuntime();
    await wallet.addCard({
      name: 'Tulipán',
      barcodeFormat: 'code128',
      barcodeValue: '42',
      color: '#14603C',
      note: '',
      isFavorite: false,
    });
  });
  await page.getByRole('checkbox', { name: 'My cards' }).click();
  await expect(getPlaceRows(page)).toHaveText([/Próba Tulipán/]);
});

test('cycling and attractions each show their own events until they end @extended', async ({
  app,
  page,
  server,
}) => {
  const createPeriod = (dayCount: number) => ({
    startAt: formatTimestamp(Date.now() - DAY_MS),
    endAt: formatTimestamp(Date.now() + dayCount * DAY_MS),
  });
  await publishPlaces(server, [
    {
      category: 'cycling',
      name: 'Duna-parti túra',
      event: { kind: 'cycling', ...createPeriod(1) },
    },
    {
      category: 'cycling',
      name: 'Lezárt kerékpárút',
      event: { kind: 'org_notice', ...createPeriod(9) },
    },
    {
      category: 'attraction',
      name: 'Borfesztivál',
      lat: position.lat - 1,
      event: { kind: 'attraction', ...createPeriod(9) },
    },
  ]);
  await app.launch('/cycling', { position, network: { mode: 'offline' } });
  await expect(page.getByRole('button', { name: 'Duna-parti túra' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Borfesztivál' })).toBeHidden();
  await expectNoSeriousAxeViolations(page);

  await app.setForeground(false);
  await app.advanceClock(2 * DAY_MS);
  await app.setForeground(true);

  await expect(page.getByRole('button', { name: 'Duna-parti túra' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Lezárt kerékpárút' })).toBeVisible();

  await app.launch('/attractions');
  await expect(page.getByRole('button', { name: 'Borfesztivál' })).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Further away']);
  await expect(page.getByRole('button', { name: 'Lezárt kerékpárút' })).toBeHidden();
  await expectNoSeriousAxeViolations(page);
});

test('without events, Discover and Attractions show sights, which ask for no owner @extended', async ({
  app,
  page,
  server,
}) => {
  const museum = { lat: position.lat + 0.01, category: 'attraction', name: 'Nagy Képtár' } as const;
  const [id] = await publishPlaces(server, [museum, { category: 'attraction', name: 'Próba-kút' }]);
  // Only OpenStreetMap's sights have a rating. The second save publishes this one.
  await server.database.execute(
    `UPDATE places SET sight = '{"type": "museum", "significance": 9}' WHERE id = '${id}'`,
  );
  await publishPlaces(server, [{ ...museum, id }]);
  await app.launch('/discover', { position });
  await expect(page.getByRole('group', { name: 'Worth a visit' })).toContainText(
    /Nagy KéptárMuseum.*bazilikaChurch/,
  );
  await expect(page.getByRole('group', { name: 'What’s on' })).toBeHidden();

  await app.launch('/attractions');
  await expect.poll(async () => (await readRowTexts(page))[0]).toContain('Nagy Képtár');
  await page.getByRole('checkbox', { name: 'Nearest first' }).click();
  await expect.poll(async () => (await readRowTexts(page))[0]).toContain('Próba-kút');

  await page.getByRole('button', { name: 'Próba-kút' }).click();
  await expect(page.getByRole('button', { name: 'Report wrong info' })).toBeVisible();
  await expect(page.getByText('Is this your business?')).toBeHidden();
});
