import type { LocationFix } from '@guide/core/geo';
import type { PermissionStatus } from '../permission-status';
import type { Unsubscribe } from '../subscription';

/** `disabled`: Location is switched off for the whole phone. No event reports that switch. */
export type LocationPermission = PermissionStatus | 'approximate' | 'disabled';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Asks the user to switch Location on. It also resolves if they decline. */
  requestLocationServices(): Promise<void>;
  /** Delivers fixes only while the app is in the foreground. */
  watchLocation(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  /**
   * Sets the receiver of drive updates. Call it while the entry point loads: the system can start
   * the process for one batch, without any screen.
   */
  defineDriveTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /**
   * Starts updates that continue in the background, with `notification` on Android. Rejects unless
   * the app is in the foreground. Updates that start while Location is off need another start.
   */
  startDriveUpdates(notification: { title: string; body: string }): Promise<void>;
  stopDriveUpdates(): Promise<void>;
  /** The registration outlives the process. */
  hasDriveUpdates(): Promise<boolean>;
}
