import { createSerialQueue } from '@guide/core/async';
import type { LocationFix } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { createAlertEngine, type DriveState, type DriveUpdate } from '@guide/streets';
import { createStore } from 'zustand/vanilla';
import { createLazyLoader } from '../../../runtime/lazy-loader';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
import { POLL_INTERVAL_MS } from '../../../sync/sync-scheduler';
import type { RoadEventService } from '../../road-events/runtime';
import { createAnnouncer } from './announcer';
import { driveSettingsSchema } from './drive-settings';
import { createFixWatchdog } from './fix-watchdog';
import { createOverspeedDetector } from './overspeed-detector';

interface DriveModeState {
  /** `null` while drive mode is off. */
  startedAtMs: number | null;
  /** `null` until the first fix. */
  driveState: DriveState | null;
  /** The reported event that the car passed last, until the driver votes on it. */
  passedReport: { event: RoadEvent; passedAtMs: number } | null;
}

const STOPPED_STATE: DriveModeState = { startedAtMs: null, driveState: null, passedReport: null };

/** Only location fixes trigger its work, because Android suspends JavaScript timers in the background. */
export async function createDriveService(context: RuntimeContext, roadEvents: RoadEventService) {
  const { i18n, publicData, sync } = context;
  const { audio, clock, location, reportError } = context.platform;
  const settings = await openPersistentStore(
    context.userDatabase,
    'drive-settings',
    driveSettingsSchema,
  );
  const store = createStore(() => STOPPED_STATE);
  const announcer = createAnnouncer(context, () => settings.store.getState().isVoiceEnabled);
  const watchdog = createFixWatchdog(context);
  const enqueueTransition = createSerialQueue();
  let session: ReturnType<typeof startSession> | null = null;
  let refreshedAtMs = -Infinity;

  function getAlertSettings() {
    return {
      isBuiltUpModeEnabled: settings.store.getState().isBuiltUpModeEnabled,
      alertTypes: context.settings.store.getState().alertedRoadEventTypes,
    };
  }

  function startSession() {
    store.setState({ startedAtMs: clock.getTimeMs() });
    return {
      events: [] as readonly RoadEvent[],
      detectOverspeed: createOverspeedDetector(),
      loadEngine: createLazyLoader(async () => {
        // Without the street file the engine still alerts, by its forward cone.
        const network = await context.loadStreetNetwork().catch(reportError);
        return createAlertEngine({ network: network ?? null, settings: getAlertSettings(), clock });
      }),
    };
  }

  async function refreshEventsIfDue(): Promise<void> {
    const timeMs = clock.getTimeMs();
    const isRecent = (pastTimeMs: number) => Math.abs(timeMs - pastTimeMs) < POLL_INTERVAL_MS;
    if (isRecent(refreshedAtMs) || isRecent(publicData.roadEvents.store.getState().syncedAtMs))
      return;
    refreshedAtMs = timeMs;
    await sync.runTask(publicData.roadEvents.synchronizeData);
  }

  async function publishUpdate(
    { state, alerts, passedEvents }: DriveUpdate,
    isOverspeedDue: boolean,
  ): Promise<void> {
    const hasLeftEvent = Boolean(store.getState().driveState?.nextEvent) && !state.nextEvent;
    const passedEvent = passedEvents.findLast((event) => !(event.isFixed && event.isReviewed));
    store.setState({
      driveState: state,
      ...(passedEvent && { passedReport: { event: passedEvent, passedAtMs: state.timestampMs } }),
    });
    await Promise.all([
      ...alerts.map((alert) => announcer.announceAlert(alert)),
      isOverspeedDue &&
        settings.store.getState().isOverspeedWarningEnabled &&
        announcer.announceOverspeed(state.speedLimit),
      hasLeftEvent && announcer.dismissNotifications(),
    ]);
  }

  // The system can restart the process for the background task alone.
  if (await location.hasDriveUpdates().catch(reportError)) session = startSession();

  return {
    store,
    settings,
    playSoundTest: announcer.playSoundTest,
    /** Needs the foreground. Calling it again revives updates that the system has stopped. */
    startDrive: () =>
      enqueueTransition(async () => {
        await location.startDriveUpdates(i18n.t('drive:notification', { returnObjects: true }));
        session ??= startSession();
        await watchdog.postponeWarning();
      }),
    stopDrive: () =>
      enqueueTransition(async () => {
        await location.stopDriveUpdates();
        session = null;
        store.setState(STOPPED_STATE);
        await Promise.all([
          watchdog.cancelWarning(),
          announcer.dismissNotifications(),
          audio.stopAnnouncements(),
        ]);
      }),
    /** Resolves after its speech and requests, which keeps a background task alive. Calls may overlap. */
    handleFixes: async (fixes: readonly LocationFix[]): Promise<void> => {
      const currentSession = session;
      if (!currentSession) return;
      const engine = await currentSession.loadEngine();
      if (session !== currentSession) return;

      engine.setSettings(getAlertSettings());
      const { events } = roadEvents.store.getState();
      if (events !== currentSession.events) engine.setEvents(events);
      currentSession.events = events;
      const update = engine.processFixes(fixes);
      if (!update) return;
      await Promise.all([
        publishUpdate(update, currentSession.detectOverspeed(update.state)),
        watchdog.postponeWarning(),
        refreshEventsIfDue(),
      ]);
    },
    dismissPassedReport: () => store.setState({ passedReport: null }),
  };
}
