import { randomUUID } from 'node:crypto';

import { type Checkpoint, collectPhotoKeys, type PlanDiff } from '@waypact/core';
import { and, eq, inArray, isNull, not } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import { readPlanSnapshot } from '../db/plan-snapshots';
import { avatars, profiles } from '../db/schema/accounts';
import { photos, planResources, plans, planVersions } from '../db/schema/plans';
import { reportImages, reports } from '../db/schema/reports';
import { incrementStateVersion } from './plan-access';
import { appendLockedVersion, buildVersionWrite } from './plan-versions';
import { DEFAULT_DISPLAY_NAME, listMemberPlanIds } from './profiles';
import { matchReportTarget, type ReportRow } from './reports';

/** The operator's command has no sockets. Each server's reconciliation poll delivers what it commits. */
export type OperatorContext = Pick<ServerContext, 'db' | 'clock'>;

export function listReports({ db }: OperatorContext, includesClosed: boolean): Promise<ReportRow[]> {
  return db
    .select()
    .from(reports)
    .where(includesClosed ? undefined : isNull(reports.closedAt))
    .orderBy(reports.createdAt);
}

export async function findReport({ db }: OperatorContext, reportId: string): Promise<ReportRow | undefined> {
  return (await db.select().from(reports).where(eq(reports.id, reportId)))[0];
}

export function listReportImages({ db }: OperatorContext, reportId: string): Promise<{ key: string; image: Buffer }[]> {
  return db.select().from(reportImages).where(eq(reportImages.reportId, reportId));
}

export async function closeReport({ db, clock }: OperatorContext, reportId: string): Promise<void> {
  await db
    .update(reports)
    .set({ closedAt: clock.getTime() })
    .where(and(eq(reports.id, reportId), isNull(reports.closedAt)));
}

/** Locks the plan and appends a version with the result of `editCheckpoints`, unless that changes nothing. */
async function appendOperatorVersion(
  context: OperatorContext,
  tx: Queryable,
  planId: string,
  editCheckpoints: (checkpoints: Checkpoint[]) => Checkpoint[],
): Promise<void> {
  await incrementStateVersion(tx, planId);
  const plan = await readPlanSnapshot(tx, planId);
  if (!plan) return;
  const content = { title: plan.title, checkpoints: editCheckpoints(plan.checkpoints) };
  const write = buildVersionWrite(context, plan, content, { saveId: randomUUID(), authorId: null });
  if (write.changes.length === 0) return;
  await appendLockedVersion(tx, write);
  await tx
    .update(planVersions)
    .set({ isModeration: true })
    .where(and(eq(planVersions.planId, planId), eq(planVersions.version, write.version)));
}

/** `wasUploaded` also refuses an upload of these keys that is still queued on a device. */
async function deletePhotos(tx: Queryable, photoKeys: string[]): Promise<void> {
  await tx.update(planResources).set({ wasUploaded: true }).where(inArray(planResources.id, photoKeys));
  await tx.delete(photos).where(inArray(photos.key, photoKeys));
}

const REDACTED_FIELDS = { name: 'Reported checkpoint', lat: 0, lon: 0, notes: '', photoKeys: [] };

/** Keeps the checkpoint's index, because a device that is behind applies logged diffs to content that still has it. */
function redactDiff(diff: PlanDiff, id: string): PlanDiff {
  return {
    ...diff,
    added: diff.added?.map((entry) =>
      entry.checkpoint.id === id ? { ...entry, checkpoint: { id, ...REDACTED_FIELDS } } : entry,
    ),
    edited: diff.edited?.filter((edit) => edit.id !== id),
  };
}

async function eraseCheckpointHistory(tx: Queryable, planId: string, checkpointId: string): Promise<void> {
  const matchesPlan = eq(planVersions.planId, planId);
  const rows = await tx
    .select()
    .from(planVersions)
    .where(and(matchesPlan, not(planVersions.isPruned)));
  const reportedCopies = rows.flatMap(({ checkpoints }) => checkpoints.filter(({ id }) => id === checkpointId));
  await deletePhotos(tx, collectPhotoKeys({ checkpoints: reportedCopies }));
  for (const { version, checkpoints, diff, changes } of rows) {
    await tx
      .update(planVersions)
      .set({
        checkpoints: checkpoints.filter(({ id }) => id !== checkpointId),
        diff: redactDiff(diff, checkpointId),
        changes: changes.flatMap((change) => {
          if (change.kind === 'retitled' || change.checkpointId !== checkpointId) return change;
          return change.kind === 'removed' ? { ...change, name: 'a reported checkpoint' } : [];
        }),
      })
      .where(and(matchesPlan, eq(planVersions.version, version)));
  }
}

async function removeTarget(context: OperatorContext, tx: Queryable, report: ReportRow): Promise<void> {
  const { targetType, targetId, planId } = report;
  switch (targetType) {
    case 'plan':
      await tx.delete(plans).where(eq(plans.id, targetId));
      return;
    case 'checkpoint':
      await appendOperatorVersion(context, tx, planId!, (checkpoints) =>
        checkpoints.filter(({ id }) => id !== targetId),
      );
      return eraseCheckpointHistory(tx, planId!, targetId);
    case 'photo':
      await appendOperatorVersion(context, tx, planId!, (checkpoints) =>
        checkpoints.map((checkpoint) => ({
          ...checkpoint,
          photoKeys: checkpoint.photoKeys.filter((photoKey) => photoKey !== targetId),
        })),
      );
      return deletePhotos(tx, [targetId]);
    case 'profile':
      // Sorted to match the lock order of `lockPlans`.
      for (const id of (await listMemberPlanIds(tx, targetId)).sort()) await incrementStateVersion(tx, id);
      await tx
        .update(profiles)
        .set({ displayName: DEFAULT_DISPLAY_NAME, avatarUrl: null })
        .where(eq(profiles.id, targetId));
      await tx.delete(avatars).where(eq(avatars.userId, targetId));
  }
}

/** Removes the report's target and closes every open report about it. Returns the count of closed reports. */
export function removeReportedContent(context: OperatorContext, report: ReportRow): Promise<number> {
  return runTransaction(context.db, async (tx) => {
    await removeTarget(context, tx, report);
    const { rowCount } = await tx
      .update(reports)
      .set({ closedAt: context.clock.getTime() })
      .where(and(matchReportTarget(report), isNull(reports.closedAt)));
    return rowCount ?? 0;
  });
}
