import type { ApiClientOptions } from '@guide/core/api';
import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS, type Clock } from '@guide/core/time';
import { createFakeAlertPlayer } from './fake-alert-player';
import { createFakeClock } from './fake-clock';
import { createFakeDeviceDiagnostics } from './fake-device-diagnostics';
import { createFakeDeviceState } from './fake-device-state';
import { createFakeDocumentExchange } from './fake-document-exchange';
import { createFakeImageScanner } from './fake-image-scanner';
import { createFakeHaptics } from './fake-haptics';
import { createFakeLinkOpener } from './fake-link-opener';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeMapStorage } from './fake-map-storage';
import { createFakeNetwork } from './fake-network';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakePhotoPicker } from './fake-photo-picker';
import { createFakePushGateway } from './fake-push-gateway';
import { createFakeScreenController } from './fake-screen-controller';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeShortcutMenu } from './fake-shortcut-menu';
import { createFakeSmsGateway } from './fake-sms-gateway';
import { createWebCipher } from './web-cipher';

interface SimulatedDeviceOptions {
  baseClock: Clock;
  baseFetch: ApiClientOptions['fetch'];
  localeTags: readonly string[];
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/**
 * Simulates the operating system's side of `PlatformServices`, which outlives the app's process.
 * Each stand-in has a zustand `store` that controls its behaviour and records what the app did.
 */
export function createSimulatedDevice({
  baseClock,
  baseFetch,
  localeTags,
}: SimulatedDeviceOptions) {
  const clock = createFakeClock(baseClock);
  const network = createFakeNetwork(baseFetch);
  const device = createFakeDeviceState(network, localeTags);
  const notifications = createFakeNotificationScheduler(clock);
  const services = {
    clock,
    device,
    fetch: network.fetch,
    createUuid: () => crypto.randomUUID(),
    application: {
      version: '1.1.0',
      storeUrl: 'https://store.example.com/traffic-guide',
      supportEmail: 'support@example.com',
    },
    audio: createFakeAlertPlayer(clock),
    cipher: createWebCipher(),
    diagnostics: createFakeDeviceDiagnostics(),
    documents: createFakeDocumentExchange(),
    imageScanner: createFakeImageScanner(),
    haptics: createFakeHaptics(),
    links: createFakeLinkOpener(clock, device),
    location: createFakeLocationProvider(clock, device),
    mapStorage: createFakeMapStorage(),
    notifications,
    photos: createFakePhotoPicker(),
    push: createFakePushGateway(network),
    screen: createFakeScreenController(),
    secureStorage: createFakeSecureStorage(),
    shortcuts: createFakeShortcutMenu(device),
    sms: createFakeSmsGateway(clock, notifications),
  };

  /** Delivers the notifications and SMS that are due, whether or not the app is running. */
  function runDueAlarms(): void {
    notifications.showDueNotifications();
    services.sms.sendDueMessage();
  }

  /** Moves the device's clock, backwards if `durationMs` is negative. Timers are not affected. */
  function advanceClock(durationMs: number): void {
    clock.store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
    runDueAlarms();
  }

  /**
   * Replays recorded `fixes` from the current time. The clock is advanced by whatever part of each
   * interval `waitInterval` does not wait, so the app sees the recorded speed at any playback rate.
   */
  async function playDrive(
    fixes: readonly LocationFix[],
    waitInterval?: (intervalMs: number) => Promise<void>,
  ): Promise<void> {
    let emittedAtMs = clock.getTimeMs();
    for (const [index, fix] of fixes.entries()) {
      const previousFix = fixes[index - 1];
      const intervalMs = previousFix ? fix.timestampMs - previousFix.timestampMs : SECOND_MS;
      await waitInterval?.(intervalMs);
      advanceClock(Math.max(0, emittedAtMs + intervalMs - clock.getTimeMs()));
      emittedAtMs = clock.getTimeMs();
      await services.location.emitFixes({ ...fix, timestampMs: emittedAtMs });
    }
  }

  return { services, network, runDueAlarms, advanceClock, playDrive };
}
