import { z } from 'zod';
import { timestampSchema } from '../../lib/time';
import { barcodeSchema } from './barcode';

const MEBIBYTE = 1024 * 1024;

export const CARD_LIMITS = {
  maxCardCount: 1000,
  /** Cards and tombstones of one account. */
  maxRecordCount: 20_000,
  maxNameLength: 120,
  maxNoteLength: 4000,
  maxAncestorCount: 32,
  maxPhotoBytes: 8 * MEBIBYTE,
  maxAccountPhotoBytes: 200 * MEBIBYTE,
  /** Applies to an imported file, and again to its extracted content. */
  maxArchiveBytes: 256 * MEBIBYTE,
  maxCsvBytes: 16 * MEBIBYTE,
} as const;

export const CARD_COLORS = {
  green: '#14603C',
  teal: '#0B6E75',
  blue: '#1A56A8',
  purple: '#6B3FA0',
  pink: '#B0246B',
  red: '#C0201E',
  orange: '#E8792B',
  yellow: '#F5C518',
  brown: '#6D4C35',
  black: '#22282B',
} as const;

/** Cycles through the palette, so that cards without a chosen colour still differ in the grid. */
export function selectDefaultCardColor(index: number): string {
  const colors = Object.values(CARD_COLORS);
  return colors[index % colors.length] ?? CARD_COLORS.green;
}

export const cardContentSchema = barcodeSchema.extend({
  name: z.string().trim().min(1).max(CARD_LIMITS.maxNameLength),
  /** The number on the card, where it differs from the encoded value. */
  printedNumber: barcodeSchema.shape.barcodeValue.optional(),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  note: z.string().max(CARD_LIMITS.maxNoteLength),
  isFavorite: z.boolean(),
  /** Photos are immutable: a replacement has a new id. */
  photoId: z.uuid().optional(),
  /** The discount club programme that issued the card. */
  cardProgramId: z.string().min(1).max(100).optional(),
});
export type CardContent = z.infer<typeof cardContentSchema>;

/** The unit of synchronization: one state of one card. */
export const cardVersionSchema = z.object({
  id: z.uuid().lowercase(),
  versionId: z.uuid(),
  /** The versions from which this one was derived, newest first. */
  ancestorIds: z.array(z.uuid()).max(CARD_LIMITS.maxAncestorCount),
  updatedAt: timestampSchema,
  /** `null` is a tombstone. */
  content: cardContentSchema.nullable(),
});
export type CardVersion = z.infer<typeof cardVersionSchema>;
