import { PHOTO_SIZE_PIXELS, type PhotoVariant } from '@guide/core/photos';
import sharp from 'sharp';
import { ProblemError } from '../../http';

const MAX_INPUT_PIXEL_COUNT = 40_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Returns upright JPEG variants without metadata. Rejects with a 422 problem for bad input. */
export async function encodePhoto(input: Buffer): Promise<Record<PhotoVariant, Buffer>> {
  try {
    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new TypeError(`Unsupported format ${format}`);

    const encodeVariant = (sizePixels: number) =>
      image
        .clone()
        .resize(sizePixels, sizePixels, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 80 })
        .toBuffer();
    return {
      full: await encodeVariant(PHOTO_SIZE_PIXELS.full),
      thumbnail: await encodeVariant(PHOTO_SIZE_PIXELS.thumbnail),
    };
  } catch (error) {
    const detail = `imageBase64 must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`;
    throw new ProblemError(422, 'invalid-image', detail, { cause: error });
  }
}
