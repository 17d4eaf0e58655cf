import { type Alert, type AlertList, isGroupTripRetained, type SendAlertRequest, SOS_INTERVAL_MS } from '@waypact/core';
import { and, eq, inArray, max, ne, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { readAlert, readOpenAlerts } from '../db/group-trip-reads';
import { alertAcknowledgements, alerts } from '../db/schema/group-trips';
import { ApiError } from '../errors';
import { clampDeviceTime } from './group-trips';
import { lockAuthorizedPlan, type PlanCaller, type PlanTransaction, readAuthorizedPlan } from './plan-access';

interface AlertCreation {
  alert: Alert;
  /** False if the sender repeated the `id`. */
  isCreated: boolean;
}

function matchSender({ planId, userId }: PlanCaller): SQL | undefined {
  return and(eq(alerts.planId, planId), eq(alerts.senderId, userId));
}

/** Returns false if a Safe has already cleared `alertId`. Otherwise applies the sender's rate limit. */
async function admitSos(tx: Queryable, caller: PlanCaller, alertId: string, serverTime: Date): Promise<boolean> {
  const [history] = await tx
    .select({
      isResolved: sql<boolean | null>`bool_or(${alertId}::uuid = any(${alerts.resolvedAlertIds}))`,
      lastOpenedAt: max(alerts.openedAt),
    })
    .from(alerts)
    .where(matchSender(caller));
  if (history?.isResolved) return false;
  const remainingMs = (history?.lastOpenedAt?.valueOf() ?? 0) + SOS_INTERVAL_MS - serverTime.valueOf();
  if (remainingMs > 0) {
    const message = `a sender may open 1 SOS per intervalMs=${SOS_INTERVAL_MS}`;
    throw new ApiError('rate_limited', message, Math.ceil(remainingMs / 1000));
  }
  return true;
}

/** Closes the caller's alerts among `alertIds`. Returns the IDs that no other sender has used. */
async function resolveAlerts(tx: Queryable, caller: PlanCaller, alertIds: string[]): Promise<string[]> {
  await tx
    .update(alerts)
    .set({ isOpen: false })
    .where(and(matchSender(caller), inArray(alerts.id, alertIds)));
  const foreignAlerts = await tx
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.planId, caller.planId), ne(alerts.senderId, caller.userId), inArray(alerts.id, alertIds)));
  const ownIds = new Set(alertIds);
  for (const { id } of foreignAlerts) ownIds.delete(id);
  return [...ownIds];
}

/** Returns whether the group is to be told, which it is not of an SOS that arrives after its Safe. */
async function insertAlert(
  { tx, plan, recordStateChange }: PlanTransaction,
  caller: PlanCaller,
  { id, kind, lat, lon, createdAt, resolvedAlertIds = [] }: SendAlertRequest,
  serverTime: Date,
): Promise<boolean> {
  if (!isGroupTripRetained(plan, serverTime.valueOf())) {
    throw new ApiError(
      'plan_not_active',
      `alerts are accepted from the start until 24 h after the end; status=${plan.status}`,
    );
  }
  const isOpen = kind === 'sos' && (await admitSos(tx, caller, id, serverTime));
  await tx
    .insert(alerts)
    .values({
      id,
      planId: caller.planId,
      senderId: caller.userId,
      kind,
      lat,
      lon,
      createdAt: clampDeviceTime(createdAt, serverTime),
      openedAt: isOpen ? serverTime : null,
      isOpen,
      resolvedAlertIds: kind === 'safe' ? await resolveAlerts(tx, caller, resolvedAlertIds) : [],
      stateVersion: (await recordStateChange()).stateVersion,
    })
    // Another plan may have taken `id` since it was read. The caller's second read reports that.
    .onConflictDoNothing();
  return isOpen || kind === 'safe';
}

export async function sendAlert(
  context: ServerContext,
  caller: PlanCaller,
  request: SendAlertRequest,
): Promise<AlertCreation> {
  const { shouldPush, ...creation } = await lockAuthorizedPlan(context, caller, 'sendAlert', async (transaction) => {
    const [existingRow] = await readAlert(transaction.tx, request.id);
    const shouldPush = !existingRow && (await insertAlert(transaction, caller, request, context.clock.getTime()));
    const alert = (existingRow ?? (await readAlert(transaction.tx, request.id))[0])?.alert;
    if (alert?.planId !== caller.planId || alert.senderId !== caller.userId) {
      throw new ApiError('id_conflict', `alert id=${request.id} is already used`);
    }
    return { alert, isCreated: !existingRow, shouldPush };
  });
  if (shouldPush) {
    // The alert is committed, so the reconciliation poll delivers it if the gateway fails.
    await context.push
      .send(caller.planId, creation.alert)
      .catch((error: unknown) => context.logger.warn({ err: error }, 'push delivery failed'));
  }
  return creation;
}

export function acknowledgeAlert(context: ServerContext, caller: PlanCaller, alertId: string): Promise<void> {
  return lockAuthorizedPlan(context, caller, 'sendAlert', async ({ tx, recordStateChange }) => {
    const [row] = await readAlert(tx, alertId);
    if (row?.alert.planId !== caller.planId) throw new ApiError('not_found', `alertId=${alertId} is unknown`);
    const { rowCount } = await tx
      .insert(alertAcknowledgements)
      .values({ ...caller, alertId })
      .onConflictDoNothing();
    if (rowCount) await recordStateChange();
  });
}

export async function listOpenAlerts(context: ServerContext, caller: PlanCaller): Promise<AlertList> {
  const [alertList] = await readOpenAlerts(context.db, caller.planId);
  const plan = await readAuthorizedPlan(context, caller, 'readPlan');
  const isRetained = isGroupTripRetained(plan, context.clock.getTime().valueOf());
  return alertList && isRetained ? alertList : { items: [], stateVersion: plan.stateVersion };
}
