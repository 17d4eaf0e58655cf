import * as z from 'zod';

import { coordinatesSchema, createNameSchema, idSchema, textSchema, timestampSchema } from './common';
import { MAX_NAME_LENGTH } from './limits';

export const MAX_GPX_BYTES = 20 * 1024 * 1024;
/** The shortest `trkpt` has 24 bytes, so the largest GPX file holds 873,813 points. */
export const MAX_TRACK_POINT_COUNT = 1_000_000;
/** A track is stored and transferred in chunks of this many points, about 130 kB of JSON each. */
export const TRACK_CHUNK_POINT_COUNT = 2500;
export const MAX_PREVIEW_POINT_COUNT = 200;
export const MIN_TRACK_TIME = Date.UTC(1900, 0);
export const MAX_TRACK_TIME = Date.UTC(9999, 0);
export const VIDEO_DURATION_SEC = 15;

export const tripNameSchema = createNameSchema(MAX_NAME_LENGTH);

const trackTimeSchema = z.int().min(MIN_TRACK_TIME).max(MAX_TRACK_TIME);
const tripTimestampSchema = timestampSchema.refine(
  (timestamp) => trackTimeSchema.safeParse(Date.parse(timestamp)).success,
  'must be between the years 1900 and 9999',
);

/** What a device sends before the track. It computes the figures, so that they are the same before and after upload. */
export const tripSummarySchema = z.object({
  id: idSchema,
  name: tripNameSchema,
  source: z.enum(['recorded', 'imported']),
  /** The time of the import, for a track without times. */
  startedAt: tripTimestampSchema,
  endedAt: tripTimestampSchema,
  distanceM: z.number().min(0),
  /** 0 if the duration is unknown. */
  movingSec: z.number().min(0),
  pointCount: z.int().min(1).max(MAX_TRACK_POINT_COUNT),
  /** The outline of the track for lists: one encoded polyline per segment. */
  preview: z.array(textSchema.max(MAX_PREVIEW_POINT_COUNT * 12)).max(MAX_PREVIEW_POINT_COUNT / 4),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

/** The states `recording` and `paused` exist only on the recording device. */
export const tripSchema = tripSummarySchema.extend({ ownerId: idSchema, state: z.literal('saved') });
export type Trip = z.infer<typeof tripSchema>;

/** A track point as `[segment, lat, lon, ele, time, accuracyM]`. Its `seq` is its index in the track. */
const trackRowSchema = z.tuple([
  z.int().min(0).max(MAX_TRACK_POINT_COUNT),
  coordinatesSchema.shape.lat,
  coordinatesSchema.shape.lon,
  z.number().nullable(),
  trackTimeSchema.nullable(),
  z.number().min(0).nullable(),
]);
export type TrackRow = z.infer<typeof trackRowSchema>;

export const trackChunkSchema = z.object({ points: z.array(trackRowSchema).min(1).max(TRACK_CHUNK_POINT_COUNT) });
export type TrackChunk = z.infer<typeof trackChunkSchema>;

export const tripUploadSchema = z.object({ missingChunkIndexes: z.array(z.int()) });
export type TripUpload = z.infer<typeof tripUploadSchema>;

export const tripChangesSchema = z.object({
  /** `trip` is null for a deletion. */
  items: z.array(z.object({ tripId: idSchema, revision: z.int(), trip: tripSchema.nullable() })),
  hasMore: z.boolean(),
});
export type TripChanges = z.infer<typeof tripChangesSchema>;

export const tripVideoSchema = z.object({
  status: z.enum(['queued', 'rendering', 'ready', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
});
export type TripVideo = z.infer<typeof tripVideoSchema>;
