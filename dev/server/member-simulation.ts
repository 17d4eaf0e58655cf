import { setTimeout as delay } from 'node:timers/promises';

import {
  computeDistanceM,
  type Coordinates,
  decodePolyline,
  interpolateCoordinates,
  type Plan,
  type PositionReport,
  type Route,
} from '@waypact/core';

import { formatRoutePath } from '../testing/geo-client';
import type { ApiClient } from '../testing/test-users';

interface SimulationOptions {
  /** Of the first member. Each further one is slower, so that their markers separate. */
  speedMps?: number;
  intervalMs?: number;
}

type PathPoint = Coordinates & Pick<PositionReport, 'nextCheckpointId'>;

const SPEED_FACTOR_PER_MEMBER = 0.7;

/** Returns the drive, else the walk, else no points, which makes the leg a straight line. */
async function fetchLegPoints(member: ApiClient, from: Coordinates, to: Coordinates): Promise<Coordinates[]> {
  for (const mode of ['drive', 'walk'] as const) {
    const { status, body } = await member.sendRequest<Route>('GET', formatRoutePath(mode, from, to));
    if (status === 200) return decodePolyline(body.polyline);
  }
  return [];
}

async function fetchPath(member: ApiClient, { startLocation, checkpoints }: Plan): Promise<PathPoint[]> {
  const path: PathPoint[] = [startLocation!];
  for (const checkpoint of checkpoints) {
    const legPoints = [...(await fetchLegPoints(member, path.at(-1)!, checkpoint)), checkpoint];
    path.push(...legPoints.map(({ lat, lon }) => ({ lat, lon, nextCheckpointId: checkpoint.id })));
  }
  return path;
}

/** Yields a point every `stepM` along `path`, and then its end without limit. */
function* iterateSteps(path: PathPoint[], stepM: number): Generator<PathPoint> {
  let offsetM = 0;
  for (const [index, end] of path.slice(1).entries()) {
    const lengthM = computeDistanceM(path[index]!, end);
    for (; offsetM < lengthM; offsetM += stepM)
      yield { ...end, ...interpolateCoordinates(path[index]!, end, offsetM / lengthM) };
    offsetM -= lengthM;
  }
  for (;;) yield { ...path.at(-1)!, nextCheckpointId: null };
}

/**
 * Moves `members` along the route of their active plan, through the public API, until the trip ends.
 * Resolves with a function that stops them and removes their markers.
 */
export async function simulateMembers(
  members: ApiClient[],
  planId: string,
  { speedMps = 12, intervalMs = 2000 }: SimulationOptions = {},
): Promise<() => Promise<void>> {
  const [firstMember] = members;
  if (!firstMember) throw new Error('members is empty');
  const plan = await firstMember.requestBody<Plan>('GET', `/plans/${planId}`);
  if (plan.status !== 'active') throw new Error(`planId=${planId} has status=${plan.status}; expected active`);
  const path = await fetchPath(firstMember, plan);
  const positionPath = `/plans/${planId}/position`;
  const abortController = new AbortController();

  // A loop ends by rejecting: on the abort, or when the server refuses a position.
  const movements = Promise.allSettled(
    members.map(async (member, index) => {
      for (const point of iterateSteps(path, (speedMps * SPEED_FACTOR_PER_MEMBER ** index * intervalMs) / 1000)) {
        await member.requestBody('PUT', positionPath, { ...point, accuracyM: 5, recordedAt: new Date().toISOString() });
        await delay(intervalMs, undefined, { signal: abortController.signal, ref: false });
      }
    }),
  );
  return async () => {
    abortController.abort();
    await movements;
    await Promise.allSettled(members.map((member) => member.sendRequest('DELETE', positionPath)));
  };
}
