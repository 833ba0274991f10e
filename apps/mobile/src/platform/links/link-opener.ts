import type { Coordinates } from '@guide/core/geo';

/** Each method rejects when no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openNavigation(destination: Coordinates, travelMode: 'driving' | 'walking'): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
