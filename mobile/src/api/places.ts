import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates, Place } from '@waypact/core';

import { useAccount } from '@/auth/hooks';

import { fetchItems } from './client';

const STALE_TIME_MS = 5 * 60 * 1000;
/** About 100 m: enough to rank by distance, and the key stays the same while the user moves a little. */
const ORIGIN_FRACTION_DIGITS = 3;

/** Each text is a query of its own, so a slow response never replaces a newer one. Disabled for an empty text. */
export function usePlaceSearch(text: string, origin: Coordinates | undefined): UseQueryResult<Place[]> {
  const { api } = useAccount();
  const params = {
    q: text,
    lat: origin?.lat.toFixed(ORIGIN_FRACTION_DIGITS),
    lon: origin?.lon.toFixed(ORIGIN_FRACTION_DIGITS),
  };
  return useQuery({
    queryKey: ['places', params],
    queryFn: ({ signal }) => fetchItems<Place>(api, '/search', { params, signal }),
    enabled: text !== '',
    placeholderData: text ? keepPreviousData : undefined,
    staleTime: STALE_TIME_MS,
  });
}

/** The data is null where no address is known. */
export function useAddress({ lat, lon }: Coordinates, isEnabled: boolean): UseQueryResult<string | null> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['address', lat, lon],
    queryFn: async ({ signal }) =>
      (await api.get<{ address: string | null }>('/reverse', { params: { lat, lon }, signal })).data.address,
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
  });
}
