import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createTestRequest, createTestZone, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import type { AppRuntime } from '../../src/runtime/create-app-runtime';
import { createCardContent, PNG_BASE64, synchronizeDevices } from '../wallet/wallet-test-support';
import type { ServerRecords } from './server-entry';

export type MemberServer = Awaited<ReturnType<typeof startMemberServer>>;
export type MemberRecords = Awaited<ReturnType<typeof createMemberRecords>>;

export async function startMemberServer() {
  const child = fork(path.join(__dirname, 'server-entry.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function receiveMessage<TMessage>(): Promise<TMessage> {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return message;
  }

  return {
    records: await receiveMessage<ServerRecords>(),
    readSignInCode() {
      child.send('read-sign-in-code');
      return receiveMessage<string>();
    },
    async stopServer() {
      child.disconnect();
      await exit;
    },
  };
}

interface MemberDevices {
  runtime: AppRuntime;
  /** Its later edit of a card causes a conflict in `runtime`. */
  otherRuntime: AppRuntime;
  /** Controls the network of `runtime`. */
  setOnline(isOnline: boolean): void;
}

/** Signs both devices in, and adds the records that originate on a phone. */
export async function createMemberRecords(
  { records, readSignInCode }: MemberServer,
  { runtime, otherRuntime, setOnline }: MemberDevices,
) {
  setOnline(true);
  for (const { account } of [runtime, otherRuntime]) {
    await account.requestSignInCode(records.email);
    await account.signIn(records.email, await readSignInCode());
  }

  const { wallet, parking, platform } = runtime;
  const cardId = await wallet.addCard({ ...createCardContent(), photoBase64: PNG_BASE64 });
  await synchronizeDevices({ runtime }, { runtime: otherRuntime });
  setOnline(false);
  await wallet.updateCard(cardId, { name: 'Conflicting card' });
  await otherRuntime.wallet.updateCard(cardId, { name: 'Own card' });
  await synchronizeDevices({ runtime: otherRuntime });
  setOnline(true);

  const vehicleId = platform.createUuid();
  await parking.vehicles.saveVehicle({ id: vehicleId, plate: 'ABC123', label: 'Own van' });
  const zone = createTestZone({ id: platform.createUuid() });
  await runtime.parkedCar.saveDraft({
    position: ZONE_CENTER,
    note: 'Behind the bakery',
    photoBase64: 'cGhvdG8=',
  });
  await parking.startSession(createTestRequest({ zone }));
  await synchronizeDevices({ runtime });
  return { ...records, cardId, vehicleId, sessionId: parking.store.getState().session!.id };
}
