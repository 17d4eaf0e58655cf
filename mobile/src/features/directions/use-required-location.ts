import { useEffect } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { locationModule, type LocationState } from '@/sync/location/location-module';
import { useOwnLocation } from '@/sync/location/use-own-location';

/** The user's location, for a screen that depends on it: asks for the permission if the user has not decided yet. */
export function useRequiredLocation(): LocationState {
  const location = useAccountModule(locationModule);
  useEffect(() => void location.getCurrentFix(), [location]);
  return useOwnLocation();
}
