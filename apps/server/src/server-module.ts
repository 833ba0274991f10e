import type { Clock } from '@guide/core/time';
import type { Logger } from 'pino';
import {
  LOCK_RANKS,
  type Database,
  type LockName,
  type Transaction,
} from './infrastructure/database';
import type { PublicFeed } from './infrastructure/feeds';
import type { FeedRefresher } from './infrastructure/feeds/feed-refresher';
import type { LinkPreviewRoute, Router } from './infrastructure/http';
import type { Job } from './infrastructure/jobs';
import type { MailGateway } from './infrastructure/mail/mail-gateway';
import type { Metrics } from './infrastructure/metrics/metrics';
import type { PushGateway } from './infrastructure/push/push-gateway';
import type { RejectionCache } from './infrastructure/rate-limits';
import type { Settings } from './settings';

/** The external services. Each entry point passes its own implementations. */
export interface ServerGateways {
  mail: MailGateway;
  push: PushGateway;
}

/** What an operator command has in common with a running server. */
export interface CommandContext {
  settings: Settings;
  database: Database;
  clock: Clock;
  logger: Logger;
  modules: readonly ServerModule[];
}

export interface ServerContext extends CommandContext {
  gateways: ServerGateways;
  metrics: Metrics;
  rejectionCache: RejectionCache;
  feedStatus: Pick<FeedRefresher, 'getAgeMs' | 'isStale'>;
}

/** A Prometheus gauge that is read at each scrape. */
export interface ModuleGauge {
  /** Without the prefix `guide_`. */
  name: string;
  help: string;
  labelName?: string;
  readValues(context: ServerContext): Promise<{ label?: string; value: number }[]>;
}

export interface Withdrawal {
  userIds: string[];
  /** The mailbox keys of `userIds`, and the random keys of deleted accounts. */
  contributorKeys: string[];
  reason: string;
}

/** What a directory of `modules/` contributes to the server. */
export interface ServerModule {
  routeGroups?: readonly ((router: Router, context: ServerContext) => void)[];
  linkPreviews?: readonly ((context: ServerContext) => LinkPreviewRoute)[];
  /** Each is served from memory at its route. */
  publicFeeds?: readonly PublicFeed[];
  jobs?: readonly Job[];
  gauges?: readonly ModuleGauge[];
  /** Returns this module's sections of the member's export. A large one must be an async iterable. */
  exportAccountData?(userId: string, context: ServerContext): Promise<Record<string, unknown>>;
  /** The first lock that the two hooks below take, which orders them. The default is `member`. */
  accountHookLock?: LockName;
  /** Runs before the `users` row is deleted, for whatever its foreign keys do not erase. */
  deleteAccountData?(
    transaction: Transaction,
    userId: string,
    context: CommandContext,
  ): Promise<void>;
  /** Runs when a moderator suspends or undoes a group of contributors. */
  withdrawContributions?(
    transaction: Transaction,
    withdrawal: Withdrawal,
    context: ServerContext,
  ): Promise<void>;
}

export function sortModulesByLock(modules: readonly ServerModule[]): ServerModule[] {
  const getRank = ({ accountHookLock = 'member' }: ServerModule) => LOCK_RANKS[accountHookLock];
  return modules.toSorted((first, second) => getRank(first) - getRank(second));
}
