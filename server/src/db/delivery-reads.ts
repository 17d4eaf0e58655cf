import type { PlanCounters, PlanStatus, PlanUpdate } from '@waypact/core';

import { defineStatement, formatSqlTimestamp } from './statement';

/** The members who may receive an event, read in the same snapshot as the event's data. */
export interface PlanAudience extends PlanCounters {
  status: PlanStatus;
  memberIds: string[];
}

export interface PlanDeliveryState extends Omit<PlanAudience, 'memberIds'> {
  /** Has one entry per member, keyed by user ID. */
  deliveredVersions: Record<string, number>;
}

const DELIVERY_STATE_QUERY = `
  select p.id as "planId", p.version, p.state_version as "stateVersion", p.status,
    (select json_object_agg(user_id, delivered_version) from memberships where plan_id = p.id) as "deliveredVersions"
  from plans p`;

export const readDeliveryStatesByUser = defineStatement<[userIds: string[]], PlanDeliveryState>(
  'select_delivery_states_by_user',
  `${DELIVERY_STATE_QUERY} where p.id in (select plan_id from memberships where user_id = any($1))`,
);

export const readDeliveryStatesByPlan = defineStatement<[planIds: string[]], PlanDeliveryState>(
  'select_delivery_states_by_plan',
  `${DELIVERY_STATE_QUERY} where p.id = any($1)`,
);

export function getDeliveryAudience({ deliveredVersions, ...state }: PlanDeliveryState): PlanAudience {
  return { ...state, memberIds: Object.keys(deliveredVersions) };
}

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
  'select id from sessions where id = any($1)',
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
