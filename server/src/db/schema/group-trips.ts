import type { AlertKind } from '@waypact/core';
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { UTC_MILLISECONDS } from '../columns';
import { memberships } from './plans';

/** Deletes the row when the membership ends. */
function referenceMembership(name: string, planId: AnyPgColumn, userId: AnyPgColumn): ForeignKeyBuilder {
  const foreignColumns: [AnyPgColumn, AnyPgColumn] = [memberships.planId, memberships.userId];
  return foreignKey({ name, columns: [planId, userId], foreignColumns }).onDelete('cascade');
}

/** The latest position of each sharing member. No history is kept. */
export const livePositions = pgTable(
  'live_positions',
  {
    planId: uuid().notNull(),
    userId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    heading: doublePrecision(),
    nextCheckpointId: uuid(),
    recordedAt: timestamp(UTC_MILLISECONDS).notNull(),
    updatedAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.userId] }),
    referenceMembership('live_positions_membership_fk', table.planId, table.userId),
  ],
);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    planId: uuid().notNull(),
    senderId: uuid().notNull(),
    kind: text().$type<AlertKind>().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    /** The time of the fix in `lat` and `lon`. */
    recordedAt: timestamp(UTC_MILLISECONDS),
    /** When the sender raised the alert, which may be long before it arrived. */
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
    /** When an SOS arrived. Null for a Safe, and for an SOS that arrived after its Safe. */
    openedAt: timestamp(UTC_MILLISECONDS),
    isOpen: boolean().notNull(),
    resolvedAlertIds: uuid().array().notNull(),
    stateVersion: integer().notNull(),
  },
  (table) => [
    index().on(table.planId, table.senderId),
    referenceMembership('alerts_membership_fk', table.planId, table.senderId),
  ],
);

export const alertAcknowledgements = pgTable(
  'alert_acknowledgements',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    planId: uuid().notNull(),
    userId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.userId] }),
    index().on(table.planId, table.userId),
    referenceMembership('alert_acknowledgements_membership_fk', table.planId, table.userId),
  ],
);
