import { SECOND_MS, systemClock } from '@guide/core/time';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../src/platform/permission-status';
import { SHORTCUT_PATHS } from '../../src/platform/shortcuts/shortcut-menu';
import type { RuntimeLoader } from '../../src/runtime/runtime-loader';
import { createSimulatedDevice } from '../stand-ins/simulated-device';
import { createSimulatedParkingOperator } from '../stand-ins/simulated-parking-operator';
import { loadDemoDrive } from './demo-drive';
import { createDemoTrip } from './demo-trip';
import { createDrivePlayer } from './drive-player';
import { receivePushMessages } from './receive-push-messages';
import type { SimulatorSettings } from './simulator-settings';
import { waitForState } from './wait-for-state';

const STATIONARY_FIX_INTERVAL_MS = 5 * SECOND_MS;
const PUSH_POLL_INTERVAL_MS = 2 * SECOND_MS;

export type BrowserSimulator = ReturnType<typeof createBrowserSimulator>;

declare global {
  interface Window {
    /** Lets the workbench and browser tests control the device on which this page's app runs. */
    simulator?: BrowserSimulator;
    /** Lets browser tests set up preconditions, such as a session, without the user interface. */
    runtimeLoader?: RuntimeLoader;
  }
}

export const SIMULATOR_READY_MESSAGE = 'simulator-ready';

/** Persists `store` across page reloads, except for the properties in `resetState`. */
function persistStore<TState>(
  name: string,
  store: StoreApi<TState>,
  resetState: Partial<TState> = {},
): void {
  const key = `simulator.${name}`;
  const storedState = JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<TState>;
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  store.setState({ ...storedState, ...resetState });
}

export function createBrowserSimulator(
  settings: SimulatorSettings,
  loadRuntime: RuntimeLoader['loadRuntime'],
) {
  const simulatedDevice = createSimulatedDevice({
    baseClock: systemClock,
    baseFetch: (url, init) => fetch(url, init),
    localeTags: navigator.languages,
  });
  const { services, network } = simulatedDevice;
  const sensorStore = createStore<{ hasGpsSignal: boolean; cameraPermission: PermissionStatus }>(
    () => ({ hasGpsSignal: true, cameraPermission: 'granted' }),
  );
  const parkingOperator = createSimulatedParkingOperator(services.clock);
  const stores = {
    audio: services.audio.store,
    clock: services.clock.store,
    device: services.device.store,
    diagnostics: services.diagnostics.store,
    links: services.links.store,
    location: services.location.store,
    network: network.store,
    notifications: services.notifications.store,
    parkingOperator: parkingOperator.store,
    push: services.push.store,
    screen: services.screen.store,
    secureStorage: services.secureStorage.store,
    sensors: sensorStore,
    shortcuts: services.shortcuts.store,
    sms: services.sms.store,
  };
  const resetStates: Record<string, object> = {
    device: { isInForeground: true },
    links: { openNavigatorId: null },
    screen: stores.screen.getInitialState(),
    sms: { draft: null },
  };
  for (const [name, store] of Object.entries(stores)) {
    persistStore(name, store as StoreApi<object>, resetStates[name]);
  }

  stores.sms.subscribe(({ sentMessages }, previousState) => {
    const message = sentMessages[previousState.sentMessages.length];
    if (!message) return;
    void loadRuntime().then(({ parking }) => {
      const { session } = parking.store.getState();
      if (session) parkingOperator.submitMessage(message, session.tariff);
    });
  });

  const getPosition = () => stores.location.getState().lastFix ?? settings.initialPosition;

  /** A GPS receiver also emits fixes while the device is stationary. */
  function emitStationaryFix(): void {
    const { lastFix } = stores.location.getState();
    const ageMs = Math.abs(services.clock.getTimeMs() - (lastFix?.timestampMs ?? 0));
    if (ageMs < STATIONARY_FIX_INTERVAL_MS || !sensorStore.getState().hasGpsSignal) return;
    if (drivePlayer.store.getState().progress !== null) return;
    const { lat, lon } = getPosition();
    void services.location.emitFixes({ lat, lon });
  }

  const drivePlayer = createDrivePlayer(simulatedDevice);
  for (const runTick of [
    emitStationaryFix,
    simulatedDevice.runDueAlarms,
    parkingOperator.deliverDueMessages,
  ]) {
    runTick();
    setInterval(runTick, SECOND_MS);
  }

  async function pollPushMessages(): Promise<void> {
    await receivePushMessages(simulatedDevice, settings.pushMessagesUrl);
    setTimeout(() => void pollPushMessages(), PUSH_POLL_INTERVAL_MS);
  }
  void pollPushMessages();

  /** Opens the drive screen as a link would, and resolves once the app receives drive updates. */
  async function openDriveMode(): Promise<void> {
    services.device.setForeground(true);
    router.navigate(SHORTCUT_PATHS.startDrive);
    await waitForState(stores.location, ({ driveNotification }) => driveNotification !== null);
  }

  async function playDemoDrive(): Promise<void> {
    const fixes = await loadDemoDrive(await loadRuntime(), getPosition());
    if (!stores.location.getState().driveNotification) await openDriveMode();
    await drivePlayer.playDrive(fixes);
  }

  const demoTrip = createDemoTrip({ services, drivePlayer, loadRuntime, openDriveMode });
  const { advanceClock } = simulatedDevice;
  return { settings, services, stores, drivePlayer, demoTrip, playDemoDrive, advanceClock };
}
