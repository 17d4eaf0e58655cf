import type { PlanChange, PlanContent, PlanDiff } from '@waypact/core';

import type { Queryable } from './client';
import { defineStatement } from './statement';

export interface VersionWrite extends PlanContent {
  planId: string;
  /** The version to create. */
  version: number;
  /** The `stateVersion` under which the write was authorized. */
  stateVersion: number;
  /** If set, the write also requires that this session exists. */
  sessionId?: string;
  saveId: string;
  authorId: string | null;
  createdAt: string;
  diff: PlanDiff;
  changes: PlanChange[];
  /** Checkpoint IDs that enter the content, and photo keys that enter or leave it. */
  resourceIds: string[];
}

/** The constraint that a resource ID of another plan violates. */
export const RESOURCE_OWNERSHIP_CONSTRAINT = 'plan_resources_pkey';

// `skip locked` keeps a batch from waiting for, or deadlocking with, a transaction that holds one of its plans.
const insertVersions = defineStatement<[writesJson: string, checkpointLines: string], { ordinality: string }>(
  'insert_plan_versions',
  `with swapped as (
    update plans p set version = w.version
    from rows from (json_to_recordset($1) as (
      "planId" uuid, version int, "stateVersion" int, "saveId" uuid, "authorId" uuid, "createdAt" timestamptz,
      "sessionId" uuid, title text, diff json, changes json, "resourceIds" uuid[]
    ), string_to_table($2, chr(10))) with ordinality w
    where p.id = (select id from plans where id = w."planId" for no key update skip locked)
      and p.version = w.version - 1 and p.state_version = w."stateVersion"
      and w."sessionId" is not distinct from (select id from sessions where id = w."sessionId")
    returning w.*
  ), logged as (
    insert into plan_versions (plan_id, version, save_id, author_id, created_at, title, checkpoints, diff, changes)
    select "planId", version, "saveId", "authorId", "createdAt", title, string_to_table::json, diff, changes
    from swapped
  ), claimed as (
    insert into plan_resources (id, plan_id, changed_at)
    select unnest("resourceIds"), "planId", "createdAt" from swapped
    on conflict (plan_id, id) do update set changed_at = excluded.changed_at
  )
  select ordinality from swapped`,
);

/**
 * Appends each write whose plan is still at `version - 1` and `stateVersion` (compare-and-swap).
 * Returns, per write, whether it was appended.
 */
export async function appendVersions(db: Queryable, writes: VersionWrite[]): Promise<boolean[]> {
  const results = writes.map(() => false);
  const writesJson = JSON.stringify(writes.map((write) => ({ ...write, checkpoints: undefined })));
  // One JSON line per write: inside `writesJson`, PostgreSQL would parse the checkpoints three times.
  const checkpointLines = writes.map(({ checkpoints }) => JSON.stringify(checkpoints)).join('\n');
  for (const { ordinality } of await insertVersions(db, writesJson, checkpointLines))
    results[Number(ordinality) - 1] = true;
  return results;
}

export interface ReceiptWrite {
  planId: string;
  userId: string;
  version: number;
}

/** Raises `deliveredVersion`. Returns the receipts that are news; `isStored` is false where the row was locked. */
export const updateDeliveredVersions = defineStatement<[receiptsJson: string], ReceiptWrite & { isStored: boolean }>(
  'update_delivered_versions',
  `with due as (
    select r.*, exists (
      select from memberships where plan_id = r."planId" and user_id = r."userId" for no key update skip locked
    ) as "isStored"
    from json_to_recordset($1) r ("planId" uuid, "userId" uuid, version int)
    where r.version <= (select version from plans where id = r."planId")
      and r.version > (select delivered_version from memberships where plan_id = r."planId" and user_id = r."userId")
  ), stored as (
    update memberships m set delivered_version = greatest(m.delivered_version, due.version)
    from due where due."isStored" and m.plan_id = due."planId" and m.user_id = due."userId"
  )
  select * from due`,
);
