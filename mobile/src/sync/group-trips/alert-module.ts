import { replaceEqualDeep } from '@tanstack/react-query';
import {
  type Alert,
  type AlertKind,
  type AlertList,
  isGroupTripRetained,
  MAX_RESOLVED_ALERT_COUNT,
  type Plan,
} from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/api/client';

import { type Account, CACHE_KEY_PREFIX } from '../account';
import { locationModule } from '../location/location-module';
import { type OutboxEntry, PRIORITY_QUEUE_NAME } from '../outbox';
import { planModule } from '../plans/plan-module';
import {
  addAcknowledgement,
  addAlert,
  type AlertRecord,
  getOwnAlertStatus,
  type IncomingAlert,
  listClosedAlerts,
  listIncomingAlerts,
  mergeAlertList,
  type OwnAlertStatus,
  type QueuedAlert,
} from './alert-state';
import { LABEL_BY_ALERT_KIND } from './alert-wording';
import { PlanRecords } from './plan-records';

interface AlertState {
  /** The latest open SOS of each other member. */
  incomingAlerts: IncomingAlert[];
  ownStatuses: OwnAlertStatus[];
}

type AlertReference = Pick<Alert, 'id' | 'planId'>;

const ALERT_KIND = 'alert';
const ACKNOWLEDGEMENT_KIND = 'alert-acknowledgement';
/** Retries a failed fetch, and notices the end of a trip's retention period. */
const MAINTENANCE_INTERVAL_MS = 15_000;

function createEmptyRecord(planId: string): AlertRecord {
  return { planId, stateVersion: 0, alerts: [] };
}

/** Queues the user's SOS and Safe alerts, and holds those of the other members. */
class AlertController {
  readonly store = createStore<AlertState>(() => ({ incomingAlerts: [], ownStatuses: [] }));
  private readonly records: PlanRecords<AlertRecord>;
  /** By plan ID, the `stateVersion` for which a fetch is in flight. */
  private readonly requestedVersions = new Map<string, number>();
  private readonly safeListeners = new Set<(alert: IncomingAlert) => void>();

  constructor(private readonly account: Account) {
    this.records = new PlanRecords(account.storage, `${CACHE_KEY_PREFIX}alerts/`);
  }

  async startSyncing(): Promise<void> {
    const { account } = this;
    const { connection, outbox } = account;
    const planStore = account.getModule(planModule).store;
    await this.records.loadRecords();

    outbox.registerHandler<QueuedAlert>(ALERT_KIND, {
      sendEntry: (entry) => this.postAlert(entry),
      handleRejection: ({ payload }) => `Your ${LABEL_BY_ALERT_KIND[payload.kind]} was not sent.`,
    });
    outbox.registerHandler<AlertReference>(ACKNOWLEDGEMENT_KIND, {
      sendEntry: async ({ payload: { id, planId } }) => {
        await account.api.put(`/plans/${planId}/alerts/${id}/ack`);
        await this.updateRecord(planId, (record) => addAcknowledgement(record, id, account.userId));
      },
      handleRejection: () => undefined,
    });
    connection.addEventListener('alert:sos', (alert) => void this.storeAlert(alert));
    connection.addEventListener(
      'alert:safe',
      (alert) => void this.storeAlert(alert).then(() => this.announceSafe(alert)),
    );
    for (const source of [this.records.store, outbox.store, planStore]) source.subscribe(() => this.deriveState());
    for (const source of [connection.store, planStore]) source.subscribe(() => this.synchronizePlans());
    const maintenanceTimer = setInterval(() => this.synchronizePlans(), MAINTENANCE_INTERVAL_MS);
    account.addCloseHandler(() => clearInterval(maintenanceTimer));
    this.deriveState();
  }

  /** Stores the alert with the last known position, without waiting for a fix. Resolves once it is stored. */
  sendAlert(planId: string, kind: AlertKind): Promise<void> {
    const { fix } = this.account.getModule(locationModule).store.getState();
    const openAlertIds = this.store.getState().ownStatuses.find((status) => status.planId === planId)?.openAlertIds;
    const payload: QueuedAlert = {
      id: this.account.services.generateId(),
      planId,
      kind,
      createdAt: new Date().toISOString(),
      lat: fix?.lat,
      lon: fix?.lon,
      recordedAt: fix && new Date(fix.time).toISOString(),
      resolvedAlertIds: kind === 'safe' ? openAlertIds?.slice(-MAX_RESOLVED_ALERT_COUNT) : undefined,
    };
    return this.account.outbox.enqueueEntry({
      id: payload.id,
      kind: ALERT_KIND,
      queueName: PRIORITY_QUEUE_NAME,
      payload,
    });
  }

  acknowledgeAlert({ id, planId }: AlertReference): Promise<void> {
    return this.account.outbox.enqueueEntry({
      id: `${ACKNOWLEDGEMENT_KIND}/${id}`,
      kind: ACKNOWLEDGEMENT_KIND,
      queueName: ACKNOWLEDGEMENT_KIND,
      payload: { id, planId },
    });
  }

  /** Calls `listener` when another member sends a Safe that leaves them with no open SOS. Returns its remover. */
  addSafeListener(listener: (alert: IncomingAlert) => void): () => void {
    this.safeListeners.add(listener);
    return () => void this.safeListeners.delete(listener);
  }

  /** Collects the plan's open alerts without the socket. A failed request changes nothing. */
  async fetchAlerts(planId: string): Promise<void> {
    const response = await this.account.api.get<AlertList>(`/plans/${planId}/alerts`).catch(() => undefined);
    if (!response || response.data.stateVersion <= this.getRecord(planId).stateVersion) return;
    let closedAlerts: Alert[] = [];
    await this.updateRecord(planId, (record) => {
      const mergedRecord = mergeAlertList(record, response.data);
      closedAlerts = listClosedAlerts(record, mergedRecord);
      return mergedRecord;
    });
    if (closedAlerts.length > 0) await this.announceMissedSafes(planId, closedAlerts).catch(() => undefined);
  }

  /** An SOS also closes when its sender's membership ends or the trip expires, so the current plan decides. */
  private async announceMissedSafes(planId: string, closedAlerts: Alert[]): Promise<void> {
    const plans = this.account.getModule(planModule);
    await plans.refreshPlan(planId);
    const plan = plans.store.getState().plans[planId];
    if (plan?.status !== 'active') return;
    for (const alert of closedAlerts) {
      if (plan.members.some(({ userId, joinedAt }) => userId === alert.senderId && joinedAt <= alert.createdAt))
        this.announceSafe(alert);
    }
  }

  private async postAlert(entry: OutboxEntry<QueuedAlert>): Promise<void> {
    const { api, outbox } = this.account;
    const { planId, ...request } = entry.payload;
    try {
      const { data: alert } = await api.post<Alert>(`/plans/${planId}/alerts`, request);
      await this.storeAlert(alert);
      if (alert.kind === 'safe') await outbox.removeEntries(({ id }) => alert.resolvedAlertIds.includes(id));
    } catch (error) {
      if (!hasErrorCode(error, 'rate_limited') || entry.queueName !== PRIORITY_QUEUE_NAME) throw error;
      // In a queue of its own, the limited SOS holds up neither a Safe nor an SOS for another plan.
      await outbox.enqueueEntry({ ...entry, queueName: `limited-alerts/${planId}` });
    }
  }

  private storeAlert(alert: Alert): Promise<void> {
    const isOwnSafe = alert.kind === 'safe' && alert.senderId === this.account.userId;
    return this.updateRecord(alert.planId, (record) =>
      addAlert(isOwnSafe ? { ...record, lastSafeAt: alert.createdAt } : record, alert),
    );
  }

  private announceSafe(alert: Alert): void {
    const plan = this.listRetainedPlans().find(({ id }) => id === alert.planId);
    const sender = plan?.members.find(({ userId }) => userId === alert.senderId);
    const hasOpenSos = this.store.getState().incomingAlerts.some(({ senderId }) => senderId === alert.senderId);
    if (!plan || !sender || hasOpenSos || alert.senderId === this.account.userId) return;
    for (const listener of this.safeListeners)
      listener({ ...alert, sender, planTitle: plan.title, isAcknowledged: false });
  }

  private getRecord(planId: string): AlertRecord {
    return this.records.store.getState()[planId] ?? createEmptyRecord(planId);
  }

  private async updateRecord(planId: string, computeRecord: (record: AlertRecord) => AlertRecord): Promise<void> {
    // A plan that is not stored has been removed, or is new and has its alerts fetched on arrival.
    if (!this.account.getModule(planModule).store.getState().plans[planId]) return;
    await this.records.updateRecord(planId, (record = createEmptyRecord(planId)) => computeRecord(record));
  }

  private listRetainedPlans(): Plan[] {
    const { plans } = this.account.getModule(planModule).store.getState();
    return Object.values(plans).filter((plan) => isGroupTripRetained(plan, Date.now()));
  }

  private listQueuedPayloads<Payload>(kind: string): Payload[] {
    return this.account.outbox
      .listPendingEntries<Payload>((entry) => entry.kind === kind)
      .map(({ payload }) => payload);
  }

  private synchronizePlans(): void {
    const plans = this.listRetainedPlans();
    for (const planId of Object.keys(this.records.store.getState())) {
      if (!plans.some(({ id }) => id === planId)) void this.records.deleteRecord(planId);
    }
    for (const { id, stateVersion } of plans) {
      if (stateVersion <= Math.max(this.getRecord(id).stateVersion, this.requestedVersions.get(id) ?? 0)) continue;
      this.requestedVersions.set(id, stateVersion);
      void this.fetchAlerts(id).finally(() => this.requestedVersions.delete(id));
    }
  }

  private deriveState(): void {
    const { userId } = this.account;
    const plans = this.listRetainedPlans();
    const queuedAlerts = this.listQueuedPayloads<QueuedAlert>(ALERT_KIND);
    const acknowledgedIds = this.listQueuedPayloads<AlertReference>(ACKNOWLEDGEMENT_KIND).map(({ id }) => id);
    const nextState = {
      incomingAlerts: plans.flatMap((plan) =>
        listIncomingAlerts(plan, this.getRecord(plan.id), userId, acknowledgedIds),
      ),
      ownStatuses: plans.flatMap(
        (plan) => getOwnAlertStatus(plan, this.getRecord(plan.id), userId, queuedAlerts) ?? [],
      ),
    };
    this.store.setState((state) => replaceEqualDeep(state, nextState), true);
  }
}

export async function alertModule(account: Account): Promise<AlertController> {
  const controller = new AlertController(account);
  await controller.startSyncing();
  return controller;
}
