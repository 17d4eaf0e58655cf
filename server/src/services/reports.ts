import { randomUUID } from 'node:crypto';

import type { CreateReportRequest, ItemList, Report, ReportTarget } from '@waypact/core';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction } from '../db/client';
import { reportImages, reports } from '../db/schema/reports';
import { ApiError } from '../errors';
import { defineRateLimit } from './rate-limits';
import { copyReportTarget } from './report-targets';

export type ReportRow = typeof reports.$inferSelect;

const CLOSED_COPY_RETENTION_DAYS = 14;
const reportLimit = defineRateLimit({ name: 'reports', maxCount: 60, windowSec: 3600, store: 'database' });

export function matchReportTarget({ targetType, targetId }: ReportTarget): SQL | undefined {
  return and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));
}

function serializeReport(row: ReportRow): Report {
  const { id, targetType, targetId, targetName, reason, isHidden } = row;
  return {
    id,
    reporterId: row.reporterId!,
    targetType,
    targetId,
    targetName,
    reason,
    text: row.text ?? undefined,
    createdAt: row.createdAt.toISOString(),
    status: row.closedAt ? 'closed' : 'open',
    isHidden,
  };
}

export async function listOwnReports({ db }: ServerContext, reporterId: string): Promise<ItemList<Report>> {
  const rows = await db.select().from(reports).where(eq(reports.reporterId, reporterId)).orderBy(reports.createdAt);
  return { items: rows.map(serializeReport) };
}

/** Stores the report with a copy of its target. A repeated `id` returns the stored report. */
export async function createReport(
  context: ServerContext,
  reporterId: string,
  { id = randomUUID(), ...request }: CreateReportRequest,
): Promise<Report> {
  const { db, clock, realtime } = context;
  const isOwnReport = eq(reports.reporterId, reporterId);
  const readOwnRow = async (): Promise<ReportRow | undefined> =>
    (
      await db
        .select()
        .from(reports)
        .where(and(isOwnReport, eq(reports.id, id)))
    )[0];

  if (!(await readOwnRow())) {
    const targetCopy = await copyReportTarget(db, reporterId, request);
    if (!targetCopy) throw new ApiError('not_found', 'targetId is unknown, or the caller cannot see it');
    await reportLimit.consumeQuota(context, reporterId);
    const { images, ...copy } = targetCopy;
    const isHidden = (await db.$count(reports, and(isOwnReport, matchReportTarget(request), reports.isHidden))) > 0;
    await runTransaction(db, async (tx) => {
      const { rowCount } = await tx
        .insert(reports)
        .values({
          ...request,
          ...copy,
          id,
          reporterId,
          text: request.text || null,
          isHidden,
          createdAt: clock.getTime(),
        })
        .onConflictDoNothing();
      if (rowCount) for (const image of images) await tx.insert(reportImages).values({ ...image, reportId: id });
    });
    realtime.publishUserEvent([reporterId], 'account:updated', {});
  }
  const row = await readOwnRow();
  if (!row) throw new ApiError('id_conflict', `report id=${id} is already used`);
  return serializeReport(row);
}

export async function setTargetHidden(
  { db, realtime }: ServerContext,
  reporterId: string,
  target: ReportTarget,
  isHidden: boolean,
): Promise<void> {
  const { rowCount } = await db
    .update(reports)
    .set({ isHidden })
    .where(and(eq(reports.reporterId, reporterId), matchReportTarget(target)));
  if (!rowCount) throw new ApiError('not_found', `the caller has not reported targetId=${target.targetId}`);
  realtime.publishUserEvent([reporterId], 'account:updated', {});
}

/** The row of a report stays while its reporter has an account, because it records what they have hidden. */
export async function deleteClosedReportCopies({ db, clock }: ServerContext): Promise<void> {
  const isPastRetention = lt(reports.closedAt, subDays(clock.getTime(), CLOSED_COPY_RETENTION_DAYS));
  await db.delete(reports).where(and(isPastRetention, isNull(reports.reporterId)));
  await db
    .delete(reportImages)
    .where(inArray(reportImages.reportId, db.select({ id: reports.id }).from(reports).where(isPastRetention)));
  await db
    .update(reports)
    .set({ checkpoints: null })
    .where(and(isPastRetention, isNotNull(reports.checkpoints)));
}
