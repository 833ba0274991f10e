import { CARD_LIMITS } from '@guide/core/cards';
import { cardRoutes } from '@guide/core/contracts/cards';
import { HOUR_MS } from '@guide/core/time';
import { readUserFeedPage } from '../../infrastructure/feeds';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { encodePhoto } from '../photos';
import { getCardFeed, readCardVersions, storeCardUpload } from './card-store';
import { hasCardPhoto, readCardPhoto, storeCardPhoto } from './photo-store';

/** Allows both photos of each card when a full wallet is imported. */
const PHOTO_UPLOAD_RATE_LIMIT = { maxCount: 2 * CARD_LIMITS.maxCardCount, windowMs: HOUR_MS };

export function registerCardRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(cardRoutes.listChanges, ({ caller, query }) =>
    readUserFeedPage(database, getCardFeed(caller.id), query, (transaction, cardIds) =>
      readCardVersions(transaction, { userId: caller.id, cardIds }, context),
    ),
  );

  router.registerRoute(
    cardRoutes.uploadVersion,
    async ({ caller, body }) => {
      const version = await database.transaction((transaction) =>
        storeCardUpload(transaction, caller.id, body, context),
      );
      const isMissing = async (photoId?: string) =>
        photoId !== undefined &&
        !(await hasCardPhoto(database, { userId: caller.id, cardId: version.id, photoId }));
      return {
        version,
        isPhotoMissing: await isMissing(version.content?.photoId),
        isBackPhotoMissing: await isMissing(version.content?.backPhotoId),
      };
    },
    { allowsSuspendedCaller: true, allowsUnstorableText: true },
  );

  router.registerRoute(
    cardRoutes.uploadPhoto,
    async ({ caller, params, body }) => {
      const jpeg = await encodePhoto(Buffer.from(body.imageBase64, 'base64'), caller.id);
      const key = { userId: caller.id, cardId: params.id, photoId: params.photoId };
      await storeCardPhoto(key, jpeg, context);
    },
    { allowsSuspendedCaller: true, rateLimit: PHOTO_UPLOAD_RATE_LIMIT },
  );

  router.registerRoute(cardRoutes.getPhoto, async ({ caller, params, reply }) => {
    const key = { userId: caller.id, cardId: params.id, photoId: params.photoId };
    const jpeg = await readCardPhoto(key, context);
    if (!jpeg) throw createNotFoundError('Card photo', params.photoId);
    reply.type(cardRoutes.getPhoto.responseMediaType);
    return jpeg;
  });
}
