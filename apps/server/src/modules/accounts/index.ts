import type { ServerModule } from '../../server-module';
import { registerAccountRoutes } from './account-routes';
import { registerAuthRoutes } from './auth-routes';
import { registerMemberRoutes } from './member-routes';
import { pruneCredentialsJob } from './prune-credentials-job';
import { listSessions } from './sessions';

export { authenticateRequest } from './authenticate-request';
export { createApplyDeletionsCommand, listDeletionsCommand } from './deletion-commands';
export { getMailboxKey } from './mailbox';
export { createAppSession, sessionView } from './sessions';
export { setRoleCommand } from './set-role-command';
export { setSuspension, withdrawContributions } from './suspensions';
export {
  convertToUser,
  findOrCreateUser,
  grantBusinessRole,
  lockMailboxes,
  lockSession,
  lockUser,
  matchSameMailbox,
  userView,
  type UserRow,
} from './users';

export const accountsModule: ServerModule = {
  routeGroups: [registerAuthRoutes, registerAccountRoutes, registerMemberRoutes],
  jobs: [pruneCredentialsJob],
  exportAccountData: async (userId, { database }) => ({
    sessions: await listSessions(database, userId),
  }),
};
