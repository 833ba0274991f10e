import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { AnnouncementResult } from './alert-player';
import type { AnnouncementOutput } from './queued-alert-player';

/** Android 8 introduced `AudioFocusRequest`. */
const MIN_API_LEVEL = 26;

interface NavigationAudioModule {
  playAnnouncement(text: string, languageTag: string): Promise<AnnouncementResult>;
  stopAnnouncement(): void;
}

/** Returns `null` unless the build links `optional-modules/navigation-audio`. */
export function findNavigationAudioOutput(): AnnouncementOutput | null {
  const nativeModule = requireOptionalNativeModule<NavigationAudioModule>('NavigationAudio');
  if (!nativeModule || Number(Platform.Version) < MIN_API_LEVEL) return null;
  return (text, language, signal) => {
    signal.addEventListener('abort', () => nativeModule.stopAnnouncement());
    return nativeModule.playAnnouncement(text, language);
  };
}
