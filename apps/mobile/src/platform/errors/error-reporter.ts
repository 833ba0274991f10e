import { ApiError, createApiClient, type ApiClientOptions } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { createErrorChain } from '@guide/core/client-errors';
import {
  clientErrorRoutes,
  clientErrorSchema,
  type ClientError,
} from '@guide/core/contracts/client-errors';
import { HOUR_MS, type Clock } from '@guide/core/time';
import type { DeviceState } from '../device/device-state';

/** Per hour, and also the most that wait for a connection. */
export const MAX_REPORT_COUNT = 10;

interface ErrorReporterOptions
  extends
    Pick<ApiClientOptions, 'baseUrl' | 'fetch'>,
    Pick<ClientError, 'appVersion' | 'platform'> {
  clock: Clock;
  device: DeviceState;
  /** Holds the unsent reports. It is synchronous, because the process ends right after a fatal error. */
  storage: { readText(): string | null; writeText(text: string): void };
}

export interface ErrorReporter {
  /** Never throws. A fatal error is only stored, and the next launch sends it. */
  reportError(error: unknown, isFatal?: boolean): void;
  /** Never rejects. */
  sendPendingReports(): Promise<void>;
}

/** A failure of the reporter has no further recipient, and must not replace the original error. */
function ignoreFailure<TResult>(operation: () => TResult): TResult | undefined {
  try {
    return operation();
  } catch {
    return undefined;
  }
}

/** Sends errors to the server anonymously. It needs no database, so it also reports a failed launch. */
export function createErrorReporter(options: ErrorReporterOptions): ErrorReporter {
  const { appVersion, platform, clock, device, storage } = options;
  const api = createApiClient(options);
  const enqueueTask = createSerialQueue();
  let recentReports: { json: string; timeMs: number }[] = [];
  let pendingReports =
    ignoreFailure(() => clientErrorSchema.array().parse(JSON.parse(storage.readText() ?? '[]'))) ??
    [];

  function setPendingReports(reports: ClientError[]): void {
    pendingReports = reports;
    ignoreFailure(() => storage.writeText(JSON.stringify(reports)));
  }

  function sendPendingReports(): Promise<void> {
    return enqueueTask(async () => {
      for (const body of pendingReports) {
        try {
          await api.request(clientErrorRoutes.reportError, { body });
        } catch (error) {
          if (!(error instanceof ApiError) || error.problem.status >= 500) return;
        }
        setPendingReports(pendingReports.filter((report) => report !== body));
      }
    });
  }

  function addReport(report: ClientError): void {
    const [json, timeMs] = [JSON.stringify(report), clock.getTimeMs()];
    recentReports = recentReports.filter((recent) => Math.abs(timeMs - recent.timeMs) < HOUR_MS);
    const isRateLimited = recentReports.length >= MAX_REPORT_COUNT && !report.isFatal;
    if (isRateLimited || recentReports.some((recent) => recent.json === json)) return;
    recentReports.push({ json, timeMs });
    setPendingReports([...pendingReports, report].slice(-MAX_REPORT_COUNT));
    if (!report.isFatal) void sendPendingReports();
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable) void sendPendingReports();
  }
  device.addForegroundListener(handleAvailabilityChange);
  device.addConnectivityListener(handleAvailabilityChange);
  void sendPendingReports();

  return {
    reportError: (error, isFatal = false) =>
      ignoreFailure(() =>
        addReport({ appVersion, platform, isFatal, chain: createErrorChain(error) }),
      ),
    sendPendingReports,
  };
}
