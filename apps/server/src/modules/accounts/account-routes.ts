import { userSchema } from '@guide/core/accounts';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { advanceItemVersion, readItemVersions } from '../../infrastructure/feeds';
import { createJsonStream, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { deleteAccount, hasDeletionRecord } from './account-deletion';
import { users } from './tables';
import { convertToUser, lockUser } from './users';

const getProfileDocument = (userId: string) => ({ name: 'profile', userId });

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(accountRoutes.getAccount, async ({ caller }) => ({
    user: caller,
    versions: await readItemVersions(database, getProfileDocument(caller.id)),
  }));

  router.registerRoute(
    accountRoutes.updateAccount,
    ({ caller, body: { version, ...fields } }) =>
      database.transaction(async (transaction) => {
        const user = convertToUser(await lockUser(transaction, caller.id));
        const document = getProfileDocument(user.id);
        for (const [id, value] of Object.entries(fields)) {
          if (!(await advanceItemVersion(transaction, document, { id, version }, clock))) continue;
          await transaction
            .update(users)
            .set({ [id]: value })
            .where(eq(users.id, user.id));
          Object.assign(user, { [id]: value });
        }
        return { user, versions: await readItemVersions(transaction, document) };
      }),
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(
    accountRoutes.exportAccount,
    async ({ caller, reply }) => {
      const sections = {
        exportedAt: formatTimestamp(clock.getTimeMs()),
        user: userSchema.parse(caller),
      };
      for (const module of context.modules)
        Object.assign(sections, await module.exportAccountData?.(caller.id, context));
      reply.type('application/json; charset=utf-8');
      return createJsonStream(sections);
    },
    { rateLimit: { maxCount: 10, windowMs: HOUR_MS } },
  );

  router.registerRoute(
    accountRoutes.deleteAccount,
    ({ caller }) => deleteAccount(caller.id, context),
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(authRoutes.getDeletionStatus, async ({ body }) => ({
    isDeleted: await hasDeletionRecord(database, body.userId),
  }));
}
