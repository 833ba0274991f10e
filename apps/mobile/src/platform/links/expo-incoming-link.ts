import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * Returns the link for expo-router to open. If Android has killed an app that is still in Recents,
 * it restores the activity with its old intent, and React Native drops the new one. expo-linking
 * keeps the newest link.
 */
export function resolveIncomingLink({ path, initial }: { path: string; initial: boolean }): string {
  if (Platform.OS !== 'android') return path;
  const newestLink = initial ? getLinkingURL() : null;
  // The process can outlive its activity, and the next activity must not open this link again.
  clearInitialURL();
  return newestLink ?? path;
}
