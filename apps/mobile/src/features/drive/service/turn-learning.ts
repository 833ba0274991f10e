import { SECOND_MS } from '@guide/core/time';
import type { AlertEngine } from '@guide/streets';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createThrottle } from './throttle';
import { createTripStorage } from './trip-storage';

/** The system can end the process at any time during a drive. */
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

/** Gives the engine the stored trips, and stores the current one. Only a drive holds them in memory. */
export function createTurnLearning(context: RuntimeContext, isEnabled: () => boolean) {
  const { clock, createUuid, reportError } = context.platform;
  const storage = createTripStorage(context);
  const isSaveDue = createThrottle(clock, SAVE_INTERVAL_MS);
  let recording: { engine: AlertEngine; tripId: string; savedTurnCount: number } | null = null;

  function startRecording(engine: AlertEngine): void {
    const tripId = createUuid();
    recording = { engine, tripId, savedTurnCount: 0 };
    // Alerts follow the road straight on until the history has loaded, and also if it cannot.
    storage.loadHistory().then((history) => {
      if (recording?.tripId === tripId) engine.setTurnHistory(history);
    }, reportError);
  }

  function stopRecording(): void {
    recording?.engine.setTurnHistory(null);
    recording = null;
  }

  async function saveTrip(): Promise<void> {
    if (!recording || !isEnabled()) return;
    const trip = recording.engine.getTrip();
    if (!trip || trip.turns.length === recording.savedTurnCount) return;
    recording.savedTurnCount = trip.turns.length;
    await storage.saveTrip(recording.tripId, trip).catch(reportError);
  }

  /** Includes the current trip so far. */
  function eraseHistory(): Promise<void> {
    stopRecording();
    return storage.deleteTrips();
  }

  // A trip has no owner, so any of them can be the deleted member's.
  context.session.addDeletionListener(() => eraseHistory().catch(reportError));

  return {
    /** Call before each batch of fixes. */
    updateEngine(engine: AlertEngine): void {
      if (!isEnabled()) stopRecording();
      else if (!recording) startRecording(engine);
      else if (isSaveDue()) void saveTrip();
    },
    endTrip(): Promise<void> {
      const pendingSave = saveTrip();
      stopRecording();
      return pendingSave;
    },
    eraseHistory,
  };
}
