import { randomUUID } from 'node:crypto';
import { cardProgramRoutes, cardRequestRoutes } from '@guide/core/contracts/club';
import type { CardProgram } from '@guide/core/club';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import { photoRoutes } from '@guide/core/contracts/photos';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import { fetchFeedChanges, type PublicFeedRoute } from '@guide/core/feeds';
import { extractListing, type Listing } from '@guide/core/places';
import type { PromotionCategory, PromotionContent } from '@guide/core/promotions';
import type { SubmissionContent } from '@guide/core/submissions';
import sharp from 'sharp';
import type { TestMember } from './test-server';

type Client = Pick<TestMember, 'api'>;

export function createListing(overrides: Partial<Listing> = {}): Listing {
  return extractListing({
    category: 'shop',
    name: 'Fűzfa Divat',
    address: 'Váci utca 1, Budapest',
    lat: 47.4965,
    lon: 19.0515,
    ...overrides,
  });
}

export function createPromotionContent(
  placeId: string,
  overrides: Partial<PromotionContent> = {},
): SubmissionContent {
  const promotion = {
    title: 'Tavaszi vásár',
    description: '',
    category: 'fashion',
    validTo: '2099-01-01',
  } as const;
  return { type: 'promotion', placeId, promotion: { ...promotion, ...overrides } };
}

/** Resolves to the id of the pending submission. */
export async function submitContent(author: Client, content: SubmissionContent): Promise<string> {
  const id = randomUUID();
  await author.api.request(submissionRoutes.createSubmission, { body: { id, content } });
  return id;
}

export function approveSubmission(moderator: Client, id: string): Promise<void> {
  return moderator.api.request(moderationRoutes.decideItem, {
    params: { id },
    body: { status: 'approved' },
  });
}

export function rejectSubmission(moderator: Client, id: string, reason: string): Promise<void> {
  return moderator.api.request(moderationRoutes.decideItem, {
    params: { id },
    body: { status: 'rejected', reason },
  });
}

/** Submits and approves `content`. Resolves to the id of the submission and of what it created. */
export async function publishContent(
  author: Client,
  moderator: Client,
  content: SubmissionContent,
): Promise<string> {
  const id = await submitContent(author, content);
  await approveSubmission(moderator, id);
  return id;
}

export function publishListing(
  owner: Client,
  moderator: Client,
  overrides: Partial<Listing> = {},
): Promise<string> {
  return publishContent(owner, moderator, { type: 'listing', listing: createListing(overrides) });
}

/** Resolves to the id of the new card programme. */
export async function publishCardProgram(
  moderator: Client,
  overrides: Partial<CardProgram> = {},
): Promise<string> {
  const id = randomUUID();
  const body = { name: 'Útitárs Klub', description: '', color: '#14603C', ...overrides };
  await moderator.api.request(cardProgramRoutes.saveProgram, { params: { id }, body });
  return id;
}

/** Resolves to the id of the open request. */
export async function requestCard(member: Client, id: string = randomUUID()): Promise<string> {
  const body = { id, name: 'Test Member', postalAddress: '1051 Budapest, Fő utca 1.' };
  return (await member.api.request(cardRequestRoutes.createRequest, { body })).request!.id;
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadPhoto(author: Client, bytes?: Buffer): Promise<string> {
  const id = randomUUID();
  const imageBase64 = (bytes ?? (await createImage().jpeg().toBuffer())).toString('base64');
  await author.api.request(photoRoutes.uploadPhoto, { params: { id }, body: { imageBase64 } });
  return id;
}

export async function registerDevice(
  member: Client,
  {
    id = randomUUID(),
    pushToken = `ExponentPushToken[${id}]`,
  }: { id?: string; pushToken?: string } = {},
) {
  await member.api.request(notificationRoutes.registerDevice, {
    params: { id },
    body: { pushToken },
  });
  return { id, pushToken };
}

export async function savePromotionCategories(
  member: Client,
  promoCategories: PromotionCategory[],
): Promise<void> {
  const stored = await member.api.request(notificationRoutes.getPreferences, {});
  for (const topic of new Set([...stored.promoCategories, ...promoCategories])) {
    const isEnabled = promoCategories.includes(topic);
    await member.api.request(notificationRoutes.changePreference, {
      body: { topic, isEnabled, deviceId: randomUUID(), baseRevision: stored.revision },
    });
  }
}

/** Reads a feed as a guest sees it. */
export async function listPublicRecords<TRecord extends { id: string }>(
  guest: Client,
  route: PublicFeedRoute<TRecord>,
): Promise<TRecord[]> {
  return (await fetchFeedChanges<TRecord>(null, (query) => guest.api.request(route, { query })))
    .upserts;
}

export async function findPublicRecord<TRecord extends { id: string }>(
  guest: Client,
  route: PublicFeedRoute<TRecord>,
  id: string,
): Promise<TRecord | undefined> {
  return (await listPublicRecords(guest, route)).find((record) => record.id === id);
}
