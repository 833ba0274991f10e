import type { ApiClient } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { authRoutes } from '@guide/core/contracts/accounts';
import { HOUR_MS } from '@guide/core/time';
import { z } from 'zod';
import type { SecureStorage } from '../platform/secure-storage/secure-storage';
import { parseStoredJson } from '../storage/stored-json';
import type { SyncScheduler } from '../sync/sync-scheduler';

const STORAGE_KEY = 'pending-revocations';

/**
 * Keeps the refresh token of an ended session until the server has revoked it, which also removes
 * the device's push registration. The outbox cannot: it sends only for a signed-in member.
 */
export function createRevocationQueue(
  secureStorage: SecureStorage,
  api: ApiClient,
  sync: SyncScheduler,
) {
  const enqueueUpdate = createSerialQueue();

  async function readTokens(): Promise<string[]> {
    return parseStoredJson(z.array(z.string()), await secureStorage.getItem(STORAGE_KEY)) ?? [];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return enqueueUpdate(async () =>
      secureStorage.setItem(STORAGE_KEY, JSON.stringify(getNextTokens(await readTokens()))),
    );
  }

  sync.registerTask({
    intervalMs: HOUR_MS,
    async synchronizeData() {
      for (const refreshToken of await readTokens()) {
        await api.request(authRoutes.revokeSession, { body: { refreshToken } });
        await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
      }
    },
  });

  return {
    addToken: (refreshToken: string) => updateTokens((tokens) => [...tokens, refreshToken]),
  };
}
