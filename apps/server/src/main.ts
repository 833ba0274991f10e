import { createSmtpMailGateway } from './infrastructure/mail/smtp-mail-gateway';
import { createExpoPushGateway, EXPO_PUSH_ORIGIN } from './infrastructure/push/expo-push-gateway';
import { WEBSITE_DIRECTORY } from './paths';
import { runCommand } from './run-command';
import { runServer } from './run-server';
import { parseSettings } from './settings';

await runCommand(async () => {
  const settings = parseSettings(process.env);
  await runServer({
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
});
