import { type Coordinates, formatAge, joinMetadata, type Member, type Position } from '@waypact/core';
import { useStore } from 'zustand';

import { usePlans } from '@/api/plans';
import { useAccount, useAccountModule, useIsOffline } from '@/auth/hooks';
import { useCurrentTime } from '@/components/use-current-time';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { alertModule } from '@/sync/group-trips/alert-module';
import type { IncomingAlert } from '@/sync/group-trips/alert-state';
import { positionModule } from '@/sync/group-trips/position-module';
import { HEARTBEAT_INTERVAL_MS } from '@/sync/group-trips/position-reporter';

/** Where another member was last known to be. */
export interface MemberLocation {
  planId: string;
  member: Member;
  coordinates: Coordinates;
  fixAgeMs: number;
  /** The age of the fix, preceded by "offline" after missed heartbeats. */
  statusLabel: string;
  isOffline: boolean;
  hasOpenSos: boolean;
  /** Null once the member has finished; undefined if they share no position. */
  nextCheckpointId?: string | null;
}

/** Two missed heartbeats, and time for the second to arrive. */
const OFFLINE_THRESHOLD_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const AGE_REFRESH_INTERVAL_MS = 10_000;

/** An SOS carries a position too, which is the only one for a member who is not sharing. */
function selectLatestFix(
  position?: Position,
  alert?: IncomingAlert,
): Pick<Position, 'lat' | 'lon' | 'recordedAt'> | undefined {
  if (!alert?.recordedAt || (position && position.recordedAt >= alert.recordedAt)) return position;
  return { lat: alert.lat!, lon: alert.lon!, recordedAt: alert.recordedAt };
}

/** Returns the server's time in epoch milliseconds, updated often enough for an age in minutes. */
export function useServerTime(): number {
  const clockOffsetMs = useStore(useAccountModule(positionModule), (state) => state.clockOffsetMs);
  return useCurrentTime(AGE_REFRESH_INTERVAL_MS) + clockOffsetMs;
}

/** Without `planId`, covers every active plan, and the senders of open SOS alerts in ended ones. */
export function useMemberLocations(planId?: string): MemberLocation[] {
  const { userId } = useAccount();
  const plans = usePlans();
  const { maskUser } = useHiddenContent();
  const positionsByPlanId = useStore(useAccountModule(positionModule), (state) => state.positionsByPlanId);
  const incomingAlerts = useStore(useAccountModule(alertModule).store, (state) => state.incomingAlerts);
  // A device without a connection misses every heartbeat, which says nothing about the others.
  const canReceiveHeartbeats = !useIsOffline();
  const serverTime = useServerTime();

  return plans
    .filter(({ id, status }) => (planId ? id === planId : status !== 'draft'))
    .flatMap((plan) =>
      plan.members.flatMap((member) => {
        const position = positionsByPlanId[plan.id]?.find((candidate) => candidate.userId === member.userId);
        const alert = incomingAlerts.findLast(
          (candidate) => candidate.planId === plan.id && candidate.senderId === member.userId,
        );
        const fix = selectLatestFix(position, alert);
        if (!fix || member.userId === userId || (!planId && plan.status === 'ended' && !alert)) return [];
        const fixAgeMs = serverTime - Date.parse(fix.recordedAt);
        const isOffline =
          canReceiveHeartbeats &&
          plan.status === 'active' &&
          position !== undefined &&
          Math.min(fixAgeMs, serverTime - Date.parse(position.updatedAt)) > OFFLINE_THRESHOLD_MS;
        return {
          planId: plan.id,
          member: maskUser(member),
          coordinates: { lat: fix.lat, lon: fix.lon },
          fixAgeMs,
          statusLabel: joinMetadata(isOffline && 'offline', formatAge(fixAgeMs)),
          isOffline,
          hasOpenSos: alert !== undefined,
          nextCheckpointId: position?.nextCheckpointId,
        };
      }),
    );
}
