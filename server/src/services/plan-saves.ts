import {
  applyPlanDiff,
  MAX_CHECKPOINT_COUNT,
  type PatchPlanRequest,
  type PlanContent,
  PlanDiffError,
  type PlanUpdate,
  type SavePlanRequest,
} from '@waypact/core';
import { and, eq, or } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { defineServerState, type ServerContext } from '../context';
import { createBatcher } from '../db/batcher';
import { readExistingSessions } from '../db/delivery-reads';
import type { PlanSnapshot } from '../db/plan-snapshots';
import { appendVersions, type VersionWrite } from '../db/plan-writes';
import { planVersions } from '../db/schema/plans';
import { ApiError } from '../errors';
import { assertPlanNotEnded, authorizePlanAction, lockAuthorizedPlan, type PlanCaller } from './plan-access';
import { appendLockedVersion, buildVersionWrite, publishVersion } from './plan-versions';

/** A socket's session was authenticated when it connected, so each save checks that it still exists. */
type SaveCaller = PlanCaller & { sessionId: string };
type SaveRequest = SavePlanRequest | PatchPlanRequest;

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ESTIMATED_BYTES_PER_OBJECT = 400;

function estimateSnapshotBytes({ checkpoints, members }: PlanSnapshot): number {
  const objectBytes = (1 + members.length + checkpoints.length) * ESTIMATED_BYTES_PER_OBJECT;
  return checkpoints.reduce((byteCount, { notes }) => byteCount + 2 * notes.length, objectBytes);
}

const getSaveState = defineServerState(({ db }) => ({
  /** An entry may be stale: only the compare-and-swap in `appendVersions` makes a write based on it valid. */
  snapshotCache: new LRUCache<string, PlanSnapshot>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: estimateSnapshotBytes,
  }),
  appendVersion: createBatcher((writes: VersionWrite[]) => appendVersions(db, writes), { maxBatchSize: 64 }),
}));

function resolveContent(plan: PlanSnapshot, request: SaveRequest): PlanContent {
  if (!('diff' in request)) return { title: request.title ?? plan.title, checkpoints: request.checkpoints };
  try {
    const content = applyPlanDiff(plan, request.diff);
    if (content.checkpoints.length <= MAX_CHECKPOINT_COUNT) return content;
  } catch (error) {
    throw error instanceof PlanDiffError ? new ApiError('invalid_input', error.message) : error;
  }
  throw new ApiError('invalid_input', `diff exceeds maxCheckpointCount=${MAX_CHECKPOINT_COUNT}`);
}

/** Applies the rules of a save to `plan`. `editedTitle` is the title at `request.version`. */
function prepareSave(
  context: ServerContext,
  plan: PlanSnapshot,
  userId: string,
  request: SaveRequest,
  editedTitle: string,
): VersionWrite {
  const { title, overwrite, overwrittenVersion }: Partial<SavePlanRequest> =
    'diff' in request ? { title: request.diff.title } : request;
  authorizePlanAction(plan, userId, 'editCheckpoints');
  if (overwrite) authorizePlanAction(plan, userId, 'overwritePlan');
  if (title !== undefined && title !== editedTitle) authorizePlanAction(plan, userId, 'renamePlan');
  assertPlanNotEnded(plan);
  const expectedVersion = overwrite ? (overwrittenVersion ?? plan.version) : request.version;
  if (expectedVersion !== plan.version) {
    throw new ApiError('plan_version_conflict', `version=${expectedVersion} is stale; currentVersion=${plan.version}`);
  }
  return buildVersionWrite(context, plan, resolveContent(plan, request), { saveId: request.saveId, authorId: userId });
}

function completeSave(context: ServerContext, base: PlanSnapshot, write: VersionWrite): PlanUpdate {
  const { version, title, checkpoints, createdAt, authorId } = write;
  getSaveState(context).snapshotCache.set(base.id, {
    ...base,
    version,
    title,
    checkpoints,
    updatedAt: createdAt,
    updatedBy: authorId,
  });
  return publishVersion(context, base, write);
}

/** Saves against the cached snapshot in one statement. Returns undefined where `saveUnderLock` must decide. */
async function saveOptimistically(
  context: ServerContext,
  { planId, userId, sessionId }: SaveCaller,
  request: SaveRequest,
): Promise<PlanUpdate | undefined> {
  const { snapshotCache, appendVersion } = getSaveState(context);
  const plan = snapshotCache.get(planId);
  if (plan?.version !== request.version) return undefined;
  let write: VersionWrite;
  try {
    write = prepareSave(context, plan, userId, request, plan.title);
    if (!(await appendVersion({ ...write, sessionId }))) return undefined;
  } catch {
    // The snapshot may be stale, or another write may have failed the batch.
    return undefined;
  }
  return completeSave(context, plan, write);
}

async function saveUnderLock(context: ServerContext, caller: SaveCaller, request: SaveRequest): Promise<PlanUpdate> {
  const [session] = await readExistingSessions(context.db, [caller.sessionId]);
  if (!session) throw new ApiError('unauthenticated', 'session has ended');
  const result = await lockAuthorizedPlan(context, caller, 'readPlan', async ({ tx, plan }) => {
    const { planId, saveId, version, title, authorId } = planVersions;
    const rows = await tx
      .select({ saveId, version, title, authorId })
      .from(planVersions)
      .where(and(eq(planId, plan.id), or(eq(saveId, request.saveId), eq(version, request.version))));

    const repeatedSave = rows.find((row) => row.saveId === request.saveId);
    if (repeatedSave) {
      // Its author learns that the save was committed even after a demotion.
      if (repeatedSave.authorId !== caller.userId) authorizePlanAction(plan, caller.userId, 'editCheckpoints');
      return { repeatedVersion: repeatedSave.version };
    }
    const editedTitle = rows.find((row) => row.version === request.version)?.title ?? plan.title;
    const write = prepareSave(context, plan, caller.userId, request, editedTitle);
    await appendLockedVersion(tx, write);
    return { plan, write };
  });
  return result.write
    ? completeSave(context, result.plan, result.write)
    : { planId: caller.planId, version: result.repeatedVersion };
}

/** Saves once per `saveId`. The result's `version` is the one that this `saveId` created. */
export async function savePlan(context: ServerContext, caller: SaveCaller, request: SaveRequest): Promise<PlanUpdate> {
  return (await saveOptimistically(context, caller, request)) ?? saveUnderLock(context, caller, request);
}
