import { randomUUID } from 'node:crypto';
import { createApiClient } from '@guide/core/api';
import { accountRoutes, authRoutes, type Session } from '@guide/core/contracts/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getProblemCode, startTestServer } from '../../../test';
import { signInCodes } from './tables';

const server = await startTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
afterAll(() => server.stopServer());
// Starts new rate limit windows.
beforeEach(() => server.clock.advanceTime(DAY_MS));

const createEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

function createClient(ipAddress: string) {
  const api = createApiClient({
    baseUrl: server.url,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': ipAddress } }),
  });
  return {
    async requestCode(email = createEmail()) {
      await api.request(authRoutes.createCode, { body: { email } });
      return { email, code: await server.inbox.readSignInCode(email) };
    },
    signIn: (body: { email: string; code: string }) =>
      api.request(authRoutes.createSession, { body }),
  };
}

const { requestCode, signIn } = createClient('127.0.0.1');
const otherClient = createClient('192.0.2.2');

describe('sign-in codes', () => {
  test('create one account per case-insensitive address', async () => {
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

  test('are single-use, also in parallel requests', async () => {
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
    onTestFinished(() => secondServer.stopServer());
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

  test('are limited per address and client, and the last one stays valid', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    expect(await getProblemCode(requestCode(email))).toBe('rate-limited');
    await signIn({ email, code: await server.inbox.readSignInCode(email) });
    server.clock.advanceTime(15 * MINUTE_MS);
    expect(await getProblemCode(requestCode(email))).toBeNull();
  });

  test('that cannot be mailed count only against the client, and replace no code', async () => {
    const { api, stopServer } = await startTestServer({
      databaseUrl: server.databaseUrl,
      clock: server.clock,
      environment: { LOG_LEVEL: 'silent' },
      gateways: { mail: { sendMail: () => Promise.reject(new Error('Connection refused')) } },
    });
    onTestFinished(stopServer);
    const requestUndeliveredCode = (email = createEmail()) =>
      getProblemCode(api.request(authRoutes.createCode, { body: { email } }));
    const credentials = await requestCode();

    for (let index = 0; index < 9; index += 1)
      expect(await requestUndeliveredCode(credentials.email)).toBe('mail-unavailable');
    expect(await getProblemCode(signIn(credentials))).toBeNull();

    expect(
      new Set(await Promise.all(Array.from({ length: 90 }, () => requestUndeliveredCode()))),
    ).toEqual(new Set(['mail-unavailable']));
    expect(await requestUndeliveredCode()).toBe('rate-limited');
  });
});

describe('another client', () => {
  test('can complete a sign-in, as after a change of IP address', async () => {
    const { email, code } = await requestCode();
    await getProblemCode(otherClient.signIn({ email, code: getWrongCode(code) }));

    expect(await getProblemCode(otherClient.signIn({ email, code }))).toBeNull();
  });

  test("can neither replace the owner's code nor exhaust its attempts", async () => {
    const { email, code } = await requestCode();
    const otherCredentials = await otherClient.requestCode(email);
    for (let index = 0; index < 10; index += 1)
      await getProblemCode(otherClient.signIn({ email, code: '0'.repeat(12) }));

    expect(await getProblemCode(signIn({ email, code }))).toBeNull();
    expect(await getProblemCode(otherClient.signIn(otherCredentials))).toBe('invalid-code');
  });

  test('that exhausts the daily short codes leaves the owner a long code', async () => {
    const email = createEmail();
    for (let index = 0; index < 20; index += 1) {
      expect((await otherClient.requestCode(email)).code).toHaveLength(6);
      server.clock.advanceTime(15 * MINUTE_MS);
    }
    for (let index = 0; index < 60; index += 1)
      expect(await getProblemCode(otherClient.requestCode(email))).toBe('rate-limited');

    const credentials = await requestCode(email);

    expect(credentials.code).toHaveLength(12);
    expect(await getProblemCode(signIn(credentials))).toBeNull();
  });
});

test('a mailbox receives at most 50 mails in 15 minutes from any number of clients and aliases', async () => {
  const email = createEmail();
  const problemCodes = await Promise.all(
    Array.from({ length: 52 }, (_, index) =>
      getProblemCode(
        createClient(`198.51.100.${index}`).requestCode(email.replace('@', `+${index % 2}@`)),
      ),
    ),
  );

  expect(problemCodes.filter(Boolean)).toEqual(['rate-limited', 'rate-limited']);
});

describe('registration', () => {
  const registerAccount = async (email: string) => signIn(await requestCode(email));
  const deleteAccount = (session: Session) =>
    server.createMemberApi(session).request(accountRoutes.deleteAccount, {});

  async function deleteSuspendedAccount(email: string) {
    const moderator = await server.createMember({ role: 'moderator' });
    const member = await server.createMember({ email });
    await moderator.api.request(memberRoutes.suspendMember, {
      params: { id: member.user.id },
      body: { reason: 'False reports' },
    });
    await deleteAccount(member);
    return { moderator };
  }

  test('inherits the suspension of a deleted account until a moderator reinstates it', async () => {
    const email = createEmail();
    const { moderator } = await deleteSuspendedAccount(email);

    const session = await registerAccount(email);
    const subaddressSession = await registerAccount(email.replace('@', '+new@'));
    expect(session.user).toHaveProperty('suspensionReason');
    expect(subaddressSession.user).toHaveProperty('suspensionReason');

    await moderator.api.request(memberRoutes.reinstateMember, { params: { id: session.user.id } });
    await deleteAccount(session);
    expect((await registerAccount(email)).user).not.toHaveProperty('suspensionReason');
  });

  test('inherits no suspension after a year', async () => {
    const email = createEmail();
    await deleteSuspendedAccount(email);
    server.clock.advanceTime(365 * DAY_MS);

    expect((await registerAccount(email)).user).not.toHaveProperty('suspensionReason');
  });

  test('is limited to 3 a day per mailbox', async () => {
    const email = createEmail();
    for (let index = 0; index < 3; index += 1) await deleteAccount(await registerAccount(email));

    expect(await getProblemCode(registerAccount(email))).toBe('rate-limited');
    const credentials = await requestCode(email.replace('@', '+new@'));
    expect(await getProblemCode(signIn(credentials))).toBe('rate-limited');
  });
});
