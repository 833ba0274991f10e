import { createSerialQueue } from '@guide/core/async';
import {
  feedCursorSchema,
  fetchFeedChanges,
  type defineFeedRoute,
  type FeedChanges,
} from '@guide/core/feeds';
import type { RuntimeContext } from '../runtime/runtime-context';
import type { MemberTables } from '../session/member-data';
import { createDocumentStorage } from '../storage/document-table';
import type { OwnerScope } from '../storage/owner-scope';
import type { NewOutboxEntry, OutboxOperation, OutboxTransaction } from './outbox';

interface MemberFeedDefinition<TRecord, TPayload> extends MemberTables {
  route: ReturnType<typeof defineFeedRoute<TRecord, 'member'>>;
  upload: OutboxOperation<TPayload>;
  /** Lists an outbox entry for each record of `scope`. */
  listUploads: (scope: OwnerScope) => Promise<NewOutboxEntry<TPayload>[]>;
  /** Stores `changes`. After a reset it queues the local records that they lack, and deletes none. */
  applyChanges: (
    transaction: OutboxTransaction<TPayload>,
    changes: FeedChanges<TRecord>,
  ) => Promise<void>;
}

/** Synchronizes a member's records by a change feed. For a short list, use `openMemberDocument`. */
export async function openMemberFeed<TRecord extends { id: string }, TPayload>(
  { memberData, outbox, platform, session }: RuntimeContext,
  { route, upload, listUploads, applyChanges, ...tables }: MemberFeedDefinition<TRecord, TPayload>,
) {
  const cursors = createDocumentStorage(`${upload.type}-cursor`, feedCursorSchema);
  // Uploads and feed reads are serialized, so a response is never older than what is already stored.
  const enqueueRequest = createSerialQueue();
  const uploads = await outbox.openQueue<TPayload>({
    ...upload,
    sendPayload: (payload, sender) => enqueueRequest(() => upload.sendPayload(payload, sender)),
  });

  async function downloadChanges(): Promise<boolean> {
    const userId = session.getUserId();
    if (userId === null) return false;
    const cursor = await cursors.readDocument(memberData.getScope());
    const changes = await fetchFeedChanges<TRecord>(
      cursor ?? null,
      (query) => session.createUserApi(userId).request(route, { query }),
      platform.application.version,
    );
    const isCursorCurrent = changes.epoch === cursor?.epoch && changes.revision === cursor.revision;
    if (isCursorCurrent && changes.upserts.length === 0) return false;
    return uploads.runTransaction(async (transaction) => {
      if (transaction.ownerId !== userId) return false;
      await applyChanges(transaction, changes);
      await cursors.writeDocument(transaction, changes);
      return true;
    });
  }

  memberData.registerTables({
    ownerColumns: tables.ownerColumns,
    async prepareTransfer(source, userId) {
      await tables.prepareTransfer?.(source, userId);
      const target = uploads.joinTransaction({ sql: source.sql, ownerId: userId });
      const entries = await listUploads(source);
      for (const entry of entries) await target.addEntry(entry);
      await cursors.deleteDocument(source);
      // The transferred records are compared with a snapshot.
      if (entries.length > 0) await cursors.deleteDocument(target);
    },
    async prepareErasure(scope) {
      await tables.prepareErasure?.(scope);
      await cursors.deleteDocument(scope);
    },
  });

  return {
    uploads,
    /** Resolves to whether `applyChanges` ran. */
    downloadChanges: () => enqueueRequest(downloadChanges),
  };
}
