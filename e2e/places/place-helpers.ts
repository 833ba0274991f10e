import { randomUUID } from 'node:crypto';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { extractListing, type PlaceContent } from '@guide/core/places';
import type { Locator, Page } from '@playwright/test';
import { expect, POSITIONS, type AppDriver } from '../fixtures';
import type { Backend } from '../support/backend';

const DISTANCE_PATTERN = /([\d.]+)\s(k?m)$/;

/** The rows of a place list end with their distance. */
export function getPlaceRows(page: Page): Locator {
  return page.getByRole('button', { name: DISTANCE_PATTERN });
}

/** Returns the rows from top to bottom. The list recycles elements, so document order differs. */
export function readRowTexts(page: Page): Promise<string[]> {
  return getPlaceRows(page).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.innerText.replace(/\s+/g, ' ')),
  );
}

export async function expectRowsSortedByDistance(page: Page): Promise<void> {
  await expect(getPlaceRows(page).nth(4)).toBeVisible();
  const distancesMeters = (await readRowTexts(page)).map((text) => {
    const [, value, unit] = DISTANCE_PATTERN.exec(text)!;
    return Number(value) * (unit === 'km' ? 1000 : 1);
  });
  expect(distancesMeters).toEqual(distancesMeters.toSorted((first, second) => first - second));
}

export async function readOpenedLinks(app: AppDriver): Promise<string[]> {
  return (await app.getState('links')).openedLinks.map(({ target }) => target);
}

/** Publishes places as a moderator, by default in zone Z1, and returns their ids. */
export async function publishPlaces(
  server: Backend['server'],
  places: (Pick<PlaceContent, 'category' | 'name'> & Partial<PlaceContent & { id: string }>)[],
): Promise<string[]> {
  const { api } = await server.createMember({ role: 'moderator' });
  const { lat, lon } = POSITIONS.insideZoneZ1;
  return Promise.all(
    places.map(async ({ id = randomUUID(), ...place }) => {
      const body = { ...extractListing({ category: place.category, lat, lon }), ...place };
      await api.request(placeModerationRoutes.savePlace, { params: { id }, body });
      return id;
    }),
  );
}
