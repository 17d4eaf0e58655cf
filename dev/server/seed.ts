import { randomUUID } from 'node:crypto';

import {
  computeDistanceM,
  type Coordinates,
  decodePolyline,
  type Place,
  type Plan,
  type TrackPoint,
  truncateText,
  MAX_NAME_LENGTH,
} from '@waypact/core';

import { fetchRoute } from '../testing/geo-client';
import { sendTestPosition } from '../testing/test-group-trips';
import { uploadLandscapePhoto } from '../testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan } from '../testing/test-plans';
import { createTestTrip } from '../testing/test-trips';
import type { TestUser } from '../testing/test-users';

export const SEED_LANDMARK_COUNT = 12;

/** One entry per test login: the plan that it shares, and the plan to which it has invited the next login. */
const PLAN_TITLES = [
  ['Saturday walk', 'Birthday picnic'],
  ['Weekend drive', 'Sunrise photo tour'],
  ['Food tour', 'Market morning'],
] as const;
const CHECKPOINT_NOTES = [
  'Meet here at 9:30. We wait ten minutes for anyone who is late.',
  'The best view of the day. Group photo!',
  '',
  'Table booked for 12:45.',
];
const WALKING_SPEED_MPS = 1.35;

/** Orders `places` so that each is followed by the nearest one. */
function orderStops(places: Place[]): Place[] {
  const remainingPlaces = [...places];
  const stops = remainingPlaces.splice(0, 1);
  while (remainingPlaces.length > 0) {
    const lastStop = stops.at(-1)!;
    remainingPlaces.sort((first, second) => computeDistanceM(lastStop, first) - computeDistanceM(lastStop, second));
    stops.push(remainingPlaces.shift()!);
  }
  return stops;
}

async function createSeedPlan(owner: TestUser, title: string, stops: Place[]): Promise<Plan> {
  const checkpoints = stops.map(({ name, lat, lon }, index) =>
    createCheckpoint({
      name: truncateText(name, MAX_NAME_LENGTH),
      lat,
      lon,
      notes: CHECKPOINT_NOTES[index] ?? '',
      photoKeys: index === 1 ? [randomUUID()] : [],
    }),
  );
  const plan = await createTestPlan(owner, { title, checkpoints });
  for (const photoKey of checkpoints.flatMap(({ photoKeys }) => photoKeys)) {
    await uploadLandscapePhoto(owner, plan.id, photoKey);
  }
  return plan;
}

/** Returns yesterday's walk through `stops`. */
async function buildTrack(user: TestUser, stops: Place[]): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  let time = Date.now() - 24 * 3_600_000;
  for (const [index, stop] of stops.slice(1).entries()) {
    for (const point of decodePolyline((await fetchRoute(user, 'walk', stops[index]!, stop)).polyline)) {
      time += Math.round((1000 * computeDistanceM(points.at(-1) ?? point, point)) / WALKING_SPEED_MPS);
      points.push({ ...point, time });
    }
  }
  return points;
}

/** Gives each user a plan in each role, an invitation and a trip, and starts the first plan's group trip. */
export async function seedAccounts(users: TestUser[], landmarks: Place[], startPosition: Coordinates): Promise<void> {
  for (const [index, owner] of [...users.entries()].reverse()) {
    const [editor, viewer] = [users[(index + 1) % users.length]!, users[(index + 2) % users.length]!];
    const [sharedTitle, invitationTitle] = PLAN_TITLES[index]!;
    const stops = orderStops(landmarks.filter((_place, placeIndex) => placeIndex % users.length === index));

    const invitationPlan = await createSeedPlan(
      owner,
      invitationTitle,
      orderStops(landmarks.slice(3 * index, 3 * index + 3)),
    );
    const invitation = { role: 'edit', publicId: editor.publicId };
    await owner.requestBody('POST', `/plans/${invitationPlan.id}/invitations`, invitation);

    const plan = await createSeedPlan(owner, sharedTitle, stops);
    await addTestMember(owner, plan.id, editor, 'edit');
    await addTestMember(owner, plan.id, viewer, 'view');
    if (stops.length < 2) continue;

    const track = await buildTrack(owner, stops);
    await createTestTrip(owner, { name: 'Scouting the route', segments: [track] });
    if (index > 0) continue;

    await owner.requestBody('POST', `/plans/${plan.id}/start`, startPosition);
    for (const [memberIndex, member] of [editor, viewer].entries()) {
      const point = track[Math.floor((track.length * (2 * memberIndex + 1)) / 40)]!;
      await sendTestPosition(member, plan.id, { ...point, nextCheckpointId: plan.checkpoints[1]!.id });
    }
  }
}
