import { randomUUID } from 'node:crypto';
import { accountRoutes, authRoutes, browserSessionRoutes } from '@guide/core/contracts/accounts';
import { clientErrorRoutes } from '@guide/core/contracts/client-errors';
import { memberRoutes } from '@guide/core/contracts/members';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import { defineSample, REASON, type SampleContext } from './sample-definition';

async function createCredentialsInput({ server, member }: SampleContext) {
  const { email } = member.user;
  await server.api.request(authRoutes.createCode, { body: { email } });
  return { body: { email, code: await server.inbox.readSignInCode(email) } };
}

function createRefreshInput({ member }: SampleContext) {
  return { body: { refreshToken: member.refreshToken } };
}

export const ACCOUNT_SAMPLES = [
  defineSample(authRoutes.createCode, ({ member }) => ({ body: { email: member.user.email } })),
  defineSample(authRoutes.createSession, createCredentialsInput),
  defineSample(browserSessionRoutes.createSession, createCredentialsInput),
  defineSample(authRoutes.refreshSession, createRefreshInput),
  defineSample(authRoutes.revokeSession, createRefreshInput),
  defineSample(authRoutes.getDeletionStatus, ({ member }) => ({
    body: { userId: member.user.id },
  })),
  defineSample(accountRoutes.updateAccount, () => ({ body: { displayName: 'Sofőr' } })),
  defineSample(clientErrorRoutes.reportError, () => ({
    body: {
      appVersion: '1.1.0',
      platform: 'android' as const,
      isFatal: false,
      chain: [{ name: 'Error', message: 'Disk is full', frames: ['save (main.jsbundle:1:20)'] }],
    },
  })),
  defineSample(memberRoutes.listMembers, () => ({ query: { search: 'member-12' } })),
  defineSample(memberRoutes.suspendMember, ({ member }) => ({
    params: { id: member.user.id },
    body: REASON,
  })),
  defineSample(memberRoutes.reinstateMember, async ({ member, moderator }) => {
    const params = { id: member.user.id };
    await moderator.api.request(memberRoutes.suspendMember, { params, body: REASON });
    return { params };
  }),
  defineSample(notificationRoutes.changePreference, () => ({
    body: { topic: 'sport' as const, isEnabled: true, deviceId: randomUUID(), baseRevision: 0 },
  })),
  defineSample(notificationRoutes.registerDevice, () => ({
    params: { id: randomUUID() },
    body: { pushToken: `ExponentPushToken[${randomUUID()}]` },
  })),
];
