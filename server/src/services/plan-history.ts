import {
  collectPhotoKeys,
  type ItemList,
  MAX_HISTORY_VERSION_COUNT,
  type PlanVersion,
  type PlanVersionSummary,
} from '@waypact/core';
import { and, between, eq, inArray, lte, not, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { PlanSnapshot } from '../db/plan-snapshots';
import { profiles } from '../db/schema/accounts';
import { photos, plans, planVersions } from '../db/schema/plans';
import { ApiError } from '../errors';
import { authorizePlanAction, type PlanCaller, readAuthorizedPlan } from './plan-access';

/** Reads the summaries from `firstVersion` to `lastVersion` that are in the history and not older than the member. */
async function readSummaries(
  { db }: ServerContext,
  plan: PlanSnapshot,
  userId: string,
  firstVersion: number,
  lastVersion = plan.version,
): Promise<PlanVersionSummary[]> {
  const member = authorizePlanAction(plan, userId, 'readPlan');
  const joinedVersion = member.role === 'owner' ? 1 : member.joinedVersion;
  const lowerBound = Math.max(firstVersion, joinedVersion, plan.version - MAX_HISTORY_VERSION_COUNT + 1);
  const upperBound = Math.min(lastVersion, plan.version);
  if (lowerBound > upperBound) return [];
  const { planId, version, authorId, isModeration, createdAt, changes } = planVersions;
  const rows = await db
    .select({ version, authorId, authorName: profiles.displayName, isModeration, createdAt, changes })
    .from(planVersions)
    .leftJoin(profiles, eq(profiles.id, authorId))
    .where(and(eq(planId, plan.id), between(version, lowerBound, upperBound)))
    .orderBy(version);
  // The changes of `joinedVersion` describe the version before it, which the member may not see.
  return rows.map((row) => ({
    ...row,
    isModeration: row.isModeration || undefined,
    createdAt: row.createdAt.toISOString(),
    changes: row.version > joinedVersion ? row.changes : [],
  }));
}

export async function listVersions(context: ServerContext, caller: PlanCaller): Promise<ItemList<PlanVersionSummary>> {
  const plan = await readAuthorizedPlan(context, caller, 'readHistory');
  return { items: await readSummaries(context, plan, caller.userId, 1) };
}

/** Lists the summaries after `sinceVersion`: what a member of any role would have seen had they been online. */
export async function listChanges(
  context: ServerContext,
  caller: PlanCaller,
  sinceVersion: number,
): Promise<ItemList<PlanVersionSummary>> {
  const plan = await readAuthorizedPlan(context, caller, 'readPlan');
  return { items: await readSummaries(context, plan, caller.userId, sinceVersion + 1) };
}

export async function getVersion(context: ServerContext, caller: PlanCaller, version: number): Promise<PlanVersion> {
  const plan = await readAuthorizedPlan(context, caller, 'readHistory');
  const [summary] = await readSummaries(context, plan, caller.userId, version, version);
  const [content] = await context.db
    .select({ title: planVersions.title, checkpoints: planVersions.checkpoints })
    .from(planVersions)
    .where(and(eq(planVersions.planId, plan.id), eq(planVersions.version, version), not(planVersions.isPruned)));
  if (!summary || !content) throw new ApiError('not_found', `version=${version} is not in the caller's history`);

  const missingPhotoKeys = new Set(collectPhotoKeys(content));
  const storedPhotos = await context.db
    .select({ key: photos.key })
    .from(photos)
    .where(inArray(photos.key, [...missingPhotoKeys]));
  for (const { key } of storedPhotos) missingPhotoKeys.delete(key);
  return { ...summary, ...content, missingPhotoKeys: [...missingPhotoKeys] };
}

/** Empties the versions that have left the history. Their rows remain, so that a late retry stays idempotent. */
export async function pruneVersions({ db }: ServerContext): Promise<void> {
  await db
    .update(planVersions)
    .set({ checkpoints: [], diff: {}, changes: [], isPruned: true })
    .from(plans)
    .where(
      and(
        eq(plans.id, planVersions.planId),
        lte(planVersions.version, sql`${plans.version} - ${MAX_HISTORY_VERSION_COUNT}`),
        not(planVersions.isPruned),
      ),
    );
}
