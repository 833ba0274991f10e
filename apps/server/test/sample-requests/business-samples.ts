import { randomUUID } from 'node:crypto';
import { auditRoutes } from '@guide/core/contracts/audit';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { photoRoutes } from '@guide/core/contracts/photos';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { SubmissionContent } from '@guide/core/submissions';
import { DAY_MS } from '@guide/core/time';
import {
  createImage,
  createListing,
  createPromotionContent,
  publishContent,
  publishListing,
  submitContent,
  uploadPhoto,
} from '../business-fixtures';
import {
  defineSample,
  REASON,
  type SampleContext,
  type SampleDefinition,
} from './sample-definition';

export async function createImageBody() {
  return { imageBase64: (await createImage().jpeg().toBuffer()).toString('base64') };
}

function publishShop({ member, moderator }: SampleContext): Promise<string> {
  return publishListing(member, moderator);
}

async function publishPromotion(context: SampleContext): Promise<string> {
  const content = createPromotionContent(await publishShop(context));
  return publishContent(context.member, context.moderator, content);
}

function defineSubmissionSample(
  createContent: (context: SampleContext) => Promise<SubmissionContent>,
): SampleDefinition {
  return {
    ...defineSample(submissionRoutes.createSubmission, async (context) => ({
      body: { id: randomUUID(), content: await createContent(context) },
    })),
    renewInput: ({ body }) => ({ body: { ...(body as object), id: randomUUID() } }),
  };
}

export const BUSINESS_SAMPLES = [
  defineSubmissionSample(async (context) => ({
    type: 'revision',
    placeId: await publishShop(context),
    listing: createListing({ name: 'Új név' }),
  })),
  defineSubmissionSample(async (context) => createPromotionContent(await publishShop(context))),
  defineSubmissionSample(async (context) => ({
    type: 'wrongInfo',
    placeId: await publishShop(context),
    message: 'Bezárt.',
  })),
  defineSubmissionSample(async ({ roadEvents: { getTimestamp } }) => ({
    type: 'event',
    event: {
      ...createListing(),
      kind: 'cycling',
      startAt: getTimestamp(),
      endAt: getTimestamp(DAY_MS),
    },
  })),
  defineSample(submissionRoutes.withdrawSubmission, async ({ member }) => ({
    params: { id: await submitContent(member, { type: 'listing', listing: createListing() }) },
  })),
  defineSample(moderationRoutes.decideItem, async ({ member }) => ({
    params: { id: await submitContent(member, { type: 'listing', listing: createListing() }) },
    body: { status: 'approved' as const },
  })),
  defineSample(photoRoutes.uploadPhoto, async () => ({
    params: { id: randomUUID() },
    body: await createImageBody(),
  })),
  defineSample(photoRoutes.getPhotoPreview, async ({ member }) => ({
    params: { id: await uploadPhoto(member), variant: 'full' as const },
  })),
  defineSample(photoRoutes.getPhoto, async ({ member, moderator }) => {
    const id = await uploadPhoto(member);
    await publishListing(member, moderator, { photos: [id] });
    return { params: { id, variant: 'full' as const } };
  }),
  defineSample(placeModerationRoutes.searchPlaces, () => ({ query: { search: 'patika' } })),
  defineSample(moderationRoutes.listQueue, () => ({ query: { search: 'divat', offset: 0 } })),
  defineSample(auditRoutes.listEntries, () => ({ query: { search: 'divat', offset: 0 } })),
  defineSample(promotionRoutes.listPromotions, () => ({ query: { search: 'divat', offset: 0 } })),
  defineSample(cardRequestRoutes.exportRequests, () => ({ body: { search: 'utca' } })),
  defineSample(placeModerationRoutes.getPlace, async (context) => ({
    params: { id: await publishShop(context) },
  })),
  defineSample(placeModerationRoutes.savePlace, () => ({
    params: { id: randomUUID() },
    body: { ...createListing({ category: 'carpark' }), carPark: { tariffPerHour: 600 } },
  })),
  defineSample(placeModerationRoutes.removePlace, async (context) => ({
    params: { id: await publishShop(context) },
    body: REASON,
  })),
  defineSample(placeModerationRoutes.restorePlace, async (context) => {
    const params = { id: await publishShop(context) };
    await context.moderator.api.request(placeModerationRoutes.removePlace, {
      params,
      body: REASON,
    });
    return { params };
  }),
  defineSample(placeModerationRoutes.revokeClaim, async ({ member, moderator }) => {
    const placeId = await publishListing(moderator, moderator);
    await publishContent(member, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
    return { params: { id: placeId }, body: { ...REASON, ownerId: member.user.id } };
  }),
  defineSample(placeRoutes.dismissFormerPlace, async ({ member, moderator }) => {
    const placeId = await publishListing(member, moderator);
    await publishContent(moderator, moderator, {
      type: 'claim',
      placeId,
      evidence: 'Tax number 123',
    });
    return { params: { id: placeId } };
  }),
  defineSample(promotionRoutes.endPromotion, async (context) => ({
    params: { id: await publishPromotion(context) },
  })),
  defineSample(promotionRoutes.removePromotion, async (context) => ({
    params: { id: await publishPromotion(context) },
    body: REASON,
  })),
];
