import { Linking, Platform, Share } from 'react-native';
import type { LinkOpener } from './link-opener';
import {
  createNavigationUrl,
  NAVIGATOR_IDS,
  NAVIGATOR_LINKS,
  type NavigatorId,
} from './navigators';

/** Members supply links, and any other scheme could start an action in another app. */
const ALLOWED_URL_PATTERN = /^(https?|tel|mailto):/i;

export function createExpoLinkOpener(): LinkOpener {
  const navigatorLinks = NAVIGATOR_LINKS[Platform.OS === 'ios' ? 'ios' : 'android'];

  async function isInstalled(navigatorId: NavigatorId): Promise<boolean> {
    const link = navigatorLinks[navigatorId];
    return link !== undefined && (await Linking.canOpenURL(link.probeUrl));
  }

  return {
    async openUrl(url) {
      if (!ALLOWED_URL_PATTERN.test(url)) {
        throw new RangeError(`url must use http, https, tel or mailto, received "${url}"`);
      }
      await Linking.openURL(url);
    },
    async listNavigators() {
      const areInstalled = await Promise.all(NAVIGATOR_IDS.map(isInstalled));
      return NAVIGATOR_IDS.filter((_, index) => areInstalled[index]);
    },
    async openNavigation(navigatorId, request) {
      const link = navigatorLinks[navigatorId];
      if (!link) throw new RangeError(`navigatorId "${navigatorId}" has no ${Platform.OS} link`);
      await Linking.openURL(createNavigationUrl(link, request));
    },
    openAppSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
