import { PHOTO_SIZE_PIXELS, type PhotoVariant } from '@guide/core/contracts/photos';
import sharp, { type Metadata } from 'sharp';
import { ProblemError } from '../../infrastructure/http';
import { createWorkQueue } from '../../infrastructure/work-queue';

const MAX_INPUT_PIXEL_COUNT = 40_000_000;
/** As much as the largest image takes with four 8-bit channels. */
const MAX_DECODER_BYTE_COUNT = 4 * MAX_INPUT_PIXEL_COUNT;
/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const ACCEPTED_SIGNATURE_PATTERN = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

/**
 * Each image can take `MAX_DECODER_BYTE_COUNT` of memory. It also occupies one of
 * the process's four libuv threads, which compress the polls too.
 */
const enqueueTask = createWorkQueue({ concurrency: 1 });
// No image is decoded twice, so the cache would only retain memory.
sharp.cache(false);

/** An interlaced PNG or progressive JPEG is decoded whole, whereas the others stream. */
function estimateDecoderBytes({
  isProgressive,
  width,
  height,
  channels,
  depth,
  format,
  chromaSubsampling,
}: Metadata): number {
  if (!isProgressive) return 0;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * height * samplesPerPixel * bytesPerSample;
}

async function convertToJpeg(input: Buffer, variant: PhotoVariant): Promise<Buffer> {
  try {
    // sharp would parse any format that it knows, SVG included, just to detect it.
    const signature = input.toString('hex', 0, SIGNATURE_BYTE_COUNT);
    if (!ACCEPTED_SIGNATURE_PATTERN.test(signature))
      throw new TypeError(`Unsupported file signature ${signature}`);

    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
    const decoderByteCount = estimateDecoderBytes(await image.metadata());
    if (decoderByteCount > MAX_DECODER_BYTE_COUNT)
      throw new RangeError(`Decoding takes ${decoderByteCount} bytes`);

    const sizePixels = PHOTO_SIZE_PIXELS[variant];
    return await image
      .resize(sizePixels, sizePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch (error) {
    const detail = `imageBase64 must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels and, if interlaced, ${MAX_DECODER_BYTE_COUNT} decoded bytes`;
    throw new ProblemError(422, 'invalid-image', detail, { cause: error });
  }
}

/** Returns an upright, full-size JPEG without metadata. Rejects with a 422 problem for bad input. */
export function encodePhoto(input: Buffer, authorId: string): Promise<Buffer> {
  return enqueueTask(() => convertToJpeg(input, 'full'), authorId);
}

export function encodePhotoVariants(
  input: Buffer,
  authorId?: string,
): Promise<Record<PhotoVariant, Buffer>> {
  return enqueueTask(async () => {
    const full = await convertToJpeg(input, 'full');
    return { full, thumbnail: await convertToJpeg(full, 'thumbnail') };
  }, authorId);
}
