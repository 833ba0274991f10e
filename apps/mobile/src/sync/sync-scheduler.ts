import { SECOND_MS } from '@guide/core/time';
import type { PlatformServices } from '../platform/platform-services';
import type { Unsubscribe } from '../platform/subscription';
import { isTransientError } from './request-errors';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;

interface SyncTask {
  /** The minimum time between two polls; 0 runs the task at every poll. */
  intervalMs: number;
  synchronizeData: () => Promise<void>;
}

/** No method rejects: a transient error waits for the next poll, and any other is reported. */
export interface SyncScheduler {
  registerTask(task: SyncTask): void;
  /** Runs one function now. It does nothing before `startPolling` and after `stopPolling`. */
  runTask(synchronizeData: () => Promise<void>): Promise<void>;
  /** Runs every registered task now. */
  runAllTasks(): Promise<void>;
  /** Runs all tasks now, on each return to the foreground and on each reconnection. */
  startPolling(): void;
  /** Resolves when the running tasks have settled. */
  stopPolling(): Promise<void>;
}

/** While `isPollingSuspended` returns true, no task runs by its interval. */
export function createSyncScheduler(
  { clock, device, reportError }: Pick<PlatformServices, 'clock' | 'device' | 'reportError'>,
  isPollingSuspended: () => boolean,
): SyncScheduler {
  const registrations: (SyncTask & { succeededAtMs: number; activeRunCount: number })[] = [];
  const activeRuns = new Set<Promise<void>>();
  let subscriptions: Unsubscribe[] | null = null;

  async function runTask(synchronizeData: () => Promise<void>): Promise<void> {
    if (!subscriptions) return;
    const run = synchronizeData().catch((error: unknown) => {
      if (!isTransientError(error)) reportError(error);
    });
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  async function runRegistration(registration: (typeof registrations)[number]): Promise<void> {
    registration.activeRunCount += 1;
    await runTask(async () => {
      await registration.synchronizeData();
      registration.succeededAtMs = clock.getTimeMs();
    });
    registration.activeRunCount -= 1;
  }

  async function runAllTasks(): Promise<void> {
    await Promise.all(registrations.map(runRegistration));
  }

  function runDueTasks(): void {
    if (!device.isInForeground() || isPollingSuspended()) return;
    for (const registration of registrations) {
      // The absolute value covers a clock that was set back.
      const elapsedMs = Math.abs(clock.getTimeMs() - registration.succeededAtMs);
      if (registration.activeRunCount === 0 && elapsedMs >= registration.intervalMs) {
        void runRegistration(registration);
      }
    }
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable) void runAllTasks();
  }

  return {
    registerTask(task) {
      registrations.push({ ...task, succeededAtMs: -Infinity, activeRunCount: 0 });
    },
    runTask,
    runAllTasks,
    startPolling() {
      const intervalId = setInterval(runDueTasks, POLL_INTERVAL_MS);
      subscriptions = [
        () => clearInterval(intervalId),
        device.addForegroundListener(handleAvailabilityChange),
        device.addConnectivityListener(handleAvailabilityChange),
      ];
      void runAllTasks();
    },
    async stopPolling() {
      subscriptions?.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
      await Promise.all(activeRuns);
    },
  };
}
