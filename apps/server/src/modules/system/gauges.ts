import { SECOND_MS } from '@guide/core/time';
import { sql, type SQL } from 'drizzle-orm';
import type { ModuleGauge } from '../../server-module';

function createJobGauge(name: string, help: string, condition: SQL): ModuleGauge {
  return {
    name,
    help,
    labelName: 'task',
    async readValues({ database, modules }) {
      const { rows } = await database.execute<{ name: string; jobCount: number }>(sql`
        SELECT task_identifier AS name, count(*)::int AS "jobCount"
        FROM graphile_worker.jobs WHERE locked_at IS NULL AND ${condition} GROUP BY task_identifier`);
      const countsByName = new Map(rows.map((row) => [row.name, row.jobCount]));
      return modules
        .flatMap((module) => module.jobs ?? [])
        .map((job) => ({ label: job.name, value: countsByName.get(job.name) ?? 0 }));
    },
  };
}

export const SYSTEM_GAUGES: ModuleGauge[] = [
  {
    name: 'feed_age_seconds',
    help: 'Time since this instance last refreshed its public feeds',
    readValues: async ({ feedStatus }) => [{ value: feedStatus.getAgeMs() / SECOND_MS }],
  },
  createJobGauge(
    'jobs_due',
    'Jobs that are due and wait for a worker',
    sql`run_at <= now() AND attempts < max_attempts`,
  ),
  createJobGauge('jobs_failed', 'Jobs whose latest attempt failed', sql`attempts > 0`),
];
