import type { Position, PositionReport } from '@waypact/core';

import type { Queryable } from './client';
import { AUDIENCE_JSON, type PlanAudience } from './delivery-reads';
import { POSITION_JSON } from './group-trip-reads';
import { defineStatement } from './statement';

export interface PositionWrite extends PositionReport {
  planId: string;
  userId: string;
  updatedAt: string;
}

export interface PositionWriteResult {
  audience: PlanAudience;
  /** Null if a newer fix is already stored. */
  position: Position | null;
}

// The shared lock holds off membership and status changes until COMMIT. `state_version` is compared again on the
// locked row, so the audience in this statement's snapshot is the audience at COMMIT. A batch never waits for a plan.
const executeUpsert = defineStatement<[writesJson: string, planIds: string[]], PositionWriteResult & { index: number }>(
  'upsert_positions',
  `with snapshot as materialized (
    select id, state_version from plans where id = any($2) and status = 'active'
  ), locked as materialized (
    select p.id, p.version, p.state_version, p.status from plans p join snapshot using (id, state_version)
    where p.id = any($2) for share of p skip locked
  ), accepted as materialized (
    select w.*, ${AUDIENCE_JSON} as audience from json_to_recordset($1) w (
      index int, "planId" uuid, "userId" uuid, lat float8, lon float8, "accuracyM" float8, heading float8,
      "nextCheckpointId" uuid, "recordedAt" timestamptz, "updatedAt" timestamptz
    ) join locked p on p.id = w."planId"
    where (select true from memberships where plan_id = w."planId" and user_id = w."userId")
  ), stored as (
    insert into live_positions as l
      (plan_id, user_id, lat, lon, accuracy_m, heading, next_checkpoint_id, recorded_at, updated_at)
    select distinct on ("planId", "userId")
      "planId", "userId", lat, lon, "accuracyM", heading, "nextCheckpointId", "recordedAt", "updatedAt"
    from accepted order by "planId", "userId", "recordedAt" desc, index desc
    on conflict (plan_id, user_id) do update set
      lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m, heading = excluded.heading,
      next_checkpoint_id = excluded.next_checkpoint_id, recorded_at = excluded.recorded_at,
      updated_at = greatest(excluded.updated_at, l.updated_at + interval '1 millisecond')
    where excluded.recorded_at >= l.recorded_at
    returning l.plan_id as "planId", l.user_id as "userId", ${POSITION_JSON} as position
  )
  select index, audience, position from accepted left join stored using ("planId", "userId")`,
);

/** Returns one result per write: undefined if the plan is locked or not active, or the user is not a member. */
export async function upsertPositions(
  db: Queryable,
  writes: PositionWrite[],
): Promise<(PositionWriteResult | undefined)[]> {
  const rows = await executeUpsert(
    db,
    JSON.stringify(writes.map((write, index) => ({ ...write, index }))),
    writes.map(({ planId }) => planId),
  );
  const resultByIndex = new Map(rows.map((row) => [row.index, row]));
  return writes.map((_write, index) => resultByIndex.get(index));
}
