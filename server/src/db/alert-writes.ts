import type { Alert, AlertKind, Plan } from '@waypact/core';

import type { Queryable } from './client';
import { AUDIENCE_JSON, type PlanAudience } from './delivery-reads';
import { ALERT_JSON } from './group-trip-reads';
import { defineStatement, formatSqlTimestamp } from './statement';

/** All that decides whether an alert is stored. Any change to it increments `stateVersion`. */
export interface AlertPreconditions extends Pick<Plan, 'status' | 'endedAt' | 'stateVersion'> {
  /** The alert that has the ID, in any plan. */
  existingAlert: Alert | null;
  /** True if one of the sender's Safes names the ID. */
  isResolved: boolean;
  lastOpenedAt: Date | null;
  /** Those of `resolvedAlertIds` that another sender has used. */
  foreignAlertIds: string[];
}

/** Returns no row unless the sender is a member. */
export const readAlertPreconditions = defineStatement<
  [planId: string, senderId: string, alertId: string, resolvedAlertIds: string[]],
  AlertPreconditions
>(
  'select_alert_preconditions',
  `select p.status, ${formatSqlTimestamp('p.ended_at')} as "endedAt", p.state_version as "stateVersion", history.*,
    (select ${ALERT_JSON} from alerts a where a.id = $3) as "existingAlert",
    array(select id from alerts where id = any($4) and plan_id = $1 and sender_id <> $2) as "foreignAlertIds"
  from plans p join memberships m on m.plan_id = p.id and m.user_id = $2, (
    select coalesce(bool_or($3::uuid = any(resolved_alert_ids)), false) as "isResolved", max(opened_at) as "lastOpenedAt"
    from alerts where plan_id = $1 and sender_id = $2
  ) history
  where p.id = $1`,
);

interface AlertWrite extends Partial<Pick<Alert, 'lat' | 'lon'>> {
  id: string;
  planId: string;
  senderId: string;
  kind: AlertKind;
  recordedAt: Date | null;
  createdAt: Date;
  /** Null stores the alert closed. */
  openedAt: Date | null;
  resolvedAlertIds: string[];
  /** The `stateVersion` of the preconditions. */
  stateVersion: number;
}

interface AlertWriteResult {
  alert: Alert;
  audience: PlanAudience;
}

const executeInsert = defineStatement<[writeJson: string], AlertWriteResult>(
  'insert_alert',
  `with w as (
    select * from json_to_record($1) w (
      id uuid, "planId" uuid, "senderId" uuid, kind text, lat float8, lon float8, "recordedAt" timestamptz,
      "createdAt" timestamptz, "openedAt" timestamptz, "resolvedAlertIds" uuid[], "stateVersion" int
    )
  ), p as (
    update plans set state_version = state_version + 1 from w
    where plans.id = w."planId" and state_version = w."stateVersion"
    returning plans.id, version, state_version, status
  ), a as (
    insert into alerts (
      id, plan_id, sender_id, kind, lat, lon, recorded_at, created_at, opened_at, is_open, resolved_alert_ids, state_version
    )
    select w.id, "planId", "senderId", kind, lat, lon, "recordedAt", "createdAt", "openedAt", "openedAt" is not null,
      "resolvedAlertIds", p.state_version
    from w, p on conflict do nothing returning *
  ), resolved as (
    update alerts set is_open = false from a
    where alerts.plan_id = a.plan_id and alerts.sender_id = a.sender_id and alerts.id = any(a.resolved_alert_ids)
  )
  select ${ALERT_JSON} as alert, ${AUDIENCE_JSON} as audience from a, p`,
);

/**
 * Inserts the alert and closes those that it resolves, if the plan is still at `stateVersion` (compare-and-swap).
 * Returns undefined if it is not, or if another plan has taken `id`.
 */
export async function insertAlert(db: Queryable, write: AlertWrite): Promise<AlertWriteResult | undefined> {
  return (await executeInsert(db, JSON.stringify(write)))[0];
}
