import type { CardContent, CardField } from '@guide/core/cards';
import type { OwnerScope } from '../../../storage/owner-scope';

/** An edit of this device that lost to a later edit or deletion from another device. */
export interface CardConflict {
  id: string;
  cardId: string;
  content: CardContent;
  /** The fields of `content` that were overwritten. */
  fields: CardField[];
}

export async function listConflicts({ sql, ownerId }: OwnerScope): Promise<CardConflict[]> {
  const rows = await sql.selectRows<Record<keyof CardConflict, string>>(
    'SELECT id, card_id AS cardId, content, fields FROM card_conflicts WHERE owner_id = ? ORDER BY rowid',
    [ownerId],
  );
  return rows.map((row) => ({
    ...row,
    content: JSON.parse(row.content) as CardContent,
    fields: JSON.parse(row.fields) as CardField[],
  }));
}

export function writeConflict(
  { sql, ownerId }: OwnerScope,
  { id, cardId, content, fields }: CardConflict,
): Promise<void> {
  return sql.runStatement(
    'REPLACE INTO card_conflicts (owner_id, id, card_id, content, fields) VALUES (?, ?, ?, ?, ?)',
    [ownerId, id, cardId, JSON.stringify(content), JSON.stringify(fields)],
  );
}

export function deleteConflict({ sql, ownerId }: OwnerScope, conflictId: string): Promise<void> {
  return sql.runStatement('DELETE FROM card_conflicts WHERE owner_id = ? AND id = ?', [
    ownerId,
    conflictId,
  ]);
}
