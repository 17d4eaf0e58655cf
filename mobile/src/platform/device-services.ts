import { randomUUID } from 'expo-crypto';

import { createLifecycleService } from './lifecycle';
import { createSyncServices } from './registry/sync';
import { createEditorServices } from './registry/editor';
import { createPeopleServices } from './registry/people';
import { createMapServices } from './registry/map';
import { createTripsServices } from './registry/trips';
import { createGroupServices } from './registry/group';
import { createAccountServices } from './registry/account';
import { getServerOrigin } from './server-origin';
import type { DeviceServices } from './services';
import { createKeyValueStore } from './storage/key-value-store';
import { secretStore } from './storage/secret-store';

export function createDeviceServices(serverOrigin: string = getServerOrigin()): DeviceServices {
  return {
    ...createSyncServices(),
    ...createEditorServices(),
    ...createPeopleServices(),
    ...createMapServices(),
    ...createTripsServices(),
    ...createGroupServices(),
    ...createAccountServices(),
    serverOrigin,
    generateId: randomUUID,
    lifecycle: createLifecycleService(),
    secrets: secretStore,
    storage: createKeyValueStore(),
  };
}
