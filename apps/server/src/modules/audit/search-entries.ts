import type { AuditTargetType } from '@guide/core/contracts/audit';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import {
  AUDIT_SEARCH_COLUMNS,
  AUDIT_TARGET_TYPE,
  auditEntryView,
} from '../../infrastructure/audit';
import { matchSearchWords } from '../../infrastructure/database';
import { userView } from '../accounts';
import { IS_NAMED_BY_ID, STORED_TARGETS } from './targets';

const { actorId, targetId } = auditEntryView;

/** The actors are few, whereas a word such as `gmail` matches most members. */
const IS_ACTOR = sql`${userView.id} = any(ARRAY(SELECT DISTINCT actor_id FROM ${auditEntryView}))`;

/** Returns one condition for each table in which `word` can occur. */
function listWordConditions(word: string): (SQL | undefined)[] {
  const isMatchingActor = and(IS_ACTOR, matchSearchWords(word, [userView.email]));
  return [
    matchSearchWords(word, AUDIT_SEARCH_COLUMNS),
    and(IS_NAMED_BY_ID, matchSearchWords(word, [targetId])),
    sql`${actorId} = any(ARRAY(SELECT id FROM ${userView} WHERE ${isMatchingActor}))`,
    ...STORED_TARGETS.map(({ isTarget, id, nameColumns, searchColumns = nameColumns }) => {
      const isMatch = matchSearchWords(word, searchColumns);
      return and(isTarget, sql`${targetId} IN (SELECT id::text FROM ${id.table} WHERE ${isMatch})`);
    }),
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
