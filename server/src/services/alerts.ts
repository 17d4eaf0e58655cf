import { type Alert, type AlertList, isGroupTripRetained, type SendAlertRequest, SOS_INTERVAL_MS } from '@waypact/core';

import type { ServerContext } from '../context';
import { type AlertPreconditions, insertAlert, readAlertPreconditions } from '../db/alert-writes';
import type { Queryable } from '../db/client';
import type { PlanAudience } from '../db/delivery-reads';
import { readAlert, readOpenAlerts } from '../db/group-trip-reads';
import { alertAcknowledgements } from '../db/schema/group-trips';
import { ApiError } from '../errors';
import { clampDeviceTime } from './group-trips';
import { lockAuthorizedPlan, type PlanCaller, readAuthorizedPlan } from './plan-access';

interface StoredAlert {
  alert: Alert;
  /** Undefined if the sender repeated the `id`. */
  audience?: PlanAudience;
  /** False for a repeated `id`, and for an SOS that arrives after its Safe. */
  shouldPush: boolean;
}

function createIdConflictError(alertId: string): ApiError {
  return new ApiError('id_conflict', `alert id=${alertId} is already used`);
}

function assertSosIntervalElapsed({ lastOpenedAt }: AlertPreconditions, serverTime: Date): void {
  const remainingMs = (lastOpenedAt?.valueOf() ?? 0) + SOS_INTERVAL_MS - serverTime.valueOf();
  if (remainingMs <= 0) return;
  const message = `a sender may open 1 SOS per intervalMs=${SOS_INTERVAL_MS}`;
  throw new ApiError('rate_limited', message, Math.ceil(remainingMs / 1000));
}

/** Returns undefined if the caller is not a member, or if a concurrent write came between its two statements. */
async function tryStoreAlert(
  db: Queryable,
  { planId, userId: senderId }: PlanCaller,
  { id, kind, lat, lon, createdAt, recordedAt, resolvedAlertIds = [] }: SendAlertRequest,
  serverTime: Date,
): Promise<StoredAlert | undefined> {
  const namedIds = kind === 'safe' ? [...new Set(resolvedAlertIds)] : [];
  const [preconditions] = await readAlertPreconditions(db, planId, senderId, id, namedIds);
  if (!preconditions) return undefined;
  const { existingAlert, isResolved, foreignAlertIds, status, stateVersion } = preconditions;
  if (existingAlert) {
    if (existingAlert.planId !== planId || existingAlert.senderId !== senderId) throw createIdConflictError(id);
    return { alert: existingAlert, shouldPush: false };
  }
  if (!isGroupTripRetained(preconditions, serverTime.valueOf())) {
    const message = `alerts are accepted from the start until 24 h after the end; status=${status}`;
    throw new ApiError('plan_not_active', message);
  }
  const isOpen = kind === 'sos' && !isResolved;
  if (isOpen) assertSosIntervalElapsed(preconditions, serverTime);

  const result = await insertAlert(db, {
    id,
    planId,
    senderId,
    kind,
    lat,
    lon,
    recordedAt: lat == null ? null : clampDeviceTime(recordedAt ?? createdAt, serverTime),
    createdAt: clampDeviceTime(createdAt, serverTime),
    openedAt: isOpen ? serverTime : null,
    resolvedAlertIds: namedIds.filter((alertId) => !foreignAlertIds.includes(alertId)),
    stateVersion,
  });
  return result && { ...result, shouldPush: isOpen || kind === 'safe' };
}

/** `isCreated` is false if the sender repeated the `id`. */
export async function sendAlert(
  context: ServerContext,
  caller: PlanCaller,
  request: SendAlertRequest,
): Promise<{ alert: Alert; isCreated: boolean }> {
  const { planId } = caller;
  // The second attempt holds the plan's lock, so it succeeds or fails with the exact reason.
  const { alert, audience, shouldPush } =
    (await tryStoreAlert(context.db, caller, request, context.clock.getTime())) ??
    (await lockAuthorizedPlan(context, caller, 'sendAlert', async ({ tx }) => {
      const storedAlert = await tryStoreAlert(tx, caller, request, context.clock.getTime());
      if (!storedAlert) throw createIdConflictError(request.id);
      return storedAlert;
    }));
  if (shouldPush) {
    // The alert is committed, so the reconciliation poll delivers it if the gateway fails.
    await context.push
      .send(planId, alert)
      .catch((error: unknown) => context.logger.warn({ err: error }, 'push delivery failed'));
  }
  // After the push, so that the requests with which devices answer `plan:state` do not delay it.
  if (audience) context.realtime.publishPlanEvent(audience, 'plan:state', { planId, stateVersion: alert.stateVersion });
  return { alert, isCreated: audience !== undefined };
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
