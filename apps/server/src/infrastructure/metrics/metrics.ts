import { Counter, Histogram, Registry } from 'prom-client';

export type Metrics = ReturnType<typeof createMetrics>;

/** Creates the metrics that code updates as it runs. Those that a scrape reads are `ServerModule.gauges`. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    feedPolls: new Counter({
      name: 'guide_feed_polls_total',
      help: 'Requests for a page of a public feed',
      labelNames: ['feed'],
      registers,
    }),
    requestDuration: new Histogram({
      name: 'guide_request_duration_seconds',
      help: 'Latency of the requests other than polls',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    mailFailures: new Counter({
      name: 'guide_mail_failures_total',
      help: 'Messages that the SMTP server did not accept',
      registers,
    }),
    pushFailures: new Counter({
      name: 'guide_push_failures_total',
      help: 'Push messages with a failed request, ticket or receipt',
      registers,
    }),
  };
}
