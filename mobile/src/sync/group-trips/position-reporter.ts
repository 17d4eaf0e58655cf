import { computeDistanceM, type PositionReport } from '@waypact/core';

import type { LocationFix } from '@/platform/location/types';

import type { Account } from '../account';
import { isLocationPermitted, locationModule } from '../location/location-module';
import { type OutboxEntry, PRIORITY_QUEUE_NAME } from '../outbox';
import { planModule } from '../plans/plan-module';
import { alertModule } from './alert-module';

/** A plan with which the user shares their position. */
export interface ReportTarget {
  planId: string;
  nextCheckpointId?: string;
}

interface TargetSource {
  listTargets(): ReportTarget[];
  hasJoined(planId: string): boolean;
}

/** Without a `report`, it removes the user's position. */
interface QueuedPosition {
  planId: string;
  report?: PositionReport;
}

const MOVING_REPORT_INTERVAL_MS = 15_000;
export const HEARTBEAT_INTERVAL_MS = 60_000;
const MIN_MOVEMENT_M = 5;
const ALERT_COLLECTION_INTERVAL_MS = 15_000;
/** A browser reports no fix while the device is still, so a timer also checks whether a report is due. */
const CHECK_INTERVAL_MS = 1000;
const POSITION_KIND = 'position';

/** A plan has one entry ID, so only its latest position stays queued. */
export function createPositionEntry(payload: QueuedPosition): Omit<OutboxEntry<QueuedPosition>, 'sequence'> {
  return { id: `${POSITION_KIND}/${payload.planId}`, kind: POSITION_KIND, queueName: POSITION_KIND, payload };
}

/** Absolute, so that setting the device's clock back does not suspend the reports. */
function getElapsedMs(startTimeMs: number): number {
  return Math.abs(Date.now() - startTimeMs);
}

/** Reports the device's position to each target plan, from the background too. */
export class PositionReporter {
  private readonly lastReports = new Map<string, ReportTarget & { fix: LocationFix; queuedAtMs: number }>();
  /** Undefined until a fix arrives after joining: where the user was before is not shared. */
  private latestFix?: LocationFix;
  private alertsCollectedAtMs = 0;
  private stopReporting?: () => void;

  constructor(
    private readonly account: Account,
    private readonly source: TargetSource,
  ) {
    account.outbox.registerHandler<QueuedPosition>(POSITION_KIND, {
      async sendEntry({ payload: { planId, report } }) {
        // Another tab may have queued a report just as this one stopped sharing.
        if (report && source.hasJoined(planId)) await account.api.put(`/plans/${planId}/position`, report);
        else await account.api.delete(`/plans/${planId}/position`);
      },
      // Without a socket, the refusal is how a background task learns that the trip has ended.
      handleRejection: ({ payload }) =>
        account
          .getModule(planModule)
          .refreshPlan(payload.planId)
          .catch(() => undefined),
    });
    account.addCloseHandler((reason) => {
      this.stopReporting?.();
      if (reason !== 'signed-out') return;
      // Not awaited, so that signing out works offline. The marker then shows as offline until the trip ends.
      for (const { planId } of source.listTargets())
        account.api.delete(`/plans/${planId}/position`).catch(() => undefined);
    });
  }

  /** Call when the targets may have changed. */
  applyTargets(): void {
    const planIds = this.source.listTargets().map(({ planId }) => planId);
    for (const planId of this.lastReports.keys()) if (!planIds.includes(planId)) this.lastReports.delete(planId);
    if (planIds.length === 0) this.stopReporting?.();
    else if (this.stopReporting) void this.sendDueReports();
    else this.startReporting();
  }

  private startReporting(): void {
    const checkTimer = setInterval(() => void this.sendDueReports(), CHECK_INTERVAL_MS);
    const releaseLocation = this.account.getModule(locationModule).acquireLocation('background', (fixes) => {
      this.latestFix = fixes.at(-1);
      return Promise.all([this.sendDueReports(), this.collectAlerts()]);
    });
    this.stopReporting = () => {
      clearInterval(checkTimer);
      releaseLocation();
      this.latestFix = this.stopReporting = undefined;
    };
  }

  private isReportDue({ planId, nextCheckpointId }: ReportTarget, fix: LocationFix): boolean {
    const lastReport = this.lastReports.get(planId);
    if (!lastReport || lastReport.nextCheckpointId !== nextCheckpointId) return true;
    const isMoving = computeDistanceM(lastReport.fix, fix) >= MIN_MOVEMENT_M;
    return getElapsedMs(lastReport.queuedAtMs) >= (isMoving ? MOVING_REPORT_INTERVAL_MS : HEARTBEAT_INTERVAL_MS);
  }

  /** Resolves after the attempt to send, which keeps a background task alive for it. */
  private async sendDueReports(): Promise<void> {
    const { account, latestFix: fix } = this;
    if (!fix || !isLocationPermitted(account.getModule(locationModule).store.getState().permission)) return;
    const dueTargets = this.source.listTargets().filter((target) => this.isReportDue(target, fix));
    if (dueTargets.length === 0) return;

    const { lat, lon, accuracyM, heading } = fix;
    const recordedAt = new Date(fix.time).toISOString();
    await Promise.all(
      dueTargets.map(({ planId, nextCheckpointId }) => {
        this.lastReports.set(planId, { planId, nextCheckpointId, fix, queuedAtMs: Date.now() });
        const report = { lat, lon, accuracyM, heading, recordedAt, nextCheckpointId };
        return account.outbox.enqueueEntry(createPositionEntry({ planId, report }));
      }),
    );
    // Android suspends retry timers in the background, so a queued alert is attempted here too.
    await Promise.all([PRIORITY_QUEUE_NAME, POSITION_KIND].map((queueName) => account.outbox.flushQueue(queueName)));
  }

  /** The system may suspend the socket of a locked phone, but it keeps running the location task. */
  private async collectAlerts(): Promise<void> {
    const { isForeground } = this.account.services.lifecycle.getState();
    if (isForeground || getElapsedMs(this.alertsCollectedAtMs) < ALERT_COLLECTION_INTERVAL_MS) return;
    this.alertsCollectedAtMs = Date.now();
    const alerts = this.account.getModule(alertModule);
    await Promise.all(this.source.listTargets().map(({ planId }) => alerts.fetchAlerts(planId)));
  }
}
