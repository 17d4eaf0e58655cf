import { collectPhotoKeys, diffPlans, type PlanContent, type PlanUpdate, summarizePlanDiff } from '@waypact/core';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { isConstraintViolation } from '../db/errors';
import type { PlanSnapshot } from '../db/plan-snapshots';
import { appendVersions, RESOURCE_OWNERSHIP_CONSTRAINT, type VersionWrite } from '../db/plan-writes';
import { ApiError } from '../errors';
import { getPlanAudience } from './plan-access';

type VersionBase = Pick<PlanSnapshot, 'id' | 'version' | 'stateVersion' | 'title' | 'checkpoints'>;

/** Builds the log entry that replaces the content of `base` with `content`. */
export function buildVersionWrite(
  { clock }: Pick<ServerContext, 'clock'>,
  base: VersionBase,
  content: PlanContent,
  { saveId, authorId }: Pick<VersionWrite, 'saveId' | 'authorId'>,
): VersionWrite {
  const diff = diffPlans(base, content);
  // The symmetric difference of the two sets of photo keys.
  const resourceIds = new Set(collectPhotoKeys(base));
  for (const photoKey of new Set(collectPhotoKeys(content)))
    if (!resourceIds.delete(photoKey)) resourceIds.add(photoKey);
  for (const { checkpoint } of diff.added ?? []) resourceIds.add(checkpoint.id);
  return {
    planId: base.id,
    version: base.version + 1,
    stateVersion: base.stateVersion,
    saveId,
    authorId,
    createdAt: clock.getTime().toISOString(),
    title: content.title,
    checkpoints: content.checkpoints,
    diff,
    changes: summarizePlanDiff(base, diff),
    resourceIds: [...resourceIds],
  };
}

/** Rethrows `error`, as `foreign_plan_resource` if it was caused by an ID that another plan owns. */
export function rethrowResourceError(error: unknown): never {
  if (!isConstraintViolation(error, RESOURCE_OWNERSHIP_CONSTRAINT)) throw error;
  throw new ApiError('foreign_plan_resource', 'a checkpoint id or photoKey belongs to another plan');
}

/** Appends `write` in a transaction that holds the plan's row lock. */
export async function appendLockedVersion(tx: Queryable, write: VersionWrite): Promise<void> {
  const [isAppended] = await appendVersions(tx, [write]).catch(rethrowResourceError);
  if (!isAppended) throw new Error(`version=${write.version} was built from a stale snapshot of a locked plan`);
}

/** Emits `plan:updated` for a committed `write` to the members of `base`. */
export function publishVersion({ realtime }: ServerContext, base: PlanSnapshot, write: VersionWrite): PlanUpdate {
  const { planId, version, diff, createdAt, authorId } = write;
  const update = { planId, version, change: { diff, updatedAt: createdAt, updatedBy: authorId } };
  realtime.publishPlanEvent(getPlanAudience(base), 'plan:updated', update);
  return update;
}
