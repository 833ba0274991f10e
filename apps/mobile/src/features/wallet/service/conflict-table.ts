import { listChangedFields, type CardContent, type CardField } from '@guide/core/cards';
import type { OwnerScope } from '../../../storage/owner-scope';
import { readLocalCard } from './card-table';

/** An edit of this device that lost to a later edit or deletion from another device. */
export interface CardConflict {
  id: string;
  cardId: string;
  content: CardContent;
  /** The fields of `content` that were overwritten. */
  fields: CardField[];
}

/** Lists the overwritten fields in which `card` still differs from the losing edit. */
export function listUnresolvedFields({ content, fields }: CardConflict, card: CardContent) {
  return listChangedFields(content, card).filter((field) => fields.includes(field));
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

/** Deletes each conflict whose card has regained all the overwritten values. */
export async function deleteResolvedConflicts(scope: OwnerScope): Promise<void> {
  for (const conflict of await listConflicts(scope)) {
    const card = (await readLocalCard(scope, conflict.cardId))?.version.content;
    if (card && listUnresolvedFields(conflict, card).length === 0)
      await deleteConflict(scope, conflict.id);
  }
}
