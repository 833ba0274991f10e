import { photoRoutes, type PhotoVariant } from '@guide/core/photos';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { and, eq, not, or, type SQL } from 'drizzle-orm';
import { ProblemError, type Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { encodePhoto } from './encode-photo';
import { IS_ATTACHED, IS_PUBLIC } from './photo-references';
import { photos } from './tables';

const MAX_UNPUBLISHED_PHOTO_COUNT = 60;
/** The content of an id never changes, but a removal must reach caches. */
const PUBLIC_CACHE_CONTROL = 'public, max-age=3600';

export function registerPhotoRoutes(router: Router, { database, clock }: ServerContext): void {
  async function readPhoto(
    { id, variant }: { id: string; variant: PhotoVariant },
    isVisible: SQL | undefined,
  ): Promise<Buffer> {
    const [photo] = await database
      .select({ bytes: photos[variant] })
      .from(photos)
      .where(and(eq(photos.id, id), isVisible));
    if (!photo) throw new ProblemError(404, 'not-found', `Photo ${id} does not exist`);
    return photo.bytes;
  }

  router.registerRoute(
    photoRoutes.uploadPhoto,
    async ({ params: { id }, body, caller }) => {
      const [storedPhoto] = await database
        .select({ authorId: photos.authorId })
        .from(photos)
        .where(eq(photos.id, id));
      if (storedPhoto?.authorId === caller.id) return;
      if (storedPhoto) throw new ProblemError(409, 'id-in-use', `Photo id ${id} is in use`);

      const unpublishedCount = await database.$count(
        photos,
        and(eq(photos.authorId, caller.id), not(IS_ATTACHED)),
      );
      if (unpublishedCount >= MAX_UNPUBLISHED_PHOTO_COUNT) {
        const detail = `A member can have at most ${MAX_UNPUBLISHED_PHOTO_COUNT} unpublished photos`;
        throw new ProblemError(409, 'photo-limit-reached', detail);
      }
      const variants = await encodePhoto(Buffer.from(body.imageBase64, 'base64'));
      await database
        .insert(photos)
        .values({
          id,
          authorId: caller.id,
          ...variants,
          createdAt: formatTimestamp(clock.getTimeMs()),
        })
        .onConflictDoNothing();
    },
    { rateLimit: { maxCount: 100, windowMs: HOUR_MS } },
  );

  router.registerRoute(photoRoutes.getPhoto, async ({ params, reply }) => {
    const bytes = await readPhoto(params, IS_PUBLIC);
    reply.type(photoRoutes.getPhoto.responseMediaType).headers({
      'cache-control': PUBLIC_CACHE_CONTROL,
      'cross-origin-resource-policy': 'cross-origin',
    });
    return bytes;
  });

  router.registerRoute(photoRoutes.getPhotoPreview, async ({ params, caller }) => {
    const isVisible =
      caller.role === 'moderator' ? undefined : or(eq(photos.authorId, caller.id), IS_PUBLIC);
    const bytes = await readPhoto(params, isVisible);
    return { dataUri: `data:image/jpeg;base64,${bytes.toString('base64')}` };
  });
}
