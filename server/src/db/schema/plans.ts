import type {
  Checkpoint,
  Coordinates,
  GrantableRole,
  InvitationState,
  PlanChange,
  PlanDiff,
  PlanStatus,
} from '@waypact/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, UTC_MILLISECONDS } from '../columns';
import { profiles } from './accounts';

/** Every plan ID ever used. Rows are permanent, so a retried creation cannot restore a deleted plan. */
export const usedPlanIds = pgTable('used_plan_ids', { id: uuid().primaryKey() });

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    /** The only record of ownership. A deferred foreign key (migration 0002) makes the owner a member. */
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id),
    version: integer().notNull(),
    stateVersion: integer().notNull().default(1),
    status: text().$type<PlanStatus>().notNull().default('draft'),
    startedAt: timestamp(UTC_MILLISECONDS),
    endedAt: timestamp(UTC_MILLISECONDS),
    startLocation: json().$type<Coordinates>(),
  },
  (table) => [index().on(table.ownerId)],
);

/** The version log. The row at `plans.version` holds the current content. */
export const planVersions = pgTable(
  'plan_versions',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    saveId: uuid().notNull(),
    authorId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    isModeration: boolean().notNull().default(false),
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
    title: text().notNull(),
    checkpoints: json().$type<Checkpoint[]>().notNull(),
    diff: json().$type<PlanDiff>().notNull(),
    changes: json().$type<PlanChange[]>().notNull(),
    /** True once the version has left the history: its content is emptied, and only `saveId` still matters. */
    isPruned: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.version] }),
    uniqueIndex().on(table.planId, table.saveId),
    index().on(table.authorId),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    /** The member's role, unless `plans.ownerId` names them. */
    grantedRole: text().$type<GrantableRole>().notNull(),
    joinedAt: timestamp(UTC_MILLISECONDS).notNull(),
    joinedVersion: integer().notNull(),
    deliveredVersion: integer().notNull().default(0),
    /** PlanAck. */
    warningAcceptedAt: timestamp(UTC_MILLISECONDS),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.userId] }),
    index().on(table.userId),
    check('memberships_granted_role_check', sql`${table.grantedRole} in ('edit', 'view')`),
  ],
);

/** Assigns each checkpoint ID and photo key to one plan. */
export const planResources = pgTable(
  'plan_resources',
  {
    id: uuid().primaryKey(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    /** When the resource was uploaded, or last entered or left the plan's content. */
    changedAt: timestamp(UTC_MILLISECONDS).notNull(),
    /** Blocks further uploads. It stays true for a photo that was deleted by a moderator or with its uploader. */
    wasUploaded: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex().on(table.planId, table.id)],
);

export const photos = pgTable(
  'photos',
  {
    key: uuid()
      .primaryKey()
      .references(() => planResources.id, { onDelete: 'cascade' }),
    uploaderId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    image: bytea().notNull(),
    thumbnail: bytea().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    fromId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    toId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    token: text().unique(),
    role: text().$type<GrantableRole>().notNull(),
    state: text().$type<InvitationState>().notNull().default('pending'),
    /** True if the invitee had blocked the sender: pending for the sender, never shown to the invitee. */
    isDropped: boolean().notNull().default(false),
    expiresAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.planId, table.toId)
      .where(sql`${table.state} = 'pending'`),
    index().on(table.planId),
    index().on(table.toId),
    index().on(table.fromId),
  ],
);
