import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates, Forecast } from '@waypact/core';

import { useAccount } from '@/auth/hooks';

const FRESH_DURATION_MS = 10 * 60 * 1000;

export function useForecast({ lat, lon }: Coordinates): UseQueryResult<Forecast> {
  const { api } = useAccount();
  // About one kilometre, so that each new fix does not cause a request.
  const params = { lat: lat.toFixed(2), lon: lon.toFixed(2) };
  return useQuery({
    queryKey: ['weather', params],
    queryFn: async ({ signal }) => (await api.get<Forecast>('/weather', { params, signal })).data,
    staleTime: FRESH_DURATION_MS,
    placeholderData: keepPreviousData,
  });
}
