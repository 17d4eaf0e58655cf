import { type Coordinates, GROUP_TRIP_RETENTION_MS, type Plan } from '@waypact/core';
import { clamp, subMilliseconds } from 'date-fns';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { PlanSnapshot } from '../db/plan-snapshots';
import { alerts, livePositions } from '../db/schema/group-trips';
import { memberships, plans } from '../db/schema/plans';
import { ApiError } from '../errors';
import { closePendingInvitations } from './invitation-states';
import { matchMembership } from './members';
import {
  assertPlanNotEnded,
  getPlanAudience,
  lockAuthorizedPlan,
  lockPlans,
  type PlanCaller,
  type PlanTransaction,
  serializePlan,
} from './plan-access';

/** A time in the future would outrank every later report, so it becomes `serverTime`. */
export function clampDeviceTime(deviceTime: string, serverTime: Date): Date {
  return clamp(deviceTime, { start: 0, end: serverTime });
}

export function assertPlanActive({ status }: PlanSnapshot): void {
  if (status !== 'active') throw new ApiError('plan_not_active', `plan has status=${status}`);
}

export function acknowledgeWarning(context: ServerContext, caller: PlanCaller): Promise<void> {
  return lockAuthorizedPlan(context, caller, 'acknowledgeWarning', async (transaction) => {
    const { rowCount } = await transaction.tx
      .update(memberships)
      .set({ warningAcceptedAt: context.clock.getTime() })
      .where(and(matchMembership(caller), isNull(memberships.warningAcceptedAt)));
    if (rowCount) await transaction.recordStateChange();
  });
}

async function changeStatus(
  { realtime }: ServerContext,
  transaction: PlanTransaction,
  eventName: 'trip:started' | 'trip:ended',
  changes: Partial<typeof plans.$inferInsert>,
): Promise<PlanSnapshot> {
  await transaction.tx.update(plans).set(changes).where(eq(plans.id, transaction.plan.id));
  const plan = await transaction.recordStateChange();
  transaction.runAfterCommit(() => realtime.publishPlanEvent(getPlanAudience(plan), eventName, { planId: plan.id }));
  return plan;
}

/** Activates a draft. Repeating the request changes nothing. */
export function startGroupTrip(context: ServerContext, caller: PlanCaller, startLocation: Coordinates): Promise<Plan> {
  return lockAuthorizedPlan(context, caller, 'startTrip', async (transaction) => {
    const { plan } = transaction;
    assertPlanNotEnded(plan);
    if (plan.status === 'active') return serializePlan(plan, caller.userId);
    if (plan.checkpoints.length === 0) throw new ApiError('plan_empty', 'a trip needs at least 1 checkpoint');
    const changes = { status: 'active', startedAt: context.clock.getTime(), startLocation } as const;
    return serializePlan(await changeStatus(context, transaction, 'trip:started', changes), caller.userId);
  });
}

/** Repeating the request changes nothing. */
export function endGroupTrip(context: ServerContext, caller: PlanCaller): Promise<Plan> {
  return lockAuthorizedPlan(context, caller, 'endTrip', async (transaction) => {
    if (transaction.plan.status === 'ended') return serializePlan(transaction.plan, caller.userId);
    assertPlanActive(transaction.plan);
    await closePendingInvitations(context, transaction, 'expired');
    const changes = { status: 'ended', endedAt: context.clock.getTime() } as const;
    return serializePlan(await changeStatus(context, transaction, 'trip:ended', changes), caller.userId);
  });
}

/** Deletes the positions, the alerts and the start location of each trip whose retention period is over. */
export async function deleteExpiredLocations(context: ServerContext): Promise<void> {
  const latestEndTime = subMilliseconds(context.clock.getTime(), GROUP_TRIP_RETENTION_MS);
  const expiredPlans = await context.db
    .select({ id: plans.id })
    .from(plans)
    .where(and(isNotNull(plans.startLocation), lte(plans.endedAt, latestEndTime)));
  for (const { id } of expiredPlans) {
    await lockPlans(context, [id], async (tx, [transaction]) => {
      await tx.delete(livePositions).where(eq(livePositions.planId, id));
      await tx.delete(alerts).where(eq(alerts.planId, id));
      await tx.update(plans).set({ startLocation: null }).where(eq(plans.id, id));
      await transaction?.recordStateChange();
    });
  }
}
