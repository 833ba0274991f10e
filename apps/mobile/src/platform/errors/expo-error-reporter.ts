import { systemClock } from '@guide/core/time';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PlatformServices } from '../platform-services';
import { createErrorReporter, type ErrorReporter } from './error-reporter';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled: (id: number, error: unknown) => void;
    }): void;
  };
}

function logAndReportError(reporter: ErrorReporter, error: unknown): void {
  console.error(error);
  reporter.reportError(error);
}

function reportUncaughtErrors(reporter: ErrorReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reporter.reportError(error, isFatal);
    defaultHandler(error, isFatal);
  });
  // Hermes has one tracker, so this replaces React Native's. `console.error` still reaches LogBox.
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => logAndReportError(reporter, error),
  });
}

/** Starts reporting uncaught errors and rejections, and returns the function for the caught ones. */
export function startExpoErrorReporter({
  apiUrl,
  fetch,
  application,
  device,
}: Pick<
  PlatformServices,
  'apiUrl' | 'fetch' | 'application' | 'device'
>): PlatformServices['reportError'] {
  const file = new File(Paths.cache, 'error-reports.json');
  const reporter = createErrorReporter({
    baseUrl: apiUrl,
    fetch,
    appVersion: application.version,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock: systemClock,
    device,
    storage: {
      readText: () => (file.exists ? file.textSync() : null),
      writeText: (text) => file.write(text),
    },
  });
  reportUncaughtErrors(reporter);
  return (error) => logAndReportError(reporter, error);
}
