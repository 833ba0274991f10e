import type { SqlExecutor } from '@guide/replica/sqlite';
import { withDatabase } from '@guide/server/data';
import { execa } from 'execa';

/** Returns a script that recreates a SQLite database. Rejects if a table is empty. */
export async function dumpUserDatabase(database: SqlExecutor): Promise<string> {
  const objects = await database.selectRows<{ type: string; name: string; sql: string }>(
    `SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY rowid`,
  );
  const statements = [];
  for (const { type, name, sql } of objects) {
    statements.push(sql);
    if (type !== 'table') continue;
    const columns = await database.selectRows<{ name: string }>(`PRAGMA table_info(${name})`);
    const rows = await database.selectRows<Record<string, string>>(
      `SELECT ${columns.map((column) => `quote("${column.name}")`).join()} FROM ${name}`,
    );
    if (rows.length === 0) throw new Error(`Table ${name} is empty: fill it in populate-phone.ts`);
    for (const row of rows)
      statements.push(`INSERT INTO ${name} VALUES (${Object.values(row).join(', ')})`);
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

/** Returns the schema and rows as plain SQL, without psql's meta-commands. */
export async function dumpServerDatabase(databaseUrl: string): Promise<string> {
  const options = [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    // The job queue's schema is its library's code, which migrates itself.
    '--exclude-schema=graphile_worker',
  ];
  const { stdout } = await execa('pg_dump', [...options, databaseUrl]);
  return stdout.replace(/^(--( .*)?|\\(un)?restrict .*|SET transaction_timeout .*)\n+/gm, '');
}

/** Returns the statements that enqueue the pending jobs again. */
export async function dumpQueuedJobs(databaseUrl: string): Promise<string> {
  const { rows } = await withDatabase(databaseUrl, ({ $client }) =>
    $client.query(`
      SELECT format('SELECT graphile_worker.add_job(%L, %L, run_at => %L, job_key => %L);',
        task_identifier, payload, nullif(jobs.run_at, jobs.updated_at), jobs.key) AS statement
      FROM graphile_worker.jobs JOIN graphile_worker._private_jobs USING (id) ORDER BY id`),
  );
  return rows.map(({ statement }) => `${statement}\n`).join('');
}
