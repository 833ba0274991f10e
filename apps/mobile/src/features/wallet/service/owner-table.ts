import type { FeedCursor } from '@guide/core/feeds';
import type { WalletScope } from './wallet-schema';

export function registerOwner({ sql, ownerId }: WalletScope, email: string): Promise<void> {
  return sql.runStatement('INSERT OR IGNORE INTO card_owners (owner_id, email) VALUES (?, ?)', [
    ownerId,
    email,
  ]);
}

/** The cursor is stored with the cards, so a reinstall loses both together. */
export async function readCursor({ sql, ownerId }: WalletScope): Promise<FeedCursor | null> {
  const [cursor] = await sql.selectRows<FeedCursor>(
    'SELECT epoch, revision FROM card_owners WHERE owner_id = ? AND epoch IS NOT NULL',
    [ownerId],
  );
  return cursor ?? null;
}

export function writeCursor({ sql, ownerId }: WalletScope, cursor: FeedCursor): Promise<void> {
  return sql.runStatement('UPDATE card_owners SET epoch = ?, revision = ? WHERE owner_id = ?', [
    cursor.epoch,
    cursor.revision,
    ownerId,
  ]);
}

/** Lists the earlier accounts that had the e-mail address of the scope's owner. */
export function listFormerAccounts({ sql, ownerId }: WalletScope) {
  return sql.selectRows<{ ownerId: string; epoch: string | null }>(
    `SELECT former.owner_id AS ownerId, former.epoch
     FROM card_owners AS owner JOIN card_owners AS former USING (email)
     WHERE owner.owner_id = ? AND former.owner_id <> owner.owner_id`,
    [ownerId],
  );
}
