import type { SmsMessage, SmsResult } from '@guide/core/parking';
import { SECOND_MS } from '@guide/core/time';
import { z } from 'zod';
import type { SmsGateway } from './sms-gateway';

const RESULT_TIMEOUT_MS = 30 * SECOND_MS;

const attemptedMessageSchema = z.object({
  id: z.string(),
  result: z.enum(['sent', 'failed', 'unknown']),
  attemptedAtMs: z.number(),
});

/** The native module in optional-modules/direct-sms. */
export interface DirectSmsModule {
  hasDefaultSubscription(): boolean;
  canScheduleExactAlarms(): boolean;
  /** Resolves once SmsManager has accepted the message. The result follows as `onResult`. */
  transmitMessage(id: string, phoneNumber: string, text: string): Promise<void>;
  scheduleMessage(messageJson: string): Promise<void>;
  cancelScheduledMessage(): Promise<void>;
  readScheduledMessage(): Promise<string | null>;
  addListener(
    eventName: 'onResult',
    listener: (event: { id: string; result: 'sent' | 'failed' }) => void,
  ): { remove(): void };
}

interface DirectSmsOptions {
  nativeModule: DirectSmsModule;
  /** The fallback when SEND_SMS is denied, or when the phone has no default SMS subscription. */
  composer: SmsGateway;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  createUuid: () => string;
}

export function createDirectSmsGateway({
  nativeModule,
  composer,
  hasPermission,
  requestPermission,
  createUuid,
}: DirectSmsOptions): SmsGateway {
  let isPermissionDenied = false;

  async function transmitMessage({ phoneNumber, text }: SmsMessage): Promise<SmsResult> {
    const id = createUuid();
    let subscription: { remove(): void } | undefined;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        subscription = nativeModule.addListener('onResult', (event) => {
          if (event.id === id) resolve(event.result);
        });
        timeoutId = setTimeout(() => resolve('unknown'), RESULT_TIMEOUT_MS);
        nativeModule.transmitMessage(id, phoneNumber, text).catch(reject);
      });
    } finally {
      subscription?.remove();
      clearTimeout(timeoutId);
    }
  }

  return {
    get canSendUnattended() {
      return !isPermissionDenied && nativeModule.hasDefaultSubscription();
    },
    async sendMessage(message) {
      if (!nativeModule.hasDefaultSubscription()) return composer.sendMessage(message);
      // A caller that expected the composer has not asked the user, even if the permission is back.
      const isComposerExpected = isPermissionDenied;
      isPermissionDenied = !(await requestPermission());
      return isComposerExpected || isPermissionDenied
        ? composer.sendMessage(message)
        : transmitMessage(message);
    },
    handleAppTouch: () => composer.handleAppTouch(),
    async scheduleMessage(message) {
      const canSchedule =
        nativeModule.hasDefaultSubscription() &&
        nativeModule.canScheduleExactAlarms() &&
        (await hasPermission());
      if (canSchedule) await nativeModule.scheduleMessage(JSON.stringify(message));
      return canSchedule;
    },
    cancelScheduledMessage: () => nativeModule.cancelScheduledMessage(),
    async getScheduledAttempt(id) {
      const messageJson = await nativeModule.readScheduledMessage();
      const { data } = attemptedMessageSchema.safeParse(JSON.parse(messageJson ?? 'null'));
      return data?.id === id ? { result: data.result, attemptedAtMs: data.attemptedAtMs } : null;
    },
    addAttemptListener(listener) {
      const subscription = nativeModule.addListener('onResult', () => listener());
      return () => subscription.remove();
    },
  };
}
