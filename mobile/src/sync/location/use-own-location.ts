import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import type { LocationPermission } from '@/platform/location/types';

import { locationModule, type LocationState } from './location-module';

interface OwnLocation extends LocationState {
  requestPermission(): Promise<LocationPermission>;
}

/** Follows the device's position while the caller is mounted and `isEnabled`. Never prompts by itself. */
export function useOwnLocation(isEnabled = true): OwnLocation {
  const controller = useAccountModule(locationModule);
  useEffect(() => (isEnabled ? controller.acquireLocation('foreground') : undefined), [controller, isEnabled]);
  return { ...useStore(controller.store), requestPermission: () => controller.requestPermission('foreground') };
}
