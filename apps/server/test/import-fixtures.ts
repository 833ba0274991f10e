import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@guide/core/api';
import { importRoutes, type ImportOptions } from '@guide/core/contracts/imports';
import { formatTimestamp } from '@guide/core/time';
import { parseImportFile, planFileImport } from '../src/modules/imports/import-file';
import { runImportJob } from '../src/modules/imports/run-import-job';
import type { TestServer } from './test-server';

/** Imports `lines` as `data:import --force` does, and resolves to the plan. */
export async function importLines(server: TestServer, options: ImportOptions, lines: string[]) {
  const parsedFile = await parseImportFile(options.recordType, {
    ...options,
    bytes: Buffer.from(lines.join('\n')),
  });
  const plan = await server.database.transaction(async (transaction) => {
    const filePlan = await planFileImport(transaction, options, parsedFile);
    await filePlan.applyChanges(formatTimestamp(server.clock.getTimeMs()));
    return filePlan;
  });
  await server.refreshFeeds();
  return plan;
}

/** Runs a pending import job in this thread, since starting a worker from sources takes seconds. */
export function advanceImport({ databaseUrl, clock }: TestServer, { id }: { id: string }) {
  return runImportJob({ databaseUrl, id, timestamp: formatTimestamp(clock.getTimeMs()) });
}

/** Resolves to the route parameters of an import of car parks whose preview has run. */
export async function previewImport(
  server: TestServer,
  api: ApiClient,
  sourceName: string,
  lines: string[],
) {
  const params = { id: randomUUID() };
  const fileBase64 = Buffer.from(lines.join('\n')).toString('base64');
  await api.request(importRoutes.uploadImport, {
    params,
    body: { recordType: 'car-parks', sourceName, fileBase64 },
  });
  await advanceImport(server, params);
  return params;
}
