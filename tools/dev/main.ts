import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { OperatorError } from '@guide/core/errors';
import { buildDataset } from '@guide/dataset/build';
import { DEMO_EMAILS, runCommand, startDevServer } from '@guide/server/dev';
import { startWebsiteDevServer } from '@guide/web/dev';
import { Command, Option } from 'commander';
import getPort from 'get-port';
import { writeBundle } from '../src/bundle/write-bundle';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo, SIMULATOR_DIRECTORY } from './expo-cli';
import { writePublicDirectory } from './public-directory';

const LOOPBACK_HOST = '127.0.0.1';

const options = new Command('dev')
  .description('run the server, a mail inbox, the website and the app, with demo content')
  .addOption(
    new Option('--dataset-directory <directory>', 'default: the sample').env('DATASET_DIRECTORY'),
  )
  .option('--lan', 'expose the API and Metro to a development build on a phone')
  .parse()
  .opts<{ datasetDirectory?: string; lan?: boolean }>();

/** Resolves to `preferredPort`, or to a free port if that one is in use. */
function selectPort(preferredPort: number): Promise<number> {
  return getPort({ port: preferredPort, host: LOOPBACK_HOST });
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!address) throw new OperatorError('--lan requires a network interface with an IPv4 address.');
  return address;
}

async function buildSampleDataset(): Promise<string> {
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'datasets/sample');
  await buildDataset({ outputDirectory });
  return outputDirectory;
}

async function waitForMetro(port: number): Promise<void> {
  while (!(await fetch(`http://${LOOPBACK_HOST}:${port}/status`).catch(() => null))?.ok) {
    await setTimeout(200);
  }
}

const stopFunctions: (() => Promise<unknown>)[] = [];

async function stopServices(): Promise<void> {
  for (const stopService of stopFunctions.splice(0).reverse()) await stopService();
}

async function runServices(): Promise<void> {
  console.log('Loading the dataset and the demo content…');
  const datasetDirectory = options.datasetDirectory ?? (await buildSampleDataset());
  const appHost = options.lan ? findLanAddress() : LOOPBACK_HOST;
  const apiPort = Number(process.env.PORT) || (await selectPort(3000));
  const websitePort = await selectPort(5173);
  const metroPort = await selectPort(8081);
  const inboxPort = await selectPort(1080);
  const inboxUrl = `http://${LOOPBACK_HOST}:${inboxPort}`;
  const apiUrl = `http://${appHost}:${apiPort}`;

  const server = await startDevServer({
    datasetDirectory,
    inboxPort,
    environment: {
      ...process.env,
      HOST: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
      PORT: String(apiPort),
      PUBLIC_URL: `http://${LOOPBACK_HOST}:${websitePort}`,
    },
  });
  stopFunctions.push(() => server.stopServer());
  const website = await startWebsiteDevServer({
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    port: websitePort,
  });
  stopFunctions.push(() => website.stopServer());
  const backOfficeUrl = `${website.url}/back-office`;

  const bundleSource = { datasetDirectory, databaseUrl: server.databaseUrl };
  if (options.lan) {
    await writeBundle({ ...bundleSource, allowSample: true });
  } else {
    await writePublicDirectory({
      ...bundleSource,
      outputDirectory: path.join(SIMULATOR_DIRECTORY, 'public'),
      apiUrl,
      pushMessagesUrl: `${apiUrl}/dev/push-messages`,
      links: [
        { label: 'Website', url: website.url },
        { label: 'Back office', url: backOfficeUrl },
        { label: 'Sign-in codes', url: inboxUrl },
      ],
      demoEmails: Object.values(DEMO_EMAILS),
    });
  }

  const startArguments = ['start', '--port', String(metroPort)];
  const metro = options.lan
    ? runExpo(APP_DIRECTORY, [...startArguments, '--lan', '--dev-client'], {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: appHost,
      })
    : runExpo(SIMULATOR_DIRECTORY, [...startArguments, '--localhost']);
  metro.stderr.pipe(process.stderr);
  const metroExit = metro.catch(() => undefined);
  stopFunctions.push(async () => metro.kill() && metroExit);

  void waitForMetro(metroPort).then(() => {
    console.log(`
  App          http://${appHost}:${metroPort}  (${options.lan ? 'enter this in the development build' : 'start here; the first load compiles it'})
  Website      ${website.url}
  Back office  ${backOfficeUrl}
  Inbox        ${inboxUrl}  (sign-in codes arrive here)
  API          ${apiUrl}/api/v1/openapi.json
  Database     ${server.databaseUrl.replace(/:[^:/@]*@/, ':***@')}
  Sign-ins     ${Object.values(DEMO_EMAILS).join(', ')}

  Press Ctrl-C to stop everything.
`);
    // Metro's earlier output names another origin, which the browser would treat as another device.
    metro.stdout.pipe(process.stdout);
  });
  await metroExit;
  throw new OperatorError('Metro has stopped.');
}

// Ctrl-C reaches this process from the terminal and again through npm, so the listeners stay.
const stopRequest = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});
await runCommand(() => Promise.race([stopRequest, runServices()]).finally(stopServices));
process.exit();
