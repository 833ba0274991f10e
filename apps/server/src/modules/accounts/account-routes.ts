import { userSchema } from '@guide/core/accounts';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import { createJsonStream, type Router } from '../../infrastructure/http';
import { sortModulesByLock, type ServerContext } from '../../server-module';
import { users } from './tables';
import { lockUser } from './users';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(accountRoutes.getAccount, async ({ caller }) => ({ user: caller }));

  router.registerRoute(
    accountRoutes.updateAccount,
    async ({ caller, body }) => {
      if (Object.keys(body).length > 0)
        await database.update(users).set(body).where(eq(users.id, caller.id));
      return { user: { ...caller, ...body } };
    },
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
    ({ caller }) =>
      database.transaction(async (transaction) => {
        await lockUser(transaction, caller.id);
        for (const module of sortModulesByLock(context.modules))
          await module.deleteAccountData?.(transaction, caller.id, context);
        await anonymizeAuditTargets(transaction, 'member', [caller]);
        await transaction.delete(users).where(eq(users.id, caller.id));
      }),
    { allowsSuspendedCaller: true },
  );
}
