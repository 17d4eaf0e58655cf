import { createContext, use } from 'react';

import type { LifecycleService } from './lifecycle-types';
import type { KeyValueStore, SecretStore } from './storage/types';

/** The device, as an entry point hands it to `registerApp`. */
export interface DeviceServices {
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
