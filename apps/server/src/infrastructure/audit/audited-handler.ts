import type { ServerContext } from '../../server-module';
import type { Transaction } from '../database';
import type { Caller } from '../http';
import { recordAuditEntry, type NewAuditEntry } from './audit-log';

/** A moderator's request to change the record `params.id`. */
export type ModeratorRequest<TInput = unknown> = TInput & {
  caller: Caller;
  params: { id: string };
};

/** Resolves to the content of its audit entry. */
export type ModeratorAction<TRequest> = (
  transaction: Transaction,
  request: TRequest,
  context: ServerContext,
) => Promise<Pick<NewAuditEntry, 'action' | 'reason' | 'details'>>;

/** Returns a route handler that runs `applyAction` and audits it, in one transaction. */
export function createAuditedHandler<TRequest extends ModeratorRequest>(
  applyAction: ModeratorAction<TRequest>,
  context: ServerContext,
) {
  return (request: TRequest) =>
    context.database.transaction(async (transaction) => {
      const result = await applyAction(transaction, request, context);
      const entry = { ...result, actorId: request.caller.id, targetId: request.params.id };
      await recordAuditEntry(transaction, entry, context.clock);
    });
}
