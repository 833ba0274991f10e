import { promotionRoutes } from '@guide/core/promotions';
import { and, eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit';
import { ProblemError, type Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { recordRemoval } from '../moderation';
import { listLivePromotions } from './promotion-feed';
import { deletePromotions } from './promotion-writes';
import { promotions } from './tables';

export function registerPromotionRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(
    promotionRoutes.endPromotion,
    ({ params: { id }, caller }) =>
      database.transaction(async (transaction) => {
        await deletePromotions(
          transaction,
          and(eq(promotions.id, id), eq(promotions.authorId, caller.id)),
        );
        if ((await transaction.$count(promotions, eq(promotions.id, id))) > 0) {
          throw new ProblemError(403, 'not-owner', `The caller does not own promotion ${id}`);
        }
      }),
    { allowsSuspendedCaller: true },
  );

  router.registerRoute(promotionRoutes.listPromotions, async () => ({
    promotions: await listLivePromotions(database),
  }));

  router.registerRoute(
    promotionRoutes.removePromotion,
    ({ params: { id }, body: { reason }, caller }) =>
      database.transaction(async (transaction) => {
        const [promotion] = await deletePromotions(transaction, eq(promotions.id, id));
        if (!promotion) throw new ProblemError(404, 'not-found', `Promotion ${id} does not exist`);
        const { title, authorId } = promotion;
        await recordRemoval(transaction, { id, title, reason, ownerId: authorId }, clock);
        await recordAuditEntry(
          transaction,
          {
            actorId: caller.id,
            action: 'promotion.remove',
            targetId: id,
            reason,
            details: { name: title },
          },
          clock,
        );
      }),
  );
}
