import { parkingRoutes } from '@guide/core/contracts/parking';
import { mergeParkingRecords, type ParkingRecord, type ParkingSession } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { loadDeviceId } from '../../../storage/device-id';
import type { OwnerScope } from '../../../storage/owner-scope';
import { openMemberFeed } from '../../../sync/member-feed';
import {
  detachUnresolvedSession,
  migrateParkingTables,
  NO_LIMIT,
  readRecords,
  readSessions,
  writeRecords,
  writeSession,
} from './session-table';

const DOWNLOAD_INTERVAL_MS = 15 * MINUTE_MS;

export type SessionRepository = Awaited<ReturnType<typeof openSessionRepository>>;

export async function openSessionRepository(
  context: RuntimeContext,
  handleDownload: () => Promise<void>,
) {
  const { userDatabase, memberData, platform, sync } = context;
  await migrateParkingTables(userDatabase);
  const deviceId = await loadDeviceId(userDatabase, platform.createUuid);

  async function listUploads(scope: OwnerScope) {
    const sessions = new Set<ParkingRecord>(
      (await readSessions(scope)).flatMap((session) => session ?? []),
    );
    return mergeParkingRecords([...sessions, ...(await readRecords(scope))]).map((record) => ({
      id: record.id,
      payload: { record, deviceId: sessions.has(record) ? deviceId : undefined },
    }));
  }

  const { uploads, downloadChanges } = await openMemberFeed(context, {
    route: parkingRoutes.listSessionChanges,
    upload: {
      type: 'parking-session',
      // This schema drops the properties that stay on the device.
      payloadSchema: parkingRoutes.saveSession.body,
      isSentAfterSignOut: true,
      sendPayload: (body, { api, userId, isSignedIn }) =>
        isSignedIn
          ? api.request(parkingRoutes.saveSession, { body })
          : api.request(parkingRoutes.updateSessionAfterSignOut, {
              body: { record: body.record, deviceId, userId },
            }),
    },
    ownerColumns: { parking_sessions: 'user_id', parking_records: 'owner_id' },
    prepareErasure: detachUnresolvedSession,
    listUploads,
    async applyChanges(transaction, { isReset, upserts, skippedIds }) {
      await writeRecords(transaction, upserts);
      if (!isReset) return;
      const serverVersions = new Map(upserts.map(({ id, version }) => [id, version]));
      for (const entry of await listUploads(transaction)) {
        const isLost = entry.payload.record.version > (serverVersions.get(entry.id) ?? -1);
        if (isLost && !skippedIds?.includes(entry.id)) await transaction.addEntry(entry, 'IGNORE');
      }
    },
  });

  async function synchronizeHistory(): Promise<void> {
    if (await downloadChanges()) await handleDownload();
  }
  sync.registerTask({ intervalMs: DOWNLOAD_INTERVAL_MS, synchronizeData: synchronizeHistory });

  /** Lists the current owner's sessions that this device started, the latest first. */
  async function listSessions(limit = NO_LIMIT): Promise<ParkingSession[]> {
    // An unresolved session belongs to the phone's SIM, so it stays visible to whoever uses the app.
    const rows = await readSessions(memberData.getScope(), { includesAnyUnresolved: true, limit });
    const sessions = rows.flatMap((session) => session ?? []);
    const unreadableCount = rows.length - sessions.length;
    if (unreadableCount === 0) return sessions;

    // An unreadable row must neither fail the launch nor count towards `limit`.
    if (limit !== NO_LIMIT) return (await listSessions()).slice(0, limit);
    platform.reportError(new Error(`parking_sessions has ${unreadableCount} unreadable rows`));
    return sessions;
  }

  return {
    listSessions,
    synchronizeHistory,
    /** False for a session that outlived its member's sign-out or deletion. */
    isLatestOwnSession: async (sessionId: string) =>
      (await readSessions(memberData.getScope(), { limit: 1 }))[0]?.id === sessionId,
    /** Adds the sessions of the member's other devices to those of `listSessions`. */
    listHistory: async () =>
      mergeParkingRecords(
        (await Promise.all([listSessions(), readRecords(memberData.getScope())])).flat(),
      ),
    /** Also queues the upload of a member's session. */
    saveSession: (session: ParkingSession) =>
      uploads.runTransaction(async (transaction) => {
        const ownerId = await writeSession(transaction, session);
        if (ownerId === null) return;
        await uploads
          .joinTransaction({ sql: transaction.sql, ownerId })
          .addEntry({ id: session.id, payload: { record: session, deviceId } });
      }),
  };
}
