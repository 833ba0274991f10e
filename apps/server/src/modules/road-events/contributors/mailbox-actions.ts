import { getActionExpiryMs, type MailboxAction } from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import { isAnyOf, upsertRows, type Transaction } from '../../../infrastructure/database';
import { createKeyedHash } from '../../../infrastructure/keyed-hash';
import type { CommandContext } from '../../../server-module';
import { mailboxActivity } from '../tables';

function hashMailboxKey(mailboxKey: string, { settings }: CommandContext): string {
  return createKeyedHash(settings.tokenSecret, 'mailbox-activity', mailboxKey);
}

/** Returns the actions by mailbox key. The caller holds the feed's lock. */
export async function readMailboxActions(
  transaction: Transaction,
  mailboxKeys: readonly string[],
  context: CommandContext,
): Promise<Map<string, MailboxAction[]>> {
  const hashesByKey = new Map(mailboxKeys.map((key) => [key, hashMailboxKey(key, context)]));
  const rows = await transaction
    .select()
    .from(mailboxActivity)
    .where(isAnyOf(mailboxActivity.mailboxHash, [...hashesByKey.values()]));
  const actionsByHash = new Map(rows.map((row) => [row.mailboxHash, row.actions]));
  return new Map([...hashesByKey].map(([key, hash]) => [key, actionsByHash.get(hash) ?? []]));
}

/** Replaces the actions of each mailbox with those of `actionsByKey` that still count. */
export function writeMailboxActions(
  transaction: Transaction,
  actionsByKey: ReadonlyMap<string, MailboxAction[]>,
  context: CommandContext,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  const rows = [...actionsByKey].map(([key, actions]) => ({
    mailboxHash: hashMailboxKey(key, context),
    actions: actions.filter((action) => getActionExpiryMs(action) > nowMs),
    expiresAt: formatTimestamp(Math.max(nowMs, ...actions.map(getActionExpiryMs))),
  }));
  return upsertRows(transaction, mailboxActivity, sql`mailbox_hash`, rows);
}
