import { z } from 'zod';
import { defineImageUpload, idParamsSchema } from '../lib/schemas';
import { defineRoute, formatRouteUrl } from './api';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** The longer side of each stored variant. */
export const PHOTO_SIZE_PIXELS = { full: 1600, thumbnail: 320 };

const photoVariantSchema = z.enum(['full', 'thumbnail']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

const variantParamsSchema = z.object({ id: z.uuid(), variant: photoVariantSchema });

export const photoRoutes = {
  /** Problem codes: `invalid-image`, `photo-limit-reached`. */
  uploadPhoto: defineRoute({
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Upload a JPEG, PNG or WebP image for a listing or a card programme',
    access: 'member',
    params: idParamsSchema,
    ...defineImageUpload(MAX_PHOTO_BYTES),
  }),
  getPhoto: defineRoute({
    method: 'GET',
    path: '/photos/:id/:variant',
    summary: 'Get a published photo',
    access: 'public',
    params: variantParamsSchema,
    responseMediaType: 'image/jpeg',
  }),
  getPhotoPreview: defineRoute({
    method: 'GET',
    path: '/photos/:id/:variant/preview',
    summary: 'Get a photo that may be unpublished, as its author or a moderator',
    access: 'member',
    params: variantParamsSchema,
    response: z.object({ dataUri: z.string() }),
  }),
};

/** Returns the address of a published photo. */
export function formatPhotoUrl(baseUrl: string, id: string, variant: PhotoVariant): string {
  return formatRouteUrl(baseUrl, photoRoutes.getPhoto, { params: { id, variant } });
}
