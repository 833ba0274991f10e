import { sendSMSAsync } from 'expo-sms';
import type { SmsGateway } from './sms-gateway';

/** Opens the system composer, which cannot schedule a message. */
export function createExpoSmsGateway(): SmsGateway {
  return {
    canSendUnattended: false,
    sendMessage: async ({ phoneNumber, text }) => (await sendSMSAsync(phoneNumber, text)).result,
    scheduleMessage: async () => false,
    cancelScheduledMessage: async () => undefined,
    getScheduledAttempt: async () => null,
    addAttemptListener: () => () => undefined,
  };
}
