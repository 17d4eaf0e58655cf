import { randomUUID } from 'node:crypto';

import {
  computeDistanceM,
  type Coordinates,
  MAX_NAME_LENGTH,
  type Place,
  type Plan,
  type TrackPoint,
  truncateText,
} from '@waypact/core';
import type { ServerContext } from '@waypact/server/context';

import { sendTestPosition } from '../testing/test-group-trips';
import { uploadLandscapePhoto } from '../testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan } from '../testing/test-plans';
import { createTestTrip } from '../testing/test-trips';
import type { TestUser } from '../testing/test-users';
import { listLandmarks } from './demo-region/landmarks';
import { fetchLegPoints, SIMULATED_MEMBER_ACCURACY_M } from './member-simulation';
import {
  INVITATION_PLANS,
  NOTES_BY_CATEGORY,
  type SeedPlan,
  selectStops,
  SHARED_PLANS,
  WALKING_PLAN,
} from './seed-plans';
import { createLoginClients, createLoginProfiles } from './test-logins';

const LANDMARK_COUNT = 32;
const WALKING_SPEED_MPS = 1.35;
const MEMBER_SPACING_M = 200;

async function createSeedPlan(owner: TestUser, title: string, stops: Place[]): Promise<Plan> {
  const checkpoints = stops.map(({ name, category, lat, lon }, index) =>
    createCheckpoint({
      name: truncateText(name, MAX_NAME_LENGTH),
      lat,
      lon,
      notes: NOTES_BY_CATEGORY[category] ?? '',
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
async function buildTrack(user: TestUser, stops: Coordinates[]): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  let time = Date.now() - 24 * 3_600_000;
  for (const [index, stop] of stops.slice(1).entries()) {
    for (const point of await fetchLegPoints(user, stops[index]!, stop, ['walk'])) {
      time += Math.round((1000 * computeDistanceM(points.at(-1) ?? point, point)) / WALKING_SPEED_MPS);
      points.push({ ...point, time });
    }
  }
  return points;
}

/** Starts the group trip of `plan`, with `members` spaced out on the way to its first checkpoint. */
async function startSeedTrip(plan: Plan, owner: TestUser, members: TestUser[], origin: Coordinates): Promise<void> {
  const [checkpoint] = plan.checkpoints;
  if (!checkpoint) return;
  await owner.requestBody('POST', `/plans/${plan.id}/start`, origin);
  const points = await fetchLegPoints(owner, origin, checkpoint);
  for (const [index, member] of members.entries()) {
    const { lat, lon } =
      points.find((point) => computeDistanceM(origin, point) > (index + 1) * MEMBER_SPACING_M) ?? checkpoint;
    const report = { lat, lon, accuracyM: SIMULATED_MEMBER_ACCURACY_M, nextCheckpointId: checkpoint.id };
    await sendTestPosition(member, plan.id, report);
  }
}

/** Gives each user a plan in each role, an invitation and a trip, and starts the first user's group trip. */
async function seedAccounts(users: TestUser[], landmarks: Place[], origin: Coordinates): Promise<void> {
  const createPlan = (owner: TestUser, seedPlan: SeedPlan): Promise<Plan> =>
    createSeedPlan(owner, seedPlan.title, selectStops(seedPlan, landmarks, origin));
  const track = await buildTrack(users[0]!, selectStops(WALKING_PLAN, landmarks, origin));

  for (const [index, owner] of users.entries()) {
    const [editor, viewer] = [users[(index + 1) % users.length]!, users[(index + 2) % users.length]!];
    const invitationPlan = await createPlan(owner, INVITATION_PLANS[index]!);
    const invitation = { role: 'edit', publicId: editor.publicId };
    await owner.requestBody('POST', `/plans/${invitationPlan.id}/invitations`, invitation);

    const plan = await createPlan(owner, SHARED_PLANS[index]!);
    await addTestMember(owner, plan.id, editor, 'edit');
    await addTestMember(owner, plan.id, viewer, 'view');
    if (track.length > 1) await createTestTrip(owner, { name: 'Scouting the walk', segments: [track] });
    if (index === 0) await startSeedTrip(plan, owner, [editor, viewer], origin);
  }
}

/** Seeds a database once. The table `dev_seed` marks completion, so that an interrupted seed starts over. */
export async function ensureSeedData(context: ServerContext, apiOrigin: string, origin: Coordinates): Promise<void> {
  const pool = context.db.$client;
  if ((await pool.query(`select from pg_tables where tablename = 'dev_seed'`)).rowCount) return;
  await pool.query('truncate profiles, plans cascade');
  await createLoginProfiles(context);
  await seedAccounts(
    await createLoginClients(context, apiOrigin),
    await listLandmarks(context, LANDMARK_COUNT),
    origin,
  );
  await pool.query('create table dev_seed ()');
}
