import type { Bounds, Coordinates } from '@waypact/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  point,
  real,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { UTC_MILLISECONDS } from '../columns';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Holds one row once a region is imported. */
export const regions = pgTable('regions', {
  id: uuid().primaryKey(),
  bounds: jsonb().$type<Bounds>().notNull(),
  center: jsonb().$type<Coordinates>().notNull(),
  importedAt: timestamp(UTC_MILLISECONDS).notNull(),
});

// An import replaces the following tables with copies that have the same columns and indexes, and no key constraints.

/** Rows are stored in descending order of `importance`. */
export const places = pgTable(
  'places',
  {
    name: text().notNull(),
    category: text().notNull(),
    address: text(),
    locality: text(),
    /** From 0 to about 1. */
    importance: real().notNull(),
    /** Web Mercator, which is conformal, so that GiST returns neighbours in order of true distance. */
    location: point().notNull(),
    /** Weights: A for names, B for the category, C for the street address, D for the locality. */
    terms: tsvector().notNull(),
  },
  (table) => [index().using('gin', table.terms), index().using('gist', table.location)],
);

/** The distinct words of `places.terms`, for correcting typos. */
export const placeWords = pgTable(
  'place_words',
  { word: text().notNull(), placeCount: integer().notNull() },
  (table) => [
    index('place_words_prefix_index').on(table.word.op('text_pattern_ops')),
    index('place_words_suffix_index').on(sql`reverse(${table.word}) text_pattern_ops`),
  ],
);

/** Houses, landmarks and points sampled along streets, for reverse geocoding. */
export const addressPoints = pgTable(
  'address_points',
  { address: text().notNull(), hasHouseNumber: boolean().notNull(), location: point().notNull() },
  (table) => [index().using('gist', table.location)],
);
