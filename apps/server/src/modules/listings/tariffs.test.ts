import { formatPhotoUrl, photoRoutes } from '@guide/core/contracts/photos';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { DAY_MS } from '@guide/core/time';
import { afterAll, expect, it } from 'vitest';
import {
  approveSubmission,
  createListing,
  getProblemCode,
  publishListing,
  startTestServer,
  submitContent,
  uploadPhoto,
  type TestMember,
} from '../../../test';
import { prunePhotosJob } from './jobs';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });
const [owner, member] = [await server.createMember(), await server.createMember()];
const carParkId = await publishListing(owner, moderator, { category: 'carpark' });
const params = { id: carParkId };

function submitTariff(author: TestMember, tariff: object, placeId = carParkId) {
  return submitContent(author, { type: 'tariff', placeId, tariff: { tariffNote: '', ...tariff } });
}

const readCarPark = async () =>
  (await moderator.api.request(placeModerationRoutes.getPlace, { params })).place.carPark;

it("publishes a member's tariff on approval, and never the photo of the board", async () => {
  const body = {
    ...createListing({ category: 'carpark' }),
    carPark: { capacity: 80, hasFee: true },
  };
  await moderator.api.request(placeModerationRoutes.savePlace, { params, body });
  const photoId = await uploadPhoto(member);
  const id = await submitTariff(member, { tariffPerHour: 600, photoId });
  expect(await readCarPark()).toEqual(body.carPark);

  const clock = { getTimeMs: () => server.clock.getTimeMs() + 30 * DAY_MS };
  await prunePhotosJob.runJob({}, { ...server.context, clock });
  await moderator.api.request(photoRoutes.getPhotoPreview, {
    params: { id: photoId, variant: 'full' },
  });

  await approveSubmission(moderator, id);
  expect(await readCarPark()).toEqual({ capacity: 80, tariffPerHour: 600 });
  expect((await fetch(formatPhotoUrl(server.url, photoId, 'full'))).status).toBe(404);
});

it("publishes the owner's tariff without a photo, replacing the previous one", async () => {
  await approveSubmission(moderator, await submitTariff(owner, { tariffPerHour: 400 }));
  await approveSubmission(moderator, await submitTariff(owner, { tariffNote: '500 Ft/nap' }));
  const { tariffPerHour, tariffNote } = (await readCarPark()) ?? {};
  expect([tariffPerHour, tariffNote]).toEqual([undefined, '500 Ft/nap']);
});

it("rejects a member's tariff without their own photo, and a tariff of a shop", async () => {
  const shopId = await publishListing(owner, moderator);
  const tariff = { tariffPerHour: 600 };
  const photoId = await uploadPhoto(owner);

  expect(await getProblemCode(submitTariff(member, tariff))).toBe('not-owner');
  expect(await getProblemCode(submitTariff(member, { ...tariff, photoId }))).toBe('unknown-photo');
  expect(await getProblemCode(submitTariff(owner, tariff, shopId))).toBe('not-found');
});
