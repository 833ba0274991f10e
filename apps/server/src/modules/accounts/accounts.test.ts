import { API_PREFIX } from '@guide/core/api';
import { accountRoutes, authRoutes, type Session } from '@guide/core/contracts/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getProblemCode, startTestServer } from '../../../test';
import { setRoleCommand } from './set-role-command';

const server = await startTestServer();
afterAll(() => server.stopServer());

const refreshSession = ({ refreshToken }: Pick<Session, 'refreshToken'>) =>
  server.api.request(authRoutes.refreshSession, { body: { refreshToken } });

async function getAccountStatus({ accessToken }: Pick<Session, 'accessToken'>): Promise<number> {
  const response = await server.app.inject({
    url: `${API_PREFIX}/account`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.statusCode;
}

describe('app sessions', () => {
  test('replace an expired access token', async () => {
    const member = await server.createMember();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await getAccountStatus(member)).toBe(401);
    expect(await getAccountStatus(await refreshSession(member))).toBe(200);
  });

  test('stay valid after a lost refresh response, with any retry delay', async () => {
    const member = await server.createMember();
    await refreshSession(member);
    server.clock.advanceTime(30 * DAY_MS);

    expect(await getAccountStatus(await refreshSession(await refreshSession(member)))).toBe(200);
  });

  test('stay valid after a delayed request that arrives just after its retry', async () => {
    const member = await server.createMember();
    const session = await refreshSession(member);
    await getAccountStatus(session);

    expect(await refreshSession(member)).toMatchObject({ refreshToken: session.refreshToken });
  });

  test.each([
    ['its successor was rotated', refreshSession],
    ["its successor's access token was used", getAccountStatus],
  ])('end when a refresh token is reused after %s', async (_, useSession) => {
    const member = await server.createMember();
    const session = await refreshSession(member);
    await useSession(session);
    server.clock.advanceTime(5 * MINUTE_MS);

    expect(await getProblemCode(refreshSession(member))).toBe('invalid-refresh-token');
    expect(await getAccountStatus(session)).toBe(401);
  });

  test('are unaffected by an altered token', async () => {
    const member = await server.createMember();
    const refreshToken = member.refreshToken.replace('.0.', '.1.');

    expect(await getProblemCode(refreshSession({ refreshToken }))).toBe('invalid-refresh-token');
    expect(await getAccountStatus({ accessToken: `${member.accessToken}x` })).toBe(401);
    expect(await getAccountStatus(member)).toBe(200);
  });

  test('end immediately on sign-out, and after 180 days without use', async () => {
    const [signedOutMember, idleMember] = [
      await server.createMember(),
      await server.createMember(),
    ];
    await server.api.request(authRoutes.revokeSession, {
      body: { refreshToken: signedOutMember.refreshToken },
    });
    expect(await getAccountStatus(signedOutMember)).toBe(401);

    server.clock.advanceTime(180 * DAY_MS);
    expect(await getProblemCode(refreshSession(idleMember))).toBe('invalid-refresh-token');
  });
});

test('a browser session uses an HttpOnly cookie, and rejects cross-origin writes', async () => {
  const url = `${API_PREFIX}/auth/browser-session`;
  const headers = { origin: server.context.settings.publicUrl };
  const email = 'visitor@example.com';
  await server.api.request(authRoutes.createCode, { body: { email } });
  const response = await server.app.inject({
    method: 'POST',
    url,
    headers,
    payload: { email, code: await server.inbox.readSignInCode(email) },
  });
  const cookies = { session: response.cookies[0]?.value ?? '' };
  const getUser = async () => (await server.app.inject({ url, cookies })).json().user;

  expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(response.json()).toEqual({ user: await getUser() });
  expect(await getAccountStatus({ accessToken: cookies.session })).toBe(401);

  const crossOriginResponse = await server.app.inject({
    method: 'DELETE',
    url: `${API_PREFIX}/account`,
    cookies,
    headers: { origin: 'https://other.example.com' },
  });
  expect(crossOriginResponse.json()).toMatchObject({ code: 'cross-origin-request' });

  await server.app.inject({ method: 'DELETE', url, headers, cookies });
  expect(await getUser()).toBeNull();
});

describe('accounts', () => {
  test('can be edited, exported and deleted', async () => {
    const member = await server.createMember();
    const profile = { displayName: 'Őri Űrsula', language: 'en' } as const;
    await member.api.request(accountRoutes.updateAccount, { body: profile });
    await member.api.request(accountRoutes.updateAccount, { body: {} });

    expect(await member.api.request(accountRoutes.exportAccount, {})).toMatchObject({
      user: { ...member.user, ...profile },
      sessions: [{}],
    });
    await member.api.request(accountRoutes.deleteAccount, {});
    expect(await getProblemCode(refreshSession(member))).toBe('invalid-refresh-token');
  });

  test('get the role of user:set-role without signing in again', async () => {
    const { user, api } = await server.createMember();
    const listMembers = () =>
      api.request(memberRoutes.listMembers, { query: { search: user.email } });
    expect(await getProblemCode(listMembers())).toBe('forbidden');

    vi.stubEnv('DATABASE_URL', server.databaseUrl);
    onTestFinished(() => void vi.unstubAllEnvs());
    await setRoleCommand.parseAsync([user.email, 'moderator'], { from: 'user' });

    expect(await listMembers()).toEqual({
      members: [{ ...user, role: 'moderator' }],
      hasMore: false,
      totalCount: 1,
    });
  });

  test('are listed in pages, and found by id or by a name without its accents', async () => {
    const { api } = await server.createMember({ role: 'moderator' });
    const { user } = await server.createMember({ displayName: 'Szűcs Ödön' });
    server.clock.advanceTime(MINUTE_MS);
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, () => server.createMember({ displayName: 'Szűcs Éva' })),
    );

    expect(
      await api.request(memberRoutes.listMembers, {
        query: { search: 'szucs', offset: PAGE_SIZE },
      }),
    ).toEqual({ members: [user], hasMore: false, totalCount: PAGE_SIZE + 1 });
    expect(await api.request(memberRoutes.listMembers, { query: { memberId: user.id } })).toEqual({
      members: [user],
      hasMore: false,
      totalCount: 1,
    });
  });

  test('show the reason of a suspension, and can still be deleted', async () => {
    const [moderator, member] = [
      await server.createMember({ role: 'moderator' }),
      await server.createMember(),
    ];
    const suspendMember = (id: string) =>
      moderator.api.request(memberRoutes.suspendMember, {
        params: { id },
        body: { reason: 'False reports' },
      });
    await suspendMember(member.user.id);

    expect(await getProblemCode(suspendMember(member.user.id))).toBe('already-decided');
    expect(await getProblemCode(suspendMember(moderator.user.id))).toBe('member-is-moderator');
    expect(await member.api.request(accountRoutes.getAccount, {})).toMatchObject({
      user: { suspensionReason: 'False reports' },
    });
    expect(await getProblemCode(member.api.request(accountRoutes.deleteAccount, {}))).toBeNull();
  });
});
