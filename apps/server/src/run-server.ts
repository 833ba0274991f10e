import { SECOND_MS } from '@guide/core/time';
import closeWithGrace from 'close-with-grace';
import { buildServer, type ServerOptions } from './build-server';
import { migrateDatabase } from './infrastructure/database';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Migrates and listens until the process receives a signal. Resolves to the listening origin. */
export async function runServer(options: ServerOptions): Promise<string> {
  const { databaseUrl, host, port } = options.settings;
  await migrateDatabase(databaseUrl);
  const { app } = await buildServer(options);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });
  await app.ready();
  // The first call builds the OpenAPI document, which would block the polls.
  app.swagger();
  return app.listen({ host, port });
}
