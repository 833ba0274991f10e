export interface SmsMessage {
  phoneNumber: string;
  text: string;
}

/** Android's composer always reports `unknown`. */
export type SmsResult = 'sent' | 'cancelled' | 'unknown';

export interface SmsGateway {
  canSendUnattended: boolean;
  /** Rejects when the device cannot send SMS or the send fails. */
  sendMessage(message: SmsMessage): Promise<SmsResult>;
}
