import { placeModerationRoutes as routes } from '@guide/core/contracts/place-moderation';
import { extractListing, type PlaceContent } from '@guide/core/places';
import type { Clock } from '@guide/core/time';
import { recordAuditEntry, type ModeratorAction } from '../../infrastructure/audit';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import {
  convertToPlace,
  createPlace,
  findPlace,
  getPlaceVersion,
  isClaimed,
  placeFeed,
  revertTransfer,
} from '../places';
import { endPromotions } from '../promotions';
import { recordRemoval, recordRestoration, recordRevocation } from '../submissions';
import { assertEventNotEnded, assertListingReferences } from './check-content';
import { editPlace } from './publish-content';
import { listChangedFields } from './rebase-content';

async function getPlace(executor: SqlExecutor, id: string) {
  const row = await findPlace(executor, id);
  if (!row) throw createNotFoundError('Place', id);
  return row;
}

async function savePlace(
  transaction: Transaction,
  action: ModeratorAction,
  { expectedVersion, ...content }: PlaceContent & { expectedVersion?: string },
  clock: Clock,
): Promise<void> {
  const id = action.targetId;
  await lockFeed(transaction, placeFeed);
  const row = await (expectedVersion ? getPlace : findPlace)(transaction, id);
  if (row && expectedVersion && expectedVersion !== getPlaceVersion(row))
    throw new ProblemError(409, 'record-changed', `expectedVersion of place ${id} is outdated`);
  if (content.event) assertEventNotEnded(content.event, clock);
  await assertListingReferences(transaction, content, { authorId: action.actorId, place: row });

  const { name, discountPercent = null, carPark = null, event = null } = content;
  const values = { ...content, id, discountPercent, carPark, event, isEditedByModerator: true };
  if (!row) {
    await createPlace(transaction, { ...values, source: 'provider' }, clock);
    const entry = { ...action, action: 'place.create', details: { name } };
    return recordAuditEntry(transaction, entry, clock);
  }
  // An event that ended while it was being extended returns.
  const status = row.status === 'removed' ? row.status : 'live';
  await editPlace(transaction, { ...values, status }, clock);
  const place = convertToPlace(row);
  const changedFields = listChangedFields<PlaceContent>(
    { ...extractListing(place), carPark: place.carPark, event: place.event },
    content,
  );
  const entry = { ...action, action: 'place.update', details: { name, changedFields } };
  return recordAuditEntry(transaction, entry, clock);
}

/** A `null` reason restores the place. */
async function setRemovalReason(
  transaction: Transaction,
  action: ModeratorAction,
  reason: string | null,
  clock: Clock,
): Promise<void> {
  const isRemoval = reason !== null;
  await lockFeed(transaction, placeFeed);
  const { id, name, ownerId, status } = await getPlace(transaction, action.targetId);
  if (status !== (isRemoval ? 'live' : 'removed'))
    throw new ProblemError(409, 'already-decided', `Place ${id} is already ${status}`);

  await editPlace(
    transaction,
    {
      id,
      status: isRemoval ? 'removed' : 'live',
      removalReason: reason,
      isEditedByModerator: true,
    },
    clock,
  );
  if (isRemoval) await recordRemoval(transaction, { id, title: name, reason, ownerId }, clock);
  else await recordRestoration(transaction, id);
  await recordAuditEntry(
    transaction,
    { ...action, action: isRemoval ? 'place.remove' : 'place.restore', reason, details: { name } },
    clock,
  );
}

async function revokeClaim(
  transaction: Transaction,
  action: ModeratorAction,
  { ownerId, reason }: { ownerId: string; reason: string },
  clock: Clock,
): Promise<void> {
  await lockFeed(transaction, placeFeed);
  const row = await getPlace(transaction, action.targetId);
  const { id, name } = row;
  if (row.ownerId !== ownerId || !isClaimed(row))
    throw new ProblemError(
      409,
      'already-decided',
      `ownerId ${ownerId} has no claim on place ${id}`,
    );

  await endPromotions(transaction, 'placeId', id);
  await revertTransfer(transaction, row);
  await recordRevocation(transaction, { id, title: name, reason, ownerId }, clock);
  const entry = { ...action, action: 'place.revoke-claim', reason, details: { name } };
  await recordAuditEntry(transaction, entry, clock);
}

export function registerPlaceEditRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(routes.getPlace, async ({ params }) => {
    const row = await getPlace(database, params.id);
    return { place: convertToPlace(row), version: getPlaceVersion(row) };
  });

  router.registerRoute(routes.savePlace, ({ params, body, caller }) =>
    database.transaction((transaction) =>
      savePlace(transaction, { actorId: caller.id, targetId: params.id }, body, clock),
    ),
  );

  router.registerRoute(routes.removePlace, ({ params, body: { reason }, caller }) =>
    database.transaction((transaction) =>
      setRemovalReason(transaction, { actorId: caller.id, targetId: params.id }, reason, clock),
    ),
  );

  router.registerRoute(routes.restorePlace, ({ params, caller }) =>
    database.transaction((transaction) =>
      setRemovalReason(transaction, { actorId: caller.id, targetId: params.id }, null, clock),
    ),
  );

  router.registerRoute(routes.revokeClaim, ({ params, body, caller }) =>
    database.transaction((transaction) =>
      revokeClaim(transaction, { actorId: caller.id, targetId: params.id }, body, clock),
    ),
  );
}
