import { coordinatesSchema, type Coordinates } from '@guide/core/geo';
import { isRunning } from '@guide/core/parking';
import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';
import type { RuntimeLoader } from '../../src/runtime/runtime-loader';
import type { SimulatedDevice } from '../stand-ins/simulated-device';
import { planDemoTrip } from './demo-drive';
import type { createDrivePlayer } from './drive-player';
import { waitForState } from './wait-for-state';

const MIN_PLAYBACK_RATE = 8;

export type DemoStep =
  'navigate' | 'drive' | 'park' | 'pay' | 'return' | 'depart' | 'stop' | 'done';

interface DemoTripOptions {
  services: SimulatedDevice['services'];
  drivePlayer: ReturnType<typeof createDrivePlayer>;
  loadRuntime: RuntimeLoader['loadRuntime'];
  openDriveMode: () => Promise<void>;
}

/** Moves the car through a whole trip, and waits wherever the driver has to use the app. */
export function createDemoTrip({
  services,
  drivePlayer,
  loadRuntime,
  openDriveMode,
}: DemoTripOptions) {
  const store = createStore<{ step: DemoStep | null }>(() => ({ step: null }));
  let abortController = new AbortController();

  async function waitForDestination(): Promise<Coordinates> {
    const listTargets = () =>
      services.links.store
        .getState()
        .openedLinks.filter(
          ({ kind, target }) => kind === 'navigation' && target.endsWith('driving'),
        );
    const previousCount = listTargets().length;
    await waitForState(services.links.store, () => listTargets().length > previousCount);
    const [lat, lon] = listTargets().at(-1)?.target.split(/[, ]/).map(Number) ?? [];
    return coordinatesSchema.parse({ lat, lon });
  }

  async function runSteps(signal: AbortSignal): Promise<void> {
    function enterStep(step: DemoStep): void {
      signal.throwIfAborted();
      store.setState({ step });
    }
    const runtime = await loadRuntime();

    enterStep('navigate');
    services.device.setForeground(true);
    router.navigate('/search');
    const legs = await planDemoTrip(runtime, await waitForDestination());
    enterStep('drive');
    await drivePlayer.playDrive(legs.drive);
    enterStep('park');
    await drivePlayer.playDrive(legs.arrival);
    enterStep('pay');
    await waitForState(
      runtime.parking.store,
      ({ session, isSendingMessage }) =>
        session !== null && isRunning(session) && !isSendingMessage,
    );
    enterStep('return');
    await waitForState(store, ({ step }) => step !== 'return');
    enterStep('depart');
    await openDriveMode();
    await drivePlayer.playDrive(legs.departure);
    enterStep('stop');
    await waitForState(runtime.parking.store, ({ session }) => !session || !isRunning(session));
    enterStep('done');
  }

  function cancelTrip(): void {
    abortController.abort();
    drivePlayer.stopDrive();
    store.setState({ step: null });
  }

  return {
    store,
    cancelTrip,
    /** Ends the `return` step. */
    driveOff: () => store.setState({ step: 'depart' }),
    /** Resolves when STOP has been sent. */
    playTrip: async (): Promise<void> => {
      cancelTrip();
      abortController = new AbortController();
      const { signal } = abortController;
      drivePlayer.store.setState(({ playbackRate }) => ({
        playbackRate: Math.max(playbackRate, MIN_PLAYBACK_RATE),
      }));
      await runSteps(signal).catch((error: unknown) => {
        if (signal.aborted) return;
        cancelTrip();
        throw error;
      });
    },
  };
}
