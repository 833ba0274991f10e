import { EventEmitter, once } from 'node:events';
import { parkingRoutes } from '@guide/core/contracts/parking';
import { getEndPushTimeMs } from '@guide/core/parking';
import { formatTimestamp } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import { createRecordingPushGateway } from '../dev/recording-push-gateway';
import type { Database } from '../src/infrastructure/database';
import { createLogger } from '../src/infrastructure/logger';
import type { PushGateway, PushMessage } from '../src/infrastructure/push/push-gateway';
import { broadcastJob } from '../src/modules/promotions/broadcast';
import {
  createPromotionContent,
  publishContent,
  publishListing,
  registerDevice,
} from './business-fixtures';
import { createActiveParkingRecord } from './parking-record';
import { startTestServer } from './test-server';

async function insertSubscribers(database: Database, deviceCount: number): Promise<void> {
  await database.execute(sql`
    WITH new_users AS (
      INSERT INTO users (email, mailbox_key, created_at)
      SELECT 'subscriber-' || index || '@example.com', md5(index::text), now()
      FROM generate_series(1, ${deviceCount}) AS index
      RETURNING id
    ), new_preferences AS (
      INSERT INTO notification_preferences (user_id, promo_categories, muted_road_types)
      SELECT id, '{fashion}', '{}' FROM new_users
    ), new_sessions AS (
      INSERT INTO sessions (user_id, rotated_at, expires_at)
      SELECT id, now(), 'infinity' FROM new_users
      RETURNING id, user_id
    )
    INSERT INTO devices (id, user_id, session_id, push_token)
    SELECT gen_random_uuid(), user_id, id, 'token-' || id FROM new_sessions`);
  await database.execute(sql`ANALYZE users, devices, notification_preferences`);
}

/** Closes the connection that holds the broadcast lock, as the termination of its process would. */
async function terminateBroadcastConnection(database: Database): Promise<void> {
  await database.execute(sql`
    SELECT pg_terminate_backend(pid, 10000) FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE locktype = 'advisory' AND datname = current_database()`);
}

/**
 * Broadcasts a promotion to `deviceCount` devices and resolves to every message sent. Halfway, the
 * worker hangs after the gateway has accepted a chunk. A parking warning is sent meanwhile. The
 * worker then loses its connection, and the next scheduled run resumes the broadcast.
 */
export async function runInterruptedBroadcast(deviceCount: number): Promise<PushMessage[]> {
  const recorder = createRecordingPushGateway();
  const workerEvents = new EventEmitter();
  const push: PushGateway = {
    ...recorder,
    async sendMessages(messages) {
      const tickets = await recorder.sendMessages(messages);
      const isHalfway = recorder.messages.length >= deviceCount / 2;
      if (isHalfway && workerEvents.emit('blocked')) await once(workerEvents, 'released');
      return tickets;
    },
  };
  const server = await startTestServer({ gateways: { push }, logger: createLogger('silent') });
  let blockedWorker: Promise<void> | undefined;
  try {
    const [owner, driver] = [await server.createMember(), await server.createMember()];
    const moderator = await server.createMember({ role: 'moderator' });
    const { id: deviceId } = await registerDevice(driver);
    await insertSubscribers(server.database, deviceCount);
    await publishContent(
      owner,
      moderator,
      createPromotionContent(await publishListing(owner, moderator)),
    );

    blockedWorker = server.runDueJobs();
    await once(workerEvents, 'blocked');
    const record = createActiveParkingRecord(server.clock.getTimeMs());
    await driver.api.request(parkingRoutes.saveSession, { body: { deviceId, record } });
    server.clock.setTime(formatTimestamp(getEndPushTimeMs(record) ?? Number.NaN));
    await server.runDueJobs();
    // A scheduled run must not send while the first worker holds the lock.
    await broadcastJob.runJob({}, server.context);

    await terminateBroadcastConnection(server.database);
    await broadcastJob.runJob({}, server.context);
    await server.runDueJobs();
    return [...recorder.messages];
  } finally {
    workerEvents.emit('released');
    await blockedWorker;
    await server.stopServer();
  }
}
