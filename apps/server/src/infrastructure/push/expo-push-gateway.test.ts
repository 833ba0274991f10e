import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createExpoPushGateway } from './expo-push-gateway';
import type { PushChannel, PushMessage } from './push-gateway';

const createErrorResult = (error: string) => ({
  status: 'error',
  message: error,
  details: { error },
});

/** Starts a loopback server that follows the documented protocol of Expo's push service. */
async function startPushService() {
  const service = {
    sendRequests: [] as ExpoPushMessage[][],
    authorizationHeaders: [] as (string | undefined)[],
    /** Each entry fails one request. */
    failures: [] as (number | 'disconnect')[],
    /** Each entry fails one message. */
    ticketErrorsByToken: new Map<string, string[]>(),
    /** Each fails the validation of any request that holds it. */
    invalidTokens: new Set<string>(),
    /** Tokens of another Expo project. */
    foreignTokens: new Set<string>(),
    receiptsByTicketId: new Map<string, object>(),
  };
  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const sendJson = (statusCode: number, content: object) =>
      response.writeHead(statusCode).end(JSON.stringify(content));
    const isSendRequest = request.url === '/--/api/v2/push/send';
    if (isSendRequest) service.sendRequests.push(body as ExpoPushMessage[]);
    service.authorizationHeaders.push(request.headers.authorization);

    const failure = service.failures.shift();
    if (failure === 'disconnect') return request.socket.destroy();
    if (failure) return sendJson(failure, { errors: [{ code: 'ERROR', message: 'Rejected' }] });
    if (!isSendRequest) {
      const { ids } = body as { ids: string[] };
      const receipts = ids.map((id) => [id, service.receiptsByTicketId.get(id)]);
      return sendJson(200, { data: Object.fromEntries(receipts) });
    }
    const pushTokens = (body as { to: string }[]).map(({ to }) => to);
    if (pushTokens.some((to) => service.invalidTokens.has(to)))
      return sendJson(400, { errors: [{ code: 'VALIDATION_ERROR', message: 'Invalid' }] });
    if (pushTokens.length > 1 && pushTokens.some((to) => service.foreignTokens.has(to))) {
      return sendJson(400, {
        errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed' }],
      });
    }
    const tickets = pushTokens.map((to) => {
      const error = service.ticketErrorsByToken.get(to)?.shift();
      return error ? createErrorResult(error) : { status: 'ok', id: `ticket-${to}` };
    });
    return sendJson(200, { data: tickets });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  const waitDurationsMs: number[] = [];
  const gateway = createExpoPushGateway({
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accessToken: 'access-token',
    retryDelayMs: 1,
    waitForDuration: async (durationMs) => waitDurationsMs.push(durationMs),
  });
  return { service, gateway, waitDurationsMs };
}

function createMessages(messageCount: number, channel: PushChannel = 'promotion'): PushMessage[] {
  return Array.from({ length: messageCount }, (_, index) => ({
    pushToken: `token-${index}`,
    channel,
    title: 'Fő utcai üzlet',
    body: 'Őszi vásár',
    path: '/places/1',
    collapseId: 'message-1',
    ttlSeconds: 60,
  }));
}

describe('createExpoPushGateway', () => {
  it('sends chunks of 100 and returns the tickets in message order', async () => {
    const { service, gateway } = await startPushService();
    const messages = createMessages(250);

    const tickets = await gateway.sendMessages(messages);

    expect(service.sendRequests.map((chunk) => chunk.length)).toEqual([100, 100, 50]);
    expect(service.authorizationHeaders[0]).toBe('Bearer access-token');
    expect(service.sendRequests[0]?.[0]).toMatchObject({
      to: 'token-0',
      body: 'Őszi vásár',
      channelId: 'promotion',
      data: { path: '/places/1' },
    });
    expect(tickets).toEqual(
      messages.map(({ pushToken }) => ({ status: 'accepted', ticketId: `ticket-${pushToken}` })),
    );
  });

  it('lets only a parking message break through a Focus mode', async () => {
    const { service, gateway } = await startPushService();

    await gateway.sendMessages([...createMessages(1, 'parking'), ...createMessages(1)]);

    expect(service.sendRequests[0]).toMatchObject([
      { interruptionLevel: 'time-sensitive' },
      { interruptionLevel: 'active' },
    ]);
  });

  it('throttles promotions to 500 per second, and no other channel', async () => {
    const { gateway, waitDurationsMs } = await startPushService();

    await gateway.sendMessages(createMessages(250));
    await gateway.sendMessages(createMessages(10, 'parking'));

    expect(waitDurationsMs).toEqual([200, 200, 100, 0]);
  });

  it.each([429, 503, 'disconnect'] as const)('retries after %s', async (failure) => {
    const { service, gateway } = await startPushService();
    service.failures.push(failure, failure);

    expect(await gateway.sendMessages(createMessages(1))).toMatchObject([{ status: 'accepted' }]);
    expect(service.sendRequests).toHaveLength(3);
  });

  it.each([
    { failure: 401, channel: 'promotion' },
    { failure: 503, channel: 'parking' },
    { failure: 'disconnect', channel: 'parking' },
  ] as const)('does not repeat a $channel message after $failure', async ({ failure, channel }) => {
    const { service, gateway } = await startPushService();
    service.failures.push(failure);

    await expect(gateway.sendMessages(createMessages(1, channel))).rejects.toThrow();
    expect(service.sendRequests).toHaveLength(1);
  });

  it('classifies ticket errors and repeats only the rate-limited messages', async () => {
    const { service, gateway } = await startPushService();
    service.ticketErrorsByToken
      .set('token-0', ['DeviceNotRegistered'])
      .set('token-1', ['MessageRateExceeded'])
      .set('token-2', ['InvalidCredentials']);

    expect(await gateway.sendMessages(createMessages(3))).toEqual([
      { status: 'unregistered' },
      { status: 'accepted', ticketId: 'ticket-token-1' },
      { status: 'failed', errorCode: 'InvalidCredentials' },
    ]);
    expect(service.sendRequests[1]).toMatchObject([{ to: 'token-1' }]);
  });

  it('isolates a token of another project, which would fail the whole chunk', async () => {
    const { service, gateway } = await startPushService();
    service.foreignTokens.add('token-2');

    expect(await gateway.sendMessages(createMessages(5))).toMatchObject(
      [0, 1, 2, 3, 4].map((index) => ({ ticketId: `ticket-token-${index}` })),
    );
  });

  it('fails only the message for which the service rejects a whole chunk', async () => {
    const { service, gateway } = await startPushService();
    service.invalidTokens.add('token-1');

    expect(await gateway.sendMessages(createMessages(3))).toEqual([
      { status: 'accepted', ticketId: 'ticket-token-0' },
      { status: 'failed', errorCode: 'VALIDATION_ERROR' },
      { status: 'accepted', ticketId: 'ticket-token-2' },
    ]);
  });

  it('returns the receipts that are ready', async () => {
    const { service, gateway } = await startPushService();
    service.failures.push(503);
    service.receiptsByTicketId
      .set('ticket-0', { status: 'ok' })
      .set('ticket-400', createErrorResult('DeviceNotRegistered'));

    const receipts = await gateway.getReceipts(
      Array.from({ length: 401 }, (_, index) => `ticket-${index}`),
    );

    expect(Object.fromEntries(receipts)).toEqual({
      'ticket-0': { status: 'delivered' },
      'ticket-400': { status: 'unregistered' },
    });
  });
});
