import { type GrantableRole, hasPermission, type Member, type Plan } from '@waypact/core';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { MemberSnapshot, PlanSnapshot } from '../db/plan-snapshots';
import { invitations, memberships, plans } from '../db/schema/plans';
import { ApiError } from '../errors';
import { closePendingInvitations } from './invitation-states';
import {
  lockAuthorizedPlan,
  type PlanCaller,
  type PlanTransaction,
  serializeMember,
  serializePlan,
} from './plan-access';

export function matchMembership({ planId, userId }: PlanCaller): SQL | undefined {
  return and(eq(memberships.planId, planId), eq(memberships.userId, userId));
}

/** Returns the member `userId`, who must not be the owner. */
function getTargetMember(plan: PlanSnapshot, userId: string): MemberSnapshot {
  const member = plan.members.find((candidate) => candidate.userId === userId);
  if (!member) throw new ApiError('user_not_found', `userId=${userId} is not a member`);
  if (!hasPermission(member.role, 'leavePlan')) {
    throw new ApiError(
      'owner_must_transfer',
      `userId=${userId} is the owner, which only a transfer to another member changes`,
    );
  }
  return member;
}

/** An open QR code would let a removed member rejoin, or a demoted one leave and rejoin as an editor. */
function revokeQrInvitations(context: ServerContext, transaction: PlanTransaction): Promise<number> {
  return closePendingInvitations(context, transaction, 'revoked', isNull(invitations.toId));
}

export function changeMemberRole(
  context: ServerContext,
  caller: PlanCaller,
  userId: string,
  role: GrantableRole,
): Promise<Member & { revokedQrCount: number }> {
  return lockAuthorizedPlan(context, caller, 'changeRole', async (transaction) => {
    const member = getTargetMember(transaction.plan, userId);
    let revokedQrCount = 0;
    if (member.role !== role) {
      await transaction.tx
        .update(memberships)
        .set({ grantedRole: role })
        .where(matchMembership({ ...caller, userId }));
      if (role === 'view') revokedQrCount = await revokeQrInvitations(context, transaction);
      await transaction.recordStateChange();
    }
    return { ...serializeMember(member), role, revokedQrCount };
  });
}

/** Rows that refer to the membership are deleted with it. */
export async function deleteMembership(transaction: PlanTransaction, userId: string): Promise<void> {
  getTargetMember(transaction.plan, userId);
  await transaction.tx.delete(memberships).where(matchMembership({ planId: transaction.plan.id, userId }));
  await transaction.recordStateChange();
}

/** Removes the member `userId`; with the caller's own ID, leaves the plan. */
export function removeMember(context: ServerContext, caller: PlanCaller, userId: string): Promise<void> {
  const isLeaving = userId === caller.userId;
  return lockAuthorizedPlan(context, caller, isLeaving ? 'readPlan' : 'removeMember', async (transaction) => {
    await deleteMembership(transaction, userId);
    if (!isLeaving) await revokeQrInvitations(context, transaction);
  });
}

export function transferOwnership(context: ServerContext, caller: PlanCaller, userId: string): Promise<Plan> {
  return lockAuthorizedPlan(context, caller, 'transferOwnership', async (transaction) => {
    getTargetMember(transaction.plan, userId);
    await transaction.tx.update(plans).set({ ownerId: userId }).where(eq(plans.id, caller.planId));
    await transaction.tx.update(memberships).set({ grantedRole: 'edit' }).where(matchMembership(caller));
    await closePendingInvitations(context, transaction, 'revoked');
    return serializePlan(await transaction.recordStateChange(), caller.userId);
  });
}
