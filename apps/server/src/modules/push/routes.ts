import { notificationRoutes, type NotificationPreferences } from '@guide/core/notifications';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../database';
import type { Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { devices, notificationPreferences } from './tables';

export async function findPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreferences | null> {
  const { promoCategories, roadTypes } = notificationPreferences;
  const [preferences] = await database
    .select({ promoCategories, roadTypes })
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return preferences ?? null;
}

export function registerPushRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(notificationRoutes.getPreferences, async ({ caller }) => ({
    preferences: await findPreferences(database, caller.id),
  }));

  router.registerRoute(
    notificationRoutes.savePreferences,
    async ({ body, caller }) => {
      await database
        .insert(notificationPreferences)
        .values({ userId: caller.id, ...body })
        .onConflictDoUpdate({ target: notificationPreferences.userId, set: body });
    },
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(
    notificationRoutes.registerDevice,
    ({ params: { id }, body: { pushToken }, caller: { id: userId, sessionId } }) =>
      database.transaction(async (transaction) => {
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
