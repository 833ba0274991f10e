import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { AUDIT_TARGET_TYPE, auditEntryView } from '../../infrastructure/audit';
import { userView } from '../accounts';
import { cardRequestView } from '../club';
import { parkingZoneView } from '../parking';
import { roadEventView } from '../road-events';

const { action, details, targetId } = auditEntryView;

interface StoredTarget {
  /** Selects the entries whose `targetId` is a value of `id`. */
  isTarget: SQL;
  id: PgColumn;
  nameColumns: PgColumn[];
  /** The columns of the table's search index, if it has more than `nameColumns`. */
  searchColumns?: PgColumn[];
}

/** An entry stores no member's name or address, so these are read from the target's own row. */
export const STORED_TARGETS: StoredTarget[] = [
  {
    isTarget: eq(AUDIT_TARGET_TYPE, 'member'),
    id: userView.id,
    nameColumns: [userView.email],
    searchColumns: [userView.email, userView.displayName],
  },
  {
    isTarget: inArray(action, ['card-request.send', 'card-request.reject']),
    id: cardRequestView.id,
    nameColumns: [cardRequestView.name],
  },
  {
    isTarget: inArray(AUDIT_TARGET_TYPE, ['road-event', 'fixed-camera']),
    id: roadEventView.id,
    nameColumns: [roadEventView.street, roadEventView.settlement],
  },
  {
    isTarget: eq(AUDIT_TARGET_TYPE, 'parking-zone'),
    id: parkingZoneView.id,
    nameColumns: [parkingZoneView.code, parkingZoneView.city],
  },
];

export const IS_NAMED_BY_ID = inArray(AUDIT_TARGET_TYPE, [
  'import',
  'swapped-day',
  'calendar-year',
]);

function createNameCase({ isTarget, id, nameColumns }: StoredTarget): SQL {
  const names = sql.join(
    nameColumns.map((column) => sql`nullif(${column}, '')`),
    sql`, `,
  );
  return sql` WHEN ${isTarget} THEN (SELECT concat_ws(', ', ${names})
    FROM ${id.table} WHERE ${id} = ${targetId}::${sql.raw(id.getSQLType())})`;
}

export const TARGET_NAME = sql<string | null>`CASE
  WHEN ${targetId} = '' THEN NULL
  ${sql.join(STORED_TARGETS.map(createNameCase))}
  WHEN ${IS_NAMED_BY_ID} THEN ${targetId}
  ELSE ${details} ->> 'name'
END`;
