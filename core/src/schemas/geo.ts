import * as z from 'zod';

import { coordinatesSchema, timestampSchema } from './common';

const { lat: latSchema, lon: lonSchema } = coordinatesSchema.shape;

/** `west > east` denotes bounds that cross the antimeridian. */
export const boundsSchema = z.object({ north: latSchema, south: latSchema, east: lonSchema, west: lonSchema });
export type Bounds = z.infer<typeof boundsSchema>;

/** `GET /region`: the imported map data. */
export const regionSchema = z.object({
  /** Changes with each import. */
  id: z.string(),
  bounds: boundsSchema,
  /** The main settlement: the initial map position when the user's location is unknown. */
  center: coordinatesSchema,
  importedAt: timestampSchema,
});
export type Region = z.infer<typeof regionSchema>;

export const tileThemeSchema = z.enum(['light', 'dark']);
export type TileTheme = z.infer<typeof tileThemeSchema>;

/** `GET /region/estimate`: the download size of the part of an offline area that lies in the region. */
export const areaEstimateSchema = z.object({ tileCount: z.int(), sizeBytes: z.int() });
export type AreaEstimate = z.infer<typeof areaEstimateSchema>;

export const placeSchema = coordinatesSchema.extend({
  name: z.string(),
  /** An OpenStreetMap tag value, such as `alpine_hut`, or `street`, `address` or `coordinates`. */
  category: z.string(),
  address: z.string().nullable(),
  locality: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const maneuverSchema = z.enum([
  'depart',
  'straight',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'u-turn',
  'roundabout',
  'ferry',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const routeStepSchema = z.object({
  instruction: z.string(),
  maneuver: maneuverSchema,
  /** Index into the decoded polyline of the point where the maneuver happens. */
  pointIndex: z.int(),
  /** From this maneuver to the next. */
  distanceM: z.number(),
  durationSec: z.number(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  distanceM: z.number(),
  durationSec: z.number(),
  /** Encoded polyline, precision 5. */
  polyline: z.string(),
  steps: z.array(routeStepSchema),
});
export type Route = z.infer<typeof routeSchema>;

export const forecastHourSchema = z.object({
  time: timestampSchema,
  temperatureC: z.number(),
  /** WMO weather interpretation code. */
  weatherCode: z.int(),
  windSpeedKmh: z.number(),
  precipitationProbability: z.number().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

/** `hours` starts with the current hour. */
export const forecastSchema = z.object({ hours: z.array(forecastHourSchema).min(1) });
export type Forecast = z.infer<typeof forecastSchema>;
