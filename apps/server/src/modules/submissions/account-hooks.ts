import { and, eq } from 'drizzle-orm';
import { anonymizeAuditTargets, eraseAuditReasons } from '../../infrastructure/audit';
import { isAnyOf } from '../../infrastructure/database';
import type { ServerModule } from '../../server-module';
import { IS_ROAD_REVIEW } from './road-reviews';
import { convertToSubmission, IS_PENDING } from './submissions';
import { submissions } from './tables';

export const accountHooks: ServerModule = {
  accountHookLock: 'submissions',
  async exportAccountData(userId, { database }) {
    const rows = await database.select().from(submissions).where(eq(submissions.authorId, userId));
    return { submissions: rows.map(convertToSubmission) };
  },
  async deleteAccountData(transaction, userId) {
    const isOwn = eq(submissions.authorId, userId);
    // Road reports are retained after their reporter's deletion, so their reviews stay pending.
    await transaction
      .update(submissions)
      .set({ authorId: null })
      .where(and(isOwn, IS_ROAD_REVIEW, IS_PENDING));
    const rows = await transaction.select().from(submissions).where(isOwn);
    await anonymizeAuditTargets(transaction, 'submission', rows);
    // The revocation of a claim is audited under its place, which is retained after the deletion.
    for (const { type, subjectId, reason } of rows) {
      if (type === 'claim' && subjectId && reason)
        await eraseAuditReasons(transaction, 'place', [{ id: subjectId }], reason);
    }
  },
  async withdrawContributions(transaction, { userIds, reason }) {
    await transaction
      .update(submissions)
      .set({ status: 'rejected', reason })
      .where(and(isAnyOf(submissions.authorId, userIds), IS_PENDING));
  },
};
