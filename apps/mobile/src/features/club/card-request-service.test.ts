import { cardRequestRoutes } from '@guide/core/contracts/club';
import { publishCardProgram, requestCard, startTestServer } from '@guide/server/test';
import { afterAll, expect, it } from 'vitest';
import type { NetworkMode } from '../../../dev/stand-ins/fake-network';
import { signInDevice } from '../../../test/sign-in-device';
import { createTestDevice } from '../../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });
const cardProgramId = await publishCardProgram(moderator);
const content = {
  name: 'Minta Ödön',
  postalAddress: '1051 Budapest, Minta utca 1.',
  cardProgramId,
};
const correction = { ...content, postalAddress: '6720 Szeged, Kárász utca 2.' };

async function createRequester() {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await device.launchApp();
  const member = await server.createMember();
  await signInDevice(device, server, member.user.email);
  const { cardRequests: service, sync } = device.runtime;
  return {
    id: crypto.randomUUID(),
    member,
    service,
    /** Applies `change` in the network `mode`, synchronizes, and returns what the member sees. */
    async runChange(mode: NetworkMode, change?: () => Promise<void>) {
      device.network.setMode(mode);
      await change?.();
      await sync.runAllTasks();
      return service.store.getState();
    },
  };
}

it('stores the corrected address after a lost response, and never claims an unconfirmed request', async () => {
  const { id, service, runChange } = await createRequester();

  const { requests } = await runChange('lost-responses', () => service.saveRequest(id, content));
  expect(requests).toMatchObject([{ status: 'queued' }]);
  await runChange('lost-responses', () => service.saveRequest(id, correction));

  expect(await runChange('online')).toMatchObject({
    requests: [{ ...correction, status: 'requested' }],
    rejections: [],
  });
});

it('cancels offline, and sends a new request after the cancellation', async () => {
  const { id, service, runChange } = await createRequester();
  await runChange('online', () => service.saveRequest(id, content));

  const { requests } = await runChange('offline', () => service.cancelRequest(id));
  expect(requests).toMatchObject([{ status: 'cancelling' }]);
  await runChange('offline', () => service.saveRequest(crypto.randomUUID(), correction));

  expect(await runChange('online')).toMatchObject({
    requests: [{ ...correction, status: 'requested' }],
    rejections: [],
  });
});

it('shows where the card went when a correction arrives too late', async () => {
  const { id, service, runChange } = await createRequester();
  await runChange('online', () => service.saveRequest(id, content));
  await runChange('offline', () => service.saveRequest(id, correction));

  const body = { status: 'sent', cardProgramId, cardNumber: '000123' } as const;
  await moderator.api.request(cardRequestRoutes.decideRequest, { params: { id }, body });

  expect(await runChange('online')).toMatchObject({
    requests: [{ ...content, status: 'sent' }],
    rejections: [{ content: correction, rejectionCode: 'already-decided' }],
  });
});

it("does not report another device's request as its own", async () => {
  const { id, member, service, runChange } = await createRequester();
  const otherId = await requestCard(member);

  expect(await runChange('online', () => service.saveRequest(id, content))).toMatchObject({
    requests: [{ id: otherId }],
    rejections: [{ content, rejectionCode: 'card-request-open' }],
  });
});
