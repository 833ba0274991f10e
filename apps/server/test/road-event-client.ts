import { randomUUID } from 'node:crypto';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { fetchFeedChanges } from '@guide/core/feeds';
import { offsetCoordinates, type Coordinates } from '@guide/core/geo';
import type { RoadEvent, RoadEventReport, RoadEventVote } from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, type Clock } from '@guide/core/time';
import type { TestMember, TestServer } from './test-server';

type Actor = Pick<TestMember, 'api'>;

/** Inside the sample's coverage, and far from its cameras. */
const FIRST_POSITION = { lat: 47.45, lon: 19.15 };
const POSITION_SPACING_METERS = 400;
const GRID_SIZE = 15;

/** Shorthands for the road event routes. An omitted member is a new one. */
export function createRoadEventClient(server: TestServer<Clock>) {
  let positionCount = 0;

  /** Cycles through a grid whose positions are too far apart to be duplicates. */
  function createPosition(): Coordinates {
    const [rowIndex, columnIndex] = [
      Math.floor(positionCount / GRID_SIZE) % GRID_SIZE,
      positionCount % GRID_SIZE,
    ];
    positionCount += 1;
    const rowStart = offsetCoordinates(FIRST_POSITION, 0, rowIndex * POSITION_SPACING_METERS);
    return offsetCoordinates(rowStart, 90, columnIndex * POSITION_SPACING_METERS);
  }

  const client = {
    createPosition,
    getTimestamp: (offsetMs = 0) => formatTimestamp(server.clock.getTimeMs() + offsetMs),
    async sendReport(report: Partial<RoadEventReport> = {}, member?: Actor): Promise<RoadEvent> {
      const position = report.lat === undefined ? createPosition() : FIRST_POSITION;
      const body = { id: randomUUID(), type: 'police' as const, ...position, ...report };
      const { api } = member ?? (await server.createMember());
      return (await api.request(roadEventRoutes.createReport, { body })).event;
    },
    async sendVote(
      { id }: Pick<RoadEvent, 'id'>,
      body: RoadEventVote,
      member?: Actor,
    ): Promise<RoadEvent> {
      const { api } = member ?? (await server.createMember());
      return (await api.request(roadEventRoutes.setVote, { params: { id }, body })).event;
    },
    /** Returns a member whose closures are not provisional. Their confirmed report has expired. */
    async createConfirmedReporter(): Promise<TestMember> {
      const member = await server.createMember();
      const report = { ...createPosition(), validFrom: client.getTimestamp(-300 * DAY_MS) };
      for (const reporter of [member, undefined]) await client.sendReport(report, reporter);
      return member;
    },
    async getEvent({ id }: Pick<RoadEvent, 'id'>): Promise<RoadEvent> {
      return (await server.api.request(roadEventRoutes.getEvent, { params: { id } })).event;
    },
    async findInFeed({ id }: Pick<RoadEvent, 'id'>): Promise<RoadEvent | undefined> {
      await server.refreshFeeds();
      const { upserts } = await fetchFeedChanges(null, (query) =>
        server.api.request(roadEventRoutes.listChanges, { query }),
      );
      return upserts.find((event) => event.id === id);
    },
    async isInHistory({ id }: Pick<RoadEvent, 'id'>, activeAt: string): Promise<boolean> {
      const { events } = await server.api.request(roadEventRoutes.listEvents, {
        query: { activeAt },
      });
      return events.some((event) => event.id === id);
    },
  };
  return client;
}
