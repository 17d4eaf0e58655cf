import type { TrackChunk, Trip, TripVideo, UnitSystem } from '@waypact/core';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, UTC_MILLISECONDS } from '../columns';
import { profiles } from './accounts';

/** Keyed by owner, so that an ID neither collides with another user's trip nor reveals it. */
export const trips = pgTable(
  'trips',
  {
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    name: text().notNull(),
    source: text().$type<Trip['source']>().notNull(),
    startedAt: timestamp(UTC_MILLISECONDS).notNull(),
    endedAt: timestamp(UTC_MILLISECONDS).notNull(),
    distanceM: doublePrecision().notNull(),
    movingSec: doublePrecision().notNull(),
    pointCount: integer().notNull(),
    preview: json().$type<string[]>().notNull(),
    /** False until the last chunk has arrived. */
    isComplete: boolean().notNull().default(false),
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] }), index().on(table.ownerId, table.startedAt, table.id)],
);

export const trackChunks = pgTable(
  'track_chunks',
  {
    ownerId: uuid().notNull(),
    tripId: uuid().notNull(),
    chunkIndex: integer().notNull(),
    content: json().$type<TrackChunk>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.tripId, table.chunkIndex] }),
    foreignKey({ columns: [table.ownerId, table.tripId], foreignColumns: [trips.ownerId, trips.id] }).onDelete(
      'cascade',
    ),
  ],
);

/** The latest change of each trip, numbered per owner. A row without a trip records its deletion. */
export const tripRevisions = pgTable(
  'trip_revisions',
  {
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    tripId: uuid().notNull(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.tripId] }), uniqueIndex().on(table.ownerId, table.revision)],
);

export const tripVideos = pgTable(
  'trip_videos',
  {
    ownerId: uuid().notNull(),
    tripId: uuid().notNull(),
    /** Changes with each request, so that a superseded job updates nothing. */
    renderId: uuid().notNull().unique('trip_videos_render_id_unique'),
    tripName: text().notNull(),
    units: text().$type<UnitSystem>().notNull(),
    status: text().$type<TripVideo['status']>().notNull(),
    progress: real().notNull(),
    content: bytea(),
    updatedAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.tripId] }),
    foreignKey({ columns: [table.ownerId, table.tripId], foreignColumns: [trips.ownerId, trips.id] }).onDelete(
      'cascade',
    ),
  ],
);
