import type { GrantableRole, Plan } from '@waypact/core';

import type { Account } from '@/sync/account';
import { getSentInvitationsQueryKey } from '@/sync/invitation-module';
import { planModule } from '@/sync/plans/plan-module';

import { ignoreErrorCodes } from './client';

// These writes bypass the outbox: an owner must not believe that access has changed while the change is still queued.

/** Does not rely on the socket, which may be reconnecting. The write is committed, so a failed refetch is no failure. */
async function refreshAccess(account: Account, planId: string): Promise<void> {
  await Promise.allSettled([
    account.getModule(planModule).refreshPlan(planId),
    account.queryClient.invalidateQueries({ queryKey: getSentInvitationsQueryKey(planId) }),
  ]);
}

/** Returns the number of QR codes that the change revoked. */
export async function changeMemberRole(
  account: Account,
  planId: string,
  userId: string,
  role: GrantableRole,
): Promise<number> {
  const { data } = await account.api.patch<{ revokedQrCount: number }>(`/plans/${planId}/members/${userId}`, { role });
  await refreshAccess(account, planId);
  return data.revokedQrCount;
}

/** Returns false if `userId` was no longer a member, in which case this request revoked no QR code. */
export async function removeMember(account: Account, planId: string, userId: string): Promise<boolean> {
  const response = await account.api
    .delete(`/plans/${planId}/members/${userId}`)
    .catch(ignoreErrorCodes('user_not_found'));
  await refreshAccess(account, planId);
  return response !== undefined;
}

export async function leavePlan(account: Account, planId: string): Promise<void> {
  // A retry after a lost response finds the membership already deleted.
  const request = account.api.delete(`/plans/${planId}/members/${account.userId}`).catch(ignoreErrorCodes('not_found'));
  await account.getModule(planModule).removePlan(planId, request);
}

export async function transferOwnership(account: Account, planId: string, userId: string): Promise<void> {
  const { data } = await account.api.post<Plan>(`/plans/${planId}/transfer`, { userId });
  await account.getModule(planModule).storePlan(data);
}
