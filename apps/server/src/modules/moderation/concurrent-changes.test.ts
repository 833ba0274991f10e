import { randomUUID } from 'node:crypto';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { memberRoutes } from '@guide/core/contracts/members';
import { moderationRoutes, type QueueItem } from '@guide/core/contracts/moderation-queue';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { Listing } from '@guide/core/places';
import type { SubmissionContent } from '@guide/core/submissions';
import { afterAll, assert, describe, expect, it } from 'vitest';
import {
  approveSubmission,
  createListing,
  createPromotionContent,
  createRoadEventClient,
  findPublicRecord,
  getProblemCode,
  loadSampleDataset,
  publishContent,
  publishListing,
  startTestServer,
  submitContent,
  type TestMember,
} from '../../../test';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });

const findPlace = (id: string) => findPublicRecord(server, placeRoutes.listChanges, id);

async function getQueueItem({ user }: TestMember): Promise<QueueItem> {
  const query = { search: user.email };
  const [item] = (await moderator.api.request(moderationRoutes.listQueue, { query })).items;
  assert(item);
  return item;
}

function approveItem({ id, version }: QueueItem): Promise<void> {
  return moderator.api.request(moderationRoutes.decideItem, {
    params: { id },
    body: { status: 'approved', expectedVersion: version },
  });
}

function editPlace(id: string, changes: Partial<Listing>): Promise<void> {
  const body = createListing(changes);
  return moderator.api.request(placeModerationRoutes.savePlace, { params: { id }, body });
}

async function createRevisedShop(changes: Partial<Listing>) {
  const owner = await server.createMember();
  const placeId = await publishListing(owner, moderator);
  await submitContent(owner, { type: 'revision', placeId, listing: createListing(changes) });
  return { owner, placeId };
}

describe('an item whose subject changes while it is pending', () => {
  it("rejects an outdated version, and then keeps a moderator's correction", async () => {
    const { owner, placeId } = await createRevisedShop({ hours: '24/7' });
    const outdatedItem = await getQueueItem(owner);
    await editPlace(placeId, { phone: '+36 1 555 0100' });

    expect(await getProblemCode(approveItem(outdatedItem))).toBe('item-changed');
    await approveItem(await getQueueItem(owner));

    expect(await findPlace(placeId)).toMatchObject({ hours: '24/7', phone: '+36 1 555 0100' });
  });

  it('cannot give a discount to what has become a tobacco shop', async () => {
    const { owner, placeId } = await createRevisedShop({ discountPercent: 10 });
    await editPlace(placeId, { category: 'tobacco' });

    await approveItem(await getQueueItem(owner));

    const { category, discountPercent } = (await findPlace(placeId)) ?? {};
    expect({ category, discountPercent }).toEqual({ category: 'tobacco' });
  });

  it('does not transfer a place whose owner changed after expectedVersion', async () => {
    const placeId = randomUUID();
    await editPlace(placeId, {});
    const claim: SubmissionContent = { type: 'claim', placeId, evidence: 'Tax number 12345678' };
    const claimant = await server.createMember();
    await submitContent(claimant, claim);
    const outdatedItem = await getQueueItem(claimant);

    await publishContent(await server.createMember(), moderator, claim);

    expect(await getProblemCode(approveItem(outdatedItem))).toBe('item-changed');
  });

  it('does not approve a camera that was edited meanwhile', async () => {
    const reporter = await server.createMember();
    const report = { type: 'speedcam', isFixed: true } as const;
    const { id, lat, lon } = await createRoadEventClient(server).sendReport(report, reporter);
    const outdatedItem = await getQueueItem(reporter);

    await moderator.api.request(roadEventModerationRoutes.saveFixedCamera, {
      params: { id },
      body: { type: 'speedcam', lat, lon, speedLimit: 90 },
    });

    expect(await getProblemCode(approveItem(outdatedItem))).toBe('item-changed');
  });

  it('is published without a card programme that was deleted', async () => {
    const params = { id: randomUUID() };
    const body = { name: 'Klub', description: '', color: '#14603C' };
    await moderator.api.request(cardProgramRoutes.saveProgram, { params, body });
    const changes = { name: 'Új név', acceptedCardProgramIds: [params.id] };
    const { owner, placeId } = await createRevisedShop(changes);
    await moderator.api.request(cardProgramRoutes.deleteProgram, { params });

    await approveItem(await getQueueItem(owner));

    const { name, acceptedCardProgramIds } = (await findPlace(placeId)) ?? {};
    expect({ name, acceptedCardProgramIds }).toEqual({ name: 'Új név' });
  });

  it('closes a wrong-info report after its place was removed', async () => {
    const reporter = await server.createMember();
    const placeId = await publishListing(await server.createMember(), moderator);
    await submitContent(reporter, { type: 'wrongInfo', placeId, message: 'It has closed.' });
    await moderator.api.request(placeModerationRoutes.removePlace, {
      params: { id: placeId },
      body: { reason: 'Closed' },
    });

    const item = await getQueueItem(reporter);

    expect(item.place?.isLive).toBe(false);
    expect(await getProblemCode(approveItem(item))).toBeNull();
  });
});

describe('a correction that arrives after the approval', () => {
  function submitCorrection(author: TestMember, replacesId: string, content: SubmissionContent) {
    const body = { id: randomUUID(), replacesId, content };
    return author.api.request(submissionRoutes.createSubmission, { body });
  }

  it('revises the shop instead of adding a second one', async () => {
    const owner = await server.createMember();
    const placeId = await publishListing(owner, moderator);
    const listing = createListing({ name: 'Javított név' });

    const { submission } = await submitCorrection(owner, placeId, { type: 'listing', listing });
    await approveSubmission(moderator, submission.id);

    expect(await owner.api.request(placeRoutes.listOwnPlaces, {})).toMatchObject({
      places: [{ place: { id: placeId, name: 'Javított név' } }],
    });
  });

  it('is rejected for a promotion, which would be broadcast twice', async () => {
    const owner = await server.createMember();
    const content = createPromotionContent(await publishListing(owner, moderator));
    const id = await publishContent(owner, moderator, content);

    expect(await getProblemCode(submitCorrection(owner, id, content))).toBe('already-decided');
  });
});

it("does not deadlock an approval with its author's suspension", async () => {
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    const author = await server.createMember();
    const id = await submitContent(author, { type: 'listing', listing: createListing() });

    const [approvalProblemCode] = await Promise.all([
      getProblemCode(approveSubmission(moderator, id)),
      moderator.api.request(memberRoutes.suspendMember, {
        params: { id: author.user.id },
        body: { reason: 'Spam' },
      }),
    ]);

    expect(approvalProblemCode).toBeOneOf([null, 'already-decided']);
  }
});

it('does not attach a road event to the revision of a place with the same id', async () => {
  const { owner, placeId } = await createRevisedShop({ hours: '24/7' });
  const expectedItem = await getQueueItem(owner);

  await createRoadEventClient(server).sendReport({ id: placeId });

  expect(await getQueueItem(owner)).toEqual(expectedItem);
});
