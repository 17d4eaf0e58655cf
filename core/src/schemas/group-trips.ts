import * as z from 'zod';

import { coordinatesSchema, idSchema, timestampSchema, versionSchema } from './common';

/** The shortest time between two SOS alerts of one sender in one plan. */
export const SOS_INTERVAL_MS = 30_000;
export const MAX_RESOLVED_ALERT_COUNT = 100;

export const positionReportSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0),
  /** The time of the fix. A heartbeat repeats it. */
  recordedAt: timestampSchema,
  heading: z.number().min(0).max(360).nullish(),
  nextCheckpointId: idSchema.nullish(),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

/** `position:update` from a device. */
export const positionEventSchema = positionReportSchema.extend({ planId: idSchema });

const positionSchema = positionReportSchema.extend({
  userId: idSchema,
  heading: z.number().nullable(),
  nextCheckpointId: idSchema.nullable(),
  /** When the server stored the report. Increases with every report of one member. */
  updatedAt: timestampSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const positionListSchema = z.object({
  items: z.array(positionSchema),
  /** Lets a device with a wrong clock compute the age of a position. */
  serverTime: timestampSchema,
});
export type PositionList = z.infer<typeof positionListSchema>;

const alertKindSchema = z.enum(['sos', 'safe']);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const sendAlertSchema = z
  .object({
    id: idSchema,
    kind: alertKindSchema,
    createdAt: timestampSchema,
    lat: coordinatesSchema.shape.lat.nullish(),
    lon: coordinatesSchema.shape.lon.nullish(),
    /** The time of the fix. Defaults to `createdAt`. */
    recordedAt: timestampSchema.nullish(),
    /** Safe only: the sender's SOS alerts that it clears, whether or not they have arrived. */
    resolvedAlertIds: z.array(idSchema).max(MAX_RESOLVED_ALERT_COUNT).optional(),
  })
  .refine(({ lat, lon }) => (lat == null) === (lon == null), 'lat and lon must be given together');
export type SendAlertRequest = z.infer<typeof sendAlertSchema>;

export const alertSchema = z.object({
  id: idSchema,
  planId: idSchema,
  senderId: idSchema,
  kind: alertKindSchema,
  /** Null if the sender had no fix. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** The time of the fix, which may be long before `createdAt`. */
  recordedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  acknowledgedBy: z.array(idSchema),
  resolvedAlertIds: z.array(idSchema),
  /** The plan's `stateVersion` that this alert created. */
  stateVersion: versionSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** The SOS alerts that are open at `stateVersion`. */
export const alertListSchema = z.object({ items: z.array(alertSchema), stateVersion: versionSchema });
export type AlertList = z.infer<typeof alertListSchema>;
