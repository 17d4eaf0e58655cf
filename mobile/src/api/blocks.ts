import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicUser } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import type { Account } from '@/sync/account';
import { INVITATIONS_QUERY_KEY } from '@/sync/invitation-module';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/query-cache';

import { fetchItems } from './client';

export const BLOCKS_QUERY_KEY = ['blocks'];

export function useBlockedUsers(): UseQueryResult<PublicUser[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: ({ signal }) => fetchItems<PublicUser>(api, '/blocks', { signal }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

async function refreshBlocks(account: Account): Promise<void> {
  await Promise.all([
    account.refreshProfile(),
    account.queryClient.invalidateQueries({ queryKey: BLOCKS_QUERY_KEY }),
    account.queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY }),
  ]);
}

export async function blockUser(account: Account, userId: string): Promise<void> {
  await account.api.put(`/blocks/${userId}`);
  await refreshBlocks(account);
}

export async function unblockUser(account: Account, userId: string): Promise<void> {
  await account.api.delete(`/blocks/${userId}`);
  await refreshBlocks(account);
}
