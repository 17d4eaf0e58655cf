import { joinMetadata } from '@waypact/core';
import { useStore } from 'zustand';

import { usePlans } from '@/api/plans';
import { useProfile } from '@/api/profile';
import { useAccountModule, useIsOffline } from '@/auth/hooks';
import type { MapMarker } from '@/components/map/types';
import { isSharingPosition, participationModule } from '@/sync/group-trips/participation-module';
import { locationModule } from '@/sync/location/location-module';

import { MemberPin, type MemberPinProps } from './member-pin';
import { useMemberLocations } from './use-member-locations';

/** Above the checkpoints. Only an SOS covers the user's own position. */
const Z_INDEX = { member: 4, sos: 7 };

function createMemberMarker(coordinates: MapMarker['coordinates'], pinProps: MemberPinProps): MapMarker {
  const { userId, name, statusLabel, hasOpenSos } = pinProps;
  return {
    id: `member/${userId}`,
    coordinates,
    label: joinMetadata(name, hasOpenSos && 'SOS', statusLabel),
    content: <MemberPin {...pinProps} />,
    zIndex: hasOpenSos ? Z_INDEX.sos : Z_INDEX.member,
  };
}

/** The user has a pin only while the position that they share cannot be sent. */
function useOfflineMarkers(planId?: string): MapMarker[] {
  const { id: userId, displayName, avatarUrl } = useProfile();
  const participations = useStore(useAccountModule(participationModule).store);
  const isSharing = usePlans().some(
    (plan) => (!planId || plan.id === planId) && isSharingPosition(plan, participations[plan.id]),
  );
  const isShown = useIsOffline() && isSharing;
  const fix = useStore(useAccountModule(locationModule).store, (state) => (isShown ? state.fix : undefined));
  const pinProps = {
    userId,
    displayName,
    avatarUrl,
    name: 'You',
    statusLabel: 'offline',
    isOffline: true,
    hasOpenSos: false,
  };
  return fix ? [createMemberMarker({ lat: fix.lat, lon: fix.lon }, pinProps)] : [];
}

/** Returns the members' pins for one plan, or without `planId` for every active plan. */
export function useMemberMarkers(planId?: string): MapMarker[] {
  const offlineMarkers = useOfflineMarkers(planId);
  const locations = useMemberLocations(planId);
  const markerByUserId = new Map<string, MapMarker>();
  for (const { member, coordinates, statusLabel, isOffline, hasOpenSos } of locations) {
    const { userId, displayName, avatarUrl } = member;
    // A member of two plans has one pin: the one with an SOS, or else one that is live.
    const existingMarker = markerByUserId.get(userId);
    if (existingMarker && !hasOpenSos && (isOffline || existingMarker.zIndex === Z_INDEX.sos)) continue;
    const pinProps = { userId, displayName, avatarUrl, name: displayName, statusLabel, isOffline, hasOpenSos };
    markerByUserId.set(userId, createMemberMarker(coordinates, pinProps));
  }
  return [...markerByUserId.values(), ...offlineMarkers];
}
