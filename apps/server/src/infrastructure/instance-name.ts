import { sql } from 'drizzle-orm';
import type { Settings } from '../settings';
import type { Database } from './database';
import { createKeyedHash } from './keyed-hash';

const INSTANCE_NAME_PREFIX = 'guide-server key=';

/** Returns the `application_name` of a running instance, which identifies its `CARD_ENCRYPTION_KEY`. */
export function getInstanceName({
  cardEncryptionKey,
}: Pick<Settings, 'cardEncryptionKey'>): string {
  const keyHash = createKeyedHash(cardEncryptionKey.toString('base64'), 'instance-name');
  return INSTANCE_NAME_PREFIX + keyHash.slice(0, 12);
}

/** Counts the running instances, each by its feed connection, that encrypt with another key. */
export async function countInstancesWithOtherKey(
  database: Database,
  settings: Pick<Settings, 'cardEncryptionKey'>,
): Promise<number> {
  const hasOtherKey = sql`datname = current_database()
    AND starts_with(application_name, ${INSTANCE_NAME_PREFIX})
    AND application_name <> ${getInstanceName(settings)}`;
  return await database.$count(sql`pg_stat_activity`, hasOtherKey);
}
