import { z } from 'zod';
import { formatLocalDate, timestampSchema } from '../../lib/time';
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
  maxPassTextBytes: MEBIBYTE / 4,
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
  /** The front. Photos are immutable: a replacement has a new id. */
  photoId: z.uuid().optional(),
  backPhotoId: z.uuid().optional(),
  /** The last day of validity. */
  expiryDate: z.iso.date().optional(),
  /** The discount club programme that issued the card. */
  cardProgramId: z.string().min(1).max(100).optional(),
});
export type CardContent = z.infer<typeof cardContentSchema>;

export function listPhotoIds(content: CardContent | null | undefined): string[] {
  return [content?.photoId, content?.backPhotoId].filter((photoId) => photoId !== undefined);
}

/** Returns `undefined` unless `text` is a date in the form YYYY-MM-DD. */
export function parseExpiryDate(text: string): string | undefined {
  return cardContentSchema.shape.expiryDate.safeParse(text).data;
}

export function isCardExpired({ expiryDate }: CardContent, timeMs: number): boolean {
  return expiryDate !== undefined && expiryDate < formatLocalDate(timeMs);
}

/**
 * What a version without `edits` writes: the fields of release 1.0. Never extend this list.
 * `existence` is whether the card is deleted.
 */
export const IMPLICIT_FIELDS = [
  'existence',
  'name',
  'barcode',
  'color',
  'note',
  'isFavorite',
  'photoId',
  'cardProgramId',
] as const;

/** The units of merging. */
export const CARD_FIELDS = [...IMPLICIT_FIELDS, 'backPhotoId', 'expiryDate'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

const fieldEditSchema = z.object({
  updatedAt: timestampSchema,
  /** The server has not yet corrected `updatedAt`. */
  isDeviceTime: z.boolean().optional(),
  /** A version vector: this edit, then each other writer's latest edit from which it was derived. */
  vector: z
    .array(z.object({ writerId: z.string().regex(/^[\w-]{1,36}$/), counter: z.int().min(0) }))
    .min(1)
    .max(CARD_LIMITS.maxAncestorCount),
});
export type FieldEdit = z.infer<typeof fieldEditSchema>;

// Unlike a record, an object drops the edit of a newer app's field, as the content drops its value.
const fieldEditsSchema = z
  .object(
    Object.fromEntries(CARD_FIELDS.map((field) => [field, fieldEditSchema])) as Record<
      CardField,
      typeof fieldEditSchema
    >,
  )
  .partial();
export type FieldEdits = z.infer<typeof fieldEditsSchema>;

/** The unit of synchronization: one state of one card. */
export const cardVersionSchema = z.object({
  id: z.uuid().lowercase(),
  versionId: z.uuid(),
  /** The versions from which this one was derived, newest first. */
  ancestorIds: z.array(z.uuid()).max(CARD_LIMITS.maxAncestorCount),
  updatedAt: timestampSchema,
  /** `null` is a tombstone. */
  content: cardContentSchema.nullable(),
  /** The latest edit of each field that has had one. */
  edits: fieldEditsSchema.optional(),
});
export type CardVersion = z.infer<typeof cardVersionSchema>;

/** A card as one device holds it. */
export const localCardSchema = z.object({
  version: cardVersionSchema,
  /** The server has stored this version, so its `updatedAt` is in server time. */
  isAcknowledged: z.boolean(),
  /** The fields whose latest edit was made on this device. */
  ownFields: z.array(z.enum(CARD_FIELDS)),
});
export type LocalCard = z.infer<typeof localCardSchema>;
