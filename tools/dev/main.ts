import { cp, rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { OperatorError } from '@guide/core/errors';
import { buildDataset } from '@guide/dataset/build';
import { DEMO_EMAILS, runCommand, startDevServer, withDatasetLock } from '@guide/server/dev';
import { startWebsiteDevServer } from '@guide/web/dev';
import { Command, Option } from 'commander';
import { writeBundle } from '../src/bundle/write-bundle';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo, SIMULATOR_DIRECTORY } from './expo-cli';
import { startMetro } from './metro-server';
import { writePublicDirectory } from './public-directory';

const LOOPBACK_HOST = '127.0.0.1';
const SAMPLE_DATASET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'datasets/sample');

const options = new Command('dev')
  .description('run the server, a mail inbox, the website and the app, with demo content')
  .addOption(
    new Option('--dataset-directory <directory>', 'default: the sample').env('DATASET_DIRECTORY'),
  )
  .option('--lan', 'expose the API and Metro to a development build on a phone')
  .option('--no-demo-content', 'load only the dataset, into a separate database')
  .parse()
  .opts<{ datasetDirectory?: string; lan?: boolean; demoContent: boolean }>();
const datasetDirectory = options.datasetDirectory ?? SAMPLE_DATASET_DIRECTORY;
const demoEmails = options.demoContent ? Object.values(DEMO_EMAILS) : [];

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!address) throw new OperatorError('--lan requires a network interface with an IPv4 address.');
  return address;
}

const stopFunctions: (() => Promise<unknown>)[] = [];

async function stopServices(): Promise<void> {
  for (const stopService of stopFunctions.splice(0).reverse()) await stopService();
}

async function startBackend(appHost: string) {
  const server = await startDevServer({
    datasetDirectory,
    hasDemoContent: options.demoContent,
    apiPort: process.env.PORT ? undefined : 3000,
    inboxPort: 1080,
    environment: {
      ...process.env,
      HOST: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
      PUBLIC_URL: `http://${LOOPBACK_HOST}`,
    },
  });
  stopFunctions.push(() => server.stopServer());
  const apiPort = new URL(server.url).port;
  const website = await startWebsiteDevServer({
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    port: 5173,
  });
  stopFunctions.push(() => website.stopServer());
  // The website's port is known only after it has bound one, for which it needed the API's.
  server.context.settings.publicUrl = website.url;
  return {
    apiUrl: `http://${appHost}:${apiPort}`,
    websiteUrl: website.url,
    backOfficeUrl: `${website.url}/back-office`,
    inboxUrl: server.inbox.webUrl!,
    databaseUrl: server.databaseUrl,
  };
}

type Backend = Awaited<ReturnType<typeof startBackend>>;

async function preparePhoneProject({ apiUrl, databaseUrl }: Backend) {
  await writeBundle({ datasetDirectory, databaseUrl, allowSample: true });
  return {
    directory: APP_DIRECTORY,
    cliArguments: ['--lan', '--dev-client'],
    environment: {
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    },
  };
}

async function prepareSimulatorProject({ apiUrl, databaseUrl, ...backend }: Backend) {
  // Its files name this API, so each running copy needs a directory of its own.
  const outputDirectory = path.join(SIMULATOR_DIRECTORY, `.cache/public-${new URL(apiUrl).port}`);
  stopFunctions.push(() => rm(outputDirectory, { recursive: true, force: true }));
  await cp(path.join(SIMULATOR_DIRECTORY, 'public'), outputDirectory, { recursive: true });
  await writePublicDirectory({
    datasetDirectory,
    databaseUrl,
    outputDirectory,
    apiUrl,
    pushMessagesUrl: `${apiUrl}/dev/push-messages`,
    links: [
      { label: 'Website', url: backend.websiteUrl },
      { label: 'Back office', url: backend.backOfficeUrl },
      { label: 'Sign-in codes', url: backend.inboxUrl },
    ],
    demoEmails,
  });
  return {
    directory: SIMULATOR_DIRECTORY,
    cliArguments: ['--localhost'],
    environment: { EXPO_PUBLIC_FOLDER: path.relative(SIMULATOR_DIRECTORY, outputDirectory) },
  };
}

async function runServices(): Promise<void> {
  console.log(`Loading the dataset${options.demoContent ? ' and the demo content' : ''}…`);
  const appHost = options.lan ? findLanAddress() : LOOPBACK_HOST;
  const { backend, project } = await withDatasetLock(datasetDirectory, async () => {
    if (!options.datasetDirectory) await buildDataset({ outputDirectory: datasetDirectory });
    const backend = await startBackend(appHost);
    const prepareProject = options.lan ? preparePhoneProject : prepareSimulatorProject;
    return { backend, project: await prepareProject(backend) };
  });
  const metro = await startMetro((port) => {
    const cliArguments = ['start', '--port', String(port), ...project.cliArguments];
    const subprocess = runExpo(project.directory, cliArguments, project.environment);
    stopFunctions.push(async () => subprocess.kill() && Promise.allSettled([subprocess]));
    return subprocess;
  });

  console.log(`
  App          http://${appHost}:${metro.port}  (${options.lan ? 'enter this in the development build' : 'start here; the first load compiles it'})
  Website      ${backend.websiteUrl}
  Back office  ${backend.backOfficeUrl}
  Inbox        ${backend.inboxUrl}  (sign-in codes arrive here)
  API          ${backend.apiUrl}/api/v1/openapi.json
  Database     ${backend.databaseUrl.replace(/:[^:/@]*@/, ':***@')}
  Sign-ins     ${demoEmails.join(', ') || 'any address; user:set-role appoints a moderator'}

  Press Ctrl-C to stop everything.
`);
  await metro.exit;
  throw new OperatorError('Metro has stopped.');
}

// Ctrl-C reaches this process from the terminal and again through npm, so the listeners stay.
const stopRequest = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});
await runCommand(() => Promise.race([stopRequest, runServices()]).finally(stopServices));
process.exit();
