import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { HOUR_MS } from '@guide/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { getMailboxKey } from '../src/modules/accounts';
import { createListing, requestCard, submitContent } from './business-fixtures';
import { getProblemCode } from './get-problem-code';
import { loadSampleDataset } from './load-sample-dataset';
import { createRoadEventClient } from './road-event-client';
import { startTestServer, type TestMember } from './test-server';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });
const { sendReport, sendVote, findInFeed } = createRoadEventClient(server);

function createAliases(): Promise<TestMember[]> {
  const name = randomUUID();
  return Promise.all(
    ['', '+1', '+2'].map((tag) => server.createMember({ email: `${name}${tag}@example.com` })),
  );
}

test.each([
  ['anna+a+b@example.com', 'anna@example.com', true],
  ['kiss.anna+x@googlemail.com', 'kissanna@gmail.com', true],
  ['kiss.anna@example.com', 'kissanna@example.com', false],
  ['kiss.anna@notgmail.com', 'kissanna@notgmail.com', false],
  ['anna@example.com', 'anna@example.org', false],
])('%s and %s have one mailbox: %s', (email, otherEmail, isSame) => {
  expect(getMailboxKey(email) === getMailboxKey(otherEmail)).toBe(isSame);
});

describe('the aliases of one mailbox', () => {
  test('share one vote, which any of them can change', async () => {
    const [event, aliases] = [await sendReport(), await createAliases()];
    await Promise.all(aliases.map((alias) => sendVote(event, { voteType: 'gone' }, alias)));

    expect(await findInFeed(event)).toMatchObject({ goneVotes: 1 });
    expect(await sendVote(event, { voteType: 'confirm' }, aliases[1])).toMatchObject({
      confirmations: 1,
      goneVotes: 0,
    });
  });

  test("cannot confirm each other's reports", async () => {
    const [reporter, alias] = await createAliases();
    const event = await sendReport({}, reporter);

    expect(await sendVote(event, { voteType: 'confirm' }, alias)).toEqual(event);
    expect(await sendReport({ lat: event.lat, lon: event.lon }, alias)).toEqual(event);
    expect(await alias.api.request(roadEventRoutes.getVote, { params: { id: event.id } })).toEqual({
      voteType: null,
      isReporter: true,
    });
  });

  test.each<[string, number, boolean, (member: TestMember) => Promise<unknown>]>([
    ['report-limit-reached', 10, true, (member) => sendReport({}, member)],
    [
      'vote-limit-reached',
      10,
      true,
      async (member) => sendVote(await sendReport(), { voteType: 'gone' }, member),
    ],
    ['rate-limited', 10, true, ({ api }) => api.request(accountRoutes.exportAccount, {})],
    ['card-request-open', 1, false, (member) => requestCard(member)],
    [
      'submission-limit-reached',
      30,
      false,
      (member) => submitContent(member, { type: 'listing', listing: createListing() }),
    ],
  ])('get %s after %i parallel requests in all', async (code, maxCount, isHourly, sendRequest) => {
    const aliases = await createAliases();
    const problemCodes = await Promise.all(
      Array.from({ length: maxCount + 2 }, (_, index) =>
        getProblemCode(sendRequest(aliases[index % aliases.length])),
      ),
    );
    expect(problemCodes.filter(Boolean)).toEqual([code, code]);

    // A deletion erases what the other limits count.
    for (const { api } of aliases) await api.request(accountRoutes.deleteAccount, {});
    const successor = await server.createMember({ email: aliases[1].user.email });
    expect(await getProblemCode(sendRequest(successor))).toBe(isHourly ? code : null);
    server.clock.advanceTime(HOUR_MS);
    if (isHourly) expect(await getProblemCode(sendRequest(successor))).toBeNull();
  });

  test('are suspended and reinstated together', async () => {
    const [member, alias] = await createAliases();
    const [ownEvent, otherEvent] = [await sendReport({}, alias), await sendReport()];
    const sendGoneVote = () => sendVote(otherEvent, { voteType: 'gone' }, alias);
    await sendGoneVote();
    const params = { id: member.user.id };

    await moderator.api.request(memberRoutes.suspendMember, { params, body: { reason: 'Spam' } });

    expect(await getProblemCode(sendGoneVote())).toBe('account-suspended');
    expect([await findInFeed(ownEvent), await findInFeed(otherEvent)]).toEqual([
      undefined,
      otherEvent,
    ]);
    await moderator.api.request(memberRoutes.reinstateMember, { params });
    expect(await getProblemCode(sendGoneVote())).toBeNull();
  });

  test('do not pass their suspension on to a moderator', async () => {
    const { user } = await server.createMember({ email: moderator.user.email.replace('@', '+1@') });
    const params = { id: user.id };
    await moderator.api.request(memberRoutes.suspendMember, { params, body: { reason: 'Test' } });

    expect(
      await getProblemCode(moderator.api.request(memberRoutes.reinstateMember, { params })),
    ).toBeNull();
  });
});
