import { Linking, Platform, Share } from 'react-native';
import type { LinkOpener } from './link-opener';

/** Members supply links, and any other scheme could start an action in another app. */
const ALLOWED_URL_PATTERN = /^(https?|tel|mailto):/i;

export function createExpoLinkOpener(): LinkOpener {
  return {
    async openUrl(url) {
      if (!ALLOWED_URL_PATTERN.test(url)) {
        throw new RangeError(`url must use http, https, tel or mailto, received "${url}"`);
      }
      await Linking.openURL(url);
    },
    async openNavigation({ lat, lon }, travelMode) {
      const mode = travelMode === 'walking' ? 'w' : 'd';
      if (Platform.OS === 'ios') {
        await Linking.openURL(`https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${mode}`);
        return;
      }
      // Every Android map app handles `geo:`, which cannot carry the travel mode.
      await Linking.openURL(`google.navigation:q=${lat},${lon}&mode=${mode}`).catch(() =>
        Linking.openURL(`geo:${lat},${lon}?q=${lat},${lon}`),
      );
    },
    openAppSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
