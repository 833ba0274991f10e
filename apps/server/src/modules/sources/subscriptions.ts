import { OperatorError } from '@guide/core/errors';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import { countInstancesWithOtherKey } from '../../infrastructure/instance-name';
import type { CommandContext } from '../../server-module';
import { pollSource, type PollContext } from './poll-sources';
import { matchSource, saveSource, type SourceKey } from './source-store';
import { SOURCE_TYPES } from './source-types';
import { encryptUrl } from './source-urls';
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
  context: PollContext,
): Promise<string> {
  const { data, error } = subscriptionSchema.safeParse({
    ...input,
    intervalMinutes: intervalMinutes ?? SOURCE_TYPES[recordType].defaultIntervalMinutes,
  });
  if (error) throw new OperatorError(z.prettifyError(error));
  const { database, clock, settings } = context;
  if ((await countInstancesWithOtherKey(database, settings)) > 0)
    throw new OperatorError(
      'CARD_ENCRYPTION_KEY differs from that of a running server, which could not decrypt the address.',
    );
  const { url, ...options } = data;
  const source = await saveSource(database, {
    recordType,
    ...options,
    encryptedUrl: encryptUrl(settings, { recordType, name: data.name }, url),
    nextPollAt: formatTimestamp(clock.getTimeMs() + data.intervalMinutes * MINUTE_MS),
    publishedAt: null,
  });
  return pollSource(source, context);
}

/** Deletes a source, and ends its records. */
export function removeSource(
  key: SourceKey,
  { database, clock }: Pick<CommandContext, 'database' | 'clock'>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction.delete(sources).where(matchSource(key));
    if (rowCount === 0)
      throw new OperatorError(`No ${key.recordType} source has the name "${key.name}".`);
    await SOURCE_TYPES[key.recordType].removeRecords(transaction, key.name, clock);
  });
}
