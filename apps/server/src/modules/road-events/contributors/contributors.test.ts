import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { contributorRoutes, type ContributorGroup } from '@guide/core/contracts/contributors';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import {
  roadEventModerationRoutes,
  type RoadEventFilter,
} from '@guide/core/contracts/road-event-moderation';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { RoadEvent, RoadEventReport } from '@guide/core/road-events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  approveSubmission,
  createListing,
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startTestServer,
  submitContent,
  type TestMember,
} from '../../../../test';
import { expireEventsJob } from '../expire-events-job';
import { pruneContributorsJob } from './deleted-contributors';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const { createConfirmedReporter, createPosition, getTimestamp, sendReport, sendVote, findInFeed } =
  createRoadEventClient(server);
let moderator: TestMember;

async function advanceTime(durationMs: number): Promise<void> {
  server.clock.advanceTime(durationMs);
  for (const job of [expireEventsJob, pruneContributorsJob])
    await job.runJob(undefined, server.context);
}

beforeEach(async () => {
  // Expires the flags of the previous test.
  await advanceTime(31 * DAY_MS);
  moderator = await server.createMember({ role: 'moderator' });
});

const repeatTask = <TResult>(length: number, task: () => Promise<TResult>) =>
  Promise.all(Array.from({ length }, () => task()));
const deleteAccount = ({ api }: TestMember) => api.request(accountRoutes.deleteAccount, {});
const reportClosure = (member?: TestMember, report?: Partial<RoadEventReport>) =>
  sendReport({ type: 'closure', validTo: getTimestamp(7 * DAY_MS), ...report }, member);
const moderateEvent = (action: 'removeEvent' | 'restoreEvent', { id }: RoadEvent) =>
  moderator.api.request(roadEventModerationRoutes[action], {
    params: { id },
    body: { reason: 'Checked' },
  });
const undoGroup = (group: ContributorGroup, shouldSuspend = true) =>
  moderator.api.request(contributorRoutes.undoContributions, {
    body: { ...group, reason: 'Abuse', shouldSuspend },
  });
const listFlagged = async () =>
  (await moderator.api.request(contributorRoutes.listUnusualActivity, {})).contributors;
const listContributors = async ({ id }: RoadEvent) =>
  (await moderator.api.request(contributorRoutes.listEventContributors, { params: { id } }))
    .contributors;
const listEvents = async (query: RoadEventFilter) =>
  (await moderator.api.request(roadEventModerationRoutes.listEvents, { query })).events;

async function voteGone(
  event: RoadEvent,
  voters: (TestMember | undefined)[] = Array(3).fill(undefined),
) {
  await Promise.all(voters.map((voter) => sendVote(event, { voteType: 'gone' }, voter)));
}

async function findReview({ id }: RoadEvent) {
  const { items } = await moderator.api.request(moderationRoutes.listQueue, { query: {} });
  return items.find(({ roadEvent }) => roadEvent?.id === id);
}

describe('a member without a confirmed report', () => {
  test.each([
    ['closure', 3 * HOUR_MS, 7 * DAY_MS],
    ['roadworks', DAY_MS, 30 * DAY_MS],
  ] as const)(
    'publishes a %s at once, for %i ms until it is confirmed',
    async (type, provisionalMs, unreviewedMs) => {
      const [member, voter] = await repeatTask(2, () => server.createMember());
      const [validTo, unreviewedEnd] = [getTimestamp(1800 * DAY_MS), getTimestamp(unreviewedMs)];
      const event = await sendReport({ type, validTo }, member);
      expect(await findInFeed(event)).toMatchObject({
        validTo: getTimestamp(provisionalMs),
        pendingValidTo: validTo,
        needsConfirmation: true,
      });

      expect(await sendVote(event, { voteType: 'confirm' }, voter)).not.toHaveProperty(
        'needsConfirmation',
      );
      expect(await sendVote(event, { voteType: 'gone' }, voter)).toMatchObject({
        validTo: unreviewedEnd,
      });
      expect(await sendReport({ type, validTo }, member)).toMatchObject({ validTo: unreviewedEnd });
    },
  );

  test('gains nothing from the earlier confirmations of an event, or from repeating one', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    const event = await reportClosure(undefined, { ...position, validTo: getTimestamp(HOUR_MS) });
    await sendVote(event, { voteType: 'confirm' });
    await advanceTime(10 * MINUTE_MS);
    const provisionalEnd = { validTo: getTimestamp(3 * HOUR_MS) };

    expect(await reportClosure(member, position)).toMatchObject(provisionalEnd);
    await sendVote(event, { voteType: 'confirm' });
    expect(await reportClosure(member)).toMatchObject(provisionalEnd);
  });

  test('cannot chain closures, whether planned or repeated', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    await reportClosure(member, position);
    const plannedEvent = await reportClosure(member, {
      ...position,
      validFrom: getTimestamp(3 * HOUR_MS),
    });
    await advanceTime(3 * HOUR_MS);
    const repeatedEvent = await reportClosure(member, position);

    expect([await findInFeed(plannedEvent), await findInFeed(repeatedEvent)]).toEqual([
      undefined,
      undefined,
    ]);
    await moderateEvent('restoreEvent', repeatedEvent);
    expect(await findInFeed(repeatedEvent)).toMatchObject({ validTo: getTimestamp(7 * DAY_MS) });
  });

  test('can move the start of a planned closure', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    const { id } = await reportClosure(member, { ...position, validFrom: getTimestamp(HOUR_MS) });
    const correction = { ...position, validFrom: getTimestamp(9 * HOUR_MS), replacesId: id };

    expect(await reportClosure(member, correction)).toMatchObject({ status: 'active' });
  });

  test('cannot confirm their closure from a new account after a deletion', async () => {
    const member = await server.createMember();
    const event = await reportClosure(member);
    await deleteAccount(member);
    const successor = await server.createMember({ email: member.user.email });

    expect(await sendVote(event, { voteType: 'confirm' }, successor)).toMatchObject({
      validTo: event.validTo,
    });
  });
});

describe('after five closures in a day', () => {
  async function useDailyClosures(member: TestMember): Promise<RoadEvent[]> {
    const events = await repeatTask(5, () => reportClosure(member));
    expect(events).toMatchObject(Array(5).fill({ status: 'active' }));
    return events;
  }

  test('a confirmed reporter can correct those, but any other closure is held for 24 hours', async () => {
    const member = await createConfirmedReporter();
    const [liveEvent] = await useDailyClosures(member);
    await advanceTime(HOUR_MS);
    const [heldEvent, policeEvent] = [await reportClosure(member), await sendReport({}, member)];

    const corrections = await Promise.all(
      [liveEvent, heldEvent, policeEvent].map(({ id }) =>
        reportClosure(member, { replacesId: id }),
      ),
    );

    expect(heldEvent.status).toBe('removed');
    expect(corrections.map(({ status }) => status)).toEqual(['active', 'removed', 'removed']);
    expect(await listEvents({ status: 'held', reporterId: member.user.id })).toMatchObject(
      Array(2).fill({ holdReason: 'manyClosures' }),
    );
    await advanceTime(DAY_MS);
    expect(await reportClosure(member)).toMatchObject({ status: 'active' });
  });

  test('a moderator can report more, and so can a member whose activity is accepted', async () => {
    const member = await server.createMember();
    for (const reporter of [moderator, member]) await useDailyClosures(reporter);

    const keys = (await listFlagged()).flatMap(({ key, members }) =>
      members[0].id === member.user.id ? key : [],
    );
    await moderator.api.request(contributorRoutes.acceptActivity, { body: { keys } });

    for (const reporter of [moderator, member])
      expect(await reportClosure(reporter)).toMatchObject({ status: 'active' });
  });
});

test('a mailbox that stays below the hourly limit is in the queue after 30 reports in a day', async () => {
  const member = await server.createMember();
  for (let hourIndex = 0; hourIndex < 5; hourIndex += 1) {
    expect(await listFlagged()).toEqual([]);
    await repeatTask(6, () => sendReport({}, member));
    await advanceTime(HOUR_MS);
  }

  expect(await listFlagged()).toMatchObject([{ signals: ['manyReports'] }]);
});

describe('after three removed reports', () => {
  async function removeReports(member: TestMember): Promise<RoadEvent[]> {
    const events = await repeatTask(3, () => sendReport({}, member));
    for (const event of events) await moderateEvent('removeEvent', event);
    return events;
  }

  test('a report is held and confirms nothing, until a moderator restores one of the three', async () => {
    const member = await createConfirmedReporter();
    const [removedEvent] = await removeReports(member);
    const otherEvent = await sendReport();
    const body = { id: randomUUID(), type: 'police' as const, ...createPosition() };

    for (const response of await repeatTask(2, () =>
      member.api.request(roadEventRoutes.createReport, { body }),
    ))
      expect(response).toMatchObject({ holdReason: 'lostReach' });
    expect(await findInFeed(body)).toBeUndefined();
    expect(await listEvents({ status: 'held', reporterId: member.user.id })).toMatchObject([
      { id: body.id },
    ]);
    expect(await listFlagged()).toMatchObject([
      { members: [{ id: member.user.id }], signals: ['heldReport'] },
    ]);
    expect(await sendReport({ lat: otherEvent.lat, lon: otherEvent.lon }, member)).toEqual(
      otherEvent,
    );

    await moderateEvent('restoreEvent', removedEvent);
    expect(await sendReport({}, member)).toMatchObject({ status: 'active' });
  });

  test('reports are held for 30 days, also from a new account of the mailbox', async () => {
    const member = await server.createMember();
    await removeReports(member);
    await deleteAccount(member);
    const successor = await server.createMember({ email: member.user.email.replace('@', '+1@') });

    await advanceTime(29 * DAY_MS);
    expect(await findInFeed(await sendReport({}, successor))).toBeUndefined();
    await advanceTime(2 * DAY_MS);
    expect(await findInFeed(await sendReport({}, successor))).toBeDefined();
  });
});

describe('a gone majority', () => {
  test('on an approved closure opens a review, whose approval can be undone', async () => {
    const validTo = getTimestamp(90 * DAY_MS);
    const event = await reportClosure(undefined, { validTo });
    await approveSubmission(moderator, (await findReview(event))!.id);

    await voteGone(event);
    expect(await findInFeed(event)).toMatchObject({ validTo, goneVotes: 3 });
    await approveSubmission(moderator, (await findReview(event))!.id);
    expect(await findInFeed(event)).toBeUndefined();

    await moderateEvent('restoreEvent', event);
    expect(await findInFeed(event)).toMatchObject({ validTo, goneVotes: 0 });
  });

  test('that retired a camera can be undone', async () => {
    const event = await sendReport({ type: 'speedcam', isFixed: true });
    await approveSubmission(moderator, (await findReview(event))!.id);
    const camera = await findInFeed(event);
    await voteGone(event);
    await approveSubmission(moderator, (await findReview(event))!.id);

    await moderateEvent('restoreEvent', event);

    expect(await findInFeed(event)).toEqual(camera);
  });

  test('shows its voters to a moderator, and cannot end the event again once that is restored', async () => {
    const [reporter, ...voters] = await repeatTask(4, () => server.createMember());
    const event = await sendReport({}, reporter);
    await voteGone(event, voters);

    const contributors = await listContributors(event);
    expect(
      new Set(
        contributors.map(({ members, contribution }) => [members[0].email, contribution?.type]),
      ),
    ).toEqual(
      new Set([[reporter.user.email, 'report'], ...voters.map(({ user }) => [user.email, 'gone'])]),
    );
    expect(
      await listEvents({ status: 'votedGone', contributorKey: contributors[0].key }),
    ).toMatchObject([{ id: event.id, isVotedGone: true }]);
    await moderateEvent('restoreEvent', event);
    expect(await findInFeed(event)).toEqual(event);

    await voteGone(event, voters);
    expect(await findInFeed(event)).toMatchObject({ validTo: event.validTo });
    expect(await findReview(event)).toMatchObject({ content: { type: 'goneEvent' } });
    await advanceTime(2 * HOUR_MS);
    expect(await findReview(event)).toBeUndefined();
  });

  test("that needs a mailbox's 11th gone vote of a day opens a review, unless its activity is accepted", async () => {
    const member = await server.createMember();
    await repeatTask(10, async () => voteGone(await sendReport(), [member]));
    await advanceTime(HOUR_MS);
    const [reviewedEvent, endedEvent] = await repeatTask(2, () => sendReport());

    await voteGone(reviewedEvent, [member, undefined, undefined]);
    expect(await findInFeed(reviewedEvent)).toMatchObject({ goneVotes: 3 });
    expect(await findReview(reviewedEvent)).toBeDefined();

    const flagged = await listFlagged();
    expect(flagged).toMatchObject([
      { signals: ['newAccount', 'manyGoneVotes'], goneVoteCount: 11 },
    ]);
    await moderator.api.request(contributorRoutes.acceptActivity, {
      body: { keys: [flagged[0].key] },
    });
    await voteGone(endedEvent, [member, undefined, undefined]);
    expect(await findInFeed(endedEvent)).toBeUndefined();
    expect(await listFlagged()).toEqual([]);
  });
});

describe('an undo', () => {
  async function vandalizeMap() {
    const members = await repeatTask(3, () => server.createMember());
    const trueEvent = await sendReport({ type: 'hazard', subtype: 'pothole' });
    await voteGone(trueEvent, members);
    const falseEvents = await Promise.all(
      members.map((member) => sendReport({ type: 'hazard', subtype: 'pothole' }, member)),
    );
    const listPublished = async () =>
      (await Promise.all([trueEvent, ...falseEvents].map(findInFeed))).filter(Boolean);
    return { members, trueEvent, listPublished };
  }

  test.each([true, false])(
    'withdraws all that a group did, with shouldSuspend %s',
    async (shouldSuspend) => {
      const { members, trueEvent, listPublished } = await vandalizeMap();
      const submissionId = await submitContent(members[0], {
        type: 'listing',
        listing: createListing(),
      });

      await undoGroup({ memberIds: members.map(({ user }) => user.id) }, shouldSuspend);

      expect(await listPublished()).toEqual([trueEvent]);
      expect(await getProblemCode(approveSubmission(moderator, submissionId))).toBe(
        'already-decided',
      );
      expect(await getProblemCode(sendReport({}, members[2]))).toBe(
        shouldSuspend ? 'account-suspended' : null,
      );
    },
  );

  test('reaches deleted accounts from the queue for 7 days', async () => {
    const { members, trueEvent, listPublished } = await vandalizeMap();
    const formerKeys = (await listContributors(trueEvent)).map(({ key }) => key);
    for (const member of members) await deleteAccount(member);
    await advanceTime(7 * DAY_MS - 10 * MINUTE_MS);
    const flagged = await listFlagged();
    expect(flagged).toMatchObject(
      Array(3).fill({ members: [], signals: ['deletedAccount'], reportCount: 1, goneVoteCount: 1 }),
    );
    expect(await getProblemCode(undoGroup({ keys: formerKeys }))).toBe('item-changed');

    await undoGroup({ keys: flagged.map(({ key }) => key) });

    expect(await listPublished()).toEqual([trueEvent]);
  });

  test('finds no key of a deleted account after 7 days', async () => {
    const { members, trueEvent, listPublished } = await vandalizeMap();
    for (const member of members) await deleteAccount(member);
    const keys = (await listFlagged()).map(({ key }) => key);
    await moderator.api.request(contributorRoutes.acceptActivity, { body: { keys } });

    await advanceTime(7 * DAY_MS);

    expect(await getProblemCode(undoGroup({ keys }))).toBe('item-changed');
    expect(await listContributors(trueEvent)).toMatchObject([{ contribution: { type: 'report' } }]);
    expect(await listEvents({ contributorKey: keys[0] })).toEqual([]);
    expect(await listPublished()).toHaveLength(3);
  });
});
