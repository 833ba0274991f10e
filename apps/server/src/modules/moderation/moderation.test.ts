import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { auditRoutes } from '@guide/core/contracts/audit';
import { memberRoutes } from '@guide/core/contracts/members';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { Listing } from '@guide/core/places';
import type { SubmissionContent } from '@guide/core/submissions';
import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { afterAll, describe, expect, it } from 'vitest';
import {
  approveSubmission,
  createListing,
  createPromotionContent,
  findPublicRecord,
  getProblemCode,
  publishContent,
  publishListing,
  registerDevice,
  rejectSubmission,
  startTestServer,
  submitContent,
  uploadPhoto,
  type TestMember,
} from '../../../test';
import { retireEventsJob } from '../listings/jobs';
import { MAX_WITHDRAWN_SUBMISSION_COUNT } from '../submissions/submissions';
import { submissions } from '../submissions/tables';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

const findPlace = (id: string) => findPublicRecord(server, placeRoutes.listChanges, id);
const findPromotion = (id: string) => findPublicRecord(server, promotionRoutes.listChanges, id);

async function listSubmissions(member: TestMember) {
  return (await member.api.request(submissionRoutes.listSubmissions, {})).submissions;
}

async function createShop(overrides: Partial<Listing> = {}) {
  const owner = await server.createMember();
  return { owner, placeId: await publishListing(owner, moderator, overrides) };
}

function createRevision(placeId: string, overrides: Partial<Listing> = {}): SubmissionContent {
  return { type: 'revision', placeId, listing: createListing(overrides) };
}

const VENUE = { name: 'Kilátó', lat: 47.5, lon: 19.03, address: '', description: '' };
const ATTRACTION: SubmissionContent = {
  type: 'place',
  place: { ...VENUE, category: 'attraction' },
};

describe('submissions', () => {
  it('shows a place to its author and moderators only, until it is approved @acceptance-12', async () => {
    const author = await server.createMember();
    const id = await submitContent(author, ATTRACTION);

    expect(await listSubmissions(author)).toMatchObject([
      { id, title: 'Kilátó', status: 'pending' },
    ]);
    expect(await listSubmissions(moderator)).toEqual([]);
    expect(await findPlace(id)).toBeUndefined();
    const { items, counts } = await moderator.api.request(moderationRoutes.listQueue, {
      query: { type: 'place' },
    });
    expect(items.at(-1)).toMatchObject({ id, author: { email: author.user.email } });
    expect(counts.place).toBe(items.length);

    await approveSubmission(moderator, id);
    expect(await findPlace(id)).toMatchObject({ name: 'Kilátó', source: 'user' });
  });

  it('ignores retries, also after a withdrawal', async () => {
    const author = await server.createMember();
    const body = { id: randomUUID(), content: ATTRACTION };
    const sendRequest = () => author.api.request(submissionRoutes.createSubmission, { body });

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
    expect(await listSubmissions(author)).toHaveLength(1);

    await author.api.request(submissionRoutes.withdrawSubmission, { params: { id: body.id } });
    await sendRequest();
    expect(await listSubmissions(author)).toEqual([]);
    expect(await getProblemCode(approveSubmission(moderator, body.id))).toBe('already-decided');
  });

  it('keeps a limited number of withdrawn submissions', async () => {
    const author = await server.createMember();
    const createdAt = formatTimestamp(server.clock.getTimeMs());
    const row = { authorId: author.user.id, type: ATTRACTION.type, content: ATTRACTION, createdAt };
    await server.database
      .insert(submissions)
      .values(
        Array(MAX_WITHDRAWN_SUBMISSION_COUNT + 5).fill({ ...row, title: '', isWithdrawn: true }),
      );

    await submitContent(author, ATTRACTION);

    const accountData = await author.api.request(accountRoutes.exportAccount, {});
    expect(accountData.submissions).toHaveLength(MAX_WITHDRAWN_SUBMISSION_COUNT + 1);
  });

  it('accepts exactly one of several concurrent decisions, and audits it', async () => {
    const secondModerator = await server.createMember({ role: 'moderator' });
    const id = await submitContent(await server.createMember(), ATTRACTION);

    const problemCodes = await Promise.all(
      [
        approveSubmission(moderator, id),
        rejectSubmission(secondModerator, id, 'Duplicate'),
        approveSubmission(secondModerator, id),
      ].map(getProblemCode),
    );

    expect(problemCodes.filter(Boolean)).toEqual(['already-decided', 'already-decided']);
    const { entries } = await moderator.api.request(auditRoutes.listEntries, {
      query: {},
    });
    expect(entries.filter(({ targetId }) => targetId === id)).toHaveLength(1);
  });

  it("sends the author the reason of a rejection, in the author's language", async () => {
    const author = await server.createMember({ language: 'en' });
    const { pushToken } = await registerDevice(author);

    await rejectSubmission(moderator, await submitContent(author, ATTRACTION), 'Already listed');
    await server.runDueJobs();

    expect(await listSubmissions(author)).toMatchObject([
      { status: 'rejected', reason: 'Already listed' },
    ]);
    expect(server.push.messages.filter((message) => message.pushToken === pushToken)).toMatchObject(
      [
        {
          title: 'Your submission was rejected',
          body: 'Kilátó: Already listed',
          path: '/submissions',
        },
      ],
    );
  });

  it('limits pending submissions, and rejects them when the author is suspended', async () => {
    const author = await server.createMember();
    const problemCodes = await Promise.all(
      Array.from({ length: 31 }, () => getProblemCode(submitContent(author, ATTRACTION))),
    );
    expect(problemCodes.filter(Boolean)).toEqual(['submission-limit-reached']);

    await moderator.api.request(memberRoutes.suspendMember, {
      params: { id: author.user.id },
      body: { reason: 'Spam' },
    });
    expect(await listSubmissions(author)).toMatchObject(
      Array(30).fill({ status: 'rejected', reason: 'Spam' }),
    );
  });

  it('retires an event after its end, and rejects one that has ended', async () => {
    const author = await server.createMember();
    const nowMs = server.clock.getTimeMs();
    const period = { startAt: formatTimestamp(nowMs), endAt: formatTimestamp(nowMs + DAY_MS) };
    const content: SubmissionContent = {
      type: 'event',
      event: { ...VENUE, ...period, kind: 'cycling' },
    };
    const id = await publishContent(author, moderator, content);
    await retireEventsJob.runJob({}, server.context);
    expect(await findPlace(id)).toMatchObject({ category: 'cycling', event: period });

    server.clock.advanceTime(DAY_MS);
    await retireEventsJob.runJob({}, server.context);
    await server.refreshFeeds();

    expect(await findPlace(id)).toBeUndefined();
    expect(await getProblemCode(submitContent(author, content))).toBe('already-ended');
  });
});

describe('listings', () => {
  it('keeps the live listing until its latest revision is approved', async () => {
    const { owner, placeId } = await createShop({ discountPercent: 10, phone: '+36 1 555 0100' });
    const firstId = await submitContent(owner, createRevision(placeId, { name: 'First' }));
    const secondId = await submitContent(owner, createRevision(placeId, { name: 'Second' }));
    expect(await findPlace(placeId)).toMatchObject({ name: 'Fűzfa Divat', discountPercent: 10 });
    expect(await getProblemCode(approveSubmission(moderator, firstId))).toBe('already-decided');

    await approveSubmission(moderator, secondId);

    const { name, discountPercent, phone } = (await findPlace(placeId)) ?? {};
    expect({ name, discountPercent, phone }).toEqual({ name: 'Second' });
  });

  it('transfers a claimed listing, which invalidates the pending edits of its previous owner', async () => {
    const { owner, placeId } = await createShop();
    const revisionId = await submitContent(owner, createRevision(placeId));
    const claimant = await server.createMember();

    await publishContent(claimant, moderator, {
      type: 'claim',
      placeId,
      evidence: 'Tax number 12345678',
    });

    expect(await claimant.api.request(placeRoutes.listOwnPlaces, {})).toMatchObject({
      places: [{ place: { id: placeId } }],
    });
    expect((await claimant.api.request(accountRoutes.getAccount, {})).user.role).toBe('business');
    expect(await getProblemCode(approveSubmission(moderator, revisionId))).toBe('not-owner');
  });

  it('rejects photos, discounts and promotions for a tobacco shop', async () => {
    const { owner, placeId } = await createShop();
    const promotionId = await publishContent(owner, moderator, createPromotionContent(placeId));
    await publishContent(owner, moderator, createRevision(placeId, { category: 'tobacco' }));

    expect(await findPromotion(promotionId)).toBeUndefined();
    expect(await getProblemCode(submitContent(owner, createPromotionContent(placeId)))).toBe(
      'advertising-not-allowed',
    );
    for (const offer of [
      { photos: [await uploadPhoto(owner)] },
      { discountPercent: 5 },
      { discountText: 'Sale' },
    ]) {
      const listing = createListing({ category: 'tobacco', ...offer });
      const requests = [
        submitContent(owner, { type: 'revision', placeId, listing }),
        moderator.api.request(placeModerationRoutes.savePlace, {
          params: { id: placeId },
          body: listing,
        }),
      ];
      expect(await Promise.all(requests.map(getProblemCode))).toEqual([
        'invalid-request',
        'invalid-request',
      ]);
    }
  });

  it('removes and restores a listing with its promotions, and shows the owner the reason', async () => {
    const { owner, placeId } = await createShop();
    const promotionId = await publishContent(owner, moderator, createPromotionContent(placeId));
    const params = { id: placeId };

    await moderator.api.request(placeModerationRoutes.removePlace, {
      params,
      body: { reason: 'Closed down' },
    });
    expect([await findPlace(placeId), await findPromotion(promotionId)]).toEqual([
      undefined,
      undefined,
    ]);
    expect(await owner.api.request(placeRoutes.listOwnPlaces, {})).toMatchObject({
      places: [{ status: 'removed', removalReason: 'Closed down' }],
    });

    await moderator.api.request(placeModerationRoutes.restorePlace, { params });
    expect(await findPromotion(promotionId)).toMatchObject({ placeId });
    expect(await listSubmissions(owner)).toMatchObject([
      { status: 'approved' },
      { status: 'approved' },
    ]);
  });
});
