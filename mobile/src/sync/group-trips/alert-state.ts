import type { Alert, AlertKind, AlertList, Member, Plan, SendAlertRequest } from '@waypact/core';

/** What the device stores about one plan's alerts. */
export interface AlertRecord {
  planId: string;
  /** The `stateVersion` of the last fetched list. */
  stateVersion: number;
  /** The SOS alerts of that list, and every alert that is newer than it. */
  alerts: Alert[];
  /** The `createdAt` of this user's last Safe that the server confirmed. */
  lastSafeAt?: string;
}

export interface QueuedAlert extends SendAlertRequest {
  planId: string;
}

/** An alert of another member. */
export interface IncomingAlert extends Alert {
  sender: Member;
  planTitle: string;
  isAcknowledged: boolean;
}

/** The state of the user's latest alert in one plan. */
export interface OwnAlertStatus {
  planId: string;
  planTitle: string;
  kind: AlertKind;
  createdAt: string;
  isQueued: boolean;
  /** The user's SOS alerts, queued ones included, that no Safe names yet. */
  openAlertIds: string[];
  acknowledgerNames: string[];
}

export function addAlert(record: AlertRecord, alert: Alert): AlertRecord {
  const isKnown = alert.stateVersion <= record.stateVersion || record.alerts.some(({ id }) => id === alert.id);
  return isKnown ? record : { ...record, alerts: [...record.alerts, alert] };
}

export function mergeAlertList(record: AlertRecord, { items, stateVersion }: AlertList): AlertRecord {
  if (stateVersion <= record.stateVersion) return record;
  const newerAlerts = record.alerts.filter((alert) => alert.stateVersion > stateVersion);
  return { ...record, stateVersion, alerts: [...items, ...newerAlerts] };
}

export function addAcknowledgement(record: AlertRecord, alertId: string, userId: string): AlertRecord {
  const alerts = record.alerts.map((alert) =>
    alert.id === alertId ? { ...alert, acknowledgedBy: [...new Set([...alert.acknowledgedBy, userId])] } : alert,
  );
  return { ...record, alerts };
}

function selectOpenAlerts<Item extends SendAlertRequest & Pick<Alert, 'senderId'>>(alerts: Item[]): Item[] {
  return alerts.filter(
    ({ id, kind, senderId }) =>
      kind === 'sos' && !alerts.some((other) => other.senderId === senderId && other.resolvedAlertIds?.includes(id)),
  );
}

function selectLatestPerSender(alerts: Alert[]): Alert[] {
  return alerts.filter((alert) => alert === alerts.findLast(({ senderId }) => senderId === alert.senderId));
}

/** Returns the SOS alerts that are open in `previousRecord` and no longer in `record`. */
export function listClosedAlerts(previousRecord: AlertRecord, record: AlertRecord): Alert[] {
  const openIds = selectOpenAlerts(record.alerts).map(({ id }) => id);
  return selectLatestPerSender(selectOpenAlerts(previousRecord.alerts)).filter(({ id }) => !openIds.includes(id));
}

/** A sender's repeated SOS replaces their earlier one, so that it cannot crowd out another member's. */
export function listIncomingAlerts(
  plan: Plan,
  { alerts }: AlertRecord,
  userId: string,
  queuedAcknowledgementIds: string[],
): IncomingAlert[] {
  return selectLatestPerSender(selectOpenAlerts(alerts)).flatMap((alert) => {
    const sender = plan.members.find((member) => member.userId === alert.senderId);
    if (!sender || alert.senderId === userId) return [];
    const isAcknowledged = alert.acknowledgedBy.includes(userId) || queuedAcknowledgementIds.includes(alert.id);
    return { ...alert, sender, planTitle: plan.title, isAcknowledged };
  });
}

/** An open SOS takes precedence over a Safe. */
export function getOwnAlertStatus(
  plan: Plan,
  { alerts, lastSafeAt }: AlertRecord,
  userId: string,
  queuedAlerts: QueuedAlert[],
): OwnAlertStatus | undefined {
  const sentAlerts = alerts
    .filter(({ senderId }) => senderId === userId)
    .map((alert) => ({ ...alert, isQueued: false }));
  const unsentAlerts = queuedAlerts
    .filter(({ planId, id }) => planId === plan.id && !sentAlerts.some((alert) => alert.id === id))
    .map((alert) => ({ ...alert, senderId: userId, acknowledgedBy: [] as string[], isQueued: true }));
  const openAlerts = selectOpenAlerts([...sentAlerts, ...unsentAlerts]);
  const latestAlert = openAlerts.at(-1) ?? unsentAlerts.findLast(({ kind }) => kind === 'safe');
  const createdAt = latestAlert?.createdAt ?? lastSafeAt;
  if (!createdAt) return undefined;
  return {
    planId: plan.id,
    planTitle: plan.title,
    kind: latestAlert?.kind ?? 'safe',
    createdAt,
    isQueued: latestAlert?.isQueued ?? false,
    openAlertIds: openAlerts.map(({ id }) => id),
    acknowledgerNames: plan.members
      .filter((member) => latestAlert?.acknowledgedBy.includes(member.userId))
      .map(({ displayName }) => displayName),
  };
}
