import { createHash } from 'node:crypto';

/** `name+tag@example.com` is delivered to `name@example.com` (RFC 5233). */
const SUBADDRESS_PATTERN = /\+[^@]*/;
/** Gmail has two domains, and ignores the dots of a name. */
const GMAIL_PATTERN = /^(.*)@(?:gmail|googlemail)\.com$/;

export function removeSubaddress(email: string): string {
  return email.replace(SUBADDRESS_PATTERN, '');
}

/** Returns the one address that stands for all aliases of the lower-case `email`. */
export function normalizeMailbox(email: string): string {
  return removeSubaddress(email).replace(
    GMAIL_PATTERN,
    (_, name: string) => `${name.replaceAll('.', '')}@gmail.com`,
  );
}

/**
 * Identifies a mailbox in the rows of its accounts. The hash has no secret, so it outlives a change of
 * `TOKEN_SECRET`, and no row may hold it after the deletion of the mailbox's last account. Stored keys
 * need a migration if `normalizeMailbox` changes.
 */
export function getMailboxKey(email: string): string {
  return createHash('sha256').update(normalizeMailbox(email)).digest('hex').slice(0, 32);
}
