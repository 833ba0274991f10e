import { isDeepStrictEqual } from 'node:util';
import { placeModerationRoutes as routes } from '@guide/core/contracts/place-moderation';
import { extractListing, listChangedFields, type PlaceContent } from '@guide/core/places';
import type { Clock } from '@guide/core/time';
import { createAuditedHandler, type ModeratorRequest } from '../../infrastructure/audit';
import { assertExpectedVersion } from '../../infrastructure/content-version';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import {
  convertToPlace,
  createPlace,
  findPlace,
  getPlaceVersion,
  placeFeed,
  recordCorrection,
} from '../places';
import { recordRemoval, recordRestoration, recordRevocation } from '../submissions';
import { assertEventNotEnded, assertListingReferences } from './check-content';
import { editPlace } from './publish-content';
import { undoClaim } from './transfer-listing';

async function getPlace(executor: SqlExecutor, id: string) {
  const row = await findPlace(executor, id);
  if (!row) throw createNotFoundError('Place', id);
  return row;
}

async function savePlace(
  transaction: Transaction,
  request: ModeratorRequest<{ body: PlaceContent & { expectedVersion?: string } }>,
  { clock }: ServerContext,
) {
  const { id } = request.params;
  const { expectedVersion, ...content } = request.body;
  await lockFeed(transaction, placeFeed);
  const row = await findPlace(transaction, id);
  assertExpectedVersion(expectedVersion, {
    name: 'Place',
    id,
    version: row && getPlaceVersion(row),
  });
  if (content.event) assertEventNotEnded(content.event, clock);
  await assertListingReferences(transaction, content, { authorId: request.caller.id, place: row });
  // A moderator who moves the pin has located the venue.
  if (row?.lat !== content.lat || row.lon !== content.lon)
    delete content.event?.isPositionApproximate;

  const { name, discountPercent = null, carPark = null, event = null } = content;
  const values = { ...content, id, discountPercent, carPark, event, isEditedByModerator: true };
  if (!row) {
    await createPlace(transaction, { ...values, source: 'provider' }, clock);
    return { action: 'place.create', details: { name } };
  }
  // An event that ended while it was being extended returns.
  const status = row.status === 'removed' ? row.status : 'live';
  await editPlace(transaction, { ...values, status, claims: recordCorrection(row, values) }, clock);
  const place = convertToPlace(row);
  const changedFields = [
    ...listChangedFields(extractListing(place), content),
    ...(['carPark', 'event'] as const).filter(
      (field) => !isDeepStrictEqual(place[field], content[field]),
    ),
  ];
  return { action: 'place.update', details: { name, changedFields } };
}

/** A `null` reason restores the place. Resolves to its row before the change. */
async function setRemovalReason(
  transaction: Transaction,
  id: string,
  removalReason: string | null,
  clock: Clock,
) {
  const status = removalReason === null ? 'live' : 'removed';
  await lockFeed(transaction, placeFeed);
  const row = await getPlace(transaction, id);
  if (row.status === status || row.status === 'retired')
    throw new ProblemError(409, 'already-decided', `Place ${id} is already ${row.status}`);
  const changes = { removalReason, isRemovalDismissed: false, isEditedByModerator: true };
  await editPlace(transaction, { ...changes, id, status }, clock);
  return row;
}

async function removePlace(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  const { name, ownerId } = await setRemovalReason(transaction, id, reason, clock);
  await recordRemoval(transaction, { id, title: name, reason, ownerId }, clock);
  return { action: 'place.remove', reason, details: { name } };
}

async function restorePlace(
  transaction: Transaction,
  { params: { id } }: ModeratorRequest,
  { clock }: ServerContext,
) {
  const { name } = await setRemovalReason(transaction, id, null, clock);
  await recordRestoration(transaction, id);
  return { action: 'place.restore', details: { name } };
}

async function revokeClaim(
  transaction: Transaction,
  { params: { id }, body }: ModeratorRequest<{ body: { ownerId: string; reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, placeFeed);
  const row = await getPlace(transaction, id);
  if (row.ownerId !== body.ownerId || !row.claims) {
    const detail = `ownerId ${body.ownerId} has no claim on place ${id}`;
    throw new ProblemError(409, 'already-decided', detail);
  }
  await undoClaim(transaction, row, body.ownerId, clock);
  await recordRevocation(transaction, { id, title: row.name, ...body }, clock);
  return { action: 'place.revoke-claim', reason: body.reason, details: { name: row.name } };
}

export function registerPlaceEditRoutes(router: Router, context: ServerContext): void {
  router.registerRoute(routes.getPlace, async ({ params }) => {
    const row = await getPlace(context.database, params.id);
    return { place: convertToPlace(row), version: getPlaceVersion(row) };
  });
  router.registerRoute(routes.savePlace, createAuditedHandler(savePlace, context));
  router.registerRoute(routes.removePlace, createAuditedHandler(removePlace, context));
  router.registerRoute(routes.restorePlace, createAuditedHandler(restorePlace, context));
  router.registerRoute(routes.revokeClaim, createAuditedHandler(revokeClaim, context));
}
