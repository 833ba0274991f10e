import type { SmsMessage, SmsResult } from '@guide/core/parking';
import { SECOND_MS, type Clock } from '@guide/core/time';
import type { SmsGateway } from './sms-gateway';

/** Until the composer has appeared, the app still receives touches. */
const PRESENTATION_TIMEOUT_MS = 3 * SECOND_MS;

interface ComposerOptions {
  clock: Clock;
  /**
   * Never settles if iOS fails to present the composer or dismisses it along with a modal. It then
   * rejects every later call.
   */
  presentComposer: (message: SmsMessage) => Promise<SmsResult>;
  /** Opens the message in the messaging app, which reports no result. */
  openMessagingApp: (message: SmsMessage) => Promise<unknown>;
}

/** The system composer, which cannot schedule a message. */
export function createComposerGateway({
  clock,
  presentComposer,
  openMessagingApp,
}: ComposerOptions): SmsGateway {
  let pendingRequest: { startedAtMs: number; resolve: (result: SmsResult) => void } | null = null;

  return {
    canSendUnattended: false,
    async sendMessage(message) {
      if (pendingRequest) {
        await openMessagingApp(message);
        return 'unknown';
      }
      return new Promise((resolve, reject) => {
        pendingRequest = { startedAtMs: clock.getTimeMs(), resolve };
        presentComposer(message)
          .finally(() => (pendingRequest = null))
          .then(resolve, reject);
      });
    },
    handleAppTouch() {
      if (!pendingRequest) return;
      const elapsedMs = Math.abs(clock.getTimeMs() - pendingRequest.startedAtMs);
      if (elapsedMs >= PRESENTATION_TIMEOUT_MS) pendingRequest.resolve('unknown');
    },
    scheduleMessage: async () => false,
    cancelScheduledMessage: async () => undefined,
    getScheduledAttempt: async () => null,
    addAttemptListener: () => () => undefined,
  };
}
