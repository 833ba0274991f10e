import { randomUUID } from 'node:crypto';
import { memberRoutes } from '@guide/core/contracts/members';
import { roadEventModerationRoutes as routes } from '@guide/core/contracts/road-event-moderation';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { RoadEvent } from '@guide/core/road-events';
import type { RoadReviewContent } from '@guide/core/submissions';
import { DAY_MS, HOUR_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import {
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startTestServer,
} from '../../../test';
import { auditEntries } from '../../infrastructure/audit/tables';
import { getMailboxKey } from '../accounts';
import { submissions } from '../submissions/tables';
import { withEventLock } from './event-store';
import { createMemberWriter } from './group-commit';
import { createReportWrite } from './reports';
import { applyRoadReview } from './reviews';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });
const {
  createConfirmedReporter,
  createPosition,
  getTimestamp,
  sendReport,
  sendVote,
  getEvent,
  findInFeed,
  isInHistory,
} = createRoadEventClient(server);

/** Decides the event's only review, after checking its type. */
async function decideReview(
  { id }: RoadEvent,
  type: RoadReviewContent['type'],
  isApproved: boolean,
): Promise<void> {
  expect(
    await server.database.select().from(submissions).where(eq(submissions.subjectId, id)),
  ).toMatchObject([{ type }]);
  await withEventLock(server.database, (transaction) =>
    applyRoadReview(transaction, { type, roadEventId: id, isApproved }, server.clock),
  );
}

async function createCameraWithGoneMajority(): Promise<RoadEvent> {
  const { event } = await moderator.api.request(routes.saveFixedCamera, {
    params: { id: randomUUID() },
    body: { type: 'speedcam', ...createPosition() },
  });
  for (let index = 0; index < 4; index += 1) await sendVote(event, { voteType: 'gone' });
  server.clock.advanceTime(HOUR_MS);
  return event;
}

test('a reported fixed camera lasts 2 hours until it is approved', async () => {
  const event = await sendReport({ type: 'speedcam', isFixed: true });
  expect(event).toMatchObject({ isReviewed: false, validTo: getTimestamp(2 * HOUR_MS) });
  server.clock.advanceTime(DAY_MS);

  await decideReview(event, 'fixedCamera', true);

  expect(await findInFeed(event)).toEqual({ ...event, isReviewed: true, validTo: undefined });
});

test.each([
  { isApproved: true, expectedDayCount: 30 },
  { isApproved: false, expectedDayCount: 7 },
])(
  'a 30-day closure lasts $expectedDayCount days when isApproved is $isApproved',
  async ({ isApproved, expectedDayCount }) => {
    const event = await sendReport(
      { type: 'closure', validTo: getTimestamp(30 * DAY_MS) },
      await createConfirmedReporter(),
    );
    await decideReview(event, 'longClosure', isApproved);

    expect(await findInFeed(event)).toMatchObject({
      validTo: getTimestamp(expectedDayCount * DAY_MS),
    });
  },
);

test('a gone majority ends a fixed camera only when a moderator approves it', async () => {
  const event = await createCameraWithGoneMajority();
  expect(await findInFeed(event)).toMatchObject({ goneVotes: 4 });

  await decideReview(event, 'goneCamera', true);

  expect(await findInFeed(event)).toBeUndefined();
  expect(await isInHistory(event, getTimestamp(-1))).toBe(true);
});

test('rejecting a gone majority deletes its votes', async () => {
  const event = await createCameraWithGoneMajority();
  await decideReview(event, 'goneCamera', false);

  expect(await findInFeed(event)).toMatchObject({ goneVotes: 0 });
});

test('a moderator edits fixed cameras, and no other event', async () => {
  const camera = await sendReport({ type: 'speedcam', isFixed: true });
  const body = {
    type: 'superSpeedcam',
    subtype: 'averageSpeed',
    ...createPosition(),
    heading: 90,
    speedLimit: 70,
  } as const;
  const saveCamera = ({ id }: RoadEvent) =>
    moderator.api.request(routes.saveFixedCamera, { params: { id }, body });
  await saveCamera(camera);

  expect(await findInFeed(camera)).toEqual({
    ...camera,
    ...body,
    isReviewed: true,
    validTo: undefined,
  });
  expect(await getProblemCode(saveCamera(await sendReport()))).toBe('not-fixed-camera');
});

test('a rejection also applies to a camera that a moderator has edited', async () => {
  const camera = await sendReport({ type: 'speedcam', isFixed: true });
  await moderator.api.request(routes.saveFixedCamera, {
    params: { id: camera.id },
    body: { type: 'speedcam', ...createPosition() },
  });
  await decideReview(camera, 'fixedCamera', false);

  expect(await findInFeed(camera)).toMatchObject({ isReviewed: false, validTo: camera.validTo });
});

test('a removal happens once, shows its reason to the reporter, and can be undone', async () => {
  const member = await server.createMember();
  const event = await sendReport({ note: 'Szondáztatás' }, member);
  const input = { params: { id: event.id }, body: { reason: 'False report' } };

  const problemCodes = await Promise.all(
    [1, 2].map(() => getProblemCode(moderator.api.request(routes.removeEvent, input))),
  );

  expect(problemCodes.sort()).toEqual(['already-decided', null]);
  expect(await findInFeed(event)).toBeUndefined();
  expect(await isInHistory(event, getTimestamp())).toBe(false);
  expect(await getProblemCode(getEvent(event))).toBe('not-found');
  expect(await member.api.request(roadEventRoutes.listOwnEvents, {})).toMatchObject({
    events: [{ removalReason: 'False report' }],
  });
  expect(
    await moderator.api.request(routes.listEvents, {
      query: { status: 'removed', reporterId: member.user.id },
    }),
  ).toMatchObject({
    events: [{ note: 'Szondáztatás', reporter: { email: member.user.email } }],
  });

  await moderator.api.request(routes.restoreEvent, input);
  expect(await findInFeed(event)).toEqual(event);
  expect(
    await server.database
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.targetId, event.id))
      .orderBy(auditEntries.id),
  ).toMatchObject([
    { action: 'road-event.remove', actorId: moderator.user.id, reason: 'False report' },
    { action: 'road-event.restore' },
  ]);
});

test('a suspension withdraws reports and votes, and blocks new ones until the reinstatement', async () => {
  const member = await server.createMember();
  const [ownEvent, otherEvent] = [await sendReport({}, member), await sendReport()];
  for (const voter of [undefined, undefined, member])
    await sendVote(otherEvent, { voteType: 'gone' }, voter);
  const params = { id: member.user.id };

  await moderator.api.request(memberRoutes.suspendMember, { params, body: { reason: 'Spam' } });

  expect(await findInFeed(ownEvent)).toBeUndefined();
  expect(await findInFeed(otherEvent)).toMatchObject({ goneVotes: 2 });
  expect(await getProblemCode(sendReport({}, member))).toBe('account-suspended');
  await moderator.api.request(memberRoutes.reinstateMember, { params });
  expect(await getProblemCode(sendReport({}, member))).toBeNull();
});

test('a report that passed the access check before a suspension is rejected', async () => {
  const { user } = await server.createMember();
  await moderator.api.request(memberRoutes.suspendMember, {
    params: { id: user.id },
    body: { reason: 'Spam' },
  });
  const report = { id: randomUUID(), type: 'police', ...createPosition() } as const;
  const author = { id: user.id, mailboxKey: getMailboxKey(user.email) };
  const write = createReportWrite(report, author, server.clock.getTimeMs());

  await expect(createMemberWriter(server.context)(write)).rejects.toMatchObject({
    code: 'account-suspended',
  });
});
