import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@guide/core/time';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge } from 'prom-client';
import type { ModuleGauge, ServerContext } from '../../server-module';

/** Below Prometheus's default scrape timeout of 10 s. */
const GAUGE_TIMEOUT_MS = 5 * SECOND_MS;
const POOL_SAMPLE_INTERVAL_MS = 100;

/** A gauge that cannot be read has no value, so that a scrape succeeds while the database is down. */
function registerGauge(gauge: ModuleGauge, context: ServerContext): void {
  const { name, help, labelName } = gauge;
  new Gauge({
    name: `guide_${name}`,
    help,
    labelNames: labelName ? [labelName] : [],
    registers: [context.metrics.registry],
    async collect() {
      const timeout = setTimeout(GAUGE_TIMEOUT_MS, [], { ref: false });
      const values = await Promise.race([gauge.readValues(context), timeout]).catch(
        (err: unknown) => {
          context.logger.warn({ err, gauge: name }, 'Reading a gauge failed');
          return [];
        },
      );
      // Resetting a gauge without labels would report 0.
      if (labelName) this.reset();
      else this.set(NaN);
      for (const { label, value } of values)
        this.set(labelName ? { [labelName]: label } : {}, value);
    },
  });
}

/** The pool reports no wait times, so they are integrated from the length of its queue. */
function startPoolSampling({ database, metrics }: ServerContext) {
  const waitCounter = new Counter({
    name: 'guide_pool_wait_seconds_total',
    help: 'Time that requests and jobs waited for a database connection',
    registers: [metrics.registry],
  });
  return setInterval(
    () => waitCounter.inc((database.$client.waitingCount * POOL_SAMPLE_INTERVAL_MS) / SECOND_MS),
    POOL_SAMPLE_INTERVAL_MS,
  );
}

/** Serves `/metrics` on `METRICS_PORT` until `app` closes. Resolves to its origin, if that port is set. */
export async function startMetricsServer(
  app: FastifyInstance,
  context: ServerContext,
): Promise<string | undefined> {
  const { metricsHost: host, metricsPort: port } = context.settings;
  if (port === undefined) return undefined;
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  for (const gauge of context.modules.flatMap((module) => module.gauges ?? []))
    registerGauge(gauge, context);
  const sampleTimer = startPoolSampling(context);

  const metricsApp = fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', (_, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onClose', async () => {
    clearInterval(sampleTimer);
    await metricsApp.close();
  });
  return metricsApp.listen({ host, port });
}
