import { promotionRoutes as routes } from '@guide/core/contracts/promotions';
import { and, eq } from 'drizzle-orm';
import { createAuditedHandler, type ModeratorRequest } from '../../infrastructure/audit';
import { matchSearchWords, selectPage, type Transaction } from '../../infrastructure/database';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { placeView } from '../places';
import { recordRemoval } from '../submissions';
import { convertToPromotion, listOwnPromotions, selectLivePromotions } from './promotion-feed';
import { deletePromotions } from './promotion-writes';
import { promotions } from './tables';

async function removePromotion(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  const [promotion] = await deletePromotions(transaction, eq(promotions.id, id));
  if (!promotion) throw new ProblemError(409, 'already-decided', `Promotion ${id} is not live`);
  const { title, authorId } = promotion;
  await recordRemoval(transaction, { id, title, reason, ownerId: authorId }, clock);
  return { action: 'promotion.remove', reason, details: { name: title } };
}

export function registerPromotionRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(routes.listRecipientCounts, async ({ caller }) => ({
    promotions: (await listOwnPromotions(database, caller.id)).flatMap(({ id, recipientCount }) =>
      recipientCount === null ? [] : { id, recipientCount },
    ),
  }));

  router.registerRoute(
    routes.endPromotion,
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

  router.registerRoute(routes.listPromotions, async ({ query: { search, offset } }) => {
    const { id, title, description, validTo } = promotions;
    const isMatch = matchSearchWords(search, [title, description, placeView.name]);
    const matches = selectLivePromotions(database, isMatch);
    const { rows, ...page } = await selectPage(database, matches, [validTo, id], offset);
    return { ...page, promotions: rows.map(convertToPromotion) };
  });

  router.registerRoute(routes.removePromotion, createAuditedHandler(removePromotion, context));
}
