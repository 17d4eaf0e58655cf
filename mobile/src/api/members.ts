import type { GrantableRole, Plan } from '@waypact/core';

import type { Account } from '@/sync/account';
import { planModule } from '@/sync/plans/plan-module';

import { hasErrorCode } from './client';

// These writes bypass the outbox: an owner must not believe that access has changed while the change is still queued.

/** The write has been committed, so a failed refetch, which `refreshPlan` retries, is not its failure. */
async function refreshMembers(account: Account, planId: string): Promise<void> {
  await account
    .getModule(planModule)
    .refreshPlan(planId)
    .catch(() => {});
}

/** Returns the number of QR codes that the change revoked. */
export async function changeMemberRole(
  account: Account,
  planId: string,
  userId: string,
  role: GrantableRole,
): Promise<number> {
  const { data } = await account.api.patch<{ revokedQrCount: number }>(`/plans/${planId}/members/${userId}`, { role });
  await refreshMembers(account, planId);
  return data.revokedQrCount;
}

/** Removes the member `userId`; with the account's own ID, leaves the plan. */
export async function removeMember(account: Account, planId: string, userId: string): Promise<void> {
  const isLeaving = userId === account.userId;
  await account.api.delete(`/plans/${planId}/members/${userId}`).catch((error: unknown) => {
    // A retry after a lost response finds the membership already deleted.
    if (!hasErrorCode(error, isLeaving ? 'not_found' : 'user_not_found')) throw error;
  });
  await (isLeaving ? account.getModule(planModule).removePlan(planId) : refreshMembers(account, planId));
}

export async function transferOwnership(account: Account, planId: string, userId: string): Promise<void> {
  const { data } = await account.api.post<Plan>(`/plans/${planId}/transfer`, { userId });
  await account.getModule(planModule).storePlan(data);
}
