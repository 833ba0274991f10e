import { CARD_LIMITS, cardRoutes } from '@guide/core/cards';
import { HOUR_MS } from '@guide/core/time';
import { inArray } from 'drizzle-orm';
import { readUserFeedPage } from '../../feeds';
import { ProblemError, type Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { encodePhoto } from '../photos';
import { getCardFeed, readCardVersions, storeCardUpload } from './card-store';
import { hasCardPhoto, readCardPhoto, storeCardPhoto } from './photo-store';
import { cards } from './tables';

/** Admits the import of a full wallet. */
const PHOTO_UPLOAD_LIMIT = { maxCount: CARD_LIMITS.maxCardCount, windowMs: HOUR_MS };

export function registerCardRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(cardRoutes.listChanges, ({ caller, query }) =>
    readUserFeedPage(database, getCardFeed(caller.id), query, (transaction, ids) =>
      readCardVersions(context, transaction, caller.id, inArray(cards.id, ids)),
    ),
  );

  router.registerRoute(
    cardRoutes.uploadVersion,
    async ({ caller, body }) => {
      const version = await database.transaction((transaction) =>
        storeCardUpload(context, transaction, caller.id, body),
      );
      const photoId = version.content?.photoId;
      const isPhotoMissing =
        photoId !== undefined &&
        !(await hasCardPhoto(context, { userId: caller.id, cardId: version.id, photoId }));
      return { version, isPhotoMissing };
    },
    { allowsSuspendedCaller: true, allowsUnstorableText: true },
  );

  router.registerRoute(
    cardRoutes.uploadPhoto,
    async ({ caller, params, body }) => {
      const { full: jpeg } = await encodePhoto(Buffer.from(body.imageBase64, 'base64'));
      await storeCardPhoto(
        context,
        { userId: caller.id, cardId: params.id, photoId: params.photoId },
        jpeg,
      );
    },
    { allowsSuspendedCaller: true, rateLimit: PHOTO_UPLOAD_LIMIT },
  );

  router.registerRoute(cardRoutes.getPhoto, async ({ caller, params, reply }) => {
    const jpeg = await readCardPhoto(context, {
      userId: caller.id,
      cardId: params.id,
      photoId: params.photoId,
    });
    if (!jpeg)
      throw new ProblemError(404, 'not-found', `The caller has no photo ${params.photoId}`);
    reply.type(cardRoutes.getPhoto.responseMediaType);
    return jpeg;
  });
}
