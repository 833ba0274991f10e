import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { isWithinCoverage } from '@guide/core/dataset';
import {
  roadEventReportSchema,
  roadEventVoteSchema,
  type RoadEvent,
  type RoadEventReport,
  type VoteType,
} from '@guide/core/road-events';
import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { overlayLocalWrites } from './event-overlay';

/** Server memory and a CDN can serve a feed page that predates a write for this long. */
const MAX_FEED_DELAY_MS = 10 * SECOND_MS;

const queuedVoteSchema = roadEventVoteSchema.extend({ eventId: z.string() });

export type ReportInput = Omit<RoadEventReport, 'id' | 'sentAt' | 'validFrom'>;
export type RoadEventService = Awaited<ReturnType<typeof createRoadEventService>>;

export class OutsideCoverageError extends Error {
  override readonly name = 'OutsideCoverageError';
}

export async function createRoadEventService({
  outbox,
  platform,
  publicData,
  referenceClock,
  session,
}: RuntimeContext) {
  const { clock } = platform;
  const feedStore = publicData.roadEvents.store;
  const getTimestamp = () => formatTimestamp(clock.getTimeMs());
  let acknowledgements: { event: RoadEvent; timeMs: number }[] = [];
  /** Maps each report id to the event id in the server's response, since the launch. */
  const acknowledgedIds = new Map<string, string>();

  const reports = await outbox.openQueue({
    type: 'road-event-report',
    payloadSchema: roadEventReportSchema,
    async sendPayload(report, { api }) {
      const { event } = await api.request(roadEventRoutes.createReport, {
        body: { ...report, sentAt: getTimestamp() },
      });
      acknowledgements.push({ event, timeMs: clock.getTimeMs() });
      acknowledgedIds.set(report.id, event.id);
    },
  });

  const votes = await outbox.openQueue({
    type: 'road-event-vote',
    payloadSchema: queuedVoteSchema,
    async sendPayload({ eventId, ...vote }, { api }) {
      const { event } = await api.request(roadEventRoutes.setVote, {
        params: { id: eventId },
        body: { ...vote, sentAt: getTimestamp() },
      });
      acknowledgements.push({ event, timeMs: clock.getTimeMs() });
    },
  });

  // A vote's rejection is shown only on the screen that submitted it, so it is dropped at launch.
  for (const { id, rejectionCode } of votes.store.getState().entries)
    if (rejectionCode !== null) votes.removeEntry(id).catch(platform.reportError);

  function computeState() {
    const sources = {
      feedEvents: feedStore.getState().records,
      acknowledgedEvents: acknowledgements.map(({ event }) => event),
      pendingReports: reports.store
        .getState()
        .entries.flatMap((entry) =>
          entry.rejectionCode === null ? { ...entry.payload, sentAt: getTimestamp() } : [],
        ),
    };
    const { events, eventIdsByReportId } = overlayLocalWrites(sources, referenceClock.getTimeMs());
    return { events, eventIdsByReportId: new Map([...eventIdsByReportId, ...acknowledgedIds]) };
  }

  const store = createStore(computeState);
  const updateState = () => store.setState(computeState());
  reports.store.subscribe(updateState);
  votes.store.subscribe(updateState);
  referenceClock.store.subscribe(updateState);
  feedStore.subscribe(({ syncedAtMs }) => {
    acknowledgements = acknowledgements.filter(
      ({ timeMs }) => Math.abs(syncedAtMs - timeMs) < MAX_FEED_DELAY_MS,
    );
    updateState();
  });

  return {
    /** All known events, expired and planned ones included: filter with `isRoadEventActive`. */
    store,
    reportStore: reports.store,
    voteStore: votes.store,
    /** Stores the report for upload. A duplicate of a known event will count as its confirmation. */
    async submitReport(input: ReportInput): Promise<{ isDuplicate: boolean }> {
      if (!isWithinCoverage(publicData.manifest.coverage, input)) {
        throw new OutsideCoverageError(
          "lat and lon must be within the dataset's coverage, received ${input.lat}, ${input.lon}",
        );
      }
      const id = platform.createUuid();
      await reports.addEntry({
        userId: session.requireUserId(),
        id,
        payload: { observedAt: getTimestamp(), ...input, id },
      });
      return { isDuplicate: !store.getState().events.some((event) => event.id === id) };
    },
    discardReport: (id: string) => reports.removeEntry(id),
    submitVote: async (eventId: string, voteType: VoteType) =>
      votes.addEntry({
        userId: session.requireUserId(),
        id: eventId,
        payload: { eventId, voteType, observedAt: getTimestamp() },
      }),
  };
}
