import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Checkpoint, DecodedRoute } from '@waypact/core';

import { getRouteQueryOptions } from '@/api/routes';
import { useAccount } from '@/auth/hooks';
import { usePreference } from '@/platform/preferences';

/** A longer plan requests only the legs that are visible in its timeline. */
const MAX_ROUTED_CHECKPOINT_COUNT = 25;

function selectRoutes(queries: UseQueryResult<DecodedRoute>[]): (DecodedRoute | undefined)[] {
  return queries.map(({ data }) => data);
}

/** The route of each leg in the user's travel mode; `undefined` where there is none. Empty for a long plan. */
export function useLegRoutes(checkpoints: Checkpoint[]): (DecodedRoute | undefined)[] {
  const account = useAccount();
  const [mode] = usePreference('travelMode');
  const destinations = checkpoints.length > MAX_ROUTED_CHECKPOINT_COUNT ? [] : checkpoints.slice(1);
  return useQueries({
    queries: destinations.map((to, index) => getRouteQueryOptions(account, { mode, from: checkpoints[index]!, to })),
    combine: selectRoutes,
  });
}
