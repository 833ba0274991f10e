import type { ImportIssue } from '@guide/core/contracts/import-issues';
import {
  importRoutes,
  type ChangeCounts,
  type ImportRecordType,
  type ImportResult,
} from '@guide/core/contracts/imports';
import { formatTimestamp } from '@guide/core/time';
import { recordAuditEntry } from '../../infrastructure/audit';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { NO_RECORDS_MESSAGE, parseImportFile, planFileImport } from './import-file';
import { ImportFileError } from './parsing/errors';

const MAX_RETURNED_ISSUE_COUNT = 1000;
const MAX_PREVIEW_RECORD_COUNT = 50;

async function parseUpload(upload: {
  recordType: ImportRecordType;
  fileBase64: string;
  encoding?: string;
}) {
  const file = { bytes: Buffer.from(upload.fileBase64, 'base64'), encoding: upload.encoding };
  try {
    return await parseImportFile(upload.recordType, file);
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    throw new ProblemError(422, 'invalid-import-file', error.message);
  }
}

function createImportResult({
  changes,
  issues,
}: {
  changes: ChangeCounts;
  issues: ImportIssue[];
}): ImportResult {
  return { changes, issueCount: issues.length, issues: issues.slice(0, MAX_RETURNED_ISSUE_COUNT) };
}

export function registerImportRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(importRoutes.previewImport, async ({ body }) => {
    const parsedFile = await parseUpload(body);
    const plan = await database.transaction((transaction) =>
      planFileImport(transaction, body, parsedFile),
    );
    return {
      ...createImportResult(plan),
      requiresForce: plan.rejectionReason !== null,
      records: plan.entries.slice(0, MAX_PREVIEW_RECORD_COUNT).map(({ record }) => record),
    };
  });

  router.registerRoute(importRoutes.applyImport, async ({ body, caller }) => {
    const parsedFile = await parseUpload(body);
    return database.transaction(async (transaction) => {
      const plan = await planFileImport(transaction, body, parsedFile);
      if (plan.entries.length === 0)
        throw new ProblemError(422, 'invalid-import-file', NO_RECORDS_MESSAGE);
      if (plan.rejectionReason && !body.force)
        throw new ProblemError(409, 'force-required', plan.rejectionReason);
      await plan.applyChanges(formatTimestamp(clock.getTimeMs()));
      await recordAuditEntry(
        transaction,
        {
          actorId: caller.id,
          action: 'import.apply',
          targetId: body.sourceName,
          details: { recordType: body.recordType, ...plan.changes },
        },
        clock,
      );
      return createImportResult(plan);
    });
  });
}
