import { runSteps, scaleProgress, type Steps } from '../../../lib/async';
import { createZip } from '../../../lib/zip';
import { CARD_LIMITS, type CardContent } from '../card';
import type { CatimaCard } from './card-record';
import { formatCatimaCsv, parseCatimaCsv } from './csv';
import { CardImportError } from '../import-error';

export const CSV_FILE_NAME = 'catima.csv';
/** The part of the work that the photos take in a typical archive. */
export const PHOTO_PROGRESS_SHARE = 0.95;

interface ExportedCard {
  content: CardContent;
  photo?: Uint8Array;
  backPhoto?: Uint8Array;
}

export interface ImportedCard extends ExportedCard, Partial<Omit<CatimaCard, 'content'>> {
  /** The card has a photo above the size limit. */
  hasSkippedPhoto?: boolean;
  /** The archive has an icon for the card, which is not imported. */
  hasIcon?: boolean;
}

/** Catima accepts only this extension, and Android detects an image's type from its content. */
function listPhotoPaths(catimaId: string | number): string[] {
  return ['front', 'back'].map((side) => `card_${catimaId}_${side}.png`);
}

const isOversized = (photo?: Uint8Array) => (photo?.length ?? 0) > CARD_LIMITS.maxPhotoBytes;

/** `files` are keyed by base name. */
export function* parseCatimaFiles(files: Map<string, Uint8Array>): Steps<ImportedCard[]> {
  const csvBytes = files.get(CSV_FILE_NAME);
  if (!csvBytes) throw new CardImportError('notCatima', `The archive has no ${CSV_FILE_NAME}`);

  return (yield* parseCatimaCsv(csvBytes)).map((card) => {
    const images = listPhotoPaths(card.catimaId).map((path) => files.get(path));
    const [photo, backPhoto] = images.map((image) =>
      isOversized(image) || image?.length === 0 ? undefined : image,
    );
    const hasIcon = files.has(`card_${card.catimaId}_icon.png`);
    return { ...card, photo, backPhoto, hasIcon, hasSkippedPhoto: images.some(isOversized) };
  });
}

export function* createCatimaArchiveInSteps(cards: readonly ExportedCard[]): Steps<Uint8Array> {
  const csvSteps = formatCatimaCsv(cards.map((card) => card.content));
  const csv = yield* scaleProgress(csvSteps, 0, 1 - PHOTO_PROGRESS_SHARE);
  const entries = [
    { path: CSV_FILE_NAME, bytes: new TextEncoder().encode(csv) },
    ...cards.flatMap(({ photo, backPhoto }, cardIndex) =>
      listPhotoPaths(cardIndex + 1).flatMap((path, sideIndex) => {
        const bytes = [photo, backPhoto][sideIndex];
        return bytes ? { path, bytes } : [];
      }),
    ),
  ];
  return yield* scaleProgress(createZip(entries), 1 - PHOTO_PROGRESS_SHARE, 1);
}

/** Blocks the thread, so the app uses `createCatimaArchiveInSteps`. */
export function createCatimaArchive(cards: readonly ExportedCard[]): Uint8Array {
  return runSteps(createCatimaArchiveInSteps(cards));
}
