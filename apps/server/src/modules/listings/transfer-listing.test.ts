import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { formatPhotoUrl } from '@guide/core/contracts/photos';
import { extractListing, type Listing, type PlaceContent } from '@guide/core/places';
import { DAY_MS } from '@guide/core/time';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createListing,
  createPromotionContent,
  findPublicRecord,
  publishCardProgram,
  publishContent,
  publishListing,
  registerDevice,
  startTestServer,
  uploadPhoto,
  type TestMember,
} from '../../../test';
import { prunePhotosJob } from './jobs';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

const findPlace = (id: string) => findPublicRecord(server, placeRoutes.listChanges, id);
const findPromotion = (id: string) => findPublicRecord(server, promotionRoutes.listChanges, id);
const deleteAccount = ({ api }: TestMember) => api.request(accountRoutes.deleteAccount, {});

function revokeClaim({ user }: TestMember, id: string): Promise<void> {
  const body = { ownerId: user.id, reason: 'Forged evidence' };
  return moderator.api.request(placeModerationRoutes.revokeClaim, { params: { id }, body });
}

async function savePlace(id: string, changes: Partial<PlaceContent>): Promise<string> {
  const place = await findPlace(id);
  const body = { ...createListing(place), carPark: place?.carPark, ...changes };
  await moderator.api.request(placeModerationRoutes.savePlace, { params: { id }, body });
  return id;
}

async function claimAndRevise(placeId: string, changes: Partial<Listing>): Promise<TestMember> {
  const claimant = await server.createMember();
  const listing = { ...extractListing((await findPlace(placeId))!), ...changes };
  await publishContent(claimant, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
  await publishContent(claimant, moderator, { type: 'revision', placeId, listing });
  return claimant;
}

it.each([
  ['revoked', revokeClaim],
  ['deleted with its account', deleteAccount],
])('restores the data of the first owner when a claim is %s', async (_, endClaim) => {
  const owner = await server.createMember({ language: 'en' });
  const photoId = await uploadPhoto(owner);
  const id = await publishListing(owner, moderator, { photos: [photoId], discountPercent: 5 });
  const promotionId = await publishContent(owner, moderator, createPromotionContent(id));
  const expectedPlace = await findPlace(id);
  await server.runDueJobs();
  const device = await registerDevice(owner);
  const changes = {
    name: 'Forged',
    category: 'tobacco',
    lat: 47,
    phone: '+36 30 555 0102',
  } as const;

  const claimant = await claimAndRevise(id, { ...changes, photos: [], discountPercent: undefined });
  await server.runDueJobs();
  expect(await findPromotion(promotionId)).toBeUndefined();
  expect(await owner.api.request(placeRoutes.listFormerPlaces, {})).toMatchObject({
    places: [{ id }],
  });
  const clock = { getTimeMs: () => server.clock.getTimeMs() + 30 * DAY_MS };
  await prunePhotosJob.runJob({}, { ...server.context, clock });
  await endClaim(claimant, id);
  await server.runDueJobs();

  expect(await findPlace(id)).toEqual(expectedPlace);
  expect(await findPromotion(promotionId)).toBeDefined();
  expect((await fetch(formatPhotoUrl(server.url, photoId, 'full'))).status).toBe(200);
  expect(await owner.api.request(placeRoutes.listOwnPlaces, {})).toMatchObject({
    places: [{ place: { id } }],
  });
  expect(await owner.api.request(placeRoutes.listFormerPlaces, {})).toEqual({ places: [] });
  expect(
    server.push.messages.filter(({ pushToken }) => pushToken === device.pushToken),
  ).toMatchObject([
    { title: 'Someone else now manages your shop', path: '/business' },
    { title: 'You manage your shop again', body: 'Fűzfa Divat' },
  ]);
});

describe('revoking a claim', () => {
  it("keeps a moderator's corrections, but none of the claimant's description", async () => {
    const id = await savePlace(randomUUID(), { description: 'Original' });
    const claimant = await claimAndRevise(id, { phone: '06 90 555 010', description: 'Rude spam' });
    const corrections = { phone: '+36 1 555 0100', hours: '24/7' };
    await savePlace(id, { ...corrections, description: 'Spam' });

    await revokeClaim(claimant, id);

    expect(await findPlace(id)).toMatchObject({ ...corrections, description: 'Original' });
  });

  it("undoes the claimant's tariff, and keeps another member's", async () => {
    const placeId = await savePlace(randomUUID(), {
      category: 'carpark',
      carPark: { hasFee: true },
    });
    async function publishTariff(author: TestMember, tariffPerHour: number): Promise<void> {
      const tariff = { tariffPerHour, photoId: await uploadPhoto(author) };
      await publishContent(author, moderator, { type: 'tariff', placeId, tariff });
    }

    const firstClaimant = await claimAndRevise(placeId, {});
    await publishTariff(firstClaimant, 0);
    await savePlace(placeId, { carPark: { tariffPerHour: 0, capacity: 80 } });
    await revokeClaim(firstClaimant, placeId);
    expect((await findPlace(placeId))?.carPark).toEqual({ hasFee: true, capacity: 80 });

    const secondClaimant = await claimAndRevise(placeId, {});
    await publishTariff(secondClaimant, 0);
    await publishTariff(await server.createMember(), 600);
    await revokeClaim(secondClaimant, placeId);
    expect((await findPlace(placeId))?.carPark).toMatchObject({ tariffPerHour: 600, capacity: 80 });
  });

  it('restores neither a deleted card programme nor the discount of a tobacco shop', async () => {
    const programId = await publishCardProgram(moderator);
    const offers = { acceptedCardProgramIds: [programId], discountText: 'Sale' };
    const ids = [await savePlace(randomUUID(), offers), await savePlace(randomUUID(), offers)];
    const claimants = await Promise.all(
      ids.map((id) => claimAndRevise(id, { acceptedCardProgramIds: [], discountText: '' })),
    );
    await moderator.api.request(cardProgramRoutes.deleteProgram, { params: { id: programId } });
    await savePlace(ids[1]!, { category: 'tobacco' });

    for (const [index, id] of ids.entries()) await revokeClaim(claimants[index]!, id);

    expect((await Promise.all(ids.map(findPlace))).map((place) => extractListing(place!))).toEqual([
      createListing({ discountText: 'Sale' }),
      createListing({ category: 'tobacco' }),
    ]);
  });
});

it('hides a dismissed former shop from that owner only, until the next takeover', async () => {
  const owner = await server.createMember();
  const id = await publishListing(owner, moderator);
  const countFormerPlaces = async ({ api }: TestMember) =>
    (await api.request(placeRoutes.listFormerPlaces, {})).places.length;
  const firstClaimant = await claimAndRevise(id, { name: 'First' });
  const secondClaimant = await claimAndRevise(id, { name: 'Second' });

  await owner.api.request(placeRoutes.dismissFormerPlace, { params: { id } });
  expect(await countFormerPlaces(owner)).toBe(0);
  expect(await countFormerPlaces(firstClaimant)).toBe(1);

  await revokeClaim(secondClaimant, id);
  await revokeClaim(firstClaimant, id);
  expect((await owner.api.request(placeRoutes.listOwnPlaces, {})).places).toHaveLength(1);
  await claimAndRevise(id, { name: 'Third' });
  expect(await countFormerPlaces(owner)).toBe(1);
});

it('hides a dismissed removed shop from its owner, until a moderator restores it', async () => {
  const owner = await server.createMember();
  const params = { id: await publishListing(owner, moderator) };
  const listStatuses = async () =>
    (await owner.api.request(placeRoutes.listOwnPlaces, {})).places.map(({ status }) => status);
  const removePlace = () =>
    moderator.api.request(placeModerationRoutes.removePlace, {
      params,
      body: { reason: 'Closed' },
    });

  await owner.api.request(placeRoutes.dismissFormerPlace, { params });
  expect(await listStatuses()).toEqual(['live']);
  await removePlace();
  await moderator.api.request(placeRoutes.dismissFormerPlace, { params });
  expect(await listStatuses()).toEqual(['removed']);

  await owner.api.request(placeRoutes.dismissFormerPlace, { params });
  expect(await listStatuses()).toEqual([]);

  await moderator.api.request(placeModerationRoutes.restorePlace, { params });
  expect(await listStatuses()).toEqual(['live']);
  await removePlace();
  expect(await listStatuses()).toEqual(['removed']);
});

it('skips the former owners who deleted their accounts, and deletes a shop with its last owner', async () => {
  const founder = await server.createMember();
  const id = await publishListing(founder, moderator);
  const firstClaimant = await claimAndRevise(id, { name: 'First' });
  const expectedPlace = await findPlace(id);
  const secondClaimant = await claimAndRevise(id, { name: 'Second', email: 'second@example.com' });
  const thirdClaimant = await claimAndRevise(id, { name: 'Third' });

  for (const member of [secondClaimant, founder, thirdClaimant]) await deleteAccount(member);
  expect(await findPlace(id)).toEqual(expectedPlace);

  await deleteAccount(firstClaimant);
  expect(await findPlace(id)).toBeUndefined();
});
