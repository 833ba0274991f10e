import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { AppRuntime } from '../runtime/create-app-runtime';
import type { RuntimeLoader } from '../runtime/runtime-loader';
import { openQueryCache } from './query-cache';

type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; runtime: AppRuntime; queryClient: QueryClient };

// Android recreates the React tree with its activity, but keeps the runtime.
const queryClientsByRuntime = new WeakMap<AppRuntime, Promise<QueryClient>>();

function getQueryClient(runtime: AppRuntime): Promise<QueryClient> {
  const queryClient = queryClientsByRuntime.get(runtime) ?? openQueryCache(runtime);
  queryClientsByRuntime.set(runtime, queryClient);
  return queryClient;
}

export function useStartup({ platform, loadRuntime }: RuntimeLoader): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (!isStarting) return;
    loadRuntime()
      .then(async (runtime) => {
        setState({ status: 'ready', runtime, queryClient: await getQueryClient(runtime) });
      })
      .catch((error: unknown) => {
        platform.reportError(error);
        setState({ status: 'failed', error, retry: () => setState({ status: 'starting' }) });
      });
  }, [isStarting, loadRuntime, platform]);

  return state;
}
