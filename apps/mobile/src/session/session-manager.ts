import { userSchema, type User } from '@guide/core/accounts';
import {
  ApiError,
  createApiClient,
  type ApiClient,
  type ApiClientOptions,
  type RouteInput,
} from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import type { Database } from '@guide/replica/sqlite';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { SecureStorage } from '../platform/secure-storage/secure-storage';
import { openPersistentStore } from '../storage/persistent-store';
import { parseStoredJson } from '../storage/stored-json';
import type { SyncScheduler } from '../sync/sync-scheduler';
import { createRevocationQueue } from './revocation-queue';

const TOKENS_KEY = 'session-tokens';

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
type Tokens = z.infer<typeof tokensSchema>;

// The database decides who is signed in, since the iOS keychain outlives an uninstall.
const sessionStateSchema = z.object({
  user: userSchema.nullable().default(null),
  /** The server rejected the refresh token, and the member has not yet been asked to sign in. */
  isExpired: z.boolean().default(false),
});
type SessionState = z.infer<typeof sessionStateSchema>;

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Acts as whoever is signed in when a request starts. */
  api: ApiClient;
  /** Returns a client that never sends another member's token, even across an account switch. */
  createUserApi(userId: string | null): ApiClient;
  getUserId(): string | null;
  /** Throws for a guest. */
  requireUserId(): string;
  signIn(credentials: RouteInput<typeof authRoutes.createSession>['body']): Promise<void>;
  /** Also works offline. */
  signOut(): Promise<void>;
  /** Stores a newer profile of the signed-in member. */
  updateUser(user: User): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Resolves to whether the server has a deletion record of `userId`, after erasing it if so. */
  applyDeletionRecord(userId: string): Promise<boolean>;
  acknowledgeExpiry(): Promise<void>;
  /** Awaited after each change of the signed-in member. The listener must make no request. */
  addUserListener(listener: (userId: string | null) => Promise<void>): void;
  /** Awaited after an account deletion, to erase that member's data from the device. */
  addDeletionListener(listener: (userId: string) => Promise<void>): void;
}

interface SessionManagerContext {
  userDatabase: Database;
  secureStorage: SecureStorage;
  sync: SyncScheduler;
  clientOptions: ApiClientOptions;
}

export async function openSessionManager({
  userDatabase,
  secureStorage,
  sync,
  clientOptions,
}: SessionManagerContext): Promise<SessionManager> {
  const { store, updateState } = await openPersistentStore(
    userDatabase,
    'session',
    sessionStateSchema,
  );
  const guestApi = createApiClient(clientOptions);
  const revocations = createRevocationQueue(secureStorage, guestApi, sync);
  const userListeners: ((userId: string | null) => Promise<void>)[] = [];
  const deletionListeners: ((userId: string) => Promise<void>)[] = [];
  const enqueueTransition = createSerialQueue();
  const enqueueRefresh = createSerialQueue();
  const getUserId = () => store.getState().user?.id ?? null;

  function requireUserId(): string {
    const userId = getUserId();
    if (userId === null) throw new Error('The operation requires a signed-in member');
    return userId;
  }

  async function readTokens(userId: string | null): Promise<Tokens | null> {
    const tokens = parseStoredJson(tokensSchema, await secureStorage.getItem(TOKENS_KEY));
    return tokens?.userId === userId && userId === getUserId() ? tokens : null;
  }

  function writeTokens(tokens: Tokens): Promise<void> {
    return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  async function changeUser(state: SessionState): Promise<void> {
    await updateState(state);
    await Promise.all(userListeners.map((listener) => listener(getUserId())));
    if (!state.user) await secureStorage.removeItem(TOKENS_KEY);
    void sync.runAllTasks();
  }

  function eraseAccount(userId: string): Promise<void> {
    return enqueueTransition(async () => {
      if (userId === getUserId()) await changeUser({ user: null, isExpired: false });
      await Promise.all(deletionListeners.map((listener) => listener(userId)));
    });
  }

  async function applyDeletionRecord(userId: string): Promise<boolean> {
    const { isDeleted } = await guestApi.request(authRoutes.getDeletionStatus, {
      body: { userId },
    });
    if (isDeleted) await eraseAccount(userId);
    return isDeleted;
  }

  function getAccessToken(userId: string | null): Promise<string | null> {
    return enqueueTransition(async () => {
      if (userId === null || userId !== getUserId()) return null;
      const tokens = await readTokens(userId);
      // A backup restored to a new phone contains the database but not the tokens.
      if (!tokens) await changeUser({ user: null, isExpired: true });
      return tokens?.accessToken ?? null;
    });
  }

  async function refreshAccessToken(
    userId: string | null,
    rejectedToken: string,
  ): Promise<string | null> {
    const tokens = await readTokens(userId);
    if (tokens?.accessToken !== rejectedToken) return tokens?.accessToken ?? null;

    const { refreshToken } = tokens;
    const session = await guestApi
      .request(authRoutes.refreshSession, { body: { refreshToken } })
      .catch((error: unknown) => {
        // Only the server's explicit rejection ends a session.
        if (error instanceof ApiError && error.problem.status === 401) return null;
        throw error;
      });
    if (!session) await applyDeletionRecord(tokens.userId);
    return enqueueTransition(async () => {
      if ((await readTokens(userId))?.refreshToken !== refreshToken) return null;
      if (!session) {
        await changeUser({ user: null, isExpired: true });
        return null;
      }
      const { user, ...newTokens } = session;
      await writeTokens({ userId: user.id, ...newTokens });
      await updateState({ user });
      return newTokens.accessToken;
    });
  }

  function createUserApi(userId: string | null): ApiClient {
    return createApiClient({
      ...clientOptions,
      tokenProvider: {
        getAccessToken: () => getAccessToken(userId),
        refreshAccessToken: (rejectedToken) =>
          enqueueRefresh(() => refreshAccessToken(userId, rejectedToken)),
      },
    });
  }

  return {
    store,
    api: {
      request: (route, input) => createUserApi(getUserId()).request(route, input),
      requestBytes: (route, input) => createUserApi(getUserId()).requestBytes(route, input),
    },
    createUserApi,
    getUserId,
    requireUserId,
    async signIn(credentials) {
      const { user, ...tokens } = await guestApi.request(authRoutes.createSession, {
        body: credentials,
      });
      await enqueueTransition(async () => {
        await writeTokens({ userId: user.id, ...tokens });
        await changeUser({ user, isExpired: false });
      });
    },
    signOut: () =>
      enqueueTransition(async () => {
        const tokens = await readTokens(getUserId());
        if (tokens) await revocations.addToken(tokens.refreshToken);
        await changeUser({ user: null, isExpired: false });
      }),
    updateUser: (user) => updateState((state) => (state.user?.id === user.id ? { user } : {})),
    async deleteAccount() {
      const userId = requireUserId();
      try {
        await createUserApi(userId).request(accountRoutes.deleteAccount, {});
      } catch (error) {
        // The response to this request, or to an earlier one, can have been lost.
        if (await applyDeletionRecord(userId)) return;
        throw error;
      }
      await eraseAccount(userId);
    },
    applyDeletionRecord,
    acknowledgeExpiry: () => updateState({ isExpired: false }),
    addUserListener(listener) {
      userListeners.push(listener);
    },
    addDeletionListener(listener) {
      deletionListeners.push(listener);
    },
  };
}
