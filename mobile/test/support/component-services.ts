import { createFakeLocationSource } from './fake-location';
import { createMemoryImageServices } from './memory-images';
import { createMemoryNotifications } from './memory-notifications';
import { createMemoryServices } from './memory-services';
import { createMemoryTileService } from './memory-tiles';

/** A test double for every member of `DeviceServices`. */
export function createComponentServices() {
  return {
    ...createMemoryServices('http://localhost'),
    ...createMemoryImageServices(),
    files: {
      pickFile: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => {}),
      shareRemoteFile: jest.fn(async () => {}),
      saveMedia: jest.fn(async () => 'saved'),
      createTemporaryFile: ({ name }) => ({ uri: `file:///cache/${name}`, deleteFile() {} }),
    },
    getBatteryStatus: async () => ({ level: 0.82, isCharging: false }),
    linkSharing: { shareLink: async () => 'share-sheet' },
    location: createFakeLocationSource(),
    notifications: createMemoryNotifications(),
    openTileStore: createMemoryTileService(),
    passkeys: {
      deviceName: 'Test phone',
      isSupported: () => true,
      createCredential: jest.fn(async () => ({ id: 'credential-id' })),
      getCredential: jest.fn(async () => ({ id: 'credential-id' })),
    },
    qrScanner: { prepareScanner: async () => 'granted' },
  };
}
