import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePolledQuery } from '../../hooks/use-polled-query';
import { useRuntime } from '../../hooks/use-runtime';
import { useSubmissionService } from './context';

const queryKey = ['own-submissions'];

/** `submissions` comes from the device, and `query` is the state of its download. */
export function useOwnSubmissions() {
  const { publicData, sync } = useRuntime();
  const service = useSubmissionService();
  const queryClient = useQueryClient();
  const submissions = useStore(service.store, (state) => state.submissions);
  const query = usePolledQuery(queryKey, () => service.synchronizeData().then(() => null));

  // An author who sees an approval expects to see its result without waiting for another poll.
  const approvedCount = submissions.filter(({ status }) => status === 'approved').length;
  useEffect(() => {
    if (!approvedCount) return;
    void sync.runTask(publicData.places.synchronizeData);
    void queryClient.refetchQueries(
      { type: 'active', predicate: (otherQuery) => !matchQuery({ queryKey }, otherQuery) },
      { cancelRefetch: false },
    );
  }, [approvedCount, publicData, queryClient, sync]);

  return { query, submissions };
}
