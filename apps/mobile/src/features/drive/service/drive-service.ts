import { createSerialQueue } from '@guide/core/async';
import type { LocationFix } from '@guide/core/geo';
import { ROAD_EVENT_TYPES, type RoadEvent } from '@guide/core/road-events';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { createAlertEngine, type DriveState, type DriveUpdate } from '@guide/streets';
import { createStore } from 'zustand/vanilla';
import { createLazyLoader } from '../../../runtime/lazy-loader';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
import { POLL_INTERVAL_MS } from '../../../sync/sync-scheduler';
import type { PreferenceService } from '../../notification-preferences/runtime';
import type { RoadEventService } from '../../road-events/runtime';
import { createAnnouncer } from './announcer';
import { openBackgroundMonitor } from './background-monitor';
import { driveSettingsSchema } from './drive-settings';
import { createFixClock } from './fix-clock';
import { createFixWatchdog } from './fix-watchdog';
import { hasDrivingSpeed, openIdleMonitor } from './idle-monitor';
import { createNoticePresenter } from './notice-presenter';
import { createOverspeedDetector } from './overspeed-detector';
import { createPermissionMonitor } from './permission-monitor';
import { createSpeaker } from './speaker';
import { openSpeechHistory } from './speech-history';
import { createThrottle } from './throttle';
import { openTurnLearning } from './turn-learning';

const TIMEOUT_NOTIFICATION_ID = 'drive-timeout';
const AUDIO_RELEASE_INTERVAL_MS = 3 * SECOND_MS;

/** Times are by the device's clock. */
interface DriveModeState {
  /** `null` while drive mode is off. */
  startedAtMs: number | null;
  /** `null` until the first fix. */
  driveState: DriveState | null;
  /** When `driveState` was last set. */
  updatedAtMs: number | null;
  /** When the last drive ended by itself, until the next one starts. */
  timedOutAtMs: number | null;
  /** The reported event that the car passed last, until the driver votes on it. */
  passedReport: { event: RoadEvent; passedAtMs: number } | null;
}

const STOPPED_STATE: DriveModeState = {
  startedAtMs: null,
  driveState: null,
  updatedAtMs: null,
  timedOutAtMs: null,
  passedReport: null,
};

export type DriveService = Awaited<ReturnType<typeof createDriveService>>;

/** Location fixes trigger its work, because Android suspends JavaScript timers in the background. */
export async function createDriveService(
  context: RuntimeContext,
  roadEvents: RoadEventService,
  preferences: PreferenceService,
) {
  const { i18n, publicData, referenceClock, sync } = context;
  const { audio, clock, device, location, notifications, reportError } = context.platform;
  const settings = await openPersistentStore(
    context.userDatabase,
    'drive-settings',
    driveSettingsSchema,
  );
  const store = createStore(() => STOPPED_STATE);
  const speaker = createSpeaker(context, () => settings.store.getState().isVoiceEnabled);
  const announcer = createAnnouncer(
    context,
    speaker.speakSentences,
    await openSpeechHistory(context),
  );
  const turnLearning = await openTurnLearning(
    context,
    () => settings.store.getState().isTurnLearningEnabled,
  );
  const notices = createNoticePresenter(context, announcer);
  const idleMonitor = await openIdleMonitor(context);
  const backgroundMonitor = await openBackgroundMonitor(context);
  const fixClock = createFixClock(context);
  const watchdog = createFixWatchdog(context);
  const permissionMonitor = createPermissionMonitor(context, () =>
    Promise.all([watchdog.cancelWarning(), announcer.dismissNotifications()]),
  );
  const enqueueTransition = createSerialQueue();
  const isRefreshDue = createThrottle(clock, POLL_INTERVAL_MS);
  const isAudioReleaseDue = createThrottle(clock, AUDIO_RELEASE_INTERVAL_MS);
  let session: ReturnType<typeof startSession> | null = null;
  let idleCheckTimer: ReturnType<typeof setInterval> | undefined;

  function getAlertSettings() {
    const { mutedRoadTypes } = preferences.store.getState();
    return {
      isBuiltUpModeEnabled: settings.store.getState().isBuiltUpModeEnabled,
      alertTypes: ROAD_EVENT_TYPES.filter((type) => !mutedRoadTypes.includes(type)),
    };
  }

  function startSession() {
    store.setState({ startedAtMs: clock.getTimeMs(), timedOutAtMs: null });
    restartIdleCheckTimer();
    permissionMonitor.startMonitoring();
    return {
      events: [] as readonly RoadEvent[],
      detectOverspeed: createOverspeedDetector(),
      loadEngine: createLazyLoader(async () => {
        // Without the street file the engine still alerts, by its forward cone.
        const network = await context.loadStreetNetwork().catch(reportError);
        return createAlertEngine({
          network: network ?? null,
          settings: getAlertSettings(),
          clock: fixClock,
          referenceClock,
        });
      }),
    };
  }

  async function endSession(timedOutAtMs: number | null): Promise<void> {
    await location.stopDriveUpdates();
    session = null;
    clearInterval(idleCheckTimer);
    store.setState({ ...STOPPED_STATE, timedOutAtMs });
    await Promise.all([
      turnLearning.endTrip(),
      backgroundMonitor.endDrive(),
      notices.dismissNotices(),
      permissionMonitor.stopMonitoring(),
      watchdog.cancelWarning(),
      announcer.dismissNotifications(),
      speaker.stopSpeech(),
    ]);
  }

  function endIdleDrive(): Promise<void> {
    return enqueueTransition(async () => {
      if (!session || !idleMonitor.hasTimedOut()) return;
      // The system may suspend the app as soon as the updates stop, so they stop last.
      await speaker.speakSentences(i18n.t('drive:speech.timeout')).catch(reportError);
      const timeMs = clock.getTimeMs();
      await notifications
        .scheduleNotification({
          id: TIMEOUT_NOTIFICATION_ID,
          channel: 'driveStatus',
          title: i18n.t('drive:timeout.title'),
          body: i18n.t('drive:timeout.message'),
          actionLabel: i18n.t('drive:timeout.resume'),
          path: `/drive?resume=${timeMs}`,
        })
        .catch(reportError);
      await endSession(timeMs);
    }).catch(reportError);
  }

  /** Covers a garage, where no fix arrives. */
  function restartIdleCheckTimer(): void {
    clearInterval(idleCheckTimer);
    idleCheckTimer = setInterval(() => void endIdleDrive(), MINUTE_MS);
  }

  function startUpdates(): Promise<void> {
    return location.startDriveUpdates(i18n.t('drive:notification', { returnObjects: true }));
  }

  /** Android never requests fixes for updates that it registered or restored with Location off. */
  function restartUpdates(): void {
    enqueueTransition(async () => {
      const { permission } = context.location.store.getState();
      if (session && permission === 'granted' && device.isInForeground()) await startUpdates();
    }).catch(reportError);
  }

  function refreshEventsIfDue(): void {
    const { syncedAtMs } = publicData.roadEvents.store.getState();
    if (Math.abs(clock.getTimeMs() - syncedAtMs) >= POLL_INTERVAL_MS && isRefreshDue())
      void sync.runTask(publicData.roadEvents.synchronizeData);
  }

  function publishUpdate(update: DriveUpdate, isOverspeedDue: boolean): void {
    const { state, alerts, passedEvents } = update;
    const timeMs = clock.getTimeMs();
    const hasLeftEvent = Boolean(store.getState().driveState?.nextEvent) && !state.nextEvent;
    const passedEvent = passedEvents.findLast((event) => !(event.isFixed && event.isReviewed));
    store.setState({
      driveState: state,
      updatedAtMs: timeMs,
      ...(passedEvent && { passedReport: { event: passedEvent, passedAtMs: timeMs } }),
    });
    for (const alert of alerts) announcer.announceAlert(alert).catch(reportError);
    notices.applyUpdate(update);
    if (isOverspeedDue && settings.store.getState().isOverspeedWarningEnabled)
      announcer.announceOverspeed(state.speedLimit).catch(reportError);
    if (hasLeftEvent) void announcer.dismissNotifications();
  }

  // A killed process leaves its notifications, whose distances are outdated.
  void Promise.all([announcer.dismissNotifications(), announcer.dismissNotices()]);
  // The system can restart the process for the background task alone, even days after a reboot.
  if (await location.hasDriveUpdates().catch(reportError)) {
    if (idleMonitor.hasTimedOut()) await endSession(null).catch(reportError);
    else session = startSession();
  }
  context.addDisposer(() => clearInterval(idleCheckTimer));
  context.addDisposer(device.addForegroundListener(() => audio.releaseAudioFocus()));
  context.addDisposer(
    context.location.store.subscribe(({ permission }, previousState) => {
      if (permission !== previousState.permission) restartUpdates();
    }),
  );

  return {
    store,
    settings,
    speechStore: speaker.store,
    backgroundStore: backgroundMonitor.store,
    noticeStore: notices.store,
    dismissNotices: notices.dismissNotices,
    eraseTurnHistory: turnLearning.eraseHistory,
    playSoundTest: speaker.playSoundTest,
    speakSentences: speaker.speakSentences,
    /** Requires the foreground. A repeated call restarts updates that the system has stopped. */
    startDrive: () =>
      enqueueTransition(async () => {
        await idleMonitor.resetIdleTime();
        await startUpdates();
        session ??= startSession();
        await watchdog.postponeWarning();
        await notifications.cancelNotifications(TIMEOUT_NOTIFICATION_ID).catch(reportError);
      }),
    stopDrive: () => enqueueTransition(() => endSession(null)),
    /**
     * Android runs each call as a job, whose duration counts against a daily quota. It therefore
     * waits for no request and no alert's speech. Calls may overlap.
     */
    handleFixes: async (fixes: readonly LocationFix[]): Promise<void> => {
      const currentSession = session;
      const newestFix = [...fixes]
        .sort((first, second) => first.timestampMs - second.timestampMs)
        .pop();
      if (!currentSession || !newestFix) return;
      fixClock.observeFix(newestFix);
      idleMonitor.observeFix(newestFix);
      // At speed, a timeout means that the clock was set, or that the car has left a garage.
      if (idleMonitor.hasTimedOut() && !hasDrivingSpeed(newestFix)) return endIdleDrive();
      restartIdleCheckTimer();
      refreshEventsIfDue();
      if (isAudioReleaseDue()) audio.releaseAudioFocus();

      const engine = await currentSession.loadEngine();
      if (session !== currentSession) return;
      engine.setSettings(getAlertSettings());
      turnLearning.updateEngine(engine);
      const { events } = roadEvents.store.getState();
      if (events !== currentSession.events) engine.setEvents(events);
      currentSession.events = events;
      const update = engine.processFixes(fixes);
      if (!update) return;
      backgroundMonitor.observeFix(newestFix);
      idleMonitor.observeRoad(update.state);
      publishUpdate(update, currentSession.detectOverspeed(update.state));
      await watchdog.postponeWarning(update.alerts.at(-1));
    },
    dismissPassedReport: () => store.setState({ passedReport: null }),
  };
}
