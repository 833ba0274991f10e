import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useRuntime } from '../hooks/use-runtime';

/** Navigates to the route of each notification that the user taps, once navigation is ready. */
export function NotificationRouter({ children }: PropsWithChildren) {
  const { platform, sync } = useRuntime();
  const queryClient = useQueryClient();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(() => navigation.isReady());

  useEffect(() => {
    if (!isReady) return navigation.addListener('ready', () => setIsReady(true));
    return platform.notifications.addResponseListener((path) => {
      // The notification announces a change, and its screen may already be mounted with stale data.
      void queryClient.invalidateQueries();
      void sync.runAllTasks();
      router.navigate(path);
    });
  }, [isReady, navigation, platform, queryClient, sync]);

  return children;
}
