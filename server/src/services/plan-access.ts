import { hasPermission, type Member, type Plan, type PlanAction } from '@waypact/core';
import { eq, inArray, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import type { PlanAudience } from '../db/delivery-reads';
import { type MemberSnapshot, type PlanSnapshot, readPlanSnapshot } from '../db/plan-snapshots';
import { plans } from '../db/schema/plans';
import { ApiError } from '../errors';

/** A user who acts on a plan. */
export interface PlanCaller {
  planId: string;
  userId: string;
}

/** A transaction that holds a plan's row lock. Use only `tx` in it: a second pool connection can deadlock. */
export interface PlanTransaction {
  tx: Queryable;
  /** The plan as it was when the lock was acquired. */
  plan: PlanSnapshot;
  runAfterCommit(callback: () => void): void;
  /** Call after changing members, status or alerts. Increments `stateVersion`, and emits `plan:state` after COMMIT. */
  recordStateChange(): Promise<PlanSnapshot>;
}

function createPlanNotFoundError(): ApiError {
  return new ApiError('not_found', 'planId is unknown, or the caller is not a member');
}

/** Returns the caller's membership. Throws 404 for a non-member and 403 for a role that lacks `action`. */
export function authorizePlanAction(plan: PlanSnapshot, userId: string, action: PlanAction): MemberSnapshot {
  const member = plan.members.find((candidate) => candidate.userId === userId);
  if (!member) throw createPlanNotFoundError();
  if (!hasPermission(member.role, action))
    throw new ApiError('forbidden', `role=${member.role} lacks action=${action}`);
  return member;
}

export function assertPlanNotEnded(plan: PlanSnapshot): void {
  if (plan.status === 'ended') throw new ApiError('plan_ended', 'a plan with status=ended is read-only');
}

export function getPlanAudience({ id, version, stateVersion, status, members }: PlanSnapshot): PlanAudience {
  return { planId: id, version, stateVersion, status, memberIds: members.map(({ userId }) => userId) };
}

export function serializeMember({
  joinedVersion: _joinedVersion,
  warningAcceptedAt: _warningAcceptedAt,
  ...member
}: MemberSnapshot): Member {
  return member;
}

/** Returns the wire form of `plan` for the member `userId`. */
export function serializePlan(plan: PlanSnapshot, userId: string): Plan {
  const { role, warningAcceptedAt } = authorizePlanAction(plan, userId, 'readPlan');
  return { ...plan, role, warningAcceptedAt, members: plan.members.map(serializeMember) };
}

/** Authorizes a read. Read other data before this call, so that nothing committed after a removal is returned. */
export async function readAuthorizedPlan(
  { db }: ServerContext,
  { planId, userId }: PlanCaller,
  action: PlanAction,
): Promise<PlanSnapshot> {
  const plan = await readPlanSnapshot(db, planId);
  if (!plan) throw createPlanNotFoundError();
  authorizePlanAction(plan, userId, action);
  return plan;
}

export function publishPlanState({ realtime }: ServerContext, plan: PlanSnapshot): void {
  realtime.publishPlanEvent(getPlanAudience(plan), 'plan:state', { planId: plan.id, stateVersion: plan.stateVersion });
}

/** Locks the plan's row until the transaction ends. */
export async function incrementStateVersion(tx: Queryable, planId: string): Promise<void> {
  await tx
    .update(plans)
    .set({ stateVersion: sql`${plans.stateVersion} + 1` })
    .where(eq(plans.id, planId));
}

/** Runs `mutatePlans` in one transaction that locks those of `planIds` that exist, in ID order. */
export async function lockPlans<Result>(
  context: ServerContext,
  planIds: string[],
  mutatePlans: (tx: Queryable, planTransactions: PlanTransaction[]) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  const result = await runTransaction(context.db, async (tx) => {
    const lockedRows = await tx
      .select({ id: plans.id })
      .from(plans)
      .where(inArray(plans.id, planIds))
      .orderBy(plans.id)
      .for('no key update');
    const planTransactions: PlanTransaction[] = [];
    for (const { id } of lockedRows) {
      planTransactions.push({
        tx,
        // Read roles after acquiring the row lock: a concurrent demotion may commit while this transaction waits.
        plan: (await readPlanSnapshot(tx, id))!,
        runAfterCommit: (callback) => void commitCallbacks.push(callback),
        async recordStateChange() {
          await incrementStateVersion(tx, id);
          const changedPlan = (await readPlanSnapshot(tx, id))!;
          commitCallbacks.push(() => publishPlanState(context, changedPlan));
          return changedPlan;
        },
      });
    }
    return mutatePlans(tx, planTransactions);
  });
  for (const callback of commitCallbacks) callback();
  return result;
}

/** Locks the plan, then authorizes `action` under the lock. */
export function lockAuthorizedPlan<Result>(
  context: ServerContext,
  { planId, userId }: PlanCaller,
  action: PlanAction,
  mutatePlan: (transaction: PlanTransaction) => Promise<Result>,
): Promise<Result> {
  return lockPlans(context, [planId], (_tx, [transaction]) => {
    if (!transaction) throw createPlanNotFoundError();
    authorizePlanAction(transaction.plan, userId, action);
    return mutatePlan(transaction);
  });
}
