import { SECOND_MS } from '@guide/core/time';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server';
import { migrateDatabase } from './database';
import { createSmtpMailGateway } from './mail/smtp-mail-gateway';
import { createExpoPushGateway, EXPO_PUSH_ORIGIN } from './modules/push/expo-push-gateway';
import { WEBSITE_DIRECTORY } from './paths';
import { runCommand } from './run-command';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runCommand(async () => {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const { app } = await buildServer({
    settings,
    gateways: {
      mail: createSmtpMailGateway(settings),
      push: createExpoPushGateway({
        origin: EXPO_PUSH_ORIGIN,
        accessToken: settings.expoAccessToken,
      }),
    },
    websiteDirectory: WEBSITE_DIRECTORY,
  });
  await app.listen({ host: settings.host, port: settings.port });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });
});
