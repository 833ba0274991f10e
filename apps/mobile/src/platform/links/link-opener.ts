import type { NavigationRequest, NavigatorId } from './navigators';

/** Each method rejects when no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  /** Lists the installed navigation apps, in display order. */
  listNavigators(): Promise<NavigatorId[]>;
  /** Moves the app to the background. */
  openNavigation(navigatorId: NavigatorId, request: NavigationRequest): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
