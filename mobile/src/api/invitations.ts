import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CreateInvitationRequest, Invitation, InvitationPreview, Plan } from '@waypact/core';
import type { AxiosResponse } from 'axios';

import { useAccount, useIsOffline } from '@/auth/hooks';
import type { Account } from '@/sync/account';
import { getSentInvitationsQueryKey, INVITATIONS_QUERY_KEY } from '@/sync/invitation-module';
import { planModule } from '@/sync/plans/plan-module';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/query-cache';

import { fetchItems } from './client';

const RETRY_INTERVAL_MS = 5000;

function useInvitationList(queryKey: string[], path: string, enabled: boolean): UseQueryResult<Invitation[]> {
  const { api } = useAccount();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchItems<Invitation>(api, path, { signal }),
    enabled,
    // The server announces a change once, so a failed refetch would leave the list stale until the next connection.
    refetchInterval: ({ state }) => state.status === 'error' && !isOffline && RETRY_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useReceivedInvitations(): UseQueryResult<Invitation[]> {
  return useInvitationList([...INVITATIONS_QUERY_KEY, 'received'], '/invitations', true);
}

export function useSentInvitations(planId: string, isEnabled: boolean): UseQueryResult<Invitation[]> {
  return useInvitationList(getSentInvitationsQueryKey(planId), `/plans/${planId}/invitations`, isEnabled);
}

/** The token travels in the request body, so that no access log holds it. */
export function useInvitationPreview(token: string): UseQueryResult<InvitationPreview> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['invitation-preview', token],
    queryFn: async ({ signal }) =>
      (await api.post<InvitationPreview>('/invitations/preview', { token }, { signal })).data,
    gcTime: 0,
  });
}

/** Resolves once the lists show the result. A failure refreshes them too: they are stale, or the response was lost. */
async function completeInvitationWrite<Body>(
  { queryClient }: Account,
  request: Promise<AxiosResponse<Body>>,
): Promise<Body> {
  const [result] = await Promise.allSettled([request]);
  const refetch = queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
  if (result.status === 'rejected') throw result.reason;
  await refetch;
  return result.value.data;
}

export function createInvitation(
  account: Account,
  planId: string,
  request: CreateInvitationRequest,
): Promise<Invitation> {
  return completeInvitationWrite(account, account.api.post<Invitation>(`/plans/${planId}/invitations`, request));
}

export async function revokeInvitation(account: Account, invitationId: string): Promise<void> {
  await completeInvitationWrite(account, account.api.delete(`/invitations/${invitationId}`));
}

export async function declineInvitation(account: Account, invitationId: string): Promise<void> {
  await completeInvitationWrite(account, account.api.post(`/invitations/${invitationId}/decline`));
}

async function joinPlan(account: Account, path: string, body?: object): Promise<string> {
  const plan = await completeInvitationWrite(account, account.api.post<Plan>(path, body));
  await account.getModule(planModule).storePlan(plan);
  return plan.id;
}

/** Returns the ID of the joined plan. */
export function acceptInvitation(account: Account, invitationId: string): Promise<string> {
  return joinPlan(account, `/invitations/${invitationId}/accept`);
}

/** Returns the ID of the joined plan. */
export function redeemInvitation(account: Account, token: string): Promise<string> {
  return joinPlan(account, '/invitations/redeem', { token });
}
