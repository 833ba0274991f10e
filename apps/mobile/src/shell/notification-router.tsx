import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { useIsNavigationReady } from '../hooks/use-is-navigation-ready';
import { useRuntime } from '../hooks/use-runtime';

/** Navigates to the route of each notification that the user taps, once navigation is ready. */
export function NotificationRouter({ children }: PropsWithChildren) {
  const { platform, sync } = useRuntime();
  const queryClient = useQueryClient();
  const isReady = useIsNavigationReady();

  useEffect(() => {
    if (!isReady) return;
    return platform.notifications.addResponseListener((path) => {
      // The notification announces a change, and its screen may already be mounted with stale data.
      void queryClient.invalidateQueries();
      void sync.runAllTasks();
      router.navigate(path);
    });
  }, [isReady, platform, queryClient, sync]);

  return children;
}
