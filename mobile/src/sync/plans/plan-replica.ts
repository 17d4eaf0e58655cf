import {
  applyPlanDiff,
  MAX_HISTORY_VERSION_COUNT,
  type Plan,
  PlanDiffError,
  type PlanUpdate,
  type PlanVersionSummary,
  summarizePlanDiff,
} from '@waypact/core';

/** The device's copy of a plan. No function in this file decreases one of its counters. */
export interface PlanReplica {
  plan: Plan;
  /** The versions by other users that this user has not seen on this device, oldest first. */
  unseenVersions: PlanVersionSummary[];
  /** `unseenVersions` is complete up to this version. */
  summarizedVersion: number;
}

/** Raises each member's `deliveredVersion` to its value in `deliveredVersions`, which is keyed by user ID. */
export function applyReceipts(replica: PlanReplica, deliveredVersions: Record<string, number>): PlanReplica {
  const members = replica.plan.members.map((member) => ({
    ...member,
    deliveredVersion: Math.max(member.deliveredVersion, deliveredVersions[member.userId] ?? 0),
  }));
  return { ...replica, plan: { ...replica.plan, members } };
}

/** Takes the content from the higher `version` and the rest from the higher `stateVersion`. */
export function mergeSnapshot(replica: PlanReplica | undefined, snapshot: Plan): PlanReplica {
  if (!replica) return { plan: snapshot, unseenVersions: [], summarizedVersion: snapshot.version };
  const stored = replica.plan;
  const { version, title, checkpoints, updatedAt, updatedBy } = snapshot.version > stored.version ? snapshot : stored;
  const [newerState, olderState] =
    snapshot.stateVersion >= stored.stateVersion ? [snapshot, stored] : [stored, snapshot];
  // A receipt increments neither counter, so `olderState` may hold the higher one.
  return applyReceipts(
    { ...replica, plan: { ...newerState, version, title, checkpoints, updatedAt, updatedBy } },
    Object.fromEntries(olderState.members.map((member) => [member.userId, member.deliveredVersion])),
  );
}

/** Records `summaries`, which cover the versions up to `lastVersion`, except those that `userId` saved. */
export function addSummaries(
  replica: PlanReplica,
  summaries: PlanVersionSummary[],
  lastVersion: number,
  userId: string,
): PlanReplica {
  const newSummaries = summaries.filter(
    ({ version, authorId, changes }) =>
      version > replica.summarizedVersion && version <= lastVersion && authorId !== userId && changes.length > 0,
  );
  return {
    ...replica,
    unseenVersions: [...replica.unseenVersions, ...newSummaries].slice(-MAX_HISTORY_VERSION_COUNT),
    summarizedVersion: Math.max(replica.summarizedVersion, lastVersion),
  };
}

/** Returns `replica` itself unless it holds the version to which the update's diff applies. */
export function applyUpdate(replica: PlanReplica, { version, change }: PlanUpdate, userId: string): PlanReplica {
  const { plan } = replica;
  if (!change || plan.version !== version - 1) return replica;
  const { diff, updatedAt, updatedBy } = change;
  let updatedReplica: PlanReplica;
  try {
    updatedReplica = { ...replica, plan: { ...plan, ...applyPlanDiff(plan, diff), version, updatedAt, updatedBy } };
  } catch (error) {
    if (error instanceof PlanDiffError) return replica;
    throw error;
  }
  const authorName = plan.members.find((member) => member.userId === updatedBy)?.displayName;
  // The server supplies the summary after a gap, or if the author is not among the stored members.
  if (!authorName || replica.summarizedVersion !== plan.version) return updatedReplica;
  const changes = summarizePlanDiff(plan, diff);
  const summary = { version, authorId: updatedBy, authorName, createdAt: updatedAt, changes };
  return addSummaries(updatedReplica, [summary], version, userId);
}
