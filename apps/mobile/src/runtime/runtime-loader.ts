import type { PlatformServices } from '../platform/platform-services';
import { createAppRuntime, type AppRuntime } from './create-app-runtime';
import { createLazyLoader } from './lazy-loader';

export interface RuntimeLoader {
  platform: PlatformServices;
  /** Resolves to the process's one runtime. After a failed start, the next call tries again. */
  loadRuntime: () => Promise<AppRuntime>;
}

/** Lets the screens and the background task share a runtime, whichever of them starts first. */
export function createRuntimeLoader(platform: PlatformServices): RuntimeLoader {
  const loadRuntime = createLazyLoader(() => createAppRuntime(platform));
  platform.location.defineDriveTask(async (fixes) => {
    const { drive, trip } = await loadRuntime();
    await Promise.all([drive.handleFixes(fixes), trip.handleFixes(fixes)]);
  });
  return { platform, loadRuntime };
}
