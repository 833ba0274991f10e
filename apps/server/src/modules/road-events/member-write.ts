import type { RoadEventReport } from '@guide/core/road-events';
import type { SQL } from 'drizzle-orm';
import type { Caller } from '../../infrastructure/http';
import type { RoadReview } from '../submissions';
import type { Mailbox } from './contributors/mailbox-set';
import type { EventSet } from './event-set';
import type { LocationLookup } from './locate-positions';
import type { ReportReceipt } from './tables';

export type Author = Pick<Caller, 'id' | 'mailboxKey'>;

/** The state that the writes of one batch read and change, in their order of arrival. */
export interface WriteScope {
  events: EventSet;
  /** That of the write's author. */
  mailbox: Mailbox;
  /** Those of the batch's reports. An appended one is stored. */
  receipts: ReportReceipt[];
  /** An appended one is opened. */
  reviews: RoadReview[];
  getLocation: LocationLookup;
  nowMs: number;
}

/** A report, vote or withdrawal. */
export interface MemberWrite<TResult> {
  author: Author;
  report?: RoadEventReport;
  /** Together they match a row of every stored event that `applyWrite` reads. */
  rowConditions: (SQL | undefined)[];
  /** It must change nothing before it throws a `ProblemError`, since the batch still commits. */
  applyWrite: (scope: WriteScope) => TResult;
}
