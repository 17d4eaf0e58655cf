import type { Checkpoint, ReportTarget } from '@waypact/core';
import { and, desc, eq, gte, inArray, or, sql } from 'drizzle-orm';

import type { Queryable } from '../db/client';
import { type PlanSnapshot, readPlanSnapshot } from '../db/plan-snapshots';
import { avatars, blocks, profiles } from '../db/schema/accounts';
import { invitations, memberships, photos, planResources, planVersions } from '../db/schema/plans';
import { matchBlock } from './blocks';
import { matchInbox } from './invitation-states';
import { listMemberPlanIds } from './profiles';

/** What a report keeps of its target. */
interface TargetCopy {
  targetName: string;
  planId?: string;
  subjectId?: string;
  checkpoints?: Checkpoint[];
  images: { key: string; uploaderId: string; image: Buffer }[];
}

type TargetReader = (db: Queryable, userId: string, targetId: string) => Promise<TargetCopy | undefined>;

/** Includes declined invitations, whose sender can still be reported. */
function readSeenInvitations(db: Queryable, userId: string): Promise<(typeof invitations.$inferSelect)[]> {
  return db
    .select()
    .from(invitations)
    .where(
      and(inArray(invitations.state, ['pending', 'declined']), or(matchInbox(userId), eq(invitations.fromId, userId))),
    );
}

function readPhotos(db: Queryable, photoKeys: string[]): Promise<TargetCopy['images']> {
  const { key, uploaderId, image } = photos;
  return db.select({ key, uploaderId, image }).from(photos).where(inArray(key, photoKeys));
}

/** Reads the plan that holds the checkpoint or photo `resourceId`, if `userId` is one of its members. */
async function readResourcePlan(db: Queryable, userId: string, resourceId: string): Promise<PlanSnapshot | undefined> {
  const [resource] = await db.select().from(planResources).where(eq(planResources.id, resourceId));
  const plan = resource && (await readPlanSnapshot(db, resource.planId));
  return plan?.members.some((member) => member.userId === userId) ? plan : undefined;
}

const readPlanTarget: TargetReader = async (db, userId, planId) => {
  const plan = await readPlanSnapshot(db, planId);
  if (!plan) return undefined;
  const copy = { planId, targetName: plan.title, checkpoints: plan.checkpoints, images: [] };
  if (plan.members.some((member) => member.userId === userId)) return copy;
  const seenInvitations = await readSeenInvitations(db, userId);
  const isInvited = seenInvitations.some((row) => row.planId === planId && row.state === 'pending');
  return isInvited ? copy : undefined;
};

const readCheckpointTarget: TargetReader = async (db, userId, checkpointId) => {
  const plan = await readResourcePlan(db, userId, checkpointId);
  if (!plan) return undefined;
  // A report that waited in an outbox may arrive after the checkpoint has left the plan.
  const [version] = await db
    .select({ checkpoints: planVersions.checkpoints })
    .from(planVersions)
    .where(
      and(
        eq(planVersions.planId, plan.id),
        gte(planVersions.version, plan.members.find((member) => member.userId === userId)!.joinedVersion),
        sql`${planVersions.checkpoints}::jsonb @> ${JSON.stringify([{ id: checkpointId }])}`,
      ),
    )
    .orderBy(desc(planVersions.version))
    .limit(1);
  const checkpoint = version?.checkpoints.find(({ id }) => id === checkpointId);
  if (!checkpoint) return undefined;
  const images = await readPhotos(db, checkpoint.photoKeys);
  return { planId: plan.id, targetName: checkpoint.name, checkpoints: [checkpoint], images };
};

const readPhotoTarget: TargetReader = async (db, userId, photoKey) => {
  const plan = await readResourcePlan(db, userId, photoKey);
  const [photo] = plan ? await readPhotos(db, [photoKey]) : [];
  if (!plan || !photo) return undefined;
  const targetName = plan.checkpoints.find(({ photoKeys }) => photoKeys.includes(photoKey))?.name ?? plan.title;
  return { planId: plan.id, subjectId: photo.uploaderId, targetName, images: [photo] };
};

async function canSeeProfile(db: Queryable, userId: string, subjectId: string): Promise<boolean> {
  const planIds = await listMemberPlanIds(db, userId);
  return (
    (await db.$count(memberships, and(eq(memberships.userId, subjectId), inArray(memberships.planId, planIds)))) > 0 ||
    (await db.$count(blocks, matchBlock(userId, subjectId))) > 0 ||
    (await readSeenInvitations(db, userId)).some(({ fromId, toId }) => fromId === subjectId || toId === subjectId)
  );
}

const readProfileTarget: TargetReader = async (db, userId, subjectId) => {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, subjectId));
  if (!profile || !(await canSeeProfile(db, userId, subjectId))) return undefined;
  const images = await db
    .select({ key: avatars.key, uploaderId: avatars.userId, image: avatars.image })
    .from(avatars)
    .where(eq(avatars.userId, subjectId));
  return { subjectId, targetName: profile.displayName, images };
};

const READER_BY_TARGET_TYPE = {
  plan: readPlanTarget,
  checkpoint: readCheckpointTarget,
  photo: readPhotoTarget,
  profile: readProfileTarget,
};

/** Returns undefined if the target does not exist or `userId` cannot see it. */
export function copyReportTarget(db: Queryable, userId: string, target: ReportTarget): Promise<TargetCopy | undefined> {
  return READER_BY_TARGET_TYPE[target.targetType](db, userId, target.targetId);
}
