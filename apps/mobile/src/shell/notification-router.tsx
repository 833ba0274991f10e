import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useRuntime } from '../hooks/use-runtime';

/** Opens the route of each notification that the user taps, once navigation is ready. */
export function NotificationRouter({ children }: PropsWithChildren) {
  const { notifications } = useRuntime().platform;
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(() => navigation.isReady());

  useEffect(() => {
    if (!isReady) return navigation.addListener('ready', () => setIsReady(true));
    return notifications.addResponseListener((path) => router.navigate(path));
  }, [isReady, navigation, notifications]);

  return children;
}
