import { createContext, use } from 'react';

import type { LifecycleService } from './lifecycle-types';
import type { SyncServices } from './registry/sync';
import type { EditorServices } from './registry/editor';
import type { PeopleServices } from './registry/people';
import type { MapServices } from './registry/map';
import type { TripsServices } from './registry/trips';
import type { GroupServices } from './registry/group';
import type { AccountServices } from './registry/account';
import type { KeyValueStore, SecretStore } from './storage/types';

/** The device, as an entry point hands it to `registerApp`. */
export interface DeviceServices
  extends SyncServices, EditorServices, PeopleServices, MapServices, TripsServices, GroupServices, AccountServices {
  /** The server's origin, without a trailing slash. */
  serverOrigin: string;
  generateId(): string;
  lifecycle: LifecycleService;
  secrets: SecretStore;
  storage: KeyValueStore;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return use(ServicesContext)!;
}
