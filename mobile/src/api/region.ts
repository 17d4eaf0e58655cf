import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Region } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/query-cache';

const STALE_TIME_MS = 10 * 60 * 1000;

/** The server's imported map region. Fails with `map_data_missing` before the first import. */
export function useRegion(): UseQueryResult<Region> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['region'],
    queryFn: async () => (await api.get<Region>('/region')).data,
    staleTime: STALE_TIME_MS,
  });
}
