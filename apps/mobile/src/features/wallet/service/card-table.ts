import type { CardContent, CardField, FieldEdits, LocalCard } from '@guide/core/cards';
import { createSearchKey } from '@guide/core/text';
import { selectJsonArray } from '@guide/replica/sqlite';
import type { OwnerScope } from '../../../storage/owner-scope';

export interface WalletCard extends CardContent {
  id: string;
}

interface CardRow {
  id: string;
  version_id: string;
  ancestor_ids: string;
  updated_at: string;
  content: string | null;
  is_acknowledged: number;
  edits: string | null;
  own_fields: string;
}

function parseCardRow(row: CardRow): LocalCard {
  return {
    version: {
      id: row.id,
      versionId: row.version_id,
      ancestorIds: JSON.parse(row.ancestor_ids) as string[],
      updatedAt: row.updated_at,
      content: JSON.parse(row.content ?? 'null') as CardContent | null,
      ...(row.edits !== null && { edits: JSON.parse(row.edits) as FieldEdits }),
    },
    isAcknowledged: row.is_acknowledged === 1,
    ownFields: JSON.parse(row.own_fields) as CardField[],
  };
}

/** Lists favourites first, then by name. */
export function listCards({ sql, ownerId }: OwnerScope): Promise<WalletCard[]> {
  return selectJsonArray(
    sql,
    `SELECT json_group_array(json_set(content, '$.id', id)) AS items FROM (
       SELECT id, content FROM cards WHERE owner_id = ? AND content IS NOT NULL
       ORDER BY sort_key, id
     )`,
    [ownerId],
  );
}

/** Includes tombstones. */
export async function readLocalCards({
  sql,
  ownerId,
}: OwnerScope): Promise<Map<string, LocalCard>> {
  const rows = await sql.selectRows<CardRow>('SELECT * FROM cards WHERE owner_id = ?', [ownerId]);
  return new Map(rows.map((row) => [row.id, parseCardRow(row)]));
}

export async function readLocalCard(
  { sql, ownerId }: OwnerScope,
  cardId: string,
): Promise<LocalCard | null> {
  const [row] = await sql.selectRows<CardRow>('SELECT * FROM cards WHERE owner_id = ? AND id = ?', [
    ownerId,
    cardId,
  ]);
  return row ? parseCardRow(row) : null;
}

export function writeLocalCard(
  { sql, ownerId }: OwnerScope,
  { version, isAcknowledged, ownFields }: LocalCard,
): Promise<void> {
  const { content } = version;
  return sql.runStatement(
    `REPLACE INTO cards (
       owner_id, id, version_id, ancestor_ids, updated_at, content, sort_key, is_acknowledged,
       edits, own_fields
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ownerId,
      version.id,
      version.versionId,
      JSON.stringify(version.ancestorIds),
      version.updatedAt,
      content && JSON.stringify(content),
      content && `${content.isFavorite ? 0 : 1}${createSearchKey(content.name)}`,
      Number(isAcknowledged),
      version.edits ? JSON.stringify(version.edits) : null,
      JSON.stringify(ownFields),
    ],
  );
}
