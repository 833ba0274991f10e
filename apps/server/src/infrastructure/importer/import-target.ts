import type { MatchDecision } from '@guide/core/contracts/imports';
import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database';
import type { PublicFeed } from '../feeds';

export const DATASET_SOURCE_NAME = 'dataset';

export type ImportTable = PgTable & Record<'id' | 'sourceName' | 'isEdited', PgColumn>;
export type Row = Record<string, unknown>;
type Columns<TTable extends ImportTable> = Partial<TTable['$inferInsert']>;

export interface ImportSource {
  sourceName: string;
  isSample: boolean;
  /** Lets a new source replace one whose name starts with this, and of which it is an edition. */
  predecessorPrefix?: string;
  matchDecisions?: readonly MatchDecision[];
}

/** A `possible` match is only reported, and a `probable` one is both merged and reported. */
export const MATCH_CONFIDENCES = ['possible', 'probable', 'certain'] as const;

/** A stored row that may describe the same object as a record. */
export interface MatchCandidate<TRow = Row> {
  row: TRow;
  confidence: (typeof MATCH_CONFIDENCES)[number];
  distanceMeters: number;
  /** Added to the distance when candidates are ranked, for weaker evidence. */
  penaltyMeters?: number;
  /**
   * How far the alternatives must be: the other candidates of the record or the row that have this
   * field. An alternative is equal if its penalty is no higher.
   */
  clearance?: {
    /** Any nearer alternative makes the match `possible`. */
    anyMeters: number;
    /** So does a nearer equal one. */
    equalMeters: number;
    /** A nearer equal one makes it `probable`. */
    certainMeters: number;
  };
  /** Too distant to be merged or reported, but near enough to make another match ambiguous. */
  isAlternativeOnly?: boolean;
}

export interface RecordMatcher<TRecord, TRow> {
  /** Selects the rows that any of `records` could match. */
  getRowCondition(records: TRecord[]): SQL | undefined;
  createSearch(rows: TRow[]): (record: TRecord) => MatchCandidate<TRow>[];
}

/** How one kind of source record is stored. A column that is `undefined` becomes NULL. */
export interface ImportTarget<TRecord, TTable extends ImportTable = ImportTable> {
  table: TTable;
  feed: PublicFeed;
  isLive: SQL;
  getKey(record: TRecord): string;
  /** Finds the row of a record whose key is new. Without it, each key has a row of its own. */
  matcher?: RecordMatcher<TRecord, TTable['$inferSelect']>;
  /** Names a row to the operator. The default is its id. */
  getLabel?(row: TTable['$inferSelect']): string;

  /** The columns that are merged. A row is published only if one of them changes. */
  getContentColumns(record: TRecord, isSample: boolean): Columns<TTable>;
  /** JSON columns of which each property has its own origin. */
  nestedColumns?: readonly string[];
  /** Columns that only make sense together, and so have one origin. */
  columnGroups?: readonly (readonly string[])[];
  /** Returns the columns that the precedence of `sources`, highest first, does not decide. */
  combineSources?(
    sources: { content: Columns<TTable>; isDataset: boolean }[],
    merged: Columns<TTable>,
  ): Columns<TTable>;

  /** The other columns of a new row, or of a retired one that returns. */
  getInitialColumns(timestamp: string): Columns<TTable>;
  /** Returns further changes of an existing `row`, which already has its new content. */
  getDependentColumns?(
    row: TTable['$inferSelect'],
    sourceContent: Record<'previous' | 'next', Columns<TTable>>,
  ): Columns<TTable>;
  getRetiredColumns(timestamp: string): PgUpdateSetSource<TTable>;
  /** Publishes what other feeds derive from the rows. */
  afterWrite?(transaction: Transaction, rowIds: string[]): Promise<void>;
}

/** The part of a target that does not depend on the type of its records. */
export type StorageTarget = Omit<ImportTarget<unknown>, 'getKey' | 'matcher' | 'getContentColumns'>;
