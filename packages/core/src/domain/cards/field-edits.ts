import { formatTimestamp } from '../../lib/time';
import {
  CARD_FIELDS,
  CARD_LIMITS,
  IMPLICIT_FIELDS,
  type CardContent,
  type CardField,
  type CardVersion,
  type FieldEdit,
  type FieldEdits,
  type LocalCard,
} from './card';
import { listChangedFields } from './card-fields';

/** Returns the `ancestorIds` of an edit of `baseVersion`. */
export function listAncestorIds(baseVersion: CardVersion): string[] {
  return [baseVersion.versionId, ...baseVersion.ancestorIds].slice(0, CARD_LIMITS.maxAncestorCount);
}

/**
 * A version without `edits` is one edit of all `IMPLICIT_FIELDS` and of any other that has a value.
 * Each ancestor counts as a writer.
 */
export function getFieldEdits(version: CardVersion, isDeviceTime = false): FieldEdits {
  if (version.edits) return version.edits;
  const edit: FieldEdit = {
    updatedAt: version.updatedAt,
    ...(isDeviceTime && { isDeviceTime }),
    vector: listAncestorIds(version).map((writerId) => ({ writerId, counter: 0 })),
  };
  const filledFields = CARD_FIELDS.filter((field) => version.content && field in version.content);
  return Object.fromEntries([...IMPLICIT_FIELDS, ...filledFields].map((field) => [field, edit]));
}

function getCounter(edit: FieldEdit | undefined, writerId: string): number {
  return edit?.vector.find((entry) => entry.writerId === writerId)?.counter ?? -1;
}

/** `undefined` stands for the value with which the card was created. */
export function isSameOrDescendant(edit?: FieldEdit, ancestor?: FieldEdit): boolean {
  const [entry] = ancestor?.vector ?? [];
  return !entry || getCounter(edit, entry.writerId) >= entry.counter;
}

/** An edit supersedes its ancestors, and a concurrent edit with an earlier timestamp. */
export function supersedesEdit(edit?: FieldEdit, other?: FieldEdit): boolean {
  if (!edit || !other) return edit !== undefined;
  if (isSameOrDescendant(other, edit)) return false;
  return (
    isSameOrDescendant(edit, other) || Date.parse(edit.updatedAt) > Date.parse(other.updatedAt)
  );
}

function listEditedFields(base: CardContent | null, content: CardContent | null): CardField[] {
  if (!content) return ['existence'];
  if (!base) return [...CARD_FIELDS];
  const fields = listChangedFields(base, content);
  // An edit of `isFavorite` alone does not restore a card that another device has deleted.
  return fields.length === 1 && fields[0] === 'isFavorite' ? fields : [...fields, 'existence'];
}

interface CardEdit extends Pick<CardVersion, 'id' | 'versionId' | 'content'> {
  writerId: string;
  timeMs: number;
  /** What a deleted `baseCard` held. Without it, restoring the card edits every field. */
  deletedContent?: CardContent;
}

/** Returns the device's next state of a card. `baseCard` is `null` for a new one. */
export function applyCardEdit(
  baseCard: LocalCard | null,
  { writerId, timeMs, deletedContent, ...version }: CardEdit,
): LocalCard {
  const updatedAt = formatTimestamp(timeMs);
  const baseContent = baseCard ? baseCard.version.content : version.content;
  const fields = listEditedFields(baseContent ?? deletedContent ?? null, version.content);
  const edits = { ...(baseCard && getFieldEdits(baseCard.version, !baseCard.isAcknowledged)) };
  for (const field of fields) {
    // The vector lacks this device's edits that lost, so the time keeps their counters from reuse.
    const counter = Math.max(getCounter(edits[field], writerId) + 1, Math.floor(timeMs));
    const otherEntries = edits[field]?.vector.filter((entry) => entry.writerId !== writerId) ?? [];
    const vector = [{ writerId, counter }, ...otherEntries].slice(0, CARD_LIMITS.maxAncestorCount);
    edits[field] = { updatedAt, isDeviceTime: true, vector };
  }
  const ancestorIds = baseCard ? listAncestorIds(baseCard.version) : [];
  return {
    version: { ...version, ancestorIds, updatedAt, edits },
    isAcknowledged: false,
    ownFields: [...new Set([...(baseCard?.ownFields ?? []), ...fields])],
  };
}
