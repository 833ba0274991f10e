import type { AuditTargetType } from '@guide/core/contracts/audit';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import {
  AUDIT_SEARCH_COLUMNS,
  AUDIT_TARGET_TYPE,
  auditEntryView,
} from '../../infrastructure/audit';
import { matchSearchWords } from '../../infrastructure/database';
import { IS_NAMED_BY_ID, MEMBER_TARGET, STORED_TARGETS, type StoredTarget } from './targets';

const { actorId, targetId } = auditEntryView;

function selectTargets({ id, nameColumns, indexedColumns }: StoredTarget, word: string): SQL {
  const isMatch = and(
    indexedColumns && matchSearchWords(word, indexedColumns),
    matchSearchWords(word, nameColumns),
  );
  return sql`(SELECT id FROM ${id.table} WHERE ${isMatch}) AS target`;
}

/** Returns one condition for each table in which `word` can occur. */
function listWordConditions(word: string): (SQL | undefined)[] {
  return [
    matchSearchWords(word, AUDIT_SEARCH_COLUMNS),
    and(IS_NAMED_BY_ID, matchSearchWords(word, [targetId])),
    sql`${actorId} IN (SELECT id FROM ${selectTargets(MEMBER_TARGET, word)})`,
    ...STORED_TARGETS.map((target) =>
      and(
        target.isTarget,
        sql`${targetId} IN (SELECT id::text FROM ${selectTargets(target, word)})`,
      ),
    ),
  ];
}

/**
 * Returns a subquery for the ids of the entries whose actor, target or reason has every word of `search`.
 * Unlike OR, UNION lets each condition use an index.
 */
export function selectEntryIds({
  search,
  targetType,
}: {
  search?: string;
  targetType?: AuditTargetType;
}): SQL {
  const hasType = targetType ? eq(AUDIT_TARGET_TYPE, targetType) : sql`true`;
  const selectIds = (condition?: SQL) =>
    sql`SELECT id FROM ${auditEntryView} WHERE ${and(hasType, condition)}`;
  const wordQueries = search
    ?.match(/\S+/g)
    ?.map((word) => sql`(${sql.join(listWordConditions(word).map(selectIds), sql` UNION `)})`);
  return sql`(${sql.join(wordQueries ?? [selectIds()], sql` INTERSECT `)}) AS entry_ids`;
}
