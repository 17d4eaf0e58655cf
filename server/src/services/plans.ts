import { randomUUID } from 'node:crypto';

import { collectPhotoKeys, type CreatePlanRequest, type ItemList, type Plan } from '@waypact/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import { readPlanSnapshot, readUserPlanSnapshots } from '../db/plan-snapshots';
import { memberships, plans, usedPlanIds } from '../db/schema/plans';
import { ApiError } from '../errors';
import { closePendingInvitations } from './invitation-states';
import { copyPhotos } from './photos';
import {
  lockAuthorizedPlan,
  type PlanCaller,
  type PlanTransaction,
  publishPlanState,
  readAuthorizedPlan,
  serializePlan,
} from './plan-access';
import { appendLockedVersion, buildVersionWrite } from './plan-versions';

const PLAN_PAGE_SIZE = 100;

export interface PlanCreation {
  plan: Plan;
  /** False if the owner repeated the `id`. */
  isCreated: boolean;
}

export async function getPlan(context: ServerContext, caller: PlanCaller): Promise<Plan> {
  return serializePlan(await readAuthorizedPlan(context, caller, 'readPlan'), caller.userId);
}

export async function listPlans({ db }: ServerContext, userId: string, cursor?: string): Promise<ItemList<Plan>> {
  const snapshots = await readUserPlanSnapshots(db, userId, cursor ?? null, PLAN_PAGE_SIZE);
  return { items: snapshots.map((plan) => serializePlan(plan, userId)), nextCursor: snapshots[PLAN_PAGE_SIZE - 1]?.id };
}

/** Inserts the plan unless its ID was used before. `buildContent` runs once the plan row exists. */
async function insertPlan(
  context: ServerContext,
  tx: Queryable,
  { planId, userId }: PlanCaller,
  buildContent: () => Promise<Omit<CreatePlanRequest, 'id'>>,
): Promise<boolean> {
  const { rowCount } = await tx.insert(usedPlanIds).values({ id: planId }).onConflictDoNothing();
  if (!rowCount) return false;
  const base = { id: planId, version: 0, stateVersion: 1 };
  await tx.insert(plans).values({ ...base, ownerId: userId });
  await tx
    .insert(memberships)
    .values({ planId, userId, grantedRole: 'edit', joinedAt: context.clock.getTime(), joinedVersion: 1 });
  const author = { saveId: randomUUID(), authorId: userId };
  const write = buildVersionWrite(context, { ...base, title: '', checkpoints: [] }, await buildContent(), author);
  await appendLockedVersion(tx, { ...write, diff: {}, changes: [] });
  return true;
}

async function completeCreation(
  context: ServerContext,
  { planId, userId }: PlanCaller,
  isCreated: boolean,
): Promise<PlanCreation> {
  const plan = await readPlanSnapshot(context.db, planId);
  if (plan?.ownerId !== userId) throw new ApiError('id_conflict', `plan id=${planId} is already used`);
  if (isCreated) publishPlanState(context, plan);
  return { plan: serializePlan(plan, userId), isCreated };
}

export async function createPlan(
  context: ServerContext,
  userId: string,
  request: CreatePlanRequest,
): Promise<PlanCreation> {
  const owner = { planId: request.id, userId };
  const isCreated = await runTransaction(context.db, (tx) => insertPlan(context, tx, owner, async () => request));
  return completeCreation(context, owner, isCreated);
}

/** Creates the draft `copyId` with the content and photos of the caller's plan, and no other members. */
export async function duplicatePlan(context: ServerContext, caller: PlanCaller, copyId: string): Promise<PlanCreation> {
  const owner = { planId: copyId, userId: caller.userId };
  const isCreated = await lockAuthorizedPlan(context, caller, 'duplicatePlan', ({ tx, plan }) =>
    insertPlan(context, tx, owner, async () => {
      const copiedKeys = await copyPhotos(context, tx, collectPhotoKeys(plan), copyId);
      const checkpoints = plan.checkpoints.map((checkpoint) => ({
        ...checkpoint,
        id: randomUUID(),
        photoKeys: checkpoint.photoKeys.flatMap((photoKey) => copiedKeys.get(photoKey) ?? []),
      }));
      return { title: plan.title, checkpoints };
    }),
  );
  return completeCreation(context, owner, isCreated);
}

/** Deletes the locked plan with all that belongs to it, and removes it from the members' devices. */
export async function deleteLockedPlan(context: ServerContext, transaction: PlanTransaction): Promise<void> {
  const { tx, plan } = transaction;
  await closePendingInvitations(context, transaction, 'revoked');
  await tx.delete(plans).where(eq(plans.id, plan.id));
  // An empty audience evicts every socket, which emits `plan:removed`.
  transaction.runAfterCommit(() =>
    publishPlanState(context, { ...plan, stateVersion: plan.stateVersion + 1, members: [] }),
  );
}

export function deletePlan(context: ServerContext, caller: PlanCaller): Promise<void> {
  return lockAuthorizedPlan(context, caller, 'deletePlan', (transaction) => deleteLockedPlan(context, transaction));
}
