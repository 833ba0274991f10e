import { notificationRoutes } from '@guide/core/contracts/notifications';
import { and, eq, or, sql } from 'drizzle-orm';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { sessions, users } from '../accounts/tables';
import { changePreference, getPreferences } from './preferences';
import { devices } from './tables';

export function registerPushRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(notificationRoutes.getPreferences, ({ caller }) =>
    getPreferences(database, caller.id),
  );

  router.registerRoute(
    notificationRoutes.changePreference,
    ({ body, caller }) =>
      database.transaction(async (transaction) => {
        await changePreference(transaction, caller.id, body);
        return getPreferences(transaction, caller.id);
      }),
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(
    notificationRoutes.registerDevice,
    ({ params: { id }, body: { pushToken }, caller: { id: userId, sessionId } }) =>
      database.transaction(async (transaction) => {
        // `lockUser` would answer 404 after an account deletion, where the client needs the 401.
        await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
        const [session] = await transaction
          .select()
          .from(sessions)
          .where(eq(sessions.id, sessionId))
          .for('key share');
        if (!session) throw new ProblemError(401, 'unauthorized', 'The session has ended');

        // A reinstall keeps the token, a token rotation the id, and an account switch both.
        const sharesIdentifier = or(
          eq(devices.id, id),
          eq(devices.pushToken, pushToken),
          eq(devices.sessionId, sessionId),
        );
        const isOutdated = sql`(${devices.id}, ${devices.pushToken}, ${devices.sessionId}) <> (${id}, ${pushToken}, ${sessionId})`;
        await transaction.delete(devices).where(and(sharesIdentifier, isOutdated));
        await transaction
          .insert(devices)
          .values({ id, userId, sessionId, pushToken })
          .onConflictDoNothing();
      }),
    { allowsSuspendedCaller: true },
  );
}
