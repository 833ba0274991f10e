import { createSerialQueue } from '@guide/core/async';
import type { LocationFix } from '@guide/core/geo';
import { isRunning, type ParkingSession } from '@guide/core/parking';
import { areAlertsPaused } from '@guide/streets';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
import type { DriveService } from '../../drive/runtime';
import type { ParkedCarService } from '../../parked-car/runtime';
import type { ParkingService } from '../../parking/runtime';
import { updatePaidHoursReminder } from './paid-hours-reminder';
import { createParkingDetector, type Arrival, type TripEvent } from './parking-detector';
import { createSessionCarMarker } from './session-car-marker';
import { createTripOffers } from './trip-offers';

/** Above these, the car drove on after the end of drive mode, or after the last fix. */
const MAX_FINAL_SPEED_KMH = { withSignal: 10, beforeSignalLoss: 30 };

const settingsSchema = z.object({ isArrivalOfferEnabled: z.boolean().default(true) });

interface TripDependencies {
  drive: DriveService;
  parkedCar: ParkedCarService;
  parking: ParkingService;
}

/** Joins drive mode and parking: it marks the car on arrival, and offers to start and to stop paying. */
export async function createTripService(
  context: RuntimeContext,
  { drive, parkedCar, parking }: TripDependencies,
) {
  const { addDisposer, i18n, userDatabase } = context;
  const { clock, reportError } = context.platform;
  const settings = await openPersistentStore(userDatabase, 'trip-settings', settingsSchema);
  const offers = createTripOffers(context, parking);
  const markSessionCar = createSessionCarMarker(context, parking, parkedCar);
  const enqueueTask = createSerialQueue();
  const runTask = (task: () => Promise<unknown>) => enqueueTask(task).catch(reportError);
  let detector = createParkingDetector();
  let isMarkingArrival = false;
  let userId = context.session.getUserId();

  function getRunningSession(): ParkingSession | null {
    const { session } = parking.store.getState();
    return session && isRunning(session) ? session : null;
  }

  /** A running session has reminders of its own. */
  function updateReminder(): Promise<void> {
    const isEnabled = settings.store.getState().isArrivalOfferEnabled && !getRunningSession();
    const { car, hiddenCar } = parkedCar.store.getState();
    // A session can expire unnoticed, which must not cost a fine.
    const carPosition = (car ?? hiddenCar?.car)?.position ?? null;
    return updatePaidHoursReminder(context, parking, isEnabled ? carPosition : null);
  }

  async function announceRunningSession(): Promise<void> {
    const session = getRunningSession();
    if (!session) return;
    drive.speakSentences(i18n.t('trip:departure.speech')).catch(reportError);
    await offers.offerStop(session);
  }

  async function handleDeparture(): Promise<void> {
    await parkedCar.removeCar().catch(reportError);
    await offers.withdrawOffer('start');
    await announceRunningSession();
  }

  async function handleArrival({ type, position }: Arrival): Promise<void> {
    if (type === 'parked') {
      isMarkingArrival = true;
      await parkedCar.markCar(position).catch(reportError);
      isMarkingArrival = false;
    }
    // A session that survived the drive pays for the previous spot, and blocks a new one.
    const session = getRunningSession();
    if (session) await offers.offerStop(session);
    else if (settings.store.getState().isArrivalOfferEnabled) await offers.offerStart(position);
  }

  function handleTripEvent(event: TripEvent): Promise<void> {
    // In an unknown vehicle the pin stays, but a missing offer to pay or to stop would cost money.
    if ('position' in event) return handleArrival(event);
    return event.type === 'boarded' ? announceRunningSession() : handleDeparture();
  }

  function handleDriveEnd({ driveState, updatedAtMs }: ReturnType<typeof drive.store.getState>) {
    const arrival = detector.finishDrive();
    detector = createParkingDetector();
    if (!arrival || updatedAtMs === null) return;
    const speedKmh = driveState?.speedKmh ?? 0;
    if (!areAlertsPaused(updatedAtMs, clock.getTimeMs())) {
      if (speedKmh <= MAX_FINAL_SPEED_KMH.withSignal) void runTask(() => handleArrival(arrival));
    } else if (arrival.type === 'parked' && speedKmh <= MAX_FINAL_SPEED_KMH.beforeSignalLoss) {
      // The car has entered a garage, where the street's fee does not apply.
      void runTask(() => parkedCar.markCar(arrival.position));
    }
  }

  /** The user has marked the car or paid during a drive, possibly before any arrival was detected. */
  function assumeParked(): void {
    if (drive.store.getState().startedAtMs === null) return;
    detector.assumeParked(parkedCar.store.getState().car?.position ?? null);
  }

  async function handleSessionStart(session: ParkingSession): Promise<void> {
    await markSessionCar(session).catch(reportError);
    assumeParked();
    await offers.withdrawOffer('start');
    await updateReminder();
  }

  // The system can restart the process during a drive.
  assumeParked();
  addDisposer(
    drive.store.subscribe(({ startedAtMs }, previousState) => {
      if (startedAtMs === null && previousState.startedAtMs !== null) handleDriveEnd(previousState);
    }),
  );
  addDisposer(
    parkedCar.store.subscribe(({ car }) => {
      if (car && !isMarkingArrival) assumeParked();
      void runTask(updateReminder);
    }),
  );
  addDisposer(settings.store.subscribe(() => void runTask(updateReminder)));
  addDisposer(
    parking.store.subscribe((state, { session: previousSession }) => {
      if (state.session?.state === 'failed') void runTask(updateReminder);
      const session = getRunningSession();
      if (!session) void runTask(() => offers.withdrawOffer('stop'));
      else if (session.id !== previousSession?.id) void runTask(() => handleSessionStart(session));
    }),
  );
  // A running session outlives its account, and so does the way back to the car.
  context.session.addUserListener(async (nextUserId) => {
    const previousUserId = userId;
    userId = nextUserId;
    if (previousUserId !== null && previousUserId !== nextUserId && !getRunningSession())
      await parkedCar.hideCar(previousUserId).catch(reportError);
  });

  return {
    store: offers.store,
    settings,
    dismissOffer: offers.withdrawOffer,
    /** The user is about to drive, so the next ride is by car, wherever it begins. */
    expectDeparture: () => detector.forgetCarPosition(),
    /** Takes each batch of drive mode's fixes. Calls may overlap, so it detects before it awaits. */
    async handleFixes(fixes: readonly LocationFix[]): Promise<void> {
      const { startedAtMs, driveState } = drive.store.getState();
      if (startedAtMs === null) return;
      const roadClass = driveState?.isMatched ? driveState.roadClass : null;
      const events = [...fixes]
        .sort((first, second) => first.timestampMs - second.timestampMs)
        .flatMap((fix) => detector.processFix(fix, roadClass) ?? []);
      for (const event of events) await runTask(() => handleTripEvent(event));
    },
  };
}
