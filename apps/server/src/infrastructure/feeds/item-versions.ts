import type { ItemVersions } from '@guide/core/schemas';
import type { Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../database';
import { memberDocuments } from './tables';

/** Bounds the versions of deleted items. The lowest are dropped. */
const MAX_ITEM_COUNT = 500;

/** A member's small value, which devices download whole. Its module stores the items themselves. */
interface MemberDocument {
  name: string;
  userId: string;
}

/** Call it before reading the items, so that no item is older than its version. */
export async function readItemVersions(
  executor: SqlExecutor,
  { name, userId }: MemberDocument,
): Promise<ItemVersions> {
  const [row] = await executor
    .select()
    .from(memberDocuments)
    .where(and(eq(memberDocuments.userId, userId), eq(memberDocuments.name, name)));
  return row?.versions ?? {};
}

/**
 * Resolves to whether the change of item `id` applies: a new change always, and a repeated one only
 * if its `version` exceeds the stored one. The caller must hold the member's lock.
 */
export async function advanceItemVersion(
  transaction: Transaction,
  document: MemberDocument,
  change: { id: string; version?: number },
  clock: Clock,
): Promise<boolean> {
  const { [change.id]: storedVersion = -1, ...otherVersions } = await readItemVersions(
    transaction,
    document,
  );
  // Unlike a counter, the time also exceeds the versions that a restore has lost.
  const version = change.version ?? Math.max(clock.getTimeMs(), storedVersion + 1);
  if (version <= storedVersion) return false;

  const retainedEntries = Object.entries(otherVersions)
    .sort(([, firstVersion], [, secondVersion]) => secondVersion - firstVersion)
    .slice(0, MAX_ITEM_COUNT - 1);
  const versions = { ...Object.fromEntries(retainedEntries), [change.id]: version };
  await transaction
    .insert(memberDocuments)
    .values({ ...document, versions })
    .onConflictDoUpdate({
      target: [memberDocuments.userId, memberDocuments.name],
      set: { versions },
    });
  return true;
}
