import { isGroupTripRetained, type PositionList, type PositionReport } from '@waypact/core';
import { and, eq } from 'drizzle-orm';

import { defineServerState, type ServerContext } from '../context';
import { createBatcher } from '../db/batcher';
import { readPositions } from '../db/group-trip-reads';
import { type PositionWrite, upsertPositions } from '../db/position-writes';
import { livePositions } from '../db/schema/group-trips';
import { assertPlanActive, clampDeviceTime } from './group-trips';
import { getPlanAudience, lockAuthorizedPlan, type PlanCaller, readAuthorizedPlan } from './plan-access';

const getPositionWriter = defineServerState(({ db }) =>
  createBatcher((writes: PositionWrite[]) => upsertPositions(db, writes), { concurrency: 1 }),
);

/** Stores and publishes `report`, unless a newer fix is stored. */
export async function storePosition(context: ServerContext, caller: PlanCaller, report: PositionReport): Promise<void> {
  const serverTime = context.clock.getTime();
  const write = {
    ...report,
    ...caller,
    recordedAt: clampDeviceTime(report.recordedAt, serverTime).toISOString(),
    updatedAt: serverTime.toISOString(),
  };
  // A write that the batch skips waits for the plan's lock, and then succeeds or fails with the exact reason.
  const { audience, position } =
    (await getPositionWriter(context)(write)) ??
    (await lockAuthorizedPlan(context, caller, 'sharePosition', async ({ tx, plan }) => {
      assertPlanActive(plan);
      return (await upsertPositions(tx, [write]))[0]!;
    }));
  if (position) context.realtime.publishPlanEvent(audience, 'position:update', { ...position, planId: caller.planId });
}

export function deletePosition(context: ServerContext, caller: PlanCaller): Promise<void> {
  return lockAuthorizedPlan(context, caller, 'sharePosition', async ({ tx, plan, runAfterCommit }) => {
    const [deletedRow] = await tx
      .delete(livePositions)
      .where(and(eq(livePositions.planId, caller.planId), eq(livePositions.userId, caller.userId)))
      .returning({ updatedAt: livePositions.updatedAt });
    if (!deletedRow) return;
    const removal = { ...caller, updatedAt: deletedRow.updatedAt.toISOString() };
    runAfterCommit(() => context.realtime.publishPlanEvent(getPlanAudience(plan), 'position:removed', removal));
  });
}

export async function listPositions(context: ServerContext, caller: PlanCaller): Promise<PositionList> {
  const rows = await readPositions(context.db, caller.planId);
  const plan = await readAuthorizedPlan(context, caller, 'readPlan');
  const serverTime = context.clock.getTime();
  return {
    items: isGroupTripRetained(plan, serverTime.valueOf()) ? rows.map(({ position }) => position) : [],
    serverTime: serverTime.toISOString(),
  };
}
