import { buildServer, type Server, type ServerOptions } from '../src/build-server';
import { migrateDatabase } from '../src/infrastructure/database';
import { createSmtpMailGateway } from '../src/infrastructure/mail/smtp-mail-gateway';
import { seedDemoContent } from './demo/seed-demo-content';
import { createDevDatabase, loadDatasetIfChanged } from './dev-database';
import { listenOnFreePort } from './free-port';
import { createLocalSettings, LOOPBACK_ORIGIN_PATTERN } from './local-settings';
import { startMailInbox, type MailInbox } from './mail-inbox';
import { createRecordingPushGateway, type RecordingPushGateway } from './recording-push-gateway';

interface DevServerOptions extends Pick<ServerOptions, 'clock' | 'websiteDirectory'> {
  datasetDirectory: string;
  /** An existing database. The default is the dataset's own, on the local server. */
  databaseUrl?: string;
  /** The default is true. */
  hasDemoContent?: boolean;
  /** The API's preferred port. It overrides `PORT`, which has no fallback. */
  apiPort?: number;
  /** The preferred port of the inbox's web page. The default serves no page. */
  inboxPort?: number;
  /** Settings such as `HOST`, `PORT` and `PUBLIC_URL`, by the names of their environment variables. */
  environment?: Record<string, string | undefined>;
}

export interface DevServer extends Server {
  url: string;
  databaseUrl: string;
  inbox: MailInbox;
  push: RecordingPushGateway;
  stopServer(): Promise<void>;
}

/** Starts the real server on a database with the dataset. Mail and pushes stay local. */
export async function startDevServer({
  datasetDirectory,
  hasDemoContent = true,
  apiPort,
  inboxPort,
  environment,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const databaseUrl =
    options.databaseUrl ?? (await createDevDatabase(datasetDirectory, hasDemoContent));
  await migrateDatabase(databaseUrl);
  const inbox = await (inboxPort === undefined
    ? startMailInbox()
    : listenOnFreePort(inboxPort, (webPort) => startMailInbox({ webPort })));
  const push = createRecordingPushGateway();
  let server: Server | undefined;

  async function stopServer(): Promise<void> {
    server?.app.server.closeAllConnections();
    await server?.app.close();
    await inbox.stopServer();
  }

  try {
    const settings = createLocalSettings({
      ...environment,
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
    });
    server = await buildServer({
      ...options,
      settings,
      gateways: { mail: createSmtpMailGateway(settings), push },
      corsOrigin: LOOPBACK_ORIGIN_PATTERN,
    });
    // The simulator panel polls this route to deliver pushes to the app.
    server.app.get(
      '/dev/push-messages',
      { schema: { hide: true } },
      async ({ headers: { origin = '' } }, reply) => {
        if (LOOPBACK_ORIGIN_PATTERN.test(origin))
          reply.header('access-control-allow-origin', origin);
        return push.messages;
      },
    );
    await loadDatasetIfChanged(datasetDirectory, server.context);
    if (hasDemoContent) await seedDemoContent(server.context);
    const { app } = server;
    const listen = (port: number) => app.listen({ host: settings.host, port });
    const url = await (apiPort === undefined
      ? listen(settings.port)
      : listenOnFreePort(apiPort, listen));
    return { ...server, url, databaseUrl, inbox, push, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
