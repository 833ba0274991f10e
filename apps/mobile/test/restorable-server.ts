import { execFileSync } from 'node:child_process';
import { MINUTE_MS } from '@guide/core/time';
import { createPostgisDatabase, startTestServer, type TestServer } from '@guide/server/test';
import { onTestFinished } from 'vitest';
import { signInDevice } from './sign-in-device';
import { createTestDevice, type TestDevice } from './test-device';
import { synchronizeDevices } from './wallet/wallet-test-support';

/** Routes devices to `server`, or to a restored backup of it until the current test ends. */
export function createRestorableServer(server: TestServer) {
  let activeServer = server;
  const fetchFromActiveServer = (url: string, init: RequestInit) =>
    fetch(url.replace(server.url, activeServer.url), init);

  async function restoreBackup(backup: Buffer): Promise<void> {
    const database = await createPostgisDatabase();
    onTestFinished(() => database.drop());
    execFileSync('psql', ['--quiet', '--set=ON_ERROR_STOP=1', database.url], { input: backup });
    const restoredServer = await startTestServer({
      databaseUrl: database.url,
      clock: server.clock,
    });
    activeServer = restoredServer;
    onTestFinished(() => {
      activeServer = server;
      return restoredServer.stopServer();
    });
  }

  async function signInAndSynchronize(device: TestDevice, email: string): Promise<void> {
    server.clock.advanceTime(MINUTE_MS);
    await signInDevice(device, activeServer, email);
    await synchronizeDevices(device);
  }

  return {
    getActiveServer: () => activeServer,
    fetchFromActiveServer,
    createBackup: () =>
      execFileSync('pg_dump', [activeServer.databaseUrl], { maxBuffer: Infinity }),
    restoreBackup,
    signInAndSynchronize,
    /** Without `email`, the device belongs to a guest. */
    launchDevice: async (email?: string): Promise<TestDevice> => {
      const device = createTestDevice({
        apiUrl: server.url,
        clock: server.clock,
        fetch: fetchFromActiveServer,
      });
      await device.launchApp();
      if (email) await signInAndSynchronize(device, email);
      return device;
    },
  };
}
