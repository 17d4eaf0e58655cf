import type { Alert } from '@waypact/core';

import { createBatcher } from '../db/batcher';
import type { Database } from '../db/client';
import { getDeliveryAudience, readDeliveryStatesByPlan } from '../db/delivery-reads';
import type { PlanCursor } from '../realtime/cursors';
import { reconcileGroupTrips } from '../realtime/group-trip-reconciliation';
import type { RealtimeHub } from '../realtime/hub';

export interface PushGateway {
  /** Announces that the device `token` is reachable, which delivers the open SOS alerts that it has missed. */
  register(token: string): Promise<void>;
  /** Delivers a committed alert to the devices of the plan's members. */
  send(planId: string, alert: Alert): Promise<void>;
}

/** Delivers over the devices' own sockets, and each device raises the notification. A token is a socket ID. */
export class ConnectionPushGateway implements PushGateway {
  // Batched, because every device reconnects at once after a restart.
  private readonly registerInBatch = createBatcher<string, void>(async (tokens) => {
    await this.sendMissedEvents(tokens);
    return [];
  });

  constructor(
    private readonly hub: RealtimeHub,
    private readonly db: Database,
  ) {}

  register(token: string): Promise<void> {
    return this.registerInBatch(token);
  }

  async send(planId: string, alert: Alert): Promise<void> {
    // Read after the alert's COMMIT, so the audience holds nobody who was removed before it.
    const [state] = await readDeliveryStatesByPlan(this.db, [planId]);
    if (state) this.hub.publishPlanEvent(getDeliveryAudience(state), `alert:${alert.kind}`, alert);
  }

  private sendMissedEvents(socketIds: string[]): Promise<void> {
    const cursorsByPlanId = new Map<string, PlanCursor[]>();
    for (const socketId of socketIds) {
      for (const [planId, cursor] of this.hub.io.sockets.sockets.get(socketId)?.data.cursors ?? []) {
        if (!cursor.isMember || cursor.status === 'draft') continue;
        cursorsByPlanId.set(planId, [...(cursorsByPlanId.get(planId) ?? []), cursor]);
      }
    }
    return reconcileGroupTrips(this.hub, this.db, cursorsByPlanId);
  }
}
