import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { offsetCoordinates } from '@guide/core/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startTestServer,
  type TestMember,
} from '../../../test';
import { expireEventsJob } from './expire-events-job';

const JUNCTION = { lat: 47.5053, lon: 19.0633 };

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

const listOwnReports = async ({ api }: TestMember) =>
  (await api.request(roadEventRoutes.listOwnEvents, {})).events;
const withdrawReport = ({ api }: TestMember, id: string) =>
  api.request(roadEventRoutes.withdrawReport, { params: { id } });

async function findReview(reportId: string) {
  const { items } = await moderator.api.request(moderationRoutes.listQueue, { query: {} });
  return items.find(({ roadEvent }) => roadEvent?.id === reportId);
}

async function decideReview(reportId: string, status: 'approved' | 'rejected'): Promise<void> {
  await moderator.api.request(moderationRoutes.decideItem, {
    params: { id: (await findReview(reportId))!.id },
    body: { status, reason: 'Not confirmed' },
  });
}

async function advanceTime(durationMs: number): Promise<void> {
  server.clock.advanceTime(durationMs);
  await expireEventsJob.runJob(undefined, server.context);
}

describe('a merged report', () => {
  test('keeps its direction and its note', async () => {
    const accident = { type: 'accident', ...createPosition() } as const;
    const event = await sendReport({ ...accident, heading: 45 });
    await sendReport({ ...accident, note: 'Both lanes' });

    const { confirmations, parts } = (await findInFeed(event))!;
    expect(confirmations).toBe(1);
    expect(parts?.map(({ heading, note }) => [heading, note])).toEqual([
      [45, undefined],
      [undefined, 'Both lanes'],
    ]);
  });

  test('keeps its street, and the note of a check stays private', async () => {
    const event = await sendReport(offsetCoordinates(JUNCTION, 45, 40));
    await sendReport({ ...offsetCoordinates(JUNCTION, 315, 70), note: 'Szondáztatás' });

    const published = await findInFeed(event);
    expect(published?.parts).toMatchObject([{ street: 'Andrássy út' }, { street: 'Teréz körút' }]);
    expect(JSON.stringify(published)).not.toContain('Szondáztatás');
  });

  test.each([
    { status: 'approved', expectedDayCount: 50 },
    { status: 'rejected', expectedDayCount: 17 },
  ] as const)(
    'keeps its period, and has a review that is $status',
    async ({ status, expectedDayCount }) => {
      const [member, id] = [await createConfirmedReporter(), randomUUID()];
      const closure = { type: 'closure', ...createPosition() } as const;
      const event = await sendReport({
        ...closure,
        validFrom: getTimestamp(12 * DAY_MS),
        validTo: getTimestamp(13 * DAY_MS),
      });
      const [validFrom, validTo] = [getTimestamp(10 * DAY_MS), getTimestamp(50 * DAY_MS)];

      expect(await sendReport({ ...closure, id, validFrom, validTo }, member)).toMatchObject({
        id: event.id,
        validFrom,
        validTo: getTimestamp(17 * DAY_MS),
        pendingValidTo: validTo,
      });
      const ownClosures = (await listOwnReports(member)).filter(({ type }) => type === 'closure');
      expect(ownClosures).toMatchObject([{ id, mergedIntoId: event.id }]);
      const query = { status: 'planned', reporterId: member.user.id } as const;
      expect(
        await moderator.api.request(roadEventModerationRoutes.listEvents, { query }),
      ).toMatchObject({ events: [{ id }] });

      await decideReview(id, status);
      const published = await findInFeed(event);
      expect(published).toMatchObject({
        validFrom,
        validTo: getTimestamp(expectedDayCount * DAY_MS),
      });
      expect(published).not.toHaveProperty('pendingValidTo');
    },
  );

  test('of the past stays in the history, and no confirmation reactivates it', async () => {
    const accident = { type: 'accident', ...createPosition() } as const;
    const event = await sendReport({ ...accident, validFrom: getTimestamp(-100 * MINUTE_MS) });
    const pastPeriod = { validFrom: getTimestamp(-4 * HOUR_MS), validTo: getTimestamp(-HOUR_MS) };
    await sendReport({ ...accident, validFrom: pastPeriod.validFrom });

    expect(await isInHistory(event, pastPeriod.validFrom)).toBe(true);
    expect((await sendVote(event, { voteType: 'confirm' })).parts).toMatchObject([
      { validTo: getTimestamp(3 * HOUR_MS) },
      pastPeriod,
    ]);
  });

  test('widens a fixed camera only until its own expiry, whatever the confirmations', async () => {
    const camera = { type: 'speedcam', ...createPosition() } as const;
    const event = await sendReport({ ...camera, heading: 90, isFixed: true });
    await decideReview(event.id, 'approved');
    expect((await sendReport(camera)).parts).toHaveLength(2);

    await advanceTime(HOUR_MS);
    await sendVote(event, { voteType: 'confirm' });
    await advanceTime(HOUR_MS);

    const published = await findInFeed(event);
    expect(published).toMatchObject({ heading: 90, isReviewed: true, confirmations: 2 });
    expect(published).not.toHaveProperty('parts');
  });

  test('of a fixed camera becomes the pin once approved, which closes the equal reviews', async () => {
    const camera = { type: 'speedcam', ...createPosition() } as const;
    const event = await sendReport(camera);
    const ids = [randomUUID(), randomUUID()] as const;
    for (const id of ids) await sendReport({ ...camera, id, isFixed: true });
    await advanceTime(DAY_MS);

    await decideReview(ids[1], 'approved');

    expect(await findInFeed(event)).toMatchObject({ isFixed: true, isReviewed: true });
    expect(await findReview(ids[0])).toBeUndefined();
  });

  test('that is planned outlasts a gone majority on the present', async () => {
    const closure = { type: 'closure', ...createPosition() } as const;
    const plannedPeriod = { validFrom: getTimestamp(DAY_MS), validTo: getTimestamp(3 * DAY_MS) };
    const event = await sendReport(
      { ...closure, validTo: getTimestamp(2 * DAY_MS) },
      await createConfirmedReporter(),
    );
    await sendReport({ ...closure, ...plannedPeriod }, await createConfirmedReporter());
    for (let index = 0; index < 4; index += 1) await sendVote(event, { voteType: 'gone' });

    expect((await findInFeed(event))?.parts).toMatchObject([
      plannedPeriod,
      { validTo: getTimestamp() },
    ]);
  });

  test.each<[string, (member: TestMember, id: string) => Promise<unknown>]>([
    ['a withdrawal', withdrawReport],
    [
      'a removal',
      (_, id) =>
        moderator.api.request(roadEventModerationRoutes.removeEvent, {
          params: { id },
          body: { reason: 'Spam' },
        }),
    ],
    [
      'a suspension',
      ({ user }) =>
        moderator.api.request(memberRoutes.suspendMember, {
          params: { id: user.id },
          body: { reason: 'Spam' },
        }),
    ],
  ])('is separated again by %s', async (_, undoReport) => {
    const [member, id, position] = [await server.createMember(), randomUUID(), createPosition()];
    const event = await sendReport({ ...position, heading: 45 });
    await advanceTime(MINUTE_MS);
    await sendReport({ ...position, id }, member);

    await undoReport(member, id);

    expect(await findInFeed(event)).toEqual(event);
  });

  test('regains its confirmation when it is restored alone', async () => {
    const [id, position] = [randomUUID(), createPosition()];
    await sendReport(position);
    const event = await sendReport({ ...position, id });
    const input = { params: { id }, body: { reason: 'Spam' } };

    await moderator.api.request(roadEventModerationRoutes.removeEvent, input);
    await moderator.api.request(roadEventModerationRoutes.restoreEvent, input);

    expect(await findInFeed(event)).toEqual(event);
  });

  test('is removed and restored with its event, and loses its note with its account', async () => {
    const member = await server.createMember();
    const accident = { type: 'accident', ...createPosition() } as const;
    await sendReport(accident);
    const event = await sendReport({ ...accident, note: 'A házam előtt' }, member);
    const input = { params: { id: event.id }, body: { reason: 'False report' } };

    await moderator.api.request(roadEventModerationRoutes.removeEvent, input);
    expect(await findInFeed(event)).toBeUndefined();
    await moderator.api.request(roadEventModerationRoutes.restoreEvent, input);
    expect(await findInFeed(event)).toEqual(event);

    await member.api.request(accountRoutes.deleteAccount, {});
    expect(JSON.stringify(await findInFeed(event))).not.toContain('házam');
  });
});

describe('a reporter', () => {
  test('is told of a repeat, which keeps a new direction but confirms nothing', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    const event = await sendReport({ ...position, heading: 45 }, member);
    await advanceTime(115 * MINUTE_MS);
    const repeatReport = (heading?: number) =>
      member.api.request(roadEventRoutes.createReport, {
        body: { id: randomUUID(), type: 'police', ...position, heading },
      });

    expect(await repeatReport(50)).toEqual({ event, isRepeat: true });
    expect(await repeatReport()).toMatchObject({
      event: {
        confirmations: 0,
        parts: [{ validTo: event.validTo }, { validFrom: getTimestamp() }],
      },
      isRepeat: true,
    });
  });

  test('sees the confirmations that followed their report', async () => {
    const members = [await server.createMember(), await server.createMember()];
    const position = createPosition();
    for (const member of [members[0], undefined, members[1], undefined]) {
      await sendReport(position, member);
      await advanceTime(MINUTE_MS);
    }

    expect(await Promise.all(members.map(listOwnReports))).toMatchObject([
      [{ confirmations: 3 }],
      [{ confirmations: 1 }],
    ]);
  });

  test("withdraws only their own report, and the event stays for another member's", async () => {
    const [first, second] = [await server.createMember(), await server.createMember()];
    const event = await sendReport({}, first);
    const duplicate = { id: randomUUID(), ...offsetCoordinates(event, 90, 50) };
    await sendReport(duplicate, second);

    await withdrawReport(first, duplicate.id);
    await withdrawReport(first, event.id);
    expect(await findInFeed(event)).toMatchObject({ lon: duplicate.lon, confirmations: 0 });
    expect(await getEvent(duplicate)).toMatchObject({ id: event.id });
    expect(await listOwnReports(first)).toEqual([]);

    await withdrawReport(second, duplicate.id);
    expect(await findInFeed(event)).toBeUndefined();
    expect(await getProblemCode(getEvent(event))).toBe('not-found');
  });

  test('corrects a detail without losing the event, its start or its confirmations', async () => {
    const member = await server.createMember();
    const camera = { type: 'speedcam', ...createPosition() } as const;
    const event = await sendReport({ ...camera, speedLimit: 50 }, member);
    await advanceTime(110 * MINUTE_MS);
    await sendVote(event, { voteType: 'confirm' });
    await advanceTime(HOUR_MS);
    const confirmedEvent = await sendVote(event, { voteType: 'confirm' });

    const correction = { ...camera, id: randomUUID(), replacesId: event.id, speedLimit: 70 };
    expect(await sendReport(correction, member)).toEqual({ ...confirmedEvent, speedLimit: 70 });
    expect(await listOwnReports(member)).toMatchObject([{ id: correction.id, confirmations: 2 }]);
  });

  test('corrects the type, which takes no confirmation along', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    const event = await sendReport(position, member);
    await sendVote(event, { voteType: 'confirm' });

    expect(
      await sendReport(
        { ...position, type: 'hazard', subtype: 'pothole', replacesId: event.id },
        member,
      ),
    ).toMatchObject({ subtype: 'pothole', confirmations: 0, validTo: getTimestamp(14 * DAY_MS) });
    expect(await findInFeed(event)).toBeUndefined();
  });

  test('can neither correct nor withdraw an approved report', async () => {
    const member = await server.createMember();
    const { id } = await sendReport({ type: 'speedcam', isFixed: true }, member);
    await decideReview(id, 'approved');

    expect(await getProblemCode(withdrawReport(member, id))).toBe('already-decided');
    expect(await getProblemCode(sendReport({ replacesId: id }, member))).toBe('already-decided');
  });
});

test('the history of a minute includes an event that began within it', async () => {
  const { id } = await sendReport();
  const isListed = async (offsetMs: number) => {
    const query = { activeAt: getTimestamp(offsetMs), windowSeconds: 60 };
    const { events } = await server.api.request(roadEventRoutes.listEvents, { query });
    return events.some((event) => event.id === id);
  };

  expect([await isListed(-57 * SECOND_MS), await isListed(-MINUTE_MS)]).toEqual([true, false]);
});
