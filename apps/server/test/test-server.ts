import { randomUUID } from 'node:crypto';
import type { User } from '@guide/core/accounts';
import { createApiClient, type ApiClient } from '@guide/core/api';
import { authRoutes, type Session } from '@guide/core/contracts/accounts';
import type { Clock } from '@guide/core/time';
import { createLocalSettings, LOOPBACK_ORIGIN_PATTERN } from '../dev/local-settings';
import { startMailInbox, type MailInbox } from '../dev/mail-inbox';
import {
  createRecordingPushGateway,
  type RecordingPushGateway,
} from '../dev/recording-push-gateway';
import { buildServer, type Server, type ServerOptions } from '../src/build-server';
import type { Database } from '../src/infrastructure/database';
import { createSmtpMailGateway } from '../src/infrastructure/mail/smtp-mail-gateway';
import { createAppSession, findOrCreateUser } from '../src/modules/accounts';
import type { ServerGateways } from '../src/server-module';
import { runDueJobs } from './run-due-jobs';
import { createTestClock, type TestClock } from './test-clock';
import { createTestDatabase } from './test-database';

export interface TestMember extends Session {
  /** Acts as the member, and refreshes its token when the clock has moved past the expiry. */
  api: ApiClient;
}

export interface TestServer<TClock extends Clock = TestClock> extends Server {
  /** The origin on an ephemeral loopback port. */
  url: string;
  database: Database;
  databaseUrl: string;
  clock: TClock;
  inbox: MailInbox;
  push: RecordingPushGateway;
  /** Acts as a guest. */
  api: ApiClient;
  createMember(
    profile?: Partial<Pick<User, 'email' | 'displayName' | 'role' | 'language'>>,
  ): Promise<TestMember>;
  /** Returns a client of this instance for a session of any instance on the same database. */
  createMemberApi(session: Session): ApiClient;
  runDueJobs(): Promise<void>;
  stopServer(): Promise<void>;
}

interface TestServerOptions<TClock> extends Pick<
  ServerOptions,
  'logger' | 'websiteDirectory' | 'shouldRunJobs'
> {
  /** Joins an existing database, as a second instance does. The default is a new database. */
  databaseUrl?: string;
  clock?: TClock;
  gateways?: Partial<ServerGateways>;
  /** Settings, by the names of their environment variables. */
  environment?: Record<string, string>;
}

/** Starts the real server with its own database and SMTP inbox. Only `runDueJobs` runs jobs. */
export async function startTestServer<TClock extends Clock = TestClock>(
  options: TestServerOptions<TClock> = {},
): Promise<TestServer<TClock>> {
  const ownDatabase = options.databaseUrl === undefined ? await createTestDatabase() : undefined;
  const inbox = await startMailInbox();
  const push = createRecordingPushGateway();
  const clock = (options.clock ?? createTestClock()) as TClock;
  const settings = createLocalSettings({
    DATABASE_URL: options.databaseUrl ?? ownDatabase?.url,
    SMTP_URL: inbox.smtpUrl,
    MAX_REQUESTS_PER_MINUTE: '1000000',
    ...options.environment,
  });
  const server = await buildServer({
    shouldRunJobs: false,
    ...options,
    settings,
    clock,
    corsOrigin: LOOPBACK_ORIGIN_PATTERN,
    gateways: {
      mail: createSmtpMailGateway(settings),
      push,
      ...options.gateways,
    },
  });
  const { app, context } = server;
  // Node would date each response by the system clock, and devices correct theirs by that header.
  app.server.prependListener('request', (_, response) =>
    response.setHeader('date', new Date(clock.getTimeMs()).toUTCString()),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const api = createApiClient({ baseUrl: url, fetch });

  function createMemberApi(initialSession: Session): ApiClient {
    let session = initialSession;
    const tokenProvider = {
      getAccessToken: async () => session.accessToken,
      async refreshAccessToken() {
        session = await api.request(authRoutes.refreshSession, {
          body: { refreshToken: session.refreshToken },
        });
        return session.accessToken;
      },
    };
    return createApiClient({ baseUrl: url, fetch, tokenProvider });
  }

  return {
    ...server,
    url,
    database: context.database,
    databaseUrl: settings.databaseUrl,
    clock,
    inbox,
    push,
    api,
    createMemberApi,
    async createMember(profile) {
      const email = `member-${randomUUID()}@example.com`;
      const user = await findOrCreateUser(context.database, { email, ...profile }, clock);
      const session = await createAppSession(user, context);
      return { ...session, api: createMemberApi(session) };
    },
    runDueJobs: () => runDueJobs(context),
    async stopServer() {
      await app.close();
      await inbox.stopServer();
      await ownDatabase?.drop();
    },
  };
}
