import { submissionRoutes } from '@guide/core/moderation';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { mergeSubmissions } from './own-submission';
import { usePolledQuery } from './use-polled-query';

export const SUBMISSIONS_QUERY_KEY = ['own-submissions'];

/** `submissions` includes the queued ones even when `query` has no data. */
export function useOwnSubmissions() {
  const { publicData, submissions: service, sync } = useRuntime();
  const queryClient = useQueryClient();
  const entries = useStore(service.store, (state) => state.entries);
  const query = usePolledQuery(SUBMISSIONS_QUERY_KEY, (api) =>
    api.request(submissionRoutes.listSubmissions, {}),
  );

  useEffect(
    () =>
      service.addUploadListener(async () => {
        // A request that is already running may have been answered before the upload.
        await queryClient.cancelQueries({ queryKey: SUBMISSIONS_QUERY_KEY });
        await queryClient.invalidateQueries({ queryKey: SUBMISSIONS_QUERY_KEY });
      }),
    [queryClient, service],
  );

  // An author who sees an approval expects to see its result, which the replicas poll less often.
  const approvedCount = query.data?.submissions.filter(
    ({ status }) => status === 'approved',
  ).length;
  useEffect(() => {
    if (!approvedCount) return;
    void sync.runTask(publicData.places.synchronize);
    void sync.runTask(publicData.promotions.synchronize);
  }, [approvedCount, publicData, sync]);

  return { query, submissions: mergeSubmissions(query.data?.submissions ?? [], entries) };
}
