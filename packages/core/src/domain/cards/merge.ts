import { formatTimestamp } from '../../lib/time';
import {
  CARD_FIELDS,
  CARD_LIMITS,
  type CardField,
  type CardVersion,
  type FieldEdits,
  type LocalCard,
} from './card';
import { copyCardFields, listChangedFields } from './card-fields';
import { getFieldEdits, isSameOrDescendant, supersedesEdit } from './field-edits';

export interface CardUpload {
  version: CardVersion;
  /** The device's clock at upload. Absent when `version.updatedAt` is already in server time. */
  sentAt?: string;
}

/** A tombstone has no values to merge, so `existence` alone decides for every field. */
function listWinningFields(version: CardVersion, other: CardVersion): CardField[] {
  const [edits, otherEdits] = [getFieldEdits(version), getFieldEdits(other)];
  return CARD_FIELDS.filter((field) => {
    const decidingField = version.content && other.content ? field : 'existence';
    return supersedesEdit(edits[decidingField], otherEdits[decidingField]);
  });
}

/** Without `edits`, only `ancestorIds` shows that the writer had seen the stored edits. */
function getUploadedEdits(version: CardVersion, storedVersion: CardVersion | null): FieldEdits {
  const edits = getFieldEdits(version, true);
  if (
    version.edits ||
    !storedVersion?.edits ||
    !version.ancestorIds.includes(storedVersion.versionId)
  ) {
    return edits;
  }
  for (const field of CARD_FIELDS) {
    const edit = edits[field];
    if (!edit) continue;
    const vector = [...edit.vector.slice(0, 1), ...(storedVersion.edits[field]?.vector ?? [])];
    edits[field] = { ...edit, vector: vector.slice(0, CARD_LIMITS.maxAncestorCount) };
  }
  return edits;
}

/** Corrects the device's timestamps by its clock offset, and clamps all of them to the present. */
function convertToServerTime(
  { version, sentAt }: CardUpload,
  uploadedEdits: FieldEdits,
  serverTimeMs: number,
) {
  const clockOffsetMs = sentAt === undefined ? 0 : serverTimeMs - Date.parse(sentAt);
  const correctTimestamp = (timestamp: string, offsetMs: number) =>
    formatTimestamp(Math.max(0, Math.min(Date.parse(timestamp) + offsetMs, serverTimeMs)));
  const edits: FieldEdits = Object.fromEntries(
    Object.entries(uploadedEdits).map(([field, { updatedAt, isDeviceTime, vector }]) => [
      field,
      { updatedAt: correctTimestamp(updatedAt, isDeviceTime ? clockOffsetMs : 0), vector },
    ]),
  );
  return { ...version, updatedAt: correctTimestamp(version.updatedAt, clockOffsetMs), edits };
}

function advanceTimestamp(timestamp: string, previous?: { updatedAt: string }): string {
  if (!previous) return timestamp;
  return formatTimestamp(Math.max(Date.parse(timestamp), Date.parse(previous.updatedAt) + 1));
}

/**
 * The server's rule. Returns `storedVersion` itself, or a new version to store, which takes from the
 * upload each field whose edit supersedes the stored one. A client sends no edit for a field that
 * it does not know, so that field keeps its value.
 */
export function resolveCardUpload(
  storedVersion: CardVersion | null,
  upload: CardUpload,
  serverTimeMs: number,
): CardVersion {
  const { edits: uploadedEdits, ...version } = convertToServerTime(
    upload,
    getUploadedEdits(upload.version, storedVersion),
    serverTimeMs,
  );
  const fields = storedVersion
    ? listWinningFields({ ...version, edits: uploadedEdits }, storedVersion)
    : CARD_FIELDS;
  if (storedVersion && fields.length === 0) return storedVersion;

  const edits = { ...(storedVersion && getFieldEdits(storedVersion)) };
  for (const field of fields) {
    const edit = uploadedEdits[field];
    if (edit) edits[field] = { ...edit, updatedAt: advanceTimestamp(edit.updatedAt, edits[field]) };
    else delete edits[field];
  }
  return {
    ...version,
    updatedAt: advanceTimestamp(version.updatedAt, storedVersion ?? undefined),
    content:
      version.content &&
      copyCardFields(storedVersion?.content ?? version.content, version.content, fields),
    ...((upload.version.edits ?? storedVersion?.edits) && { edits }),
  };
}

/** Lists the fields in which `serverVersion` overwrites an edit of this device without having seen it. */
export function listLostFields(
  { version, ownFields }: LocalCard,
  serverVersion: CardVersion,
): CardField[] {
  if (!version.content) return [];
  const [edits, serverEdits] = [getFieldEdits(version), getFieldEdits(serverVersion)];
  const changedFields = serverVersion.content
    ? listChangedFields(version.content, serverVersion.content)
    : CARD_FIELDS;
  return changedFields.filter(
    (field) =>
      // Neither holds anything that the user would have to enter again.
      field !== 'existence' &&
      field !== 'isFavorite' &&
      ownFields.includes(field) &&
      !isSameOrDescendant(serverEdits[field], edits[field]),
  );
}

/**
 * The device's rule for a version from the change feed.
 *
 * - `keep`: the local edit stays until the response to its upload arrives.
 * - `upload`: the server has lost an edit, as after a restore from a backup.
 * - `replace`: the server's version replaces the local one.
 */
export function selectFeedAction(
  { version, isAcknowledged }: LocalCard,
  serverVersion: CardVersion,
): 'keep' | 'upload' | 'replace' {
  if (!isAcknowledged) return 'keep';
  return listWinningFields(version, serverVersion).length > 0 ? 'upload' : 'replace';
}

/** Returns the device's state of a card once `serverVersion` has replaced `localCard`. */
export function applyServerVersion(
  localCard: LocalCard | undefined,
  serverVersion: CardVersion,
): LocalCard {
  const edits = localCard && getFieldEdits(localCard.version);
  const serverEdits = getFieldEdits(serverVersion);
  const ownFields = (localCard?.ownFields ?? []).filter((field) =>
    isSameOrDescendant(edits?.[field], serverEdits[field]),
  );
  return { version: serverVersion, isAcknowledged: true, ownFields };
}
