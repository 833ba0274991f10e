import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { and, gt, type SQL } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor } from '../../infrastructure/database';
import { createKeyedHash } from '../../infrastructure/keyed-hash';
import type { ServerContext } from '../../server-module';
import { normalizeMailbox, removeSubaddress } from './mailbox';
import { suspendedMailboxes } from './tables';

const RETENTION_MS = 365 * DAY_MS;

function hashMailbox(mailbox: string, { settings }: ServerContext): string {
  return createKeyedHash(settings.tokenSecret, 'suspended-mailbox', mailbox);
}

function matchMailboxes(emails: readonly string[], context: ServerContext): SQL {
  // The hashes of release 1.0 kept the dots of a Gmail name, and cannot be migrated.
  const mailboxes = [...emails.map(normalizeMailbox), ...emails.map(removeSubaddress)];
  const hashes = mailboxes.map((mailbox) => hashMailbox(mailbox, context));
  return isAnyOf(suspendedMailboxes.mailboxHash, hashes);
}

export async function setMailboxSuspension(
  executor: SqlExecutor,
  { emails, isSuspended }: { emails: readonly string[]; isSuspended: boolean },
  context: ServerContext,
): Promise<void> {
  await executor.delete(suspendedMailboxes).where(matchMailboxes(emails, context));
  if (!isSuspended || emails.length === 0) return;
  const expiresAt = formatTimestamp(context.clock.getTimeMs() + RETENTION_MS);
  const rows = [...new Set(emails.map(normalizeMailbox))].map((mailbox) => ({
    mailboxHash: hashMailbox(mailbox, context),
    expiresAt,
  }));
  await executor.insert(suspendedMailboxes).values(rows);
}

export async function isMailboxSuspended(
  executor: SqlExecutor,
  email: string,
  context: ServerContext,
): Promise<boolean> {
  const isMatch = and(
    matchMailboxes([email], context),
    gt(suspendedMailboxes.expiresAt, formatTimestamp(context.clock.getTimeMs())),
  );
  return (await executor.$count(suspendedMailboxes, isMatch)) > 0;
}
