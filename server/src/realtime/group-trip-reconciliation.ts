import type { Database } from '../db/client';
import { type PlanDeliveryState, readGroupTripStates } from '../db/delivery-reads';
import type { PlanCursor } from './cursors';
import type { RealtimeHub } from './hub';

/** True if the socket of `cursor` may lack a position, a removal or an alert. */
export function isGroupTripLagging(cursor: PlanCursor, state: PlanDeliveryState): boolean {
  if (state.status === 'draft') return false;
  if (!cursor.hasReconciledAlerts || cursor.alertVersion < state.stateVersion) return true;
  let positionTimeSum = 0;
  for (const updatedAtMs of cursor.positionTimes.values()) positionTimeSum += updatedAtMs;
  return positionTimeSum !== state.positionTimeSum;
}

/** Emits the alerts, positions and removals that the sockets of the given cursors lack. */
export async function reconcileGroupTrips(
  hub: RealtimeHub,
  db: Database,
  cursorsByPlanId: Map<string, PlanCursor[]>,
): Promise<void> {
  if (cursorsByPlanId.size === 0) return;
  const ranges = [...cursorsByPlanId].map(([planId, cursors]) => ({
    planId,
    alertVersion: Math.min(...cursors.map(({ alertVersion }) => alertVersion)),
  }));
  // Copied before the query: a position that is sent during it may be absent from its snapshot without being removed.
  const sentTimesByPlanId = new Map(
    [...cursorsByPlanId].map(([planId, cursors]) => [
      planId,
      new Map(cursors.flatMap(({ positionTimes }) => [...positionTimes])),
    ]),
  );

  for (const { audience, alerts, positions } of await readGroupTripStates(db, JSON.stringify(ranges))) {
    const { planId, stateVersion } = audience;
    for (const alert of alerts) hub.emitPlanEvent(audience, `alert:${alert.kind}`, alert);
    const removedTimes = sentTimesByPlanId.get(planId)!;
    for (const position of positions) {
      removedTimes.delete(position.userId);
      hub.emitPlanEvent(audience, 'position:update', { ...position, planId });
    }
    for (const [userId, updatedAtMs] of removedTimes) {
      hub.emitPlanEvent(audience, 'position:removed', {
        planId,
        userId,
        updatedAt: new Date(updatedAtMs).toISOString(),
      });
    }
    for (const cursor of cursorsByPlanId.get(planId)!) {
      cursor.alertVersion = Math.max(cursor.alertVersion, stateVersion);
      cursor.hasReconciledAlerts = true;
    }
  }
}
