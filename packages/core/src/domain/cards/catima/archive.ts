import { strToU8, zipSync, type Zippable } from 'fflate';
import { CARD_LIMITS, type CardContent } from '../card';
import type { CatimaCard } from './card-record';
import { formatCatimaCsv, parseCatimaCsv } from './csv';
import { extractZip, isZipArchive } from './extract-zip';
import { CardImportError } from './import-error';

const CSV_FILE_NAME = 'catima.csv';

export interface ImportedCard extends CatimaCard {
  photo?: Uint8Array;
  /** The card has a back photo, or a front photo above the size limit. */
  hasSkippedPhoto: boolean;
}

/** Reads a Catima ZIP or CSV export completely, or throws `CardImportError`. */
export function parseCatimaExport(bytes: Uint8Array): ImportedCard[] {
  const files = isZipArchive(bytes)
    ? extractZip(bytes, /^(catima\.csv|card_\d+_(front|back)\.png)$/)
    : new Map([[CSV_FILE_NAME, bytes]]);
  const csvBytes = files.get(CSV_FILE_NAME);
  if (!csvBytes) throw new CardImportError('notCatima', `The archive has no ${CSV_FILE_NAME}`);

  return parseCatimaCsv(csvBytes).map((card) => {
    const photo = files.get(`card_${card.catimaId}_front.png`);
    const isOversized = photo !== undefined && photo.length > CARD_LIMITS.maxPhotoBytes;
    return {
      ...card,
      photo: isOversized || photo?.length === 0 ? undefined : photo,
      hasSkippedPhoto: isOversized || files.has(`card_${card.catimaId}_back.png`),
    };
  });
}

export function createCatimaArchive(
  cards: readonly { content: CardContent; photo?: Uint8Array }[],
): Uint8Array {
  const files: Zippable = {
    [CSV_FILE_NAME]: strToU8(formatCatimaCsv(cards.map((card) => card.content))),
  };
  for (const [index, { photo }] of cards.entries()) {
    // Catima accepts only this extension, and Android detects an image's type from its content.
    if (photo) files[`card_${index + 1}_front.png`] = [photo, { level: 0 }];
  }
  return zipSync(files);
}
