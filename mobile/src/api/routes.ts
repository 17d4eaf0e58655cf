import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { DecodedRoute } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import type { Account } from '@/sync/account';
import { IMMUTABLE_QUERY_OPTIONS } from '@/sync/query-cache';
import { getRouteKey, routeModule, type RouteRequest } from '@/sync/routes/route-module';

import type { ErrorMessages } from './error-messages';

export const ROUTE_ERROR_MESSAGES = {
  unreachable: 'New routes need internet',
  outside_coverage: 'The start or the destination is outside the mapped area, or too far from a road or path.',
  route_not_found: 'No road or path connects these places. Try another way to travel, or a point nearby.',
  map_data_missing: "Directions aren't available yet, because no map has been set up.",
} satisfies ErrorMessages;

/** The query is pending while `request` is undefined. */
export function getRouteQueryOptions(
  account: Account,
  request: RouteRequest | undefined,
): UseQueryOptions<DecodedRoute> {
  return {
    queryKey: ['routes', request && getRouteKey(request), request?.isFromOwnPosition],
    queryFn: request ? ({ signal }) => account.getModule(routeModule).loadRoute(request, signal) : skipToken,
    ...IMMUTABLE_QUERY_OPTIONS,
  };
}

export function useRoute(request: RouteRequest | undefined): UseQueryResult<DecodedRoute> {
  return useQuery(getRouteQueryOptions(useAccount(), request));
}
