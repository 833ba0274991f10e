import { accountRoutes } from '@guide/core/contracts/accounts';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startTestServer,
} from '../../../test';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const { getTimestamp, sendReport, sendVote, getEvent, findInFeed } = createRoadEventClient(server);

describe('votes', () => {
  test('count once per member, and a changed vote does not renew the event', async () => {
    const [event, member] = [await sendReport(), await server.createMember()];
    await sendVote(event, { voteType: 'confirm' }, member);
    server.clock.advanceTime(HOUR_MS);

    expect(await sendVote(event, { voteType: 'gone' }, member)).toMatchObject({
      confirmations: 0,
      goneVotes: 1,
    });
    expect(await sendVote(event, { voteType: 'confirm' }, member)).toMatchObject({
      confirmations: 1,
      goneVotes: 0,
      validTo: event.validTo,
    });
    expect(await member.api.request(roadEventRoutes.getVote, { params: { id: event.id } })).toEqual(
      { voteType: 'confirm', isReporter: false },
    );
  });

  test('end an event at a gone majority of 3, and the deciding vote can be retried', async () => {
    const [event, lastVoter] = [await sendReport(), await server.createMember()];
    for (const voteType of ['confirm', 'gone', 'gone', 'gone'] as const)
      await sendVote(event, { voteType });
    expect(await findInFeed(event)).toMatchObject({ goneVotes: 3 });
    server.clock.advanceTime(MINUTE_MS);

    const endedEvent = await sendVote(event, { voteType: 'gone' }, lastVoter);

    expect(endedEvent).toMatchObject({ status: 'expired', validTo: getTimestamp() });
    expect(await findInFeed(event)).toBeUndefined();
    expect(await sendVote(event, { voteType: 'gone' }, lastVoter)).toEqual(endedEvent);
    expect(await getProblemCode(sendVote(event, { voteType: 'confirm' }))).toBe('event-not-active');
  });

  test('do not accumulate when one user deletes the account and registers again', async () => {
    const event = await sendReport();
    for (let index = 0; index < 3; index += 1) {
      const member = await server.createMember({ email: 'repeat@example.com' });
      expect(await sendVote(event, { voteType: 'gone' }, member)).toMatchObject({ goneVotes: 1 });
      await member.api.request(accountRoutes.deleteAccount, {});
    }

    expect(await findInFeed(event)).toEqual(event);
  });

  test('on an ended event are retained after account deletion', async () => {
    const [event, member] = [await sendReport(), await server.createMember()];
    for (const voter of [member, undefined, undefined])
      await sendVote(event, { voteType: 'gone' }, voter);

    await member.api.request(accountRoutes.deleteAccount, {});

    expect(await getEvent(event)).toMatchObject({ status: 'expired', goneVotes: 3 });
  });
});
