export type SqlValue = string | number | Uint8Array | null;

/** A raw SQLite connection. Only `createDatabase` uses it, one call at a time. */
export interface DatabaseConnection {
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<TRow>(sql: string, parameters?: readonly SqlValue[]): Promise<TRow[]>;
  closeConnection(): Promise<void>;
}

export interface DatabaseDriver {
  /** Creates the database if it does not exist. */
  openConnection(databaseName: string): Promise<DatabaseConnection>;
  /** The database must exist and have no open connection. */
  deleteDatabase(databaseName: string): Promise<void>;
}
