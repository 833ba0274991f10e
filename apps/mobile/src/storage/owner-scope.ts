import type { SqlExecutor } from '@guide/replica/sqlite';

/** The owner of the rows that were written without an account. */
export const GUEST_OWNER_ID = '';

/** One owner's rows. Every query takes a scope, so none can reach another account's data. */
export interface OwnerScope {
  sql: SqlExecutor;
  ownerId: string;
}
