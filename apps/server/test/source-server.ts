import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@guide/core/time';
import { enqueueJob } from '../src/infrastructure/jobs';
import { pollSourcesJob } from '../src/modules/sources/poll-sources';
import type { TestServer } from './test-server';

/** Starts a publisher on a loopback port. */
export async function startSourceServer() {
  let content: string | Buffer | RequestListener = '';
  const server = createServer((request, response) => {
    if (typeof content === 'function') content(request, response);
    else response.end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/secret-token`,
    setContent: (nextContent: typeof content) => void (content = nextContent),
    stopServer(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Runs the job that cron queues each minute. */
export async function runSourcePolls(server: TestServer<Clock>): Promise<void> {
  await enqueueJob(server.database, pollSourcesJob, {});
  await server.runDueJobs();
  await server.refreshFeeds();
}
