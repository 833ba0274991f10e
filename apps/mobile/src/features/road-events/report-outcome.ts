import type { classifyReportResponse } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import type { Unsubscribe } from '../../platform/subscription';

/** A driver who sees no response for longer would report again. */
const OUTCOME_TIMEOUT_MS = 3 * SECOND_MS;

/** The outcome of an accepted report, or why a report is still in the outbox. */
export type ReportOutcome =
  | ReturnType<typeof classifyReportResponse>
  | 'rejected'
  | 'awaitingSignIn'
  | 'queued'
  | 'queuedUntilUpdate'
  | 'delayed';

/** Calls `findOutcome` now and after each change of `stores`, until it has one or the timeout passes. */
export function waitForOutcome(
  findOutcome: () => ReportOutcome | undefined,
  stores: { subscribe: (listener: () => void) => Unsubscribe }[],
): Promise<ReportOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleOutcome('delayed'), OUTCOME_TIMEOUT_MS);
    const subscriptions = stores.map((store) =>
      store.subscribe(() => settleOutcome(findOutcome())),
    );
    settleOutcome(findOutcome());

    function settleOutcome(outcome: ReportOutcome | undefined): void {
      if (!outcome) return;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(outcome);
    }
  });
}
