import type { ApiClientOptions } from '@guide/core/api';
import type { Clock } from '@guide/core/time';
import type { DatabaseDriver } from '@guide/replica/sqlite';
import type { ApplicationInfo } from './application/application-info';
import type { AlertPlayer } from './audio/alert-player';
import type { Cipher } from './cipher/cipher';
import type { BundledDataset } from './dataset/bundled-dataset';
import type { MapStorage } from './dataset/map-storage';
import type { DeviceState } from './device/device-state';
import type { DeviceDiagnostics } from './diagnostics/device-diagnostics';
import type { DocumentExchange } from './documents/document-exchange';
import type { Haptics } from './haptics/haptics';
import type { LinkOpener } from './links/link-opener';
import type { LocationProvider } from './location/location-provider';
import type { NotificationScheduler } from './notifications/notification-scheduler';
import type { PushGateway } from './notifications/push-gateway';
import type { PhotoPicker } from './photos/photo-picker';
import type { ImageScanner } from './scanner/image-scanner';
import type { ScreenController } from './screen/screen-controller';
import type { SecureStorage } from './secure-storage/secure-storage';
import type { ShortcutMenu } from './shortcuts/shortcut-menu';
import type { SmsGateway } from './sms/sms-gateway';

/** Everything that the runtime needs from a device. Each entry point passes its own set. */
export interface PlatformServices {
  /** The server's origin. */
  apiUrl: string;
  fetch: ApiClientOptions['fetch'];
  clock: Clock;
  createUuid: () => string;
  /** Receives the errors of work that no caller awaits. */
  reportError: (error: unknown) => void;
  application: ApplicationInfo;
  audio: AlertPlayer;
  cipher: Cipher;
  databases: DatabaseDriver;
  dataset: BundledDataset;
  device: DeviceState;
  diagnostics: DeviceDiagnostics;
  documents: DocumentExchange;
  imageScanner: ImageScanner;
  haptics: Haptics;
  links: LinkOpener;
  location: LocationProvider;
  mapStorage: MapStorage;
  notifications: NotificationScheduler;
  photos: PhotoPicker;
  push: PushGateway;
  screen: ScreenController;
  secureStorage: SecureStorage;
  shortcuts: ShortcutMenu;
  sms: SmsGateway;
}
