import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan, PlanVersion, PlanVersionSummary } from '@waypact/core';

import { useAccount } from '@/auth/hooks';

import { fetchItems } from './client';

/** Returns the history, newest first. It is fetched again for each new version of `plan`. */
export function usePlanHistory({ id, version }: Plan): UseQueryResult<PlanVersionSummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['plans', id, 'history', version],
    queryFn: async () => (await fetchItems<PlanVersionSummary>(api, `/plans/${id}/versions`)).reverse(),
    placeholderData: keepPreviousData,
  });
}

export function usePlanVersion(planId: string, version: number): UseQueryResult<PlanVersion> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['plans', planId, 'versions', version],
    queryFn: async () => (await api.get<PlanVersion>(`/plans/${planId}/versions/${version}`)).data,
  });
}

/** Returns the summaries of the versions of `plan` after `sinceVersion`, oldest first. */
export function usePlanChanges({ id, version }: Plan, sinceVersion: number): UseQueryResult<PlanVersionSummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['plans', id, 'changes', sinceVersion, version],
    queryFn: () => fetchItems<PlanVersionSummary>(api, `/plans/${id}/changes`, { params: { since: sinceVersion } }),
  });
}
