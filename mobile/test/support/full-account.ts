import { expect, onTestFinished } from 'vitest';

import { ACCOUNT_MODULES } from '@/account-modules';
import { SessionController } from '@/auth/session-controller';
import { PreferencesController } from '@/platform/preferences';

import { createFakeLocationSource } from './fake-location';
import { createMemoryImageServices } from './memory-images';
import { createMemoryNotifications } from './memory-notifications';
import { createMemoryServices } from './memory-services';
import { createMemoryTileService } from './memory-tiles';

/** Starts every account module on a device that holds the given secrets, key-value entries and images. */
export async function restoreFullAccount(serverOrigin: string, { secrets, entries, images }) {
  const storedEntries = new Map();
  const services = {
    ...createMemoryServices(serverOrigin, storedEntries),
    ...createMemoryImageServices(),
    location: createFakeLocationSource(),
    notifications: createMemoryNotifications(),
    openTileStore: createMemoryTileService(),
  };
  await services.storage.writeValues(entries);
  for (const [key, secret] of Object.entries(secrets)) await services.secrets.setSecret(key, secret);
  for (const [path, uri] of Object.entries(images)) await services.imageStore.writeImage(path, uri);

  const { store } = new SessionController(services, new PreferencesController(services.storage), ACCOUNT_MODULES);
  await expect.poll(() => store.getState().restoreError ?? store.getState().isRestored).toBe(true);
  const { account } = store.getState();
  onTestFinished(() => account.close('suspended'));
  return { account, storedEntries };
}
