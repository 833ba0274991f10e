import { randomUUID } from 'node:crypto';
import { API_PREFIX, type AccessRule, type RouteDefinition } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import { photoRoutes } from '@guide/core/contracts/photos';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { afterAll, describe, expect, it } from 'vitest';
import { publishListing } from './business-fixtures';
import { getProblemCode } from './get-problem-code';
import { loadSampleDataset } from './load-sample-dataset';
import { PERSONAL_DATA, prepareMemberActivity } from './member-activity';
import { startTestServer, type TestMember } from './test-server';

const CALLER_KINDS = ['guest', 'member', 'another owner', 'moderator'] as const;
type CallerKind = (typeof CALLER_KINDS)[number];

const REJECTION_STATUSES: Record<AccessRule, Partial<Record<CallerKind, number>>> = {
  public: {},
  member: { guest: 401 },
  moderator: { guest: 401, member: 403, 'another owner': 403 },
};

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });
const { member, writes, ownerRequests, callerScopedRequests } = await prepareMemberActivity(
  server,
  moderator,
);
for (const { sendRequest } of writes) await sendRequest(member.api);

const routes = server.routeTable.flatMap(({ definition }) => definition ?? []);
const formatRoute = ({ method, path }: RouteDefinition) => `${method} ${path}`;

async function createCaller(
  kind: CallerKind,
): Promise<Pick<TestMember, 'api'> & { accessToken?: string }> {
  if (kind === 'guest') return { api: server.api };
  const caller = await server.createMember({ role: kind === 'moderator' ? kind : 'member' });
  if (kind === 'another owner') await publishListing(caller, moderator);
  return caller;
}

/** Sends no body: the access rule applies before validation. */
function sendBareRequest({ method, path }: RouteDefinition, accessToken?: string) {
  return server.app.inject({
    method,
    url: `${API_PREFIX}${path.replace(/:\w+/g, () => randomUUID())}?sinceRevision=0`,
    headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
  });
}

describe('the route table', () => {
  it('declares an access rule for every route', () => {
    expect(
      server.routeTable.filter(
        ({ definition }) => !(String(definition?.access) in REJECTION_STATUSES),
      ),
    ).toEqual([]);
  });

  it('restricts moderation paths to moderators, and public writes to error reports and those with credentials of their own', () => {
    const exceptionalRoutes = routes.filter(({ method, path, access }) =>
      path.startsWith('/moderation/')
        ? access !== 'moderator'
        : access === 'public' && method !== 'GET' && !path.startsWith('/auth/'),
    );
    expect(exceptionalRoutes.map(formatRoute)).toEqual([
      'POST /client-errors',
      'POST /parking-sessions/updates',
    ]);
  });

  it('has a request in prepareMemberActivity for every member route with an id or a body', () => {
    const preparedRoutes = [...writes, ...ownerRequests, ...callerScopedRequests].map(
      ({ route }) => route,
    );
    const missingRoutes = routes.filter(
      (route) =>
        route.access === 'member' &&
        (route.params ?? route.body) &&
        !preparedRoutes.includes(route),
    );
    expect(missingRoutes.map(formatRoute)).toEqual([]);
  });
});

describe.each(CALLER_KINDS)('as %s', (kind) => {
  it('is rejected by exactly the routes above its access rule', async () => {
    let caller = await createCaller(kind);
    // A public route under /auth/ answers 401 to missing credentials of its own.
    for (const route of routes.filter(
      ({ path, access }) => access !== 'public' || !path.startsWith('/auth/'),
    )) {
      const { statusCode } = await sendBareRequest(route, caller.accessToken);
      const rejectionStatus = [401, 403].find((status) => status === statusCode);
      expect.soft(rejectionStatus, formatRoute(route)).toBe(REJECTION_STATUSES[route.access][kind]);
      expect.soft(statusCode, formatRoute(route)).toBeLessThan(500);
      if (route === accountRoutes.deleteAccount) caller = await createCaller(kind);
    }
  });

  it("finds none of another member's data in its own lists", async () => {
    const { accessToken } = await createCaller(kind);
    for (const route of routes.filter(
      ({ method, access }) => method === 'GET' && access === 'member',
    )) {
      const { body } = await sendBareRequest(route, accessToken);
      const leakedValues = [member.user.id, ...Object.values(PERSONAL_DATA)].filter((value) =>
        body.includes(value),
      );
      expect.soft(leakedValues, formatRoute(route)).toEqual([]);
    }
  });

  it("can neither use nor change another member's records", async () => {
    const { api } = await createCaller(kind);
    const expectedExport = await member.api.request(accountRoutes.exportAccount, {});

    for (const { route, sendRequest } of ownerRequests) {
      const isAllowed = kind === 'moderator' && route === photoRoutes.getPhotoPreview;
      expect
        .soft((await getProblemCode(sendRequest(api))) === null, formatRoute(route))
        .toBe(isAllowed);
    }
    for (const { route, sendRequest } of [...callerScopedRequests, ...writes]) {
      // By design, an account switch moves the device and a duplicate confirms the report.
      if (route === notificationRoutes.registerDevice || route === roadEventRoutes.createReport)
        continue;
      expect
        .soft(await getProblemCode(sendRequest(api)), formatRoute(route))
        .not.toBe('internal-error');
    }

    expect(await member.api.request(accountRoutes.exportAccount, {})).toEqual(expectedExport);
  });
});

it('accepts from the owner each request that it rejects from other members', async () => {
  for (const { route, sendRequest } of ownerRequests) {
    expect.soft(await getProblemCode(sendRequest(member.api)), formatRoute(route)).toBeNull();
  }
});
