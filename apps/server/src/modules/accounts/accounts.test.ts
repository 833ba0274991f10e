import { randomUUID } from 'node:crypto';
import { accountRoutes, authRoutes, memberRoutes, type Session } from '@guide/core/accounts';
import { API_PREFIX } from '@guide/core/api';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getProblemCode, startTestServer } from '../../../test';
import { setRoleCommand } from './set-role-command';
import { signInCodes } from './tables';

const server = await startTestServer();
afterAll(() => server.close());
// Starts new rate limit windows.
beforeEach(() => server.clock.advanceTime(DAY_MS));

const createEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function requestCode(email = createEmail()) {
  await server.api.request(authRoutes.createCode, { body: { email } });
  return { email, code: await server.inbox.readSignInCode(email) };
}

const signIn = (body: { email: string; code: string }) =>
  server.api.request(authRoutes.createSession, { body });
const refreshSession = ({ refreshToken }: Pick<Session, 'refreshToken'>) =>
  server.api.request(authRoutes.refreshSession, { body: { refreshToken } });

async function getAccountStatus({ accessToken }: Pick<Session, 'accessToken'>): Promise<number> {
  const response = await server.app.inject({
    url: `${API_PREFIX}/account`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.statusCode;
}

describe('sign-in codes', () => {
  test('create an account once, whatever the case of the address', async () => {
    const email = createEmail();
    const first = await signIn(await requestCode(email));
    const second = await signIn({
      ...(await requestCode(email)),
      email: ` ${email.toUpperCase()}`,
    });

    expect(first.user).toMatchObject({ email, role: 'member' });
    expect(second.user).toEqual(first.user);
  });

  test('arrive in the requested language, and are stored only as hashes', async () => {
    const email = createEmail();
    await server.api.request(authRoutes.createCode, { body: { email, language: 'en' } });
    const code = await server.inbox.readSignInCode(email);

    expect(await server.inbox.listMessages(email)).toMatchObject([
      { subject: `Your sign-in code: ${code}` },
    ]);
    expect(JSON.stringify(await server.database.select().from(signInCodes))).not.toMatch(
      new RegExp(`${code}|${email}`),
    );
  });

  test('work once, even in parallel', async () => {
    const credentials = await requestCode();
    const problemCodes = await Promise.all(
      [1, 2, 3].map(() => getProblemCode(signIn(credentials))),
    );

    expect(problemCodes.sort()).toEqual(['invalid-code', 'invalid-code', null]);
  });

  test('expire after 10 minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(await getProblemCode(signIn(credentials))).toBe('invalid-code');
  });

  test('accept the fifth attempt', async () => {
    const { email, code } = await requestCode();
    for (let index = 0; index < 4; index += 1)
      await getProblemCode(signIn({ email, code: getWrongCode(code) }));

    expect(await getProblemCode(signIn({ email, code }))).toBeNull();
  });

  test('allow exactly 5 attempts among 50 parallel ones on two instances', async () => {
    const secondServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
    });
    onTestFinished(() => secondServer.close());
    await server.database.delete(signInCodes);
    const { email, code } = await requestCode();

    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        getProblemCode(
          (index % 2 ? server : secondServer).api.request(authRoutes.createSession, {
            body: { email, code: getWrongCode(code) },
          }),
        ),
      ),
    );

    expect(await server.database.select().from(signInCodes)).toMatchObject([{ attemptCount: 5 }]);
    expect(await getProblemCode(signIn({ email, code }))).toBe('invalid-code');
  });

  test('are limited per address, and the last one stays valid', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    expect(await getProblemCode(requestCode(email))).toBe('rate-limited');
    await signIn({ email, code: await server.inbox.readSignInCode(email) });
    server.clock.advanceTime(15 * MINUTE_MS);
    expect(await getProblemCode(requestCode(email))).toBeNull();
  });

  test('report a mail failure, and are limited per client', async () => {
    const { api, close } = await startTestServer({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
      environment: { LOG_LEVEL: 'silent' },
      gateways: { mail: { sendMail: () => Promise.reject(new Error('Connection refused')) } },
    });
    onTestFinished(close);
    const requestUndeliveredCode = () =>
      getProblemCode(api.request(authRoutes.createCode, { body: { email: createEmail() } }));

    expect(new Set(await Promise.all(Array.from({ length: 100 }, requestUndeliveredCode)))).toEqual(
      new Set(['mail-unavailable']),
    );
    expect(await requestUndeliveredCode()).toBe('rate-limited');
  });
});

describe('app sessions', () => {
  test('replace an expired access token', async () => {
    const member = await server.createMember();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await getAccountStatus(member)).toBe(401);
    expect(await getAccountStatus(await refreshSession(member))).toBe(200);
  });

  test('survive a lost refresh response, however late the retry', async () => {
    const member = await server.createMember();
    await refreshSession(member);
    server.clock.advanceTime(30 * DAY_MS);

    expect(await getAccountStatus(await refreshSession(await refreshSession(member)))).toBe(200);
  });

  test('survive a delayed request that arrives just after its retry', async () => {
    const member = await server.createMember();
    const session = await refreshSession(member);
    await getAccountStatus(session);

    expect(await refreshSession(member)).toMatchObject({ refreshToken: session.refreshToken });
  });

  test.each([
    ['its successor was rotated', refreshSession],
    ["its successor's access token was used", getAccountStatus],
  ])('end when a refresh token returns after %s', async (_, useSession) => {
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

  test('end at once on sign-out, and after 180 days without use', async () => {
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

test('a browser session lives in an HttpOnly cookie that other origins cannot write with', async () => {
  const url = `${API_PREFIX}/auth/browser-session`;
  const headers = { origin: server.context.settings.publicUrl };
  const response = await server.app.inject({
    method: 'POST',
    url,
    headers,
    payload: await requestCode(),
  });
  const cookies = { session: response.cookies[0]!.value };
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

    expect(await listMembers()).toEqual({ members: [{ ...user, role: 'moderator' }] });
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
