import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { Submission } from '@guide/core/submissions';
import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePolledQuery } from '../../hooks/use-polled-query';
import { useRuntime } from '../../hooks/use-runtime';
import { useSubmissionService } from './context';
import { applySubmissionChange, mergeSubmissions } from './own-submission';

const queryKey = ['own-submissions'];

/**
 * Writes each acknowledged submission and withdrawal to the cached list, which would otherwise miss
 * it until a later request succeeds. The root layout calls it, since uploads end on any screen.
 */
export function useSubmissionCacheUpdates(): void {
  const service = useSubmissionService();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      service.addChangeListener(async (change) => {
        // A request that is already running may have been answered before the change.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<Submission[]>(queryKey, (submissions = []) =>
          applySubmissionChange(submissions, change),
        );
        void queryClient.invalidateQueries({ queryKey });
      }),
    [queryClient, service],
  );
}

/** `submissions` includes the queued ones even when `query` has no data. */
export function useOwnSubmissions() {
  const { publicData, sync } = useRuntime();
  const service = useSubmissionService();
  const queryClient = useQueryClient();
  const queueState = useStore(service.store);
  const query = usePolledQuery(
    queryKey,
    async (api) => (await api.request(submissionRoutes.listSubmissions, {})).submissions,
  );

  // An author who sees an approval expects to see its result without waiting for another poll.
  const approvedCount = query.data?.filter(({ status }) => status === 'approved').length;
  useEffect(() => {
    if (!approvedCount) return;
    void sync.runTask(publicData.places.synchronizeData);
    void queryClient.refetchQueries(
      { type: 'active', predicate: (otherQuery) => !matchQuery({ queryKey }, otherQuery) },
      { cancelRefetch: false },
    );
  }, [approvedCount, publicData, queryClient, sync]);

  return { query, submissions: mergeSubmissions(query.data ?? [], queueState) };
}
