import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { and, eq, gt } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { createKeyedHash } from '../../infrastructure/keyed-hash';
import type { ServerContext } from '../../server-module';
import { suspendedMailboxes } from './tables';

const RETENTION_MS = 365 * DAY_MS;
/** `name+tag@example.com` is delivered to `name@example.com` (RFC 5233). */
const SUBADDRESS_PATTERN = /\+[^@]*/;

function hashMailbox(email: string, { settings }: ServerContext): string {
  const mailbox = email.replace(SUBADDRESS_PATTERN, '');
  return createKeyedHash(settings.tokenSecret, 'suspended-mailbox', mailbox);
}

export async function setMailboxSuspension(
  executor: SqlExecutor,
  { email, isSuspended }: { email: string; isSuspended: boolean },
  context: ServerContext,
): Promise<void> {
  const mailboxHash = hashMailbox(email, context);
  if (!isSuspended) {
    await executor
      .delete(suspendedMailboxes)
      .where(eq(suspendedMailboxes.mailboxHash, mailboxHash));
    return;
  }
  const expiresAt = formatTimestamp(context.clock.getTimeMs() + RETENTION_MS);
  await executor
    .insert(suspendedMailboxes)
    .values({ mailboxHash, expiresAt })
    .onConflictDoUpdate({ target: suspendedMailboxes.mailboxHash, set: { expiresAt } });
}

export async function isMailboxSuspended(email: string, context: ServerContext): Promise<boolean> {
  const isMatch = and(
    eq(suspendedMailboxes.mailboxHash, hashMailbox(email, context)),
    gt(suspendedMailboxes.expiresAt, formatTimestamp(context.clock.getTimeMs())),
  );
  return (await context.database.$count(suspendedMailboxes, isMatch)) > 0;
}
