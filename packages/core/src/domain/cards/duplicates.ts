import { createSearchKey } from '../../lib/text';
import { CARD_LIMITS, type CardContent, type CardField } from './card';
import { listChangedFields } from './card-fields';

/** Cards that were entered separately and have the same key are one physical card. */
export function createDuplicateKey({ name, barcodeFormat, barcodeValue }: CardContent): string {
  return JSON.stringify([createSearchKey(name), barcodeFormat, barcodeValue]);
}

/**
 * Adds to `original` what only `duplicate` has. Returns `original` itself if that is nothing, and
 * `null` if the joined notes exceed `maxNoteLength`.
 */
export function mergeDuplicateCard<TCard extends CardContent>(
  original: TCard,
  { barcodeEncoding, ...duplicate }: CardContent,
): TCard | null {
  const note = original.note.includes(duplicate.note)
    ? original.note
    : [original.note, duplicate.note].filter(Boolean).join('\n');
  if (note.length > CARD_LIMITS.maxNoteLength) return null;
  const isFavorite = original.isFavorite || duplicate.isFavorite;
  const mergedCard = { ...duplicate, ...original, note, isFavorite };
  return listChangedFields(original, mergedCard).length === 0 ? original : mergedCard;
}

/** Lists the fields in which `mergedCard` has replaced a value that only the physical card can restore. */
export function listReplacedFields(mergedCard: CardContent, duplicate: CardContent): CardField[] {
  const combinedCard = { ...mergedCard, ...duplicate };
  const { photoId, backPhotoId, expiryDate, printedNumber } = combinedCard;
  const values = { photoId, backPhotoId, expiryDate, printedNumber };
  return listChangedFields(mergedCard, { ...mergedCard, ...values });
}
