import { createSerialQueue } from '@guide/core/async';
import {
  composeStartMessage,
  composeStopMessage,
  createSession,
  isUnresolved,
  transitionSession,
  type ParkingRequest,
  type ParkingSession,
  type SessionEvent,
  type SmsMessage,
  type UserSessionEvent,
} from '@guide/core/parking';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createAutomaticStop } from './automatic-stop';
import { updateReminders } from './reminder-notifications';
import type { SessionRepository } from './session-repository';
import { updateStatusNotification } from './status-notification';

interface SessionState {
  /** The latest session, resolved or not. */
  session: ParkingSession | null;
  /** When false in `sending` or `stopping`, only the user knows whether the message went out. */
  isSendingMessage: boolean;
}

export interface SessionController {
  store: StoreApi<SessionState>;
  /** Rejects, and sends nothing, if a session is unresolved or the new one cannot be stored. */
  startSession: (request: ParkingRequest) => Promise<void>;
  /**
   * Does nothing unless `sessionId` is the current session and it can be stopped. Rejects, and sends
   * nothing, if the request cannot be stored.
   */
  stopSession: (sessionId: string) => Promise<void>;
  /** Rejects, and changes nothing, if the change cannot be stored. */
  updateSession: (event: UserSessionEvent) => Promise<void>;
  /** Applies what happened while the app was not running, and renews the system's alarms. */
  refreshSession: () => Promise<void>;
}

/** Runs the side effects of the state machine: storage first, then alarms, then the SMS. */
export async function createSessionController(
  context: RuntimeContext,
  repository: SessionRepository,
): Promise<SessionController> {
  const { clock, sms, createUuid, reportError } = context.platform;
  const [storedSession = null] = await repository.listSessions(1);
  let session = storedSession;
  let savedSession = storedSession;
  let isSendingMessage = false;
  const store = createStore<SessionState>(() => ({ session, isSendingMessage }));
  const automaticStop = createAutomaticStop(context);
  const enqueueTask = createSerialQueue();

  async function saveChanges(): Promise<void> {
    if (session && session !== savedSession) await repository.saveSession(session);
    savedSession = session;
  }

  function getNextSession(event: SessionEvent): ParkingSession | null {
    const swappedDays = context.publicData.swappedDays.store.getState().records;
    return session && transitionSession(session, event, { timeMs: clock.getTimeMs(), swappedDays });
  }

  /** The event has happened even if it cannot be stored. The next one tries the write again. */
  async function applyGatewayEvent(event: SessionEvent): Promise<void> {
    session = getNextSession(event);
    await saveChanges().catch(reportError);
  }

  async function applyStopAttempt(): Promise<void> {
    const attempt = session && (await automaticStop.findAttempt(session));
    if (attempt) await applyGatewayEvent({ type: 'automaticStopAttempted', attempt });
  }

  /** Resolves to whether `event` changed the session, which it does only once it is stored. */
  async function applyUserEvent(event: SessionEvent): Promise<boolean> {
    // After the cancellation, the scheduled STOP has either been attempted or will never be.
    await automaticStop.cancelStop();
    await applyStopAttempt();
    const nextSession = getNextSession(event);
    if (!nextSession || nextSession === session) return false;
    await repository.saveSession(nextSession);
    session = savedSession = nextSession;
    return true;
  }

  async function publishSession(): Promise<void> {
    if (session) {
      const isStopAutomatic = await automaticStop.updateSchedule(session);
      await applyGatewayEvent({ type: 'automaticStopChanged', isStopAutomatic });
    }
    store.setState({ session, isSendingMessage });
    await updateReminders(context, session).catch(reportError);
    await updateStatusNotification(context, session).catch(reportError);
    await automaticStop.dismissObsoleteFailure(session).catch(reportError);
  }

  /** Runs `changeSession` exclusively, then updates the alarms and `store` to match. */
  function runTransition<TResult>(changeSession: () => Promise<TResult>): Promise<TResult> {
    return enqueueTask(() => changeSession().finally(publishSession));
  }

  /** The send runs outside the serial queue, because the composer can stay open indefinitely. */
  async function sendMessage(prepareMessage: () => Promise<SmsMessage | null>): Promise<void> {
    const message = await runTransition(async () => {
      const preparedMessage = await prepareMessage();
      isSendingMessage ||= preparedMessage !== null;
      return preparedMessage;
    });
    if (!message) return;
    const result = await sms.sendMessage(message).catch(() => 'failed' as const);
    await runTransition(() => {
      isSendingMessage = false;
      return applyGatewayEvent({ type: 'messageCompleted', result }).then(applyStopAttempt);
    });
  }

  context.memberData.addReloadListener(() =>
    runTransition(async () => {
      const canReplace = !session || (!isUnresolved(session) && session === savedSession);
      if (!canReplace) return applyStopAttempt();
      [session = null] = await repository.listSessions(1);
      savedSession = session;
    }),
  );

  return {
    store,
    startSession: (request) =>
      sendMessage(async () => {
        if (isSendingMessage || (session && isUnresolved(session))) {
          throw new Error(`Cannot start a session while session ${session?.id} is unresolved`);
        }
        await saveChanges();
        const newSession = createSession(createUuid(), request, clock.getTimeMs());
        await repository.saveSession(newSession);
        session = savedSession = newSession;
        return composeStartMessage(newSession);
      }),
    stopSession: (sessionId) =>
      sendMessage(async () => {
        if (session?.id !== sessionId || isSendingMessage) return null;
        const message = composeStopMessage(session);
        return (await applyUserEvent({ type: 'stopRequested' })) ? message : null;
      }),
    updateSession: (event) =>
      runTransition(async () => {
        if (!isSendingMessage) await applyUserEvent(event);
      }),
    refreshSession: () => runTransition(applyStopAttempt),
  };
}
