import type { Coordinates, TravelMode } from '@waypact/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import { useOwnLocation } from '@/sync/location/use-own-location';
import { type GuidanceState, RouteFollower } from '@/sync/routes/route-follower';

/** Guides from the user's position to `destination` while the component is mounted. */
export function useGuidance({
  destination,
  mode,
}: {
  destination: Coordinates | undefined;
  mode: TravelMode;
}): GuidanceState {
  const account = useAccount();
  const [follower] = useState(() => new RouteFollower(account));
  const { fix } = useOwnLocation();

  useEffect(() => {
    if (fix) follower.updatePosition(fix);
  }, [follower, fix]);
  useEffect(() => follower.setTarget(destination && { destination, mode }), [follower, destination, mode]);
  useEffect(() => () => follower.setTarget(undefined), [follower]);

  return useStore(follower.store);
}
