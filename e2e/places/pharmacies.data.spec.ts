import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { SourcePlace } from '@guide/core/dataset';
import { BUDAPEST_CENTER, getDistanceMeters } from '@guide/core/geo';
import { DATASET_FILE_NAMES } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { expect, test } from '../fixtures';
import { expectRowsSortedByDistance, getPlaceRows, readRowTexts } from './place-helpers';

test('the map leads to the real pharmacies nearest to the centre of Budapest', async ({
  app,
  page,
}) => {
  const placesFile = path.join(await getDatasetDirectory('budapest'), DATASET_FILE_NAMES.places);
  const places: SourcePlace[] = JSON.parse(await readFile(placesFile, 'utf8'));
  const getDistance = (place: SourcePlace) => getDistanceMeters(BUDAPEST_CENTER, place);
  const nearestPharmacies = places
    .filter(({ category }) => category === 'pharmacy')
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, 5);

  await app.launch('/', { position: BUDAPEST_CENTER });
  await page.getByRole('checkbox', { name: 'Pharmacies' }).click();
  await expect(page.getByRole('button', { name: nearestPharmacies[0].name }).first()).toBeVisible();
  await page.getByRole('button', { name: 'Show list' }).click();

  await expectRowsSortedByDistance(page);
  expect((await readRowTexts(page)).slice(0, 5)).toEqual(
    nearestPharmacies.map(({ name }) => expect.stringContaining(name)),
  );

  // This pharmacy has no address in OpenStreetMap.
  await page.getByRole('searchbox').fill('szofia utca');
  await expect(getPlaceRows(page)).toHaveText([/Oktogon Patika.*Near Szófia utca, Budapest/]);
});
