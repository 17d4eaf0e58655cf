import { randomUUID } from 'expo-crypto';

import { createLifecycleService } from './lifecycle';
import { getServerOrigin } from './server-origin';
import type { DeviceServices } from './services';
import { createKeyValueStore } from './storage/key-value-store';
import { secretStore } from './storage/secret-store';

export function createDeviceServices(serverOrigin: string = getServerOrigin()): DeviceServices {
  return {
    serverOrigin,
    generateId: randomUUID,
    lifecycle: createLifecycleService(),
    secrets: secretStore,
    storage: createKeyValueStore(),
  };
}
