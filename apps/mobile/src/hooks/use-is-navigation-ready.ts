import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';

/** The global router rejects calls during the first render of a cold start. */
export function useIsNavigationReady(): boolean {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    setIsReady(navigation.isReady());
    return navigation.addListener('ready', () => setIsReady(true));
  }, [navigation]);
  return isReady;
}
