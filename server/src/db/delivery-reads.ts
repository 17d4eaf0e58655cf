import type { Alert, PlanCounters, PlanStatus, PlanUpdate, Position } from '@waypact/core';

import { ALERT_JSON, POSITION_JSON } from './group-trip-reads';
import { defineStatement, formatSqlTimestamp } from './statement';

/** The members who may receive an event, read in the same snapshot as the event's data. */
export interface PlanAudience extends PlanCounters {
  status: PlanStatus;
  memberIds: string[];
}

export interface PlanDeliveryState extends Omit<PlanAudience, 'memberIds'> {
  /** Has one entry per member, keyed by user ID. */
  deliveredVersions: Record<string, number>;
  /** The sum of the positions' `updatedAt` in epoch milliseconds. Every stored or removed position changes it. */
  positionTimeSum: number;
}

const DELIVERY_STATE_QUERY = `
  select p.id as "planId", p.version, p.state_version as "stateVersion", p.status,
    (select json_object_agg(user_id, delivered_version) from memberships where plan_id = p.id) as "deliveredVersions",
    case when p.start_location is null then 0 else (
      select coalesce(sum(extract(epoch from updated_at)), 0) * 1000 from live_positions where plan_id = p.id
    ) end::float8 as "positionTimeSum"
  from plans p`;

export const readDeliveryStatesByUser = defineStatement<[userIds: string[]], PlanDeliveryState>(
  'select_delivery_states_by_user',
  `${DELIVERY_STATE_QUERY} where p.id in (select plan_id from memberships where user_id = any($1))`,
);

export const readDeliveryStatesByPlan = defineStatement<[planIds: string[]], PlanDeliveryState>(
  'select_delivery_states_by_plan',
  `${DELIVERY_STATE_QUERY} where p.id = any($1)`,
);

export function getDeliveryAudience(state: PlanDeliveryState): PlanAudience {
  const { planId, version, stateVersion, status, deliveredVersions } = state;
  return { planId, version, stateVersion, status, memberIds: Object.keys(deliveredVersions) };
}

/** Builds a `PlanAudience` from the `plans` row `p`. */
export const AUDIENCE_JSON = `json_build_object(
  'planId', p.id, 'version', p.version, 'stateVersion', p.state_version, 'status', p.status,
  'memberIds', array(select user_id from memberships where plan_id = p.id))`;

/** Reads, for a JSON array of `{ planId, alertVersion }`, the positions, the open SOS alerts and the later Safes. */
export const readGroupTripStates = defineStatement<
  [rangesJson: string],
  { audience: PlanAudience; positions: Position[]; alerts: Alert[] }
>(
  'select_group_trip_states',
  `select ${AUDIENCE_JSON} as audience,
    to_json(array(select ${POSITION_JSON} from live_positions l where l.plan_id = p.id)) as positions,
    to_json(array(
      select ${ALERT_JSON} from alerts a
      where a.plan_id = p.id and (a.is_open or a.kind = 'safe' and a.state_version > r."alertVersion")
      order by a.state_version
    )) as alerts
  from json_to_recordset($1) r ("planId" uuid, "alertVersion" int) join plans p on p.id = r."planId"`,
);

/**
 * Reads the logged updates for a JSON array of `{ planId, firstVersion, lastVersion }`.
 * `hasLaterMember` is true if a member joined after the update, and so may not see its diff.
 */
export const readPlanUpdates = defineStatement<[rangesJson: string], PlanUpdate & { hasLaterMember: boolean }>(
  'select_plan_updates',
  `select v.plan_id as "planId", v.version,
    json_build_object('diff', v.diff, 'updatedAt', ${formatSqlTimestamp('v.created_at')}, 'updatedBy', v.author_id) as change,
    exists (select from memberships where plan_id = v.plan_id and joined_version >= v.version) as "hasLaterMember"
  from json_to_recordset($1) r ("planId" uuid, "firstVersion" int, "lastVersion" int)
  join plan_versions v on v.plan_id = r."planId" and v.version between r."firstVersion" and r."lastVersion"
  order by v.version`,
);

export const readExistingSessions = defineStatement<[sessionIds: string[]], { id: string }>(
  'select_existing_sessions',
  'select id from sessions where id = any($1) and user_id is not null',
);

/** Reads, per user, the pending invitations that they sent or can see. */
export const readPendingInvitationIds = defineStatement<[userIds: string[]], { userId: string; ids: string[] }>(
  'select_pending_invitation_ids',
  `select user_id as "userId", array_agg(id) as ids from (
    select id, from_id as user_id from invitations where from_id = any($1) and state = 'pending'
    union all
    select id, to_id from invitations where to_id = any($1) and state = 'pending' and not is_dropped
  ) i group by user_id`,
);
