import { formatPhotoUrl, photoRoutes, type PhotoVariant } from '@guide/core/contracts/photos';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { DAY_MS } from '@guide/core/time';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  approveSubmission,
  createImage,
  createListing,
  getProblemCode,
  publishListing,
  startTestServer,
  submitContent,
  uploadPhoto,
  type TestMember,
} from '../../../test';
import { MAX_UNPUBLISHED_PHOTO_COUNT } from '../photos/photo-store';
import { prunePhotosJob } from './jobs';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });
const author = await server.createMember();
const otherMember = await server.createMember();

const fetchPhoto = (id: string, variant: PhotoVariant = 'full') =>
  fetch(formatPhotoUrl(server.url, id, variant));

function getPreviewProblemCode(member: TestMember, id: string) {
  return getProblemCode(
    member.api.request(photoRoutes.getPhotoPreview, { params: { id, variant: 'thumbnail' } }),
  );
}

function submitListing(member: TestMember, photoId: string) {
  return submitContent(member, { type: 'listing', listing: createListing({ photos: [photoId] }) });
}

describe('photos', () => {
  it('stores upright, downscaled variants without EXIF data', async () => {
    const image = createImage(2000, 1000)
      .withExif({ IFD0: { Artist: 'Owner' } })
      .withMetadata({ orientation: 6 });
    const id = await uploadPhoto(author, await image.jpeg().toBuffer());
    await publishListing(author, moderator, { photos: [id] });

    const readMetadata = async (variant: PhotoVariant) => {
      const { width, height, exif } = await sharp(
        await (await fetchPhoto(id, variant)).arrayBuffer(),
      ).metadata();
      return { width, height, exif };
    };
    expect(await readMetadata('full')).toEqual({ width: 800, height: 1600 });
    expect(await readMetadata('thumbnail')).toEqual({ width: 160, height: 320 });
  });

  it('is public only while a live listing shows it', async () => {
    const id = await uploadPhoto(author);
    const placeId = await submitListing(author, id);
    expect((await fetchPhoto(id)).status).toBe(404);
    expect(await getPreviewProblemCode(author, id)).toBeNull();
    expect(await getPreviewProblemCode(moderator, id)).toBeNull();
    expect(await getPreviewProblemCode(otherMember, id)).toBe('not-found');
    expect(await getProblemCode(submitListing(otherMember, id))).toBe('unknown-photo');

    await approveSubmission(moderator, placeId);
    expect((await fetchPhoto(id)).headers.get('content-type')).toBe('image/jpeg');

    await moderator.api.request(placeModerationRoutes.removePlace, {
      params: { id: placeId },
      body: { reason: 'Closed' },
    });
    expect((await fetchPhoto(id)).status).toBe(404);
  });

  it.each<[string, () => Promise<Buffer>]>([
    ['text', async () => Buffer.from('not an image')],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1500),
    ],
    ['too many pixels', () => createImage(6400, 6400).png({ compressionLevel: 1 }).toBuffer()],
    [
      'an interlaced PNG that takes too much memory',
      () =>
        createImage(4500, 4500)
          .ensureAlpha()
          .toColourspace('rgb16')
          .png({ progressive: true, compressionLevel: 1 })
          .toBuffer(),
    ],
  ])('rejects %s', async (_, createBytes) => {
    expect(await getProblemCode(uploadPhoto(author, await createBytes()))).toBe('invalid-image');
  });

  it('enforces the limit on unpublished photos under parallel uploads', async () => {
    const member = await server.createMember();
    const bytes = await createImage(8, 8).jpeg().toBuffer();

    const problemCodes = await Promise.all(
      Array.from({ length: MAX_UNPUBLISHED_PHOTO_COUNT + 1 }, () =>
        getProblemCode(uploadPhoto(member, bytes)),
      ),
    );

    expect(problemCodes.filter(Boolean)).toEqual(['photo-limit-reached']);
  });

  it('prunes old photos that no listing or submission uses', async () => {
    const ids = [
      await uploadPhoto(author),
      await uploadPhoto(author),
      await uploadPhoto(author),
    ] as const;
    await submitListing(author, ids[0]);
    await publishListing(author, moderator, { photos: [ids[1]] });

    server.clock.advanceTime(7 * DAY_MS);
    await prunePhotosJob.runJob({}, server.context);

    const problemCodes = [];
    for (const id of ids) problemCodes.push(await getPreviewProblemCode(author, id));
    expect(problemCodes).toEqual([null, null, 'not-found']);
  });
});
