import { replaceEqualDeep } from '@tanstack/react-query';
import type { Plan, Profile } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { StorageWrites } from '@/platform/storage/types';

import { type Account, CACHE_KEY_PREFIX } from '../account';
import { getDraftBase, type PlanEdits, UNCREATED_VERSION } from './plan-edits';
import type { PlanReplica } from './plan-replica';

const REPLICA_KEY_PREFIX = `${CACHE_KEY_PREFIX}plans/`;
const LIST_LOADED_KEY = `${CACHE_KEY_PREFIX}plan-list-loaded`;
const EDITS_KEY_PREFIX = 'plan-edits/';
const LOCK_NAME = 'plans';

type CommitFunction = (writes: StorageWrites) => Promise<void>;

/** All that the device stores about one plan. */
export interface PlanRecord {
  replica?: PlanReplica;
  edits?: PlanEdits;
}

export interface PlanStoreState {
  records: Record<string, PlanRecord>;
  /** What screens show: each replica with the user's queued saves applied, and the plans that await creation. */
  plans: Record<string, Plan>;
  /** False until the device has fetched the account's plans once. */
  isListLoaded: boolean;
}

function buildUncreatedPlan(edits: PlanEdits, { id: userId, publicId, displayName, avatarUrl }: Profile): Plan {
  const { title, checkpoints } = edits.queuedSaves.at(-1)?.content ?? edits.draft!;
  return {
    id: edits.planId,
    title,
    checkpoints,
    ownerId: userId,
    version: UNCREATED_VERSION,
    stateVersion: UNCREATED_VERSION,
    status: 'draft',
    startedAt: null,
    endedAt: null,
    startLocation: null,
    updatedAt: edits.createdAt,
    updatedBy: userId,
    role: 'owner',
    warningAcceptedAt: null,
    members: [
      { userId, publicId, displayName, avatarUrl, role: 'owner', joinedAt: edits.createdAt, deliveredVersion: 0 },
    ],
  };
}

function buildVisiblePlan({ replica, edits }: PlanRecord, profile: Profile): Plan | undefined {
  if (!replica) return edits?.base.version === UNCREATED_VERSION ? buildUncreatedPlan(edits, profile) : undefined;
  if (edits?.base.version !== replica.plan.version || edits.queuedSaves.length === 0) return replica.plan;
  return { ...replica.plan, ...getDraftBase(edits) };
}

/** The stored plans and their mirror in memory. Storage is authoritative, since browser tabs share it. */
export class PlanStore {
  readonly state = createStore<PlanStoreState>(() => ({ records: {}, plans: {}, isListLoaded: false }));
  private isLoadQueued = false;
  private isClosed = false;

  constructor(private readonly account: Account) {
    account.addCloseHandler(() => (this.isClosed = true));
  }

  async restoreRecords(): Promise<void> {
    for (const prefix of [REPLICA_KEY_PREFIX, EDITS_KEY_PREFIX]) {
      this.account.storage.subscribeToExternalWrites(prefix, () => void this.loadRecords());
    }
    await this.loadRecords();
  }

  getRecord(planId: string): PlanRecord {
    return this.state.getState().records[planId] ?? {};
  }

  /**
   * Replaces the parts of each record that `computeChanges` returns, atomically across tabs. Memory changes only after
   * `commitWrites` has stored them.
   */
  updateRecords(
    planIds: string[],
    computeChanges: (record: PlanRecord, index: number) => PlanRecord,
    commitWrites: CommitFunction = this.account.storage.writeValues,
  ): Promise<void> {
    return this.account.storage.runExclusive(LOCK_NAME, async () => {
      const storedRecords = await Promise.all(planIds.map((planId) => this.readRecord(planId)));
      const records = { ...this.state.getState().records };
      const writes: StorageWrites = {};
      planIds.forEach((planId, index) => {
        const storedRecord = storedRecords[index]!;
        const record = replaceEqualDeep(storedRecord, { ...storedRecord, ...computeChanges(storedRecord, index) });
        if (record.replica !== storedRecord.replica) writes[REPLICA_KEY_PREFIX + planId] = record.replica;
        if (record.edits !== storedRecord.edits) writes[EDITS_KEY_PREFIX + planId] = record.edits;
        if (record.replica || record.edits) records[planId] = record;
        else delete records[planId];
      });
      if (Object.keys(writes).length > 0) await commitWrites(writes);
      this.publishRecords(records);
    });
  }

  updateRecord(
    planId: string,
    computeChanges: (record: PlanRecord) => PlanRecord,
    commitWrites?: CommitFunction,
  ): Promise<void> {
    return this.updateRecords([planId], computeChanges, commitWrites);
  }

  /** Does nothing if the device has no replica of the plan. */
  updateReplica(planId: string, computeReplica: (replica: PlanReplica) => PlanReplica): Promise<void> {
    return this.updateRecord(planId, ({ replica }) => ({ replica: replica && computeReplica(replica) }));
  }

  async markListLoaded(): Promise<void> {
    await this.account.storage.writeValues({ [LIST_LOADED_KEY]: true });
    this.state.setState({ isListLoaded: true });
  }

  private async readRecord(planId: string): Promise<PlanRecord> {
    const [replica, edits] = await Promise.all([
      this.account.storage.getValue<PlanReplica>(REPLICA_KEY_PREFIX + planId),
      this.account.storage.getValue<PlanEdits>(EDITS_KEY_PREFIX + planId),
    ]);
    return { replica, edits };
  }

  private async loadRecords(): Promise<void> {
    if (this.isLoadQueued) return;
    this.isLoadQueued = true;
    const { storage } = this.account;
    await storage.runExclusive(LOCK_NAME, async () => {
      this.isLoadQueued = false;
      const [replicas, editChains, isListLoaded] = await Promise.all([
        storage.listValues<PlanReplica>(REPLICA_KEY_PREFIX),
        storage.listValues<PlanEdits>(EDITS_KEY_PREFIX),
        storage.getValue<boolean>(LIST_LOADED_KEY),
      ]);
      const records: Record<string, PlanRecord> = {};
      for (const replica of replicas) records[replica.plan.id] = { replica };
      for (const edits of editChains) records[edits.planId] = { ...records[edits.planId], edits };
      this.publishRecords(records);
      if (isListLoaded) this.state.setState({ isListLoaded });
    });
  }

  /** Unchanged plans, checkpoints and members keep their identity, so that their rows do not render again. */
  private publishRecords(newRecords: Record<string, PlanRecord>): void {
    // A closed account's storage discards writes, so `newRecords` may not be stored.
    if (this.isClosed) return;
    const previousState = this.state.getState();
    const records = replaceEqualDeep(previousState.records, newRecords);
    const plans: Record<string, Plan> = {};
    for (const record of Object.values(records)) {
      const plan = buildVisiblePlan(record, this.account.profile.getState());
      if (plan) plans[plan.id] = plan;
    }
    this.state.setState({ records, plans: replaceEqualDeep(previousState.plans, plans) });
  }
}
