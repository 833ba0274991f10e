import { notificationRoutes } from '@guide/core/contracts/notifications';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockSession } from '../accounts';
import { changePreference, readPreferenceDocument } from './preferences';
import { devices } from './tables';

export function registerPushRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(notificationRoutes.getPreferences, ({ caller }) =>
    readPreferenceDocument(database, caller.id),
  );

  router.registerRoute(
    notificationRoutes.changePreference,
    ({ body, caller }) =>
      database.transaction(async (transaction) => {
        await changePreference(transaction, caller.id, body, clock);
        return readPreferenceDocument(transaction, caller.id);
      }),
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(
    notificationRoutes.registerDevice,
    ({ params: { id }, body: { pushToken }, caller }) =>
      database.transaction(async (transaction) => {
        const { id: userId, sessionId } = caller;
        await lockSession(transaction, caller);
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
