import type { CardContent, CardVersion } from '@guide/core/cards';
import type { OwnerScope } from '../../../storage/owner-scope';

/** An edit of this device that lost to a later edit or deletion from another device. */
export interface CardConflict {
  id: string;
  cardId: string;
  content: CardContent;
}

export async function listConflicts({ sql, ownerId }: OwnerScope): Promise<CardConflict[]> {
  const rows = await sql.selectRows<{ id: string; cardId: string; content: string }>(
    'SELECT id, card_id AS cardId, content FROM card_conflicts WHERE owner_id = ? ORDER BY rowid',
    [ownerId],
  );
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content) as CardContent }));
}

export function writeConflict({ sql, ownerId }: OwnerScope, version: CardVersion): Promise<void> {
  return sql.runStatement(
    'REPLACE INTO card_conflicts (owner_id, id, card_id, content) VALUES (?, ?, ?, ?)',
    [ownerId, version.versionId, version.id, JSON.stringify(version.content)],
  );
}

export function deleteConflict({ sql, ownerId }: OwnerScope, conflictId: string): Promise<void> {
  return sql.runStatement('DELETE FROM card_conflicts WHERE owner_id = ? AND id = ?', [
    ownerId,
    conflictId,
  ]);
}
