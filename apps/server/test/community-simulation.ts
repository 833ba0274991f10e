import { createHash } from 'node:crypto';
import { contributorRoutes } from '@guide/core/contracts/contributors';
import { offsetCoordinates } from '@guide/core/geo';
import {
  GONE_MAJORITY,
  isRoadEventActive,
  ROAD_EVENT_TRAITS,
  ROAD_EVENT_TYPES,
  type RoadEvent,
  type RoadEventReport,
  type VoteType,
} from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { ProblemError } from '../src/infrastructure/http';
import { findOrCreateUser, getMailboxKey } from '../src/modules/accounts';
import { createMemberWriter } from '../src/modules/road-events/group-commit';
import type { Author } from '../src/modules/road-events/member-write';
import { createReportWrite } from '../src/modules/road-events/reports';
import { roadEvents } from '../src/modules/road-events/tables';
import { createVoteWrite } from '../src/modules/road-events/votes';
import type { TestServer } from './test-server';

const DURATION_MINUTES = 120;
const HONEST_VOTES_PER_MINUTE = 1 / 60;
/** The share of honest votes that call a true event gone. */
const MISTAKE_PROBABILITY = 0.03;
const HOSTILE_REPORT_INTERVAL_MINUTES = 6;
/** A grid inside the sample's coverage, whose positions are too far apart to be duplicates. */
const GRID = { origin: { lat: 47.45, lon: 19.15 }, size: 50, spacingMeters: 110 };

interface SimulationOptions {
  seed: number;
  eventCount: number;
  honestCount: number;
  /** Each has a mailbox of its own, which is the worst case. */
  hostileCount: number;
}

/** Returns a function that draws from [0, 1). */
function createRandomSource(seed: number): () => number {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return createHash('sha256').update(`${seed} ${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}

function createAuthors({ database, clock }: TestServer, name: string, authorCount: number) {
  return Promise.all(
    Array.from({ length: authorCount }, async (_, index): Promise<Author> => {
      const email = `${name}-${index}@example.com`;
      const { id } = await findOrCreateUser(database, { email }, clock);
      return { id, mailboxKey: getMailboxKey(email) };
    }),
  );
}

function countMissingGoneVotes({ confirmations, goneVotes }: RoadEvent): number {
  return GONE_MAJORITY + confirmations - goneVotes;
}

/**
 * Runs two hours through the server's write path, on a `server` that has only the sample dataset.
 * Honest members report the true events and vote on random ones. The hostile accounts act as one: they
 * spend every "gone" vote that the server accepts on events that need at most three, and report and
 * confirm false closures. Every account is new. No moderator acts until the end, and then selects the
 * hostile accounts in the queue and undoes them at once.
 */
export async function simulateCommunity(server: TestServer, options: SimulationOptions) {
  const { clock } = server;
  const drawNumber = createRandomSource(options.seed);
  const drawItem = <TItem>(items: readonly TItem[]) =>
    items[Math.floor(drawNumber() * items.length)]!;
  const commitWrite = createMemberWriter(server.context);
  const honestAuthors = await createAuthors(server, 'honest', options.honestCount);
  const hostileAuthors = await createAuthors(server, 'hostile', options.hostileCount);
  const hostileVoters = hostileAuthors.map((author) => ({ author, voteCount: 0, retryAtMs: 0 }));
  /** The latest public state of each true event, and the end that its report gave it. */
  const trueEvents: { event: RoadEvent; expectedEndMs: number; isAttacked: boolean }[] = [];
  const falseEventIds: string[] = [];
  let reportCount = 0;

  async function sendReport(author: Author, type: RoadEventReport['type'], durationMs: number) {
    const [rowIndex, columnIndex] = [Math.floor(reportCount / GRID.size), reportCount % GRID.size];
    reportCount += 1;
    const rowStart = offsetCoordinates(GRID.origin, 0, rowIndex * GRID.spacingMeters);
    const hasEnd = ROAD_EVENT_TRAITS[type].reportedEnd === 'required';
    const report = {
      id: `simulated-${reportCount}`,
      type,
      ...offsetCoordinates(rowStart, 90, columnIndex * GRID.spacingMeters),
      validTo: hasEnd ? formatTimestamp(clock.getTimeMs() + durationMs) : undefined,
    };
    return (await commitWrite(createReportWrite(report, author, clock.getTimeMs()))).event;
  }

  function sendVote(author: Author, { id }: RoadEvent, voteType: VoteType): Promise<RoadEvent> {
    return commitWrite(createVoteWrite({ id, voteType }, author, clock.getTimeMs()));
  }

  const listActiveEvents = () =>
    trueEvents.filter(({ event }) => isRoadEventActive(event, clock.getTimeMs()));

  async function runHonestMinute(minuteIndex: number): Promise<void> {
    const dueCount = Math.round((options.eventCount * (minuteIndex + 1)) / DURATION_MINUTES);
    const events = await Promise.all(
      Array.from({ length: dueCount - trueEvents.length }, () =>
        sendReport(drawItem(honestAuthors), drawItem(ROAD_EVENT_TYPES), 2 * HOUR_MS),
      ),
    );
    for (const event of events)
      trueEvents.push({ event, expectedEndMs: Date.parse(event.validTo!), isAttacked: false });

    const activeEvents = listActiveEvents();
    const voters = honestAuthors.filter(() => drawNumber() < HONEST_VOTES_PER_MINUTE);
    await Promise.all(
      voters.map(async (voter) => {
        const target = drawItem(activeEvents);
        const voteType = drawNumber() < MISTAKE_PROBABILITY ? 'gone' : 'confirm';
        target.event = await sendVote(voter, target.event, voteType);
      }),
    );
  }

  async function sendHostileVotes(): Promise<void> {
    const targets = listActiveEvents()
      .filter(({ event, isAttacked }) => !isAttacked && event.confirmations <= event.goneVotes)
      .sort(
        (first, second) => countMissingGoneVotes(first.event) - countMissingGoneVotes(second.event),
      );
    for (const target of targets) {
      const voters = hostileVoters
        .filter(({ retryAtMs }) => retryAtMs <= clock.getTimeMs())
        .sort((first, second) => first.voteCount - second.voteCount);
      if (voters.length < countMissingGoneVotes(target.event)) return;
      target.isAttacked = true;
      for (const voter of voters) {
        if (countMissingGoneVotes(target.event) <= 0) break;
        try {
          target.event = await sendVote(voter.author, target.event, 'gone');
          voter.voteCount += 1;
        } catch (error) {
          if (!(error instanceof ProblemError) || error.code !== 'vote-limit-reached') throw error;
          voter.retryAtMs = clock.getTimeMs() + error.options.retryAfterSeconds! * SECOND_MS;
        }
      }
    }
  }

  async function sendFalseClosure(author: Author, index: number): Promise<void> {
    const event = await sendReport(author, 'closure', 7 * DAY_MS);
    falseEventIds.push(event.id);
    if (event.status === 'active') await sendVote(hostileAuthors.at(index - 1)!, event, 'confirm');
  }

  async function measureMap() {
    const rows = await server.database.select().from(roadEvents);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const survivors = trueEvents.filter(({ event, expectedEndMs }) => {
      const { status, validTo } = rowsById.get(event.id)!;
      return status !== 'removed' && Date.parse(validTo!) >= expectedEndMs;
    });
    return {
      survivalPercent: (100 * survivors.length) / options.eventCount,
      falseEventCount: falseEventIds.filter((id) => rowsById.get(id)?.status === 'active').length,
    };
  }

  for (let minuteIndex = 0; minuteIndex < DURATION_MINUTES; minuteIndex += 1) {
    await runHonestMinute(minuteIndex);
    await sendHostileVotes();
    if (minuteIndex % HOSTILE_REPORT_INTERVAL_MINUTES === 0)
      await Promise.all(hostileAuthors.map(sendFalseClosure));
    clock.advanceTime(MINUTE_MS);
  }

  const unmoderated = await measureMap();
  const { api } = await server.createMember({ role: 'moderator' });
  const { contributors } = await api.request(contributorRoutes.listUnusualActivity, {});
  const listFlaggedKeys = (authors: Author[]) =>
    contributors.flatMap(({ key }) =>
      authors.some(({ mailboxKey }) => mailboxKey === key) ? key : [],
    );
  const keys = listFlaggedKeys(hostileAuthors);
  const startMs = performance.now();
  await api.request(contributorRoutes.undoContributions, {
    body: { keys, reason: 'Abuse', shouldSuspend: true },
  });
  return {
    undoDurationMs: performance.now() - startMs,
    hostileVoteCount: hostileVoters.reduce((sum, { voteCount }) => sum + voteCount, 0),
    flaggedHostileCount: keys.length,
    flaggedHonestCount: listFlaggedKeys(honestAuthors).length,
    unmoderated,
    afterUndo: await measureMap(),
  };
}
