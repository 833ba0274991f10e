import { z } from 'zod';
import { CARD_LIMITS, cardVersionSchema } from '../domain/cards';
import { defineImageUpload } from '../lib/schemas';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';

const photoParamsSchema = z.object({ id: cardVersionSchema.shape.id, photoId: z.uuid() });

export const cardRoutes = {
  /** Tombstones are among the upserts, since a device merges them by version like any edit. */
  listChanges: defineFeedRoute('cards', 'member', cardVersionSchema),
  uploadVersion: defineRoute({
    method: 'POST',
    path: '/cards/versions',
    summary: 'Offer a version of a card and receive it merged with the stored one',
    access: 'member',
    body: z.object({ version: cardVersionSchema, sentAt: timestampSchema.optional() }),
    response: z.object({
      version: cardVersionSchema,
      isPhotoMissing: z.boolean(),
      isBackPhotoMissing: z.boolean(),
    }),
    maxBodyBytes: 128 * 1024,
  }),
  uploadPhoto: defineRoute({
    method: 'PUT',
    path: '/cards/:id/photos/:photoId',
    summary: 'Store a photo that a card of the caller refers to',
    access: 'member',
    params: photoParamsSchema,
    ...defineImageUpload(CARD_LIMITS.maxPhotoBytes),
  }),
  getPhoto: defineRoute({
    method: 'GET',
    path: '/cards/:id/photos/:photoId',
    summary: 'Get a photo of a card of the caller',
    access: 'member',
    params: photoParamsSchema,
    responseMediaType: 'image/jpeg',
  }),
};
