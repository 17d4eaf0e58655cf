import { hash } from 'node:crypto';

import {
  areaEstimateSchema,
  coordinatesSchema,
  createListSchema,
  forecastSchema,
  MAX_TILE_ZOOM,
  placeSchema,
  regionSchema,
  routeSchema,
  tileThemeSchema,
  travelModeSchema,
} from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { findAddress, searchPlaces } from '../services/geocoding';
import { getRegion } from '../services/region';
import { findRoute } from '../services/routes';
import { estimateOfflineArea, getTile, tileRequestLimit } from '../services/tiles';
import { getForecast } from '../services/weather';
import type { ApiRouter } from './router';

const TILE_CACHE_CONTROL = 'public, max-age=86400, stale-while-revalidate=604800';

// `z.coerce.number()` alone would read an empty value as 0.
const numberSchema = z.string().trim().min(1).transform(Number);
const latSchema = numberSchema.pipe(coordinatesSchema.shape.lat);
const lonSchema = numberSchema.pipe(coordinatesSchema.shape.lon);
const positionQuerySchema = z.object({ lat: latSchema, lon: lonSchema });

const searchQuerySchema = positionQuerySchema
  .partial()
  .extend({ q: z.string() })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'lat and lon must be given together');

const endpointSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/, 'must be lat,lon')
  .transform((text) => ({ lat: text.split(',')[0]!, lon: text.split(',')[1]! }))
  .pipe(positionQuerySchema);

const tileIndexSchema = numberSchema.pipe(z.int().min(0));
const tileParamsSchema = z
  .object({
    theme: tileThemeSchema,
    z: tileIndexSchema.pipe(z.int().max(MAX_TILE_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2^z');

export function registerGeoRoutes(router: ApiRouter, context: ServerContext): void {
  router.get('/region', { schema: { response: { 200: regionSchema } } }, () => getRegion(context));

  router.get(
    '/region/estimate',
    {
      schema: {
        querystring: z.object({ north: latSchema, south: latSchema, east: lonSchema, west: lonSchema }),
        response: { 200: areaEstimateSchema },
      },
    },
    ({ query }) => estimateOfflineArea(context, query),
  );

  router.get(
    '/tiles/:theme/:z/:x/:y.png',
    {
      config: { isPublic: true, hasOwnRateLimit: true },
      schema: { params: tileParamsSchema, produces: ['image/png'], security: [] },
    },
    async ({ ip, headers, params: { theme, ...tile } }, reply) => {
      await tileRequestLimit.consumeQuota(context, ip);
      const png = await getTile(context, theme, tile);
      const etag = `"${hash('sha1', png, 'base64url')}"`;
      reply.headers({ etag, 'cache-control': TILE_CACHE_CONTROL });
      return headers['if-none-match']?.includes(etag) ? reply.code(304).send() : reply.type('image/png').send(png);
    },
  );

  router.get(
    '/search',
    { schema: { querystring: searchQuerySchema, response: { 200: createListSchema(placeSchema) } } },
    async ({ query }) => ({ items: await searchPlaces(context, query.q, coordinatesSchema.safeParse(query).data) }),
  );

  router.get(
    '/reverse',
    { schema: { querystring: positionQuerySchema, response: { 200: z.object({ address: z.string().nullable() }) } } },
    async ({ query }) => ({ address: await findAddress(context, query) }),
  );

  router.get(
    '/route',
    {
      schema: {
        querystring: z.object({ mode: travelModeSchema, from: endpointSchema, to: endpointSchema }),
        response: { 200: routeSchema },
      },
    },
    ({ query }) => findRoute(context, query),
  );

  router.get(
    '/weather',
    { schema: { querystring: positionQuerySchema, response: { 200: forecastSchema } } },
    ({ query }) => getForecast(context, query),
  );
}
