import { findNextCheckpoint, findReachedCheckpointIds, type Plan } from '@waypact/core';

import type { LocationFix } from '@/platform/location/types';

import type { Account } from '../account';
import { locationModule } from '../location/location-module';
import type { OutboxEntry } from '../outbox';
import { getPlanQueueName, planModule } from '../plans/plan-module';
import { PlanRecords } from './plan-records';
import { createPositionEntry, PositionReporter, type ReportTarget } from './position-reporter';

/** The user's part in one plan's trip, on this device. */
export interface Participation {
  planId: string;
  hasAcknowledgedWarning?: boolean;
  /** Takes effect only while the plan is active. */
  hasJoined?: boolean;
  /** Reached or skipped, in that order. */
  passedCheckpointIds: string[];
}

const WARNING_KIND = 'warning-acknowledgement';
/** A coarser fix can jump across a checkpoint that the user never came near. */
const MAX_PROGRESS_ACCURACY_M = 100;

export function isSharingPosition(plan: Plan, participation: Participation | undefined): boolean {
  return plan.status === 'active' && participation?.hasJoined === true;
}

export function hasAcknowledgedWarning(plan: Plan, participation: Participation | undefined): boolean {
  return plan.warningAcceptedAt !== null || participation?.hasAcknowledgedWarning === true;
}

/** Joins and leaves trips, and advances the user's next checkpoint. It needs neither a network nor a UI. */
class ParticipationController {
  readonly store: PlanRecords<Participation>['store'];
  private readonly records: PlanRecords<Participation>;
  private readonly reporter: PositionReporter;
  /** By plan ID, the function that stops tracking each joined trip. */
  private readonly trackers = new Map<string, () => void>();

  constructor(private readonly account: Account) {
    this.records = new PlanRecords(account.storage, 'group-trips/');
    this.store = this.records.store;
    this.reporter = new PositionReporter(account, {
      listTargets: () => this.listReportTargets(),
      hasJoined: (planId) => this.store.getState()[planId]?.hasJoined === true,
    });
  }

  async restoreParticipations(): Promise<void> {
    const { account } = this;
    const plans = account.getModule(planModule);
    await this.records.loadRecords();
    account.outbox.registerHandler<{ planId: string }>(WARNING_KIND, {
      sendEntry: async ({ payload }) => void (await account.api.put(`/plans/${payload.planId}/warning-ack`)),
      handleRejection: () => undefined,
    });
    plans.addRemovalListener((planId) => this.records.deleteRecord(planId));
    for (const source of [this.store, plans.store])
      account.addCloseHandler(source.subscribe(() => this.applySharing()));
    this.applySharing();
  }

  acknowledgeWarning(planId: string): Promise<void> {
    // In the plan's queue, it waits for the creation of a plan that was made offline.
    const entry = {
      id: `${WARNING_KIND}/${planId}`,
      kind: WARNING_KIND,
      queueName: getPlanQueueName(planId),
      payload: { planId },
    };
    return this.updateParticipation(planId, () => ({ hasAcknowledgedWarning: true }), entry);
  }

  joinTrip(planId: string): Promise<void> {
    return this.updateParticipation(planId, () => ({ hasJoined: true }));
  }

  /** Replaces any queued position with the request that removes the user's marker. */
  stopSharing(planId: string): Promise<void> {
    return this.updateParticipation(planId, () => ({ hasJoined: false }), createPositionEntry({ planId }));
  }

  passCheckpoints(planId: string, checkpointIds: string[]): Promise<void> {
    return this.updateParticipation(planId, ({ passedCheckpointIds }) => ({
      passedCheckpointIds: [...new Set([...passedCheckpointIds, ...checkpointIds])],
    }));
  }

  restoreCheckpoint(planId: string, checkpointId: string): Promise<void> {
    return this.updateParticipation(planId, ({ passedCheckpointIds }) => ({
      passedCheckpointIds: passedCheckpointIds.filter((id) => id !== checkpointId),
    }));
  }

  /** Advances the plan's next checkpoint from the device's fixes. Returns a function that stops doing so. */
  trackProgress(planId: string): () => void {
    let previousFix: LocationFix | undefined;
    return this.account.getModule(locationModule).acquireLocation('foreground', async (fixes) => {
      const plan = this.account.getModule(planModule).store.getState().plans[planId];
      if (plan?.status !== 'active') return;
      const reachedIds: string[] = [];
      for (const fix of fixes.filter(({ accuracyM }) => accuracyM <= MAX_PROGRESS_ACCURACY_M)) {
        const passedIds = [...this.getPassedIds(planId), ...reachedIds];
        reachedIds.push(...findReachedCheckpointIds(plan.checkpoints, passedIds, fix, previousFix));
        previousFix = fix;
      }
      if (reachedIds.length > 0) await this.passCheckpoints(planId, reachedIds);
    });
  }

  private getPassedIds(planId: string): string[] {
    return this.store.getState()[planId]?.passedCheckpointIds ?? [];
  }

  private listReportTargets(): ReportTarget[] {
    return Object.values(this.account.getModule(planModule).store.getState().plans)
      .filter((plan) => isSharingPosition(plan, this.store.getState()[plan.id]))
      .map(({ id, checkpoints }) => ({
        planId: id,
        nextCheckpointId: findNextCheckpoint(checkpoints, this.getPassedIds(id))?.id,
      }));
  }

  private applySharing(): void {
    this.reporter.applyTargets();
    const planIds = this.listReportTargets().map(({ planId }) => planId);
    for (const planId of planIds) if (!this.trackers.has(planId)) this.trackers.set(planId, this.trackProgress(planId));
    for (const [planId, stopTracking] of this.trackers) {
      if (planIds.includes(planId)) continue;
      stopTracking();
      this.trackers.delete(planId);
    }
  }

  private updateParticipation(
    planId: string,
    computeChanges: (participation: Participation) => Partial<Participation>,
    entry?: Omit<OutboxEntry, 'sequence'>,
  ): Promise<void> {
    return this.records.updateRecord(
      planId,
      (participation = { planId, passedCheckpointIds: [] }) => ({ ...participation, ...computeChanges(participation) }),
      entry && ((writes) => this.account.outbox.enqueueEntry(entry, writes)),
    );
  }
}

export async function participationModule(account: Account): Promise<ParticipationController> {
  const controller = new ParticipationController(account);
  await controller.restoreParticipations();
  return controller;
}
