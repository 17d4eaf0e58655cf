import { computeDistanceM, type Coordinates, formatDistance } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import { usePreference } from '@/platform/preferences';
import { locationModule } from '@/sync/location/location-module';

/** `1.2 km away`, in a straight line. Undefined while either position is unknown. */
export function useDistanceLabel(coordinates: Coordinates | undefined): string | undefined {
  const [units] = usePreference('units');
  return useStore(
    useAccountModule(locationModule).store,
    ({ fix }) => fix && coordinates && `${formatDistance(computeDistanceM(fix, coordinates), units)} away`,
  );
}
