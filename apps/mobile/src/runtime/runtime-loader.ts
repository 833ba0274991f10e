import type { PlatformServices } from '../platform/platform-services';
import { createAppRuntime, type AppRuntime } from './create-app-runtime';

export interface RuntimeLoader {
  platform: PlatformServices;
  /** Resolves to the process's one runtime. After a failed start, the next call tries again. */
  loadRuntime: () => Promise<AppRuntime>;
}

/** Lets the screens and the background task share a runtime, whichever of them starts first. */
export function createRuntimeLoader(platform: PlatformServices): RuntimeLoader {
  let pendingRuntime: Promise<AppRuntime> | null = null;
  return {
    platform,
    loadRuntime() {
      pendingRuntime ??= createAppRuntime(platform).catch((error: unknown) => {
        pendingRuntime = null;
        throw error;
      });
      return pendingRuntime;
    },
  };
}
