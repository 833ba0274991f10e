import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@guide/core/time';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import pRetry from 'p-retry';
import { Pool } from 'undici';
import {
  isRepeatable,
  type PushFailure,
  type PushGateway,
  type PushMessage,
  type PushReceipt,
  type PushTicket,
} from './push-gateway';

export const EXPO_PUSH_ORIGIN = 'https://exp.host';

/** Expo accepts 600 messages per second. The remainder is reserved for the other channels. */
const MAX_PROMOTIONS_PER_SECOND = 500;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RETRY_COUNT = 2;
const RATE_EXCEEDED_ERROR_CODE = 'MessageRateExceeded';

interface ExpoPushOptions {
  origin: string;
  /** Required when the Expo project has enhanced push security. */
  accessToken?: string;
  /** The delay before the first retry. It doubles with each further one. */
  retryDelayMs?: number;
  waitForDuration?: (durationMs: number) => Promise<unknown>;
}

function convertToExpoMessage(message: PushMessage): ExpoPushMessage {
  return {
    to: message.pushToken,
    title: message.title,
    body: message.body,
    data: { path: message.path },
    channelId: message.channel,
    collapseId: message.collapseId,
    tag: message.collapseId,
    ttl: message.ttlSeconds,
    priority: message.channel === 'promotion' ? 'normal' : 'high',
    sound: message.channel === 'promotion' ? null : 'default',
    // Any lower level is held back by a Focus mode on iOS, the Driving Focus included.
    interruptionLevel: message.channel === 'parking' ? 'time-sensitive' : 'active',
  };
}

function convertToFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  return details?.error === 'DeviceNotRegistered'
    ? { status: 'unregistered' }
    : { status: 'failed', errorCode: details?.error ?? 'Unknown' };
}

/** Accepts network errors and 5xx responses. The SDK retries a send after a 429 itself. */
function isTransientError(error: Error): boolean {
  return !('statusCode' in error) || Number(error.statusCode) >= 500;
}

/** Expo answers 400 to a whole request for one invalid message, or one token of another project. */
function isContentError(error: unknown): error is Error & { code: unknown } {
  return (
    error instanceof Error && 'code' in error && 'statusCode' in error && error.statusCode === 400
  );
}

export function createExpoPushGateway({
  origin,
  accessToken,
  retryDelayMs = SECOND_MS,
  waitForDuration = setTimeout,
}: ExpoPushOptions): PushGateway {
  const expo = new Expo({
    accessToken,
    retryMinTimeout: retryDelayMs,
    httpAgent: new Pool(origin, {
      headersTimeout: REQUEST_TIMEOUT_MS,
      bodyTimeout: REQUEST_TIMEOUT_MS,
    }),
  });

  function retryRequest<TResult>(sendRequest: () => Promise<TResult>, maxRetryCount: number) {
    return pRetry(sendRequest, {
      retries: maxRetryCount,
      minTimeout: retryDelayMs,
      shouldRetry: ({ error }) => isTransientError(error),
    });
  }

  async function requestTickets(messages: readonly PushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await retryRequest(
        () => expo.sendPushNotificationsAsync(messages.map(convertToExpoMessage)),
        messages.every(isRepeatable) ? MAX_RETRY_COUNT : 0,
      );
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { status: 'accepted', ticketId: ticket.id }
          : convertToFailure(ticket),
      );
    } catch (error) {
      if (!isContentError(error)) throw error;
      // No retry can succeed, so the rejected message is isolated. It would block all later chunks.
      if (messages.length === 1) return [{ status: 'failed', errorCode: String(error.code) }];
      const middleIndex = Math.floor(messages.length / 2);
      const firstTickets = await requestTickets(messages.slice(0, middleIndex));
      return firstTickets.concat(await requestTickets(messages.slice(middleIndex)));
    }
  }

  async function sendChunk(
    messages: readonly PushMessage[],
    retryCount = 0,
  ): Promise<PushTicket[]> {
    const tickets = await requestTickets(messages);
    const isRateLimited = (ticket?: PushTicket) =>
      ticket?.status === 'failed' && ticket.errorCode === RATE_EXCEEDED_ERROR_CODE;
    const rateLimitedMessages = messages.filter((_, index) => isRateLimited(tickets[index]));
    if (rateLimitedMessages.length === 0 || retryCount === MAX_RETRY_COUNT) return tickets;

    await waitForDuration(retryDelayMs * 2 ** retryCount);
    const retryTickets = await sendChunk(rateLimitedMessages, retryCount + 1);
    return tickets.map((ticket) => (isRateLimited(ticket) && retryTickets.shift()) || ticket);
  }

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      for (let index = 0; index < messages.length; index += Expo.pushNotificationChunkSizeLimit) {
        const chunk = messages.slice(index, index + Expo.pushNotificationChunkSizeLimit);
        const promotionCount = chunk.filter(({ channel }) => channel === 'promotion').length;
        // Promotion chunks are serialized across all instances, so a minimum duration per chunk
        // limits the rate of the whole deployment.
        const [chunkTickets] = await Promise.all([
          sendChunk(chunk),
          waitForDuration((promotionCount * SECOND_MS) / MAX_PROMOTIONS_PER_SECOND),
        ]);
        tickets.push(...chunkTickets);
      }
      return tickets;
    },

    async getReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds([...ticketIds])) {
        const expoReceipts = await retryRequest(
          () => expo.getPushNotificationReceiptsAsync(chunk),
          MAX_RETRY_COUNT,
        );
        for (const [ticketId, receipt] of Object.entries(expoReceipts)) {
          receipts.set(
            ticketId,
            receipt.status === 'ok' ? { status: 'delivered' } : convertToFailure(receipt),
          );
        }
      }
      return receipts;
    },
  };
}
