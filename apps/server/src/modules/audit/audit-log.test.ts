import { randomUUID } from 'node:crypto';
import type { RouteDefinition, RouteInput } from '@guide/core/api';
import { auditRoutes } from '@guide/core/contracts/audit';
import { cardProgramRoutes, cardRequestRoutes } from '@guide/core/contracts/club';
import { contributorRoutes } from '@guide/core/contracts/contributors';
import { importRoutes } from '@guide/core/contracts/imports';
import { memberRoutes } from '@guide/core/contracts/members';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { parkingModerationRoutes, parkingRoutes } from '@guide/core/contracts/parking';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { afterAll, assert, expect, it } from 'vitest';
import {
  createListing,
  createPromotionContent,
  createRoadEventClient,
  listPublicRecords,
  loadSampleDataset,
  publishContent,
  publishListing,
  rejectSubmission,
  requestCard,
  previewImport,
  startTestServer,
  submitContent,
} from '../../../test';
import { getMailboxKey } from '../accounts';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });

async function listEntries(query: RouteInput<typeof auditRoutes.listEntries>['query'] = {}) {
  return (await moderator.api.request(auditRoutes.listEntries, { query })).entries;
}

function prepareAction<TRoute extends RouteDefinition>(
  route: TRoute,
  input: NoInfer<RouteInput<TRoute>>,
  expectedTargetName: unknown,
) {
  return { route, expectedTargetName, sendRequest: () => moderator.api.request(route, input) };
}

async function prepareActions() {
  const member = await server.createMember();
  const { email } = member.user;
  const listing = createListing();
  const place = { params: { id: await publishListing(member, moderator) } };
  const placeId = await publishListing(await server.createMember(), moderator);
  await publishContent(member, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
  const promotionContent = createPromotionContent(place.params.id, { title: 'Vásár' });
  const promotion = { params: { id: await submitContent(member, promotionContent) } };
  const { id: eventId, lat, lon, street } = await createRoadEventClient(server).sendReport();
  const event = { params: { id: eventId }, body: { reason: 'Checked' } };
  const streetName: unknown = expect.stringContaining(street);
  const [zone] = await listPublicRecords(server, parkingRoutes.listZoneChanges);
  assert(zone);
  const zoneName = `${zone.code}, ${zone.city}`;
  const params = { id: randomUUID() };
  await requestCard(member, params.id);
  const day = { params: { id: '2099-12-12' } };
  const body = { reason: 'Checked' };
  const program = { name: 'Klub', description: '', color: '#14603C' };
  const importParams = await previewImport(server, moderator.api, 'depots', [
    'name,lat,lon',
    'Depot,47.5,19',
  ]);

  return [
    prepareAction(
      moderationRoutes.decideItem,
      { ...promotion, body: { status: 'approved' } },
      'Vásár',
    ),
    prepareAction(promotionRoutes.removePromotion, { ...promotion, body }, 'Vásár'),
    prepareAction(placeModerationRoutes.savePlace, { ...place, body: listing }, listing.name),
    prepareAction(placeModerationRoutes.removePlace, { ...place, body }, listing.name),
    prepareAction(placeModerationRoutes.restorePlace, place, listing.name),
    prepareAction(
      placeModerationRoutes.revokeClaim,
      { params: { id: placeId }, body: { ...body, ownerId: member.user.id } },
      listing.name,
    ),
    prepareAction(roadEventModerationRoutes.removeEvent, event, streetName),
    prepareAction(roadEventModerationRoutes.restoreEvent, event, streetName),
    prepareAction(
      roadEventModerationRoutes.saveFixedCamera,
      { params, body: { type: 'speedcam', lat, lon } },
      streetName,
    ),
    prepareAction(
      parkingModerationRoutes.saveZone,
      { params: { id: zone.id }, body: zone },
      zoneName,
    ),
    prepareAction(parkingModerationRoutes.removeZone, { params: { id: zone.id } }, zoneName),
    prepareAction(
      parkingModerationRoutes.saveSwappedDay,
      { ...day, body: { isWorkingDay: true } },
      day.params.id,
    ),
    prepareAction(parkingModerationRoutes.removeSwappedDay, day, day.params.id),
    prepareAction(
      parkingModerationRoutes.saveCalendarYear,
      { params: { id: '2027' }, body: { isComplete: true } },
      '2027',
    ),
    prepareAction(cardProgramRoutes.saveProgram, { params, body: program }, program.name),
    prepareAction(cardProgramRoutes.deleteProgram, { params }, program.name),
    prepareAction(cardRequestRoutes.exportRequests, { body: {} }, null),
    prepareAction(
      cardRequestRoutes.decideRequest,
      { params, body: { status: 'rejected', ...body } },
      'Test Member',
    ),
    prepareAction(
      importRoutes.confirmImport,
      { params: importParams, body: { force: false } },
      'depots',
    ),
    prepareAction(
      contributorRoutes.acceptActivity,
      { body: { keys: [getMailboxKey(email)] } },
      email,
    ),
    prepareAction(
      contributorRoutes.undoContributions,
      { body: { memberIds: [member.user.id], shouldSuspend: false, ...body } },
      email,
    ),
    prepareAction(memberRoutes.suspendMember, { params: { id: member.user.id }, body }, email),
    prepareAction(memberRoutes.reinstateMember, { params: { id: member.user.id } }, email),
  ];
}

it("records every write in the route table that needs the moderator role, with its target's name", async () => {
  const actions = await prepareActions();
  const coveredRoutes: RouteDefinition[] = actions.map(({ route }) => route);
  const uncoveredRoutes = server.routeTable
    .flatMap(({ definition }) => definition ?? [])
    .filter(({ access, method }) => access === 'moderator' && method !== 'GET')
    .filter((route) => !coveredRoutes.includes(route));
  // A preview changes nothing.
  expect(uncoveredRoutes.map(({ path }) => path)).toEqual([importRoutes.uploadImport.path]);

  for (const { route, expectedTargetName, sendRequest } of actions) {
    const previousCount = (await listEntries()).length;
    await sendRequest();
    expect
      .soft((await listEntries()).slice(0, -previousCount), `${route.method} ${route.path}`)
      .toMatchObject([{ actorEmail: moderator.user.email, targetName: expectedTargetName }]);
  }
});

it('finds entries by target, reason and type', async () => {
  const listing = createListing({ name: 'Őzike Játékbolt' });
  const id = await submitContent(await server.createMember(), { type: 'listing', listing });
  await rejectSubmission(moderator, id, 'Hiányos cím');

  expect(await listEntries({ search: 'ozike hianyos', targetType: 'submission' })).toMatchObject([
    { targetId: id },
  ]);
  expect(await listEntries({ search: 'ozike', targetType: 'member' })).toEqual([]);
});
