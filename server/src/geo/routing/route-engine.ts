import polyline from '@mapbox/polyline';
import type { Coordinates, Maneuver, Route, TravelMode } from '@waypact/core';

import { ApiError } from '../../errors';
import { createValhallaConfig } from './valhalla-config';

/** The furthest that an endpoint may be from a usable way. Valhalla's default of 35 km routes to somewhere else. */
const MAX_SNAP_DISTANCE_M = 1000;

const COSTING_BY_MODE: Record<TravelMode, string> = { drive: 'auto', walk: 'pedestrian' };
/** Marked hiking trails reach T4 on the SAC scale. T5 and T6 involve climbing. */
const COSTING_OPTIONS = { pedestrian: { max_hiking_difficulty: 4 } };

const NO_EDGE_ERROR_CODE = 171;
/** Too far, unconnected regions, and no path. */
const NO_PATH_ERROR_CODES = [154, 170, 442, 443];

/** Values of `DirectionsLeg.Maneuver.Type` in Valhalla's directions.proto. Any other value is `straight`. */
const VALHALLA_TYPES_BY_MANEUVER: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight-right', [9, 18, 20, 23, 37]],
  ['right', [10]],
  ['sharp-right', [11]],
  ['u-turn', [12, 13]],
  ['sharp-left', [14]],
  ['left', [15]],
  ['slight-left', [16, 19, 21, 24, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
];

interface ValhallaLeg {
  /** Encoded polyline, precision 6. */
  shape: string;
  /** Kilometres and seconds. */
  summary: { length: number; time: number };
  maneuvers: { type: number; instruction: string; begin_shape_index: number; length: number; time: number }[];
}

function convertLeg({ shape, summary, maneuvers }: ValhallaLeg): Route {
  return {
    distanceM: Math.round(summary.length * 1000),
    durationSec: Math.round(summary.time),
    polyline: polyline.encode(polyline.decode(shape, 6), 5),
    steps: maneuvers.map((step) => ({
      instruction: step.instruction.replace(/\.$/, ''),
      maneuver: VALHALLA_TYPES_BY_MANEUVER.find(([, types]) => types.includes(step.type))?.[0] ?? 'straight',
      pointIndex: step.begin_shape_index,
      distanceM: Math.round(step.length * 1000),
      durationSec: Math.round(step.time),
    })),
  };
}

export interface RouteRequest {
  mode: TravelMode;
  from: Coordinates;
  to: Coordinates;
}

export interface RouteEngine {
  /** Runs on one libuv thread. Throws `outside_coverage` or `route_not_found`. */
  computeRoute(request: RouteRequest): Promise<Route>;
}

export async function createRouteEngine(regionDirectory: string): Promise<RouteEngine> {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(createValhallaConfig(regionDirectory));

  return {
    async computeRoute({ mode, from, to }) {
      const query = {
        locations: [from, to].map(({ lat, lon }) => ({
          lat,
          lon,
          search_cutoff: MAX_SNAP_DISTANCE_M,
          // The centre of a harbour would otherwise snap to a ferry line, in open water.
          search_filter: { exclude_ferry: true },
        })),
        costing: COSTING_BY_MODE[mode],
        costing_options: COSTING_OPTIONS,
      };
      try {
        return convertLeg((await actor.route(query)).trip.legs[0]);
      } catch (error) {
        const { code } = error as { code: number };
        if (code === NO_EDGE_ERROR_CODE) {
          // A summit with a trail and no road is inside the data, although no car gets near it.
          const matches = (await actor.locate({ ...query, costing: COSTING_BY_MODE.walk })) as { edges?: unknown[] }[];
          if (matches.some(({ edges }) => !edges?.length))
            throw new ApiError('outside_coverage', `from or to is over ${MAX_SNAP_DISTANCE_M} m from any mapped way`);
        } else if (!NO_PATH_ERROR_CODES.includes(code)) {
          throw error;
        }
        throw new ApiError('route_not_found', `no path connects from and to with mode=${mode}`);
      }
    },
  };
}
