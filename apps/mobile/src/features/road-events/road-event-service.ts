import { getProblemCode, type ApiClient } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { isWithinCoverage } from '@guide/core/dataset';
import {
  areOverlapping,
  classifyReportResponse,
  getRoadEventPhase,
  limitOpenEnds,
  roadEventReportSchema,
  roadEventVoteSchema,
  type RoadEvent,
  type RoadEventReport,
  type VoteType,
} from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, SECOND_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { GUEST_OWNER_ID } from '../../storage/owner-scope';
import type { OutboxEntry } from '../../sync/outbox';
import { overlayLocalWrites } from './event-overlay';
import { fetchOwnReports, openOwnReportDocument } from './own-report-document';
import { waitForOutcome, type ReportOutcome } from './report-outcome';

/** Server memory and a CDN can serve a feed page that predates a write for this long. */
const MAX_FEED_DELAY_MS = 10 * SECOND_MS;
/** An older report that has ended warns nobody, so its position is not sent to an account. */
const MAX_GUEST_REPORT_AGE_MS = DAY_MS;

const queuedVoteSchema = roadEventVoteSchema.extend({ eventId: z.string() });

export type ReportInput = Omit<RoadEventReport, 'id' | 'sentAt'>;
export type RoadEventService = Awaited<ReturnType<typeof createRoadEventService>>;

export class OutsideCoverageError extends Error {
  override readonly name = 'OutsideCoverageError';
}

function listPendingPayloads<TPayload>({ entries }: { entries: OutboxEntry<TPayload>[] }) {
  return entries.filter((entry) => entry.rejectionCode === null).map((entry) => entry.payload);
}

export async function createRoadEventService(context: RuntimeContext) {
  const { connectivity, outbox, platform, publicData, referenceClock, session } = context;
  const { clock } = platform;
  const feedStore = publicData.roadEvents.store;
  const getTimestamp = () => formatTimestamp(clock.getTimeMs());
  let acknowledgements: { event: RoadEvent; timeMs: number }[] = [];
  /** The server's response to each report since the launch, by the report's id. */
  const results = new Map<string, { eventId: string; outcome: ReportOutcome }>();

  function acknowledgeEvent(event: RoadEvent): void {
    acknowledgements.push({ event, timeMs: clock.getTimeMs() });
  }

  /** Reads what remains of an event after one of its reports was withdrawn or replaced. */
  async function acknowledgeWithdrawal(reportId: string, api: ApiClient): Promise<void> {
    const report = ownReports.store.getState().value.events.find(({ id }) => id === reportId);
    if (!report) return;
    const id = report.mergedIntoId ?? report.id;
    try {
      acknowledgeEvent((await api.request(roadEventRoutes.getEvent, { params: { id } })).event);
    } catch (error) {
      if (getProblemCode(error) !== 'not-found') throw error;
      acknowledgeEvent({ ...report, id, status: 'removed' });
    }
  }

  async function sendReport(report: RoadEventReport, api: ApiClient) {
    const response = await api.request(roadEventRoutes.createReport, {
      body: { ...report, sentAt: getTimestamp() },
    });
    if (report.replacesId) await acknowledgeWithdrawal(report.replacesId, api);
    const value = await fetchOwnReports(api);
    acknowledgeEvent(response.event);
    results.set(report.id, {
      eventId: response.event.id,
      outcome: classifyReportResponse(report, response),
    });
    return value;
  }

  const ownReports = await openOwnReportDocument(context, acknowledgeWithdrawal);
  const reports = await outbox.openQueue({
    type: 'road-event-report',
    payloadSchema: roadEventReportSchema,
    keepsGuestEntries: true,
    // The document serializes its requests, so a withdrawal cannot overtake its report.
    sendPayload: (report, { userId }) =>
      ownReports.storeResponse(userId, (api) => sendReport(report, api)),
  });
  const votes = await outbox.openQueue({
    type: 'road-event-vote',
    payloadSchema: queuedVoteSchema,
    async sendPayload({ eventId, ...vote }, { api }) {
      const { event } = await api.request(roadEventRoutes.setVote, {
        params: { id: eventId },
        body: { ...vote, sentAt: getTimestamp() },
      });
      acknowledgeEvent(event);
    },
  });

  // A vote's rejection is shown only on the screen that submitted it, so it is dropped at launch.
  for (const { id, rejectionCode } of votes.store.getState().entries)
    if (rejectionCode !== null) votes.removeEntry(id).catch(platform.reportError);

  function computeState() {
    const ownState = ownReports.store.getState();
    const sentAt = getTimestamp();
    const { records, syncedAtMs } = feedStore.getState();
    const sources = {
      feedEvents: limitOpenEnds(records, syncedAtMs + referenceClock.store.getState().offsetMs),
      acknowledgedEvents: acknowledgements.map(({ event }) => event),
      storedReports: ownState.value.events,
      pendingReports: listPendingPayloads(reports.store.getState()).map((report) => ({
        ...report,
        sentAt,
      })),
      pendingWithdrawalIds: listPendingPayloads(ownState).map(({ id }) => id),
    };
    const overlay = overlayLocalWrites(sources, referenceClock.getTimeMs());
    const eventIdsByReportId = new Map(overlay.ownReports.map(({ id, eventId }) => [id, eventId]));
    for (const [id, { eventId }] of results) eventIdsByReportId.set(id, eventId);
    return { ...overlay, eventIdsByReportId };
  }

  const store = createStore(computeState);
  const updateState = () => store.setState(computeState());
  for (const source of [reports, votes, ownReports, referenceClock])
    source.store.subscribe(updateState);
  feedStore.subscribe(({ syncedAtMs }) => {
    acknowledgements = acknowledgements.filter(
      ({ timeMs }) => Math.abs(syncedAtMs - timeMs) < MAX_FEED_DELAY_MS,
    );
    updateState();
  });

  for (const report of session.getUserId() ? [] : store.getState().ownReports) {
    const timeMs = referenceClock.getTimeMs();
    const isOld = timeMs - Date.parse(report.createdAt) > MAX_GUEST_REPORT_AGE_MS;
    if (isOld && getRoadEventPhase(report, timeMs) === 'ended')
      await reports.rejectEntry(report.id, 'event-not-active').catch(platform.reportError);
  }

  const findEntry = (id: string) =>
    reports.store.getState().entries.find((entry) => entry.id === id);

  function isKnownRepeat(id: string): boolean {
    const knownReports = store.getState().ownReports.filter(({ status }) => status !== 'removed');
    const report = knownReports.find((other) => other.id === id);
    return knownReports.some(
      (other) =>
        other !== report && other.eventId === report?.eventId && areOverlapping(other, report),
    );
  }

  /** Returns `undefined` while the upload can still decide it. */
  function findOutcome(id: string): ReportOutcome | undefined {
    const { isOffline, isUpdateRequired } = connectivity.store.getState();
    if (results.has(id)) return results.get(id)?.outcome;
    if (findEntry(id)?.rejectionCode) return 'rejected';
    if (session.getUserId() === null) return 'awaitingSignIn';
    if (isUpdateRequired) return 'queuedUntilUpdate';
    if (isOffline) return isKnownRepeat(id) ? 'repeat' : 'queued';
    return reports.store.getState().retryCode ? 'delayed' : undefined;
  }

  async function withdrawReport(id: string): Promise<void> {
    const replacedId = findEntry(id)?.payload.replacesId;
    await reports.removeEntry(id);
    // The server may have a pending report too, if only its response was lost.
    if (session.getUserId() !== null) await ownReports.submitChange({ id, payload: { id } });
    if (replacedId) await withdrawReport(replacedId);
  }

  return {
    /** `events` includes expired and planned ones: filter with `isRoadEventActive`. */
    store,
    reportStore: reports.store,
    voteStore: votes.store,
    withdrawalStore: ownReports.store,
    synchronizeOwnReports: ownReports.synchronizeData,
    /** Stores the report for upload, a guest's until they sign in, and resolves to its id. */
    async submitReport(input: ReportInput): Promise<string> {
      if (!isWithinCoverage(context.installedMap.store.getState().coverage, input)) {
        throw new OutsideCoverageError(
          `lat and lon must be within the dataset's coverage, received ${input.lat}, ${input.lon}`,
        );
      }
      const id = platform.createUuid();
      await reports.addEntry({
        userId: session.getUserId() ?? GUEST_OWNER_ID,
        id,
        payload: { observedAt: getTimestamp(), ...input, id },
      });
      return id;
    },
    waitForOutcome: (id: string) =>
      waitForOutcome(() => findOutcome(id), [store, connectivity.store]),
    withdrawReport,
    discardReport: (id: string) => reports.removeEntry(id),
    discardWithdrawal: ownReports.discardChange,
    submitVote: async (eventId: string, voteType: VoteType) =>
      votes.addEntry({
        userId: session.requireUserId(),
        id: eventId,
        payload: { eventId, voteType, observedAt: getTimestamp() },
      }),
  };
}
