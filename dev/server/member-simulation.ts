import { setTimeout as delay } from 'node:timers/promises';

import {
  computeDistanceM,
  type Coordinates,
  decodePolyline,
  interpolateCoordinates,
  type ItemList,
  type Plan,
  type PositionReport,
  type Route,
  type TravelMode,
} from '@waypact/core';

import { formatRoutePath } from '../testing/geo-client';
import { listTestPositions, sendTestPosition } from '../testing/test-group-trips';
import type { ApiClient, TestUser } from '../testing/test-users';

interface SimulationOptions {
  /** Of the first member. Each further one is slower, so that their markers separate. */
  speedMps?: number;
  intervalMs?: number;
}

type PathPoint = Coordinates & Pick<PositionReport, 'nextCheckpointId'>;

/** Distinguishes the positions of simulated members from those that a signed-in app reports. */
export const SIMULATED_MEMBER_ACCURACY_M = 7.5;
const SPEED_FACTOR_PER_MEMBER = 0.7;
const HEARTBEAT_INTERVAL_MS = 30_000;

/** Returns the route in the first of `modes` that has one, or else no points. */
export async function fetchLegPoints(
  member: ApiClient,
  from: Coordinates,
  to: Coordinates,
  modes: TravelMode[] = ['drive', 'walk'],
): Promise<Coordinates[]> {
  for (const mode of modes) {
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
        await member.requestBody('PUT', positionPath, {
          ...point,
          accuracyM: SIMULATED_MEMBER_ACCURACY_M,
          recordedAt: new Date().toISOString(),
        });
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

async function sendHeartbeats(member: TestUser): Promise<void> {
  const { items: plans } = await member.requestBody<ItemList<Plan>>('GET', '/plans');
  for (const plan of plans.filter(({ status }) => status === 'active')) {
    const position = (await listTestPositions(member, plan.id)).find(({ userId }) => userId === member.id);
    if (position?.accuracyM !== SIMULATED_MEMBER_ACCURACY_M) continue;
    const { userId, updatedAt, ...report } = position;
    await sendTestPosition(member, plan.id, { ...report, recordedAt: new Date().toISOString() });
  }
}

/** Repeats the simulated positions of `members`, who would otherwise show as offline. */
export function startSimulatedHeartbeats(members: TestUser[]): void {
  // A request fails once a developer has ended that member's sessions.
  const sendAllHeartbeats = (): void => void Promise.allSettled(members.map(sendHeartbeats));
  sendAllHeartbeats();
  setInterval(sendAllHeartbeats, HEARTBEAT_INTERVAL_MS);
}
