import { runSteps, scaleProgress, type Steps } from '../../../lib/async';
import { createZip, extractZip, isZipArchive, ZipError } from '../../../lib/zip';
import { CARD_LIMITS, type CardContent } from '../card';
import type { CatimaCard } from './card-record';
import { formatCatimaCsv, parseCatimaCsv } from './csv';
import { CardImportError } from './import-error';

const CSV_FILE_NAME = 'catima.csv';
/** The part of the work that the photos take in a typical archive. */
const PHOTO_PROGRESS_SHARE = 0.95;

export interface ImportedCard extends CatimaCard {
  photo?: Uint8Array;
  /** The card has a back photo, or a front photo above the size limit. */
  hasSkippedPhoto: boolean;
}

interface ExportedCard {
  content: CardContent;
  photo?: Uint8Array;
}

/** Keys the files by base name, since an archive that was packed again can have a directory. */
function* extractFiles(archive: Uint8Array): Steps<Map<string, Uint8Array>> {
  try {
    const files = yield* extractZip(archive, {
      pathPattern: /(^|\/)(catima\.csv|card_\d+_(front|back)\.png)$/,
      maxEntryCount: 10 * CARD_LIMITS.maxCardCount,
      maxExpandedBytes: CARD_LIMITS.maxArchiveBytes,
    });
    return new Map(
      [...files].map(([path, bytes]) => [path.slice(path.lastIndexOf('/') + 1), bytes]),
    );
  } catch (cause) {
    if (!(cause instanceof ZipError)) throw cause;
    throw new CardImportError(cause.code, cause.message, { cause });
  }
}

/** Parses a whole Catima ZIP or CSV export, or throws `CardImportError`. */
export function* parseCatimaExportInSteps(bytes: Uint8Array): Steps<ImportedCard[]> {
  const files = isZipArchive(bytes)
    ? yield* scaleProgress(extractFiles(bytes), 0, PHOTO_PROGRESS_SHARE)
    : new Map([[CSV_FILE_NAME, bytes]]);
  const csvBytes = files.get(CSV_FILE_NAME);
  if (!csvBytes) throw new CardImportError('notCatima', `The archive has no ${CSV_FILE_NAME}`);

  const cards = yield* scaleProgress(parseCatimaCsv(csvBytes), PHOTO_PROGRESS_SHARE, 1);
  return cards.map((card) => {
    const photo = files.get(`card_${card.catimaId}_front.png`);
    const isOversized = photo !== undefined && photo.length > CARD_LIMITS.maxPhotoBytes;
    return {
      ...card,
      photo: isOversized || photo?.length === 0 ? undefined : photo,
      hasSkippedPhoto: isOversized || files.has(`card_${card.catimaId}_back.png`),
    };
  });
}

export function* createCatimaArchiveInSteps(cards: readonly ExportedCard[]): Steps<Uint8Array> {
  const csvSteps = formatCatimaCsv(cards.map((card) => card.content));
  const csv = yield* scaleProgress(csvSteps, 0, 1 - PHOTO_PROGRESS_SHARE);
  const entries = [
    { path: CSV_FILE_NAME, bytes: new TextEncoder().encode(csv) },
    // Catima accepts only this extension, and Android detects an image's type from its content.
    ...cards.flatMap(({ photo }, index) =>
      photo ? { path: `card_${index + 1}_front.png`, bytes: photo } : [],
    ),
  ];
  return yield* scaleProgress(createZip(entries), 1 - PHOTO_PROGRESS_SHARE, 1);
}

/** Blocks the thread, so the app uses `parseCatimaExportInSteps`. */
export function parseCatimaExport(bytes: Uint8Array): ImportedCard[] {
  return runSteps(parseCatimaExportInSteps(bytes));
}

/** Blocks the thread, so the app uses `createCatimaArchiveInSteps`. */
export function createCatimaArchive(cards: readonly ExportedCard[]): Uint8Array {
  return runSteps(createCatimaArchiveInSteps(cards));
}
