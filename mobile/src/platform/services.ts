import { createContext, use } from 'react';

import type { getBatteryStatus } from './battery';
import type { FileService } from './files/types';
import type { HeadUnitService } from './head-unit/types';
import type { ImageService, ImageStore } from './images/types';
import type { LifecycleService } from './lifecycle-types';
import type { LinkSharingService } from './link-sharing/types';
import type { LocationSource } from './location/types';
import type { NotificationService } from './notifications/types';
import type { PasskeyService } from './passkeys/types';
import type { QrScannerService } from './qr-scanner/types';
import type { KeyValueStore, SecretStore } from './storage/types';
import type { TileStore } from './tiles/types';

/** The device, as an entry point hands it to `registerApp`. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  serverOrigin: string;
  files: FileService;
  generateId(): string;
  getBatteryStatus: typeof getBatteryStatus;
  /** Undefined in a browser. */
  headUnit?: HeadUnitService;
  images: ImageService;
  imageStore: ImageStore;
  lifecycle: LifecycleService;
  linkSharing: LinkSharingService;
  location: LocationSource;
  notifications: NotificationService;
  openTileStore(userId: string): TileStore;
  passkeys: PasskeyService;
  qrScanner: QrScannerService;
  secrets: SecretStore;
  storage: KeyValueStore;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return use(ServicesContext)!;
}
