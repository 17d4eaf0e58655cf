import { createCheckpointMarker, createOwnPositionMarker } from '@/components/map/markers';
import type { MapLine, MapMarker } from '@/components/map/types';
import { useMemberMarkers } from '@/features/member-markers/use-member-markers';
import type { TripViewState } from '@/sync/group-trips/trip-view-model';

/** The checkpoints, the members, and the user's position and route. */
export function useTripMapContent(
  planId: string,
  { plan, passedCheckpointIds, nextCheckpoint, fix, guidance }: TripViewState,
): { markers: MapMarker[]; lines: MapLine[] } {
  const memberMarkers = useMemberMarkers(planId);
  const checkpointMarkers = (plan?.checkpoints ?? []).map((checkpoint, index) => {
    const state = passedCheckpointIds.includes(checkpoint.id) ? 'reached' : 'upcoming';
    return createCheckpointMarker(checkpoint, index, { state: checkpoint === nextCheckpoint ? 'selected' : state });
  });
  return {
    markers: [...checkpointMarkers, ...memberMarkers, ...(fix ? [createOwnPositionMarker(fix)] : [])],
    lines: guidance.route ? [{ id: 'route', kind: 'route', points: guidance.route.points }] : [],
  };
}
