import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { cardRoutes } from '@guide/core/contracts/cards';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { replaceDirectory } from '@guide/dataset';
import { buildDataset } from '@guide/dataset/build';
import { createAppRuntime } from '@guide/mobile/runtime';
import {
  createCardContent,
  createSimulatedDevice,
  createTestDataset,
  synchronizeDevices,
} from '@guide/mobile/test';
import { createLibsqlDriver } from '@guide/replica/node';
import { loadDataset } from '@guide/server/data';
import {
  createRoadEventClient,
  listSampleRequests,
  startTestServer,
  type TestServer,
} from '@guide/server/test';
import { Command } from 'commander';
import { dumpQueuedJobs, dumpServerDatabase, dumpUserDatabase } from './dump-databases';
import { getFixturePaths, MEMBER_EMAIL, RELEASES_DIRECTORY } from './fixture-paths';
import { writeGuestData, writeOfflineData, writeSynchronizedData } from './populate-phone';

type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Prepares a request to every route, and sends those that delete nothing. */
async function populateServer(server: TestServer, datasetDirectory: string): Promise<void> {
  await loadDataset(server.database, datasetDirectory, { clock: server.clock, allowSample: true });
  await server.refreshFeeds();
  for (const { route, prepareRequest } of await listSampleRequests(server)) {
    const { input, sendRequest } = await prepareRequest();
    if (route.method === 'DELETE') continue;
    const { ok, status } = await sendRequest(input);
    if (!ok) throw new Error(`${route.method} ${route.path} returned status ${status}`);
  }
}

async function startPhone({ url, clock, inbox }: TestServer, directory: string) {
  const { services, network } = createSimulatedDevice({
    baseClock: clock,
    // Keeps a card's photo in the outbox.
    baseFetch: (requestUrl, init) =>
      requestUrl.includes('/photos/')
        ? Promise.reject(new Error('Request timed out'))
        : fetch(requestUrl, init),
    localeTags: ['en-GB'],
  });
  services.sms.store.setState({ mode: 'unattended' });
  const runtime = await createAppRuntime({
    ...services,
    apiUrl: url,
    databases: createLibsqlDriver(directory),
    dataset: createTestDataset(directory, {}, clock.getTimeMs()),
    reportError: console.error,
  });
  await writeGuestData(runtime);

  async function signInMember(): Promise<void> {
    await runtime.account.requestSignInCode(MEMBER_EMAIL);
    await runtime.account.signIn(MEMBER_EMAIL, await inbox.readSignInCode(MEMBER_EMAIL));
  }

  await signInMember();
  return { runtime, network, documents: services.documents, signInMember };
}

/** Goes offline during a sign-in, which leaves a guest's deleted card transferred but not uploaded. */
async function interruptSignIn({ runtime, network, signInMember }: Phone): Promise<void> {
  await runtime.session.signOut();
  await runtime.wallet.deleteCard(await runtime.wallet.addCard(createCardContent()));
  runtime.memberData.addOwnerChangeListener(() => network.setMode('offline'));
  await signInMember();
}

/** Edits a card offline, and overwrites that edit with a later one from another device. */
async function createCardConflict(server: TestServer, phone: Phone, id: string): Promise<void> {
  const { wallet } = phone.runtime;
  const content = (await wallet.loadAllCards()).find((card) => card.id === id) ?? null;
  phone.network.setMode('offline');
  await wallet.updateCard(id, { note: 'Losing edit' });
  server.clock.advanceTime(MINUTE_MS);
  const updatedAt = formatTimestamp(server.clock.getTimeMs());
  const { api } = await server.createMember({ email: MEMBER_EMAIL });
  await api.request(cardRoutes.uploadVersion, {
    body: { version: { id, versionId: randomUUID(), ancestorIds: [], updatedAt, content } },
  });
  phone.network.setMode('online');
  await synchronizeDevices(phone);
}

async function writeFixtures(directory: string, temporaryDirectory: string): Promise<void> {
  const paths = getFixturePaths(directory);
  await buildDataset({ outputDirectory: paths.dataset });
  const server = await startTestServer();
  let phone: Phone | undefined;
  try {
    await populateServer(server, paths.dataset);
    phone = await startPhone(server, temporaryDirectory);
    const cardId = await writeSynchronizedData(phone.runtime);
    await synchronizeDevices(phone);
    await createCardConflict(server, phone, cardId);
    await interruptSignIn(phone);
    await writeOfflineData(phone.runtime, (await createRoadEventClient(server).sendReport()).id);

    await phone.runtime.wallet.exportCards();
    for (const { bytes } of phone.documents.store.getState().sharedDocuments) {
      await writeFile(paths.cardExport, bytes);
    }
    await writeFile(paths.userDatabase, await dumpUserDatabase(phone.runtime.userDatabase));
    await writeFile(paths.serverDatabase, await dumpServerDatabase(server.databaseUrl));
    await writeFile(paths.serverJobs, await dumpQueuedJobs(server.databaseUrl));
  } finally {
    await phone?.runtime.dispose();
    await server.stopServer();
  }
}

await new Command('fixtures:write')
  .description('write a fixture of each stored format with the current code')
  .argument('<release>', 'the version about to be released, such as 1.0')
  .action(async (release: string) => {
    const directory = path.join(RELEASES_DIRECTORY, release);
    await replaceDirectory(directory, Object.values(getFixturePaths('')), writeFixtures);
    console.log(`Wrote ${directory}`);
  })
  .parseAsync();
