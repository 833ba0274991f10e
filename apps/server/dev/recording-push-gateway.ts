import { randomUUID } from 'node:crypto';
import type {
  PushGateway,
  PushMessage,
  PushReceipt,
} from '../src/infrastructure/push/push-gateway';

export interface RecordingPushGateway extends PushGateway {
  /** The accepted messages, oldest first. */
  readonly messages: PushMessage[];
  /** Tokens that later tickets and receipts report as unregistered. */
  readonly unregisteredTokens: Set<string>;
}

/** Returns a gateway that records messages and sends none. */
export function createRecordingPushGateway(): RecordingPushGateway {
  const messages: PushMessage[] = [];
  const unregisteredTokens = new Set<string>();
  const tokensByTicketId = new Map<string, string>();

  return {
    messages,
    unregisteredTokens,
    async sendMessages(newMessages) {
      return newMessages.map((message) => {
        if (unregisteredTokens.has(message.pushToken)) return { status: 'unregistered' };
        const ticketId = randomUUID();
        tokensByTicketId.set(ticketId, message.pushToken);
        messages.push(message);
        return { status: 'accepted', ticketId };
      });
    },
    async getReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const ticketId of ticketIds) {
        const pushToken = tokensByTicketId.get(ticketId);
        if (pushToken === undefined) continue;
        receipts.set(ticketId, {
          status: unregisteredTokens.has(pushToken) ? 'unregistered' : 'delivered',
        });
      }
      return receipts;
    },
  };
}
