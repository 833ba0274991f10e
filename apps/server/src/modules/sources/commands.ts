import { createInterface } from 'node:readline';
import {
  SOURCE_RECORD_TYPES,
  type SourceRecordType,
  type SourceStatus,
} from '@guide/core/contracts/sources';
import { OperatorError } from '@guide/core/errors';
import { systemClock } from '@guide/core/time';
import { Argument, Command } from 'commander';
import { withMigratedDatabase, type Database } from '../../infrastructure/database';
import { parseDatabaseUrl, parseKeySettings } from '../../settings';
import { addDefault } from '../imports';
import { SourceError } from './source-error';
import { listSourceStatuses } from './source-store';
import { addSubscription, removeSource } from './subscriptions';

interface AddOptions {
  intervalMinutes?: number;
  encoding?: string;
  default?: Record<string, string>;
}

function withSourceDatabase(task: (database: Database) => Promise<void>): Promise<void> {
  return withMigratedDatabase(parseDatabaseUrl(process.env), task);
}

/** An argument would appear in npm's output, the shell's history and the process list. */
async function readUrl(): Promise<string> {
  const { isTTY = false } = process.stdin;
  if (isTTY) console.error("Paste the source's address and press Enter. It is not shown.");
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  const firstLine = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (firstLine.done) throw new OperatorError("Standard input must contain the source's address.");
  return firstLine.value;
}

function formatStatus({
  recordType,
  name,
  intervalMinutes,
  ageSeconds,
  state,
  summary,
  lastFailure,
}: SourceStatus): string {
  const schedule = intervalMinutes
    ? `polled every ${intervalMinutes} min, ${state}`
    : 'imported from a file';
  const age =
    ageSeconds === undefined ? 'never updated' : `updated ${Math.round(ageSeconds / 60)} min ago`;
  return [
    `${recordType} "${name}": ${schedule}, ${age}`,
    summary &&
      `  ${summary.importedCount} imported, ${summary.skippedCount} skipped, ${summary.invalidCount} invalid`,
    ...(summary?.causes ?? []).map(({ count, message }) => `    ${count} × ${message}`),
    lastFailure && `  Last error at ${lastFailure.occurredAt}: ${lastFailure.message}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function createSourceCommand(name: string): Command {
  return new Command(name)
    .addArgument(new Argument('<record-type>').choices(SOURCE_RECORD_TYPES))
    .argument('<name>', 'the name of the source, which users see on its road events');
}

const addCommand = createSourceCommand('source:add')
  .description('subscribe to the address on standard input, or replace a subscription')
  .option(
    '--interval-minutes <count>',
    'the time between polls (default: 5 for road-events, 60 for events)',
    Number,
  )
  .option('--encoding <name>', 'the encoding of the content, such as windows-1250')
  .option(
    '--default <field=value>',
    'the kind, lat, lon or address of an event that lacks it (repeatable)',
    addDefault,
  )
  .action(
    async (
      recordType: SourceRecordType,
      name: string,
      { default: defaults, ...options }: AddOptions,
    ) => {
      const settings = parseKeySettings(process.env);
      const subscription = { recordType, name, defaults, ...options, url: await readUrl() };
      await withMigratedDatabase(settings.databaseUrl, async (database) => {
        const context = { database, settings, clock: systemClock };
        const changes = await addSubscription(subscription, context).catch((error: unknown) => {
          if (!(error instanceof SourceError)) throw error;
          throw new OperatorError(
            `The subscription is saved, but its first poll failed. ${error.message}`,
          );
        });
        console.log(`Subscribed to "${name}": ${changes}.`);
        for (const status of await listSourceStatuses(database, systemClock))
          if (status.name === name) console.log(formatStatus(status));
      });
    },
  );

const removeCommand = createSourceCommand('source:remove')
  .description('delete a source, and end its records')
  .action((recordType: SourceRecordType, name: string) =>
    withSourceDatabase(async (database) => {
      await removeSource({ recordType, name }, { database, clock: systemClock });
      console.log(`Removed "${name}" and its ${recordType}.`);
    }),
  );

const listCommand = new Command('source:list')
  .description("print each source's age, counts and last error")
  .action(() =>
    withSourceDatabase(async (database) => {
      const statuses = await listSourceStatuses(database, systemClock);
      console.log(statuses.map(formatStatus).join('\n') || 'There are no sources.');
    }),
  );

export const SOURCE_COMMANDS = [addCommand, removeCommand, listCommand];
