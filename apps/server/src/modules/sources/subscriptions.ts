import { OperatorError } from '@guide/core/errors';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';
import type { CommandContext } from '../../server-module';
import { pollSource } from './poll-sources';
import { matchSource, saveSource, type SourceKey } from './source-store';
import { SOURCE_TYPES } from './source-types';
import { sources } from './tables';

const MAX_INTERVAL_MINUTES = 24 * 60;

const subscriptionSchema = z.object({
  name: z.string().trim().min(1).max(100),
  url: z
    .string()
    .transform((text) => text.trim().replace(/^webcals?:/i, 'https:'))
    .pipe(z.url({ protocol: /^https?$/, error: 'Expected an http, https or webcal URL' })),
  intervalMinutes: z.int().min(1).max(MAX_INTERVAL_MINUTES),
  encoding: z.string().nullable().default(null),
  defaults: z.record(z.string(), z.string()).nullable().default(null),
});

type Context = Pick<CommandContext, 'database' | 'clock'>;

/**
 * Creates or replaces a subscription, and polls it at once. It rejects with `SourceError` if that poll
 * fails, and the subscription is then kept.
 */
export async function addSubscription(
  {
    recordType,
    intervalMinutes,
    ...input
  }: SourceKey & Partial<z.input<typeof subscriptionSchema>>,
  context: Context,
): Promise<string> {
  const { data, error } = subscriptionSchema.safeParse({
    ...input,
    intervalMinutes: intervalMinutes ?? SOURCE_TYPES[recordType].defaultIntervalMinutes,
  });
  if (error) throw new OperatorError(z.prettifyError(error));
  const nextPollAt = formatTimestamp(context.clock.getTimeMs() + data.intervalMinutes * MINUTE_MS);
  const source = await saveSource(context.database, {
    recordType,
    ...data,
    nextPollAt,
    publishedAt: null,
  }).catch((cause: unknown) => {
    // Drizzle's error lists the statement's parameters, and so the URL.
    throw cause instanceof DrizzleQueryError ? cause.cause : cause;
  });
  return pollSource(source, context);
}

/** Deletes a source, and ends its records. */
export function removeSource(key: SourceKey, { database, clock }: Context): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction.delete(sources).where(matchSource(key));
    if (rowCount === 0)
      throw new OperatorError(`No ${key.recordType} source has the name "${key.name}".`);
    await SOURCE_TYPES[key.recordType].removeRecords(transaction, key.name, clock);
  });
}
