import type { Member, Plan } from '@waypact/core';

import type { Queryable } from './client';
import { defineStatement, formatSqlTimestamp } from './statement';

export interface MemberSnapshot extends Member {
  joinedVersion: number;
  warningAcceptedAt: string | null;
}

/** A plan with its content and members, read by one statement. */
export interface PlanSnapshot extends Omit<Plan, 'role' | 'warningAcceptedAt'> {
  members: MemberSnapshot[];
}

const SNAPSHOT_QUERY = `
  select p.id, p.owner_id as "ownerId", p.version, p.state_version as "stateVersion", p.status,
    ${formatSqlTimestamp('p.started_at')} as "startedAt", ${formatSqlTimestamp('p.ended_at')} as "endedAt",
    p.start_location as "startLocation", v.title, v.checkpoints,
    ${formatSqlTimestamp('v.created_at')} as "updatedAt", v.author_id as "updatedBy",
    (select json_agg(json_build_object(
        'userId', u.id, 'publicId', u.public_id, 'displayName', u.display_name, 'avatarUrl', u.avatar_url,
        'role', case when u.id = p.owner_id then 'owner' else m.granted_role end,
        'joinedAt', ${formatSqlTimestamp('m.joined_at')}, 'joinedVersion', m.joined_version,
        'deliveredVersion', m.delivered_version,
        'warningAcceptedAt', ${formatSqlTimestamp('m.warning_accepted_at')}
      ) order by m.joined_at, u.id)
      from memberships m join profiles u on u.id = m.user_id where m.plan_id = p.id) as members
  from plans p join plan_versions v on v.plan_id = p.id and v.version = p.version`;

const selectPlan = defineStatement<[planId: string], PlanSnapshot>('select_plan', `${SNAPSHOT_QUERY} where p.id = $1`);

export async function readPlanSnapshot(db: Queryable, planId: string): Promise<PlanSnapshot | undefined> {
  return (await selectPlan(db, planId))[0];
}

/** Reads up to `limit` of the user's plans in ID order, starting after `afterPlanId`. */
export const readUserPlanSnapshots = defineStatement<
  [userId: string, afterPlanId: string | null, limit: number],
  PlanSnapshot
>(
  'select_user_plans',
  `${SNAPSHOT_QUERY} where p.id in (
    select plan_id from memberships where user_id = $1 and ($2::uuid is null or plan_id > $2) order by plan_id limit $3
  ) order by p.id`,
);
