import { randomUUID } from 'expo-crypto';

import { getBatteryStatus } from './battery';
import { createFileService } from './files/file-service';
import { headUnitService } from './head-unit/head-unit-service';
import { imageService } from './images/image-service';
import { createImageStore } from './images/image-store';
import { createLifecycleService } from './lifecycle';
import { linkSharing } from './link-sharing/link-sharing';
import { locationSource } from './location/location-source';
import { createNotificationService } from './notifications/notification-service';
import { passkeyService } from './passkeys/passkey-service';
import { qrScanner } from './qr-scanner/qr-scanner';
import { getServerOrigin } from './server-origin';
import type { DeviceServices } from './services';
import { createKeyValueStore } from './storage/key-value-store';
import { secretStore } from './storage/secret-store';
import { openTileStore } from './tiles/tile-store';

export function createDeviceServices(): DeviceServices {
  return {
    serverOrigin: getServerOrigin(),
    files: createFileService(),
    generateId: randomUUID,
    getBatteryStatus,
    headUnit: headUnitService,
    images: imageService,
    imageStore: createImageStore(),
    lifecycle: createLifecycleService(),
    linkSharing,
    location: locationSource,
    notifications: createNotificationService(),
    openTileStore,
    passkeys: passkeyService,
    qrScanner,
    secrets: secretStore,
    storage: createKeyValueStore(),
  };
}
