import type { ServerGateways } from '../../server-module';
import type { Metrics } from './metrics';

/** Returns gateways that count their failures. An uninstalled app is not one. */
export function instrumentGateways(
  { mail, push }: ServerGateways,
  { mailFailures, pushFailures }: Metrics,
): ServerGateways {
  function countPushFailures(results: Iterable<{ status: string }>): void {
    pushFailures.inc([...results].filter(({ status }) => status === 'failed').length);
  }

  return {
    mail: {
      sendMail: (message) =>
        mail.sendMail(message).catch((error: unknown) => {
          mailFailures.inc();
          throw error;
        }),
    },
    push: {
      async sendMessages(messages) {
        const tickets = await push.sendMessages(messages).catch((error: unknown) => {
          pushFailures.inc(messages.length);
          throw error;
        });
        countPushFailures(tickets);
        return tickets;
      },
      async getReceipts(ticketIds) {
        const receipts = await push.getReceipts(ticketIds);
        countPushFailures(receipts.values());
        return receipts;
      },
    },
  };
}
