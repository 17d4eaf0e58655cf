import {
  createListSchema,
  idSchema,
  timestampSchema,
  trackChunkSchema,
  tripChangesSchema,
  tripNameSchema,
  tripSchema,
  tripSummarySchema,
  tripUploadSchema,
} from '@waypact/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { getTrackChunk, startTripUpload, storeTrackChunk } from '../services/trip-tracks';
import { deleteTrip, getTrip, listTripChanges, listTrips, renameTrip, type TripKey } from '../services/trips';
import type { ApiRouter } from './router';

export const tripParamsSchema = z.object({ tripId: idSchema });
const counterSchema = z.coerce.number().pipe(z.int32().min(0));
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema]));

export function getTripKey(request: Pick<FastifyRequest, 'session'> & { params: { tripId: string } }): TripKey {
  return { ownerId: request.session.userId, tripId: request.params.tripId };
}

export function registerTripRoutes(router: ApiRouter, context: ServerContext): void {
  const params = tripParamsSchema;
  const chunkParams = params.extend({ chunkIndex: counterSchema });

  router.get(
    '/trips',
    {
      schema: {
        querystring: z.object({ cursor: cursorSchema.optional() }),
        response: { 200: createListSchema(tripSchema) },
      },
    },
    ({ session, query }) => listTrips(context, session.userId, query.cursor),
  );

  router.get(
    '/trips/changes',
    {
      schema: {
        querystring: z.object({ afterRevision: counterSchema.default(0) }),
        response: { 200: tripChangesSchema },
      },
    },
    ({ session, query }) => listTripChanges(context, session.userId, query.afterRevision),
  );

  router.post(
    '/trips',
    { schema: { body: tripSummarySchema, response: { 200: tripUploadSchema, 201: tripUploadSchema } } },
    async ({ session, body }, reply) => {
      const { isCreated, ...upload } = await startTripUpload(context, session.userId, body);
      return reply.code(isCreated ? 201 : 200).send(upload);
    },
  );

  router.get('/trips/:tripId', { schema: { params, response: { 200: tripSchema } } }, (request) =>
    getTrip(context, getTripKey(request)),
  );

  router.patch(
    '/trips/:tripId',
    { schema: { params, body: z.object({ name: tripNameSchema }), response: { 200: tripSchema } } },
    (request) => renameTrip(context, getTripKey(request), request.body.name),
  );

  router.delete('/trips/:tripId', { schema: { params } }, async (request, reply) => {
    await deleteTrip(context, getTripKey(request));
    return reply.code(204).send();
  });

  router.put(
    '/trips/:tripId/chunks/:chunkIndex',
    { config: { hasOwnRateLimit: true }, schema: { params: chunkParams, body: trackChunkSchema } },
    async (request, reply) => {
      await storeTrackChunk(context, getTripKey(request), request.params.chunkIndex, request.body);
      return reply.code(204).send();
    },
  );

  router.get(
    '/trips/:tripId/chunks/:chunkIndex',
    { config: { hasOwnRateLimit: true }, schema: { params: chunkParams, response: { 200: trackChunkSchema } } },
    (request) => getTrackChunk(context, getTripKey(request), request.params.chunkIndex),
  );
}
