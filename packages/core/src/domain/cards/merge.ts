import { createSearchKey } from '../../lib/text';
import { formatTimestamp } from '../../lib/time';
import { CARD_LIMITS, cardContentSchema, type CardContent, type CardVersion } from './card';

/** Returns the `ancestorIds` of an edit of `baseVersion`. */
export function listAncestorIds(baseVersion: CardVersion): string[] {
  return [baseVersion.versionId, ...baseVersion.ancestorIds].slice(0, CARD_LIMITS.maxAncestorCount);
}

function isSameOrDescendant(version: CardVersion, { versionId }: CardVersion): boolean {
  return version.versionId === versionId || version.ancestorIds.includes(versionId);
}

function isSameContent(first: CardContent, second: CardContent): boolean {
  return cardContentSchema.keyof().options.every((key) => first[key] === second[key]);
}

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
  return isSameContent(original, mergedCard) ? original : mergedCard;
}

export interface CardUpload {
  version: CardVersion;
  /** The device's clock at upload. Absent when `version.updatedAt` is already in server time. */
  sentAt?: string;
}

/**
 * The server's rule. Returns the version that wins: `storedVersion` itself, or a new one to store.
 *
 * The timestamp is corrected by the device's clock offset and clamped to the present. An edit of
 * the stored version always follows it; of two concurrent edits, the later one wins.
 */
export function resolveCardUpload(
  storedVersion: CardVersion | null,
  { version, sentAt }: CardUpload,
  serverTimeMs: number,
): CardVersion {
  const clockOffsetMs = sentAt === undefined ? 0 : serverTimeMs - Date.parse(sentAt);
  const correctedAtMs = Date.parse(version.updatedAt) + clockOffsetMs;
  const updatedAtMs = Math.max(0, Math.min(correctedAtMs, serverTimeMs));
  if (!storedVersion) return { ...version, updatedAt: formatTimestamp(updatedAtMs) };
  if (isSameOrDescendant(storedVersion, version)) return storedVersion;

  const storedAtMs = Date.parse(storedVersion.updatedAt);
  if (updatedAtMs <= storedAtMs && !isSameOrDescendant(version, storedVersion))
    return storedVersion;
  return { ...version, updatedAt: formatTimestamp(Math.max(updatedAtMs, storedAtMs + 1)) };
}

/** A card as one device holds it. */
export interface LocalCard {
  version: CardVersion;
  /** The server has stored this version, so its `updatedAt` is in server time. */
  isAcknowledged: boolean;
  /** The version was written on this device. */
  isOwnEdit: boolean;
}

/**
 * - `keep`: the local edit stays until the response to its upload arrives.
 * - `upload`: the server has lost the local version, as after a restore from a backup.
 * - `replace`: the server's version replaces the local one.
 * - `conflict`: as `replace`, but the local edit is kept for recovery.
 */
export type CardMergeAction = 'keep' | 'upload' | 'replace' | 'conflict';

/** The device's rule for the version in the response to the upload of `localCard`. */
export function mergeUploadResult(
  { version, isOwnEdit }: LocalCard,
  serverVersion: CardVersion,
): CardMergeAction {
  if (!isOwnEdit || !version.content || isSameOrDescendant(serverVersion, version))
    return 'replace';
  return serverVersion.content && isSameContent(version.content, serverVersion.content)
    ? 'replace'
    : 'conflict';
}

/** The device's rule for a version from the change feed. */
export function mergeFeedVersion(
  localCard: LocalCard,
  serverVersion: CardVersion,
): CardMergeAction {
  const { version, isAcknowledged } = localCard;
  if (isSameOrDescendant(serverVersion, version)) return 'replace';
  if (!isAcknowledged) return 'keep';
  // A card's timestamp only increases on the server, unless the server has lost writes.
  if (Date.parse(version.updatedAt) > Date.parse(serverVersion.updatedAt)) return 'upload';
  return mergeUploadResult(localCard, serverVersion);
}
