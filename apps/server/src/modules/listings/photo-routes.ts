import { photoRoutes } from '@guide/core/contracts/photos';
import { HOUR_MS } from '@guide/core/time';
import { eq, or } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { photoView, readPhoto, storePhoto } from '../photos';
import { IS_ATTACHED, IS_PUBLIC } from './photo-references';

const UPLOAD_RATE_LIMIT = { maxCount: 100, windowMs: HOUR_MS };
/** The content of an id never changes, but a removal must reach caches. */
const PUBLIC_CACHE_CONTROL = 'public, max-age=3600';

export function registerPhotoRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(
    photoRoutes.uploadPhoto,
    ({ params: { id }, body, caller }) => {
      const imageBytes = Buffer.from(body.imageBase64, 'base64');
      return storePhoto({ id, authorId: caller.id }, imageBytes, IS_ATTACHED, context);
    },
    { rateLimit: UPLOAD_RATE_LIMIT },
  );

  router.registerRoute(photoRoutes.getPhoto, async ({ params, reply }) => {
    const bytes = await readPhoto(database, params, IS_PUBLIC);
    reply.type(photoRoutes.getPhoto.responseMediaType).headers({
      'cache-control': PUBLIC_CACHE_CONTROL,
      'cross-origin-resource-policy': 'cross-origin',
    });
    return bytes;
  });

  router.registerRoute(photoRoutes.getPhotoPreview, async ({ params, caller }) => {
    const isVisible =
      caller.role === 'moderator' ? undefined : or(eq(photoView.authorId, caller.id), IS_PUBLIC);
    const bytes = await readPhoto(database, params, isVisible);
    return { dataUri: `data:image/jpeg;base64,${bytes.toString('base64')}` };
  });
}
