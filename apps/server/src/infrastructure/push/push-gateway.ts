/** The app's notification channel. It also selects the priority and the retry policy. */
export type PushChannel = 'parking' | 'promotion' | 'moderation';

export interface PushText {
  title: string;
  body: string;
}

export interface PushMessage extends PushText {
  pushToken: string;
  channel: PushChannel;
  /** The app route that the notification opens. */
  path: string;
  /** A repeated message replaces the visible notification with the same value. */
  collapseId: string;
  ttlSeconds: number;
}

/** `unregistered`: the token will never be valid again. */
export type PushFailure = { status: 'unregistered' } | { status: 'failed'; errorCode: string };

export type PushTicket = { status: 'accepted'; ticketId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushGateway {
  /** Resolves to one ticket per message, in order. After a rejection, any of them may be sent. */
  sendMessages(messages: readonly PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to the receipts by ticket id, without those that are not ready. */
  getReceipts(ticketIds: readonly string[]): Promise<Map<string, PushReceipt>>;
}

/**
 * Whether a message may be sent again after an attempt with an unknown outcome. A parking
 * warning may not: it must never arrive twice, and a local notification is its fallback.
 */
export function isRepeatable({ channel }: { channel: PushChannel }): boolean {
  return channel !== 'parking';
}
