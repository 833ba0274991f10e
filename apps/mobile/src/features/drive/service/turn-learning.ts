import { SECOND_MS } from '@guide/core/time';
import type { AlertEngine } from '@guide/streets';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createThrottle } from './throttle';
import { openTripStorage } from './trip-storage';

/** The system can end the process at any time during a drive. */
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

/** Gives the engine the stored trips, and stores the current one. Only a drive holds them in memory. */
export async function openTurnLearning(context: RuntimeContext, isEnabled: () => boolean) {
  const { clock, createUuid, reportError } = context.platform;
  const storage = await openTripStorage(context);
  const isSaveDue = createThrottle(clock, SAVE_INTERVAL_MS);
  let recording: {
    engine: AlertEngine;
    ownerId: string;
    tripId: string;
    savedTurnCount: number;
  } | null = null;

  function startRecording(engine: AlertEngine): void {
    const tripId = createUuid();
    const { ownerId } = context.memberData.getScope();
    recording = { engine, ownerId, tripId, savedTurnCount: 0 };
    // Alerts follow the road straight on until the history has loaded, and also if it cannot.
    storage.loadHistory(ownerId).then((history) => {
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
    await storage.saveTrip(recording.ownerId, recording.tripId, trip).catch(reportError);
  }

  /** Erases the trips of every owner, and the current trip so far. */
  function eraseHistory(): Promise<void> {
    stopRecording();
    return storage.deleteTrips();
  }

  context.memberData.addReloadListener(async () => stopRecording());
  context.session.addDeletionListener((userId) =>
    storage.deleteOwnerTrips(userId).catch(reportError),
  );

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
