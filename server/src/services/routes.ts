import { containsPoint, type Route } from '@waypact/core';

import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { createRouteEngine, type RouteRequest } from '../geo/routing/route-engine';
import { defineRegionState, getRegion } from './region';
import { defineWorkQueue } from './work-queue';

const getRouteEngine = defineRegionState(createRouteEngine);
const runRoutingTask = defineWorkQueue({ name: 'routes', concurrency: 1, maxWaitingCount: 512 });

export async function findRoute(context: ServerContext, request: RouteRequest): Promise<Route> {
  const region = await getRegion(context);
  for (const endpoint of ['from', 'to'] as const) {
    if (!containsPoint(region.bounds, request[endpoint]))
      throw new ApiError('outside_coverage', `${endpoint} is outside the region's bounds`);
  }
  const engine = await getRouteEngine(context, region);
  return runRoutingTask(context, () => engine.computeRoute(request));
}
