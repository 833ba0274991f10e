import { API_PREFIX } from '@guide/core/api';
import { photoRoutes } from '@guide/core/contracts/photos';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { SubmissionContent } from '@guide/core/submissions';
import { afterAll, expect, it } from 'vitest';
import {
  createListing,
  createPromotionContent,
  publishListing,
  rejectSubmission,
  startTestServer,
  submitContent,
  uploadPhoto,
} from '../../../test';

const MARKER = 'Unpublished content';
const VENUE = { name: MARKER, lat: 47.5, lon: 19.03, address: '', description: '' };
const PERIOD = { startAt: '2099-01-01T10:00:00Z', endAt: '2099-01-01T12:00:00Z' };

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });
const [author, otherOwner] = [await server.createMember(), await server.createMember()];
const placeId = await publishListing(author, moderator);
const otherPlaceId = await publishListing(otherOwner, moderator);
const photoId = await uploadPhoto(author);
const listing = createListing({ name: MARKER, photos: [photoId] });
const contents: SubmissionContent[] = [
  { type: 'place', place: { ...VENUE, category: 'attraction' } },
  { type: 'event', event: { ...VENUE, ...PERIOD, kind: 'cycling' } },
  { type: 'listing', listing },
  { type: 'revision', placeId, listing },
  { type: 'claim', placeId: otherPlaceId, evidence: MARKER },
  { type: 'wrongInfo', placeId: otherPlaceId, message: MARKER },
  createPromotionContent(placeId, { title: MARKER }),
];
const ids = [photoId, placeId];
for (const content of contents) ids.push(await submitContent(author, content));
await rejectSubmission(
  moderator,
  await submitContent(author, { type: 'listing', listing }),
  MARKER,
);

/** Calls every GET route with every id. Maps each path that shows the content to its caching. */
async function findRevealingRoutes(accessToken?: string): Promise<Record<string, unknown>> {
  const cacheControlByPath: Record<string, unknown> = {};
  for (const { method, path } of server.routeTable.flatMap(({ definition }) => definition ?? [])) {
    if (method !== 'GET') continue;
    const urlPaths = ids.map((id) => path.replace(':variant', 'full').replace(/:\w+/g, id));
    for (const urlPath of new Set(urlPaths)) {
      const { body, headers } = await server.app.inject({
        url: `${API_PREFIX}${urlPath}?sinceRevision=0`,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      });
      const hasPhoto = headers['content-type'] === 'image/jpeg' || body.includes('data:image/');
      if (hasPhoto || body.includes(MARKER)) cacheControlByPath[path] = headers['cache-control'];
    }
  }
  return cacheControlByPath;
}

it('shows pending and rejected content to no guest or other member on any route', async () => {
  expect(await findRevealingRoutes()).toEqual({});
  expect(await findRevealingRoutes(otherOwner.accessToken)).toEqual({});
});

it('shows it to its author and to moderators in responses that no cache may store', async () => {
  expect(await findRevealingRoutes(author.accessToken)).toMatchObject({
    [submissionRoutes.listSubmissions.path]: 'no-store',
    [photoRoutes.getPhotoPreview.path]: 'no-store',
  });
  for (const { accessToken } of [author, moderator]) {
    const cacheControls = Object.values(await findRevealingRoutes(accessToken));
    expect(new Set(cacheControls)).toEqual(new Set(['no-store']));
  }
});
