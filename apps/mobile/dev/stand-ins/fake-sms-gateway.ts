import type { SmsAttempt, SmsMessage } from '@guide/core/parking';
import type { Clock } from '@guide/core/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationScheduler } from '../../src/platform/notifications/notification-scheduler';
import {
  FAILURE_NOTIFICATION_ID,
  type ScheduledSms,
  type SmsGateway,
} from '../../src/platform/sms/sms-gateway';

export const SMS_GATEWAY_MODES = ['unattended', 'iosComposer', 'androidComposer'] as const;
export type SmsGatewayMode = (typeof SMS_GATEWAY_MODES)[number];

interface FakeSmsGatewayState {
  mode: SmsGatewayMode;
  /** Without service every send fails, which Android's composer does not report. */
  hasService: boolean;
  /** The message in the open composer. */
  draft: SmsMessage | null;
  sentMessages: (SmsMessage & { sentAtMs: number })[];
  scheduledMessage: (ScheduledSms & { attempt: SmsAttempt | null }) | null;
}

export interface FakeSmsGateway extends SmsGateway {
  store: StoreApi<FakeSmsGatewayState>;
  /** Simulates the user's action in the open composer. */
  closeComposer(action: 'send' | 'cancel'): void;
  /** Simulates the system alarm. Call it after each advance of the clock. */
  sendDueMessage(): void;
}

export function createFakeSmsGateway(
  clock: Clock,
  notifications: Pick<NotificationScheduler, 'scheduleNotification'>,
): FakeSmsGateway {
  const store = createStore<FakeSmsGatewayState>(() => ({
    mode: 'unattended',
    hasService: true,
    draft: null,
    sentMessages: [],
    scheduledMessage: null,
  }));
  const attemptListeners = new Set<() => void>();
  let resolveComposer: ((result: 'sent' | 'cancelled' | 'failed') => void) | null = null;

  function transmitMessage({ phoneNumber, text }: SmsMessage): 'sent' | 'failed' {
    const { hasService, sentMessages } = store.getState();
    if (!hasService) return 'failed';
    const sentMessage = { phoneNumber, text, sentAtMs: clock.getTimeMs() };
    store.setState({ sentMessages: [...sentMessages, sentMessage] });
    return 'sent';
  }

  function openComposer(draft: SmsMessage): Promise<'sent' | 'cancelled' | 'failed'> {
    return new Promise((resolve) => {
      resolveComposer = resolve;
      store.setState({ draft });
    });
  }

  return {
    store,
    get canSendUnattended() {
      return store.getState().mode === 'unattended';
    },
    async sendMessage(message) {
      const { mode } = store.getState();
      const result = mode === 'unattended' ? transmitMessage(message) : await openComposer(message);
      if (mode === 'androidComposer') return 'unknown';
      if (result === 'failed') throw new Error('The SMS was not sent: hasService is false');
      return result;
    },
    // This composer always appears.
    handleAppTouch: () => undefined,
    async scheduleMessage(message) {
      if (store.getState().mode !== 'unattended') return false;
      store.setState({ scheduledMessage: { ...message, attempt: null } });
      return true;
    },
    async cancelScheduledMessage() {
      if (store.getState().scheduledMessage?.attempt === null) {
        store.setState({ scheduledMessage: null });
      }
    },
    async getScheduledAttempt(id) {
      const { scheduledMessage } = store.getState();
      return scheduledMessage?.id === id ? scheduledMessage.attempt : null;
    },
    addAttemptListener(listener) {
      attemptListeners.add(listener);
      return () => attemptListeners.delete(listener);
    },
    closeComposer(action) {
      const { draft } = store.getState();
      if (!draft) throw new Error('closeComposer requires an open composer');
      store.setState({ draft: null });
      const result = action === 'send' ? transmitMessage(draft) : 'cancelled';
      resolveComposer?.(result);
    },
    sendDueMessage() {
      const { scheduledMessage: message } = store.getState();
      if (!message || message.attempt || message.dueAtMs > clock.getTimeMs()) return;
      const attempt = { result: transmitMessage(message), attemptedAtMs: clock.getTimeMs() };
      store.setState({ scheduledMessage: { ...message, attempt } });
      if (attempt.result === 'failed') {
        void notifications.scheduleNotification({
          ...message.failureNotification,
          id: FAILURE_NOTIFICATION_ID,
          channel: 'parking',
          path: '/',
        });
      }
      attemptListeners.forEach((listener) => listener());
    },
  };
}
