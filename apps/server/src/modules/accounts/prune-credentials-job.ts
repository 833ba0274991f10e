import { formatTimestamp } from '@guide/core/time';
import { lte } from 'drizzle-orm';
import { defineCronJob } from '../../infrastructure/jobs';
import { sessions, signInCodes, suspendedMailboxes } from './tables';

export const pruneCredentialsJob = defineCronJob(
  'prune-credentials',
  '17 * * * *',
  async ({ database, clock }) => {
    const now = formatTimestamp(clock.getTimeMs());
    for (const table of [sessions, signInCodes, suspendedMailboxes])
      await database.delete(table).where(lte(table.expiresAt, now));
  },
);
