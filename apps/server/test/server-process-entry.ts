import { createLocalSettings } from '../dev/local-settings';
import { createRecordingPushGateway } from '../dev/recording-push-gateway';
import { createSmtpMailGateway } from '../src/infrastructure/mail/smtp-mail-gateway';
import { runServer } from '../src/run-server';
import { createTestClock } from './test-clock';

const settings = createLocalSettings(JSON.parse(process.argv[2] ?? '{}'));
const gateways = { mail: createSmtpMailGateway(settings), push: createRecordingPushGateway() };
process.send?.(await runServer({ settings, gateways, clock: createTestClock() }));
