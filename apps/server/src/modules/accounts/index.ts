import { formatTimestamp } from '@guide/core/time';
import { lte } from 'drizzle-orm';
import { defineCronJob } from '../../infrastructure/jobs';
import type { ServerModule } from '../../server-module';
import { registerAccountRoutes } from './account-routes';
import { registerAuthRoutes } from './auth-routes';
import { registerMemberRoutes } from './member-routes';
import { listSessions } from './sessions';
import { sessions, signInCodes, suspendedMailboxes } from './tables';

export { authenticateRequest } from './authenticate-request';
export { createAppSession } from './sessions';
export { setRoleCommand } from './set-role-command';
export { findOrCreateUser, lockUser } from './users';

const pruneCredentialsJob = defineCronJob(
  'prune-credentials',
  '17 * * * *',
  async ({ database, clock }) => {
    const now = formatTimestamp(clock.getTimeMs());
    for (const table of [sessions, signInCodes, suspendedMailboxes])
      await database.delete(table).where(lte(table.expiresAt, now));
  },
);

export const accountsModule: ServerModule = {
  registerRoutes(router, context) {
    registerAuthRoutes(router, context);
    registerAccountRoutes(router, context);
    registerMemberRoutes(router, context);
  },
  jobs: [pruneCredentialsJob],
  exportAccountData: async (userId, { database }) => ({
    sessions: await listSessions(database, userId),
  }),
};
