import { createContext, useContext } from 'react';
import type { AppRuntime } from '../runtime/create-app-runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an AppRuntimeContext provider');
  return runtime;
}
