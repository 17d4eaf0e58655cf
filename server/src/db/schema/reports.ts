import type { Checkpoint, ReportReason, ReportTargetType } from '@waypact/core';
import { boolean, index, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytea, UTC_MILLISECONDS } from '../columns';
import { profiles } from './accounts';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    /** Null once the reporter's account is deleted. The report stays open for review. */
    reporterId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The reported user, or the photo's uploader. */
    subjectId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    /** No foreign key: deleting a plan must not erase the reports about it. */
    planId: uuid(),
    targetName: text().notNull(),
    /** The copy for review, together with `targetName` and `report_images`. */
    checkpoints: json().$type<Checkpoint[]>(),
    reason: text().$type<ReportReason>().notNull(),
    text: text(),
    isHidden: boolean().notNull(),
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
    /** Null while the report is open. */
    closedAt: timestamp(UTC_MILLISECONDS),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.targetId),
    index().on(table.subjectId),
    index().on(table.planId),
  ],
);

/** Copies of a reported photo, a reported checkpoint's photos or a reported profile's avatar. */
export const reportImages = pgTable(
  'report_images',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
    uploaderId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    image: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.key] }), index().on(table.uploaderId)],
);
